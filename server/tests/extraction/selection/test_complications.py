from datetime import date

import pytest

from tests.extraction.selection.layouts import FORM, REFUND_NOTICE, select_from_layout
from todoku.extraction.result import AmountKind
from todoku.extraction.selection.selected_fields import Doubt

ISSUE_ROW = "発行日 | 2027年1月5日\n"
DEADLINE_ROW = "お支払期限 | 2027年1月29日\n"
BILL_ROWS = DEADLINE_ROW + "ご請求金額 | 30,000円\n"
UNKNOWN_AMOUNT_ROW = "お願いする分 | 18,000円\n"
PART_PAYMENT = "先日、代金の一部をご入金いただきました。\n"
PAYMENT_SLIP = "払込取扱票\n金額 | 30,000円"

FORM_ROWS = ISSUE_ROW + "提出期限 | 2027年1月29日\n"
UNKNOWN_DATE_ROW = "お願いする日 | 2027年2月12日\n"
EXTENSION = "都合により、書類の締切を延長しました。\n"

DEBIT_NOTICE = "振替金額 | 30,000円\nお支払方法 | 口座振替\n"
FAILED_DEBIT = "今月は残高不足により引き落としが行われませんでした。\n"


def test_amount_with_an_unknown_label_causes_no_doubt_without_a_signal():
    assert select_from_layout(BILL_ROWS + UNKNOWN_AMOUNT_ROW).doubts == set()


@pytest.mark.parametrize(
    "signal",
    [
        PART_PAYMENT,
        "納め過ぎの分を今回の料金に充当しました。\n",
        "ご請求の内容に誤りがありました。\n",
        "先にお送りした請求書は破棄してください。\n",
    ],
)
def test_complication_with_a_competing_amount_is_doubted(signal):
    fields = select_from_layout(signal + BILL_ROWS + UNKNOWN_AMOUNT_ROW)

    assert fields.doubts == {Doubt.AMOUNT_UNCERTAIN}


def test_complication_without_a_competing_amount_is_not_doubted():
    assert select_from_layout(PART_PAYMENT + BILL_ROWS).doubts == set()


def test_boilerplate_is_not_a_signal():
    boilerplate = "過誤納金がある場合は、未納の料金に充当します。\n"

    assert select_from_layout(boilerplate + BILL_ROWS + UNKNOWN_AMOUNT_ROW).doubts == set()


def test_payment_slip_corroborates_the_amount():
    fields = select_from_layout(PART_PAYMENT + BILL_ROWS + UNKNOWN_AMOUNT_ROW, PAYMENT_SLIP)

    assert (fields.amount_yen, fields.doubts) == (30_000, set())


def test_slip_on_another_page_does_not_corroborate_an_amount_that_it_omits():
    letter = PART_PAYMENT + BILL_ROWS + "合計 | 30,000円\n" + UNKNOWN_AMOUNT_ROW

    assert select_from_layout(letter, "払込取扱票").doubts == {Doubt.AMOUNT_UNCERTAIN}


def test_addition_corroborates_an_amount_with_a_carried_balance():
    fields = select_from_layout("今月分 | 18,000円\n前月繰越分 | 12,000円\n" + BILL_ROWS)

    assert (fields.amount_yen, fields.doubts) == (30_000, set())


def test_subtraction_corroborates_the_amount():
    fields = select_from_layout("代金 | 42,000円\n内金 | 12,000円\n" + BILL_ROWS)

    assert (fields.amount_yen, fields.doubts) == (30_000, set())


def test_net_label_corroborates_the_amount():
    layout = PART_PAYMENT + DEADLINE_ROW + "代金 | 42,000円\n差引請求額 | 30,000円"

    assert select_from_layout(layout).doubts == set()


def test_amount_that_the_letter_reduces_is_doubted_despite_its_slip():
    fields = select_from_layout("内金 | 12,000円\n" + BILL_ROWS + UNKNOWN_AMOUNT_ROW, PAYMENT_SLIP)

    assert fields.doubts == {Doubt.AMOUNT_UNCERTAIN}


def test_installments_that_add_up_to_the_net_total_are_corroborated():
    fields = select_from_layout("""
        既納付額 | 10,000円
        差引納付額 | 41,000円
        期別 | 納期限 | 納付額
        第3期 | 2027年2月1日 | 21,000円
        第4期 | 2027年3月1日 | 20,000円
    """)

    assert (fields.amount_yen, fields.doubts) == (21_000, set())


def test_date_with_an_unknown_label_causes_no_doubt_without_a_signal():
    assert select_from_layout(FORM_ROWS + UNKNOWN_DATE_ROW, priors=FORM).doubts == set()


def test_changed_deadline_with_a_competing_date_is_doubted():
    fields = select_from_layout(EXTENSION + FORM_ROWS + UNKNOWN_DATE_ROW, priors=FORM)

    assert fields.doubts == {Doubt.DEADLINE_UNCERTAIN}


def test_label_of_a_new_date_corroborates_the_deadline():
    rows = "当初 | 2027年1月29日\n変更後の提出期限 | 2027年2月12日\n結果発表 | 2027年3月1日"

    fields = select_from_layout(EXTENSION + ISSUE_ROW + rows, priors=FORM)

    assert (fields.deadline, fields.doubts) == (date(2027, 2, 12), set())


def test_direct_debit_is_doubted_after_a_failed_debit():
    assert Doubt.AMOUNT_KIND_UNCERTAIN in select_from_layout(FAILED_DEBIT + DEBIT_NOTICE).doubts


def test_second_attempt_corroborates_direct_debit():
    fields = select_from_layout(FAILED_DEBIT + DEBIT_NOTICE + "再振替日 | 2027年1月20日")

    assert (fields.amount_kind, fields.doubts) == (AmountKind.DIRECT_DEBIT, set())


def test_settlement_is_doubted_when_only_its_type_suggests_a_refund():
    fields = select_from_layout("敷金精算書\n精算額 | 18,460円", priors=REFUND_NOTICE)

    assert fields.doubts == {Doubt.AMOUNT_KIND_UNCERTAIN}
