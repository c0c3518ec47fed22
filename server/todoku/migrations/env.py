"""Alembic's entry point."""

from importlib import import_module

from alembic import context

from todoku.broker import BROKER_TABLE_PREFIX
from todoku.database import Base, open_transaction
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


def is_managed_name(name: str | None, object_type: str, parent_names: object) -> bool:
    return not (name or "").startswith(BROKER_TABLE_PREFIX)


def run_migrations(database_url: str) -> None:
    for package in MODEL_PACKAGES:
        import_module(f"todoku.{package}.models")
    with open_transaction(database_url) as connection:
        context.configure(connection, target_metadata=Base.metadata, include_name=is_managed_name)
        context.run_migrations()


run_migrations(
    context.config.attributes.get("database_url") or load_settings(DatabaseSettings).database_url
)
