"""One-time codes: issue, rate limits and verification."""

import asyncio
import logging
import math
import secrets
from collections.abc import Awaitable, Callable
from datetime import datetime, timedelta

from passlib.hash import pbkdf2_sha256
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from sugi.auth.models import OtpCodeRow
from sugi.auth.schemas import OtpRequestResponse
from sugi.clock import get_current_time
from sugi.database import lock_name
from sugi.errors import ApiError, ErrorCode
from sugi.senders import SendError
from sugi.settings import Settings

logger = logging.getLogger(__name__)

CODE_LIFETIME = timedelta(minutes=5)
RATE_LIMIT_WINDOW = timedelta(hours=1)
MAX_ATTEMPT_COUNT = 3


async def send_code(
    session: AsyncSession,
    *,
    settings: Settings,
    recipient: str,
    client_address: str,
    deliver_code: Callable[[str], Awaitable[None]],
    failure_code: ErrorCode,
) -> OtpRequestResponse:
    """Store and send a new code, which replaces the recipient's earlier ones. Commits."""
    await check_hourly_limit(
        session, OtpCodeRow.recipient, recipient, settings.otp_hourly_limit_per_phone
    )
    await check_hourly_limit(
        session, OtpCodeRow.client_address, client_address, settings.otp_hourly_limit_per_address
    )
    latest_row = await lock_latest_code(session, recipient)
    if latest_row is not None and not latest_row.is_used:
        resend_time = latest_row.created_at + timedelta(seconds=settings.otp_resend_after_seconds)
        check_request_time(resend_time, ErrorCode.RESEND_TOO_SOON)

    code = f"{secrets.randbelow(1_000_000):06d}"
    row = OtpCodeRow(
        recipient=recipient,
        created_at=get_current_time(),
        client_address=client_address,
        code_hash=await asyncio.to_thread(pbkdf2_sha256.hash, code),
    )
    session.add(row)
    await session.commit()
    try:
        await deliver_code(code)
    except SendError as error:
        # The row still counts towards the hourly limits, but it does not delay a retry.
        row.is_used = True
        await session.commit()
        logger.error("A code was not sent: %s", error)
        raise ApiError(failure_code, "The sender refused the code.") from error
    return OtpRequestResponse(
        resend_after_seconds=settings.otp_resend_after_seconds,
        expires_in_seconds=int(CODE_LIFETIME.total_seconds()),
    )


async def consume_code(session: AsyncSession, *, recipient: str, code: str) -> None:
    """Mark the recipient's code as used, or commit a failed attempt and raise."""
    row = await lock_latest_code(session, recipient)
    if row is None or row.is_used or row.created_at + CODE_LIFETIME <= get_current_time():
        raise ApiError(ErrorCode.CODE_EXPIRED, "The recipient has no valid code.")

    if row.failed_attempt_count < MAX_ATTEMPT_COUNT:
        if await asyncio.to_thread(pbkdf2_sha256.verify, code, row.code_hash):
            row.is_used = True
            return
        row.failed_attempt_count += 1
        await session.commit()

    remaining_attempts = MAX_ATTEMPT_COUNT - row.failed_attempt_count
    raise ApiError(
        ErrorCode.CODE_INCORRECT if remaining_attempts else ErrorCode.CODE_ATTEMPTS_EXHAUSTED,
        f"{row.failed_attempt_count} of {MAX_ATTEMPT_COUNT} attempts were incorrect.",
        remaining_attempts=remaining_attempts,
    )


async def lock_latest_code(session: AsyncSession, recipient: str) -> OtpCodeRow | None:
    return await session.scalar(
        select(OtpCodeRow)
        .where(OtpCodeRow.recipient == recipient)
        .order_by(OtpCodeRow.created_at.desc())
        .limit(1)
        .with_for_update()
    )


async def check_hourly_limit(
    session: AsyncSession, column: InstrumentedAttribute[str], value: str, limit: int
) -> None:
    """Raise if `limit` codes with `column == value` exist in the window. Locks `value`."""
    await lock_name(session, value)
    oldest_counted_time = await session.scalar(
        select(OtpCodeRow.created_at)
        .where(column == value)
        .order_by(OtpCodeRow.created_at.desc())
        .offset(limit - 1)
        .limit(1)
    )
    if oldest_counted_time is not None:
        check_request_time(oldest_counted_time + RATE_LIMIT_WINDOW, ErrorCode.RATE_LIMITED)


def check_request_time(allowed_time: datetime, error_code: ErrorCode) -> None:
    remaining_seconds = math.ceil((allowed_time - get_current_time()).total_seconds())
    if remaining_seconds > 0:
        raise ApiError(
            error_code,
            f"The next code can be requested in {remaining_seconds} seconds.",
            retry_after_seconds=remaining_seconds,
        )
