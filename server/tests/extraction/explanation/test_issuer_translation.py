import re

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from todoku.extraction.explanation.issuer_translation import translate_issuer

JAPANESE_CHARACTERS = st.characters(min_codepoint=0x3000, max_codepoint=0x30FF) | st.characters(
    min_codepoint=0x4E00, max_codepoint=0x9FFF
)


def test_known_organization_has_its_english_name():
    assert translate_issuer("日本年金機構") == "Japan Pension Service"


@pytest.mark.parametrize(
    ("issuer", "expected"),
    [
        ("若葉市水道局", "Wakaba City Waterworks Bureau"),
        ("横浜市港北区役所", "Yokohama City Kohoku Ward Office"),
        ("東京出入国在留管理局", "Tokyo Regional Immigration Services Bureau"),
        ("あおぞら光電力", "Aozorahikari Electric Power"),
        ("すまいる保険", "Sumairu Insurance"),
        ("桜台町", "Sakuradai Town"),
        ("国立市", "Kunitachi City"),
    ],
)
def test_name_is_romanized_and_its_suffix_translated(issuer, expected):
    assert translate_issuer(issuer) == expected


@pytest.mark.parametrize(
    ("issuer", "expected"),
    [
        ("四日市市", "Yokkaichi City"),
        ("中村病院", "Nakamura Hospital"),
        ("市川市役所", "Ichikawa City Hall"),
    ],
)
def test_suffix_character_inside_a_name_is_not_translated(issuer, expected):
    assert translate_issuer(issuer) == expected


@pytest.mark.parametrize("issuer", ["株式会社田村", "田村株式会社", "㈱田村"])
def test_legal_form_is_left_out(issuer):
    assert translate_issuer(issuer) == "Tamura"


@pytest.mark.parametrize(
    ("issuer", "expected"),
    [("グリーンクリニック", "Green Clinic"), ("トヨタファイナンス", "Toyota Finance")],
)
def test_loanword_is_given_in_english(issuer, expected):
    assert translate_issuer(issuer) == expected


def test_native_word_in_katakana_is_romanized():
    assert translate_issuer("サクラ不動産") == "Sakura Real Estate"


def test_latin_letters_are_kept():
    assert translate_issuer("ＡＢＣ銀行") == "ABC Bank"


@pytest.mark.parametrize("issuer", ["", " ", "株式会社", "※"])
def test_missing_name_is_an_unknown_sender(issuer):
    assert translate_issuer(issuer) == "Unknown sender"


@settings(derandomize=True, deadline=None)
@given(st.text(JAPANESE_CHARACTERS, max_size=20))
def test_any_japanese_name_gives_latin_text(issuer):
    assert re.fullmatch("[ -~]+", translate_issuer(issuer))
