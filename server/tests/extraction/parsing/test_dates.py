from datetime import date

import pytest
from hypothesis import given, seed
from hypothesis import strategies as st

from tests.extraction.selection.layouts import SCAN_DATE, normalize_text
from todoku.extraction.parsing.dates import find_dates
from todoku.extraction.parsing.year_inference import YearContext, resolve_date


def list_dates(text):
    matches = find_dates(normalize_text(text))
    return [resolve_date(match, YearContext(SCAN_DATE)) for match in matches]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("令和7年6月30日", date(2025, 6, 30)),
        ("お支払期限は2025.7.21です", date(2025, 7, 21)),
        ("令和06年02月29日", date(2024, 2, 29)),
        ("合和7年6月30日", date(2025, 6, 30)),
        ("令和元年8月5日", date(2019, 8, 5)),
        ("平成32年3月31日", date(2020, 3, 31)),
        ("令和八年十二月二十五日", date(2026, 12, 25)),
        ("二〇二七年二月末日", date(2027, 2, 28)),
        ("2028年2月末", date(2028, 2, 29)),
        ("Ｒ９．１．４", date(2027, 1, 4)),
        ("令和 9年 1月 4日", date(2027, 1, 4)),
        ("令和9年(2027年)1月4日", date(2027, 1, 4)),
        ("2027(令和9)年1月4日", date(2027, 1, 4)),
        ("2027/01/04", date(2027, 1, 4)),
        ("20270104", date(2027, 1, 4)),
        ("2027年1月中に", date(2027, 1, 31)),
        ("2027-01-04", date(2027, 1, 4)),
        ("2027.-1.-4", date(2027, 1, 4)),
        ("9. 1. 4", date(2027, 1, 4)),
        ("27.1.4", date(2027, 1, 4)),
    ],
)
def test_finds_date(text, expected):
    assert list_dates(text) == [expected]


@pytest.mark.parametrize(
    "text",
    [
        "令和7年6月分",
        "令和9年4月吉日",
        "令和4年2月29日",
        "令和0年1月1日",
        "2027年13月1日",
        "4月31日",
        "令和　年　月　日",
        "毎月末日",
        "桜台3-8-12",
        "03-1234-5678",
        "1.234.567",
        "9/24回",
    ],
)
def test_finds_no_date(text):
    assert list_dates(text) == []


@pytest.mark.parametrize(("text", "expected_month"), [("①7月31日", 7), ("①1月31日", 1)])
def test_list_marker_is_not_a_digit_of_the_month(text, expected_month):
    [day] = list_dates(text)

    assert (day.month, day.day) == (expected_month, 31)


@pytest.mark.parametrize("text", ["3月5日(金)", "3月5日（金曜日）", "3月5日金曜日", "3/5(金・祝)"])
def test_reads_the_printed_weekday(text):
    [match] = find_dates(normalize_text(text))

    assert match.weekday == date(2027, 3, 5).weekday()


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("1月12日～2月5日", date(2027, 2, 5)),
        ("2月1日(月)から26日(金)まで", date(2027, 2, 26)),
        ("令和7年12月20日～1月10日", date(2026, 1, 10)),
        ("2025年7月2日から同年10月19日まで", date(2025, 10, 19)),
        ("2027.4.1～2028.3.31", date(2028, 3, 31)),
    ],
)
def test_range_gives_its_last_day(text, expected):
    assert list_dates(text) == [expected]


@seed(1)
@given(
    st.dates(date(2019, 5, 1), date(2100, 12, 31)),
    st.sampled_from(
        [
            "{0.year}年{0.month}月{0.day}日",
            "{0:%Y/%m/%d}",
            "令和{1}年{0.month}月{0.day}日",
            "R{1}.{0.month}.{0.day}",
        ]
    ),
)
def test_any_printed_date_round_trips(day, template):
    assert list_dates(f"納期限{template.format(day, day.year - 2018)}まで") == [day]


@seed(1)
@given(st.lists(st.sampled_from(["令和", "R", "2027", "31", "12", *"0129十元年月日末./-~(金) "])))
def test_any_text_gives_ordered_spans_that_do_not_overlap(tokens):
    offsets = [
        offset for match in find_dates("".join(tokens)) for offset in (match.start, match.end)
    ]

    assert offsets == sorted(offsets)
