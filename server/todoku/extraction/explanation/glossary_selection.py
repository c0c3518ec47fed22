"""Choose the printed terms that a reader most needs explained."""

import re
from collections.abc import Iterable, Iterator, Mapping, Sequence
from itertools import islice

from todoku.extraction.catalog.glossary import (
    Condition,
    GlossaryEntry,
    format_reading,
    load_glossary,
)
from todoku.extraction.explanation.dictionary import capitalize_first_letter, find_dictionary_words
from todoku.extraction.explanation.glossary_candidates import find_candidates
from todoku.extraction.explanation.glossary_ranking import score_candidate
from todoku.extraction.layout.paragraphs import join_paragraphs
from todoku.extraction.ocr.text_line import TextLine
from todoku.extraction.result import AmountKind, Category, ExtractedTerm
from todoku.extraction.selection.selected_fields import SelectedFields

MIN_TERM_COUNT = 3
MAX_TERM_COUNT = 8
# A term with a lower score is shown only to reach MIN_TERM_COUNT.
MIN_USEFUL_SCORE = 3.0
DICTIONARY_CONTEXT = "This is the word's usual dictionary meaning. It may differ in this letter."
SCAM_CONTEXT = "Scams borrow words like this from real letters, so it proves nothing here."

# The glossary lists terms without the polite prefixes お and ご.
_POLITE_PREFIX = re.compile("^[おご]")
# Two or more kanji or katakana that do not start with a numeral, as 十月 (October) does.
_NOUN = re.compile("(?![〇一二三四五六七八九十])[一-龯ァ-ヶー]{2,}")
# Endings that add little meaning: amount, document and day. 未納額 is 未納 (unpaid) plus 額.
_WEAK_SUFFIX = re.compile("(?<=..)(?:金額|額|書|日)$")


def select_glossary(
    lines: Sequence[TextLine],
    category: Category,
    key_terms: Mapping[str, str],
    *,
    printed_title: str | None,
    selected_fields: SelectedFields,
    is_suspected_scam: bool,
) -> list[ExtractedTerm]:
    """Return the terms to explain, most important first.

    `key_terms` maps glossary terms to why they matter in this type of document. A suspected scam
    ignores them, since they describe the genuine letter that it imitates.
    """
    title = printed_title or ""
    key_contexts = {} if is_suspected_scam else _resolve_key_terms(key_terms)
    key_headwords = {entry.headword for entry in key_contexts}
    candidates = find_candidates(
        join_paragraphs(lines), category, selected_fields.amount_kind, is_suspected_scam
    )
    scores = {
        candidate.entry: score_candidate(
            candidate,
            title,
            selected_fields.source_regions,
            is_key_term=candidate.entry.headword in key_headwords,
        )
        for candidate in candidates
    }
    terms = [
        _create_term(entry, _choose_context(entry, key_contexts, is_suspected_scam))
        for entry in _choose_entries(scores)
    ]
    terms = _fill_from_dictionary(terms, [title], MAX_TERM_COUNT)
    return _fill_from_dictionary(terms, (line.text for line in lines), MIN_TERM_COUNT)


def find_key_term_entries(key_term: str) -> list[GlossaryEntry]:
    glossary = load_glossary()
    return glossary.get(key_term) or glossary.get(_POLITE_PREFIX.sub("", key_term), [])


def _resolve_key_terms(key_terms: Mapping[str, str]) -> dict[GlossaryEntry, str]:
    return {
        entry: context
        for key_term, context in key_terms.items()
        for entry in find_key_term_entries(key_term)
    }


def _choose_entries(scores: Mapping[GlossaryEntry, float]) -> list[GlossaryEntry]:
    entries: list[GlossaryEntry] = []
    for entry, score in sorted(scores.items(), key=lambda item: -item[1]):
        is_needed = score >= MIN_USEFUL_SCORE or len(entries) < MIN_TERM_COUNT
        if is_needed and not any(_is_near_duplicate(entry, other) for other in entries):
            entries.append(entry)
    return entries[:MAX_TERM_COUNT]


def _is_near_duplicate(entry: GlossaryEntry, chosen_entry: GlossaryEntry) -> bool:
    """A synonym or part of a chosen term adds little, such as 督促 (demand) after 督促状."""
    return (
        entry.headword == chosen_entry.headword
        or entry.meaning == chosen_entry.meaning
        or _WEAK_SUFFIX.sub("", entry.spelling) in chosen_entry.spelling
    )


def _create_term(entry: GlossaryEntry, context: str) -> ExtractedTerm:
    return ExtractedTerm(
        term_ja=entry.spelling,
        reading=format_reading(entry.kana),
        meaning_en=capitalize_first_letter(entry.meaning),
        context_en=context,
    )


def _choose_context(
    entry: GlossaryEntry, key_contexts: Mapping[GlossaryEntry, str], is_suspected_scam: bool
) -> str:
    # An ordinary sentence could tell the reader how to pay.
    if is_suspected_scam and Condition.SCAM not in entry.conditions:
        return SCAM_CONTEXT
    # A sentence written for this letter's amount kind is more exact than one for the whole type.
    if entry.conditions.isdisjoint(AmountKind):
        for key_entry, context in key_contexts.items():
            # The sentence fits other spellings of its term, but not always a synonym.
            if (key_entry.headword, key_entry.kana) == (entry.headword, entry.kana):
                return context
    return entry.context


def _fill_from_dictionary(
    terms: list[ExtractedTerm], texts: Iterable[str], term_count: int
) -> list[ExtractedTerm]:
    dictionary_terms = _find_dictionary_terms(texts, [term.term_ja for term in terms])
    return [*terms, *islice(dictionary_terms, max(term_count - len(terms), 0))]


def _find_dictionary_terms(texts: Iterable[str], spellings: list[str]) -> Iterator[ExtractedTerm]:
    """Yield the words of `texts` that are not part of one of `spellings`, each once."""
    seen_spellings = set(spellings)
    for text in texts:
        for word in find_dictionary_words(text):
            if _NOUN.fullmatch(word.text) and not any(word.text in seen for seen in seen_spellings):
                seen_spellings.add(word.text)
                yield ExtractedTerm(
                    term_ja=word.text,
                    reading=format_reading(word.kana),
                    meaning_en=capitalize_first_letter(word.meaning),
                    context_en=DICTIONARY_CONTEXT,
                )
