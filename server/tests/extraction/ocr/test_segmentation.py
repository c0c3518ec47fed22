import numpy as np
import pytest

from tests.support.text_lines import GLYPH_SIZE, create_text_line, get_texts
from todoku.extraction.ocr.segmentation import join_lines, split_line


def create_paper(rule_x=None):
    gray = np.full((100, 600), 255, np.uint8)
    if rule_x:
        gray[:, rule_x] = 0
    return gray


def create_pair(left, right, gap):
    right_x = (len(left) + gap) * GLYPH_SIZE
    return [create_text_line(left, y=40), create_text_line(right, x=right_x, y=40)]


def test_line_is_split_at_a_table_rule():
    cells = split_line(create_paper(rule_x=60), create_text_line("1203400", y=40))

    assert get_texts(cells) == ["120", "3400"]


@pytest.mark.parametrize(
    ("left", "right", "gap"), [("合", "計", 4), ("令和", "8年", 2), ("12,000", "円", 2)]
)
def test_parts_of_one_label_or_value_are_joined(left, right, gap):
    assert get_texts(join_lines(create_paper(), create_pair(left, right, gap))) == [left + right]


@pytest.mark.parametrize(("left", "right"), [("120", "340"), ("6月", "12,000"), ("税額", "期限")])
def test_neighboring_values_stay_apart(left, right):
    assert get_texts(join_lines(create_paper(), create_pair(left, right, gap=2))) == [left, right]


def test_close_numbers_are_separated_by_a_space():
    assert get_texts(join_lines(create_paper(), create_pair("120", "340", gap=0.5))) == ["120 340"]


def test_letters_in_different_cells_stay_apart():
    lines = join_lines(create_paper(rule_x=40), create_pair("有", "無", gap=2))

    assert get_texts(lines) == ["有", "無"]
