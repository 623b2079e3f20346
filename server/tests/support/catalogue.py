"""Sets of records that reference each other."""

from dataclasses import dataclass

from tests.support import records, transactions
from tests.support.api import Json, SignedInDevice

MUTABLE_TYPES = ("shop", "category", "product", "batch", "customer", "openingBalance")
IMMUTABLE_TYPES = (
    "stockMovement",
    "bill",
    "payment",
    "salesReturn",
    "refund",
    "billCancellation",
    "paymentVoid",
)
RECORD_TYPES = MUTABLE_TYPES + IMMUTABLE_TYPES


@dataclass(frozen=True)
class Catalogue:
    """A stored customer, and a stored batch with a stock of 10 units."""

    customer: Json
    batch: Json

    def build_bill(self, author: SignedInDevice, **fields: object) -> Json:
        line = transactions.build_bill_line(self.batch)
        return transactions.build_bill(author, [line], self.customer) | fields


def build_records_by_type(author: SignedInDevice) -> dict[str, Json]:
    """Build one record of each type. Their references resolve among themselves."""
    category = records.build_category(author)
    product = records.build_product(author, category)
    batch = records.build_batch(author, product)
    customer = records.build_customer(author)
    bill = transactions.build_bill(author, [transactions.build_bill_line(batch)], customer)
    payment = transactions.build_payment(author, customer)
    all_records = [
        records.build_shop(author),
        category,
        product,
        batch,
        customer,
        records.build_opening_balance(author, customer),
        transactions.build_stock_movement(author, batch),
        bill,
        payment,
        transactions.build_return(author, bill),
        transactions.build_refund(author, customer),
        transactions.build_cancellation(author, bill),
        transactions.build_void(author, payment),
    ]
    return {record["type"]: record for record in all_records}


def push_catalogue(owner: SignedInDevice) -> Catalogue:
    by_type = build_records_by_type(owner)
    record_types = ("category", "product", "batch", "customer", "stockMovement")
    owner.push_records(*(by_type[record_type] for record_type in record_types))
    return Catalogue(customer=by_type["customer"], batch=by_type["batch"])
