"""Request and response models of the document endpoints."""

from datetime import date, datetime
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from todoku.camel_model import CamelModel
from todoku.extraction.extractor import FailureCode
from todoku.extraction.result import (
    AmountKind,
    AmountYen,
    CalendarDate,
    Category,
    DeadlineKind,
    ExtractedInstallment,
    ExtractedStep,
    ExtractedTerm,
    ServiceDeskPhrase,
    SourceRegion,
)
from todoku.reminders.schemas import ReminderResponse
from todoku.storable_text import StorableText

Title = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=120), StorableText
]
Note = Annotated[str, StringConstraints(max_length=2000), StorableText]


class DocumentStatus(StrEnum):
    PROCESSING = "processing"
    READY = "ready"
    FAILED = "failed"


class EditableField(StrEnum):
    TITLE_EN = "titleEn"
    DEADLINE = "deadline"
    DEADLINE_KIND = "deadlineKind"
    AMOUNT_YEN = "amountYen"
    AMOUNT_KIND = "amountKind"
    NOTE = "note"
    IS_SUSPECTED_SCAM = "isSuspectedScam"


class PageSize(StrEnum):
    FULL = "full"
    THUMBNAIL = "thumbnail"


class FailureReason(CamelModel):
    code: FailureCode | Literal["quota_exceeded"] = Field(
        description="`quota_exceeded`: a parallel scan took the month's last free scan."
    )
    page_index: int | None


class PageResponse(CamelModel):
    id: UUID = Field(description="Changes whenever the image does, so it is a safe cache key.")
    index: int
    width: int
    height: int
    bytes: int


class InstallmentResponse(ExtractedInstallment):
    id: UUID


class NextStepResponse(ExtractedStep):
    id: UUID
    order: int
    checked: bool


class GlossaryTermResponse(ExtractedTerm):
    id: UUID


class DocumentResponse(CamelModel):
    """A scanned letter. Texts and lists are empty until `status` is `ready`."""

    id: UUID
    status: DocumentStatus
    failure_reason: FailureReason | None
    created_at: datetime
    document_type: str
    category: Category
    title_en: str
    issuer_ja: str
    issuer_en: str
    summary_en: str
    deadline: date | None
    deadline_kind: DeadlineKind
    amount_yen: int | None
    amount_kind: AmountKind
    transfer_date: date | None
    confidence: float
    is_verified: bool = Field(description="The user has confirmed the date and amount.")
    is_past_due_confirmed: bool = Field(description='The user has answered "Already paid?".')
    is_information_only: bool
    is_suspected_scam: bool
    scam_indicators: list[str]
    is_urgent: bool
    user_edited: bool
    edited_fields: list[EditableField]
    done: bool
    done_at: datetime | None
    note: str | None
    reminders_on: bool
    guide_ids: list[str]
    service_desk_phrase: ServiceDeskPhrase | None
    source_regions: list[SourceRegion]
    installments: list[InstallmentResponse]
    next_steps: list[NextStepResponse]
    glossary: list[GlossaryTermResponse]
    pages: list[PageResponse]
    reminders: list[ReminderResponse]


class StepEdit(CamelModel):
    id: UUID
    checked: bool


class InstallmentEdit(CamelModel):
    id: UUID
    paid: bool | None = None
    due_date: CalendarDate | None = None
    amount_yen: AmountYen | None = None


class DocumentEdit(CamelModel):
    """Sets the fields that are present. Null clears `deadline`, `amountYen` and `note`."""

    title_en: Title | None = None
    deadline: CalendarDate | None = None
    deadline_kind: DeadlineKind | None = None
    amount_yen: AmountYen | None = None
    amount_kind: AmountKind | None = None
    note: Note | None = None
    done: bool | None = None
    reminders_on: bool | None = None
    is_verified: bool | None = None
    is_past_due_confirmed: bool | None = None
    is_suspected_scam: bool | None = None
    next_steps: list[StepEdit] | None = None
    installments: list[InstallmentEdit] | None = None
