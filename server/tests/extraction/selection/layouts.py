"""Build OCR lines from a text layout, in which `|` separates the cells of a table row."""

from datetime import date

from todoku.extraction.ocr.normalization import normalize_character
from todoku.extraction.ocr.text_line import Box, TextLine, merge_boxes
from todoku.extraction.result import AmountKind, DeadlineKind
from todoku.extraction.selection.field_selection import select_fields
from todoku.extraction.selection.priors import Priors

SCAN_DATE = date(2027, 1, 8)
CHARACTER_SIZE = 20
ROW_HEIGHT = 40
COLUMN_WIDTH = 320

NO_PRIORS = Priors(is_broad=True)
UNKNOWN_TYPE = Priors(is_recognized=False)
BILL = Priors(DeadlineKind.PAY, AmountKind.DUE, expects_deadline=True, expects_amount=True)
FORM = Priors(DeadlineKind.SUBMIT, expects_deadline=True)
REFUND_NOTICE = Priors(amount_kind=AmountKind.REFUND, expects_amount=True)
RECEIPT = Priors(amount_kind=AmountKind.PAID, expects_amount=True, is_information_only=True)
INFORMATION = Priors(is_information_only=True)


def normalize_text(text):
    return "".join(normalize_character(character) or " " for character in text)


def create_line(text, left=0, top=0, page_index=0, score=0.99):
    text = normalize_text(text)
    lefts = range(left, left + len(text) * CHARACTER_SIZE, CHARACTER_SIZE)
    boxes = tuple(Box(x, top, x + CHARACTER_SIZE, top + CHARACTER_SIZE) for x in lefts)
    return TextLine(page_index, text, merge_boxes(boxes), boxes, (score,) * len(text))


def create_lines(*pages, score=0.99):
    return [
        create_line(
            text.strip(), column_index * COLUMN_WIDTH, row_index * ROW_HEIGHT, page_index, score
        )
        for page_index, page in enumerate(pages)
        for row_index, row in enumerate(page.strip().splitlines())
        for column_index, text in enumerate(row.split("|"))
        if text.strip()
    ]


def select_from_lines(lines, priors=BILL, readings=()):
    """`readings` are the texts that a second OCR pass returns for any region."""
    return select_fields(
        lines, priors, SCAN_DATE, lambda page_index, box: [create_line(text) for text in readings]
    )


def select_from_layout(*pages, priors=BILL):
    return select_from_lines(create_lines(*pages), priors)
