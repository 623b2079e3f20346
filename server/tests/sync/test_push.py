import pytest

from sugi.database import generate_id
from tests.support.api import get_error
from tests.support.catalogue import IMMUTABLE_TYPES, RECORD_TYPES, build_records_by_type
from tests.support.records import build_customer, build_edit


@pytest.mark.parametrize("record_type", [name for name in RECORD_TYPES if name != "shop"])
def test_pull_returns_a_pushed_record_unchanged(owner, record_type):
    by_type = build_records_by_type(owner)

    owner.push_records(*by_type.values())

    assert owner.pull_record(by_type[record_type]) == by_type[record_type]


def test_push_returns_the_sync_epoch(owner):
    assert owner.push_records()["syncEpoch"] == owner.pull_page()["syncEpoch"]


def test_one_rejected_record_stores_nothing(owner):
    valid_customer = build_customer(owner)

    owner.push_for_rejections(valid_customer, build_customer(owner, name=""))

    assert owner.pull_record(valid_customer) is None


def test_rejections_carry_index_and_id(owner):
    invalid_customer = build_customer(owner, name="")

    response = owner.send_push(build_customer(owner), invalid_customer, {"id": 7})

    assert response.json()["rejections"] == [
        {"index": 1, "id": invalid_customer["id"], "code": "invalid_record"},
        {"index": 2, "id": None, "code": "invalid_record"},
    ]


@pytest.mark.parametrize("record_type", IMMUTABLE_TYPES)
def test_replay_of_an_immutable_record_changes_nothing(owner, record_type):
    by_type = build_records_by_type(owner)
    owner.push_records(*by_type.values())
    page_before = owner.pull_page()

    owner.push_records(by_type[record_type])

    assert owner.pull_page() | {"serverTime": 0} == page_before | {"serverTime": 0}


def test_a_stored_bill_cannot_be_overwritten(owner, catalogue):
    bill = catalogue.build_bill(owner)
    owner.push_records(bill)

    owner.push_records(bill | {"number": "KK-O-999"})

    assert owner.pull_record(bill) == bill


def test_a_bill_that_appears_twice_in_a_push_counts_once(owner, catalogue):
    bill = catalogue.build_bill(owner)

    owner.push_records(bill, bill)

    assert owner.pull_page()["outstandingSums"][0]["outstandingPaise"] == 70_800


def test_two_bills_with_one_number_are_both_stored(owner, catalogue):
    first_bill, second_bill = catalogue.build_bill(owner), catalogue.build_bill(owner)

    owner.push_records(first_bill, second_bill)

    assert owner.pull_page()["records"][-2:] == [first_bill, second_bill]


def test_a_bill_can_reference_a_deleted_customer(owner, catalogue):
    owner.push_records(build_edit(catalogue.customer, isDeleted=True))

    assert owner.send_push(catalogue.build_bill(owner)).status_code == 200


def test_the_owner_can_push_for_another_author_and_device(owner, catalogue):
    bill = catalogue.build_bill(owner, authorId=generate_id(), deviceLetter="Z")

    owner.push_records(bill)

    assert owner.pull_record(bill) == bill


def test_500_records_are_accepted(owner):
    assert owner.send_push(*(build_customer(owner) for _ in range(500))).status_code == 200


def test_501_records_are_refused(owner):
    response = owner.send_push(*(build_customer(owner) for _ in range(501)))

    assert get_error(response) == (422, "invalid_request")
