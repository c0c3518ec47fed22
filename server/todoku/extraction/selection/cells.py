"""Split paragraphs into cells: the dates, periods and amounts, and the text between them."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass

from todoku.extraction.ocr.text_line import Box, TextLine
from todoku.extraction.parsing.amounts import AmountMatch, find_amounts
from todoku.extraction.parsing.dates import DateMatch, find_dates
from todoku.extraction.parsing.periods import PeriodMatch, find_periods
from todoku.extraction.selection.geometry import find_vertical_pages, to_reading_frame
from todoku.extraction.selection.paragraphs import is_prose

ValueMatch = DateMatch | PeriodMatch | AmountMatch

# Text that only decorates a value or fills an empty cell: symbols, 金 and 也 around a formal sum,
# 円 (yen), 税込 ("tax included") and まで ("until").
_FILLER = re.compile(r"([\W_0-9金也円ー一]|税込み?|まで)*")


@dataclass(frozen=True, eq=False)
class Cell:
    """The span `start:end` of a paragraph."""

    line: TextLine
    start: int
    end: int
    box: Box
    """In the reading frame, where text always runs to the right."""
    match: ValueMatch | None
    is_in_prose: bool

    @property
    def text(self) -> str:
        return self.line.text[self.start : self.end]

    @property
    def page_box(self) -> Box:
        return self.line.get_span_box(self.start, self.end)

    @property
    def has_words(self) -> bool:
        return self.match is None and not _FILLER.fullmatch(self.text)


def split_into_cells(paragraphs: Sequence[TextLine]) -> list[Cell]:
    vertical_pages = find_vertical_pages(paragraphs)
    return [
        Cell(
            line=line,
            start=start,
            end=end,
            box=to_reading_frame(line.get_span_box(start, end), line.page_index in vertical_pages),
            match=match,
            is_in_prose=is_prose(line.text),
        )
        for line in paragraphs
        for start, end, match in _split_at_values(line.text)
    ]


def find_values(text: str) -> list[ValueMatch]:
    """Return the values in `text` from left to right. The digits of a date are not an amount."""
    values: list[ValueMatch] = []
    for find_matches in (find_periods, find_dates, find_amounts):
        for match in find_matches(text):
            values.append(match)
            text = text[: match.start] + " " * (match.end - match.start) + text[match.end :]
    return sorted(values, key=lambda match: match.start)


def _split_at_values(text: str) -> Iterator[tuple[int, int, ValueMatch | None]]:
    position = 0
    for match in find_values(text):
        if text[position : match.start].strip():
            yield position, match.start, None
        yield match.start, match.end, match
        position = match.end
    if text[position:].strip():
        yield position, len(text), None
