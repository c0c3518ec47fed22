"""Find the lines that are printed as a title, from their size, position and form."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import groupby
from statistics import fmean, median

from todoku.extraction.layout.geometry import is_same_row
from todoku.extraction.layout.paragraphs import is_prose
from todoku.extraction.ocr.text_line import Box, TextLine, merge_boxes

# Two kanji or kana in a row: 通知
JAPANESE_WORD = re.compile(r"[一-鿿ぁ-んァ-ヶ]{2}")
# How titles end (document, letter, slip, certificate, report, notice, guide, about, request,
# newsletter, statement, call, message), before an optional remark in brackets:
# 督促状, 申告について(お願い)
TITLE_ENDING = re.compile(
    r"(書|状|票|証|届|知らせ|通知|予告|案内|ついて|願い?|だより|便り?|明細|募集"
    r"|連絡|の件)[】」)]?([(【].*)?\W*$"
)
# An addressee, a sender, an amount or a date, which are often as large as the title:
# 山田様, 青葉電力株式会社, 青葉市長, 3,200円, 6月30日(火)
NOT_A_TITLE = re.compile(
    r"(様|殿|各位|御中)$|^〒|株式会社|有限会社|^.{1,6}[市区町村]長.{0,6}$|\d円.{0,5}$|\d日(\(.\))?(まで)?$"
)
# A full stop, a long clause after a comma, a greeting (拝啓), an enclosure (添付) or a list marker.
BODY_TEXT = re.compile(r"。|^[拝謹]啓|^添付|[ぁ-ん]、.{15}|^[・※□☑✓①-⑳]")
# A stamp or a year on a line of its own: 重要 (important), 親展 (confidential), 至急 (urgent),
# 転送不要 (do not forward), 料金後納郵便 (postage paid), 再発行 (reissued), 令和8年度
STAMP = re.compile(
    r"^(\W|(重要|大切)(なお知らせ|なご案内)?|親展|至急|転送不要|料金[後別]納|郵便|はがき|再発行|(令和)?\d+年[度分]?)+$"
)

MIN_TITLE_LENGTH = 4
MAX_SLOGAN_LENGTH = 26
MIN_MEAN_CHARACTER_SCORE = 0.75
MAX_TITLE_LENGTH = 60
# A line this many times the size of the body text gets the full size score.
TITLE_SIZE_RATIO = 1.6
SIZE_WEIGHT = 0.5
POSITION_WEIGHT = 0.2
TITLE_ENDING_WEIGHT = 0.3
NON_TITLE_FACTOR = 0.4
LATER_PAGE_FACTOR = 0.7
MIN_TITLE_SCORE = 0.2
MIN_PROMINENCE = 0.6
# In line heights.
MAX_WRAP_GAP = 1.1
MAX_WRAP_SIZE_RATIO = 1.25


@dataclass(frozen=True)
class Heading:
    lines: tuple[TextLine, ...]
    """Two lines for a title that wraps."""
    prominence: float
    """From `MIN_PROMINENCE` to 1, relative to the letter's most prominent heading."""

    @property
    def text(self) -> str:
        return "".join(line.text for line in self.lines)


def find_headings(lines: Sequence[TextLine]) -> list[Heading]:
    """Return the headings among `lines`, the most prominent first."""
    scored_lines: list[tuple[float, TextLine]] = []
    for page_order, (_, page_lines) in enumerate(groupby(lines, lambda line: line.page_index)):
        page_factor = LATER_PAGE_FACTOR if page_order else 1.0
        scored_lines += [(score * page_factor, line) for score, line in _score_page([*page_lines])]
    top_score = max((score for score, _ in scored_lines), default=0.0)
    if top_score < MIN_TITLE_SCORE:
        return []
    headings = [
        Heading(_collect_title_lines(line, lines), score / top_score)
        for score, line in scored_lines
        if score / top_score >= MIN_PROMINENCE
    ]
    return sorted(headings, key=lambda heading: -heading.prominence)


def _collect_title_lines(line: TextLine, lines: Sequence[TextLine]) -> tuple[TextLine, ...]:
    """Prepend the first half of a title that wraps or has a wide space in it."""
    if line.is_vertical or not TITLE_ENDING.search(line.text):
        return (line,)
    for other in reversed(lines):
        if (
            other.page_index == line.page_index
            and _directly_precedes(other.box, line.box)
            and _has_title_form(other)
            and not TITLE_ENDING.search(other.text)
        ):
            return other, line
    return (line,)


def _directly_precedes(first: Box, second: Box) -> bool:
    size, larger_size = sorted((first.height, second.height))
    if larger_size > MAX_WRAP_SIZE_RATIO * size:
        return False
    max_gap = MAX_WRAP_GAP * size
    if is_same_row(first, second):
        return first.center_x < second.left < first.right + max_gap
    is_above = first.center_y < second.top < first.bottom + max_gap
    return is_above and first.left < second.center_x and second.left < first.right


def _score_page(lines: Sequence[TextLine]) -> list[tuple[float, TextLine]]:
    body_size = median(_get_font_size(line) for line in lines for _ in line.text)
    text_area = merge_boxes(line.box for line in lines)
    return [
        (_score_line(line, body_size, text_area), line)
        for line in lines
        if JAPANESE_WORD.search(line.text) and len(line.text) <= MAX_TITLE_LENGTH
    ]


def _score_line(line: TextLine, body_size: float, text_area: Box) -> float:
    size_score = (_get_font_size(line) / body_size - 1) / (TITLE_SIZE_RATIO - 1)
    score = (
        SIZE_WEIGHT * min(size_score, 1.0)
        + POSITION_WEIGHT * (1 - _get_reading_position(line, text_area))
        + TITLE_ENDING_WEIGHT * bool(TITLE_ENDING.search(line.text))
    )
    return score if _has_title_form(line) else score * NON_TITLE_FACTOR


def _has_title_form(line: TextLine) -> bool:
    # A seal is read as a few large, uncertain characters.
    is_fragment = len(line.text) < MIN_TITLE_LENGTH
    is_uncertain = fmean(line.character_scores) < MIN_MEAN_CHARACTER_SCORE
    is_sentence = is_prose(line.text) and len(line.text) > MAX_SLOGAN_LENGTH
    if (is_fragment or is_uncertain or is_sentence) and not TITLE_ENDING.search(line.text):
        return False
    return not any(pattern.search(line.text) for pattern in (NOT_A_TITLE, BODY_TEXT, STAMP))


def _get_font_size(line: TextLine) -> float:
    return line.box.width if line.is_vertical else line.box.height


def _get_reading_position(line: TextLine, text_area: Box) -> float:
    """Return 0 at the start of the page and 1 at its end. Vertical text starts at the right."""
    if line.is_vertical:
        return (text_area.right - line.box.right) / text_area.width
    return (line.box.top - text_area.top) / text_area.height
