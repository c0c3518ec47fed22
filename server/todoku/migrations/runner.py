"""Brings a database up to date."""

from alembic import command
from alembic.config import Config

from todoku.broker import create_broker_tables


def create_alembic_config(database_url: str) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "todoku:migrations")
    return config


def migrate_database(database_url: str) -> None:
    command.upgrade(create_alembic_config(database_url), "head")
    create_broker_tables(database_url)
