"""The only module that calls RapidOCR: text detection, and recognition of one strip of text."""

from collections.abc import Sequence
from dataclasses import dataclass
from statistics import fmean
from typing import Any

import cv2
import numpy as np
from rapidocr import RapidOCR

from todoku.extraction.ocr.images import Image, Quad, scale_image

STRIP_HEIGHT = 48
"""The height in pixels at which the recognition model reads."""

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
    "EngineConfig.onnxruntime.enable_cpu_mem_arena": True,
    # Callers choose the detection size, so the library must not resize.
    "Det.limit_type": "min",
    "Det.limit_side_len": DETECTION_STRIDE,
    # The default pads every strip to a width of 320, several times the width of a table cell.
    "Rec.rec_img_shape": [3, STRIP_HEIGHT, STRIP_HEIGHT],
}


@dataclass(frozen=True)
class StripCharacter:
    """A recognized character. `position` is its center, from 0 to 1 along the strip."""

    text: str
    score: float
    position: float


def get_mean_score(characters: Sequence[StripCharacter]) -> float:
    return fmean(character.score for character in characters) if characters else 0.0


class OcrEngine:
    """Runs the PP-OCRv6 models that RapidOCR bundles. They load on first use. Not thread-safe."""

    def __init__(self) -> None:
        cv2.setNumThreads(1)
        # The result type depends on the flags of each call, which the annotations cannot express.
        self._rapidocr: Any = RapidOCR(params=RAPIDOCR_PARAMETERS)

    def detect_text(self, image: Image, scale: float) -> list[Quad]:
        """Search `image` at `scale`, and return each run of text in the pixels of `image`."""
        output = self._rapidocr(scale_image(image, scale), use_det=True, use_rec=False)
        if output.boxes is None:
            return []
        return [np.asarray(quad / scale, dtype=np.float32) for quad in output.boxes]

    def recognize_strip(self, strip: Image) -> list[StripCharacter]:
        """Read `strip` from left to right. Spaces are omitted; positions show the gaps."""
        words = self._rapidocr(strip, use_det=False, use_rec=True).word_results[0]
        if not words.words:
            return []
        return [
            StripCharacter(text, score, (column + 0.5) / words.line_txt_len)
            for word in zip(words.words, words.char_confs, words.word_cols, strict=True)
            for text, score, column in zip(*word, strict=True)
        ]
