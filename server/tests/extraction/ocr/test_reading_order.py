from tests.support.text_lines import create_text_line
from todoku.extraction.ocr.reading_order import remove_furigana, sort_lines


def test_cells_of_an_uneven_row_are_ordered_left_to_right():
    label, value = create_text_line("納期限", y=104), create_text_line("6月30日", x=200, y=100)

    assert sort_lines([value, label]) == [label, value]


def test_wrapped_sentence_is_not_interrupted_by_the_next_column():
    first = create_text_line("納付が遅れるときは障", y=0)
    beside = create_text_line("領収日付印", x=400, y=10)
    second = create_text_line("害年金を失います。", y=30)

    assert sort_lines([first, beside, second]) == [first, second, beside]


def test_small_label_above_a_large_value_is_not_furigana():
    lines = [create_text_line("お支払期限", size=10), create_text_line("6月30日", y=12, size=30)]

    assert remove_furigana(lines) == lines
