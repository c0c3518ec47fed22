from dataclasses import replace

import pytest

from tests.extraction.selection.layouts import (
    BILL,
    FORM,
    INFORMATION,
    NO_PRIORS,
    UNKNOWN_TYPE,
    create_line,
    create_lines,
    select_from_layout,
    select_from_lines,
)
from todoku.extraction.result import LOW_CONFIDENCE_THRESHOLD
from todoku.extraction.selection.legibility import discount_edge_characters
from todoku.extraction.selection.selected_fields import Doubt

AMOUNT_ROW = "ご請求金額 | 10,623円\n"
DEADLINE_ROW = "お支払期限 | 2027年1月29日\n"
CLEAR_BILL = AMOUNT_ROW + DEADLINE_ROW


def test_clear_bill_is_confident():
    assert select_from_layout(CLEAR_BILL).confidence >= LOW_CONFIDENCE_THRESHOLD


def test_recognized_notice_that_asks_nothing_is_confident():
    assert select_from_layout("医療費のお知らせ", priors=INFORMATION).doubts == set()


def test_unknown_type_is_below_the_threshold():
    fields = select_from_layout(CLEAR_BILL, priors=UNKNOWN_TYPE)

    assert fields.confidence < LOW_CONFIDENCE_THRESHOLD
    assert fields.doubts == {Doubt.UNKNOWN_DOCUMENT_TYPE}


@pytest.mark.parametrize(
    ("layout", "expected"),
    [
        (AMOUNT_ROW, Doubt.DEADLINE_MISSING),
        (DEADLINE_ROW, Doubt.AMOUNT_MISSING),
        (AMOUNT_ROW + "お支払期限 | 2027年1月29日(月)", Doubt.WEEKDAY_MISMATCH),
        (CLEAR_BILL + "お振込期限 | 2027年2月12日", Doubt.DEADLINE_UNCERTAIN),
        (DEADLINE_ROW + "税額 | 19,700円\n督促料 | 100円\n合計", Doubt.AMOUNT_UNCERTAIN),
        (DEADLINE_ROW + "小計 | ¥3,000\n消費税 | ¥300\n合計 | 43,300", Doubt.AMOUNT_UNCERTAIN),
        (DEADLINE_ROW + "従量料金 | 13,764円\nご請求金額 | 820円", Doubt.AMOUNT_UNCERTAIN),
        (CLEAR_BILL + "ご請求額 | 18,623円", Doubt.AMOUNT_UNCERTAIN),
        (DEADLINE_ROW + "ご請求金額 | 12,OOO円", Doubt.AMOUNT_UNCERTAIN),
        (DEADLINE_ROW + "小計 | ¥780\n合計 | 4780", Doubt.AMOUNT_UNCERTAIN),
        (
            CLEAR_BILL + "口座から振り替えます。\n窓口でお支払いください。",
            Doubt.AMOUNT_KIND_UNCERTAIN,
        ),
    ],
)
def test_names_the_doubt(layout, expected):
    assert expected in select_from_layout(layout).doubts


def test_form_without_its_deadline_is_doubted():
    assert select_from_layout("現況届", priors=FORM).doubts == {Doubt.DEADLINE_MISSING}


@pytest.mark.parametrize("layout", ["提出期限 | 来週の金曜日", "来週までに提出してください。"])
def test_time_limit_that_was_not_understood_is_doubted(layout):
    assert select_from_layout(layout, priors=NO_PRIORS).doubts == {Doubt.DEADLINE_MISSING}


def test_labeled_date_that_the_type_overrules_is_doubted():
    fields = select_from_layout("申込期限 | 2027年1月31日", priors=INFORMATION)

    assert (fields.deadline, fields.doubts) == (None, {Doubt.DEADLINE_UNCERTAIN})


def test_labeled_amount_that_the_type_overrules_is_doubted():
    fields = select_from_layout("提出期限 | 2027年1月31日\n負担額 | 24,000円", priors=FORM)

    assert (fields.amount_yen, fields.doubts) == (None, {Doubt.AMOUNT_UNCERTAIN})


def test_past_due_date_is_doubted_beside_a_coming_date_with_an_unknown_label():
    layout = "発行日 | 2027年2月20日\n" + CLEAR_BILL + "お願いする日 | 2027年3月5日"

    assert select_from_layout(layout).doubts == {Doubt.DEADLINE_UNCERTAIN}


def test_number_that_reaches_the_edge_of_the_page_is_doubted():
    line = create_line("ご請求金額¥1482", left=100)

    fields = select_from_lines([discount_edge_characters(line, page_width=line.box.right)])

    assert Doubt.AMOUNT_UNCERTAIN in fields.doubts


def test_scan_of_two_different_bills_is_doubted():
    fields = select_from_layout(CLEAR_BILL, priors=replace(BILL, has_several_bills=True))

    assert fields.doubts == {Doubt.SEVERAL_BILLS}


def test_one_scam_warning_sign_is_doubted():
    fields = select_from_layout(CLEAR_BILL, priors=replace(BILL, has_warning_sign=True))

    assert fields.doubts == {Doubt.SCAM_WARNING_SIGN}


def test_borderline_scam_flag_is_doubted():
    priors = replace(BILL, is_suspected_scam=True, is_borderline_scam=True)

    assert select_from_layout(CLEAR_BILL, priors=priors).doubts == {Doubt.SCAM_UNCERTAIN}


def test_values_that_a_fraud_warning_quotes_are_dropped_with_a_doubt():
    fields = select_from_layout(CLEAR_BILL, priors=replace(INFORMATION, quotes_other_letters=True))

    assert (fields.deadline, fields.amount_yen) == (None, None)
    assert fields.confidence < LOW_CONFIDENCE_THRESHOLD


def test_low_ocr_scores_are_doubted():
    fields = select_from_lines(create_lines(CLEAR_BILL, score=0.6))

    assert fields.doubts == {Doubt.DEADLINE_UNCERTAIN, Doubt.AMOUNT_UNCERTAIN}


def test_slip_that_repeats_the_values_makes_up_for_low_ocr_scores():
    assert select_from_lines(create_lines(CLEAR_BILL, CLEAR_BILL, score=0.6)).doubts == set()


def test_letter_without_text_gives_no_values():
    fields = select_from_lines([])

    assert (fields.deadline, fields.amount_yen, fields.issuer_ja) == (None, None, "")
