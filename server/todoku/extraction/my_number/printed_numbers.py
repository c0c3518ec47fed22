"""Finds long numbers, whether printed in one run, in groups or one digit to a box."""

import re
from collections.abc import Sequence
from dataclasses import dataclass

from todoku.extraction.ocr.glyphs import is_same_row
from todoku.extraction.ocr.text_line import Box, TextLine, merge_boxes

# In text heights.
MAX_GROUP_GAP = 4.0
# O and l are misread digits, and kanji digits serve vertical writing.
# A part of an amount or a date (12,000 or 8.6.30) is no group.
DIGIT_GROUP = re.compile(
    r"(?<!\d)(?<!\d[,./])\d+(?:[OoIl]\d*)*+(?![,./]?\d|[年月日円])|[〇一二三四五六七八九]{4,}"
)
GROUP_SEPARATOR = re.compile(r"[ \-・|]*")


@dataclass(frozen=True)
class DigitGroup:
    line: TextLine
    start: int
    end: int

    @property
    def digits(self) -> str:
        return self.line.text[self.start : self.end]

    @property
    def box(self) -> Box:
        return self.line.get_span_box(self.start, self.end)


@dataclass(frozen=True)
class PrintedNumber:
    """Digit groups that follow each other in a row, in one line or in several cells."""

    groups: tuple[DigitGroup, ...]

    @property
    def digits(self) -> str:
        return "".join(group.digits for group in self.groups)

    @property
    def digit_boxes(self) -> list[Box]:
        return [
            box
            for group in self.groups
            for box in group.line.character_boxes[group.start : group.end]
        ]

    @property
    def box(self) -> Box:
        return merge_boxes(self.digit_boxes)

    @property
    def group_lengths(self) -> list[int]:
        return [len(group.digits) for group in self.groups]


def find_printed_numbers(lines: Sequence[TextLine]) -> list[PrintedNumber]:
    groups = [
        DigitGroup(line, *match.span())
        for line in lines
        for match in DIGIT_GROUP.finditer(line.text)
    ]
    chains: list[list[DigitGroup]] = []
    for group in sorted(groups, key=lambda group: group.box.left):
        chain = next((chain for chain in chains if _is_next_group(chain[-1], group)), None)
        if chain is None:
            chains.append([group])
        else:
            chain.append(group)
    return [PrintedNumber(tuple(chain)) for chain in chains]


def _is_next_group(previous: DigitGroup, group: DigitGroup) -> bool:
    if previous.line is group.line:
        return bool(GROUP_SEPARATOR.fullmatch(group.line.text[previous.end : group.start]))
    separator = previous.line.text[previous.end :] + group.line.text[: group.start]
    return (
        bool(GROUP_SEPARATOR.fullmatch(separator))
        and is_same_row(previous.line.box, group.line.box)
        and group.box.left - previous.box.right < MAX_GROUP_GAP * group.box.height
    )
