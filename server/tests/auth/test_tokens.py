from dataclasses import replace
from datetime import timedelta

import pytest

from sugi.auth.tokens import AccessClaims, TokenCodec
from sugi.database import generate_id
from tests.support.api import SHOP_REQUEST, generate_phone, get_error

ROUTES = [
    ("POST", "/sync/push", {"records": []}),
    ("GET", "/sync/pull?since=0", None),
    ("GET", "/members", None),
    ("POST", "/members", {"phone": "+919000000002", "name": None}),
    ("DELETE", "/members/00000000-0000-4000-8000-000000000000", None),
    ("GET", "/devices", None),
    ("DELETE", "/devices/00000000-0000-4000-8000-000000000000", None),
]
OWNER_ROUTES = ROUTES[2:]
PULL_ROUTE = ROUTES[1]


@pytest.fixture
def codec(settings):
    return TokenCodec(settings.token_secret.get_secret_value())


@pytest.fixture
def claims(codec, owner):
    return codec.decode_token(owner.token, AccessClaims)


@pytest.fixture
def owner_with_claims(codec, owner, claims):
    def replace_claims(**fields):
        return replace(owner, token=codec.encode_token(claims.model_copy(update=fields)))

    return replace_claims


@pytest.mark.parametrize(("method", "path", "body"), [*ROUTES, ("POST", "/shops", SHOP_REQUEST)])
def test_a_request_without_a_token_is_refused(client, method, path, body):
    assert get_error(client.request(method, path, json=body)) == (401, "invalid_token")


@pytest.mark.parametrize("route", ROUTES)
def test_a_setup_token_is_not_an_access_token(api, owner, route):
    setup_token = api.verify_phone(generate_phone())["accessToken"]

    assert get_error(replace(owner, token=setup_token).send_request(*route)) == (
        401,
        "invalid_token",
    )


@pytest.mark.parametrize("route", ROUTES)
def test_a_signed_out_device_is_refused(owner, route):
    owner.send_request("DELETE", f"/devices/{owner.device_id}")

    assert get_error(owner.send_request(*route)) == (401, "access_revoked")


@pytest.mark.parametrize("route", OWNER_ROUTES)
def test_staff_cannot_use_an_owner_route(staff, route):
    assert get_error(staff.send_request(*route)) == (403, "forbidden")


def test_an_access_token_is_not_a_setup_token(api, owner):
    assert get_error(api.send_shop_request(owner.token)) == (401, "invalid_token")


@pytest.mark.parametrize("token", ["abc", "a.b.c", "e30.e30.", "W10.W10.W10"])
def test_a_malformed_token_is_refused(owner, token):
    assert get_error(replace(owner, token=token).send_request(*PULL_ROUTE)) == (
        401,
        "invalid_token",
    )


def test_a_token_signed_with_another_secret_is_refused(owner, claims):
    token = TokenCodec("another-secret-0123456789abcdefghij").encode_token(claims)

    assert get_error(replace(owner, token=token).send_request(*PULL_ROUTE)) == (
        401,
        "invalid_token",
    )


def test_a_token_expires_after_90_days(owner_with_claims, claims):
    device = owner_with_claims(issued_at=claims.issued_at - timedelta(days=90, minutes=1))

    assert get_error(device.send_request(*PULL_ROUTE)) == (401, "invalid_token")


def test_an_unknown_device_is_not_reported_as_revoked(owner_with_claims):
    device = owner_with_claims(device_id=generate_id())

    assert get_error(device.send_request(*PULL_ROUTE)) == (401, "invalid_token")


def test_a_token_newer_than_a_restored_database_is_not_reported_as_revoked(owner_with_claims):
    device = owner_with_claims(token_version=1)

    assert get_error(device.send_request(*PULL_ROUTE)) == (401, "invalid_token")


def test_a_token_newer_than_a_restored_database_is_revoked_by_a_sign_out(owner, owner_with_claims):
    device = owner_with_claims(token_version=1)

    owner.send_request("DELETE", f"/devices/{owner.device_id}")

    assert get_error(device.send_request(*PULL_ROUTE)) == (401, "access_revoked")


def test_a_token_does_not_get_the_role_of_another_member_of_its_device(owner_with_claims, staff):
    device = owner_with_claims(member_id=staff.member_id)

    assert get_error(device.send_request("GET", "/members")) == (401, "access_revoked")


def test_a_pull_does_not_renew_a_new_token(owner):
    assert owner.pull_page()["accessToken"] is None


def test_a_pull_renews_an_old_token(codec, owner_with_claims, claims):
    device = owner_with_claims(issued_at=claims.issued_at - timedelta(days=89))

    renewed_claims = codec.decode_token(device.pull_page()["accessToken"], AccessClaims)

    assert renewed_claims.issued_at > claims.issued_at
    assert renewed_claims.device_id == claims.device_id
