"""Decide what kind of mail a letter is."""

from collections.abc import Sequence
from dataclasses import dataclass

from todoku.extraction.catalog.document_type import DocumentType
from todoku.extraction.ocr.text_line import TextLine
from todoku.extraction.result import Category


@dataclass(frozen=True)
class Classification:
    document_type: DocumentType | None
    """None for a letter outside the catalog."""
    category: Category
    score: float
    """Strength of the evidence for `document_type`, from 0 to 1."""
    printed_title: str | None = None
    scam_indicators: tuple[str, ...] = ()
    """Warning signs in English. Empty unless the letter is a suspected scam."""
    is_urgent: bool = False

    @property
    def is_suspected_scam(self) -> bool:
        return bool(self.scam_indicators)


def classify_document(lines: Sequence[TextLine]) -> Classification:
    """Classify a letter from the `lines` of all its pages, in reading order."""
    return Classification(document_type=None, category=Category.OTHER, score=0.0)
