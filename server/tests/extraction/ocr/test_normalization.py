import pytest
from hypothesis import given, seed
from hypothesis import strategies as st

from todoku.extraction.ocr.normalization import correct_look_alikes, normalize_character


@pytest.mark.parametrize(
    ("recognized", "expected"),
    [
        ("Ｒ９．１．４", "R9.1.4"),
        ("①7月", "①7月"),
        ("纳付额", "納付額"),
        ("領收", "領収"),
        ("㈱", "(株)"),
        ("台", "台"),
    ],
)
def test_characters_take_their_japanese_form(recognized, expected):
    assert "".join(map(normalize_character, recognized)) == expected


@pytest.mark.parametrize(
    ("recognized", "expected"),
    [
        ("在留力一ド", "在留カード"),
        ("みどリ坂", "みどり坂"),
        ("ロ座", "口座"),
        ("窓ロ", "窓口"),
        ("ー括", "一括"),
        ("03ー1234", "03-1234"),
        ("普通微収", "普通徴収"),
        ("夫24000", "¥24000"),
    ],
)
def test_look_alikes_are_corrected_by_context(recognized, expected):
    assert correct_look_alikes(recognized) == expected


@pytest.mark.parametrize(
    "text",
    ["電力サービス", "サービス一覧", "数カ月", "再エネ", "ネット口座", "半額", "メニュー一覧"],
)
def test_correct_text_is_unchanged(text):
    assert correct_look_alikes(text) == text


@seed(0)
@given(st.text(alphabet="一二力卜口工夕八へべぺりーカロエッン夫壬干T。.-0123月座円"))
def test_correction_keeps_one_character_for_each_box(text):
    assert len(correct_look_alikes(text)) == len(text)
