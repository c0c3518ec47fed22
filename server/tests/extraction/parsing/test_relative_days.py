from datetime import date

import pytest

from todoku.extraction.parsing.relative_days import find_relative_days


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("今月20日", date(2026, 12, 20)),
        ("18日(金)", date(2026, 12, 18)),
        ("4日(月)", date(2027, 1, 4)),
        ("来月十日", date(2027, 1, 10)),
        ("当月末", date(2026, 12, 31)),
        ("翌月末日", date(2027, 1, 31)),
    ],
)
def test_relative_day_is_counted_from_the_issue_date(text, expected):
    [day] = find_relative_days(text)

    assert day.get_date(date(2026, 12, 5)) == expected


def test_month_after_another_event_is_not_a_relative_day():
    assert find_relative_days("納付対象月の翌月末日") == []
