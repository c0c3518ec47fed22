"""Doubt the values of a letter that adjusts, replaces or redirects a payment or a date.

Such a letter prints the superseded value under the usual label, so a high score is not enough. A
value is doubted when the letter signals a complication, another value competes with it, and nothing
corroborates it.
"""

from todoku.extraction.japanese.wording import Wording
from todoku.extraction.result import AmountKind
from todoku.extraction.selection.confidence.competitors import (
    list_competing_amounts,
    list_competing_dates,
)
from todoku.extraction.selection.confidence.corroboration import (
    is_amount_corroborated,
    is_deadline_corroborated,
    is_kind_corroborated,
)
from todoku.extraction.selection.selected_fields import Doubt
from todoku.extraction.selection.value_selection import ValueSelection
from todoku.extraction.selection.vocabulary import KindSignal, load_vocabulary


def find_complication_doubts(selection: ValueSelection) -> set[Doubt]:
    rules = load_vocabulary().complications
    statements = [text for text in selection.statements if not rules.boilerplate.search(text)]

    def is_stated(wording: Wording) -> bool:
        return any(map(wording.search, statements))

    doubts = set()
    if any(map(is_stated, rules.amount_signals)) and _is_amount_ambiguous(selection):
        doubts.add(Doubt.AMOUNT_UNCERTAIN)
    if any(map(is_stated, rules.deadline_signals)) and _is_deadline_ambiguous(selection):
        doubts.add(Doubt.DEADLINE_UNCERTAIN)
    is_retried = selection.payment.kind is AmountKind.DIRECT_DEBIT and is_stated(rules.debit_retry)
    kind_signals = filter(is_stated, rules.kind_signals)
    if not is_retried and any(_is_kind_ambiguous(selection, signal) for signal in kind_signals):
        doubts.add(Doubt.AMOUNT_KIND_UNCERTAIN)
    return doubts


def _is_amount_ambiguous(selection: ValueSelection) -> bool:
    competitors = list_competing_amounts(selection)
    return bool(competitors) and not is_amount_corroborated(selection, competitors)


def _is_deadline_ambiguous(selection: ValueSelection) -> bool:
    competitors = list_competing_dates(selection)
    return bool(competitors) and not is_deadline_corroborated(selection, competitors)


def _is_kind_ambiguous(selection: ValueSelection, signal: KindSignal) -> bool:
    kind = selection.payment.kind
    if kind in signal.contradicted_kinds:
        return True
    return kind in signal.doubted_kinds and not is_kind_corroborated(selection)
