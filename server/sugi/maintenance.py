"""Database work across all shops, for the worker and the operator's commands."""

import asyncio
from collections.abc import Awaitable, Callable, Sequence
from typing import TypeVar

from sqlalchemy import delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from sugi.auth.models import OtpCodeRow
from sugi.auth.otp import RATE_LIMIT_WINDOW
from sugi.clock import get_current_time
from sugi.database import create_database_engine
from sugi.settings import DatabaseSettings
from sugi.shops.models import ShopRow

Result = TypeVar("Result")


def run_with_session(
    settings: DatabaseSettings, operation: Callable[[AsyncSession], Awaitable[Result]]
) -> Result:
    """Run `operation` from synchronous code, on an event loop and a connection of its own."""

    async def run_operation() -> Result:
        engine = create_database_engine(settings)
        try:
            async with AsyncSession(engine, expire_on_commit=False) as session:
                return await operation(session)
        finally:
            await engine.dispose()

    return asyncio.run(run_operation())


async def list_shop_ids(session: AsyncSession) -> Sequence[str]:
    return (await session.scalars(select(ShopRow.shop_id))).all()


async def change_all_epochs(session: AsyncSession) -> int:
    """Make every phone upload what it holds. Returns the number of shops. Commits."""
    shop_ids = await session.scalars(
        update(ShopRow).values(sync_epoch=func.gen_random_uuid()).returning(ShopRow.shop_id)
    )
    await session.commit()
    return len(shop_ids.all())


async def purge_codes(session: AsyncSession) -> None:
    """Delete the expired codes that no rate limit counts any more. Commits."""
    cutoff_time = get_current_time() - RATE_LIMIT_WINDOW
    await session.execute(delete(OtpCodeRow).where(OtpCodeRow.created_at < cutoff_time))
    await session.commit()
