"""Alembic's entry point."""

from importlib import import_module

from alembic import context
from sqlalchemy import func, select

from todoku.broker import BROKER_TABLE_PREFIX
from todoku.database import Base, create_database_engine
from todoku.settings import DatabaseSettings, load_settings

MODEL_PACKAGES = (
    "accounts",
    "auth",
    "billing",
    "documents",
    "guides",
    "rate_limits",
    "reminders",
    "storage",
)
MIGRATION_LOCK_ID = 1


def is_managed_name(name: str | None, object_type: str, parent_names: object) -> bool:
    return not (name or "").startswith(BROKER_TABLE_PREFIX)


def run_migrations(database_url: str) -> None:
    for package in MODEL_PACKAGES:
        import_module(f"todoku.{package}.models")
    engine = create_database_engine(database_url)
    try:
        with engine.begin() as connection:
            # Machines that deploy at the same moment take turns.
            connection.execute(select(func.pg_advisory_xact_lock(MIGRATION_LOCK_ID)))
            context.configure(
                connection, target_metadata=Base.metadata, include_name=is_managed_name
            )
            context.run_migrations()
    finally:
        engine.dispose()


run_migrations(
    context.config.attributes.get("database_url") or load_settings(DatabaseSettings).database_url
)
