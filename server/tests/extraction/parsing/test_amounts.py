import pytest
from hypothesis import given, seed
from hypothesis import strategies as st

from todoku.extraction.parsing.amounts import find_amounts, find_barcode_amounts
from todoku.extraction.result import MAX_AMOUNT_YEN


def list_yen(text):
    return [match.yen for match in find_amounts(text)]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("ご請求金額 \\12,340", 12_340),
        ("ご請求金額 12,340", 12_340),
        ("12.340円", 12_340),
        ("1.234.567円", 1_234_567),
        ("12, 340円", 12_340),
        ("¥120,900-", 120_900),
        ("¥***8,610", 8610),
        ("***19,800円", 19_800),
        ("¥ 2 4 0 0 0 円", 24_000),
        ("13万4000円", 134_000),
        ("7.5万円", 75_000),
        ("3百万円", 3_000_000),
        ("1万2千円", 12_000),
        ("十二万四千円", 124_000),
        ("金二六、八四〇円", 26_840),
        ("金壱萬弐千円也", 12_000),
        ("99,999,999円", 99_999_999),
    ],
)
def test_finds_amount(text, expected):
    assert list_yen(text) == [expected]


@pytest.mark.parametrize("text", ["2億500万円", "100,000,000円", "¥123456789012"])
def test_amount_over_the_limit_is_dropped_whole(text):
    assert list_yen(text) == []


@pytest.mark.parametrize(
    "text",
    [
        "四十五十",
        "四十五十円",
        "万一",
        "千葉",
        "12.0 m3",
        "312 kWh",
        "14.6%",
        "160.07円",
        "第2期",
        "03-1234-5678",
        "8:30~17:15",
        "0418273",
        "千百十万千百十円",
        " 円",
    ],
)
def test_finds_no_amount(text):
    assert list_yen(text) == []


@pytest.mark.parametrize("text", ["12,OOO円", "12,0o0円", "1万2壬円"])
def test_lookalike_of_a_digit_is_repaired_and_flagged(text):
    [match] = find_amounts(text)

    assert (match.yen, match.is_malformed) == (12_000, True)


@pytest.mark.parametrize("text", ["12,34円", "12,3456円", "1234,567円", ",000円"])
def test_irregular_digit_groups_are_flagged(text):
    [match] = find_amounts(text)

    assert match.is_malformed


@pytest.mark.parametrize("text", ["▲3,200円", "△3,200", "合計 -3,200円", "¥-3,200", "-¥3,200"])
def test_credit_is_negative(text):
    [match] = find_amounts(text)

    assert (match.yen, match.is_negative) == (3200, True)


def test_minus_between_two_amounts_is_not_a_sign():
    matches = find_amounts("126,450円-57,600円")

    assert [match.is_negative for match in matches] == [False, False]


def test_reads_the_amount_under_a_barcode():
    assert find_barcode_amounts("270331-0-024000-6") == [24_000]


@seed(1)
@given(st.integers(0, MAX_AMOUNT_YEN), st.sampled_from(["{:,}円", "¥{:,}", "金{}円也", "{:,}"]))
def test_any_printed_amount_round_trips(yen, template):
    assert list_yen("合計" + template.format(yen)) == [yen]


@seed(1)
@given(st.text("0123456789,. -▲¥円万千百十億一二Ol"))
def test_any_text_gives_only_amounts_within_the_limit(text):
    assert all(0 <= yen <= MAX_AMOUNT_YEN for yen in list_yen(text))
