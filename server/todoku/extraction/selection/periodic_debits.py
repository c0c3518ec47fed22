"""Find the first of a run of automatic deductions, such as twelve from a salary."""

from collections.abc import Sequence

from todoku.extraction.selection.candidates import Candidate
from todoku.extraction.selection.vocabulary import load_vocabulary
from todoku.extraction.selection.weights import load_weights

MIN_RUN_LENGTH = 3


def prefer_first_debit(amounts: Sequence[Candidate[int]]) -> Sequence[Candidate[int]]:
    """Replace a run of amounts named by month or installment, and its sum, with its first one."""
    markers = load_vocabulary().markers
    periodic = [
        amount
        for amount in amounts
        if amount.value >= load_weights().amount.min_plausible_yen
        and amount.score >= 0
        and (amount.has_label(markers.billing_month) or amount.has_label(markers.installment_name))
    ]
    if len(periodic) < MIN_RUN_LENGTH:
        return amounts

    # A table may have several amounts for each period; the best label marks the debited ones.
    best = max(periodic, key=lambda amount: amount.score)
    run = [amount for amount in periodic if amount.label_stem == best.label_stem]
    if len(run) < MIN_RUN_LENGTH:
        return amounts
    run_total = sum(amount.value for amount in run)
    others = [amount for amount in amounts if amount not in periodic and amount.value != run_total]
    return [run[0].raise_score_to(load_weights().amount.first_installment), *others]
