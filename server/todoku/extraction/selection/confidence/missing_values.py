"""Decide whether a letter should have had a deadline or an amount where none was selected."""

from todoku.extraction.result import AmountKind, DeadlineKind
from todoku.extraction.selection.priors import Priors
from todoku.extraction.selection.value_selection import ValueSelection
from todoku.extraction.selection.weights import load_weights


def is_deadline_missing(selection: ValueSelection, priors: Priors) -> bool:
    deadline, amount_kind = selection.deadline, selection.payment.kind
    is_bill = priors.deadline_kind is DeadlineKind.PAY
    if deadline.candidate or priors.is_suspected_scam:
        return False
    if deadline.arrival_period:
        return is_bill and deadline.arrival_period.kind is not DeadlineKind.PAY
    if amount_kind is AmountKind.DUE:
        return True
    # A bill that is debited, refunded or already paid needs no deadline.
    is_settled = is_bill and amount_kind is not AmountKind.NONE
    is_expected = priors.expects_deadline and not is_settled
    return is_expected or (_announces_deadline(selection) and not priors.is_information_only)


def is_amount_missing(selection: ValueSelection, priors: Priors) -> bool:
    if selection.payment.candidate or priors.is_suspected_scam:
        return False
    is_expected = priors.expects_amount or selection.deadline.kind is DeadlineKind.PAY
    is_usual = priors.amount_kind is not AmountKind.NONE and not selection.denies_payment
    return is_expected or (is_usual and _announces_amount(selection))


def _announces_deadline(selection: ValueSelection) -> bool:
    unread = selection.unread_values
    has_unused_label = unread.deadline_score >= load_weights().confidence.min_unused_label_score
    # A form leaves its due date blank for a reader who pays by direct debit.
    is_debited = selection.payment.kind is AmountKind.DIRECT_DEBIT
    return unread.has_timed_request or (has_unused_label and not is_debited)


def _announces_amount(selection: ValueSelection) -> bool:
    min_score = load_weights().confidence.min_unused_label_score
    has_unused_label = selection.unread_values.amount_score >= min_score
    return has_unused_label or any(amount.score > 0 for amount in selection.amounts)
