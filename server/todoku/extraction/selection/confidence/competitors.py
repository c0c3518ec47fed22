"""List the values that could replace the selected one, even under a label that no rule knows."""

from datetime import date

from todoku.extraction.parsing.amounts import AmountMatch
from todoku.extraction.selection.candidates import Candidate
from todoku.extraction.selection.confidence.value_roles import (
    is_adjustment,
    is_labeled_as_net,
    is_marked_as_new,
)
from todoku.extraction.selection.dates.deadline import AUTOMATIC_AMOUNT_KINDS
from todoku.extraction.selection.dates.deadline_scoring import score_as_deadline
from todoku.extraction.selection.value_selection import ValueSelection
from todoku.extraction.selection.weights import load_weights


def list_competing_amounts(selection: ValueSelection) -> list[Candidate[int]]:
    selected = selection.payment.candidate
    amounts = list(filter(_is_sum_of_money, selection.amounts))
    if selected is None:
        return list(filter(is_labeled_as_net, amounts))
    return [
        amount
        for amount in amounts
        if abs(amount.value) != selected.value
        and (amount.score >= 0 or is_labeled_as_net(amount) or is_adjustment(amount))
    ]


def list_competing_dates(selection: ValueSelection) -> list[Candidate[date]]:
    selected, issue_date = selection.deadline.candidate, selection.dates.issue_date
    if selected is None and selection.payment.kind in AUTOMATIC_AMOUNT_KINDS:
        return []
    coming_dates = [
        score_as_deadline(day)
        for day in selection.dates.dates
        if issue_date is None or day.value > issue_date
    ]
    if selected is None:
        return [day for day in coming_dates if day.score > 0 or is_marked_as_new(day)]
    scheduled_dates = {installment.due_date.value for installment in selection.installments}
    return [
        day
        for day in coming_dates
        if day.value != selected.value
        and (
            (day.score >= 0 and day.value not in scheduled_dates)
            or (is_marked_as_new(day) and not day.shares_label(selected))
        )
    ]


def _is_sum_of_money(amount: Candidate[int]) -> bool:
    match = amount.cell.match
    has_currency_mark = isinstance(match, AmountMatch) and match.has_currency_mark
    weights = load_weights()
    is_zero_total = (
        amount.value == 0
        and amount.score >= weights.payment.min_zero_total_score
        and not is_adjustment(amount)
    )
    is_plausible = is_zero_total or abs(amount.value) >= weights.amount.min_plausible_yen
    return is_plausible and (has_currency_mark or "," in amount.cell.text)
