"""Modified Hepburn romanization of kana."""

import re

_KANA_ROWS = {
    "あいうえお": "a i u e o",
    "かきくけこ": "ka ki ku ke ko",
    "がぎぐげご": "ga gi gu ge go",
    "さしすせそ": "sa shi su se so",
    "ざじずぜぞ": "za ji zu ze zo",
    "たちつてと": "ta chi tsu te to",
    "だぢづでど": "da ji zu de do",
    "なにぬねの": "na ni nu ne no",
    "はひふへほ": "ha hi fu he ho",
    "ばびぶべぼ": "ba bi bu be bo",
    "ぱぴぷぺぽ": "pa pi pu pe po",
    "まみむめも": "ma mi mu me mo",
    "らりるれろ": "ra ri ru re ro",
    "やゆよわゐゑをんゔ": "ya yu yo wa i e o n vu",
    "ぁぃぅぇぉゃゅょゎゕゖ": "a i u e o ya yu yo wa ka ga",
}
_ROMAJI_BY_KANA = {
    kana: romaji
    for row, syllables in _KANA_ROWS.items()
    for kana, romaji in zip(row, syllables.split(), strict=True)
}
# The consonant that a kana leaves before a small kana, where dropping its vowel is not enough.
_GLIDES = {"う": "w", "い": "y"}
_MACRON_VOWELS = {"a": "ā", "i": "ī", "u": "ū", "e": "ē", "o": "ō"}
_KATAKANA_TO_HIRAGANA = {code: code - 0x60 for code in range(ord("ァ"), ord("ヶ") + 1)}

# One kana with an optional small kana: き, きょ, ふぁ.
_SYLLABLE = re.compile(f"([{''.join(_ROMAJI_BY_KANA)}])([ぁぃぅぇぉゃゅょ]?)")
# ん before a vowel or y takes an apostrophe: きんえん is kin'en, not kinen.
_AMBIGUOUS_N = re.compile("ん(?=[あいうえおやゆよ])")
_LONG_VOWEL = re.compile("o[ou]|uu|[aiueo]ー+")
# Small tsu doubles the next consonant: きって is kitte.
_DOUBLED_CONSONANT = re.compile("っ([bdfghjkprstvz]?)")


def convert_to_hiragana(text: str) -> str:
    return text.translate(_KATAKANA_TO_HIRAGANA)


def romanize_kana(kana: str) -> str:
    """Return `kana` in romaji with macrons, keeping other characters.

    A space or hyphen separates two vowels that are not one long vowel, as in お-うけとり.
    """
    text = _AMBIGUOUS_N.sub("n'", convert_to_hiragana(kana))
    text = _SYLLABLE.sub(lambda match: _romanize_syllable(match[1], match[2]), text)
    text = _DOUBLED_CONSONANT.sub(r"\1\1", text.replace("っch", "tch"))
    return _LONG_VOWEL.sub(lambda match: _MACRON_VOWELS[match[0][0]], text).replace("ー", "")


def _romanize_syllable(kana: str, small_kana: str) -> str:
    romaji = _ROMAJI_BY_KANA[kana]
    if not small_kana:
        return romaji
    consonant = _GLIDES.get(kana) or romaji[:-1] or romaji
    ending = _ROMAJI_BY_KANA[small_kana]
    return consonant + (ending.removeprefix("y") if consonant in {"sh", "ch", "j"} else ending)
