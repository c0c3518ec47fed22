"""Builds and inspects OCR output."""

from todoku.extraction.ocr.glyphs import Glyph, create_line
from todoku.extraction.ocr.text_line import Box

GLYPH_SIZE = 20


def create_text_line(text, x=0, y=0, size=GLYPH_SIZE):
    glyphs = [
        Glyph(character, Box(x + index * size, y, x + (index + 1) * size, y + size), score=1.0)
        for index, character in enumerate(text)
    ]
    return create_line(glyphs, page_index=0)


def get_texts(lines):
    return [line.text for line in lines]


def find_line(page, text):
    return next(line for line in page.lines if text in line.text)
