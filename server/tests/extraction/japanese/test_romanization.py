import re

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from todoku.extraction.japanese.romanization import romanize_kana

KANA = st.characters(min_codepoint=ord("ぁ"), max_codepoint=ord("ゖ"), include_characters="ー")


@pytest.mark.parametrize(
    ("kana", "expected"),
    [
        ("のうぜい つうちしょ", "nōzei tsūchisho"),
        ("おおや", "ōya"),
        ("じゅうみんひょう", "jūminhyō"),
        ("きって", "kitte"),
        ("ひっちゃく", "hitchaku"),
        ("にんい", "nin'i"),
        ("てんにゅう", "tennyū"),
        ("かんぷ", "kanpu"),
        ("てつづき", "tetsuzuki"),
        ("お-うけとり", "o-uketori"),
        ("マイナンバー カード", "mainanbā kādo"),
        ("ファイル", "fairu"),
        ("エーティーエム", "ētīemu"),
        ("ジェネリック", "jenerikku"),
        ("ウェブ", "webu"),
    ],
)
def test_kana_becomes_modified_hepburn(kana, expected):
    assert romanize_kana(kana) == expected


@settings(derandomize=True)
@given(st.text(KANA))
def test_any_kana_gives_only_latin_letters(kana):
    assert re.fullmatch("[a-zāīūēō']*", romanize_kana(kana))
