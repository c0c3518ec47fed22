"""The declarative base, the engine and the per-request session."""

from collections.abc import AsyncIterator, Iterator
from contextlib import contextmanager
from datetime import datetime
from enum import StrEnum
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy import Connection, DateTime, Engine, Enum, MetaData, Text, create_engine
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import DeclarativeBase, Session, registry, sessionmaker

CONNECT_TIMEOUT_SECONDS = 5
IDLE_CONNECTION_COUNT = 10
MAX_CONNECTION_COUNT = 20

SessionFactory = sessionmaker[Session]


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(
            naming_convention={
                "pk": "pk_%(table_name)s",
                "fk": "fk_%(table_name)s_%(column_0_N_name)s",
                "uq": "uq_%(table_name)s_%(column_0_N_name)s",
                "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            }
        ),
        type_annotation_map={
            str: Text(),
            list[str]: ARRAY(Text()),
            datetime: DateTime(timezone=True),
            # Stored as text, so that a new member needs no migration.
            StrEnum: Enum(
                StrEnum,
                native_enum=False,
                length=32,
                values_callable=lambda members: [member.value for member in members],
            ),
        },
    )


def create_database_engine(database_url: str) -> Engine:
    return create_engine(
        database_url,
        pool_size=IDLE_CONNECTION_COUNT,
        max_overflow=MAX_CONNECTION_COUNT - IDLE_CONNECTION_COUNT,
        pool_pre_ping=True,
        # Parameters hold letter text and addresses, which must stay out of tracebacks.
        hide_parameters=True,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS, "options": "-c timezone=UTC"},
    )


@contextmanager
def open_transaction(database_url: str) -> Iterator[Connection]:
    """Run one transaction on a connection that is closed afterwards."""
    engine = create_database_engine(database_url)
    try:
        with engine.begin() as connection:
            yield connection
    finally:
        engine.dispose()


def create_session_factory(engine: Engine) -> SessionFactory:
    return sessionmaker(engine, expire_on_commit=False)


async def reserve_session_factory(connection: HTTPConnection) -> AsyncIterator[SessionFactory]:
    """Wait on the event loop until the pool has room for this request.

    Requests that waited in the pool itself could occupy every thread, and deadlock with the
    requests that hold a connection and need a thread to finish.
    """
    async with connection.app.state.session_semaphore:
        yield connection.app.state.dependencies.session_factory


def get_session(
    session_factory: Annotated[SessionFactory, Depends(reserve_session_factory, scope="function")],
) -> Iterator[Session]:
    """Yield a session that rolls back whatever the request has not committed."""
    with session_factory() as session:
        yield session


# The function scope returns the connection to the pool before the response is sent.
DatabaseSession = Annotated[Session, Depends(get_session, scope="function")]
