"""`authenticate_caller` and `load_bodies` in one round trip, which is a third of a small push."""

from collections.abc import Iterable

from sqlalchemy import true

from sugi.auth.caller import SELECT_CALLER, Caller, build_caller, require_active
from sugi.auth.tokens import AccessClaims
from sugi.database import StatementExecutor
from sugi.records.base import RecordKey
from sugi.records.queries import SELECT_RECORDS, collect_ids
from sugi.records.schemas import SyncRecord

STORED_RECORDS = SELECT_RECORDS.subquery()
SELECT_CALLER_AND_RECORDS = SELECT_CALLER.add_columns(*STORED_RECORDS.columns).outerjoin(
    STORED_RECORDS, true()
)


async def load_caller_and_bodies(
    executor: StatementExecutor, claims: AccessClaims, records: Iterable[SyncRecord]
) -> tuple[Caller, dict[RecordKey, str]]:
    parameters = {
        "shop_id": claims.shop_id,
        "device_id": claims.device_id,
        "ids": ",".join(collect_ids(records)),
    }
    rows = (await executor.execute(SELECT_CALLER_AND_RECORDS, parameters)).all()
    caller = require_active(build_caller(claims, rows[0] if rows else None))
    return caller, {
        (record_type, record_id): body for *_, record_type, record_id, body in rows if body
    }
