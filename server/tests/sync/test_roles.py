import pytest

from tests.support.catalogue import RECORD_TYPES, build_records_by_type
from tests.support.records import build_customer, build_edit
from tests.support.transactions import build_payment

STAFF_TYPES = ("customer", "bill", "payment")
FORBIDDEN = {0: "forbidden_for_role"}


def test_staff_can_push_a_new_customer_a_bill_and_a_payment(staff, catalogue):
    customer = build_customer(staff)
    bill = catalogue.build_bill(staff, customerId=customer["id"])

    response = staff.send_push(customer, bill, build_payment(staff, customer, billId=bill["id"]))

    assert response.status_code == 200


def test_staff_pull_the_owners_bills(owner, staff, catalogue):
    bill = catalogue.build_bill(owner)

    owner.push_records(bill)

    assert staff.pull_record(bill) == bill


@pytest.mark.parametrize("record_type", [name for name in RECORD_TYPES if name not in STAFF_TYPES])
def test_staff_cannot_push_an_owners_record_type(staff, record_type):
    assert staff.push_for_rejections(build_records_by_type(staff)[record_type]) == FORBIDDEN


@pytest.mark.parametrize("record_type", STAFF_TYPES)
def test_staff_cannot_push_as_another_author(owner, staff, record_type):
    record = build_records_by_type(staff)[record_type] | {"authorId": owner.member_id}

    assert staff.push_for_rejections(record) == FORBIDDEN


def test_staff_can_push_their_bill_from_an_earlier_installation(staff, catalogue):
    assert staff.send_push(catalogue.build_bill(staff, deviceLetter="Z")).status_code == 200


def test_staff_cannot_edit_a_stored_customer(staff, catalogue):
    assert (
        staff.push_for_rejections(build_customer(staff, id=catalogue.customer["id"])) == FORBIDDEN
    )


def test_staff_cannot_edit_a_customer_within_one_push(staff):
    customer = build_customer(staff)

    assert staff.push_for_rejections(customer, build_edit(customer)) == {1: "forbidden_for_role"}


def test_staff_cannot_push_a_tombstone(staff):
    assert staff.push_for_rejections(build_customer(staff, isDeleted=True)) == FORBIDDEN


def test_staff_can_push_a_new_customer_twice_in_one_push(staff):
    customer = build_customer(staff)

    assert staff.send_push(customer, customer).status_code == 200


def test_a_staff_replay_does_not_undo_the_owners_edit(owner, staff):
    customer = build_customer(staff)
    staff.push_records(customer)
    edit = build_edit(customer, village="दौंड")
    owner.push_records(edit)

    staff.push_records(customer | {"updatedAt": edit["updatedAt"] + 1})

    assert owner.pull_record(customer) == edit
