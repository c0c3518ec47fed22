from datetime import date

import pytest

from tests.extraction.selection.layouts import FORM, INFORMATION, NO_PRIORS, select_from_layout
from todoku.extraction.parsing.duration import Duration, DurationUnit
from todoku.extraction.result import DeadlineKind
from todoku.extraction.selection.selected_fields import ArrivalPeriod


def test_due_date_is_told_from_birth_and_issue_dates():
    fields = select_from_layout("""
        生年月日 平成2年4月5日
        発行日 令和7年6月10日
        納期限 令和7年6月30日
    """)

    assert fields.deadline == date(2025, 6, 30)


def test_due_date_is_told_from_usage_and_barcode_dates():
    fields = select_from_layout("""
        ご使用期間 | 2026年11月28日～12月27日
        検針日 | 2026年12月28日
        コンビニ取扱期限 | 2027年2月28日
        お支払い期限 | 2027年1月29日
    """)

    assert fields.deadline == date(2027, 1, 29)


def test_column_header_labels_the_date_below_it():
    fields = select_from_layout("""
        発行日 | お支払期限 | 次回検針日
        2027年1月7日 | 2027年1月29日 | 2027年2月3日
    """)

    assert fields.deadline == date(2027, 1, 29)


def test_label_in_the_same_sentence():
    assert select_from_layout("お支払期限は2025.7.21です").deadline == date(2025, 7, 21)


def test_deadline_on_a_later_page():
    fields = select_from_layout("発行日 | 2027年1月7日", "納期限 | 2月1日")

    assert fields.deadline == date(2027, 2, 1)


def test_date_that_wraps_onto_the_next_line():
    fields = select_from_layout("""
        同封の納付書により、お近くの金融機関で令和9年
        2月1日までに納めてください。
    """)

    assert fields.source_regions[0].printed_text == "令和9年2月1日"


def test_fiscal_year_supplies_the_missing_year():
    fields = select_from_layout("""
        令和8年度
        第4期 納期限 2月1日
    """)

    assert fields.deadline == date(2027, 2, 1)


def test_heading_labels_the_date_on_the_next_line():
    fields = select_from_layout("締切\n3月5日(金)", priors=NO_PRIORS)

    assert fields.deadline == date(2027, 3, 5)


def test_sign_up_period_outranks_the_event():
    fields = select_from_layout("日時 2月20日\n申込期間 1月12日～2月5日", priors=NO_PRIORS)

    assert fields.deadline == date(2027, 2, 5)


def test_demand_letter_gives_its_new_deadline():
    fields = select_from_layout("""
        令和8年7月21日
        納期限 | 8.6.30
        合計 | 19,800円
        指定期限 | 8.7.31
    """)

    assert fields.deadline == date(2026, 7, 31)


def test_demand_letter_without_a_new_deadline_gives_the_original():
    fields = select_from_layout("""
        令和8年7月21日
        納期限 | 8.6.30
        合計 | 19,800円
        督促状を発した日から起算して10日を経過した日までに完納されないときは、差押えを行います。
    """)

    assert fields.deadline == date(2026, 6, 30)


def test_appointment_outranks_the_last_day_to_reschedule():
    fields = select_from_layout(
        """
        訪問予定日 | 1月13日(水)
        ご都合が悪い場合は、1月8日(金)までにご連絡ください。
        """,
        priors=NO_PRIORS,
    )

    assert (fields.deadline, fields.deadline_kind) == (date(2027, 1, 13), DeadlineKind.VISIT)


@pytest.mark.parametrize(
    "layout",
    [
        "発行日 2027年3月10日\nお支払期日 | 発行日から14日以内",
        "検針日 | 2027年3月10日\nお支払期日 | 検針日の翌日から14日目",
        "発行日 2027年3月10日\nお支払期日 | 請求書発行日の14日後",
        "検針日 | 2027年2月10日\nお支払期日 | 検針月の翌月24日",
        "2027年3月10日\nこの文書の日付から2週間以内(初日を除く。)にご回答ください。",
        "発行日 2027年3月10日\nお支払期限発行日から14日以内",
        "2027年3月10日から2週間以内にお支払いください。",
    ],
)
def test_period_is_counted_from_its_printed_origin(layout):
    assert select_from_layout(layout).deadline == date(2027, 3, 24)


def test_period_from_arrival_is_reported_without_a_date():
    fields = select_from_layout("2027年1月5日\n本書到着後10日以内にご返送ください。", priors=FORM)

    expected_period = ArrivalPeriod(Duration(10, DurationUnit.DAY), DeadlineKind.SUBMIT)
    assert (fields.deadline, fields.arrival_period) == (None, expected_period)


@pytest.mark.parametrize(
    "layout",
    [
        "令和7年6月分",
        "納期限 | 令和　年　月　日",
        "この処分に不服がある場合は3か月以内に審査請求をしてください。",
        "不服があるときは、受け取った日の翌日から3か月以内に審査請求をしてください。",
        "不服があるときは、令和9年3月31日までに審査請求をしてください。",
        "結果は2027年2月末日までに公表しますので、ご覧ください。",
        "バーコード有効期限 | 2027/02/15",
    ],
)
def test_finds_no_time_limit(layout):
    fields = select_from_layout(layout)

    assert (fields.deadline, fields.arrival_period) == (None, None)


def test_closing_date_of_an_advertisement_is_not_a_deadline():
    fields = select_from_layout("お申込み期限 2027年4月18日(日)まで", priors=INFORMATION)

    assert fields.deadline is None


@pytest.mark.parametrize(
    ("request_text", "expected"),
    [
        ("下記口座へお振り込みください", DeadlineKind.PAY),
        ("返信用封筒で提出してください", DeadlineKind.SUBMIT),
        ("お電話でご回答ください", DeadlineKind.REPLY),
        ("窓口へお越しください", DeadlineKind.VISIT),
        ("申請書を持って窓口へお越しください", DeadlineKind.VISIT),
    ],
)
def test_verb_after_the_date_gives_the_kind(request_text, expected):
    fields = select_from_layout(f"2月5日までに{request_text}。", priors=NO_PRIORS)

    assert fields.deadline_kind == expected


def test_old_date_in_a_table_does_not_supply_the_year():
    fields = select_from_layout("""
        2026年10月吉日
        11月末日までにご提出ください。
        口座開設日 | 2024年10月8日
    """)

    assert fields.deadline == date(2026, 11, 30)


def test_weekdays_that_agree_supply_the_year_of_an_old_circular():
    fields = select_from_layout("日時 | 4月19日(土)\n申込期限 | 4月18日(金)", priors=NO_PRIORS)

    assert fields.deadline == date(2025, 4, 18)


def test_page_number_is_not_a_date():
    assert select_from_layout("納期限\n1/2").deadline is None


def test_row_label_does_not_also_label_the_date_below_it():
    fields = select_from_layout("受取期限 | 2027年1月29日\n2026年11月27日", priors=FORM)

    assert (fields.deadline, fields.doubts) == (date(2027, 1, 29), set())


@pytest.mark.parametrize(
    ("sentence", "expected"),
    [("ご在宅をお願いします。", date(2027, 2, 20)), ("ぜひお越しください。", None)],
)
def test_event_is_a_deadline_only_if_presence_is_required(sentence, expected):
    fields = select_from_layout(f"日時 | 2月20日\n{sentence}", priors=NO_PRIORS)

    assert fields.deadline == expected


@pytest.mark.parametrize(
    "layout",
    ["提出締切 | 3月5日(金)→3月19日(金)", "締切を3月5日としていましたが、3月19日に変更します。"],
)
def test_changed_deadline_replaces_the_old_one(layout):
    assert select_from_layout(layout, priors=FORM).deadline == date(2027, 3, 19)


def test_informal_request_for_a_transfer_is_a_payment_deadline():
    fields = select_from_layout("1月15日までに、いつもの口座へお願いします。", priors=FORM)

    assert fields.deadline_kind is DeadlineKind.PAY
