"""Ends a command with one line, not a traceback, when a service that it needs is unusable."""

from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy.exc import OperationalError

from todoku.errors import ServiceUnavailableError


@contextmanager
def exit_on_outage() -> Iterator[None]:
    try:
        yield
    except OperationalError as error:
        cause = str(error.orig).splitlines()[0]
        raise SystemExit(f"Cannot use the database at DATABASE_URL: {cause}") from None
    except ServiceUnavailableError as error:
        raise SystemExit(error.message) from None


def require_migrated_database(database_url: str) -> None:
    from todoku.migrations.runner import has_pending_migrations

    if has_pending_migrations(database_url):
        raise SystemExit("The database has pending migrations. Run `python -m todoku migrate`.")
