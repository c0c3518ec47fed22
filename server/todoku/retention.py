"""Deletes rows that have outlived their use."""

from contextlib import suppress
from datetime import UTC, datetime, timedelta

from sqlalchemy import and_, delete, select

from todoku.accounts.locking import AccountDeletedError, lock_account
from todoku.auth.models import AuthSession, EmailCode
from todoku.database import SessionFactory
from todoku.documents.models import CanceledUpload, Document
from todoku.documents.schemas import DocumentStatus
from todoku.rate_limits.models import RateLimitCounter

FAILED_DOCUMENT_LIFETIME = timedelta(days=1)


def purge_expired_rows(session_factory: SessionFactory) -> None:
    now = datetime.now(UTC)
    purge_failed_documents(session_factory, now)
    for model in (AuthSession, CanceledUpload, EmailCode, RateLimitCounter):
        with session_factory.begin() as session:
            session.execute(delete(model).where(model.expires_at <= now))


def purge_failed_documents(session_factory: SessionFactory, now: datetime) -> None:
    is_expired = and_(
        Document.status == DocumentStatus.FAILED,
        Document.created_at <= now - FAILED_DOCUMENT_LIFETIME,
    )
    with session_factory() as session:
        user_ids = session.scalars(select(Document.user_id).where(is_expired).distinct()).all()
    for user_id in user_ids:
        with suppress(AccountDeletedError), session_factory.begin() as session:
            lock_account(session, user_id)
            session.execute(delete(Document).where(Document.user_id == user_id, is_expired))
