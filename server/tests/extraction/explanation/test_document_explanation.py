from dataclasses import replace
from datetime import date

from tests.extraction.explanation.explanations import (
    DIRECT_DEBIT,
    PAYMENT,
    VISIT,
    explain_layout,
    join_text,
    list_steps,
)
from todoku.extraction.parsing.duration import Duration, DurationUnit
from todoku.extraction.result import AmountKind, DeadlineKind, ExtractedInstallment
from todoku.extraction.selection.selected_fields import ArrivalPeriod, Doubt, SelectedFields

ELECTRICITY_BILL = """
    # 電気料金ご請求書
    ご請求年月 | 2026年12月分
    前年同月ご使用量 | 201kWh
    ご使用量 | 184kWh
    ご請求金額 | 6,480円
    お支払期限 | 2027年2月26日
"""
PENSION_STATEMENT = "# ねんきん定期便\nこれまでの加入実績に応じた年金額"
BILL_WITH_WARNING_SIGN = (
    ELECTRICITY_BILL + "担当者の口座へお振り込みください。\nお問い合わせ 03-0000-7741"
)
UNKNOWN_LETTER = "# 蔵書点検の記録\n同封の用紙をご返送ください。"


def test_summary_gives_the_period_and_usage():
    summary = explain_layout(ELECTRICITY_BILL, PAYMENT).summary_en

    assert summary == "This is your electricity bill for December. You used 184 kWh."


def test_summary_gives_the_tax_year_and_installment_count():
    rows = [
        ExtractedInstallment(due_date=date(2026, month, 30), amount_yen=100) for month in (6, 8)
    ]
    fields = replace(PAYMENT, installments=tuple(rows))

    summary = explain_layout("# 令和8年度市民税納税通知書\n期別", fields).summary_en

    assert summary == (
        "This is your residence tax for 2026, based on your 2025 income. "
        "It lists two instalments to pay."
    )


def test_summary_gives_the_printed_consequence():
    layout = ELECTRICITY_BILL + "期限を過ぎると延滞利息を申し受けます。"

    assert explain_layout(layout, PAYMENT).summary_en.endswith("Paying late can add a charge.")


def test_text_holds_no_copy_of_the_deadline_or_amount():
    text = join_text(explain_layout(ELECTRICITY_BILL, PAYMENT))

    assert [value for value in ("6,480", "6480", "26", "Feb") if value in text] == []


def test_event_date_is_omitted_when_it_is_the_deadline():
    layout = "# 料理教室の開催\n日時 | 2月26日(金)"

    assert "Feb" not in join_text(explain_layout(layout, VISIT))


def test_direct_debit_asks_for_a_sufficient_balance():
    explanation = explain_layout(ELECTRICITY_BILL + "振替予定日 | 1月27日", DIRECT_DEBIT)

    assert list_steps(explanation) == [
        "Have enough money in your account by the last working day before the debit."
    ]


def test_direct_debit_replaces_the_phrase_about_paying():
    phrase = explain_layout(ELECTRICITY_BILL, DIRECT_DEBIT).service_desk_phrase

    assert phrase.english == "When will the money be taken from my account?"


def test_pension_slip_puts_deferral_before_payment():
    steps = list_steps(explain_layout("# 国民年金保険料納付書\n保険料額", PAYMENT))

    assert "deferral" in steps[0]


def test_missing_amount_is_stated():
    fields = replace(
        PAYMENT,
        amount_yen=None,
        amount_kind=AmountKind.NONE,
        doubts=frozenset({Doubt.AMOUNT_MISSING}),
    )

    assert "We could not find the amount." in explain_layout(ELECTRICITY_BILL, fields).summary_en


def test_negative_total_is_not_something_to_pay():
    fields = replace(PAYMENT, amount_yen=None, amount_kind=AmountKind.NONE)

    explanation = explain_layout("# ガス料金請求書\n合計 | ▲3,200円", fields)

    assert list_steps(explanation) == [
        "Ask the sender whether the credit will be refunded or taken off a later bill."
    ]


def test_period_from_arrival_is_stated_with_a_step_to_set_the_date():
    period = ArrivalPeriod(Duration(2, DurationUnit.WEEK), DeadlineKind.PAY)

    explanation = explain_layout(ELECTRICITY_BILL, SelectedFields(arrival_period=period))

    assert explanation.summary_en.endswith("pay within two weeks of receiving it.")
    assert list_steps(explanation)[0].startswith("Count two weeks from the day the letter arrived")


def test_visit_steps_give_the_place_hours_and_items():
    layout = """
        # 3歳児健康診査のお知らせ
        受付 | 午後1時~1時30分
        場所 | 若葉市保健センター2階
        持ち物 | 母子健康手帳、バスタオル
    """

    text = join_text(explain_layout(layout, VISIT))

    assert "若葉市保健センター2階, with reception from 13:00 to 13:30" in text
    assert "Take the mother and child health handbook and a towel." in text


def test_recognized_statement_is_information_only():
    assert explain_layout(PENSION_STATEMENT).is_information_only


def test_statement_with_a_request_is_not_information_only():
    layout = PENSION_STATEMENT + "\n同封の回答票を必ず返送してください。"

    assert not explain_layout(layout).is_information_only


def test_statement_with_a_deadline_is_not_information_only():
    assert not explain_layout(PENSION_STATEMENT, VISIT).is_information_only


def test_unknown_letter_is_not_information_only():
    assert not explain_layout("# 秋の俳句作品集\n古池や蛙飛び込む水の音").is_information_only


def test_unknown_letter_says_so_and_what_it_asks():
    summary = explain_layout(UNKNOWN_LETTER).summary_en

    assert summary.startswith("We did not recognise this kind of letter.")
    assert summary.endswith("It seems to ask you to return a form.")


def test_urgent_wording_is_given_as_the_reason():
    summary = explain_layout(ELECTRICITY_BILL + "送電停止予定日 | 3月5日", PAYMENT).summary_en

    assert "It is urgent because it names a day on which the service will be cut off." in summary


def test_uncertain_scam_warns_of_a_possible_deadline():
    layout = "# 未納料金のお知らせ\n本日中にギフトカードを購入し、番号をお伝えください。"

    explanation = explain_layout(layout, SelectedFields(doubts=frozenset({Doubt.SCAM_UNCERTAIN})))

    assert "may have a deadline" in list_steps(explanation)[0]


def test_suspected_scam_never_shows_its_own_number():
    layout = """
        # 未納料金のお知らせ
        本日中にギフトカードを購入し、番号をお伝えください。
        お問い合わせ 03-0000-7741
    """

    text = join_text(explain_layout(layout, PAYMENT))

    assert "7741" not in text
    assert "188" in text


def test_summary_names_a_warning_sign():
    summary = explain_layout(BILL_WITH_WARNING_SIGN, PAYMENT).summary_en

    assert "it asks for a transfer to a private person's account" in summary


def test_warning_sign_puts_confirmation_before_payment():
    steps = list_steps(explain_layout(BILL_WITH_WARNING_SIGN, PAYMENT))

    assert steps[0].startswith("Before you send money")


def test_warning_sign_hides_the_printed_number():
    assert "7741" not in join_text(explain_layout(BILL_WITH_WARNING_SIGN, PAYMENT))


def test_tax_for_an_earlier_year_is_not_a_numbered_installment():
    layout = "# 令和8年度市民税納付書\n期別 | 過年度随時1期"

    assert explain_layout(layout, PAYMENT).summary_en == (
        "This is residence tax for an earlier year, which is being charged now. "
        "You need to make this payment yourself."
    )


def test_receipt_says_what_it_is_for():
    summary = explain_layout("# 領収証\n礼金 | 55,000").summary_en

    assert summary.startswith("This is a receipt for move-in costs.")
