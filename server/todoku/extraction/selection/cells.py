"""Split paragraphs into cells: the dates, periods and amounts, and the text between them."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass

from todoku.extraction.layout.geometry import find_vertical_pages, is_same_row, to_reading_frame
from todoku.extraction.layout.paragraphs import is_prose
from todoku.extraction.ocr.text_line import Box, TextLine
from todoku.extraction.parsing.amounts import AmountMatch, find_amounts
from todoku.extraction.parsing.dates import DateMatch, find_dates
from todoku.extraction.parsing.periods import PeriodMatch, find_periods
from todoku.extraction.parsing.relative_days import RelativeDayMatch, find_relative_days

ValueMatch = DateMatch | PeriodMatch | RelativeDayMatch | AmountMatch

# Text that only decorates a value or fills an empty cell: symbols, 金 and 也 around a formal sum,
# 円 (yen), 税込 ("tax included") and まで ("until").
_FILLER = re.compile(r"([\W_0-9金也円ー一]|税込み?|まで)*")

# 1/2 or (1/2).
_PAGE_NUMBER = re.compile(r"\W*[1-9]/[1-9]\W*")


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
    def is_whole_line(self) -> bool:
        return self.text == self.line.text

    @property
    def is_wrapped(self) -> bool:
        """The span continues on a second line, so its box covers other text as well."""
        first, last = (
            to_reading_frame(self.line.character_boxes[index], self.line.is_vertical)
            for index in (self.start, self.end - 1)
        )
        return not is_same_row(first, last)

    @property
    def has_words(self) -> bool:
        return self.match is None and not _FILLER.fullmatch(self.text)


def split_into_cells(paragraphs: Sequence[TextLine]) -> list[Cell]:
    vertical_pages = find_vertical_pages(paragraphs)
    cells = [
        Cell(
            line=line,
            start=start,
            end=end,
            box=to_reading_frame(line.get_span_box(start, end), line.page_index in vertical_pages),
            match=match,
            is_in_prose=is_prose(line.text),
        )
        for line in paragraphs
        if not _is_page_number(line, paragraphs)
        for start, end, match in _split_at_values(line.text)
    ]
    # Filler beside a value would hide that value from the cells above and below it.
    return [cell for cell in cells if cell.match or cell.has_words or cell.is_whole_line]


def find_values(text: str) -> list[ValueMatch]:
    """Return the values in `text` from left to right. The digits of a date are not an amount."""
    values: list[ValueMatch] = []
    for find_matches in (find_periods, find_dates, find_relative_days, find_amounts):
        for match in find_matches(text):
            values.append(match)
            text = text[: match.start] + " " * (match.end - match.start) + text[match.end :]
    return sorted(values, key=lambda match: match.start)


def _is_page_number(line: TextLine, lines: Sequence[TextLine]) -> bool:
    """`1/2` in the first or last row of a page is not 2 January."""
    if not _PAGE_NUMBER.fullmatch(line.text):
        return False
    boxes = [other.box for other in lines if other.page_index == line.page_index]
    has_text_above = any(box.bottom < line.box.top for box in boxes)
    has_text_below = any(box.top > line.box.bottom for box in boxes)
    return not (has_text_above and has_text_below)


def _split_at_values(text: str) -> Iterator[tuple[int, int, ValueMatch | None]]:
    position = 0
    for match in find_values(text):
        if text[position : match.start].strip():
            yield position, match.start, None
        yield match.start, match.end, match
        position = match.end
    if text[position:].strip():
        yield position, len(text), None
