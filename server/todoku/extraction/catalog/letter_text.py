"""The views of a letter's text that classification and explanation search."""

import re
from collections.abc import Sequence
from dataclasses import dataclass

from todoku.extraction.catalog.headings import Heading, find_headings
from todoku.extraction.ocr.text_line import TextLine
from todoku.extraction.selection.paragraphs import join_paragraphs

# Text up to and including a full stop.
SENTENCE = re.compile(r"[^。]+。?")


@dataclass(frozen=True)
class LetterText:
    lines: Sequence[TextLine]
    headings: Sequence[Heading]
    sentences: Sequence[str]
    """Sentences and table cells, without spaces or line wraps."""
    text: str
    """`sentences`, one a line."""


def build_letter_text(lines: Sequence[TextLine]) -> LetterText:
    sentences = [
        sentence
        for paragraph in join_paragraphs(lines)
        for sentence in SENTENCE.findall(paragraph.text.replace(" ", ""))
    ]
    return LetterText(lines, find_headings(lines), sentences, "\n".join(sentences))
