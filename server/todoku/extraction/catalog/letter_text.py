"""The views of a letter's text that classification and explanation search."""

import re
from collections.abc import Sequence
from dataclasses import dataclass

from todoku.extraction.catalog.headings import Heading, find_headings
from todoku.extraction.layout.paragraphs import is_prose, join_paragraphs
from todoku.extraction.ocr.text_line import TextLine

# Text up to and including a full stop.
SENTENCE = re.compile(r"[^。]+。?")
OPENING_SENTENCE_COUNT = 2


@dataclass(frozen=True)
class LetterText:
    lines: Sequence[TextLine]
    headings: Sequence[Heading]
    sentences: Sequence[str]
    """Sentences and table cells, without spaces or line wraps."""
    later_sentences: frozenset[str]
    """The prose after the greeting and the sentence that states the letter's subject."""
    text: str
    """`sentences`, one a line."""


def build_letter_text(lines: Sequence[TextLine]) -> LetterText:
    sentences = [
        sentence
        for paragraph in join_paragraphs(lines)
        for sentence in SENTENCE.findall(paragraph.text.replace(" ", ""))
    ]
    prose = [sentence for sentence in sentences if is_prose(sentence) or sentence.endswith("。")]
    later_sentences = frozenset(prose[OPENING_SENTENCE_COUNT:])
    return LetterText(lines, find_headings(lines), sentences, later_sentences, "\n".join(sentences))
