"""Requeues scans whose message was lost, whose worker died, or that met an outage."""

import logging
from contextlib import suppress
from datetime import UTC, datetime, timedelta

from sqlalchemy import ColumnElement, or_, select

from todoku.accounts.locking import AccountDeletedError
from todoku.dependencies import ScanQueue, WorkerDependencies
from todoku.documents.failures import GENERIC_FAILURE
from todoku.documents.models import Document
from todoku.documents.processing import MAX_ATTEMPT_COUNT, is_waiting_for_worker
from todoku.documents.scans import describe_scan, save_failure

# The delay doubles each time, so a scan is abandoned after about an hour of waiting.
FIRST_REQUEUE_DELAY = timedelta(seconds=15)
MAX_REQUEUE_COUNT = 7

IS_EXHAUSTED = or_(
    Document.attempt_count >= MAX_ATTEMPT_COUNT, Document.requeue_count >= MAX_REQUEUE_COUNT
)

logger = logging.getLogger(__name__)


def recover_stalled_scans(dependencies: WorkerDependencies, scan_queue: ScanQueue) -> None:
    now = datetime.now(UTC)
    fail_exhausted_scans(dependencies, now)
    requeue_stalled_scans(dependencies, scan_queue, now)


def is_stalled(now: datetime) -> ColumnElement[bool]:
    return is_waiting_for_worker(now) & (Document.requeue_at <= now)


def fail_exhausted_scans(dependencies: WorkerDependencies, now: datetime) -> None:
    with dependencies.session_factory() as session:
        documents = session.scalars(select(Document).where(is_stalled(now), IS_EXHAUSTED))
        scans = [describe_scan(document) for document in documents]
    for scan in scans:
        logger.error("Scan abandoned: document_id=%s", scan.document_id)
        with dependencies.session_factory() as session, suppress(AccountDeletedError):
            save_failure(session, dependencies.storage, scan, GENERIC_FAILURE)


def requeue_stalled_scans(
    dependencies: WorkerDependencies, scan_queue: ScanQueue, now: datetime
) -> None:
    with dependencies.session_factory.begin() as session:
        documents = session.scalars(
            select(Document)
            .where(is_stalled(now), ~IS_EXHAUSTED)
            .order_by(Document.created_at)
            .with_for_update(key_share=True, skip_locked=True)
        ).all()
        for document in documents:
            document.requeue_count += 1
            document.requeue_at = now + FIRST_REQUEUE_DELAY * 2**document.requeue_count
    for document in documents:
        scan_queue.enqueue_scan(document.id)
