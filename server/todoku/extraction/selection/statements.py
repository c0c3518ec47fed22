"""Weigh what a letter says about how its money moves."""

from collections.abc import Sequence

from todoku.extraction.ocr.text_line import TextLine
from todoku.extraction.result import AmountKind
from todoku.extraction.selection.grid import Grid
from todoku.extraction.selection.spelling import canonicalize_text
from todoku.extraction.selection.vocabulary import load_vocabulary
from todoku.extraction.selection.weights import load_weights


def score_statements(paragraphs: Sequence[TextLine], grid: Grid) -> dict[AmountKind, float]:
    """Return the evidence for each amount kind. A rule counts once, however often it matches."""
    statements = [canonicalize_text(text) for text in _list_statements(paragraphs, grid)]
    rules = [
        rule
        for rule in load_vocabulary().payment_statements.rules
        if any(map(rule.search, statements))
    ]
    max_score = load_weights().payment.max_statement_score
    return {
        kind: min(sum(rule.weight for rule in rules if kind in rule.kinds), max_score)
        for kind in AmountKind
    }


def _list_statements(paragraphs: Sequence[TextLine], grid: Grid) -> list[str]:
    """Return every sentence, and every table cell after its possible label, as `label:text`."""
    sentences = [sentence for line in paragraphs for sentence in line.text.split("。")]
    table_entries = [
        f"{label.text}:{cell.line.text}"
        for cell in grid.cells
        if not cell.is_in_prose
        for label in (grid.find_left(cell), grid.find_above(cell))
        if label and label.line is not cell.line and label.has_words and not label.is_in_prose
    ]
    return sentences + table_entries
