"""Find the first of a run of automatic deductions, such as twelve from a salary."""

from collections.abc import Sequence

from todoku.extraction.selection.candidates import Candidate
from todoku.extraction.selection.vocabulary import load_vocabulary
from todoku.extraction.selection.weights import load_weights

MIN_RUN_LENGTH = 3


def prefer_first_debit(
    amounts: Sequence[Candidate[int]], scheduled_amounts: Sequence[Candidate[int]]
) -> Sequence[Candidate[int]]:
    """Replace a run of debits, and every total that could include it, with the first debit."""
    min_yen = load_weights().amount.min_plausible_yen
    periodic = [
        amount
        for amount in amounts
        if amount.period_name and amount.value >= min_yen and amount.score >= 0
    ]
    run = max(scheduled_amounts, _select_run(periodic), key=len)
    if not run:
        return amounts

    run_cells = {amount.cell for amount in [*run, *periodic]}
    run_total = sum(amount.value for amount in run)
    current_bill_label = load_vocabulary().markers.current_bill_label
    others = [
        amount
        for amount in amounts
        if amount.cell not in run_cells
        and amount.value != run_total
        and (amount.value < run_total or amount.has_label(current_bill_label))
    ]
    return [run[0].raise_score_to(load_weights().amount.first_installment), *others]


def _select_run(periodic: Sequence[Candidate[int]]) -> list[Candidate[int]]:
    """A table may have several amounts for each period; the best label marks the debited ones."""
    if not periodic:
        return []
    best = max(periodic, key=lambda amount: amount.score)
    run = [amount for amount in periodic if amount.label_stem == best.label_stem]
    return run if len(run) >= MIN_RUN_LENGTH else []
