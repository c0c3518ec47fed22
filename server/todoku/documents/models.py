from datetime import date, datetime
from typing import Annotated, Any
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, Relationship, mapped_column, relationship

from todoku.accounts.models import User
from todoku.database import Base
from todoku.documents.schemas import DocumentStatus
from todoku.extraction.result import UNKNOWN_DOCUMENT_TYPE, AmountKind, Category, DeadlineKind
from todoku.reminders.models import Reminder

PrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
DocumentId = Annotated[
    UUID, mapped_column(ForeignKey("documents.id", ondelete="CASCADE"), index=True)
]


class Page(Base):
    """The upload while its document is processing, and the redacted image once it is ready."""

    __tablename__ = "pages"

    id: Mapped[PrimaryKey]
    document_id: Mapped[DocumentId]
    index: Mapped[int]
    storage_path: Mapped[str]
    width: Mapped[int]
    height: Mapped[int]
    bytes: Mapped[int]


class Installment(Base):
    __tablename__ = "installments"

    id: Mapped[PrimaryKey]
    document_id: Mapped[DocumentId]
    order: Mapped[int]
    due_date: Mapped[date]
    amount_yen: Mapped[int]
    paid: Mapped[bool]


class NextStep(Base):
    __tablename__ = "next_steps"

    id: Mapped[PrimaryKey]
    document_id: Mapped[DocumentId]
    order: Mapped[int]
    text: Mapped[str]
    checked: Mapped[bool] = mapped_column(default=False)


class GlossaryTerm(Base):
    __tablename__ = "glossary_terms"

    id: Mapped[PrimaryKey]
    document_id: Mapped[DocumentId]
    order: Mapped[int]
    term_ja: Mapped[str]
    reading: Mapped[str]
    meaning_en: Mapped[str]
    context_en: Mapped[str]


def declare_child_rows(order_by: Mapped[Any]) -> Relationship[Any]:
    return relationship(order_by=order_by, cascade="all, delete-orphan", passive_deletes=True)


class Document(Base):
    __tablename__ = "documents"
    __table_args__ = (
        UniqueConstraint("user_id", "idempotency_key"),
        Index(None, "status", "created_at"),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"))
    idempotency_key: Mapped[UUID]
    created_at: Mapped[datetime]

    # The scan's progress. These columns, not the broker's messages, are the source of truth.
    status: Mapped[DocumentStatus] = mapped_column(default=DocumentStatus.PROCESSING)
    failure_reason: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    attempt_count: Mapped[int] = mapped_column(default=0)
    lease_expires_at: Mapped[datetime | None]
    requeue_count: Mapped[int] = mapped_column(default=0)
    requeue_at: Mapped[datetime | None]

    # What was extracted. A suspected scam keeps its values here, and responses withhold them.
    document_type: Mapped[str] = mapped_column(default=UNKNOWN_DOCUMENT_TYPE)
    category: Mapped[Category] = mapped_column(default=Category.OTHER)
    title_en: Mapped[str] = mapped_column(default="")
    issuer_ja: Mapped[str] = mapped_column(default="")
    issuer_en: Mapped[str] = mapped_column(default="")
    summary_en: Mapped[str] = mapped_column(default="")
    deadline: Mapped[date | None]
    deadline_kind: Mapped[DeadlineKind] = mapped_column(default=DeadlineKind.NONE)
    amount_yen: Mapped[int | None]
    amount_kind: Mapped[AmountKind] = mapped_column(default=AmountKind.NONE)
    transfer_date: Mapped[date | None]
    confidence: Mapped[float] = mapped_column(default=0)
    is_information_only: Mapped[bool] = mapped_column(default=False)
    is_suspected_scam: Mapped[bool] = mapped_column(default=False)
    scam_indicators: Mapped[list[str]] = mapped_column(default=list)
    is_urgent: Mapped[bool] = mapped_column(default=False)
    guide_ids: Mapped[list[str]] = mapped_column(default=list)
    service_desk_phrase: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    source_regions: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)

    # What the user has done.
    edited_fields: Mapped[list[str]] = mapped_column(default=list)
    is_verified: Mapped[bool] = mapped_column(default=False)
    is_past_due_confirmed: Mapped[bool] = mapped_column(default=False)
    done: Mapped[bool] = mapped_column(default=False)
    done_at: Mapped[datetime | None]
    note: Mapped[str | None]
    reminders_on: Mapped[bool] = mapped_column(default=True)

    pages: Mapped[list[Page]] = declare_child_rows(Page.index)
    installments: Mapped[list[Installment]] = declare_child_rows(Installment.order)
    next_steps: Mapped[list[NextStep]] = declare_child_rows(NextStep.order)
    glossary: Mapped[list[GlossaryTerm]] = declare_child_rows(GlossaryTerm.order)
    reminders: Mapped[list[Reminder]] = declare_child_rows(Reminder.fire_at)


class CanceledUpload(Base):
    """An idempotency key whose upload, possibly still in transit, must be refused."""

    __tablename__ = "canceled_uploads"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    idempotency_key: Mapped[UUID] = mapped_column(primary_key=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)
