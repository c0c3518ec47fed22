"""Reads the two-digit numbers that vertical writing sets side by side in one cell.

In a column the model can miss the second digit, turning day 31 into day 3.
"""

from itertools import groupby

from todoku.extraction.ocr.engine import OcrEngine
from todoku.extraction.ocr.glyphs import Glyph, create_line, get_glyphs
from todoku.extraction.ocr.images import Image, get_box_corners
from todoku.extraction.ocr.line_reader import get_line_score, read_quad
from todoku.extraction.ocr.text_line import TextLine, merge_boxes

MIN_ROW_SCORE = 0.9
# In column widths.
MAX_CELL_HEIGHT = 1.3
CROP_MARGIN = 0.15


def correct_column_numbers(engine: OcrEngine, page: Image, column: TextLine) -> TextLine:
    glyphs: list[Glyph] = []
    for is_number, group in groupby(get_glyphs(column), key=lambda glyph: glyph.text.isdecimal()):
        run = list(group)
        glyphs += _read_as_row(engine, page, run, column.page_index) if is_number else run
    return create_line(glyphs, column.page_index, is_vertical=True)


def _read_as_row(
    engine: OcrEngine, page: Image, digits: list[Glyph], page_index: int
) -> list[Glyph]:
    cell = merge_boxes(digit.box for digit in digits)
    if cell.height > MAX_CELL_HEIGHT * cell.width:
        return digits
    margin = CROP_MARGIN * cell.width
    row = read_quad(
        engine,
        page,
        get_box_corners(cell.add_margin(margin, margin)),
        page_index,
        is_vertical=False,
    )
    if row is None or get_line_score(row) < MIN_ROW_SCORE:
        return digits
    return get_glyphs(row) if row.text.isdecimal() and len(row.text) >= len(digits) else digits
