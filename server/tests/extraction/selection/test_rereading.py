from datetime import date

from tests.extraction.selection.layouts import create_lines, select_from_lines
from todoku.extraction.selection.selected_fields import Doubt

MISREAD_AMOUNT = create_lines("ご請求金額 | 12,34円")


def test_second_reading_corrects_a_malformed_amount():
    assert select_from_lines(MISREAD_AMOUNT, readings=["12,340円"]).amount_yen == 12_340


def test_second_reading_corrects_a_date_that_contradicts_its_weekday():
    lines = create_lines("お支払期限 | 2027年1月28日(金)")

    assert select_from_lines(lines, readings=["2027年1月29日(金)"]).deadline == date(2027, 1, 29)


def test_readings_that_disagree_leave_the_doubt():
    fields = select_from_lines(MISREAD_AMOUNT, readings=["12,340円", "12,348円"])

    assert Doubt.AMOUNT_UNCERTAIN in fields.doubts


def test_clear_value_is_not_read_again():
    lines = create_lines("ご請求金額 | 12,340円")

    assert select_from_lines(lines, readings=["99,999円"]).amount_yen == 12_340
