from itertools import permutations

import pytest

from tests.support.records import build_edit, build_opening_balance
from tests.support.transactions import (
    build_bill,
    build_bill_line,
    build_cancellation,
    build_payment,
    build_refund,
    build_return,
    build_stock_movement,
    build_void,
)


def pull_sums(device):
    """Return the only customer's outstanding in paise and the only batch's stock in thousandths."""
    page = device.pull_page()
    return (
        sum(item["outstandingPaise"] for item in page["outstandingSums"]),
        sum(item["quantityMilli"] for item in page["stockSums"]),
    )


@pytest.fixture
def bill(owner, catalogue):
    record = catalogue.build_bill(owner)
    owner.push_records(record)
    return record


def test_a_bill_adds_to_outstanding_and_takes_stock(owner, catalogue, bill):
    page = owner.pull_page()

    assert page["outstandingSums"] == [
        {"customerId": bill["customerId"], "outstandingPaise": 70_800}
    ]
    assert page["stockSums"] == [{"batchId": catalogue.batch["id"], "quantityMilli": 4_000}]


def test_a_walk_in_bill_changes_only_stock(owner, catalogue):
    bill = catalogue.build_bill(owner, customerId=None)

    owner.push_records(bill, build_payment(owner, None, billId=bill["id"]))

    assert pull_sums(owner) == (0, 4_000)


def test_stock_can_become_negative(owner, catalogue):
    owner.push_records(build_bill(owner, [build_bill_line(catalogue.batch)] * 2, None))

    assert pull_sums(owner) == (0, -2_000)


def test_an_adjustment_changes_stock(owner, catalogue):
    owner.push_records(
        build_stock_movement(owner, catalogue.batch, reason="damaged", quantityMilli=-1_500)
    )

    assert pull_sums(owner) == (0, 8_500)


def test_a_payment_reduces_outstanding(owner, catalogue, bill):
    owner.push_records(build_payment(owner, catalogue.customer))

    assert pull_sums(owner) == (50_800, 4_000)


def test_a_refund_increases_outstanding(owner, catalogue):
    owner.push_records(build_refund(owner, catalogue.customer))

    assert pull_sums(owner) == (3_000, 10_000)


def test_a_return_reduces_outstanding_and_restores_stock(owner, bill):
    owner.push_records(build_return(owner, bill))

    assert pull_sums(owner) == (59_000, 5_000)


def test_a_cancellation_leaves_the_payment_as_an_advance(owner, catalogue, bill):
    owner.push_records(build_payment(owner, catalogue.customer, billId=bill["id"]))

    owner.push_records(build_cancellation(owner, bill))

    assert pull_sums(owner) == (-20_000, 10_000)


def test_two_voids_remove_a_payment_once(owner, catalogue, bill):
    payment = build_payment(owner, catalogue.customer)

    for record in (payment, build_void(owner, payment), build_void(owner, payment)):
        owner.push_records(record)

    assert pull_sums(owner) == (70_800, 4_000)


@pytest.mark.parametrize("order", list(permutations(range(3))))
def test_cancellations_revoke_a_bill_and_its_return_in_any_arrival_order(owner, bill, order):
    corrections = [
        build_return(owner, bill),
        build_cancellation(owner, bill),
        build_cancellation(owner, bill),
    ]

    for index in order:
        owner.push_records(corrections[index])

    assert pull_sums(owner) == (0, 10_000)


@pytest.mark.parametrize("order", list(permutations(range(3))))
def test_a_cancellation_revokes_a_bill_in_any_order_within_a_push(owner, catalogue, order):
    bill = catalogue.build_bill(owner)
    records = [bill, build_return(owner, bill), build_cancellation(owner, bill)]

    owner.push_records(*(records[index] for index in order))

    assert pull_sums(owner) == (0, 10_000)


@pytest.mark.parametrize(
    ("edited_fields", "expected_paise"),
    [
        pytest.param({"amountPaise": -7_000}, -7_000, id="winning edit"),
        pytest.param({"amountPaise": -7_000, "updatedAt": 1}, 50_000, id="losing edit"),
        pytest.param({"isDeleted": True}, 0, id="tombstone"),
    ],
)
def test_outstanding_follows_the_winning_opening_balance(
    owner, catalogue, edited_fields, expected_paise
):
    opening_balance = build_opening_balance(owner, catalogue.customer)
    owner.push_records(opening_balance)

    owner.push_records(build_edit(opening_balance, **edited_fields))

    assert pull_sums(owner) == (expected_paise, 10_000)
