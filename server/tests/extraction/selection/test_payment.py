from datetime import date

import pytest

from tests.extraction.selection.layouts import (
    NO_PRIORS,
    RECEIPT,
    REFUND_NOTICE,
    UNKNOWN_TYPE,
    select_from_layout,
)
from todoku.extraction.result import AmountKind

TAX_NOTICE = """
    納付額 | 12,400円
    納期限 | 令和9年2月1日
"""


@pytest.mark.parametrize(
    "layout",
    [
        "ご請求金額 \\12,340",
        "ご請求金額 12,340",
        "お支払いいただく金額(税込) | 12,340円",
        "お客様番号 | ご請求金額\n20458 | 12340",
        "金12,340円(手数料を含む)をお振り込みくださるよう求めます。",
        "未納の12,340円を至急お支払いください。",
    ],
)
def test_label_or_request_marks_the_amount(layout):
    assert select_from_layout(layout).amount_yen == 12_340


def test_this_bill_is_told_from_the_last_one_and_from_included_tax():
    fields = select_from_layout("""
        前月ご請求金額 | 7,759円
        ご請求金額 | 10,623円
        うち消費税 | 965円
    """)

    assert fields.amount_yen == 10_623


def test_total_includes_the_fees():
    fields = select_from_layout("""
        納付額 | 19,700円
        督促手数料 | 100円
        合計 | 19,800円
    """)

    assert fields.amount_yen == 19_800


def test_total_row_of_an_arrears_table_gives_the_unpaid_column():
    fields = select_from_layout("""
        期別 | 保険料額 | 納付済額 | 未納額
        6月期 | 9,400 | 5,000 | 4,400
        7月期 | 9,000 | 0 | 9,000
        合計 | 18,400 | 5,000 | 13,400
    """)

    assert fields.amount_yen == 13_400


@pytest.mark.parametrize(
    "statement",
    [
        "納期限の日にご指定の口座から振り替えます。",
        "納付方法 | 口座振替",
        "ご登録のクレジットカードにて決済いたします。",
        "毎月の給与から差し引かれます。",
    ],
)
def test_automatic_collection_has_a_transfer_date_and_no_deadline(statement):
    fields = select_from_layout(TAX_NOTICE + statement)

    assert fields.amount_kind == AmountKind.DIRECT_DEBIT
    assert (fields.deadline, fields.transfer_date) == (None, date(2027, 2, 1))


@pytest.mark.parametrize(
    "boilerplate",
    [
        "納付には便利な口座振替をご利用ください。",
        "口座振替をご利用の方は、納期限の日に引き落とします。",
        "口座振替をお申し込みいただくと、毎月自動で引き落とされます。",
        "口座振替の方 | 納期限の日に口座から引き落とされます。",
        "お支払方法 | □口座振替 □クレジットカード",
    ],
)
def test_boilerplate_about_direct_debit_leaves_the_amount_due(boilerplate):
    assert select_from_layout(TAX_NOTICE + boilerplate).amount_kind == AmountKind.DUE


def test_failed_debit_is_due():
    fields = select_from_layout("""
        残高不足のため口座振替ができませんでした。
        1月20日までにお振込みください。
        振替日 | 12月28日
        振替金額 | 32,920円
    """)

    assert (fields.amount_kind, fields.deadline) == (AmountKind.DUE, date(2027, 1, 20))


def test_failed_debit_with_a_second_attempt_is_a_debit():
    fields = select_from_layout("""
        残高不足のため口座振替ができませんでした。
        再振替日 | 1月20日
        振替金額 | 32,920円
    """)

    assert fields.amount_kind == AmountKind.DIRECT_DEBIT


def test_meter_slip_gives_the_coming_debit_and_not_the_receipt():
    fields = select_from_layout("""
        請求予定金額 | 7,020円
        振替予定日 | 1月6日
        ご指定の口座から振替させていただきます。
        領収金額 | 5,243円
        振替日 | 12月4日
        上記金額を領収いたしました。
    """)

    assert (fields.amount_yen, fields.transfer_date) == (7020, date(2027, 1, 6))


def test_salary_deduction_gives_the_first_month():
    fields = select_from_layout("""
        差引納付額 | 47,600
        6月分 | 16,000
        7月分 | 15,800
        8月分 | 15,800
        この税額は毎月の給与から差し引かれます。
    """)

    assert fields.amount_yen == 16_000


@pytest.mark.parametrize(
    "layout", ["還付額 3,200円", "合計 ▲3,200円", "電気料金 | 1,800円\nご請求金額 | -3,200円"]
)
def test_credit_is_a_refund_with_nothing_to_pay(layout):
    fields = select_from_layout(f"{layout}\nお支払期限 | 2027年1月29日")

    assert (fields.amount_yen, fields.amount_kind) == (3200, AmountKind.REFUND)
    assert fields.deadline is None


def test_refund_that_must_be_claimed_keeps_its_deadline():
    fields = select_from_layout(
        "還付額 | 12,300円\n請求書を2月5日までに提出してください。", priors=REFUND_NOTICE
    )

    assert (fields.amount_kind, fields.deadline) == (AmountKind.REFUND, date(2027, 2, 5))


def test_receipt_is_paid():
    fields = select_from_layout("領収証\n金19,800円也\n上記正に領収いたしました", priors=RECEIPT)

    assert (fields.amount_yen, fields.amount_kind) == (19_800, AmountKind.PAID)


def test_stamped_receipt_of_a_payment_slip_is_paid():
    fields = select_from_layout(TAX_NOTICE + "上記の金額を領収しました。\n領収\n27.1.5")

    assert (fields.amount_kind, fields.deadline) == (AmountKind.PAID, None)


def test_unstamped_receipt_of_a_payment_slip_is_due():
    fields = select_from_layout(
        TAX_NOTICE + "上記の金額を領収しました。\n領収日付印のないものは無効です。", priors=RECEIPT
    )

    assert fields.amount_kind == AmountKind.DUE


@pytest.mark.parametrize(
    "layout",
    [
        "金額 | 　円",
        "ご請求金額 | 2億500万円",
        "還付金詐欺にご注意ください。\n市内の被害額 | 3,200万円",
        "「医療費の還付金が23,000円あります」という電話は詐欺です。",
        "区分 | 保険料額\n全額 | 17,920円\n半額 | 8,960円\n4分の1 | 4,480円",
        "【計算例】\n所得割 | 91,200円\n均等割 | 42,500円\n合計 | 133,700円",
    ],
)
def test_finds_no_amount(layout):
    assert select_from_layout(layout, priors=UNKNOWN_TYPE).amount_yen is None


def test_bill_that_comes_to_zero_has_no_amount():
    fields = select_from_layout("保険料 | 3,000円\n充当額 | 3,000円\n差引納付額 | 0円")

    assert fields.amount_yen is None


def test_payout_is_what_remains_after_tax():
    layout = "支給額 | 527,770円\n所得税額 | 107,770円\n支払額 | 420,000円"

    assert select_from_layout(layout, priors=REFUND_NOTICE).amount_yen == 420_000


def test_total_above_its_breakdown():
    fields = select_from_layout("お願いする分 | 43,285円\n家賃 | 33,285円\n管理費 | 10,000円")

    assert fields.amount_yen == 43_285


def test_comparison_table_gives_the_new_premium():
    fields = select_from_layout("""
        項目 | 現在のご契約 | 継続後 | ご参考
        特約 | なし | なし | あり
        月払保険料 | 6,010円 | 5,830円 | 6,940円
    """)

    assert fields.amount_yen == 5830


def test_negative_refund_is_due():
    layout = "差引返還額 | ▲18,460\n4月16日までにお振込みください。"

    assert select_from_layout(layout, priors=REFUND_NOTICE).amount_kind == AmountKind.DUE


def test_gross_amount_does_not_outrank_the_labeled_result():
    fields = select_from_layout("""
        支給済額 | 80,000円
        正当支給額 | 50,000円
        過払額 | 30,000円
        返還額 | 20,000円
    """)

    assert fields.amount_yen == 20_000


def test_ticked_fee_is_the_amount():
    assert select_from_layout("収入印紙\n□4,000円 ☑6,000円 □10,000円").amount_yen == 6000


def test_sum_of_the_charges_is_the_total_even_if_its_label_is_misread():
    fields = select_from_layout("水道料金 | 3,245円\n下水道使用料 | 2,431円\n含言十 | 5,676円")

    assert fields.amount_yen == 5676


def test_loan_schedule_gives_the_first_debit_and_not_the_loan_total():
    fields = select_from_layout("""
        作成日 | 2026.09.14
        お支払総額 | 616,260円
        回 | 振替日 | お支払金額
        1 | 26.10.27 | 27,460
        2 | 26.11.27 | 25,600
        3 | 26.12.28 | 25,600
    """)

    assert (fields.amount_yen, fields.amount_kind) == (27_460, AmountKind.DIRECT_DEBIT)


def test_items_of_a_subtotal_do_not_rival_the_total():
    fields = select_from_layout("""
        お支払期限 | 2027年1月29日
        品目 | 金額
        部品 | 7,000
        作業 | 3,000
        小計 | 10,000
        消費税 | 1,000
        合計 | 11,000
    """)

    assert (fields.amount_yen, fields.doubts) == (11_000, set())


def test_informal_rent_reminder_asks_for_payment():
    layout = "家賃52,000円の入金がまだのようです。1月15日までに、いつもの口座へお願いします。"

    fields = select_from_layout(layout, priors=NO_PRIORS)

    assert (fields.amount_yen, fields.amount_kind) == (52_000, AmountKind.DUE)


def test_informal_deposit_return_is_a_refund():
    layout = (
        "敷金のお返しについて\nお預かり敷金 | 66,000円\n清掃代 | 27,500円\nお返しする額 | 38,500円"
    )

    fields = select_from_layout(layout, priors=NO_PRIORS)

    assert (fields.amount_yen, fields.amount_kind) == (38_500, AmountKind.REFUND)
