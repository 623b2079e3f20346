"""Notifications for pushes, sent after their commit.

A transaction that calls NOTIFY holds a server-wide lock while it commits, and wakes every listening
connection. Inside each push that would serialize the commits of all shops.
"""

import asyncio
import logging

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncEngine

from sugi.database import TRANSIENT_DATABASE_ERRORS
from sugi.live.listener import RECONNECT_DELAY_SECONDS
from sugi.shops.changes import CHANGE_CHANNEL

logger = logging.getLogger(__name__)

MIN_INTERVAL_SECONDS = 0.1
NOTIFY_SHOPS = text("SELECT pg_notify(:channel, unnest(CAST(:shop_ids AS text[])))")


class ChangePublisher:
    def __init__(self, engine: AsyncEngine) -> None:
        self._engine = engine
        self._pending_shop_ids: set[str] = set()
        self._pending_event = asyncio.Event()

    def queue_changes(self, *shop_ids: str) -> None:
        self._pending_shop_ids.update(shop_ids)
        self._pending_event.set()

    async def publish_forever(self) -> None:
        """Send the queued notifications at once, but at most one batch per interval."""
        while True:
            await self._pending_event.wait()
            self._pending_event.clear()
            shop_ids = list(self._pending_shop_ids)
            self._pending_shop_ids.clear()
            try:
                async with self._engine.begin() as connection:
                    parameters = {"channel": CHANGE_CHANNEL, "shop_ids": shop_ids}
                    await connection.execute(NOTIFY_SHOPS, parameters)
            except TRANSIENT_DATABASE_ERRORS as error:
                logger.warning("NOTIFY failed: %s", error)
                self.queue_changes(*shop_ids)
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)
            await asyncio.sleep(MIN_INTERVAL_SECONDS)
