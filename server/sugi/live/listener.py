"""One LISTEN connection per process, fanned out to the process's WebSockets."""

import asyncio
import logging
from collections.abc import Iterator
from contextlib import contextmanager

import psycopg

from sugi.database import CONNECT_TIMEOUT_SECONDS
from sugi.shops.changes import CHANGE_CHANNEL

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 0.5
KEEPALIVE_IDLE_SECONDS = 30


class ChangeListener:
    def __init__(self, database_url: str) -> None:
        self._database_url = database_url
        self._events_by_shop_id: dict[str, set[asyncio.Event]] = {}

    @contextmanager
    def subscribe(self, shop_id: str) -> Iterator[asyncio.Event]:
        """Yield an event that is set whenever the shop may have changed."""
        event = asyncio.Event()
        events = self._events_by_shop_id.setdefault(shop_id, set())
        events.add(event)
        try:
            yield event
        finally:
            events.remove(event)
            if not events:
                del self._events_by_shop_id[shop_id]

    async def listen_forever(self) -> None:
        while True:
            try:
                await self._listen_for_changes()
            except psycopg.Error as error:
                logger.warning("LISTEN connection failed: %s", error)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen_for_changes(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self._database_url,
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
            keepalives_idle=KEEPALIVE_IDLE_SECONDS,
        ) as connection:
            await connection.execute(f"LISTEN {CHANGE_CHANNEL}")
            # Notifications sent while there was no connection are lost.
            for shop_id in self._events_by_shop_id:
                self._notify_subscribers(shop_id)
            async for notification in connection.notifies():
                self._notify_subscribers(notification.payload)

    def _notify_subscribers(self, shop_id: str) -> None:
        for event in self._events_by_shop_id.get(shop_id, ()):
            event.set()
