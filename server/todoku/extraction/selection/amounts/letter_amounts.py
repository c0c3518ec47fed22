"""Score every amount of a letter by its wording, its print and the arithmetic around it."""

from collections.abc import Sequence

from todoku.extraction.parsing.amounts import AmountMatch, find_barcode_amounts
from todoku.extraction.selection.candidates import Candidate, list_candidates
from todoku.extraction.selection.grid import Grid
from todoku.extraction.selection.scoring import score_candidate
from todoku.extraction.selection.vocabulary import load_vocabulary
from todoku.extraction.selection.weights import load_weights


def collect_amounts(grid: Grid, letter_text: str) -> list[Candidate[int]]:
    """Return a scored candidate for each amount cell. A credit has a negative value."""
    weights = load_weights().amount
    barcode_amounts = find_barcode_amounts(letter_text)
    matches = list_candidates(grid, AmountMatch)
    marked_values = {match.value.yen for match in matches if match.value.has_currency_mark}
    amounts = []
    for candidate in matches:
        match = candidate.value
        yen = -match.yen if match.is_negative else match.yen
        amount = score_candidate(candidate.replace_value(yen), load_vocabulary().amount)
        amounts.append(
            amount.add_score(
                _weigh_print(amount, match)
                + weights.named_by_period * bool(amount.period_name and not amount.label)
                + weights.barcode * (yen in barcode_amounts)
                + weights.only_amount * (marked_values == {yen})
            )
        )
    return amounts


def list_siblings(
    candidate: Candidate[int], amounts: Sequence[Candidate[int]]
) -> list[Candidate[int]]:
    """Return the amounts that share the label of `candidate`, itself included."""
    return [other for other in amounts if other.shares_label(candidate)]


def _weigh_print(candidate: Candidate[int], match: AmountMatch) -> float:
    weights = load_weights().amount
    is_headline = (
        candidate.context.is_large_print and match.has_currency_mark and not candidate.label
    )
    is_bare = match.yen > 0 and not match.has_currency_mark and "," not in candidate.cell.text
    return (
        weights.currency_mark * match.has_currency_mark
        + weights.bare_number * is_bare
        + weights.implausibly_small * (0 < match.yen < weights.min_plausible_yen)
        + weights.large_print * candidate.context.is_large_print
        + weights.unlabeled_headline * is_headline
    )
