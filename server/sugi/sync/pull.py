"""GET /sync/pull: one page of changes. Stored JSON is concatenated, never parsed."""

from dataclasses import dataclass

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from sugi.auth.caller import Caller
from sugi.clock import get_epoch_milliseconds
from sugi.members.service import list_members
from sugi.records.sums import OUTSTANDING, STOCK
from sugi.sync.schemas import OutstandingSum, PullResponse, StockSum

MAX_PAGE_RECORD_COUNT = 1000
# A page ends with the record that reaches this size. That is about 220 KB compressed, which a 2G
# connection downloads within the app's timeout.
PAGE_BYTE_THRESHOLD = 1536 * 1024

SELECT_PAGE = text("""
    SELECT body, change_number, byte_count FROM (
        SELECT body, change_number,
            sum(octet_length(body)) OVER (ORDER BY change_number ROWS UNBOUNDED PRECEDING)
                AS byte_count
        FROM records
        WHERE shop_id = :shop_id AND change_number > 0 AND change_number > :since
        ORDER BY change_number
        LIMIT :record_count
    ) AS page
    WHERE byte_count - octet_length(body) < :byte_threshold
    ORDER BY change_number
""")
SELECT_SUMS = text("""
    SELECT kind, subject_id::text, value FROM sums
    WHERE shop_id = :shop_id AND change_number > :since AND change_number <= :cursor
""")


@dataclass(frozen=True)
class RecordPage:
    bodies: list[str]
    cursor: int


async def load_record_page(session: AsyncSession, caller: Caller, since: int) -> RecordPage:
    parameters = {
        "shop_id": caller.shop_id,
        "since": since,
        "record_count": MAX_PAGE_RECORD_COUNT,
        "byte_threshold": PAGE_BYTE_THRESHOLD,
    }
    rows = (await session.execute(SELECT_PAGE, parameters)).all()
    is_full = bool(rows) and (
        len(rows) == MAX_PAGE_RECORD_COUNT or rows[-1].byte_count >= PAGE_BYTE_THRESHOLD
    )
    return RecordPage(
        bodies=[body for body, _, _ in rows],
        cursor=rows[-1].change_number if is_full else caller.change_counter,
    )


async def render_pull_response(
    session: AsyncSession, *, caller: Caller, since: int, renewed_token: str | None
) -> str:
    """Return a PullResponse as JSON. `caller` must come from the session's current snapshot."""
    page = await load_record_page(session, caller, since)
    has_more = page.cursor < caller.change_counter
    parameters = {"shop_id": caller.shop_id, "since": since, "cursor": page.cursor}
    sums = (await session.execute(SELECT_SUMS, parameters)).all()
    envelope = PullResponse(
        records=[],
        cursor=page.cursor,
        latest_cursor=caller.change_counter,
        has_more=has_more,
        sync_epoch=caller.sync_epoch,
        server_time=get_epoch_milliseconds(),
        outstanding_sums=[
            OutstandingSum(customer_id=subject_id, outstanding_paise=value)
            for kind, subject_id, value in sums
            if kind == OUTSTANDING
        ],
        stock_sums=[
            StockSum(batch_id=subject_id, quantity_milli=value)
            for kind, subject_id, value in sums
            if kind == STOCK
        ],
        members=None if has_more else await list_members(session, shop_id=caller.shop_id),
        access_token=renewed_token,
    )
    other_fields = envelope.model_dump_json(exclude={"records"}).removeprefix("{")
    return f'{{"records":[{",".join(page.bodies)}],{other_fields}'
