"""Weigh how a letter's money moves, by what the letter says and by its type."""

from collections.abc import Sequence

from todoku.extraction.result import AmountKind
from todoku.extraction.selection.priors import Priors
from todoku.extraction.selection.vocabulary import load_vocabulary
from todoku.extraction.selection.weights import load_weights

_BILL_KINDS = {AmountKind.DUE, AmountKind.DIRECT_DEBIT}


def score_amount_kinds(statements: Sequence[str], priors: Priors) -> dict[AmountKind, float]:
    scores = score_statements(statements)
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


def score_statements(statements: Sequence[str]) -> dict[AmountKind, float]:
    """Return the evidence for each amount kind. A rule counts once, however often it matches."""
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
