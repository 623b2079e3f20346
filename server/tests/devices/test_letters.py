from itertools import islice

from sugi.database import generate_id
from sugi.devices.letters import generate_letters
from tests.support.api import generate_phone
from tests.support.concurrency import map_in_parallel
from tests.support.records import build_customer


def sign_in_with_known_letter(api, phone, shop_id, letter):
    return api.sign_in(phone, knownDevices=[{"shopId": shop_id, "deviceLetter": letter}])


def test_letters_start_with_o_and_continue_past_z():
    assert list(islice(generate_letters(), 28)) == [*"OABCDEFGHIJKLMNPQRSTUVWXYZ", "AA", "AB"]


def test_a_new_installation_gets_the_next_letter(api, owner):
    assert [api.sign_in(owner.phone).letter for _ in range(2)] == ["A", "B"]


def test_an_installation_keeps_its_letter(api, owner):
    assert api.sign_in(owner.phone, owner.installation_id).letter == "O"


def test_an_installation_keeps_its_letter_for_another_member(api, owner, staff):
    assert api.sign_in(owner.phone, staff.installation_id).letter == staff.letter


def test_the_letter_of_a_signed_out_device_is_not_reused(api, owner, staff):
    owner.send_request("DELETE", f"/devices/{staff.device_id}")

    assert api.sign_in(staff.phone).letter == "B"


def test_a_new_letter_skips_those_of_stored_records(api, owner):
    owner.push_records(build_customer(owner, deviceLetter="A"))

    assert api.sign_in(owner.phone).letter == "B"


def test_an_unknown_installation_reclaims_its_letter(api, owner):
    owner.push_records(build_customer(owner, deviceLetter="D"))

    assert sign_in_with_known_letter(api, owner.phone, owner.shop_id, "D").letter == "D"


def test_the_letter_of_another_device_cannot_be_reclaimed(api, owner):
    assert sign_in_with_known_letter(api, owner.phone, owner.shop_id, "O").letter == "A"


def test_a_letter_from_another_shop_is_ignored(api, owner):
    assert sign_in_with_known_letter(api, owner.phone, generate_id(), "D").letter == "A"


def test_parallel_sign_ins_get_distinct_letters(api, owner):
    phones = [generate_phone() for _ in range(8)]
    for phone in phones:
        owner.send_request("POST", "/members", {"phone": phone, "name": None})
    codes = [(phone, api.request_code(phone)) for phone in phones]

    responses = map_in_parallel(lambda arguments: api.verify_code(*arguments), codes)

    letters = [response.json()["session"]["deviceLetter"] for response in responses]
    assert sorted(letters) == list("ABCDEFGH")
