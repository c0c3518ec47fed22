"""Rate each way in which the selection could be wrong. Confidence is the lowest rating."""

from collections.abc import Sequence

from todoku.extraction.result import LOW_CONFIDENCE_THRESHOLD
from todoku.extraction.selection.candidates import Candidate
from todoku.extraction.selection.confidence.arithmetic import contradicts_other_amounts
from todoku.extraction.selection.confidence.complications import find_complication_doubts
from todoku.extraction.selection.confidence.missing_values import (
    is_amount_missing,
    is_deadline_missing,
)
from todoku.extraction.selection.confidence.overruled_values import find_overruled_value_doubts
from todoku.extraction.selection.legibility import check_weekday, combine_scores, get_digit_score
from todoku.extraction.selection.priors import Priors
from todoku.extraction.selection.selected_fields import Doubt
from todoku.extraction.selection.value_selection import ValueSelection
from todoku.extraction.selection.weights import load_weights


def rate_selection(selection: ValueSelection, priors: Priors) -> dict[Doubt, float]:
    """Return, for each possible doubt, the confidence from 0 to 1 that it does not apply."""
    weights = load_weights().confidence
    conflicts = {
        Doubt.SCAM_WARNING_SIGN: priors.has_warning_sign,
        Doubt.SEVERAL_BILLS: priors.has_several_bills,
        Doubt.DEADLINE_MISSING: is_deadline_missing(selection, priors),
        Doubt.AMOUNT_MISSING: is_amount_missing(selection, priors),
        Doubt.WEEKDAY_MISMATCH: False in map(check_weekday, _list_due_dates(selection)),
        Doubt.INSTALLMENTS_INCOMPLETE: selection.may_hide_installment,
    }
    ratings = {doubt: weights.conflict for doubt, applies in conflicts.items() if applies} | {
        Doubt.UNKNOWN_DOCUMENT_TYPE: 1 if priors.is_recognized else weights.unknown_type,
        Doubt.SCAM_UNCERTAIN: weights.borderline_scam if priors.is_borderline_scam else 1,
        Doubt.DEADLINE_UNCERTAIN: _rate_deadline(selection),
        Doubt.AMOUNT_UNCERTAIN: _rate_amount(selection),
        Doubt.AMOUNT_KIND_UNCERTAIN: _rate_surplus(
            selection.payment.kind_margin - weights.sufficient_kind_margin
        ),
    }
    for doubt in find_complication_doubts(selection):
        ratings[doubt] = min(ratings[doubt], weights.complication)
    for doubt in find_overruled_value_doubts(selection, priors):
        ratings[doubt] = min(ratings[doubt], weights.overruled_value)
    return {
        doubt: round(min(max(rating, weights.minimum), weights.maximum), 2)
        for doubt, rating in ratings.items()
    }


def _list_due_dates(selection: ValueSelection) -> list[Candidate[object]]:
    installment_dates = [installment.due_date for installment in selection.installments]
    return list(filter(None, [selection.deadline.candidate, *installment_dates]))


def _rate_deadline(selection: ValueSelection) -> float:
    weights = load_weights().confidence
    ratings = [_rate_surplus(selection.deadline.margin - weights.sufficient_deadline_margin)]
    if deadline := selection.deadline.candidate:
        ratings.append(_rate_surplus(deadline.score - weights.sufficient_deadline_score))
        ratings.append(_rate_unused_label(deadline, selection.unread_values.deadline_score))
    ratings += [
        _rate_legibility(due_date, selection.dates.dates)
        for due_date in _list_due_dates(selection)
        if not check_weekday(due_date)
    ]
    return min(ratings)


def _rate_amount(selection: ValueSelection) -> float:
    weights = load_weights().confidence
    amount = selection.payment.candidate
    margin_rating = _rate_surplus(
        selection.payment.amount_margin - weights.sufficient_amount_margin
    )
    if amount is None:
        return margin_rating
    if contradicts_other_amounts(amount, selection.amounts):
        return weights.conflict
    ratings = [margin_rating, _rate_legibility(amount, selection.amounts)]
    ratings += [_rate_legibility(row.amount, selection.amounts) for row in selection.installments]
    if not selection.installments:
        ratings.append(_rate_surplus(amount.score - weights.sufficient_amount_score))
        ratings.append(_rate_unused_label(amount, selection.unread_values.amount_score))
    return min(ratings)


def _rate_legibility(value: Candidate[object], all_values: Sequence[Candidate[object]]) -> float:
    """Rate the combined OCR score of `value` and its copies."""
    cells = {value.cell} | {copy.cell for copy in all_values if copy.value == value.value}
    error_probability = 1 - combine_scores(get_digit_score(cell.line, cell.match) for cell in cells)
    tolerated_probability = 1 - load_weights().confidence.sufficient_ocr_score
    return 1 - (1 - LOW_CONFIDENCE_THRESHOLD) * error_probability / tolerated_probability


def _rate_unused_label(value: Candidate[object], unused_label_score: float) -> float:
    """A stronger label than that of `value` has no value, so the right one may be unread."""
    weights = load_weights().confidence
    is_strong = unused_label_score >= weights.min_unused_label_score
    return weights.unused_label if is_strong and unused_label_score > value.score else 1


def _rate_surplus(surplus: float) -> float:
    return LOW_CONFIDENCE_THRESHOLD + surplus * load_weights().confidence.confidence_per_point
