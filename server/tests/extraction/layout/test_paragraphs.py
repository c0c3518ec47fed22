from dataclasses import replace
from datetime import date

from tests.extraction.selection.layouts import create_line, create_lines, select_from_lines
from todoku.extraction.layout.paragraphs import join_paragraphs
from todoku.extraction.ocr.text_line import Box


def list_paragraphs(lines):
    return [paragraph.text for paragraph in join_paragraphs(lines)]


def rotate_box(box):
    return Box(left=1000 - box.bottom, top=box.left, right=1000 - box.top, bottom=box.right)


def make_vertical(line):
    boxes = tuple(map(rotate_box, line.character_boxes))
    return replace(line, box=rotate_box(line.box), character_boxes=boxes, is_vertical=True)


def test_joins_a_wrapped_sentence():
    lines = create_lines("同封の納付書で期限までに納\nめてください。")

    assert list_paragraphs(lines) == ["同封の納付書で期限までに納めてください。"]


def test_joins_each_column_of_text_separately():
    lines = create_lines("""
        同封の納付書で期限までに納 | ご不明な点は下記の窓口まで
        めてください。 | お尋ねください。
    """)

    assert list_paragraphs(lines) == [
        "同封の納付書で期限までに納めてください。",
        "ご不明な点は下記の窓口までお尋ねください。",
    ]


def test_joins_a_stamped_date_with_its_sentence():
    lines = [create_line("2026.6.5"), create_line("までにおいでください。", left=200)]

    assert list_paragraphs(lines) == ["2026.6.5までにおいでください。"]


def test_joins_a_date_that_is_filled_into_a_form():
    texts = ["1", "月", "19", "日"]
    lines = [create_line(text, left=70 * index) for index, text in enumerate(texts)]

    assert list_paragraphs(lines) == ["1月19日"]


def test_keeps_table_rows_apart():
    lines = create_lines("納期限令和8年6月30日\n発行日令和8年6月10日")

    assert join_paragraphs(lines) == lines


def test_vertical_page_is_read_like_a_horizontal_one():
    lines = create_lines("支払期限 | 令和八年十二月十八日\n請求金額 | 十二万四千円")

    fields = select_from_lines([make_vertical(line) for line in lines])

    assert (fields.deadline, fields.amount_yen) == (date(2026, 12, 18), 124_000)
