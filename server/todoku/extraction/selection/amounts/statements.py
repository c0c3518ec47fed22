"""Weigh how a letter's money moves, by what the letter says and by its type."""

from todoku.extraction.result import AmountKind
from todoku.extraction.selection.cells import Cell
from todoku.extraction.selection.grid import Grid
from todoku.extraction.selection.priors import Priors
from todoku.extraction.selection.spelling import canonicalize_text
from todoku.extraction.selection.vocabulary import load_vocabulary
from todoku.extraction.selection.weights import load_weights

_BILL_KINDS = {AmountKind.DUE, AmountKind.DIRECT_DEBIT}


def score_amount_kinds(grid: Grid, priors: Priors) -> dict[AmountKind, float]:
    scores = _score_statements(grid)
    return {
        kind: score + _weigh_prior(kind, priors, is_stated=score > scores[AmountKind.NONE])
        for kind, score in scores.items()
    }


def _weigh_prior(kind: AmountKind, priors: Priors, is_stated: bool) -> float:
    weights = load_weights().payment
    weight = weights.usual_kind_if_broad if priors.is_broad else weights.usual_kind
    # Any bill can be paid either way, so a statement in the letter nearly cancels the type's lead.
    if is_stated and {kind, priors.amount_kind} == _BILL_KINDS:
        return weight + weights.other_payment_method
    if not priors.is_recognized or kind is not priors.amount_kind:
        return 0 if is_stated or kind is AmountKind.NONE else weights.unsupported_kind
    if kind is not AmountKind.NONE:
        return weight
    return weights.information_only if priors.is_information_only else weights.usually_no_payment


def _score_statements(grid: Grid) -> dict[AmountKind, float]:
    """Return the evidence for each amount kind. A rule counts once, however often it matches."""
    statements = [canonicalize_text(text) for text in _list_statements(grid)]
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


def _list_statements(grid: Grid) -> list[str]:
    """Return the sentences that apply to every reader, and each table cell as `label:text`."""
    first_cells = {cell.line: cell for cell in reversed(grid.cells)}.values()
    sentences = [
        sentence
        for cell in first_cells
        if not _is_for_some_readers(cell, grid)
        for sentence in cell.line.text.split("。")
    ]
    table_entries = [
        f"{label.text}:{cell.line.text}"
        for cell in grid.cells
        if not cell.is_in_prose
        for label in (grid.find_left(cell), grid.find_above(cell))
        if label and label.line is not cell.line and label.has_words and not label.is_in_prose
    ]
    return sentences + table_entries


def _is_for_some_readers(cell: Cell, grid: Grid) -> bool:
    """A heading beside or above the paragraph limits whom it applies to."""
    audience = load_vocabulary().markers.audience_heading
    neighbors = [*grid.list_row(cell), grid.find_above(cell)] if cell.is_in_prose else []
    headings = (other.text for other in neighbors if other and other.box.left < cell.box.center_x)
    return any(map(audience.occurs_in, headings))
