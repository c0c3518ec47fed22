"""Kombu's SQLAlchemy transport, adjusted to start tasks promptly and to survive an outage."""

from typing import Any

from kombu.transport import sqlalchemy, virtual
from sqlalchemy import select
from sqlalchemy.exc import OperationalError, PendingRollbackError


class DatabaseChannel(sqlalchemy.Channel):
    def __init__(self, connection: Any, **options: Any) -> None:
        super().__init__(connection, **options)
        # Celery backs off between reconnections only if opening a channel can fail.
        with self.session:
            self.session.execute(select(1))

    def close(self) -> None:
        # The base class leaves its session in a transaction.
        with self.session:
            super().close()


class DatabaseTransport(sqlalchemy.Transport):
    Channel = DatabaseChannel
    # The default is one second, and the base class rejects the option that would change it.
    polling_interval = 0.1
    # The base class reconnects only after OperationalError. The other errors also follow a lost
    # connection, and would end a worker or stop beat from ever publishing again.
    connection_errors = (
        OperationalError,
        PendingRollbackError,
        *virtual.Transport.connection_errors,
    )
