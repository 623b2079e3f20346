"""Reads of stored records by id. Each costs one index lookup per id, whatever the shop's size."""

from collections.abc import Iterable, Sequence, Set
from typing import Any

from sqlalchemy import Row, TextClause, text
from sqlalchemy.ext.asyncio import AsyncSession

from sugi.records.base import MutableRecord, RecordKey
from sugi.records.conflicts import MutationKey
from sugi.records.references import list_references
from sugi.records.schemas import SyncRecord, record_adapter


def build_lookup(columns: str, table: str, id_column: str) -> TextClause:
    # With `id = ANY(...)` or a plain join, the planner reads all rows of a shop whose size it
    # underestimates. OFFSET 0 keeps the subquery from being flattened into such a join.
    return text(f"""
        SELECT found.*
        FROM unnest(string_to_array(:ids, ',')::uuid[]) AS requested_id, LATERAL (
            SELECT {columns} FROM {table}
            WHERE shop_id = :shop_id AND {id_column} = requested_id
            OFFSET 0
        ) AS found
    """)


SELECT_RECORDS = build_lookup("type, id::text, body", "records", "id")
SELECT_CORRECTIONS = build_lookup("body", "records", "target_id")
SELECT_MUTATIONS = build_lookup(
    "record_type, record_id::text, mutation_id::text", "mutations", "mutation_id"
)


async def select_by_ids(
    session: AsyncSession, statement: TextClause, shop_id: str, ids: Set[str]
) -> Sequence[Row[*tuple[Any, ...]]]:
    if not ids:
        return []
    return (await session.execute(statement, {"shop_id": shop_id, "ids": ",".join(ids)})).all()


async def load_bodies(
    session: AsyncSession, shop_id: str, records: Iterable[SyncRecord]
) -> dict[RecordKey, str]:
    """Load the stored JSON of `records` and of the records that they reference."""
    ids = set()
    for record in records:
        ids.add(record.id)
        ids.update(referenced_id for _, referenced_id in list_references(record))
    rows = await select_by_ids(session, SELECT_RECORDS, shop_id, ids)
    return {(record_type, record_id): body for record_type, record_id, body in rows}


async def load_corrections(
    session: AsyncSession, shop_id: str, target_ids: Set[str]
) -> list[SyncRecord]:
    rows = await select_by_ids(session, SELECT_CORRECTIONS, shop_id, target_ids)
    return [record_adapter.validate_json(body) for (body,) in rows]


async def load_mutation_keys(
    session: AsyncSession, shop_id: str, records: Iterable[SyncRecord]
) -> set[MutationKey]:
    """Load the keys of those versions in `records` that the shop has received before."""
    ids = {record.mutation_id for record in records if isinstance(record, MutableRecord)}
    rows = await select_by_ids(session, SELECT_MUTATIONS, shop_id, ids)
    return {(record_type, record_id, mutation_id) for record_type, record_id, mutation_id in rows}
