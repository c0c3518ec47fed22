"""Finds which way is up by reading a few lines both ways. EXIF tags are often wrong."""

from collections import Counter
from collections.abc import Sequence

import numpy as np

from todoku.extraction.ocr.engine import STRIP_HEIGHT, OcrEngine, StripCharacter
from todoku.extraction.ocr.glyphs import CERTAIN_SCORE
from todoku.extraction.ocr.images import Image, Quad, align_quad, get_quad_size, rotate_image
from todoku.extraction.ocr.strips import crop_strip, rotate_glyphs_upright, rotate_quad

# Resampling softens small print, so a scan or a screenshot that is already level is left alone.
MIN_SKEW_DEGREES = 0.4
MAX_SAMPLE_COUNT = 12
SAMPLE_WIDTH = 7 * STRIP_HEIGHT
# Votes are counts of confidently read characters.
DECISIVE_VOTE_MARGIN = 16
UPRIGHT_CHARACTER_COUNT = 7


def find_upright_degrees(engine: OcrEngine, image: Image, text_quads: Sequence[Quad]) -> float:
    """Return the counterclockwise rotation that makes `image` upright."""
    skew_degrees = _measure_skew(text_quads)
    aligned_quads = [align_quad(quad, skew_degrees) for quad in text_quads]
    return skew_degrees + 90 * _find_quarter_turns(engine, image, aligned_quads)


def _measure_skew(text_quads: Sequence[Quad]) -> float:
    """Return the rotation, of at most 45 degrees, that aligns the text with the axes."""
    # Multiplying angles by 4 makes rows and columns, which are 90 degrees apart, add up.
    direction = sum(
        max(get_quad_size(quad)) ** 2 * np.exp(4j * np.angle(complex(*(quad[1] - quad[0]))))
        for quad in text_quads
    )
    degrees = float(np.angle(direction, deg=True)) / 4
    return 0.0 if abs(degrees) < MIN_SKEW_DEGREES else degrees


def _find_quarter_turns(engine: OcrEngine, image: Image, text_quads: Sequence[Quad]) -> int:
    votes = Counter({0: 0, 1: 0})
    for quad in _select_samples(text_quads):
        quarter_turns, vote_count = _vote_on_turns(engine, image, quad)
        votes[quarter_turns] += vote_count
        (_, first_count), (_, second_count) = votes.most_common(2)
        if first_count - second_count >= DECISIVE_VOTE_MARGIN:
            break
    return votes.most_common(1)[0][0]


def _select_samples(text_quads: Sequence[Quad]) -> list[Quad]:
    """Return the longest lines that run in the page's main direction."""
    sizes = np.array([get_quad_size(quad) for quad in text_quads]).reshape(-1, 2)
    elongations = sizes[:, 0] - sizes[:, 1]
    order = np.argsort(-elongations if elongations.sum() >= 0 else elongations)
    return [text_quads[index] for index in order[:MAX_SAMPLE_COUNT]]


def _vote_on_turns(engine: OcrEngine, image: Image, quad: Quad) -> tuple[int, int]:
    """Return the quarter turns that make the text in `quad` upright, and the vote's weight."""
    width, height = get_quad_size(quad)
    quarter_turns = 1 if height > width else 0
    strip = crop_strip(image, rotate_quad(quad, quarter_turns))[:, :SAMPLE_WIDTH]
    characters = engine.recognize_strip(strip)
    margin = _count_certain(characters)
    # Digits such as 0, 8 and 6 also read upside down, but several Japanese characters do not.
    if (
        _count_certain([item for item in characters if not item.text.isascii()])
        < UPRIGHT_CHARACTER_COUNT
    ):
        flipped_strip = rotate_image(strip, 2)
        flipped_characters = engine.recognize_strip(flipped_strip)
        margin -= _count_certain(flipped_characters)
        if margin < 0:
            strip, characters, quarter_turns = flipped_strip, flipped_characters, quarter_turns + 2
    if _is_vertical_writing(engine, strip, characters):
        quarter_turns -= 1
    return quarter_turns % 4, abs(margin)


def _count_certain(characters: Sequence[StripCharacter]) -> int:
    return sum(character.score >= CERTAIN_SCORE for character in characters)


def _is_vertical_writing(
    engine: OcrEngine, strip: Image, characters: Sequence[StripCharacter]
) -> bool:
    """The model reads both a row and a column on its side; only a column survives rebuilding."""
    if len(characters) < 2:
        return False
    rebuilt_characters = engine.recognize_strip(rotate_glyphs_upright(strip, characters))
    texts = {character.text for character in characters}
    matches = [character for character in rebuilt_characters if character.text in texts]
    return _count_certain(matches) > len(characters) / 2
