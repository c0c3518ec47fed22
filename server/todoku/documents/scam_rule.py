"""A suspected scam is served without anything that could prompt a payment."""

from typing import TypeVar

from todoku.documents.schemas import DocumentResponse
from todoku.extraction.result import AmountKind, DeadlineKind, ExtractedDocument

DocumentT = TypeVar("DocumentT", DocumentResponse, ExtractedDocument)

SCAM_PLACEHOLDERS: dict[str, object] = {
    "deadline": None,
    "deadline_kind": DeadlineKind.NONE,
    "amount_yen": None,
    "amount_kind": AmountKind.NONE,
    "transfer_date": None,
    "installments": [],
    "source_regions": [],
    "reminders": [],
}


def withhold_scam_values(document: DocumentT) -> DocumentT:
    if not document.is_suspected_scam:
        return document
    return document.model_validate(dict(document) | SCAM_PLACEHOLDERS)
