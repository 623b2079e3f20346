"""Check of an access token's member and device against the database."""

from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import Text, bindparam, cast, select

from sugi.auth.tokens import AccessClaims
from sugi.database import AnyRow, StatementExecutor
from sugi.devices.models import DeviceRow
from sugi.errors import ApiError, ErrorCode
from sugi.members.models import MemberRow
from sugi.members.schemas import Role
from sugi.shops.models import ShopRow

SELECT_CALLER = (
    select(
        ShopRow.change_counter,
        cast(ShopRow.sync_epoch, Text).label("sync_epoch"),
        MemberRow.role,
        cast(DeviceRow.member_id, Text).label("member_id"),
        DeviceRow.is_active,
        DeviceRow.token_version,
        DeviceRow.last_sync_at,
    )
    .join_from(ShopRow, MemberRow)
    .join_from(MemberRow, DeviceRow)
    .where(ShopRow.shop_id == bindparam("shop_id"), DeviceRow.id == bindparam("device_id"))
)


@dataclass(frozen=True)
class Caller:
    """The member and device behind a request, and the sync state of their shop."""

    shop_id: str
    member_id: str
    device_id: str
    role: Role
    is_revoked: bool
    last_sync_at: datetime | None
    change_counter: int
    sync_epoch: str


def build_caller(claims: AccessClaims, row: AnyRow | None) -> Caller:
    """Build the caller, revoked or not, from a row of SELECT_CALLER.

    Signing a device out, removing its member and signing another member in on it all increment
    its `token_version`. A database restore lowers that version, so an increment can reach the
    version of an earlier token; `is_active` and `member_id` then decide.
    """
    # A database restore causes both cases. The phone keeps its data on invalid_token.
    if row is None or claims.token_version > row.token_version:
        raise ApiError(ErrorCode.INVALID_TOKEN, "The token's device is unknown.")
    is_current = (claims.token_version, claims.member_id) == (row.token_version, row.member_id)
    return Caller(
        shop_id=claims.shop_id,
        member_id=claims.member_id,
        device_id=claims.device_id,
        role=Role(row.role),
        is_revoked=not (is_current and row.is_active),
        last_sync_at=row.last_sync_at,
        change_counter=row.change_counter,
        sync_epoch=row.sync_epoch,
    )


def require_active(caller: Caller) -> Caller:
    if caller.is_revoked:
        raise ApiError(ErrorCode.ACCESS_REVOKED, "The member or the device was removed.")
    return caller


async def load_caller(executor: StatementExecutor, claims: AccessClaims) -> Caller:
    parameters = {"shop_id": claims.shop_id, "device_id": claims.device_id}
    return build_caller(claims, (await executor.execute(SELECT_CALLER, parameters)).first())


async def authenticate_caller(executor: StatementExecutor, claims: AccessClaims) -> Caller:
    return require_active(await load_caller(executor, claims))
