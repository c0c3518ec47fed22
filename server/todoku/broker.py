"""The Celery application and its broker: the database itself, or Redis."""

from enum import StrEnum
from uuid import UUID

import kombu.exceptions
import sqlalchemy.exc
from celery import Celery
from kombu import Queue
from sqlalchemy import column, delete, inspect, table

from todoku.database import CONNECT_TIMEOUT_SECONDS, SessionFactory
from todoku.errors import ServiceUnavailableError
from todoku.settings import BrokerSettings

PROCESS_DOCUMENT_TASK = "process_document"
DATABASE_TRANSPORT = "todoku.database_transport:DatabaseTransport"
BROKER_TABLE_PREFIX = "kombu_"
MESSAGE_TABLE = table(f"{BROKER_TABLE_PREFIX}message", column("visible"))


class QueueName(StrEnum):
    SCANS = "scans"
    REMINDERS = "reminders"
    MAINTENANCE = "maintenance"


def create_celery_app(settings: BrokerSettings) -> Celery:
    app = Celery("todoku", set_as_current=False)
    app.conf.update(
        task_queues=[Queue(name.value, routing_key=name.value) for name in QueueName],
        task_default_queue=QueueName.MAINTENANCE.value,
        task_ignore_result=True,
        # Together these stop a busy process from reserving a scan that an idle one could start.
        task_acks_late=True,
        worker_prefetch_multiplier=1,
        broker_connection_max_retries=None,
        broker_connection_retry_on_startup=True,
        worker_enable_remote_control=False,
        timezone="UTC",
    )
    if settings.broker_url is None:
        app.conf.update(
            broker_url=settings.database_url,
            broker_transport=DATABASE_TRANSPORT,
            broker_transport_options={
                "pool_pre_ping": True,
                "connect_args": {"connect_timeout": CONNECT_TIMEOUT_SECONDS},
            },
        )
    else:
        app.conf.update(
            broker_url=settings.broker_url,
            broker_transport_options={
                "socket_connect_timeout": CONNECT_TIMEOUT_SECONDS,
                "socket_timeout": CONNECT_TIMEOUT_SECONDS,
            },
        )
    return app


class CeleryScanQueue:
    def __init__(self, app: Celery) -> None:
        self._app = app

    def enqueue_scan(self, document_id: UUID) -> None:
        try:
            self._app.send_task(
                PROCESS_DOCUMENT_TASK, args=[str(document_id)], queue=QueueName.SCANS.value
            )
        except (kombu.exceptions.OperationalError, sqlalchemy.exc.SQLAlchemyError) as error:
            raise ServiceUnavailableError(f"broker failed: {type(error).__name__}") from error


def create_broker_tables(database_url: str) -> None:
    """Create the database transport's tables and queues, for which new processes would race."""
    app = create_celery_app(BrokerSettings(database_url=database_url, broker_url=None))
    with app.connection_for_write() as connection:
        for queue in app.conf.task_queues:
            queue.declare(channel=connection.default_channel)


def purge_consumed_messages(session_factory: SessionFactory) -> None:
    """Kombu's database transport hides a consumed message and never deletes it."""
    with session_factory.begin() as session:
        if inspect(session.connection()).has_table(MESSAGE_TABLE.name):
            session.execute(delete(MESSAGE_TABLE).where(MESSAGE_TABLE.c.visible.is_(False)))
