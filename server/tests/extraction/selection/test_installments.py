from datetime import date

import pytest

from tests.extraction.selection.layouts import (
    create_line,
    create_lines,
    select_from_layout,
    select_from_lines,
)
from todoku.extraction.selection.selected_fields import Doubt

EXPECTED_SCHEDULE = [
    (date(2026, 6, 30), 37_500),
    (date(2026, 8, 31), 37_000),
    (date(2026, 11, 2), 36_000),
]
ROW_TABLE = """
    年税額 | 110,500円
    期別 | 税額 | 納期限 | 収納状況
    第1期 | 37,500円 | 令和8年6月30日 |
    第2期 | 37,000円 | 令和8年8月31日 |
    第3期 | 36,000円 | 令和8年11月2日 |
"""
COLUMN_TABLE = """
    期別 | 第1期 | 第2期 | 第3期
    納期限 | R8.6.30 | R8.8.31 | R8.11.2
    期別税額 | 40,000 | 37,000 | 36,000
    充当額 | 2,500 | 0 | 0
    差引納付額 | 37,500 | 37,000 | 36,000
"""
TABLE_IN_TWO_HALVES = """
    期別 | 納付額 | 納期限 | 期別 | 納付額 | 納期限
    第1期 | 37,500 | R8.6.30 | 第3期 | 36,000 | R8.11.2
    第2期 | 37,000 | R8.8.31
"""
LIST_WITHOUT_HEADERS = """
    次のとおり納付してください。
    納付額合計 110,500円
    第1回 令和8年6月30日 37,500円
    第2回 令和8年8月31日 37,000円
    第3回 令和8年11月2日 36,000円
"""
SEPARATE_TABLES = """
    期別 | 第1期 | 第2期 | 第3期
    納付額 | 37,500円 | 37,000円 | 36,000円
    各期の期限は次のとおりです。
    第1期分 | 令和8年6月30日
    第2期分 | 令和8年8月31日
    第3期分 | 令和8年11月2日
"""
SLIPS = [f"納付額 | {yen:,}円\n納期限 | {day:%Y/%m/%d}" for day, yen in EXPECTED_SCHEDULE]


def list_schedule(fields):
    return [(installment.due_date, installment.amount_yen) for installment in fields.installments]


@pytest.mark.parametrize(
    "layout", [ROW_TABLE, COLUMN_TABLE, TABLE_IN_TWO_HALVES, LIST_WITHOUT_HEADERS, SEPARATE_TABLES]
)
def test_reads_a_whole_schedule_without_doubt(layout):
    fields = select_from_layout(layout)

    assert (list_schedule(fields), fields.doubts) == (EXPECTED_SCHEDULE, set())


def test_reads_one_installment_from_each_slip():
    assert list_schedule(select_from_layout(*SLIPS)) == EXPECTED_SCHEDULE


def test_expiry_of_each_slip_is_not_an_installment():
    slips = [f"{slip}\n使用期限 | 2028/0{index + 1}/15" for index, slip in enumerate(SLIPS)]

    assert list_schedule(select_from_layout(*slips)) == EXPECTED_SCHEDULE


def test_pay_ahead_slip_is_not_an_installment():
    pay_ahead_slip = "全期前納用\n納付額 | 110,500円\n納期限 | 2026/06/30"

    assert list_schedule(select_from_layout(pay_ahead_slip, *SLIPS)) == EXPECTED_SCHEDULE


def test_first_installment_supplies_the_deadline_and_amount():
    fields = select_from_layout(ROW_TABLE)

    assert (fields.deadline, fields.amount_yen) == EXPECTED_SCHEDULE[0]


@pytest.mark.parametrize(
    "layout",
    [
        ROW_TABLE.replace("6月30日 |", "6月30日 | 納付済"),
        ROW_TABLE.replace("6月30日 |", "6月30日 | R8.6.24").replace("収納状況", "領収日"),
        ROW_TABLE + "第1期は納付済みです。",
    ],
)
def test_paid_installment_is_skipped(layout):
    fields = select_from_layout(layout)

    assert [installment.paid for installment in fields.installments] == [True, False, False]
    assert (fields.deadline, fields.amount_yen) == EXPECTED_SCHEDULE[1]


def test_note_declares_a_range_of_installments_paid():
    fields = select_from_layout(ROW_TABLE + "※第1期から第2期までは納付済みです。")

    assert (fields.deadline, fields.amount_yen) == EXPECTED_SCHEDULE[2]


def test_paid_note_that_names_no_installment_is_doubted():
    assert Doubt.DEADLINE_UNCERTAIN in select_from_layout(ROW_TABLE + "*印は納付済みです。").doubts


def test_debited_installments_are_not_listed():
    fields = select_from_layout(ROW_TABLE + "納付方法 | 口座振替")

    assert (fields.installments, fields.amount_yen) == ((), 37_500)


def test_missed_installments_of_a_demand_letter_are_one_debt():
    fields = select_from_layout("""
        令和8年12月3日
        期別 | 納期限 | 未納額
        第1期 | 令和8年6月30日 | 37,500
        第2期 | 令和8年8月31日 | 37,000
        合計 | | 74,500
        12月17日までに納付してください。
    """)

    assert fields.installments == ()
    assert (fields.deadline, fields.amount_yen) == (date(2026, 12, 17), 74_500)


@pytest.mark.parametrize(
    ("printed_text", "misread_text"),
    [
        ("令和8年6月30日", "令和8年6月3O目"),
        ("37,500円", ""),
        ("37,000円", "31,000円"),
        ("第3期 | 36,000円 | 令和8年11月2日 |", ""),
    ],
)
def test_table_that_does_not_sum_is_doubted(printed_text, misread_text):
    fields = select_from_layout(ROW_TABLE.replace(printed_text, misread_text))

    assert Doubt.INSTALLMENTS_INCOMPLETE in fields.doubts


@pytest.mark.parametrize("unread_texts", [["R8.6.30"], ["R8.11.2"], ["R8.6.30", "R8.11.2"]])
def test_partly_read_table_without_a_total_is_doubted(unread_texts):
    layout = COLUMN_TABLE
    for text in unread_texts:
        layout = layout.replace(text, "")

    assert Doubt.INSTALLMENTS_INCOMPLETE in select_from_layout(layout).doubts


def test_right_aligned_amount_belongs_to_the_header_on_its_left():
    headers = create_lines("期別 | 第1期 | 第2期\n納期限 | R8.6.30 | R8.8.31\n納付額")
    amounts = [create_line("37,500", left=500, top=80), create_line("37,000", left=820, top=80)]

    assert list_schedule(select_from_lines(headers + amounts)) == EXPECTED_SCHEDULE[:2]


def test_payment_period_on_two_lines_is_due_on_its_last_day():
    fields = select_from_layout("""
        期別 | 第1期 | 第2期
        税額 | 37,500 | 37,000
        納期 | 令和8年6月1日から | 令和8年8月1日から
        | 同年6月30日まで | 同年8月31日まで
    """)

    assert list_schedule(fields) == EXPECTED_SCHEDULE[:2]


def test_neighboring_table_does_not_supply_amounts():
    fields = select_from_layout("""
        内訳 | 更正後 | 納期限 | 税額
        所得割 | 74,200 | R8.6.30 | 37,500
        | | R8.8.31 | 37,000
        | | R8.11.2 | 36,000
    """)

    assert list_schedule(fields) == EXPECTED_SCHEDULE


def test_paid_installment_without_a_date_counts_toward_the_total():
    fields = select_from_layout(ROW_TABLE.replace("令和8年6月30日", "収納済"))

    assert (list_schedule(fields), fields.doubts) == (EXPECTED_SCHEDULE[1:], set())
