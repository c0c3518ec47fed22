"""Takes an uploaded document to ready or failed. Running this twice for a document is harmless."""

import logging
from contextlib import suppress
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, or_, update
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from todoku.accounts.locking import AccountDeletedError
from todoku.dependencies import WorkerDependencies
from todoku.documents.failures import report_failure
from todoku.documents.models import Document
from todoku.documents.scans import Scan, describe_scan, extract_scan, save_extraction, save_failure
from todoku.documents.schemas import DocumentStatus
from todoku.errors import ServiceUnavailableError
from todoku.logs import log_exception

# A scan that runs this long fails. The lease outlasts it, so it expires only if the worker died.
SCAN_TIMEOUT = timedelta(seconds=150)
LEASE_DURATION = SCAN_TIMEOUT + timedelta(seconds=30)
# Bounds the damage of a page that crashes the worker process.
MAX_ATTEMPT_COUNT = 3

logger = logging.getLogger(__name__)


def process_document(dependencies: WorkerDependencies, document_id: UUID) -> None:
    with dependencies.session_factory.begin() as session:
        scan = claim_scan(session, document_id)
    if scan is None:
        return
    with dependencies.session_factory() as session:
        try:
            save_extraction(session, dependencies.storage, scan, extract_scan(dependencies, scan))
        except AccountDeletedError:
            return
        except (ServiceUnavailableError, OperationalError) as error:
            log_exception(logger, f"Scan postponed: document_id={document_id}", error)
            session.rollback()
            release_scan(session, document_id)
        except Exception as error:
            session.rollback()
            reason = report_failure(document_id, error)
            with suppress(AccountDeletedError):
                save_failure(session, dependencies.storage, scan, reason)


def is_waiting_for_worker(now: datetime) -> ColumnElement[bool]:
    has_no_lease = or_(Document.lease_expires_at.is_(None), Document.lease_expires_at <= now)
    return (Document.status == DocumentStatus.PROCESSING) & has_no_lease


def claim_scan(session: Session, document_id: UUID) -> Scan | None:
    """Take the document's lease. Return None if it is leased, finished or deleted."""
    now = datetime.now(UTC)
    document = session.scalar(
        update(Document)
        .where(
            Document.id == document_id,
            Document.attempt_count < MAX_ATTEMPT_COUNT,
            is_waiting_for_worker(now),
        )
        .values(attempt_count=Document.attempt_count + 1, lease_expires_at=now + LEASE_DURATION)
        .returning(Document)
    )
    return describe_scan(document) if document else None


def release_scan(session: Session, document_id: UUID) -> None:
    """Give back the lease and the attempt, because an outage is not the document's fault."""
    session.execute(
        update(Document)
        .filter_by(id=document_id, status=DocumentStatus.PROCESSING)
        .values(attempt_count=Document.attempt_count - 1, lease_expires_at=None)
    )
    session.commit()
