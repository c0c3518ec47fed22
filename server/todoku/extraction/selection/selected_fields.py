"""The output of field selection."""

from dataclasses import dataclass
from datetime import date
from enum import StrEnum

from todoku.extraction.parsing.duration import Duration
from todoku.extraction.result import (
    AmountKind,
    DeadlineKind,
    ExtractedInstallment,
    SourceRegion,
)


class Doubt(StrEnum):
    """A reason why confidence is below the low-confidence threshold."""

    UNKNOWN_DOCUMENT_TYPE = "unknown_document_type"
    SCAM_WARNING_SIGN = "scam_warning_sign"
    SCAM_UNCERTAIN = "scam_uncertain"
    SEVERAL_BILLS = "several_bills"
    DEADLINE_MISSING = "deadline_missing"
    DEADLINE_UNCERTAIN = "deadline_uncertain"
    WEEKDAY_MISMATCH = "weekday_mismatch"
    AMOUNT_MISSING = "amount_missing"
    AMOUNT_UNCERTAIN = "amount_uncertain"
    AMOUNT_KIND_UNCERTAIN = "amount_kind_uncertain"
    INSTALLMENTS_INCOMPLETE = "installments_incomplete"


@dataclass(frozen=True)
class ArrivalPeriod:
    """A time limit counted from the day that the letter arrived, so it gives no date."""

    duration: Duration
    kind: DeadlineKind


@dataclass(frozen=True)
class SelectedFields:
    """What the letter asks for. The defaults describe a letter that asks for nothing."""

    issuer_ja: str = ""
    deadline: date | None = None
    deadline_kind: DeadlineKind = DeadlineKind.NONE
    amount_yen: int | None = None
    amount_kind: AmountKind = AmountKind.NONE
    transfer_date: date | None = None
    installments: tuple[ExtractedInstallment, ...] = ()
    arrival_period: ArrivalPeriod | None = None
    source_regions: tuple[SourceRegion, ...] = ()
    confidence: float = 1.0
    doubts: frozenset[Doubt] = frozenset()
