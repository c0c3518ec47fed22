"""Brings a database up to date."""

from alembic import command
from alembic.config import Config

from todoku.broker import create_celery_app, declare_queues
from todoku.settings import BrokerSettings


def create_alembic_config(database_url: str) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "todoku:migrations")
    return config


def migrate_database(settings: BrokerSettings) -> None:
    command.upgrade(create_alembic_config(settings.database_url), "head")
    declare_queues(create_celery_app(settings))
