import pytest

from tests.extraction.selection.layouts import create_lines
from todoku.extraction.catalog.letter_text import build_letter_text
from todoku.extraction.explanation.billing_facts import find_billing_period
from todoku.extraction.explanation.required_items import find_required_items
from todoku.extraction.explanation.time_ranges import find_start_time, find_time_ranges
from todoku.extraction.explanation.visit_facts import (
    find_event_date,
    find_event_time,
    find_reception_hours,
)
from todoku.extraction.selection.selected_fields import SelectedFields


@pytest.mark.parametrize(
    ("layout", "expected"),
    [
        ("2026年12月分\n前回(11月分)は領収済み", "December"),
        ("令和9年4~5月分", "April to May"),
        ("ご使用期間 | 11月18日~12月17日", "18 Nov to 17 Dec"),
        ("ご請求期間 | 2026年10月~2026年11月", "October to November"),
        ("11月分\n12月分", None),
        ("賃料の1か月分", None),
    ],
)
def test_billing_period_is_given_only_when_unambiguous(layout, expected):
    assert find_billing_period(build_letter_text(create_lines(layout))) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("9:30~13:00", "9:30 to 13:00"),
        ("午後1時~3時半", "13:00 to 15:30"),
        ("午前9時00分から午後0時30分まで", "9:00 to 12:30"),
    ],
)
def test_hours_use_the_24_hour_clock(text, expected):
    assert find_time_ranges(text) == [expected]


def test_choice_of_time_slots_gives_no_time():
    lines = create_lines("日時 | 9時~12時 | 13時~15時")

    assert find_event_time(lines, SelectedFields()) is None


def test_schedule_by_floor_gives_no_time():
    lines = create_lines("日時 | 1~3階 | 9:00~12:00\n| 4~6階 | 13:00~16:00")

    assert find_event_time(lines, SelectedFields()) is None


def test_event_over_several_days_gives_no_date():
    assert find_event_date(create_lines("日時 | 2月1日~2月3日"), deadline=None) is None


def test_phone_hours_are_not_reception_hours():
    lines = create_lines("会場 | 市民会館\n\n\n\n\n\nお問い合わせ\n受付時間 | 9:00~17:00")

    assert find_reception_hours(lines) is None


def test_item_outside_the_list_is_not_required():
    sentences = ["持ち物", "旅券", "ご注意", "印鑑の貸し出しはしていません。"]

    assert find_required_items(sentences) == ["your passport"]


def test_item_that_is_not_needed_is_not_required():
    assert find_required_items(["必要なもの", "学生証のコピーは不要です。"]) == []


def test_residence_card_is_listed_once():
    assert find_required_items(["持ち物", "本人確認書類", "在留カード"]) == ["your residence card"]


def test_checklist_for_the_reader_is_listed_whole():
    assert find_required_items(["持ち物", "□本通知書", "□旅券"]) == ["this notice", "your passport"]


def test_remark_after_a_list_is_not_an_item():
    sentences = ["持ち物", "旅券", "期限を過ぎると保険証として使えなくなります。"]

    assert find_required_items(sentences) == ["your passport"]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("11月18日(水)午後1時30分", "13:30"),
        ("17時まで", None),
        ("約2時間", None),
        ("9時~12時", None),
    ],
)
def test_start_time_is_a_single_clock_time(text, expected):
    assert find_start_time(text) == expected


def test_copy_is_not_listed_as_the_original():
    assert find_required_items(["添付するもの", "本人確認書類の写し"]) == [
        "a copy of ID such as your residence card"
    ]


def test_items_read_before_their_centered_label_are_listed():
    assert find_required_items(["タオル、歯ブラシ", "持ち物"]) == ["a towel", "a toothbrush"]
