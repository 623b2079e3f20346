"""Records by id for the spreadsheets. Memory use grows with the catalogue, not with the bills."""

from sugi.backups.snapshot import Snapshot
from sugi.records.immutable import BillCancellationRecord, PaymentVoidRecord
from sugi.records.mutable import BatchRecord, CustomerRecord, ProductRecord

CANCELLED_LABEL = "रद्द / Cancelled"


class Lookups:
    def __init__(self, snapshot: Snapshot) -> None:
        stream_records = snapshot.stream_records
        self.customers = {row.id: row for row in stream_records("customer", CustomerRecord)}
        self.products = {row.id: row for row in stream_records("product", ProductRecord)}
        self.batches = {row.id: row for row in stream_records("batch", BatchRecord)}
        self._cancelled_ids = {
            *(row.bill_id for row in stream_records("billCancellation", BillCancellationRecord)),
            *(row.payment_id for row in stream_records("paymentVoid", PaymentVoidRecord)),
        }

    def get_customer_name(self, customer_id: str | None) -> str | None:
        return None if customer_id is None else self.customers[customer_id].name

    def get_status_label(self, bill_or_payment_id: str) -> str | None:
        return CANCELLED_LABEL if bill_or_payment_id in self._cancelled_ids else None
