import re

import numpy as np
import pytest

from tests.support.photos import curl_page, load_page, project_page
from tests.support.text_lines import create_text_line, find_line, get_texts
from todoku.extraction.ocr.glyphs import create_line, get_glyphs, transpose_line
from todoku.extraction.ocr.page import OcrPage
from todoku.extraction.redaction import encode_pages, redact_pages

# 個人番号 (individual number) and マイナンバー are the two names of My Number.
LABELED_LAYOUTS = {
    "one run": [("個人番号:123456789018", 0, 0)],
    "groups": [("マイナンバー1234 5678 9018", 0, 0)],
    "hyphens": [("個人番号1234-5678-9018", 0, 0)],
    "sentence": [("あなたの個人番号は123456789018です。", 0, 0)],
    "wrapped sentence": [("あなたの個人番号は次のとおりです。", 0, 0), ("1234 5678 9018", 0, 40)],
    "cells": [("個人番号", 0, 0), ("1234", 200, 0), ("5678", 320, 0), ("9018", 440, 0)],
    "boxes": [
        ("個人番号", 0, 0),
        *((digit, 200 + 40 * index, 0) for index, digit in enumerate("123456789018")),
    ],
    "column": [("個人番号", 80, 0), ("123456789018", 0, 40), ("246802468024", 0, 300)],
    "label on two lines": [("個人", 0, 0), ("番号", 0, 24), ("123456789018", 100, 12)],
    "label spanning rows": [
        ("個人番号", 0, 30),
        ("123456789018", 200, 0),
        ("246802468024", 200, 200),
    ],
    "shared field": [("個人番号又は法人番号", 0, 0), ("123456789018", 300, 0)],
    "misread label": [("個人番弓", 0, 0), ("123456789018", 200, 0)],
    "truncated label": [("人番号123456789018", 0, 0)],
    "wrapped number": [("あなたの個人番号は1234 5678", 0, 0), ("9018です。", 0, 30)],
    "label after": [("1234 5678 9018(マイナンバー)", 0, 0)],
    "label below": [("1234 5678 9018", 0, 0), ("個人番号", 80, 30)],
    "dropped digit": [("個人番号1234 567 9018", 0, 0)],
    "misread digit": [("個人番号1234 5678 9O18", 0, 0)],
    "English": [("Individual Number 1234 5678 9018", 0, 0)],
}
OTHER_LAYOUTS = {
    "no label": [("123456789018", 0, 0)],
    "customer number below the field": [("個人番号", 0, 0), ("お客様番号123456789018", 0, 40)],
    "next column": [("個人番号", 0, 0), ("整理番号", 380, 0), ("123456789018", 300, 40)],
    "letter about the card": [("マイナンバーカード交付通知書", 0, 0), ("123456789018", 0, 40)],
    "helpline": [("マイナンバー総合窓口0120-95-0178", 0, 0)],
    "mobile number": [("個人番号", 0, 0), ("090-1234-5678", 0, 40)],
    "corporate number": [("個人番号又は法人番号1234567890123", 0, 0)],
    "corporate number in groups": [("個人番号又は法人番号1 2345 6789 0123", 0, 0)],
    "amounts": [("個人番号", 0, 0), ("120,000 340,000", 0, 40)],
    "payment code far below": [("マイナンバーの記入は不要です", 0, 0), ("123456789018", 0, 400)],
}


def create_page(layout):
    lines = [create_text_line(text, x, y) for text, x, y in layout]
    return OcrPage(0, np.full((500, 800, 3), 255, np.uint8), lines)


def get_digits(page):
    return re.sub(r"\D", "", "".join(get_texts(page.lines)))


@pytest.fixture(scope="module", params=[0, 30], ids=["flat", "curled"])
def photographed_page(request, read_photo):
    page = curl_page(load_page("my-number"), amplitude=request.param)
    return read_photo(project_page(page, [(60, 200), (950, 230), (970, 980), (30, 960)]))


@pytest.mark.parametrize("layout", LABELED_LAYOUTS.values(), ids=LABELED_LAYOUTS)
def test_labeled_number_leaves_the_text(layout):
    (page,) = redact_pages([create_page(layout)])

    assert get_digits(page) == ""


@pytest.mark.parametrize("layout", OTHER_LAYOUTS.values(), ids=OTHER_LAYOUTS)
def test_other_numbers_are_kept(layout):
    original = create_page(layout)

    (page,) = redact_pages([original])

    assert (page.lines, page.image.min()) == (original.lines, 255)


def test_row_number_beside_my_number_is_kept():
    layout = [("個人番号", 140, 0), ("7", 0, 40), ("1234 5678 9018", 60, 40)]

    assert get_digits(redact_pages([create_page(layout)])[0]) == "7"


def test_unlabeled_repeat_on_another_page_is_redacted():
    pages = [create_page([("個人番号123456789018", 0, 0)]), create_page([("1234 5678 9018", 0, 0)])]

    assert redact_pages(pages)[1].lines == []


def test_number_in_vertical_writing_is_redacted():
    glyphs = get_glyphs(transpose_line(create_text_line("個人番号一二三四五六七八九〇一八")))
    page = OcrPage(0, create_page([]).image, [create_line(glyphs, 0, is_vertical=True)])

    assert get_texts(redact_pages([page])[0].lines) == ["個人番号"]


def test_stored_page_shows_every_number_but_my_number(page_reader, photographed_page):
    (stored_page,) = encode_pages(redact_pages([photographed_page]))

    (page,) = page_reader.read_pages([stored_page.jpeg])

    assert get_digits(page) == "".join(["555566667777", "300030003000", "400040004000", "52300"])


def test_rereading_cannot_bring_the_number_back(page_reader, photographed_page):
    box = find_line(photographed_page, "246802468024").box
    (page,) = redact_pages([photographed_page])

    readings = page_reader.reread_region(page, box)

    assert not re.search(r"\d\d", "".join(get_texts(readings)))
