"""Write a Japanese name in Latin letters."""

import re
import string
import unicodedata
from collections.abc import Iterator

from todoku.extraction.japanese.jmdict import look_up_loanword
from todoku.extraction.japanese.romanization import romanize_kana
from todoku.extraction.japanese.tokenizer import Token, split_tokens

# A shorter run of katakana equals some loanword by chance too often.
MIN_LOANWORD_LENGTH = 3
MIN_COMPOUND_PART_LENGTH = 4
MAX_COMPOUND_PART_LENGTH = 12

# A run of Latin letters, of katakana, or of kanji and hiragana: ABC, トヨタ, 若葉
_SCRIPT_RUN = re.compile(
    r"(?P<latin>[A-Za-z0-9À-ž&][A-Za-z0-9À-ž&.'-]*)"
    r"|(?P<katakana>[ァ-ヴ][ァ-ヴー]+)"
    # Kanji and hiragana, with the single katakana that join place names: 霞ヶ関, 虎ノ門.
    r"|(?:[ぁ-ゖ一-龯々ヶー]|[ァ-ヴ](?![ァ-ヴー]))+"
)
# A longer gloss explains a loanword instead of giving its source.
_SOURCE_WORD = re.compile(r"[A-Za-z-]+( [A-Za-z]+)?")
# How a character is read in a name that the tokenizer does not know: 汐見野 is Shiomino.
_NAME_READINGS = {
    "野": "の",
    "山": "やま",
    "原": "はら",
    "田": "た",
    "島": "しま",
    "橋": "はし",
    "里": "さと",
    "谷": "たに",
    "丘": "おか",
    "ケ": "が",
}


def transliterate_name(name: str, suffix: str) -> Iterator[str]:
    """Yield the capitalized words of `name`: loanwords in English, and the rest romanized.

    `suffix` is the text after `name`, which decides its reading: 国立 is Kunitachi before 市.
    """
    for run in _SCRIPT_RUN.finditer(name):
        if run["latin"]:
            yield run[0]
        elif run["katakana"]:
            yield from map(string.capwords, _translate_katakana(run[0]))
        else:
            yield from map(string.capwords, _romanize_words(run[0], suffix))


def _translate_katakana(katakana: str) -> list[str]:
    """Translate `katakana`, or else the longest loanword at its start or end."""
    if english := _find_source_word(katakana):
        return [english]
    longest_part = min(len(katakana) - 2, MAX_COMPOUND_PART_LENGTH)
    for length in range(longest_part, MIN_COMPOUND_PART_LENGTH - 1, -1):
        if english := _find_source_word(katakana[:length]):
            return [english, *_translate_katakana(katakana[length:])]
        if english := _find_source_word(katakana[-length:]):
            return [*_translate_katakana(katakana[:-length]), english]
    return [_romanize_plainly(katakana)]


def _find_source_word(katakana: str) -> str | None:
    english = look_up_loanword(katakana) if len(katakana) >= MIN_LOANWORD_LENGTH else None
    return english if english and _SOURCE_WORD.fullmatch(english) else None


def _romanize_words(text: str, suffix: str) -> list[str]:
    tokens = [token for token in split_tokens(text + suffix) if token.end <= len(text)]
    # A token that spans the end of `text` leaves its last characters without a reading.
    if not tokens or tokens[-1].end < len(text):
        tokens = split_tokens(text)
    words: list[list[Token]] = []
    for token in tokens:
        if words and _continues_word(words[-1], token):
            words[-1].append(token)
        else:
            words.append([token])
    return [
        "".join(_romanize_plainly(_get_name_reading(token)) for token in word) for word in words
    ]


def _continues_word(word: list[Token], token: Token) -> bool:
    # A token of one character is part of the name beside it: 柚木 and 坂 make Yuzukisaka.
    if len(token.text) == 1 or token.start - word[0].start == 1:
        return True
    # The tokenizer splits an invented name in hiragana at random: すま and いる make Sumairu.
    return token.text == token.hiragana and word[-1].text == word[-1].hiragana


def _get_name_reading(token: Token) -> str:
    return _NAME_READINGS.get(token.text, token.hiragana)


def _romanize_plainly(kana: str) -> str:
    """Romanize without macrons, as names are written in English: Tokyo, not Tōkyō."""
    return unicodedata.normalize("NFD", romanize_kana(kana)).encode("ascii", "ignore").decode()
