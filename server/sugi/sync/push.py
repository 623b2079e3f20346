"""POST /sync/push: validate every record, then store all of them or none."""

from collections.abc import Sequence

from pydantic import BaseModel, ValidationError
from sqlalchemy.exc import DBAPIError

from sugi.auth.tokens import AccessClaims
from sugi.database import StatementExecutor
from sugi.dependencies import Resources
from sugi.members.schemas import Role
from sugi.records.queries import load_mutation_keys
from sugi.records.schemas import SyncRecord, record_adapter
from sugi.records.store import StaleCounterError, store_records
from sugi.records.totals import has_consistent_totals
from sugi.schemas import Id
from sugi.shops.changes import lock_shop
from sugi.sync.checks import check_references, check_staff_permissions
from sugi.sync.errors import PushRejectedError
from sugi.sync.queries import load_caller_and_bodies
from sugi.sync.schemas import RecordRejection, RejectionCode


class IdentifiedObject(BaseModel):
    id: Id


async def apply_push(
    resources: Resources, claims: AccessClaims, raw_records: Sequence[object]
) -> str:
    """Store `raw_records` and return the shop's sync epoch, or raise PushRejectedError."""
    # A shop's phones rarely push at the same moment, so the first attempt opens no transaction.
    try:
        async with resources.autocommit_engine.connect() as connection:
            return await attempt_push(connection, claims, raw_records)
    except StaleCounterError:
        pass  # Repeated below, under the shop's lock.
    except DBAPIError as error:
        # A push is idempotent, so it can be repeated after a lost connection.
        if not error.connection_invalidated:
            raise

    async with resources.engine.begin() as connection:
        await lock_shop(connection, claims.shop_id)
        return await attempt_push(connection, claims, raw_records)


async def attempt_push(
    executor: StatementExecutor, claims: AccessClaims, raw_records: Sequence[object]
) -> str:
    records, rejection_codes = parse_records(raw_records)
    caller, stored_bodies = await load_caller_and_bodies(executor, claims, records.values())

    if caller.role is Role.STAFF:
        mutation_keys = await load_mutation_keys(executor, caller.shop_id, records.values())
        rejection_codes.update(
            check_staff_permissions(
                records,
                caller=caller,
                stored_keys=stored_bodies.keys(),
                stored_mutation_keys=mutation_keys,
            )
        )
        records = {index: records[index] for index in records if index not in rejection_codes}
    rejection_codes.update(
        check_references(records, shop_id=caller.shop_id, stored_bodies=stored_bodies)
    )

    if rejection_codes:
        raise PushRejectedError(
            [
                RecordRejection(index=index, id=find_record_id(raw_records[index]), code=code)
                for index, code in sorted(rejection_codes.items())
            ]
        )
    await store_records(
        executor,
        shop_id=caller.shop_id,
        records=list(records.values()),
        stored_bodies=stored_bodies,
        expected_counter=caller.change_counter,
    )
    return caller.sync_epoch


def parse_records(
    raw_records: Sequence[object],
) -> tuple[dict[int, SyncRecord], dict[int, RejectionCode]]:
    """Return the valid records and the rejection codes of the others, both by request index."""
    records: dict[int, SyncRecord] = {}
    rejection_codes: dict[int, RejectionCode] = {}
    for index, raw_record in enumerate(raw_records):
        try:
            record = record_adapter.validate_python(raw_record, by_name=False)
        except ValidationError:
            rejection_codes[index] = RejectionCode.INVALID_RECORD
            continue
        if has_consistent_totals(record):
            records[index] = record
        else:
            rejection_codes[index] = RejectionCode.INCONSISTENT_TOTALS
    return records, rejection_codes


def find_record_id(raw_record: object) -> str | None:
    try:
        return IdentifiedObject.model_validate(raw_record).id
    except ValidationError:
        return None
