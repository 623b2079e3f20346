"""The per-shop write lock and change notification."""

from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from sugi.database import StatementExecutor
from sugi.shops.models import ShopRow

# The payload of a notification is the shop id.
CHANGE_CHANNEL = "shop_changes"


async def lock_shop(executor: StatementExecutor, shop_id: str) -> None:
    """Wait for the shop's other writers, and exclude them until the transaction ends."""
    await executor.execute(
        select(ShopRow.shop_id).where(ShopRow.shop_id == shop_id).with_for_update(key_share=True)
    )


async def announce_change(session: AsyncSession, shop_id: str) -> None:
    """Make the shop's phones pull after commit, for a change that is not a record."""
    await session.execute(
        update(ShopRow)
        .where(ShopRow.shop_id == shop_id)
        .values(change_counter=ShopRow.change_counter + 1)
    )
    await session.execute(select(func.pg_notify(CHANGE_CHANNEL, shop_id)))
