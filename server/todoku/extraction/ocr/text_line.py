"""Recognized text and its position on the upright page."""

from collections.abc import Iterable
from dataclasses import dataclass


@dataclass(frozen=True)
class Box:
    """An axis-aligned rectangle, in pixels on the upright page."""

    left: float
    top: float
    right: float
    bottom: float

    @property
    def width(self) -> float:
        return self.right - self.left

    @property
    def height(self) -> float:
        return self.bottom - self.top

    @property
    def center_x(self) -> float:
        return (self.left + self.right) / 2

    @property
    def center_y(self) -> float:
        return (self.top + self.bottom) / 2

    def add_margin(self, margin_x: float, margin_y: float) -> "Box":
        return Box(
            self.left - margin_x, self.top - margin_y, self.right + margin_x, self.bottom + margin_y
        )

    def transpose(self) -> "Box":
        return Box(self.top, self.left, self.bottom, self.right)

    def contains_center(self, other: "Box") -> bool:
        return (
            self.left <= other.center_x <= self.right and self.top <= other.center_y <= self.bottom
        )


def merge_boxes(boxes: Iterable[Box]) -> Box:
    """Return the smallest box that contains all of `boxes`."""
    box_list = list(boxes)
    return Box(
        left=min(box.left for box in box_list),
        top=min(box.top for box in box_list),
        right=max(box.right for box in box_list),
        bottom=max(box.bottom for box in box_list),
    )


@dataclass(frozen=True)
class TextLine:
    """One run of text. Each character of `text` has one box and one score from 0 to 1."""

    page_index: int
    text: str
    box: Box
    character_boxes: tuple[Box, ...]
    character_scores: tuple[float, ...]
    is_vertical: bool = False

    def get_span_box(self, start: int, end: int) -> Box:
        return merge_boxes(self.character_boxes[start:end])

    def get_span_score(self, start: int, end: int) -> float:
        """Return the score of the least certain character in `text[start:end]`."""
        return min(self.character_scores[start:end])
