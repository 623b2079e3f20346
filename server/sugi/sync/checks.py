"""Checks of pushed records. Each takes records by request index and yields the rejected ones."""

from collections.abc import Iterator, Mapping, Set
from typing import TypeAlias

from sugi.auth.caller import Caller
from sugi.records.base import RecordKey
from sugi.records.conflicts import MutationKey, get_mutation_key
from sugi.records.references import get_target_key, list_references, matches_target
from sugi.records.schemas import SyncRecord, record_adapter
from sugi.sync.schemas import RejectionCode

Rejections: TypeAlias = Iterator[tuple[int, RejectionCode]]


def check_staff_permissions(
    records: Mapping[int, SyncRecord],
    *,
    caller: Caller,
    stored_keys: Set[RecordKey],
    stored_mutation_keys: Set[MutationKey],
) -> Rejections:
    """Allow only the caller's own bills, payments and new customers, and replays of them.

    The device letter is not checked: after a database restore a phone uploads its member's records
    from earlier installations too.
    """
    seen_keys = set(stored_keys)
    seen_mutation_keys = set(stored_mutation_keys)
    for index, record in records.items():
        if record.author_id != caller.member_id:
            yield index, RejectionCode.FORBIDDEN_FOR_ROLE
        elif record.type == "customer":
            is_new = record.key not in seen_keys and not (record.is_deleted or record.is_archived)
            if is_new:
                seen_keys.add(record.key)
                seen_mutation_keys.add(get_mutation_key(record))
            elif record.key not in seen_keys or get_mutation_key(record) not in seen_mutation_keys:
                yield index, RejectionCode.FORBIDDEN_FOR_ROLE
        elif record.type not in ("bill", "payment"):
            yield index, RejectionCode.FORBIDDEN_FOR_ROLE


def check_references(
    records: Mapping[int, SyncRecord], *, shop_id: str, stored_bodies: Mapping[RecordKey, str]
) -> Rejections:
    """Resolve references against the stored records and the whole push, in any order."""
    # Of two immutable records with one key, the first is the one that is stored.
    pushed_by_key = {record.key: record for record in reversed(list(records.values()))}
    known_keys = pushed_by_key.keys() | stored_bodies.keys()

    def get_record(key: RecordKey) -> SyncRecord:
        body = stored_bodies.get(key)
        return pushed_by_key[key] if body is None else record_adapter.validate_json(body)

    for index, record in records.items():
        target_key = get_target_key(record)
        if not known_keys.issuperset(list_references(record)):
            yield index, RejectionCode.MISSING_REFERENCE
        elif (record.type == "shop" and record.id != shop_id) or (
            target_key and not matches_target(record, get_record(target_key))
        ):
            yield index, RejectionCode.MISMATCHED_REFERENCE
