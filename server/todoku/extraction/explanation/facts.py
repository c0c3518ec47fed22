"""Collect the facts that templates can name as placeholders.

The deadline and the amount are deliberately absent: the user can edit them, and stored text must
never contradict an edit.
"""

from collections.abc import Mapping, Sequence

from todoku.extraction.catalog.classification import Classification
from todoku.extraction.catalog.document_type import Trait
from todoku.extraction.catalog.keyword_matching import (
    LABEL_MENTION_WEIGHT,
    PROSE_MENTION_WEIGHT,
    measure_subject_evidence,
)
from todoku.extraction.catalog.keywords import Keywords
from todoku.extraction.catalog.letter_text import LetterText
from todoku.extraction.explanation import billing_facts, visit_facts
from todoku.extraction.explanation.dictionary import gloss_title
from todoku.extraction.explanation.payment_methods import find_payment_methods
from todoku.extraction.explanation.phone_numbers import find_inquiry_number
from todoku.extraction.explanation.required_items import find_required_items
from todoku.extraction.explanation.wording import load_subjects
from todoku.extraction.selection.selected_fields import ArrivalPeriod, SelectedFields

NUMBER_WORDS = ("one", "two", "three", "four", "five", "six", "seven", "eight", "nine", "ten")


def collect_facts(
    letter: LetterText, classification: Classification, fields: SelectedFields
) -> dict[str, str | int | None]:
    """Return every fact by name. One that the letter does not give is None."""
    fiscal_year = billing_facts.find_fiscal_year(letter)
    subjects = load_subjects()
    reception_hours = visit_facts.find_reception_hours(letter.lines)
    event_time = visit_facts.find_event_time(letter.lines, fields)
    return {
        "fiscal_year": fiscal_year,
        "income_year": fiscal_year - 1 if fiscal_year else None,
        "tax_year": billing_facts.find_tax_year(letter),
        "period": billing_facts.find_billing_period(letter),
        "kilowatt_hours": billing_facts.find_usage(letter, billing_facts.KILOWATT_HOURS),
        "cubic_meters": billing_facts.find_usage(letter, billing_facts.CUBIC_METERS),
        "installment_number": billing_facts.find_installment_number(letter),
        "installment_count": _format_count(sum(not row.paid for row in fields.installments)),
        "debt": _select_subject(letter, subjects.debts) or "charges",
        "service": _select_subject(letter, subjects.services) or "supply",
        "purchase": _select_subject(letter, subjects.purchases, LABEL_MENTION_WEIGHT),
        "payment_methods": _join_methods(find_payment_methods(letter.sentences)),
        "items": _join_phrases(find_required_items(letter.sentences), "and"),
        "place": visit_facts.find_place(letter.lines, visit_facts.VENUE_LABEL),
        "submission_place": visit_facts.find_place(letter.lines, visit_facts.SUBMISSION_LABEL),
        "reception_hours": None if reception_hours == event_time else reception_hours,
        "event_date": visit_facts.find_event_date(letter.lines, fields.deadline),
        "time": event_time,
        "phone": find_inquiry_number(letter.lines),
        "time_limit": _format_time_limit(fields.arrival_period),
        "title_gloss": _gloss_printed_title(classification),
        "urgency_reason": classification.urgency_reason,
        "warning_sign": _lower_first_letter(classification.warning_sign),
    }


def _select_subject(
    letter: LetterText, subjects: Mapping[str, Keywords], min_evidence: float = PROSE_MENTION_WEIGHT
) -> str | None:
    evidence = {name: measure_subject_evidence(letter, words) for name, words in subjects.items()}
    best_name = max(evidence, key=lambda name: evidence[name])
    return best_name if evidence[best_name] >= min_evidence else None


def _gloss_printed_title(classification: Classification) -> str | None:
    # The dictionary is loaded only for the letters that show a gloss.
    document_type = classification.document_type
    if document_type and Trait.TITLE_GLOSS not in document_type.traits:
        return None
    gloss = gloss_title(classification.printed_title or "")
    # A single word, such as "Notice", adds nothing.
    return gloss if gloss and "·" in gloss else None


def _lower_first_letter(text: str | None) -> str | None:
    return text and text[0].lower() + text[1:]


def _format_count(count: int) -> str | None:
    if count == 0:
        return None
    return NUMBER_WORDS[count - 1] if count <= len(NUMBER_WORDS) else str(count)


def _format_time_limit(period: ArrivalPeriod | None) -> str | None:
    if period is None:
        return None
    count = period.duration.count
    return f"{_format_count(count)} {period.duration.unit}{'' if count == 1 else 's'}"


def _join_methods(methods: Sequence[str]) -> str | None:
    """Share each preposition: `at a bank or a post office, or by card`."""
    nouns_by_preposition: dict[str, list[str]] = {}
    for method in methods:
        preposition, noun = method.split(" ", maxsplit=1)
        nouns_by_preposition.setdefault(preposition, []).append(noun)
    phrases = (
        f"{preposition} {_join_phrases(nouns, 'or')}"
        for preposition, nouns in nouns_by_preposition.items()
    )
    return ", or ".join(phrases) or None


def _join_phrases(phrases: Sequence[str], conjunction: str) -> str | None:
    if len(phrases) < 2:
        return phrases[0] if phrases else None
    return f"{', '.join(phrases[:-1])} {conjunction} {phrases[-1]}"
