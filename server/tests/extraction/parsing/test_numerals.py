import pytest
from hypothesis import given, seed
from hypothesis import strategies as st

from todoku.extraction.parsing.numerals import KANJI_DIGITS, KANJI_UNITS, parse_number


def format_kanji(number):
    for unit, unit_value in [("万", 10_000), ("千", 1000), ("百", 100), ("十", 10)]:
        if number >= unit_value:
            return format_kanji(number // unit_value) + unit + format_kanji(number % unit_value)
    return KANJI_DIGITS[number] if number else ""


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("12,340", 12_340),
        ("二〇二七", 2027),
        ("十", 10),
        ("二十五", 25),
        ("千五百", 1500),
        ("1万2千", 12_000),
        ("1,200万", 12_000_000),
        ("7.5万", 75_000),
        ("参拾伍萬", 350_000),
        ("2億500万", 205_000_000),
    ],
)
def test_parses_number(text, expected):
    assert parse_number(text) == expected


@pytest.mark.parametrize("text", ["", "四十五十", "万一", "1万2万", "3千4000", "1.5", "1..5", "円"])
def test_rejects_text_that_spells_no_integer(text):
    assert parse_number(text) is None


@seed(1)
@given(st.integers(1, 99_999_999))
def test_any_number_in_kanji_round_trips(number):
    assert parse_number(format_kanji(number)) == number


@seed(1)
@given(st.text(KANJI_DIGITS + KANJI_UNITS + "0123456789,."))
def test_any_run_of_numerals_gives_a_natural_number_or_none(text):
    number = parse_number(text)

    assert number is None or number >= 0
