"""Look for evidence, other than its score, that a selected value is the one that now applies."""

from collections.abc import Sequence
from datetime import date

from todoku.extraction.parsing.amounts import find_barcode_amounts
from todoku.extraction.result import AmountKind, DeadlineKind
from todoku.extraction.selection.amounts.amount_kinds import score_statements
from todoku.extraction.selection.amounts.payment import MONEY_KINDS
from todoku.extraction.selection.candidates import Candidate
from todoku.extraction.selection.confidence.value_roles import (
    is_adjustment,
    is_labeled_as_net,
    is_marked_as_new,
)
from todoku.extraction.selection.payment_slips import is_on_slip
from todoku.extraction.selection.value_selection import ValueSelection
from todoku.extraction.selection.weights import load_weights


def is_amount_corroborated(
    selection: ValueSelection, competitors: Sequence[Candidate[int]]
) -> bool:
    amount = selection.payment.candidate
    if amount is None:
        return False
    if amount.value in find_barcode_amounts("\n".join(selection.statements)):
        return True
    if _is_reduced_further(amount, selection.amounts):
        return False
    if _is_in_complete_series(amount, selection):
        return True
    copies = [copy for copy in selection.amounts if abs(copy.value) == amount.value]
    is_net = any(map(is_labeled_as_net, copies))
    is_verified = (
        _is_repeated_on_slip(copies, selection)
        or _is_difference(amount, selection)
        or _is_sum(amount, competitors, selection.amounts)
    )
    if any(map(is_labeled_as_net, competitors)):
        return is_net and is_verified
    return is_net or is_verified


def is_deadline_corroborated(
    selection: ValueSelection, competitors: Sequence[Candidate[date]]
) -> bool:
    deadline = selection.deadline.candidate
    if deadline is None or any(map(is_marked_as_new, competitors)):
        return False
    copies = [copy for copy in selection.dates.dates if copy.value == deadline.value]
    if selection.deadline.kind is DeadlineKind.PAY and _is_repeated_on_slip(copies, selection):
        return True
    return any(map(is_marked_as_new, copies))


def is_kind_corroborated(selection: ValueSelection) -> bool:
    """A slip, a label or the letter's statements decide the kind, without the document type."""
    kind = selection.payment.kind
    if kind is AmountKind.DUE and selection.slip_markers:
        return True
    if kind is AmountKind.REFUND and _has_explicit_refund_label(selection):
        return True
    scores = score_statements(selection.statements)
    rival_score = max(scores[other] for other in MONEY_KINDS if other is not kind)
    return (
        scores[kind] > rival_score
        and rival_score <= load_weights().confidence.max_incidental_kind_score
    )


def _has_explicit_refund_label(selection: ValueSelection) -> bool:
    """The selected amount is printed as a refund, and not inferred from a minus sign."""
    selected = selection.payment.candidate
    min_score = load_weights().confidence.min_explicit_refund_score
    return selected is not None and any(
        copy.value == selected.value
        and copy.kinds == (AmountKind.REFUND,)
        and copy.score >= min_score
        for copy in selection.amounts
    )


def _is_reduced_further(amount: Candidate[int], amounts: Sequence[Candidate[int]]) -> bool:
    """The letter also prints `amount` less an adjustment."""
    adjustments = _list_adjustments(amount, amounts)
    return any(
        amount.value - other.value in adjustments
        for other in amounts
        if other.value > 0 and not is_adjustment(other)
    )


def _is_difference(amount: Candidate[int], selection: ValueSelection) -> bool:
    """A bill is a charge less an adjustment. A refund is a payment less any other amount."""
    values = {other.value for other in selection.amounts if other.value > 0}
    is_refund = selection.payment.kind is AmountKind.REFUND
    subtrahends = values if is_refund else _list_adjustments(amount, selection.amounts)
    return any(value - amount.value in subtrahends for value in values)


def _is_sum(
    amount: Candidate[int], competitors: Sequence[Candidate[int]], amounts: Sequence[Candidate[int]]
) -> bool:
    """All `competitors` are addends of `amount`. Below it, they could be a subtraction."""
    is_last = all(
        other.cell.line.page_index == amount.cell.line.page_index
        and other.cell.box.top < amount.cell.box.bottom
        for other in competitors
    )
    # A carried balance is an addend too, although its label keeps it from competing.
    remainder = amount.value - sum(other.value for other in competitors)
    return is_last and remainder in {0, *(other.value for other in amounts)}


def _is_in_complete_series(amount: Candidate[int], selection: ValueSelection) -> bool:
    """`amount` is an installment or a monthly debit, and the series adds up to the net total."""
    series = [row.amount for row in selection.installments if not row.is_paid] or [
        other
        for other in selection.amounts
        if amount.period_name and other.period_name and other.label_stem == amount.label_stem
    ]
    totals = [other for other in selection.amounts if other.value > amount.value]
    net_totals = list(filter(is_labeled_as_net, totals))
    return sum(item.value for item in series) in {total.value for total in net_totals or totals}


def _list_adjustments(amount: Candidate[int], amounts: Sequence[Candidate[int]]) -> set[int]:
    """Return the value of each adjustment other than `amount`, and their sum."""
    values = {
        abs(other.value) for other in amounts if other.cell != amount.cell and is_adjustment(other)
    }
    return {*values, sum(values)} - {0}


def _is_repeated_on_slip(copies: Sequence[Candidate[object]], selection: ValueSelection) -> bool:
    return len(copies) > 1 and any(is_on_slip(copy.cell, selection.slip_markers) for copy in copies)
