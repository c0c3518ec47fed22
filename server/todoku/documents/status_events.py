"""Carries status changes from workers to API processes over PostgreSQL's LISTEN and NOTIFY."""

import asyncio
import logging
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

import psycopg
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from todoku.database import CONNECT_TIMEOUT_SECONDS

CHANNEL = "document_status"
RECONNECT_DELAY_SECONDS = 1

logger = logging.getLogger(__name__)


def publish_status_change(session: Session, document_id: UUID) -> None:
    """Notify the listeners when, and only if, the transaction commits."""
    session.execute(select(func.pg_notify(CHANNEL, str(document_id))))


class StatusListener:
    """Shares one database connection among all WebSocket clients of a process."""

    def __init__(self, database_url: str) -> None:
        self._database_url = database_url
        self._events_by_document_id: dict[str, set[asyncio.Event]] = {}

    @contextmanager
    def subscribe_to_document(self, document_id: UUID) -> Iterator[asyncio.Event]:
        """Yield an event that is set whenever the document's status may have changed."""
        event = asyncio.Event()
        events = self._events_by_document_id.setdefault(str(document_id), set())
        events.add(event)
        try:
            yield event
        finally:
            events.remove(event)
            if not events:
                del self._events_by_document_id[str(document_id)]

    async def listen_forever(self) -> None:
        while True:
            try:
                await self._forward_notifications()
            except psycopg.OperationalError:
                logger.warning("Status listener has no database connection")
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _forward_notifications(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self._database_url,
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
        ) as connection:
            await connection.execute(f"LISTEN {CHANNEL}")
            # Notifications from before the LISTEN are lost, so every subscriber looks again.
            for document_id in self._events_by_document_id:
                self._wake_subscribers(document_id)
            async for notification in connection.notifies():
                self._wake_subscribers(notification.payload)

    def _wake_subscribers(self, document_id: str) -> None:
        for event in self._events_by_document_id.get(document_id, ()):
            event.set()
