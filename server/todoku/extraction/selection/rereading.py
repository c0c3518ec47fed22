"""Read the crop of each doubtful value again, and put a better reading in its place."""

from collections.abc import Callable, Iterable, Sequence
from dataclasses import dataclass, replace

from todoku.extraction.ocr.text_line import Box, TextLine
from todoku.extraction.selection.candidates import Candidate
from todoku.extraction.selection.cells import Cell, find_values
from todoku.extraction.selection.legibility import check_weekday, combine_scores, get_digit_score
from todoku.extraction.selection.weights import load_weights

RegionReader = Callable[[int, Box], Sequence[TextLine]]
"""Takes a page index and a box, and returns independent readings of that box."""


@dataclass(frozen=True)
class _Reading:
    text: str
    score: float


def reread_doubtful_values(
    paragraphs: Sequence[TextLine],
    candidates: Iterable[Candidate[object]],
    read_region: RegionReader,
) -> list[TextLine]:
    corrected_lines = {line: line for line in paragraphs}
    doubtful_cells = [
        candidate.cell
        for candidate in candidates
        if _is_doubtful(candidate) and not candidate.cell.is_wrapped
    ]
    # Replacing from right to left keeps the offsets of a line's other cells valid.
    for cell in sorted(doubtful_cells, key=lambda cell: cell.start, reverse=True):
        readings = read_region(cell.line.page_index, cell.page_box)
        if reading := _combine_readings(cell, readings):
            corrected_lines[cell.line] = _replace_cell(corrected_lines[cell.line], cell, reading)
    return list(corrected_lines.values())


def _is_doubtful(candidate: Candidate[object]) -> bool:
    score = get_digit_score(candidate.cell.line, candidate.cell.match)
    return score < load_weights().confidence.reread_ocr_score or check_weekday(candidate) is False


def _combine_readings(cell: Cell, lines: Sequence[TextLine]) -> _Reading | None:
    """Return the value on which the readings agree, if it confirms `cell` or is certain."""
    readings = [
        _Reading(line.text[match.start : match.end], score)
        for line in lines
        for match in find_values(line.text)
        if type(match) is type(cell.match)
        and (score := get_digit_score(line, match)) >= load_weights().confidence.min_reading_score
    ]
    distinct_digits = {_get_digits(reading.text) for reading in readings}
    if len(distinct_digits) != 1:
        return None
    score = combine_scores(reading.score for reading in readings)
    if distinct_digits == {_get_digits(cell.text)}:
        first_score = get_digit_score(cell.line, cell.match)
        return _Reading(readings[0].text, combine_scores([score, first_score]))
    is_certain = score >= load_weights().confidence.reread_ocr_score
    return _Reading(readings[0].text, score) if is_certain else None


def _get_digits(text: str) -> str:
    return "".join(filter(str.isnumeric, text))


def _replace_cell(line: TextLine, cell: Cell, reading: _Reading) -> TextLine:
    before, after = slice(cell.start), slice(cell.end, None)
    boxes, scores = (cell.page_box,) * len(reading.text), (reading.score,) * len(reading.text)
    return replace(
        line,
        text=line.text[before] + reading.text + line.text[after],
        character_boxes=line.character_boxes[before] + boxes + line.character_boxes[after],
        character_scores=line.character_scores[before] + scores + line.character_scores[after],
    )
