"""Adds documents to an account without a scan."""

from collections.abc import Sequence
from datetime import UTC, datetime
from io import BytesIO
from uuid import UUID, uuid4

from PIL import Image
from pydantic import AwareDatetime, Base64Bytes, ConfigDict, Field
from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.sample_documents import build_extraction, load_data_file
from todoku.accounts.locking import lock_account
from todoku.accounts.models import User
from todoku.accounts.service import get_or_create_user
from todoku.camel_model import CamelModel
from todoku.documents.extraction_merge import merge_extraction
from todoku.documents.models import Document
from todoku.documents.page_images import MAX_PAGE_COUNT, PageImage
from todoku.documents.pages import replace_pages, stage_pages
from todoku.documents.schemas import DocumentStatus, EditableField, FailureReason
from todoku.integrations.object_storage import ObjectStorage
from todoku.reminders.scheduling import reschedule_document_reminders

TEST_LOGIN_EMAIL = "demo@example.com"


class SeedDocument(CamelModel):
    """The state of a document. Any other key is a field of `ExtractedDocument`."""

    model_config = ConfigDict(extra="allow")

    status: DocumentStatus = DocumentStatus.READY
    failure_reason: FailureReason | None = None
    created_at: AwareDatetime = Field(default_factory=lambda: datetime.now(UTC))
    done: bool = False
    done_at: AwareDatetime | None = None
    note: str | None = None
    reminders_on: bool = True
    is_verified: bool = False
    is_past_due_confirmed: bool = False
    edited_fields: list[EditableField] = Field(default_factory=list)
    page_count: int = Field(default=1, ge=1, le=MAX_PAGE_COUNT)
    page_images: list[Base64Bytes] = Field(default_factory=list)


def seed_test_login(session: Session, storage: ObjectStorage) -> None:
    if session.scalar(select(User).filter_by(email=TEST_LOGIN_EMAIL)):
        return
    seeds = map(SeedDocument.model_validate, load_data_file("test_login_documents.yaml"))
    seed_documents(session, storage, get_or_create_user(session, TEST_LOGIN_EMAIL).id, list(seeds))


def seed_documents(
    session: Session, storage: ObjectStorage, user_id: UUID, seeds: Sequence[SeedDocument]
) -> list[UUID]:
    return [seed_document(session, storage, user_id, seed) for seed in seeds]


def seed_document(
    session: Session, storage: ObjectStorage, user_id: UUID, seed: SeedDocument
) -> UUID:
    is_ready = seed.status is DocumentStatus.READY
    extraction = build_extraction(seed.model_extra or {}, seed.page_count)
    jpegs = seed.page_images or [page.jpeg for page in extraction.pages]
    images = [PageImage(jpeg, *Image.open(BytesIO(jpeg)).size) for jpeg in jpegs if is_ready]
    document_id = uuid4()
    now = datetime.now(UTC)
    with stage_pages(session, storage, user_id, images) as pages:
        user = lock_account(session, user_id)
        document = Document(
            id=document_id, user_id=user_id, idempotency_key=uuid4(), created_at=seed.created_at
        )
        replace_pages(session, document, pages)
        session.add(document)
        session.flush()
        if is_ready:
            merge_extraction(document, extraction.document)
        state_fields = SeedDocument.model_fields.keys() - {"page_count", "page_images"}
        for name, value in seed.model_dump(by_alias=False, include=state_fields).items():
            setattr(document, name, value)
        document.done_at = (seed.done_at or now) if seed.done else None
        reschedule_document_reminders(session, user, document_id, now)
        session.commit()
    return document_id
