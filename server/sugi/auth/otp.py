"""Sign-in codes: issue, rate limits and verification."""

import asyncio
import math
import secrets
from datetime import datetime, timedelta

from passlib.hash import pbkdf2_sha256
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from sugi.auth.models import OtpCodeRow
from sugi.clock import get_current_time
from sugi.database import lock_name
from sugi.errors import ApiError, ErrorCode
from sugi.senders import SendError, SmsSender
from sugi.settings import Settings

CODE_LIFETIME = timedelta(minutes=5)
RATE_LIMIT_WINDOW = timedelta(hours=1)
MAX_ATTEMPT_COUNT = 3
SMS_TEMPLATE = "सुगी कोड / Sugi code: {code}"


async def send_code(
    session: AsyncSession,
    *,
    settings: Settings,
    sms_sender: SmsSender,
    phone: str,
    client_address: str,
) -> None:
    """Store and send a new code, which replaces the phone's earlier ones. Commits."""
    await check_hourly_limit(session, OtpCodeRow.phone, phone, settings.otp_hourly_limit_per_phone)
    await check_hourly_limit(
        session, OtpCodeRow.client_address, client_address, settings.otp_hourly_limit_per_address
    )
    latest_row = await lock_latest_code(session, phone)
    if latest_row is not None and not latest_row.is_used:
        resend_time = latest_row.created_at + timedelta(seconds=settings.otp_resend_after_seconds)
        refuse_before(resend_time, ErrorCode.RESEND_TOO_SOON)

    code = f"{secrets.randbelow(1_000_000):06d}"
    row = OtpCodeRow(
        phone=phone,
        created_at=get_current_time(),
        client_address=client_address,
        code_hash=await asyncio.to_thread(pbkdf2_sha256.hash, code),
    )
    session.add(row)
    await session.commit()
    try:
        await sms_sender.send_sms(phone=phone, text=SMS_TEMPLATE.format(code=code))
    except SendError as error:
        # The row still counts towards the hourly limits, but it does not delay a retry.
        row.is_used = True
        await session.commit()
        raise ApiError(ErrorCode.SMS_SEND_FAILED, "The SMS sender refused the code.") from error


async def consume_code(session: AsyncSession, *, phone: str, code: str) -> None:
    """Mark the phone's code as used, or commit a failed attempt and raise."""
    row = await lock_latest_code(session, phone)
    if row is None or row.is_used or row.created_at + CODE_LIFETIME <= get_current_time():
        raise ApiError(ErrorCode.CODE_EXPIRED, "The phone has no valid code.")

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


async def lock_latest_code(session: AsyncSession, phone: str) -> OtpCodeRow | None:
    return await session.scalar(
        select(OtpCodeRow)
        .where(OtpCodeRow.phone == phone)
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
        refuse_before(oldest_counted_time + RATE_LIMIT_WINDOW, ErrorCode.RATE_LIMITED)


def refuse_before(allowed_time: datetime, error_code: ErrorCode) -> None:
    remaining_seconds = math.ceil((allowed_time - get_current_time()).total_seconds())
    if remaining_seconds > 0:
        raise ApiError(
            error_code,
            f"The next code can be requested in {remaining_seconds} seconds.",
            retry_after_seconds=remaining_seconds,
        )
