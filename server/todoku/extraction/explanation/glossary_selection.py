"""Choose the printed terms that a reader most needs explained."""

from collections.abc import Mapping, Sequence

from todoku.extraction.catalog.glossary import GlossaryEntry, format_reading
from todoku.extraction.explanation.glossary_candidates import find_candidates
from todoku.extraction.ocr.text_line import TextLine
from todoku.extraction.result import Category, ExtractedTerm
from todoku.extraction.selection.selected_fields import SelectedFields

MAX_TERM_COUNT = 8


def select_glossary(
    lines: Sequence[TextLine],
    category: Category,
    key_terms: Mapping[str, str],
    *,
    printed_title: str | None,
    selected_fields: SelectedFields,
    is_suspected_scam: bool,
) -> list[ExtractedTerm]:
    """Return the terms to explain, most important first."""
    candidates = find_candidates(lines, category, selected_fields.amount_kind, is_suspected_scam)
    candidates.sort(
        key=lambda candidate: (
            candidate.entry.spelling in (printed_title or ""),
            candidate.entry.spelling in key_terms,
            candidate.entry.importance,
        ),
        reverse=True,
    )
    entries: dict[str, GlossaryEntry] = {}
    for candidate in candidates:
        entries.setdefault(candidate.entry.headword, candidate.entry)
    return [
        ExtractedTerm(
            term_ja=entry.spelling,
            reading=format_reading(entry.kana),
            meaning_en=entry.meaning,
            context_en=key_terms.get(entry.spelling, entry.context),
        )
        for entry in list(entries.values())[:MAX_TERM_COUNT]
    ]
