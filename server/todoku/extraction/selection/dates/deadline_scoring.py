"""Score one date as a deadline, from the words around it alone."""

from dataclasses import replace

from todoku.extraction.japanese.spelling import canonicalize_text
from todoku.extraction.selection.candidates import Candidate, Value
from todoku.extraction.selection.context import ValueContext
from todoku.extraction.selection.legibility import check_weekday
from todoku.extraction.selection.rules import Kind
from todoku.extraction.selection.scoring import score_candidate
from todoku.extraction.selection.vocabulary import load_vocabulary
from todoku.extraction.selection.weights import load_weights


def score_as_deadline(candidate: Candidate[Value]) -> Candidate[Value]:
    scored = score_candidate(candidate, load_vocabulary().deadline)
    if scored.label is None and scored.score >= 0:
        scored = scored.add_score(_weigh_unlabeled_date(scored))
    elif scored.score > 0 and scored.has_label(load_vocabulary().markers.installment_name):
        scored = scored.raise_score_to(load_weights().installments.min_date_score)
    return replace(scored, kinds=scored.kinds or _find_verb_kinds(candidate.context))


def _weigh_unlabeled_date(candidate: Candidate[object]) -> float:
    weights = load_weights().deadline
    has_weekday = check_weekday(candidate) is not None
    if candidate.cell.is_in_prose:
        return weights.weekday_in_prose * has_weekday
    if candidate.period_name:
        return weights.installment_name
    return weights.weekday * has_weekday + weights.large_print * candidate.context.is_large_print


def _find_verb_kinds(context: ValueContext) -> tuple[Kind, ...]:
    """Return the kinds of the first action named after the date, or else the last one before it."""
    nearest_first = (
        _list_verb_kinds(context.text_after) + _list_verb_kinds(context.text_before)[::-1]
    )
    return next(iter(nearest_first), ())


def _list_verb_kinds(text: str) -> list[tuple[Kind, ...]]:
    canonical_text = canonicalize_text(text)
    kinds_by_offset = {
        match.start(): rule.kinds
        for rule in load_vocabulary().deadline_verbs.rules
        if (match := rule.search(canonical_text))
    }
    return [kinds_by_offset[offset] for offset in sorted(kinds_by_offset)]
