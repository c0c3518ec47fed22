"""Finds the vertical rules that separate table cells."""

import cv2
import numpy as np

from todoku.extraction.ocr.images import Image, find_runs, get_box_slices, measure_darkness
from todoku.extraction.ocr.text_line import Box

# Unlike a stroke of a glyph, a rule continues this far above and below the text, in text heights.
RULE_OVERHANG = 0.25
MIN_RULE_DARKNESS = 0.06
# Strokes of closely set lines can blur together, but then they are faint between the lines.
MIN_RULE_UNIFORMITY = 0.45


def find_column_rules(gray: Image, text_box: Box) -> list[float]:
    """Return the x coordinate of each rule that crosses `text_box` from top to bottom."""
    height = text_box.height
    rows, columns = get_box_slices(text_box.add_margin(height / 2, RULE_OVERHANG * height))
    band = gray[rows, columns]
    if band.size == 0:
        return []
    darkness = measure_darkness(band, kernel_width=max(7, round(height / 2)), kernel_height=1)
    # Widening tolerates a slightly slanted rule.
    widened = np.sort(cv2.dilate(darkness, np.ones((1, 3), np.uint8)), axis=0)
    faintest, typical = widened[0], widened[len(widened) // 2]
    is_rule = (faintest > MIN_RULE_DARKNESS) & (faintest > MIN_RULE_UNIFORMITY * typical)
    positions = [columns.start + (start + end) / 2 for start, end in find_runs(is_rule)]
    return [x for x in positions if text_box.left <= x <= text_box.right]
