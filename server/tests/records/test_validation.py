import pytest

from tests.support.catalogue import build_records_by_type
from tests.support.records import build_customer
from tests.support.transactions import build_bill, build_bill_line

INVALID_FIELDS = [
    ("customer", {"type": "supplier"}),
    ("customer", {"type": ["customer"]}),
    ("customer", {"type": "\ud800"}),
    ("customer", {"id": "AAAAAAAA-0000-4000-8000-000000000000"}),
    ("customer", {"id": "\ud800"}),
    ("customer", {"name": ""}),
    ("customer", {"name": "क" * 121}),
    ("customer", {"name": "a\x00b"}),
    ("customer", {"name": "a\ud800b"}),
    ("customer", {"name": 7}),
    ("customer", {"address": "a" * 301}),
    ("customer", {"phone": "9000000001"}),
    ("customer", {"isArchived": "false"}),
    ("customer", {"unknownField": 1}),
    ("customer", {"\ud800": 1}),
    ("customer", {"updatedAt": 10**30}),
    ("category", {"name": None}),
    ("product", {"gstRate": 7}),
    ("product", {"gstRate": "5"}),
    ("product", {"unit": "\ud800"}),
    ("product", {"hsn": "38081"}),
    ("batch", {"expiryDate": "2027-02-30"}),
    ("batch", {"batchNumber": "1" * 41}),
    ("shop", {"billPrefix": "KRUSHIS"}),
    ("bill", {"lines": []}),
    ("payment", {"amountPaise": 0}),
    ("payment", {"amountPaise": 10_000_000_001}),
    ("payment", {"amountPaise": 1.5}),
    ("payment", {"amountPaise": "100"}),
    ("payment", {"amountPaise": True}),
    ("payment", {"amountPaise": float("nan")}),
    ("payment", {"customerId": None}),
    ("refund", {"customerId": None}),
    ("refund", {"billDate": "2025-06-15"}),
    ("stockMovement", {"quantityMilli": 0}),
    ("stockMovement", {"quantityMilli": 100_000_000}),
]


@pytest.fixture(scope="module")
def owner(api):
    return api.create_shop()


@pytest.mark.parametrize(
    ("record_type", "fields"), INVALID_FIELDS, ids=lambda value: ascii(value)[:40]
)
def test_an_invalid_field_rejects_the_record(owner, record_type, fields):
    record = build_records_by_type(owner)[record_type] | fields

    assert owner.push_for_rejections(record) == {0: "invalid_record"}


@pytest.mark.parametrize("value", [None, 1, "bill", [], {}])
def test_a_value_that_is_not_a_record_is_rejected(owner, value):
    assert owner.push_for_rejections(value) == {0: "invalid_record"}


def test_a_nullable_field_must_be_present(owner):
    customer = build_customer(owner)
    del customer["village"]

    assert owner.push_for_rejections(customer) == {0: "invalid_record"}


@pytest.mark.parametrize("text", ["क" * 120, "🌾", "O'Neil; --", '"\\u0000",\n\t{}', "%s :name \\"])
def test_text_is_stored_unchanged(owner, text):
    customer = build_customer(owner, name=text)

    owner.push_records(customer)

    assert owner.pull_record(customer) == customer


@pytest.mark.parametrize(("line_count", "expected_status"), [(200, 200), (201, 422)])
def test_a_bill_has_at_most_200_lines(owner, catalogue, line_count, expected_status):
    bill = build_bill(owner, [build_bill_line(catalogue.batch)] * line_count, None)

    assert owner.send_push(bill).status_code == expected_status
