"""Brings a database up to date."""

from alembic import command
from alembic.config import Config
from sqlalchemy import func, select

from todoku.broker import create_broker_tables
from todoku.database import open_transaction

MIGRATION_LOCK_ID = 1


def create_alembic_config(database_url: str) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "todoku:migrations")
    return config


def migrate_database(database_url: str) -> None:
    with open_transaction(database_url) as connection:
        # Serializes machines that deploy at the same moment.
        connection.execute(select(func.pg_advisory_xact_lock(MIGRATION_LOCK_ID)))
        command.upgrade(create_alembic_config(database_url), "head")
        create_broker_tables(database_url)
