"""Reads all the text of an upright page."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, replace
from functools import cached_property

import cv2

from todoku.extraction.ocr.column_numbers import correct_column_numbers
from todoku.extraction.ocr.digit_boxes import merge_date_boxes, merge_digit_boxes
from todoku.extraction.ocr.engine import OcrEngine
from todoku.extraction.ocr.glyphs import CERTAIN_SCORE, translate_line, transpose_line
from todoku.extraction.ocr.images import Image, Quad, convert_to_gray, get_quad_size
from todoku.extraction.ocr.lighting import remove_shadows
from todoku.extraction.ocr.line_reader import get_line_score, read_line
from todoku.extraction.ocr.normalization import correct_look_alikes
from todoku.extraction.ocr.reading_order import is_vertical_page, remove_furigana, sort_lines
from todoku.extraction.ocr.seals import Seal, separate_seals
from todoku.extraction.ocr.segmentation import join_lines, split_line
from todoku.extraction.ocr.text_line import TextLine

# Barcodes, logos and pictures are read as text with lower scores than this.
MIN_LINE_SCORE = 0.6
MIN_SEAL_LINE_SCORE = 0.8
# A digit or hiragana, or: settled, receipt, payment, deadline, amount, demand, final notice,
# seizure, urgent or important.
STATUS_STAMP_TEXT = re.compile(r"[\dぁ-ゖ]|済|領収|納|期限|額|督促|催告|差押|至急|重要")
# One Japanese letter, except those that fill a table's column: yen, year, month, day, Mr or Ms.
LONE_LETTER = re.compile("(?![円年月日様])[ぁ-ヺ一-鿿]")


@dataclass(frozen=True)
class PageText:
    """The assembled `lines`, and the detected runs that were and were not read with certainty."""

    lines: list[TextLine]
    legible_quads: list[Quad]
    illegible_quads: list[Quad]

    @cached_property
    def detected_length(self) -> float:
        return estimate_text_length(self.legible_quads + self.illegible_quads)

    @cached_property
    def legible_share(self) -> float:
        return estimate_text_length(self.legible_quads) / max(1, self.detected_length)


def read_page_text(
    engine: OcrEngine, page: Image, detection_scale: float, page_index: int
) -> PageText:
    clean_page, seals = separate_seals(page)
    clean_page = remove_shadows(clean_page)
    quads = engine.detect_text(clean_page, detection_scale)
    readings = [read_line(engine, clean_page, quad, page_index) for quad in quads]
    lines = [line for line in readings if line and get_line_score(line) >= MIN_LINE_SCORE]
    for seal in seals:
        lines = _apply_seal(engine, seal, lines, page_index)
    scored_quads = list(zip(quads, map(get_line_score, readings), strict=True))
    return PageText(
        lines=_assemble_lines(engine, clean_page, lines),
        legible_quads=[quad for quad, score in scored_quads if score >= CERTAIN_SCORE],
        illegible_quads=[quad for quad, score in scored_quads if score < CERTAIN_SCORE],
    )


def estimate_text_length(quads: Sequence[Quad]) -> float:
    """Return the number of square glyphs that would fill `quads`."""
    return sum(max(size) / max(1, min(size)) for size in map(get_quad_size, quads))


def _assemble_lines(
    engine: OcrEngine, page: Image, raw_lines: Sequence[TextLine]
) -> list[TextLine]:
    """Turn detected runs of text into cells, labels and prose, in reading order."""
    lines = remove_furigana(raw_lines)
    gray = convert_to_gray(page)
    cells = [cell for line in lines if not line.is_vertical for cell in split_line(gray, line)]
    rows = merge_digit_boxes(engine, gray, merge_date_boxes(engine, gray, cells))
    columns = [correct_column_numbers(engine, page, line) for line in lines if line.is_vertical]
    # A lone glyph can belong to a row or to a column. The page's main direction has priority.
    if is_vertical_page(lines):
        lines = _join_rows(gray, _join_columns(gray, rows + columns))
    else:
        lines = _join_columns(gray, _join_rows(gray, rows + columns))
    return sort_lines([replace(line, text=correct_look_alikes(line.text)) for line in lines])


def _apply_seal(
    engine: OcrEngine, seal: Seal, lines: list[TextLine], page_index: int
) -> list[TextLine]:
    """Keep the text of a status stamp. A name seal only repeats the sender, out of order."""
    if seal.erased_ink is None:
        seal_lines = [
            line for line in lines if all(map(seal.box.contains_center, line.character_boxes))
        ]
        # A single line can be one large glyph of a red title.
        is_name_seal = len(seal_lines) > 1 and not _is_status_stamp(seal_lines)
        return [line for line in lines if line not in seal_lines] if is_name_seal else lines
    quads = engine.detect_text(seal.erased_ink, scale=1)
    readings = [read_line(engine, seal.erased_ink, quad, page_index) for quad in quads]
    seal_lines = [
        translate_line(line, seal.box.left, seal.box.top)
        for line in readings
        if line and get_line_score(line) >= MIN_SEAL_LINE_SCORE
    ]
    return lines + seal_lines if _is_status_stamp(seal_lines) else lines


def _is_status_stamp(lines: Sequence[TextLine]) -> bool:
    return any(STATUS_STAMP_TEXT.search(line.text) for line in lines)


def _join_rows(gray: Image, lines: Sequence[TextLine]) -> list[TextLine]:
    rows = join_lines(gray, [line for line in lines if not line.is_vertical])
    return rows + [line for line in lines if line.is_vertical]


def _join_columns(gray: Image, lines: Sequence[TextLine]) -> list[TextLine]:
    rows, parts = [], []
    for line in lines:
        if line.is_vertical or LONE_LETTER.fullmatch(line.text):
            parts.append(transpose_line(line))
        else:
            rows.append(line)
    columns = [transpose_line(line) for line in join_lines(cv2.transpose(gray), parts)]
    return rows + [replace(line, is_vertical=len(line.text) > 1) for line in columns]
