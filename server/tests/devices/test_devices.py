import pytest

from tests.support.api import get_error


def list_devices(owner):
    return {device["letter"]: device for device in owner.send_request("GET", "/devices").json()}


def revoke_device(owner, device):
    return owner.send_request("DELETE", f"/devices/{device.device_id}")


def test_the_list_holds_only_the_devices_of_the_shop(owner, other_owner):
    assert owner.send_request("GET", "/devices").json() == [
        {
            "id": owner.device_id,
            "letter": "O",
            "name": "Redmi 9A",
            "memberId": owner.member_id,
            "lastSyncAt": None,
            "isActive": True,
        }
    ]


def test_a_pull_sets_the_last_sync_time(owner, staff):
    server_time = staff.pull_page()["serverTime"]

    assert list_devices(owner)["A"]["lastSyncAt"] == pytest.approx(server_time, abs=60_000)


def test_a_signed_out_device_is_listed_as_inactive(owner, staff):
    revoke_device(owner, staff)

    assert list_devices(owner)["A"]["isActive"] is False


def test_sign_out_leaves_the_members_other_devices(api, owner):
    revoke_device(owner, api.sign_in(owner.phone))

    assert owner.send_push().status_code == 200


def test_a_signed_out_device_can_sign_in_again_with_its_letter(api, owner, staff):
    revoke_device(owner, staff)

    device = api.sign_in(staff.phone, staff.installation_id)

    assert (device.letter, device.send_push().status_code) == (staff.letter, 200)


def test_a_new_sign_in_does_not_revive_a_revoked_token(api, owner, staff):
    revoke_device(owner, staff)

    api.sign_in(staff.phone, staff.installation_id)

    assert get_error(staff.send_push()) == (401, "access_revoked")


def test_a_staff_token_is_revoked_when_the_owner_signs_in_on_its_device(api, owner, staff):
    api.sign_in(owner.phone, staff.installation_id)

    assert get_error(staff.send_request("GET", "/members")) == (401, "access_revoked")


def test_another_shop_cannot_sign_a_device_out(owner, other_owner):
    assert get_error(revoke_device(other_owner, owner)) == (404, "not_found")
    assert owner.send_push().status_code == 200
