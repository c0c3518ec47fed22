from datetime import date

import pytest

from tests.extraction.selection.layouts import (
    COLUMN_WIDTH,
    FORM,
    INFORMATION,
    NO_PRIORS,
    REFUND_NOTICE,
    ROW_HEIGHT,
    create_line,
    create_lines,
    select_from_layout,
    select_from_lines,
)
from todoku.extraction.result import AmountKind, DeadlineKind
from todoku.extraction.selection.selected_fields import Doubt


def test_decrease_of_a_bill_is_not_a_refund():
    fields = select_from_layout("""
        変更前 | 90,000円
        変更後 | 70,000円
        差引 | △20,000円
    """)

    assert (fields.amount_yen, fields.amount_kind) == (70_000, AmountKind.DUE)


def test_overpayment_is_not_a_refund_when_the_refund_is_zero():
    layout = "過誤納額 | 8,000円\n充当額 | 8,000円\n還付額 | 0円"

    assert select_from_layout(layout, priors=REFUND_NOTICE).amount_yen is None


def test_zero_already_granted_does_not_cancel_a_benefit():
    layout = "既支給額 | 0円\nお振込金額 | 8,000円"

    assert select_from_layout(layout, priors=REFUND_NOTICE).amount_yen == 8_000


def test_overpayment_is_doubted_when_part_of_it_may_be_offset():
    fields = select_from_layout(
        "未納の税に充当しました。\n過誤納額 | 8,000円", priors=REFUND_NOTICE
    )

    assert Doubt.AMOUNT_KIND_UNCERTAIN in fields.doubts


def test_refund_label_corroborates_the_kind_after_an_offset():
    layout = "過誤納額 | 8,000円\n充当額 | 3,000円\n還付額 | 5,000円"

    assert select_from_layout(layout, priors=REFUND_NOTICE).doubts == set()


def test_label_keeps_its_meaning_with_a_number_in_its_note():
    layout = "利用料 | 9,000円\nご請求金額(2分の1) | 4,500円"

    assert select_from_layout(layout).amount_yen == 4_500


@pytest.mark.parametrize(
    "headers", ["当初 | 決定後", "お見積 | 確定", "通知済の額 | 承認額", "免除前 | 免除後"]
)
def test_revised_column_supplies_the_amount(headers):
    assert select_from_layout(f" | {headers}\n合計 | 29,000円 | 14,000円").amount_yen == 14_000


def test_revision_header_applies_across_misaligned_rows():
    table = create_lines("区分 | 現在のご契約 | 継続後\n家財\n払込保険料 | 15,000円 | 16,200円")
    indented_row = [
        create_line("300万円", left=index * COLUMN_WIDTH + 100, top=ROW_HEIGHT) for index in (1, 2)
    ]

    fields = select_from_lines(table + indented_row)

    assert fields.amount_yen == 16_200


@pytest.mark.parametrize("label", ["残債務", "ご請求残額"])
def test_remaining_debt_is_the_amount(label):
    assert select_from_layout(f"賃料 | 69,000円\n{label} | 41,200円").amount_yen == 41_200


def test_installment_named_as_paid_is_not_the_amount():
    layout = "期別 | 税額\n第1期分(納付済) | 94,000円\n第2期分 | 38,000円"

    assert select_from_layout(layout).amount_yen == 38_000


def test_installment_settled_by_an_offset_is_skipped():
    fields = select_from_layout("""
        対象月 | 保険料 | 納付期限 | 状況
        7月分 | 8,960円 | 2026年8月31日 | 充当済
        8月分 | 8,960円 | 2026年9月30日
        9月分 | 8,960円 | 2026年11月2日
    """)

    assert fields.deadline == date(2026, 9, 30)


def test_permitted_due_date_replaces_the_prescribed_one():
    layout = "納付額 | 8,000円\n所定の納入期限 | 2027年1月29日\n許可後の納入期限 | 2027年3月15日"

    assert select_from_layout(layout).deadline == date(2027, 3, 15)


def test_sentence_that_sets_a_new_time_limit_supplies_the_deadline():
    layout = "2027年1月9日までの提出を求めていましたが、これを2027年1月23日までとします。"

    assert select_from_layout(layout, priors=FORM).deadline == date(2027, 1, 23)


def test_unselected_date_is_doubted_when_a_right_lapses():
    layout = "有効期限 | 2027年1月31日\n期間を過ぎると権利は失効します。"

    assert select_from_layout(layout, priors=INFORMATION).doubts == {Doubt.DEADLINE_UNCERTAIN}


@pytest.mark.parametrize(
    ("statement", "expected"),
    [
        ("お支払方法 | ご登録のクレジットカード\n決済日 | 2027年1月26日", AmountKind.DIRECT_DEBIT),
        ("第3期以降を給与からの特別徴収に変更しました。", AmountKind.DIRECT_DEBIT),
        ("未納残高 | 0円\n下記の会費は全額を領収いたしました。", AmountKind.PAID),
    ],
)
def test_statement_of_a_change_decides_the_amount_kind(statement, expected):
    assert select_from_layout("合計 | 16,390円\n" + statement).amount_kind is expected


def test_payment_into_the_readers_account_is_a_refund():
    layout = "合計 | 24,000円\n請求書の受理後に指定口座へ支払います。"

    assert select_from_layout(layout, priors=FORM).amount_kind is AmountKind.REFUND


def test_request_to_pay_back_makes_the_amount_due():
    layout = "返還額 | 20,000円\n過払いとなった手当を返還してください。"

    assert select_from_layout(layout, priors=FORM).amount_kind is AmountKind.DUE


@pytest.mark.parametrize("wording", ["繰り上げます", "繰り下げて行います", "前倒しします"])
def test_rescheduled_date_is_the_deadline(wording):
    fields = select_from_layout(f"書類の受付を2027年2月12日に{wording}。", priors=FORM)

    assert fields.deadline == date(2027, 2, 12)


def test_extension_at_the_readers_request_is_not_a_reply_deadline():
    fields = select_from_layout("お申出により、2027年2月12日まで延長します。", priors=FORM)

    assert fields.deadline_kind is DeadlineKind.SUBMIT


def test_postponed_debit_has_no_deadline():
    layout = "引落日を2027年2月10日に変更します。\nご請求金額 | 8,000円"

    fields = select_from_layout(layout, priors=NO_PRIORS)

    assert (fields.deadline, fields.amount_kind) == (None, AmountKind.DIRECT_DEBIT)


def test_settlement_balance_to_be_returned_is_a_refund():
    layout = "代金を返金するため、口座をお知らせください。\n清算残額 | 8,000円"

    fields = select_from_layout(layout, priors=NO_PRIORS)

    assert (fields.amount_yen, fields.amount_kind) == (8000, AmountKind.REFUND)


def test_overpaid_benefit_to_be_returned_is_due():
    fields = select_from_layout("過払金 | 8,000円\n同封の納付書で返納してください。")

    assert (fields.amount_yen, fields.amount_kind) == (8000, AmountKind.DUE)


def test_returning_money_with_a_slip_is_a_payment_deadline():
    fields = select_from_layout("2027年2月12日までに納付書で返納してください。", priors=FORM)

    assert fields.deadline_kind is DeadlineKind.PAY
