"""Decide what kind of mail a letter is."""

from collections.abc import Sequence
from dataclasses import dataclass

from todoku.extraction.catalog.categories import infer_category
from todoku.extraction.catalog.document_type import DocumentType
from todoku.extraction.catalog.document_types import load_document_types
from todoku.extraction.catalog.headings import TITLE_ENDING
from todoku.extraction.catalog.keyword_matching import find_heading, measure_subject_evidence
from todoku.extraction.catalog.letter_text import LetterText, build_letter_text
from todoku.extraction.catalog.mixed_scans import has_several_bills
from todoku.extraction.catalog.scam_detection import assess_scam
from todoku.extraction.catalog.type_matching import rank_types
from todoku.extraction.catalog.urgency import find_urgency_reason
from todoku.extraction.ocr.text_line import TextLine
from todoku.extraction.result import Category


@dataclass(frozen=True)
class Classification:
    document_type: DocumentType | None
    """None for a letter outside the catalog."""
    category: Category
    printed_title: str | None = None
    scam_indicators: tuple[str, ...] = ()
    """Warning signs in English. Empty unless the letter is a suspected scam."""
    is_borderline_scam: bool = False
    """The letter is a suspected scam on barely enough evidence."""
    warning_sign: str | None = None
    """A strong scam indicator, in English, of a letter that is not a suspected scam."""
    urgency_reason: str | None = None
    """Why a letter is urgent although its type is not, as an English sentence."""
    has_several_bills: bool = False
    """The pages seem to be different letters, of which the other fields describe one."""

    @property
    def is_suspected_scam(self) -> bool:
        return bool(self.scam_indicators)

    @property
    def is_urgent(self) -> bool:
        has_urgent_type = self.document_type is not None and self.document_type.is_urgent
        return has_urgent_type or self.urgency_reason is not None


def classify_document(lines: Sequence[TextLine]) -> Classification:
    """Classify a letter from the `lines` of all its pages, in reading order."""
    letter = build_letter_text(lines)
    assessment = assess_scam(letter)
    if assessment.indicators:
        scam_type = _select_scam_type(letter)
        return Classification(
            document_type=scam_type,
            category=scam_type.category,
            printed_title=_select_title(letter, scam_type),
            scam_indicators=assessment.indicators,
            is_borderline_scam=assessment.is_borderline,
        )

    candidate_types = [entry for entry in load_document_types().values() if not entry.is_scam]
    matches = rank_types(letter, candidate_types)
    document_type = matches[0].document_type if matches else None
    quotes_other_letters = document_type is not None and document_type.quotes_other_letters
    return Classification(
        document_type=document_type,
        category=_select_category(letter, document_type),
        printed_title=_select_title(letter, document_type),
        warning_sign=None if quotes_other_letters else assessment.warning_sign,
        urgency_reason=_select_urgency_reason(letter, document_type),
        has_several_bills=has_several_bills(lines, candidate_types),
    )


def _select_scam_type(letter: LetterText) -> DocumentType:
    scam_types = (entry for entry in load_document_types().values() if entry.is_scam)
    return max(scam_types, key=lambda entry: measure_subject_evidence(letter, entry.match.subject))


def _select_title(letter: LetterText, document_type: DocumentType | None) -> str | None:
    if document_type and (heading := find_heading(letter, document_type.match.title)):
        return heading.text
    # A poster or receipt that was recognized by its labels may have no title among its large print.
    texts = (heading.text for heading in letter.headings)
    return next((text for text in texts if not document_type or TITLE_ENDING.search(text)), None)


def _select_category(letter: LetterText, document_type: DocumentType | None) -> Category:
    if document_type is None:
        return infer_category(letter, default=Category.OTHER)
    if document_type.has_variable_category:
        return infer_category(letter, default=document_type.category)
    return document_type.category


def _select_urgency_reason(letter: LetterText, document_type: DocumentType | None) -> str | None:
    # An urgent type explains itself, and an information leaflet only quotes urgent wording.
    if document_type and (document_type.is_urgent or document_type.is_information_only):
        return None
    return find_urgency_reason(letter)
