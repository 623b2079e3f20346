"""Outstanding per customer and stock per batch."""

from collections import Counter
from collections.abc import Collection, Iterator, Mapping
from typing import TypeAlias

from sugi.records.base import RecordKey
from sugi.records.references import get_corrected_key
from sugi.records.schemas import SyncRecord

OUTSTANDING = "outstanding"
STOCK = "stock"

SumKey: TypeAlias = tuple[str, str]
"""OUTSTANDING and a customer id, or STOCK and a batch id."""


def compute_sum_deltas(
    related_records: Mapping[RecordKey, SyncRecord], changed_records: Mapping[RecordKey, SyncRecord]
) -> Counter[SumKey]:
    """Compute what storing `changed_records` adds to each sum.

    `related_records` holds the stored records whose terms `changed_records` can alter: earlier
    versions, corrected bills and payments, and their other corrections. All other terms cancel out.
    """
    deltas = compute_sums({**related_records, **changed_records}.values())
    deltas.subtract(compute_sums(related_records.values()))
    return deltas


def compute_sums(records: Collection[SyncRecord]) -> Counter[SumKey]:
    revoked_keys = {
        get_corrected_key(record)
        for record in records
        if record.type in ("billCancellation", "paymentVoid")
    }
    sums: Counter[SumKey] = Counter()
    for record in records:
        # A return counts only while its bill does.
        if (get_corrected_key(record) or record.key) not in revoked_keys:
            for sum_key, value in generate_terms(record):
                sums[sum_key] += value
    return sums


def generate_terms(record: SyncRecord) -> Iterator[tuple[SumKey, int]]:
    match record.type:
        case "bill" | "salesReturn":
            sign = 1 if record.type == "bill" else -1
            if record.customer_id is not None:
                yield (OUTSTANDING, record.customer_id), sign * record.total_paise
            for line in record.lines:
                yield (STOCK, line.batch_id), -sign * line.quantity_milli
        case "payment" if record.customer_id is not None:
            yield (OUTSTANDING, record.customer_id), -record.amount_paise
        case "refund" if record.customer_id is not None:
            yield (OUTSTANDING, record.customer_id), record.amount_paise
        case "openingBalance" if not record.is_deleted:
            yield (OUTSTANDING, record.id), record.amount_paise
        case "stockMovement":
            yield (STOCK, record.batch_id), record.quantity_milli
