"""Removes the sentences of a model's text that could contradict an edit or mislead the reader."""

import re
import unicodedata

MONTH = (
    r"(?:Jan(?:uary)?|Feb(?:ruary)?|Mar(?:ch)?|Apr(?:il)?|May|June?|July?|Aug(?:ust)?|"
    r"Sep(?:t|tember)?|Oct(?:ober)?|Nov(?:ember)?|Dec(?:ember)?)"
)
DATE = re.compile(
    rf"""
    \d (?:st|nd|rd|th)? \s (?:of\s)? {MONTH} \b    # 30 June, 30th of June
    | \b {MONTH} \.? \s (?:the\s)? \d\d? (?!\d)    # June 30
    | \b (?:end|last\sday) \s of \s {MONTH} \b     # the end of June
    | (?:by|on|before|until) \s the \s \d\d? (?:st|nd|rd|th)
    | \b \d{{4}} [-.] \d\d? [-.] \d\d? \b          # 2026-06-30
    | \d \. \d\d? \. \d | \d / \d                  # R8.6.30, 30/6
    | 月 \s? \d+ \s? 日                            # 6月30日
    """,
    re.VERBOSE,
)
# ¥3,200, JPY 3200, 3,200 yen, 3万円 or a bare 3,200.
AMOUNT = re.compile(
    r"(?:¥|JPY) ?\d|(?:\d|hundred|thousand|million)[ -]?(?:yen|JPY)|[\d万千]円|\d,\d{3}", re.I
)
# A web or e-mail address, or a telephone or account number.
CONTACT = re.compile(r"[\w.@-]+\.(?:[a-z]{2,}|[A-Z]{2,})\b|\d[\d ()-]{5,}\d", re.ASCII)
SENTENCE_BOUNDARY = re.compile(r"(?<=[.!?])\s+(?=[A-Z])")


def is_printed(text: str, letter_text: str) -> bool:
    characters = _strip_punctuation(text)
    return bool(characters) and characters in _strip_punctuation(letter_text)


def filter_sentences(text: str, letter_text: str) -> str:
    """Keep the sentences with no date, no amount and no contact that `letter_text` lacks."""
    sentences = SENTENCE_BOUNDARY.split(unicodedata.normalize("NFKC", text))
    return " ".join(
        sentence
        for sentence in sentences
        if not DATE.search(sentence)
        and not AMOUNT.search(sentence)
        and all(is_printed(contact, letter_text) for contact in CONTACT.findall(sentence))
    )


def _strip_punctuation(text: str) -> str:
    return re.sub(r"\W", "", unicodedata.normalize("NFKC", text)).lower()
