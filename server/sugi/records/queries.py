"""Reads of stored records by id. Each costs one index lookup per id, whatever the shop's size."""

from collections.abc import Iterable, Sequence, Set

from sqlalchemy import TextualSelect, column, text

from sugi.database import AnyRow, StatementExecutor
from sugi.records.base import MutableRecord, RecordKey
from sugi.records.conflicts import MutationKey
from sugi.records.references import list_references
from sugi.records.schemas import SyncRecord, record_adapter


def build_lookup(table: str, id_column: str, *columns: str) -> TextualSelect:
    """Build a query for `columns`, as text, of the rows whose `id_column` is in `:ids`."""
    # With `id = ANY(...)` or a plain join, the planner reads all rows of a shop whose size it
    # underestimates. OFFSET 0 keeps the subquery from being flattened into such a join.
    select_list = ", ".join(f"{name}::text" for name in columns)
    return text(f"""
        SELECT found.*
        FROM unnest(string_to_array(:ids, ',')::uuid[]) AS requested_id, LATERAL (
            SELECT {select_list} FROM {table}
            WHERE shop_id = :shop_id AND {id_column} = requested_id
            OFFSET 0
        ) AS found
    """).columns(*map(column, columns))


SELECT_RECORDS = build_lookup("records", "id", "type", "id", "body")
SELECT_CORRECTIONS = build_lookup("records", "target_id", "body")
SELECT_MUTATIONS = build_lookup(
    "mutations", "mutation_id", "record_type", "record_id", "mutation_id"
)


async def select_by_ids(
    executor: StatementExecutor, statement: TextualSelect, shop_id: str, ids: Set[str]
) -> Sequence[AnyRow]:
    if not ids:
        return []
    return (await executor.execute(statement, {"shop_id": shop_id, "ids": ",".join(ids)})).all()


def collect_ids(records: Iterable[SyncRecord]) -> set[str]:
    """Collect the ids of `records` and of the records that they reference."""
    ids = set()
    for record in records:
        ids.add(record.id)
        ids.update(referenced_id for _, referenced_id in list_references(record))
    return ids


async def load_bodies(
    executor: StatementExecutor, shop_id: str, records: Iterable[SyncRecord]
) -> dict[RecordKey, str]:
    """Load the stored JSON of `records` and of the records that they reference."""
    rows = await select_by_ids(executor, SELECT_RECORDS, shop_id, collect_ids(records))
    return {(record_type, record_id): body for record_type, record_id, body in rows}


async def load_corrections(
    executor: StatementExecutor, shop_id: str, target_ids: Set[str]
) -> list[SyncRecord]:
    rows = await select_by_ids(executor, SELECT_CORRECTIONS, shop_id, target_ids)
    return [record_adapter.validate_json(body) for (body,) in rows]


async def load_mutation_keys(
    executor: StatementExecutor, shop_id: str, records: Iterable[SyncRecord]
) -> set[MutationKey]:
    """Load the keys of those versions in `records` that the shop has received before."""
    ids = {record.mutation_id for record in records if isinstance(record, MutableRecord)}
    rows = await select_by_ids(executor, SELECT_MUTATIONS, shop_id, ids)
    return {(record_type, record_id, mutation_id) for record_type, record_id, mutation_id in rows}
