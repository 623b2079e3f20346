import pytest

from sugi.database import generate_id
from tests.support.catalogue import build_records_by_type
from tests.support.transactions import build_cancellation, build_payment, build_refund, build_return

OTHER_DATE = "2025-01-01"


@pytest.fixture
def by_type(owner):
    records = build_records_by_type(owner)
    owner.push_records(*records.values())
    return records


def test_references_resolve_in_any_order_within_a_push(owner):
    records = build_records_by_type(owner).values()

    assert owner.send_push(*reversed(records)).status_code == 200


@pytest.mark.parametrize(
    ("record_type", "field"),
    [
        ("product", "categoryId"),
        ("batch", "productId"),
        ("openingBalance", "id"),
        ("stockMovement", "productId"),
        ("stockMovement", "batchId"),
        ("bill", "customerId"),
        ("payment", "customerId"),
        ("payment", "billId"),
        ("refund", "customerId"),
        ("salesReturn", "billId"),
        ("billCancellation", "billId"),
        ("paymentVoid", "paymentId"),
    ],
)
def test_an_unknown_reference_is_missing(owner, by_type, record_type, field):
    record = by_type[record_type] | {"id": generate_id(), field: generate_id()}

    assert owner.push_for_rejections(record) == {0: "missing_reference"}


@pytest.mark.parametrize("field", ["productId", "batchId"])
def test_an_unknown_reference_of_a_bill_line_is_missing(owner, catalogue, field):
    bill = catalogue.build_bill(owner)
    bill["lines"][0][field] = generate_id()

    assert owner.push_for_rejections(bill) == {0: "missing_reference"}


def test_a_record_of_another_type_does_not_resolve_a_reference(owner, catalogue):
    bill = catalogue.build_bill(owner, customerId=catalogue.batch["id"])

    assert owner.push_for_rejections(bill) == {0: "missing_reference"}


def test_a_reference_to_a_rejected_record_is_missing(owner, catalogue):
    bill = catalogue.build_bill(owner, totalPaise=1)

    rejections = owner.push_for_rejections(bill, build_cancellation(owner, bill))

    assert rejections == {0: "inconsistent_totals", 1: "missing_reference"}


@pytest.mark.parametrize(
    ("record_type", "fields"),
    [
        ("shop", {}),
        ("billCancellation", {"billDate": OTHER_DATE}),
        ("billCancellation", {"customerId": None}),
        ("salesReturn", {"billDate": OTHER_DATE}),
        ("salesReturn", {"billType": "NON_GST"}),
        ("salesReturn", {"customerId": None}),
        ("paymentVoid", {"paymentDate": OTHER_DATE}),
    ],
)
def test_a_field_that_differs_from_the_target_is_mismatched(owner, by_type, record_type, fields):
    record = by_type[record_type] | {"id": generate_id(), **fields}

    assert owner.push_for_rejections(record) == {0: "mismatched_reference"}


@pytest.mark.parametrize("fields", [{"date": OTHER_DATE}, {"customerId": None}])
def test_a_payment_that_differs_from_its_bill_is_mismatched(owner, by_type, fields):
    payment = build_payment(owner, by_type["customer"], billId=by_type["bill"]["id"], **fields)

    assert owner.push_for_rejections(payment) == {0: "mismatched_reference"}


def test_a_refund_that_differs_from_its_bill_is_mismatched(owner, by_type):
    refund = build_refund(
        owner, by_type["customer"], billId=by_type["bill"]["id"], billDate=OTHER_DATE
    )

    assert owner.push_for_rejections(refund) == {0: "mismatched_reference"}


@pytest.mark.parametrize(
    "fields", [{"lineIndex": 1}, {"batchId": "00000000-0000-4000-8000-000000000000"}]
)
def test_a_return_line_that_differs_from_the_bill_line_is_mismatched(owner, by_type, fields):
    sales_return = build_return(owner, by_type["bill"])
    sales_return["lines"][0] |= fields

    assert owner.push_for_rejections(sales_return) == {0: "mismatched_reference"}
