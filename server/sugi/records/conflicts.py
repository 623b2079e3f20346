"""Resolution of pushed records against stored ones."""

from collections.abc import Iterable, Mapping, Set
from typing import TypeAlias

from sugi.records.base import MutableRecord, RecordKey
from sugi.records.schemas import SyncRecord, record_adapter

MutationKey: TypeAlias = tuple[str, str, str]
"""Record type, record id and mutation id."""


def get_mutation_key(record: MutableRecord) -> MutationKey:
    return (record.type, record.id, record.mutation_id)


def resolve_conflicts(
    records: Iterable[SyncRecord],
    *,
    stored_bodies: Mapping[RecordKey, str],
    stored_mutation_keys: Set[MutationKey],
    server_time: int,
) -> dict[RecordKey, SyncRecord]:
    """Return the records to write: each new immutable one, and the winner of each mutable key.

    A stored version that wins is written too. Its new change number makes the loser pull it.
    """
    winners: dict[RecordKey, SyncRecord] = {}
    seen_mutation_keys = set(stored_mutation_keys)
    for record in records:
        key = record.key
        if not isinstance(record, MutableRecord):
            if key not in stored_bodies:
                winners.setdefault(key, record)
            continue

        if key not in winners and key in stored_bodies:
            winners[key] = record_adapter.validate_json(stored_bodies[key])
        mutation_key = get_mutation_key(record)
        if key not in winners or mutation_key not in seen_mutation_keys:
            winners[key] = choose_winner(winners.get(key), record, server_time)
        seen_mutation_keys.add(mutation_key)
    return winners


def choose_winner(current: SyncRecord | None, pushed: SyncRecord, server_time: int) -> SyncRecord:
    """Apply last write wins, after clamping a future `updated_at` of `pushed`."""
    latest_time = server_time if current is None else max(server_time, current.updated_at + 1)
    if pushed.updated_at > latest_time:
        pushed = pushed.model_copy(update={"updated_at": latest_time})
    if current is None:
        return pushed
    # On a full tie `max` returns its first argument.
    return max(pushed, current, key=lambda record: (record.updated_at, record.device_letter))
