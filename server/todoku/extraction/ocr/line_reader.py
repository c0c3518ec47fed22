"""Turns one detected run of text into a line with a box and a score for each character."""

import numpy as np

from todoku.extraction.ocr.engine import OcrEngine, get_mean_score
from todoku.extraction.ocr.images import Image, Quad, get_quad_size
from todoku.extraction.ocr.normalization import normalize_character
from todoku.extraction.ocr.strips import crop_strip, rotate_quad
from todoku.extraction.ocr.text_line import Box, TextLine, merge_boxes


def read_lines(engine: OcrEngine, image: Image, quad: Quad, page_index: int) -> list[TextLine]:
    width, height = get_quad_size(quad)
    is_vertical = height > 1.7 * width
    quad = rotate_quad(quad, int(is_vertical))
    characters = engine.recognize_strip(crop_strip(image, quad))
    if get_mean_score(characters) < 0.6:
        return []
    positions = np.array([character.position for character in characters])
    edges = [0, *(positions[1:] + positions[:-1]) / 2, 1]
    text, boxes, scores = "", [], []
    for index, character in enumerate(characters):
        points = np.array(
            [
                quad[start] + (quad[end] - quad[start]) * edge
                for start, end in ((0, 1), (3, 2))
                for edge in edges[index : index + 2]
            ]
        )
        for normalized in normalize_character(character.text):
            text += normalized
            boxes.append(Box(*points.min(axis=0).tolist(), *points.max(axis=0).tolist()))
            scores.append(character.score)
    if not text:
        return []
    return [TextLine(page_index, text, merge_boxes(boxes), tuple(boxes), tuple(scores), is_vertical)]
