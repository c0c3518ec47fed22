"""The Celery tasks and their schedule."""

import logging
from datetime import timedelta
from typing import Any
from uuid import UUID

from celery import Celery, Task
from celery.schedules import crontab

from todoku.broker import PROCESS_DOCUMENT_TASK, CeleryScanQueue, QueueName, purge_consumed_messages
from todoku.dependencies import WorkerDependencies
from todoku.documents.processing import LEASE_DURATION, SCAN_TIMEOUT, process_document
from todoku.documents.recovery import FIRST_REQUEUE_DELAY, recover_stalled_scans
from todoku.logs import log_exception
from todoku.reminders.delivery import send_due_reminders
from todoku.retention import purge_expired_rows
from todoku.storage.service import run_due_deletions

EVERY_MINUTE = crontab()
PERIODIC_TASKS = [
    ("send_reminders", EVERY_MINUTE, QueueName.REMINDERS),
    ("recover_scans", FIRST_REQUEUE_DELAY, QueueName.MAINTENANCE),
    ("delete_objects", EVERY_MINUTE, QueueName.MAINTENANCE),
    ("purge_rows", timedelta(minutes=10), QueueName.MAINTENANCE),
]
BEAT_SCHEDULE = {
    name: {"task": name, "schedule": schedule, "options": {"queue": queue.value}}
    for name, schedule, queue in PERIODIC_TASKS
}

logger = logging.getLogger(__name__)


class SafelyLoggedTask(Task):  # type: ignore[type-arg]  # Task is generic only in its stubs.
    """Logs its own failure, because Celery would log an error message that may quote a letter."""

    def __call__(self, *args: Any, **kwargs: Any) -> None:
        try:
            self.run(*args, **kwargs)
        except Exception as error:
            log_exception(logger, f"Task failed: name={self.name}", error)


def register_tasks(app: Celery, dependencies: WorkerDependencies) -> None:
    options: dict[str, Any] = {"base": SafelyLoggedTask, "shared": False}

    @app.task(
        name=PROCESS_DOCUMENT_TASK,
        soft_time_limit=SCAN_TIMEOUT.seconds,
        time_limit=LEASE_DURATION.seconds,
        **options,
    )
    def process_scan(document_id: str) -> None:
        process_document(dependencies, UUID(document_id))

    @app.task(name="send_reminders", **options)
    def send_reminders() -> None:
        send_due_reminders(dependencies.session_factory, dependencies.push_sender)

    @app.task(name="recover_scans", **options)
    def recover_scans() -> None:
        recover_stalled_scans(dependencies, CeleryScanQueue(app))

    @app.task(name="delete_objects", **options)
    def delete_objects() -> None:
        run_due_deletions(dependencies.session_factory, dependencies.storage)

    @app.task(name="purge_rows", **options)
    def purge_rows() -> None:
        purge_expired_rows(dependencies.session_factory)
        purge_consumed_messages(dependencies.session_factory)
