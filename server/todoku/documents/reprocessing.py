"""Runs an improved extractor over ready documents. It uses no quota and keeps users' edits."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.exc import OperationalError

from todoku.accounts.locking import AccountDeletedError
from todoku.database import SessionFactory
from todoku.dependencies import WorkerDependencies
from todoku.documents.failures import report_failure
from todoku.documents.models import Document
from todoku.documents.queries import DocumentNotFoundError
from todoku.documents.scans import describe_scan, extract_scan, save_extraction
from todoku.documents.schemas import DocumentStatus, FailureReason
from todoku.errors import ServiceUnavailableError


def list_ready_document_ids(session_factory: SessionFactory) -> list[UUID]:
    statement = select(Document.id).filter_by(status=DocumentStatus.READY)
    with session_factory() as session:
        return list(session.scalars(statement.order_by(Document.created_at.desc())))


def reprocess_document(dependencies: WorkerDependencies, document_id: UUID) -> FailureReason | None:
    """Return None on success. A failure leaves the document as it was.

    Raises:
        DocumentNotFoundError: No ready document has this ID.
        OperationalError, ServiceUnavailableError: The database or storage is down.
    """
    with dependencies.session_factory() as session:
        document = session.get(Document, document_id)
        if document is None or document.status is not DocumentStatus.READY:
            raise DocumentNotFoundError(document_id)
        scan = describe_scan(document)
    try:
        with dependencies.session_factory() as session:
            save_extraction(session, dependencies.storage, scan, extract_scan(dependencies, scan))
    except AccountDeletedError as error:
        raise DocumentNotFoundError(document_id) from error
    except (OperationalError, ServiceUnavailableError):
        raise
    except Exception as error:
        return report_failure(document_id, error)
    return None
