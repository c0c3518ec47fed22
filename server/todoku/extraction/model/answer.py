"""The schema that a vision model must answer in."""

from typing import Annotated, Self

from pydantic import ConfigDict, Field, model_validator

from todoku.camel_model import CamelModel
from todoku.extraction.result import (
    AmountKind,
    AmountYen,
    CalendarDate,
    Category,
    DeadlineKind,
    ExtractedInstallment,
    ExtractedTerm,
    NonEmptyText,
)

ShortText = Annotated[NonEmptyText, Field(max_length=120)]
LongText = Annotated[NonEmptyText, Field(max_length=600)]


class ModelAnswer(CamelModel):
    model_config = ConfigDict(extra="forbid")

    category: Category
    title_en: ShortText
    issuer_ja: str = Field(max_length=120)
    issuer_en: ShortText
    summary_en: LongText
    deadline: CalendarDate | None
    deadline_kind: DeadlineKind
    amount_yen: AmountYen | None
    amount_kind: AmountKind
    transfer_date: CalendarDate | None
    installments: list[ExtractedInstallment] = Field(max_length=24)
    confidence: float = Field(ge=0, le=1)
    scam_indicators: list[LongText] = Field(max_length=8)
    is_urgent: bool
    next_steps: list[LongText] = Field(min_length=1, max_length=8)
    glossary: list[ExtractedTerm] = Field(max_length=8)

    @model_validator(mode="after")
    def check_consistency(self) -> Self:
        if (self.deadline is None) != (self.deadline_kind is DeadlineKind.NONE):
            raise ValueError("deadlineKind must be none exactly when deadline is null")
        if (self.amount_yen is None) != (self.amount_kind is AmountKind.NONE):
            raise ValueError("amountKind must be none exactly when amountYen is null")
        unpaid = [(row.due_date, row.amount_yen) for row in self.installments if not row.paid]
        if self.installments and (len(unpaid) < 2 or unpaid != sorted(unpaid)):
            raise ValueError("installments must hold two or more unpaid rows, in date order")
        if unpaid and unpaid[0] != (self.deadline, self.amount_yen):
            raise ValueError("deadline and amountYen must equal the first unpaid installment")
        return self
