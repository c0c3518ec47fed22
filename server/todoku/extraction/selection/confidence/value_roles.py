"""Recognize the role of a value in a revision, by the words around it."""

from datetime import date

from todoku.extraction.selection.candidates import Candidate
from todoku.extraction.selection.vocabulary import load_vocabulary


def is_labeled_as_net(amount: Candidate[int]) -> bool:
    return amount.has_label(load_vocabulary().complications.net_amount_label)


def is_adjustment(amount: Candidate[int]) -> bool:
    return amount.value < 0 or amount.has_label(load_vocabulary().complications.adjustment_label)


def is_marked_as_new(day: Candidate[date]) -> bool:
    rules = load_vocabulary().complications
    return (
        day.has_label(rules.new_date_label)
        or rules.new_date_prefix.occurs_in(day.context.text_before)
        or rules.new_date_phrase.occurs_in(day.context.text_after)
    )
