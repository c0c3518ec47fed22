from datetime import date, timedelta

import pytest
from hypothesis import given, seed
from hypothesis import strategies as st

from todoku.extraction.parsing.periods import find_periods


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("発行日から14日以内", date(2027, 2, 14)),
        ("発行日より2週間以内", date(2027, 2, 14)),
        ("発行後十日以内", date(2027, 2, 10)),
        ("発行日から起算して14日以内", date(2027, 2, 13)),
        ("発行日の翌日から起算して14日以内", date(2027, 2, 14)),
        ("発行日から1か月以内", date(2027, 2, 28)),
        ("発行日から1ヶ月以内", date(2027, 2, 28)),
        ("満了日の1か月前まで", date(2026, 12, 31)),
        ("停止日の前日まで", date(2027, 1, 30)),
        ("発行日から2年以内", date(2029, 1, 31)),
    ],
)
def test_computes_the_last_day(text, expected):
    [period] = find_periods(text)

    assert period.get_last_day(date(2027, 1, 31)) == expected


def test_origin_starts_after_the_topic_particle():
    [period] = find_periods("お支払期限は検針日の翌日から30日目です")

    assert period.origin_text == "検針日"


@pytest.mark.parametrize("text", ["14日以内に届出", "期限の3か月前から", "受付から3週間で振込"])
def test_finds_no_period(text):
    assert find_periods(text) == []


@seed(1)
@given(st.dates(date(2000, 1, 1), date(2090, 1, 1)), st.integers(1, 999))
def test_any_count_of_days_is_added_to_the_origin(origin, day_count):
    [period] = find_periods(f"発行日から{day_count}日以内")

    assert period.get_last_day(origin) == origin + timedelta(days=day_count)
