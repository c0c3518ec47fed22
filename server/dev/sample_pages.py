"""Fills a blank notice in with a sample document's values, so that its highlights are true."""

from datetime import date
from functools import cache, lru_cache
from io import BytesIO
from pathlib import Path
from typing import NamedTuple

from PIL import Image, ImageDraw, ImageFont

from todoku.extraction.extractor import RedactedPage
from todoku.extraction.result import ExtractedDocument, PixelBox, SourceField, SourceRegion

BLANK_NOTICE_PATH = Path(__file__).parent / "data" / "blank_notice.png"

# Positions in blank_notice.svg, in pixels.
ROW_TOPS = range(600, 1600, 100)
TEXT_TOP_OFFSET = 20
TEXT_HEIGHT = 50
BASELINE_OFFSET = 58
DATE_PART_RIGHT_EDGES = (378, 482, 586)
AMOUNT_RIGHT_EDGE = 1038
DATE_LABEL_SPAN, DATE_SPAN = (116, 232), (276, 632)
AMOUNT_LABEL_SPAN, AMOUNT_SPAN = (680, 760), (820, 1084)


class PrintedRow(NamedTuple):
    day: date | None
    amount_yen: int | None


def list_printed_rows(document: ExtractedDocument) -> tuple[PrintedRow, ...]:
    if document.installments:
        installments = document.installments[: len(ROW_TOPS)]
        return tuple(PrintedRow(row.due_date, row.amount_yen) for row in installments)
    return (PrintedRow(document.deadline or document.transfer_date, document.amount_yen),)


@cache
def load_blank_notice() -> Image.Image:
    return Image.open(BLANK_NOTICE_PATH).convert("RGB")


@lru_cache
def draw_page(rows: tuple[PrintedRow, ...]) -> RedactedPage:
    image = load_blank_notice().copy()
    draw = ImageDraw.Draw(image)
    font = ImageFont.load_default(size=40)
    for (day, amount_yen), top in zip(rows, ROW_TOPS, strict=False):
        texts: dict[int, str] = {}
        if day is not None:
            parts = map(str, (day.year, day.month, day.day))
            texts.update(zip(DATE_PART_RIGHT_EDGES, parts, strict=True))
        if amount_yen is not None:
            texts[AMOUNT_RIGHT_EDGE] = f"{amount_yen:,}"
        for right_edge, text in texts.items():
            draw.text((right_edge, top + BASELINE_OFFSET), text, "black", font, anchor="rs")
    unused_top = ROW_TOPS.start + len(rows) * ROW_TOPS.step - 2
    draw.rectangle((0, unused_top, image.width, image.height), fill="white")
    output = BytesIO()
    image.save(output, "JPEG")
    return RedactedPage(output.getvalue(), image.width, image.height)


def list_source_regions(document: ExtractedDocument) -> list[SourceRegion]:
    date_field = SourceField.DEADLINE if document.deadline else SourceField.TRANSFER_DATE
    regions = []
    for row_index, (day, amount_yen) in enumerate(list_printed_rows(document)):
        values = []
        if day is not None:
            printed_day = f"{day.year}年{day.month}月{day.day}日"  # year, month, day
            values.append((date_field, printed_day, DATE_SPAN, DATE_LABEL_SPAN))
        if amount_yen is not None:
            printed_amount = f"{amount_yen:,}円"  # yen
            values.append((SourceField.AMOUNT_YEN, printed_amount, AMOUNT_SPAN, AMOUNT_LABEL_SPAN))
        regions += [
            SourceRegion(
                field=field,
                installment_index=row_index if document.installments else None,
                page_index=0,
                box=build_box(row_index, span),
                label_box=build_box(row_index, label_span),
                printed_text=printed_text,
            )
            for field, printed_text, span, label_span in values
        ]
    return regions


def build_box(row_index: int, span: tuple[int, int]) -> PixelBox:
    left, right = span
    top = ROW_TOPS[row_index] + TEXT_TOP_OFFSET
    return PixelBox(x=left, y=top, width=right - left, height=TEXT_HEIGHT)
