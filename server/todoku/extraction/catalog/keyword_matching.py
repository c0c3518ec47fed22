"""Measure how strongly a letter shows a set of keywords."""

import re
from collections.abc import Collection

from todoku.extraction.catalog.glossary import load_glossary
from todoku.extraction.catalog.headings import Heading
from todoku.extraction.catalog.letter_text import LetterText
from todoku.extraction.ocr.text_line import TextLine

# Short words that differ by one character are often different words (転入届, moving in, and 転出届,
# moving out), so they tolerate a misread only where the OCR itself was unsure.
MIN_LENGTH_FOR_DOUBTFUL_MISREAD = 4
MIN_LENGTH_FOR_ANY_MISREAD = 7
DOUBTFUL_CHARACTER_SCORE = 0.85
HIRAGANA = re.compile("[ぁ-ん]")

LABEL_MENTION_WEIGHT = 0.3
PROSE_MENTION_WEIGHT = 0.15
MAX_BODY_EVIDENCE = 0.9


def contains_keyword(line: TextLine, keyword: str) -> bool:
    """Return whether `line` prints `keyword`, allowing one misread or dropped character."""
    text = line.text.replace(" ", "")
    if keyword in text:
        return True
    middle = len(keyword) // 2
    has_intact_half = keyword[:middle] in text or keyword[middle:] in text
    if not has_intact_half or _count_content_characters(keyword) < MIN_LENGTH_FOR_DOUBTFUL_MISREAD:
        return False
    return any(_matches_with_misread(line, keyword, index) for index in range(len(keyword)))


def _matches_with_misread(line: TextLine, keyword: str, misread_index: int) -> bool:
    prefix, suffix = keyword[:misread_index], keyword[misread_index + 1 :]
    if prefix not in line.text or suffix not in line.text:
        return False
    match = re.search(f"{re.escape(prefix)}(.?){re.escape(suffix)}", line.text)
    # A known word is not a misread: 納税証明書 (tax certificate) is not 納付証明書 (of payments).
    if match is None or match[0] in load_glossary():
        return False
    if _count_content_characters(keyword) >= MIN_LENGTH_FOR_ANY_MISREAD:
        return True
    return bool(match[1]) and line.get_span_score(*match.span(1)) < DOUBTFUL_CHARACTER_SCORE


def _count_content_characters(keyword: str) -> int:
    """Leave out hiragana, since many titles share endings such as のお知らせ (notice of)."""
    return len(HIRAGANA.sub("", keyword))


def find_heading(letter: LetterText, keywords: Collection[str]) -> Heading | None:
    """Return the most prominent heading that prints one of `keywords`."""
    for heading in letter.headings:
        if any(contains_keyword(line, keyword) for line in heading.lines for keyword in keywords):
            return heading
    return None


def measure_title_evidence(letter: LetterText, keywords: Collection[str]) -> float:
    heading = find_heading(letter, keywords)
    return heading.prominence if heading else 0.0


def measure_subject_evidence(letter: LetterText, keywords: Collection[str]) -> float:
    """Return from 0 to 1.9 how much the letter is about `keywords`.

    A heading counts most, then a label, table cell or opening sentence, then later prose.
    """
    printed_keywords = [keyword for keyword in keywords if keyword in letter.text]
    body_evidence = sum(
        PROSE_MENTION_WEIGHT if sentence in letter.later_sentences else LABEL_MENTION_WEIGHT
        for sentence in letter.sentences
        if any(keyword in sentence for keyword in printed_keywords)
    )
    return measure_title_evidence(letter, keywords) + min(body_evidence, MAX_BODY_EVIDENCE)


def count_keywords(letter: LetterText, keywords: Collection[str]) -> int:
    return sum(keyword in letter.text for keyword in keywords)
