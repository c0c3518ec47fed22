"""Accepts and cancels uploads."""

import logging
from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from typing import BinaryIO
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from todoku.accounts.locking import lock_account
from todoku.accounts.models import User
from todoku.accounts.quota import check_quota
from todoku.dependencies import ApiDependencies
from todoku.documents.models import CanceledUpload, Document, Page
from todoku.documents.page_images import read_uploaded_pages
from todoku.documents.pages import replace_pages, stage_pages
from todoku.documents.recovery import FIRST_REQUEUE_DELAY
from todoku.documents.schemas import DocumentStatus
from todoku.documents.service import delete_document
from todoku.errors import (
    RateLimitedError,
    ScanAlreadyFinishedError,
    ServiceUnavailableError,
    UploadCanceledError,
)
from todoku.rate_limits.service import record_hit

MAX_PROCESSING_DOCUMENTS = 5
PROCESSING_RETRY_AFTER_SECONDS = 15
CANCELLATION_LIFETIME = timedelta(days=1)

logger = logging.getLogger(__name__)


def accept_upload(
    session: Session,
    dependencies: ApiDependencies,
    user: User,
    idempotency_key: UUID,
    files: Sequence[BinaryIO],
) -> UUID:
    """Return the ID of the key's document, which is created and queued if the key is new."""
    if document := find_upload(session, user.id, idempotency_key):
        return document.id
    images = read_uploaded_pages(files)
    check_upload_allowed(session, user, idempotency_key)
    record_hit(session, dependencies.rate_limits.uploads_per_account, str(user.id))

    with stage_pages(session, dependencies.storage, user.id, images) as pages:
        # No lock was held while the pages were stored, so the checks are repeated under one.
        locked_user = lock_account(session, user.id)
        if document := find_upload(session, user.id, idempotency_key):
            return document.id
        check_upload_allowed(session, locked_user, idempotency_key)
        document_id = create_document(session, user.id, idempotency_key, pages).id
        session.commit()

    try:
        dependencies.scan_queue.enqueue_scan(document_id)
    except ServiceUnavailableError as error:
        logger.warning("document_id=%s waits to be requeued: %s", document_id, error)
    return document_id


def cancel_upload(session: Session, user_id: UUID, idempotency_key: UUID) -> list[str]:
    """Return the storage paths that are scheduled for deletion."""
    lock_account(session, user_id)
    document = find_upload(session, user_id, idempotency_key)
    if document is not None and document.status is DocumentStatus.READY:
        raise ScanAlreadyFinishedError(f"document_id={document.id} is ready")
    session.merge(
        CanceledUpload(
            user_id=user_id,
            idempotency_key=idempotency_key,
            expires_at=datetime.now(UTC) + CANCELLATION_LIFETIME,
        )
    )
    paths = delete_document(session, user_id, document.id) if document else []
    session.commit()
    return paths


def find_upload(session: Session, user_id: UUID, idempotency_key: UUID) -> Document | None:
    return session.scalar(
        select(Document).filter_by(user_id=user_id, idempotency_key=idempotency_key)
    )


def check_upload_allowed(session: Session, user: User, idempotency_key: UUID) -> None:
    if session.get(CanceledUpload, (user.id, idempotency_key)):
        raise UploadCanceledError(f"idempotency_key={idempotency_key} was canceled")
    check_quota(session, user, datetime.now(UTC))
    processing_count = session.scalars(
        select(func.count()).where(
            Document.user_id == user.id, Document.status == DocumentStatus.PROCESSING
        )
    ).one()
    if processing_count >= MAX_PROCESSING_DOCUMENTS:
        raise RateLimitedError(
            f"processing_count={processing_count} is the most for one account",
            retry_after_seconds=PROCESSING_RETRY_AFTER_SECONDS,
        )


def create_document(
    session: Session, user_id: UUID, idempotency_key: UUID, staged_pages: list[Page]
) -> Document:
    now = datetime.now(UTC)
    document = Document(
        user_id=user_id,
        idempotency_key=idempotency_key,
        created_at=now,
        requeue_at=now + FIRST_REQUEUE_DELAY,
    )
    replace_pages(session, document, staged_pages)
    session.add(document)
    session.flush()
    return document
