"""Reduce the spellings of a word to one, so that each rule lists the word once."""

import re
from functools import cache
from pathlib import Path

from todoku.extraction.data_files import DataModel, load_data_file

_SPELLINGS_PATH = Path(__file__).parent / "data" / "spellings.yaml"

# OCR confuses small and full-size kana, so both are matched as full-size: キャ as キヤ.
_SMALL_KANA_TO_FULL_SIZE = str.maketrans("ゃゅょっャュョッィェ", "やゆよつヤユヨツイエ")
_PARENTHESIS = re.compile(r"\(([^()]*)\)")
# "And" between two terms, as in 申込期間・方法 (sign-up period and method).
_CONJUNCTION = re.compile("・|及び|および")
# Everything but kanji and katakana, and the honorific 御. Also 税込 ("tax included"), 円 (yen) and
# the 金 that opens a formal sum: 合計金12,000円. A trailing 一 or ー is a misread dash.
_LABEL_NOISE = re.compile(r"[^一-鿿々ァ-ヶー]|御|(消費)?税込|円|(?<=[計額])金$|[一ー]$")
_NON_HIRAGANA = re.compile("[^ぁ-ん]")


class SpellingVariants(DataModel):
    meaning: str
    canonical: str
    variants: tuple[str, ...]


class Spellings(DataModel):
    words: tuple[SpellingVariants, ...]


def enlarge_small_kana(text: str) -> str:
    return text.translate(_SMALL_KANA_TO_FULL_SIZE)


def canonicalize_text(text: str) -> str:
    pattern, canonical_by_variant = _load_variants()
    canonical_text = pattern.sub(lambda match: canonical_by_variant[match[0]], text)
    return enlarge_small_kana(canonical_text).replace(" ", "")


def remove_parentheses(text: str) -> str:
    return _PARENTHESIS.sub("", text)


def list_label_stems(label_text: str) -> list[str]:
    """Return the stem of a label, then of its other terms and of each parenthesis in it.

    A stem has no hiragana, so お支払いいただく金額 and 御支払金額 ("amount to pay") are both
    支払金額. Only a label that is all hiragana keeps them.
    """
    text = canonicalize_text(label_text)
    main_text = remove_parentheses(text)
    parts = [main_text, *_CONJUNCTION.split(main_text)[:-1], *_PARENTHESIS.findall(text)]
    stems = (_LABEL_NOISE.sub("", part) or _NON_HIRAGANA.sub("", part) for part in parts)
    return [stem for stem in stems if stem]


@cache
def _load_variants() -> tuple[re.Pattern[str], dict[str, str]]:
    words = load_data_file(_SPELLINGS_PATH, Spellings).words
    canonical_by_variant = {variant: word.canonical for word in words for variant in word.variants}
    longest_first = sorted(canonical_by_variant, key=len, reverse=True)
    return re.compile("|".join(map(re.escape, longest_first))), canonical_by_variant
