"""Doubt an empty field when only the document type, which may be wrong, kept a value out of it."""

from todoku.extraction.selection.confidence.competitors import list_competing_dates
from todoku.extraction.selection.priors import Priors
from todoku.extraction.selection.selected_fields import Doubt
from todoku.extraction.selection.value_selection import ValueSelection
from todoku.extraction.selection.weights import load_weights


def find_overruled_value_doubts(selection: ValueSelection, priors: Priors) -> set[Doubt]:
    if priors.is_suspected_scam:
        return set()
    checks = {
        Doubt.DEADLINE_UNCERTAIN: _has_overruled_deadline(selection),
        Doubt.AMOUNT_UNCERTAIN: _has_overruled_amount(selection, priors),
    }
    return {doubt for doubt, applies in checks.items() if applies}


def _has_overruled_deadline(selection: ValueSelection) -> bool:
    if selection.deadline.candidate or selection.deadline.arrival_period:
        return False
    min_score = load_weights().confidence.min_overruled_score
    return any(day.score >= min_score for day in list_competing_dates(selection))


def _has_overruled_amount(selection: ValueSelection, priors: Priors) -> bool:
    # A statement or a certificate prints well labeled amounts that do not change hands.
    if selection.payment.candidate or priors.is_information_only:
        return False
    min_score = load_weights().confidence.min_overruled_score
    return any(amount.value > 0 and amount.score >= min_score for amount in selection.amounts)
