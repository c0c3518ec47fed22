"""Brings a database up to date."""

from alembic import command
from alembic.config import Config
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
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


def has_pending_migrations(database_url: str) -> bool:
    """A newer release's revision is not pending, so this release can restart during an upgrade."""
    with open_transaction(database_url) as connection:
        revision = MigrationContext.configure(connection).get_current_revision()
    scripts = ScriptDirectory.from_config(create_alembic_config(database_url)).walk_revisions()
    return any(script.down_revision == revision for script in scripts)
