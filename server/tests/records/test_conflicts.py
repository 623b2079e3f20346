import pytest

from tests.support.records import TIMESTAMP, build_customer, build_edit, build_shop

FUTURE_TIME = 4_000_000_000_000


@pytest.fixture
def customer(owner):
    record = build_customer(owner)
    owner.push_records(record)
    return record


def test_a_later_version_wins(owner, customer):
    edit = build_edit(customer, village="दौंड")

    owner.push_records(edit)

    assert owner.pull_record(customer) == edit


def test_an_earlier_version_loses(owner, customer):
    owner.push_records(build_edit(customer, village="दौंड", updatedAt=TIMESTAMP - 1))

    assert owner.pull_record(customer) == customer


@pytest.mark.parametrize("letters", ["AB", "BA"])
def test_a_tie_goes_to_the_greater_device_letter(owner, customer, letters):
    for letter in letters:
        owner.push_records(build_edit(customer, deviceLetter=letter))

    assert owner.pull_record(customer)["deviceLetter"] == "B"


def test_the_loser_pulls_the_winner(owner, customer):
    cursor = owner.pull_page()["cursor"]

    owner.push_records(build_edit(customer, updatedAt=TIMESTAMP - 1))

    assert owner.pull_page(cursor)["records"] == [customer]


def test_a_replay_pulls_the_winner(owner, customer):
    cursor = owner.pull_page()["cursor"]

    owner.push_records(customer)

    assert owner.pull_page(cursor)["records"] == [customer]


def test_the_last_of_several_versions_in_a_push_wins(owner):
    customer = build_customer(owner, updatedAt=FUTURE_TIME)
    edit = build_edit(customer, village="दौंड")

    owner.push_records(customer, edit, customer)

    assert owner.pull_record(customer)["village"] == "दौंड"


def test_a_future_time_is_clamped_to_the_server_time(owner, customer):
    response = owner.push_records(build_edit(customer, updatedAt=FUTURE_TIME))

    assert TIMESTAMP < owner.pull_record(customer)["updatedAt"] <= response["serverTime"]


def test_the_replay_of_a_clamped_version_does_not_win_again(owner, customer):
    future_edit = build_edit(customer, updatedAt=FUTURE_TIME)
    owner.push_records(future_edit)
    later_edit = build_edit(owner.pull_record(customer), village="दौंड")
    owner.push_records(later_edit)

    owner.push_records(future_edit)

    assert owner.pull_record(customer) == later_edit


def test_a_tombstone_keeps_its_fields(owner, customer):
    tombstone = build_edit(customer, isDeleted=True)

    owner.push_records(tombstone)

    assert owner.pull_record(customer) == tombstone


def test_the_owner_can_edit_the_shop(owner):
    shop = build_shop(owner, billPrefix="SK", updatedAt=FUTURE_TIME)

    owner.push_records(shop)

    assert owner.pull_record(shop)["billPrefix"] == "SK"
