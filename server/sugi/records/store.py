"""The one write path for records."""

from collections.abc import Mapping, Sequence

from pydantic_core import to_json
from sqlalchemy import column, text

from sugi.clock import get_epoch_milliseconds
from sugi.database import StatementExecutor
from sugi.records.base import MutableRecord, RecordKey
from sugi.records.conflicts import resolve_conflicts
from sugi.records.queries import load_corrections, load_mutation_keys
from sugi.records.references import get_corrected_key
from sugi.records.schemas import SyncRecord, record_adapter
from sugi.records.sums import compute_sum_deltas

# One round trip for any number of records. Each row set is one JSON parameter. Bodies are passed
# one per line instead, which saves escaping and parsing them; compact JSON has no raw newline.
WRITE_CHANGES = text("""
    WITH shop AS (
        UPDATE shops SET change_counter = change_counter + :record_count
        WHERE shop_id = :shop_id AND change_counter = coalesce(:expected_counter, change_counter)
        RETURNING shop_id, change_counter
    ), written_records AS (
        INSERT INTO records (shop_id, id, type, change_number, device_letter, target_id, body)
        SELECT shop_id, id, type, change_counter - :record_count + ordinal, letter, target_id, body
        FROM shop, ROWS FROM (
            json_to_recordset(:records) AS (id uuid, type text, letter text, target_id uuid),
            unnest(string_to_array(:bodies, chr(10)))
        ) WITH ORDINALITY AS pushed (id, type, letter, target_id, body, ordinal)
        ON CONFLICT (shop_id, id, type) DO UPDATE
        SET change_number = excluded.change_number,
            device_letter = excluded.device_letter,
            body = excluded.body
    ), written_mutations AS (
        INSERT INTO mutations (shop_id, mutation_id, record_id, record_type)
        SELECT shop_id, mutation_id, record_id, record_type
        FROM shop, json_to_recordset(:mutations)
            AS (mutation_id uuid, record_id uuid, record_type text)
        ON CONFLICT DO NOTHING
    ), written_sums AS (
        INSERT INTO sums (shop_id, subject_id, kind, value, change_number)
        SELECT shop_id, subject_id, kind, delta, change_counter
        FROM shop, json_to_recordset(:sum_deltas) AS (subject_id uuid, kind text, delta bigint)
        ON CONFLICT (shop_id, subject_id, kind) DO UPDATE
        SET value = sums.value + excluded.value, change_number = excluded.change_number
    )
    SELECT change_counter FROM shop
""").columns(column("change_counter"))


class StaleCounterError(Exception):
    """Another write came between the read and the write. Nothing was written."""


async def store_records(
    executor: StatementExecutor,
    *,
    shop_id: str,
    records: Sequence[SyncRecord],
    stored_bodies: Mapping[RecordKey, str],
    expected_counter: int | None = None,
) -> None:
    """Write `records`, whose references must resolve, and update the sums, in one statement.

    `stored_bodies` is the result of `load_bodies`. Either hold the shop's lock while loading it, or
    pass the change counter that was read before it as `expected_counter`.
    """
    winners = resolve_conflicts(
        records,
        stored_bodies=stored_bodies,
        stored_mutation_keys=await load_mutation_keys(executor, shop_id, records),
        server_time=get_epoch_milliseconds(),
    )
    if not winners:
        return

    related_records = await load_related_records(executor, shop_id, winners, stored_bodies)
    record_rows = [build_record_row(record) for record in winners.values()]
    mutation_rows = [
        {"mutation_id": record.mutation_id, "record_id": record.id, "record_type": record.type}
        for record in records
        if isinstance(record, MutableRecord)
    ]
    sum_rows = [
        {"subject_id": subject_id, "kind": kind, "delta": delta}
        for (kind, subject_id), delta in compute_sum_deltas(related_records, winners).items()
    ]
    parameters = {
        "shop_id": shop_id,
        "expected_counter": expected_counter,
        "record_count": len(record_rows),
        "records": to_json(record_rows).decode(),
        "bodies": "\n".join(record.model_dump_json() for record in winners.values()),
        "mutations": to_json(mutation_rows).decode(),
        "sum_deltas": to_json(sum_rows).decode(),
    }
    if (await executor.execute(WRITE_CHANGES, parameters)).first() is None:
        raise StaleCounterError(f"The change counter of shop {shop_id} is not {expected_counter}.")


async def load_related_records(
    executor: StatementExecutor,
    shop_id: str,
    winners: Mapping[RecordKey, SyncRecord],
    stored_bodies: Mapping[RecordKey, str],
) -> dict[RecordKey, SyncRecord]:
    """Load the `related_records` argument of `compute_sum_deltas`."""
    corrected_keys = {key for key in map(get_corrected_key, winners.values()) if key}
    related_records = {
        key: record_adapter.validate_json(stored_bodies[key])
        for key in corrected_keys.union(winners)
        if key in stored_bodies
    }
    corrected_ids = {record_id for _, record_id in corrected_keys}
    for correction in await load_corrections(executor, shop_id, corrected_ids):
        related_records[correction.key] = correction
    return related_records


def build_record_row(record: SyncRecord) -> dict[str, object]:
    corrected_key = get_corrected_key(record)
    return {
        "id": record.id,
        "type": record.type,
        "letter": record.device_letter,
        "target_id": corrected_key[1] if corrected_key else None,
    }
