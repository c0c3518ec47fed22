"""The steps that a first scan and reprocessing share. No transaction is open during extraction."""

from dataclasses import dataclass
from datetime import UTC, date, datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from todoku.accounts.locking import lock_account
from todoku.accounts.quota import count_scan
from todoku.dependencies import WorkerDependencies
from todoku.documents.extraction_merge import merge_extraction
from todoku.documents.models import Document
from todoku.documents.page_images import PageImage
from todoku.documents.pages import replace_pages, stage_pages
from todoku.documents.schemas import DocumentStatus, FailureReason
from todoku.documents.status_events import publish_status_change
from todoku.extraction.extractor import Extraction, ExtractionError, FailureCode
from todoku.integrations.object_storage import ObjectStorage
from todoku.japan_time import get_japan_date
from todoku.reminders.scheduling import reschedule_document_reminders
from todoku.storage.service import run_deletions


@dataclass(frozen=True)
class Scan:
    """A document as it was when its extraction began."""

    document_id: UUID
    user_id: UUID
    status: DocumentStatus
    scan_date: date
    page_paths: list[str]


def describe_scan(document: Document) -> Scan:
    return Scan(
        document_id=document.id,
        user_id=document.user_id,
        status=document.status,
        scan_date=get_japan_date(document.created_at),
        page_paths=[page.storage_path for page in document.pages],
    )


def extract_scan(dependencies: WorkerDependencies, scan: Scan) -> Extraction:
    page_images = [dependencies.storage.get_object(path) for path in scan.page_paths]
    extraction = dependencies.extractor.extract_document(page_images, scan.scan_date)
    if len(extraction.pages) != len(page_images):
        raise ExtractionError(FailureCode.EXTRACTION_FAILED)
    return extraction


def save_extraction(
    session: Session, storage: ObjectStorage, scan: Scan, extraction: Extraction
) -> None:
    """Store the result and the redacted pages. A first scan is counted in the same transaction.

    Raises:
        QuotaExceededError: A parallel scan took the last free scan.
        AccountDeletedError: The account was deleted during the scan.
    """
    images = [PageImage(page.jpeg, page.width, page.height) for page in extraction.pages]
    with stage_pages(session, storage, scan.user_id, images) as redacted_pages:
        user = lock_account(session, scan.user_id)
        document = find_unchanged_document(session, scan)
        if document is None:
            return
        now = datetime.now(UTC)
        if document.status is DocumentStatus.PROCESSING:
            count_scan(session, user, now)
            finish_processing(session, document, DocumentStatus.READY)
        merge_extraction(document, extraction.document)
        reschedule_document_reminders(session, user, document.id, now)
        former_paths = replace_pages(session, document, redacted_pages)
        session.commit()
    run_deletions(session, storage, former_paths)


def save_failure(
    session: Session, storage: ObjectStorage, scan: Scan, reason: FailureReason
) -> None:
    """Mark a first scan as failed and delete its pages, or raise `AccountDeletedError`."""
    lock_account(session, scan.user_id)
    document = find_unchanged_document(session, scan)
    if document is None:
        session.rollback()
        return
    finish_processing(session, document, DocumentStatus.FAILED)
    document.failure_reason = reason.model_dump(by_alias=False)
    former_paths = replace_pages(session, document, [])
    session.commit()
    run_deletions(session, storage, former_paths)


def find_unchanged_document(session: Session, scan: Scan) -> Document | None:
    """Return None if the document was deleted, or finished by another worker, during the scan."""
    return session.scalar(select(Document).filter_by(id=scan.document_id, status=scan.status))


def finish_processing(session: Session, document: Document, status: DocumentStatus) -> None:
    publish_status_change(session, document.id)
    document.status = status
    document.lease_expires_at = None
    document.requeue_at = None
