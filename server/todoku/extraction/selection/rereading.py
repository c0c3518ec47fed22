"""Read the crop of each doubtful value again, and put a better reading in its place."""

from collections.abc import Callable, Iterable, Sequence
from dataclasses import replace

from todoku.extraction.ocr.text_line import Box, TextLine
from todoku.extraction.selection.candidates import Candidate
from todoku.extraction.selection.cells import Cell, ValueMatch, find_values
from todoku.extraction.selection.legibility import check_weekday, get_digit_score
from todoku.extraction.selection.weights import load_weights

RegionReader = Callable[[int, Box], Sequence[TextLine]]
"""Takes a page index and a box, and returns independent readings of that box."""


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
        if best := _choose_reading(cell, readings):
            corrected_lines[cell.line] = _replace_cell(corrected_lines[cell.line], cell, *best)
    return list(corrected_lines.values())


def _is_doubtful(candidate: Candidate[object]) -> bool:
    score = get_digit_score(candidate.cell.line, candidate.cell.match)
    return score < load_weights().confidence.reread_ocr_score or check_weekday(candidate) is False


def _choose_reading(cell: Cell, readings: Sequence[TextLine]) -> tuple[TextLine, ValueMatch] | None:
    """Return a certain reading with the type of `cell`, unless another certain one differs."""
    certain_readings = [
        (reading, match)
        for reading in readings
        for match in find_values(reading.text)
        if type(match) is type(cell.match)
        and get_digit_score(reading, match) >= load_weights().confidence.reread_ocr_score
    ]
    distinct_digits = {
        "".join(filter(str.isnumeric, reading.text[match.start : match.end]))
        for reading, match in certain_readings
    }
    return certain_readings[0] if len(distinct_digits) == 1 else None


def _replace_cell(line: TextLine, cell: Cell, reading: TextLine, match: ValueMatch) -> TextLine:
    before, after, value = slice(cell.start), slice(cell.end, None), slice(match.start, match.end)
    boxes = (cell.page_box,) * len(reading.text[value])
    scores = reading.character_scores[value]
    return replace(
        line,
        text=line.text[before] + reading.text[value] + line.text[after],
        character_boxes=line.character_boxes[before] + boxes + line.character_boxes[after],
        character_scores=line.character_scores[before] + scores + line.character_scores[after],
    )
