import pytest

from tests.support.api import SHOP_REQUEST, generate_phone, get_error
from tests.support.concurrency import map_in_parallel


@pytest.fixture
def phone():
    return generate_phone()


@pytest.fixture
def setup_token(api, phone):
    return api.verify_phone(phone)["accessToken"]


def test_a_new_number_is_a_new_shop(api, phone):
    response = api.verify_phone(phone)

    assert (response["isNewShop"], response["session"]) == (True, None)


def test_setup_signs_the_owner_in_with_the_letter_o(api, phone, setup_token):
    session = api.send_shop_request(setup_token).json()["session"]

    assert (session["phone"], session["role"], session["deviceLetter"]) == (phone, "owner", "O")


def test_setup_stores_the_shop_record(owner):
    shop = owner.pull_record({"type": "shop", "id": owner.shop_id})

    assert {field: shop[field] for field in SHOP_REQUEST} == SHOP_REQUEST


def test_setup_stores_four_categories(owner):
    categories = owner.pull_page()["records"][1:]

    assert [(category["kind"], category["name"]) for category in categories] == [
        ("pesticide", None),
        ("fertilizer", None),
        ("seed", None),
        ("fungicide", None),
    ]


def test_parallel_retries_create_one_shop(api, setup_token):
    responses = map_in_parallel(api.send_shop_request, [setup_token] * 4)

    sessions = [response.json()["session"] for response in responses]
    assert sessions == [sessions[0]] * 4


def test_the_owner_signs_in_to_the_same_shop_again(api, owner):
    assert api.sign_in(owner.phone).shop_id == owner.shop_id


def test_setup_is_refused_if_the_number_became_staff(api, owner, phone, setup_token):
    owner.send_request("POST", "/members", {"phone": phone, "name": None})

    assert get_error(api.send_shop_request(setup_token)) == (409, "phone_in_other_shop")


def test_a_setup_token_cannot_undo_a_device_sign_out(api, setup_token):
    owner = api.build_device(api.send_shop_request(setup_token).json(), installation_id="")
    owner.send_request("DELETE", f"/devices/{owner.device_id}")

    assert get_error(api.send_shop_request(setup_token)) == (401, "invalid_token")
