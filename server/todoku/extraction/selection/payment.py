"""Select the amount together with its kind, because each is evidence for the other."""

import math
from collections.abc import Mapping, Sequence
from dataclasses import dataclass, replace

from todoku.extraction.result import AmountKind
from todoku.extraction.selection.candidates import Candidate, rank_candidates
from todoku.extraction.selection.letter_amounts import list_siblings
from todoku.extraction.selection.periodic_debits import prefer_first_debit
from todoku.extraction.selection.priors import Priors
from todoku.extraction.selection.weights import load_weights

_MONEY_KINDS = (AmountKind.DUE, AmountKind.DIRECT_DEBIT, AmountKind.REFUND, AmountKind.PAID)


@dataclass(frozen=True)
class PaymentChoice:
    candidate: Candidate[int] | None
    kind: AmountKind
    amount_margin: float
    """The lead over the best answer with another amount, which may be "no amount"."""
    kind_margin: float
    """The lead over the best answer with another kind."""


@dataclass(frozen=True)
class _Hypothesis:
    candidate: Candidate[int] | None
    kind: AmountKind
    score: float

    @property
    def yen(self) -> int | None:
        return self.candidate.value if self.candidate else None


def select_payment(
    amounts: Sequence[Candidate[int]],
    scheduled_amounts: Sequence[Candidate[int]],
    statement_scores: Mapping[AmountKind, float],
    priors: Priors,
) -> PaymentChoice:
    kind_scores = {
        kind: statement_scores[kind] + _weigh_prior(kind, statement_scores[kind], priors)
        for kind in AmountKind
    }
    if max(kind_scores, key=kind_scores.__getitem__) is AmountKind.DIRECT_DEBIT:
        amounts = prefer_first_debit(amounts, scheduled_amounts)
    elif scheduled_amounts:
        first_amount = scheduled_amounts[0].raise_score_to(load_weights().amount.first_installment)
        amounts = [first_amount, *amounts]
    no_payment_score = max(
        _get_threshold(priors) + kind_scores[AmountKind.NONE],
        _score_zero_bill(amounts) + kind_scores[AmountKind.DUE],
    )
    hypotheses = [_Hypothesis(None, AmountKind.NONE, no_payment_score)] + [
        _Hypothesis(candidate, kind, candidate.score + kind_scores[kind])
        for kind in _MONEY_KINDS
        for candidate in rank_candidates(_list_candidates(amounts, kind))
    ]
    best = max(hypotheses, key=lambda hypothesis: hypothesis.score)
    other_amount_scores = [other.score for other in hypotheses if other.yen != best.yen]
    other_kind_scores = [other.score for other in hypotheses if other.kind is not best.kind]
    # A well labeled amount can win although the letter as a whole speaks for another kind.
    rival_kind_score = max(kind_scores[kind] for kind in _MONEY_KINDS if kind is not best.kind)
    statement_margin = (
        kind_scores[best.kind]
        - rival_kind_score
        + load_weights().payment.tolerated_statement_deficit
    )
    kind_margin = best.score - max(other_kind_scores, default=0)
    return PaymentChoice(
        candidate=best.candidate,
        kind=best.kind,
        amount_margin=best.score - max(other_amount_scores, default=0),
        kind_margin=min(kind_margin, statement_margin) if best.candidate else kind_margin,
    )


def _get_threshold(priors: Priors) -> float:
    weights = load_weights().payment
    return weights.threshold_if_expected if priors.expects_amount else weights.threshold


def _score_zero_bill(amounts: Sequence[Candidate[int]]) -> float:
    """A bill that comes to zero asks for nothing, whatever its items are."""
    zero_scores = (
        amount.score
        for amount in amounts
        if amount.value == 0
        and amount.allows_kind(AmountKind.DUE)
        and amount.score >= load_weights().payment.threshold
        and not any(other.value for other in list_siblings(amount, amounts))
    )
    return max(zero_scores, default=-math.inf)


def _list_candidates(amounts: Sequence[Candidate[int]], kind: AmountKind) -> list[Candidate[int]]:
    """Return the amounts that can be of `kind`, scored as that kind."""
    if kind is AmountKind.REFUND:
        amounts = [_convert_credit_to_refund(amount) for amount in amounts]
    specific_label = load_weights().payment.specific_label
    return [
        amount.add_score(specific_label) if amount.kinds == (kind,) else amount
        for amount in amounts
        if amount.value > 0 and amount.score > 0 and amount.allows_kind(kind)
    ]


def _convert_credit_to_refund(amount: Candidate[int]) -> Candidate[int]:
    """A negative total on a bill is money that the reader gets back."""
    if amount.value >= 0:
        return amount
    return replace(amount, value=-amount.value, kinds=(AmountKind.REFUND,))


def _weigh_prior(kind: AmountKind, statement_score: float, priors: Priors) -> float:
    weights = load_weights().payment
    weight = weights.usual_kind_if_broad if priors.is_broad else weights.usual_kind
    # Any bill can be paid either way, so a statement in the letter nearly cancels the type's lead.
    if statement_score > 0 and {kind, priors.amount_kind} == {
        AmountKind.DUE,
        AmountKind.DIRECT_DEBIT,
    }:
        return weight + weights.other_payment_method
    if not priors.is_recognized or kind is not priors.amount_kind:
        return 0
    if kind is AmountKind.NONE:
        return (
            weights.information_only if priors.is_information_only else weights.usually_no_payment
        )
    return weight
