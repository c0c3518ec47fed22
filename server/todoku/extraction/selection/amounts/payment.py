"""Select the amount together with its kind, because each is evidence for the other."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, replace

from todoku.extraction.result import AmountKind
from todoku.extraction.selection.amounts.letter_amounts import list_siblings
from todoku.extraction.selection.amounts.periodic_debits import prefer_first_debit
from todoku.extraction.selection.candidates import Candidate, rank_candidates
from todoku.extraction.selection.priors import Priors
from todoku.extraction.selection.weights import load_weights

MONEY_KINDS = (AmountKind.DUE, AmountKind.DIRECT_DEBIT, AmountKind.REFUND, AmountKind.PAID)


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
    kind_scores: Mapping[AmountKind, float],
    priors: Priors,
) -> PaymentChoice:
    if any(total.value < 0 for total in _list_nonpositive_totals(amounts)):
        # Whatever shows that this is a bill also shows that its negative total is a refund.
        bill_score = max(kind_scores[kind] for kind in MONEY_KINDS)
        kind_scores = {**kind_scores, AmountKind.REFUND: bill_score}
    if max(AmountKind, key=lambda kind: kind_scores[kind]) is AmountKind.DIRECT_DEBIT:
        amounts = prefer_first_debit(amounts, scheduled_amounts)
    elif scheduled_amounts:
        first_amount = scheduled_amounts[0].raise_score_to(load_weights().amount.first_installment)
        amounts = [first_amount, *amounts]

    no_payment = _Hypothesis(None, AmountKind.NONE, _score_no_payment(amounts, kind_scores, priors))
    hypotheses = [no_payment] + [
        _Hypothesis(candidate, kind, candidate.score + kind_scores[kind])
        for kind in MONEY_KINDS
        for candidate in rank_candidates(_list_candidates(amounts, kind))
    ]
    best = max(hypotheses, key=lambda hypothesis: hypothesis.score)
    other_amount_scores = [other.score for other in hypotheses if other.yen != best.yen]
    return PaymentChoice(
        candidate=best.candidate,
        kind=best.kind,
        amount_margin=best.score - max(other_amount_scores, default=0),
        kind_margin=_measure_kind_margin(best, hypotheses, kind_scores),
    )


def _measure_kind_margin(
    best: _Hypothesis, hypotheses: Sequence[_Hypothesis], kind_scores: Mapping[AmountKind, float]
) -> float:
    other_kind_scores = [other.score for other in hypotheses if other.kind is not best.kind]
    margin = best.score - max(other_kind_scores, default=0)
    if best.candidate is None:
        return margin
    # A well labeled amount can win although the letter as a whole speaks for another kind.
    rival_score = max(kind_scores[kind] for kind in MONEY_KINDS if kind is not best.kind)
    deficit = rival_score - kind_scores[best.kind]
    return min(margin, load_weights().payment.tolerated_statement_deficit - deficit)


def _score_no_payment(
    amounts: Sequence[Candidate[int]], kind_scores: Mapping[AmountKind, float], priors: Priors
) -> float:
    weights = load_weights().payment
    threshold = weights.threshold_if_expected if priors.expects_amount else weights.threshold
    zero_bill_scores = [
        total.score + kind_scores[AmountKind.DUE]
        for total in _list_nonpositive_totals(amounts)
        if total.value == 0
    ]
    return max([threshold + kind_scores[AmountKind.NONE], *zero_bill_scores])


def _list_nonpositive_totals(amounts: Sequence[Candidate[int]]) -> list[Candidate[int]]:
    """A bill that comes to zero or less asks for nothing, whatever its items are."""
    return [
        amount
        for amount in amounts
        if amount.value <= 0
        and amount.allows_kind(AmountKind.DUE)
        and not _is_labeled_as_refund(amount)
        and amount.score >= load_weights().payment.min_zero_total_score
        and all(other.value <= 0 for other in list_siblings(amount, amounts))
    ]


def _list_candidates(amounts: Sequence[Candidate[int]], kind: AmountKind) -> list[Candidate[int]]:
    """Return the amounts that can be of `kind`, scored as that kind."""
    specific_label = load_weights().payment.specific_label
    min_score = _score_zero_refund(amounts) if kind is AmountKind.REFUND else 0
    return [
        amount.add_score(specific_label) if amount.kinds == (kind,) else amount
        for amount in map(_resolve_sign, amounts)
        if amount.value > 0
        and amount.score > 0
        and amount.score >= min_score
        and amount.allows_kind(kind)
    ]


def _score_zero_refund(amounts: Sequence[Candidate[int]]) -> float:
    """A refund printed as zero rules out each amount with a weaker label, such as "overpaid"."""
    scores = (
        amount.score
        for amount in filter(_is_labeled_as_refund, amounts)
        if amount.value == 0 and not any(other.value for other in list_siblings(amount, amounts))
    )
    return max([0, *scores])


def _resolve_sign(amount: Candidate[int]) -> Candidate[int]:
    """A minus sign reverses the direction: a negative bill is a refund, and vice versa."""
    if amount.value >= 0:
        return amount
    kind = AmountKind.DUE if _is_labeled_as_refund(amount) else AmountKind.REFUND
    return replace(amount, value=-amount.value, kinds=(kind,))


def _is_labeled_as_refund(amount: Candidate[int]) -> bool:
    return amount.kinds[:1] == (AmountKind.REFUND,)
