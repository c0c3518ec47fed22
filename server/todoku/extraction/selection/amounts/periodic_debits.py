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
    min_total = sum(amount.value for amount in run[:MIN_RUN_LENGTH])
    current_bill_label = load_vocabulary().markers.current_bill_label
    others = [
        amount
        for amount in amounts
        if amount.cell not in run_cells
        and amount.value != run_total
        and (amount.value < min_total or amount.has_label(current_bill_label))
    ]
    score = load_weights().amount.first_installment
    return [*(amount.raise_score_to(score) for amount in _list_possible_firsts(run)), *others]


def _list_possible_firsts(run: Sequence[Candidate[int]]) -> list[Candidate[int]]:
    """A run that changes midway was revised, so its next debit may be the first changed one."""
    changed = [amount for amount in run[:-1] if amount.value != run[0].value]
    is_revised = bool(changed) and run[1].value == run[0].value
    return [changed[0], run[0]] if is_revised else [run[0]]


def _select_run(periodic: Sequence[Candidate[int]]) -> list[Candidate[int]]:
    """A table may have several amounts for each period; the best label marks the debited ones."""
    if not periodic:
        return []
    best = max(periodic, key=lambda amount: amount.score)
    run = [amount for amount in periodic if amount.label_stem == best.label_stem]
    return run if len(run) >= MIN_RUN_LENGTH else []
