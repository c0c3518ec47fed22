from datetime import date

from todoku.extraction.parsing.dates import find_dates
from todoku.extraction.parsing.year_inference import YearContext, resolve_date


def resolve_text(text, **page_evidence):
    [match] = find_dates(text)
    return resolve_date(match, YearContext(scan_date=date(2027, 1, 8), **page_evidence))


def test_january_to_march_fall_in_the_second_half_of_the_fiscal_year():
    assert resolve_text("2月1日", fiscal_year=2024) == date(2025, 2, 1)


def test_last_installment_of_the_fiscal_year_follows_the_issue_date():
    day = resolve_text("3月31日", fiscal_year=2026, page_date=date(2026, 6, 15))

    assert day == date(2027, 3, 31)


def test_fiscal_year_of_an_old_debt_does_not_date_a_new_deadline():
    day = resolve_text("4月25日", fiscal_year=2025, page_date=date(2027, 4, 10))

    assert day == date(2027, 4, 25)


def test_january_in_a_december_letter_is_next_year():
    assert resolve_text("1月20日", page_date=date(2024, 12, 18)) == date(2025, 1, 20)


def test_december_in_a_january_letter_is_last_year():
    assert resolve_text("12月28日", page_date=date(2025, 1, 6)) == date(2024, 12, 28)


def test_page_date_outranks_the_weekday():
    assert resolve_text("3月5日(木)", page_date=date(2027, 2, 20)) == date(2027, 3, 5)


def test_weekday_outranks_the_scan_date():
    assert resolve_text("3月5日(木)") == date(2026, 3, 5)


def test_scan_date_decides_without_other_evidence():
    assert resolve_text("3月5日") == date(2027, 3, 5)


def test_leap_day_has_no_date_far_from_a_leap_year():
    assert resolve_text("2月29日", page_date=date(2026, 2, 1)) is None
