"""The only module that calls RapidOCR: text detection, and recognition of one strip of text."""

import re
import unicodedata
from collections.abc import Sequence
from dataclasses import dataclass, replace
from itertools import chain
from typing import Any

import cv2
import numpy as np
from numpy.typing import NDArray
from rapidocr import RapidOCR

from todoku.extraction.ocr.images import Image, Quad, find_runs, scale_image

STRIP_HEIGHT = 48
"""The height in pixels at which the recognition model reads."""

# The model emits one symbol every 8 pixels and needs two for a repeated character, so narrow
# print can lose one: 33,000 reads as 3,000. Such a strip is read again, stretched.
MIN_CHARACTER_PITCH = 15
MAX_NARROW_PITCH = 28
CROWDED_STRETCH = 1.6

MAX_TEXT_AREA_SHARE = 0.5
DETECTION_STRIDE = 32
RAPIDOCR_PARAMETERS = {
    "Global.log_level": "error",
    "Global.use_cls": False,
    "Global.use_preprocess_img": False,
    "Global.use_vertical_padding": False,
    "Global.return_word_box": True,
    # Workers scale by process. More threads only add spinning and contention for the same cores.
    "EngineConfig.onnxruntime.intra_op_num_threads": 1,
    "EngineConfig.onnxruntime.inter_op_num_threads": 1,
    # Callers choose the detection size, so the library must not resize.
    "Det.limit_type": "min",
    "Det.limit_side_len": DETECTION_STRIDE,
    # The defaults drop curved lines and lines that touch furigana. Scores filter out noise later.
    "Det.thresh": 0.2,
    "Det.box_thresh": 0.3,
    "Det.unclip_ratio": 1.4,
    # The default pads every strip to a width of 320, several times the width of a table cell.
    "Rec.rec_img_shape": [3, STRIP_HEIGHT, STRIP_HEIGHT],
}


@dataclass(frozen=True)
class StripCharacter:
    """A recognized character. `position` is its center, from 0 to 1 along the strip."""

    text: str
    score: float
    position: float
    follows_space: bool


class OcrEngine:
    """Runs the PP-OCRv6 models that RapidOCR bundles. They load on first use. Not thread-safe."""

    def __init__(self) -> None:
        cv2.setNumThreads(1)
        # The result type depends on the flags of each call, which the annotations cannot express.
        self._rapidocr: Any = RapidOCR(params=RAPIDOCR_PARAMETERS)

    def load_models(self) -> None:
        blank_image = np.full((STRIP_HEIGHT, STRIP_HEIGHT, 3), 255, np.uint8)
        self.detect_text(blank_image, scale=1)
        self.recognize_strip(blank_image)

    def detect_text(self, image: Image, scale: float) -> list[Quad]:
        """Search `image` at `scale`, and return each run of text in the pixels of `image`."""
        output = self._rapidocr(scale_image(image, scale), use_det=True, use_rec=False)
        if output.boxes is None:
            return []
        quads = [np.asarray(quad / scale, dtype=np.float32) for quad in output.boxes]
        # On an image without text, the model can return the whole frame.
        max_area = MAX_TEXT_AREA_SHARE * image.shape[0] * image.shape[1]
        return [quad for quad in quads if cv2.contourArea(quad) < max_area]

    def recognize_strip(self, strip: Image) -> list[StripCharacter]:
        """Read `strip` from left to right. The result holds no spaces."""
        characters = self._run_recognition(strip)
        is_crowded = _find_crowded_columns(characters, strip.shape[1])
        if not is_crowded.any():
            return characters
        stretched_characters = self._recognize_stretched(strip, is_crowded)
        return max(stretched_characters, characters, key=estimate_correct_count)

    def _recognize_stretched(
        self, strip: Image, is_crowded: NDArray[np.bool_]
    ) -> list[StripCharacter]:
        # Only the crowded columns are stretched: a stretched full-width digit can be read twice.
        stretched_x = np.cumsum(np.where(is_crowded, CROWDED_STRETCH, 1.0))
        source_x = np.interp(np.arange(stretched_x[-1]), stretched_x, np.arange(len(is_crowded)))
        map_x, map_y = np.meshgrid(
            source_x.astype(np.float32), np.arange(len(strip), dtype=np.float32)
        )
        characters = self._run_recognition(cv2.remap(strip, map_x, map_y, cv2.INTER_LINEAR))
        positions = np.linspace(0, 1, len(source_x))
        return [
            replace(
                item,
                position=float(np.interp(item.position, positions, source_x / len(is_crowded))),
            )
            for item in characters
        ]

    def _run_recognition(self, strip: Image) -> list[StripCharacter]:
        output = self._rapidocr(strip, use_det=False, use_rec=True)
        words = output.word_results[0]
        characters: list[StripCharacter] = []
        previous_step = None
        for (space, text), score, column in zip(
            re.findall(r"(\s*)(\S)", output.txts[0]),
            chain.from_iterable(words.char_confs),
            chain.from_iterable(words.word_cols),
            strict=True,
        ):
            # One glyph can give 5 and then ５ in the next column; the library merges only equals.
            symbol = unicodedata.normalize("NFKC", text)
            if previous_step != (symbol, column - 1):
                position = (column + 0.5) / words.line_txt_len
                characters.append(StripCharacter(text, score, position, bool(space)))
            previous_step = (symbol, column)
        return characters


def _find_crowded_columns(
    characters: Sequence[StripCharacter], strip_width: int
) -> NDArray[np.bool_]:
    """Mark the columns of each run of narrow characters in which three stand too close."""
    centers = np.array([character.position * strip_width for character in characters])
    is_crowded = np.zeros(strip_width, dtype=np.bool_)
    for start, end in find_runs(np.diff(centers) < MAX_NARROW_PITCH):
        run = centers[start : end + 1]
        if np.any(run[2:] - run[:-2] < 2 * MIN_CHARACTER_PITCH):
            left, right = run[0] - MIN_CHARACTER_PITCH, run[-1] + MIN_CHARACTER_PITCH
            is_crowded[max(0, round(left)) : round(right)] = True
    return is_crowded


def estimate_correct_count(characters: Sequence[StripCharacter]) -> int:
    return round(sum(character.score for character in characters))
