"""Explain a classified letter in plain English."""

from collections.abc import Sequence
from dataclasses import dataclass

from todoku.extraction.catalog.classification import Classification
from todoku.extraction.catalog.letter_text import build_letter_text
from todoku.extraction.explanation.composition import (
    compose_steps,
    compose_summary,
    compose_title,
    select_phrase,
)
from todoku.extraction.explanation.conditions import INFORMATION_ONLY, evaluate_conditions
from todoku.extraction.explanation.facts import collect_facts
from todoku.extraction.explanation.glossary_selection import select_glossary
from todoku.extraction.explanation.issuer_translation import translate_issuer
from todoku.extraction.explanation.rendering import RenderContext
from todoku.extraction.ocr.text_line import TextLine
from todoku.extraction.result import ExtractedStep, ExtractedTerm, ServiceDeskPhrase
from todoku.extraction.selection.selected_fields import SelectedFields

# Translating a suspected scam's claimed name would lend it authority.
UNVERIFIED_ISSUER = "Unverified sender"


@dataclass(frozen=True)
class Explanation:
    title_en: str
    issuer_en: str
    summary_en: str
    next_steps: list[ExtractedStep]
    glossary: list[ExtractedTerm]
    service_desk_phrase: ServiceDeskPhrase
    guide_ids: list[str]
    is_information_only: bool


def explain_document(
    lines: Sequence[TextLine], classification: Classification, selected_fields: SelectedFields
) -> Explanation:
    document_type = classification.document_type
    context = _build_context(lines, classification, selected_fields)
    terms = document_type.terms if document_type else {}
    is_scam = classification.is_suspected_scam
    return Explanation(
        title_en=compose_title(document_type, context),
        issuer_en=UNVERIFIED_ISSUER if is_scam else translate_issuer(selected_fields.issuer_ja),
        summary_en=compose_summary(document_type, context),
        next_steps=[ExtractedStep(text=text) for text in compose_steps(document_type, context)],
        glossary=select_glossary(
            lines,
            classification.category,
            {term: note for term, note in terms.items() if context.allows_text(note)},
            printed_title=classification.printed_title,
            selected_fields=selected_fields,
            is_suspected_scam=is_scam,
        ),
        service_desk_phrase=select_phrase(document_type, context),
        guide_ids=list(document_type.guides) if document_type else [],
        is_information_only=INFORMATION_ONLY in context.conditions,
    )


def _build_context(
    lines: Sequence[TextLine], classification: Classification, fields: SelectedFields
) -> RenderContext:
    letter = build_letter_text(lines)
    conditions = evaluate_conditions(letter, classification, fields)
    facts = collect_facts(letter, classification, fields)
    return RenderContext(
        conditions=frozenset(name for name, holds in conditions.items() if holds),
        facts={name: str(value) for name, value in facts.items() if value is not None},
    )
