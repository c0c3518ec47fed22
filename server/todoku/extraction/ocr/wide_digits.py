"""Restores the scores of full-width digits.

The model splits its probability between ２ and 2, so a clear full-width digit can score 0.5. Set
close together, the same digits look half-width, and their scores show only real doubt.
"""

import re
from collections.abc import Sequence
from dataclasses import replace
from difflib import SequenceMatcher

import numpy as np

from todoku.extraction.ocr.engine import OcrEngine, StripCharacter
from todoku.extraction.ocr.glyphs import CERTAIN_SCORE
from todoku.extraction.ocr.images import Image, get_box_slices
from todoku.extraction.ocr.normalization import normalize_character
from todoku.extraction.ocr.text_line import Box

# Digits with their separators and units, such as ８年１１月２日 or 12,400円.
NUMBER_RUN = re.compile(r"\D?(?:\d\D?)+")
# In text heights.
GLYPH_MARGIN = 0.06
MIN_FULL_WIDTH_PITCH = 0.75


def rescore_wide_digits(
    engine: OcrEngine, strip: Image, characters: Sequence[StripCharacter], boxes: Sequence[Box]
) -> list[StripCharacter]:
    """Return `characters`, with higher scores where a closely set reading agrees with them."""
    rescored = list(characters)
    for match in NUMBER_RUN.finditer("".join(character.text for character in characters)):
        span = slice(*match.span())
        has_doubt = any(
            item.text.isdecimal() and item.score < CERTAIN_SCORE for item in characters[span]
        )
        if has_doubt and _is_full_width(boxes[span]):
            second_reading = engine.recognize_strip(_remove_gaps(strip, boxes[span]))
            rescored[span] = _raise_agreeing_scores(characters[span], second_reading)
    return rescored


def _is_full_width(boxes: Sequence[Box]) -> bool:
    return (boxes[-1].right - boxes[0].left) / len(boxes) > MIN_FULL_WIDTH_PITCH * boxes[0].height


def _remove_gaps(strip: Image, boxes: Sequence[Box]) -> Image:
    is_kept = np.zeros(strip.shape[1], dtype=np.bool_)
    for box in boxes:
        _, columns = get_box_slices(box.add_margin(GLYPH_MARGIN * box.height, 0))
        is_kept[columns] = True
    return np.ascontiguousarray(strip[:, is_kept])


def _raise_agreeing_scores(
    first: Sequence[StripCharacter], second: Sequence[StripCharacter]
) -> list[StripCharacter]:
    first_texts, second_texts = (
        [normalize_character(item.text) for item in reading] for reading in (first, second)
    )
    rescored = list(first)
    for block in SequenceMatcher(a=first_texts, b=second_texts).get_matching_blocks():
        for offset in range(block.size):
            character = first[block.a + offset]
            score = max(character.score, second[block.b + offset].score)
            rescored[block.a + offset] = replace(character, score=score)
    return rescored
