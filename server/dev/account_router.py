"""The /dev routes that arrange one account, so that tests on other accounts can run in parallel."""

from datetime import UTC, datetime
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Body, Depends, Request, status
from pydantic import ValidationError
from sqlalchemy import update

from dev.scan_overrides import OverridableScanQueue, ScanOverride
from dev.seeding import SeedDocument, seed_documents
from todoku.accounts.models import ScanQuota, User
from todoku.accounts.quota import get_quota_month
from todoku.accounts.service import get_or_create_user
from todoku.auth.models import AuthSession
from todoku.auth.schemas import Email, SessionResponse
from todoku.auth.sessions import start_session
from todoku.billing.models import Purchase
from todoku.database import DatabaseSession
from todoku.dependencies import Dependencies
from todoku.documents.queries import load_document
from todoku.documents.schemas import DocumentResponse
from todoku.errors import ValidationFailedError
from todoku.storage.service import get_account_prefix

router = APIRouter(prefix="/dev")


def get_named_user(email: Email, session: DatabaseSession) -> User:
    user = get_or_create_user(session, email)
    session.commit()
    return user


def get_scan_queue(request: Request) -> OverridableScanQueue:
    scan_queue: OverridableScanQueue = request.app.state.dependencies.scan_queue
    return scan_queue


NamedUser = Annotated[User, Depends(get_named_user)]
DevScanQueue = Annotated[OverridableScanQueue, Depends(get_scan_queue)]


@router.post("/accounts/{email}/session")
def sign_in(
    user: NamedUser, session: DatabaseSession, dependencies: Dependencies
) -> SessionResponse:
    return start_session(session, user, dependencies.session_secret)


@router.post("/accounts/{email}/expire-sessions", status_code=status.HTTP_204_NO_CONTENT)
def expire_sessions(user: NamedUser, session: DatabaseSession) -> None:
    now = datetime.now(UTC)
    session.execute(update(AuthSession).filter_by(user_id=user.id).values(expires_at=now))
    session.commit()


@router.post("/accounts/{email}/expire-premium", status_code=status.HTTP_204_NO_CONTENT)
def expire_premium(user: NamedUser, session: DatabaseSession) -> None:
    now = datetime.now(UTC)
    user.premium_until = now
    session.execute(update(Purchase).filter_by(user_id=user.id).values(expires_at=now))
    session.commit()


@router.put("/accounts/{email}/quota", status_code=status.HTTP_204_NO_CONTENT)
def set_used_quota(
    used: Annotated[int, Body(embed=True, ge=0)], user: NamedUser, session: DatabaseSession
) -> None:
    session.merge(ScanQuota(user_id=user.id, month=get_quota_month(datetime.now(UTC)), used=used))
    session.commit()


@router.post("/accounts/{email}/documents")
def add_documents(
    seeds: list[SeedDocument], user: NamedUser, session: DatabaseSession, dependencies: Dependencies
) -> list[DocumentResponse]:
    try:
        document_ids = seed_documents(session, dependencies.storage, user.id, seeds)
    except ValidationError as error:
        raise ValidationFailedError(str(error)) from error
    return [load_document(session, user.id, document_id) for document_id in document_ids]


@router.put("/accounts/{email}/next-scan", status_code=status.HTTP_204_NO_CONTENT)
def override_next_scan(override: ScanOverride, user: NamedUser, scan_queue: DevScanQueue) -> None:
    scan_queue.overrides_by_user_id[user.id] = override


@router.post("/accounts/{email}/resume-scans", status_code=status.HTTP_204_NO_CONTENT)
def resume_scans(user: NamedUser, scan_queue: DevScanQueue) -> None:
    scan_queue.resume_stalled_scans(user.id)


@router.get("/accounts/{email}/storage-paths")
def list_storage_paths(user: NamedUser, dependencies: Dependencies) -> list[str]:
    return list(dependencies.storage.list_paths(get_account_prefix(user.id)))


@router.get("/storage/pages/{user_id}/{object_id}", status_code=status.HTTP_204_NO_CONTENT)
def check_storage_path(user_id: UUID, object_id: UUID, dependencies: Dependencies) -> None:
    """Answers 404 if nothing is stored at a path from `storage-paths`."""
    dependencies.storage.get_object(f"{get_account_prefix(user_id)}{object_id}")
