"""Gloss text word by word, for a letter that is outside the catalog."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass

from todoku.extraction.catalog.glossary import load_glossary
from todoku.extraction.japanese.jmdict import look_up_word
from todoku.extraction.japanese.tokenizer import Token, split_tokens

MAX_GLOSS_COUNT = 6
MAX_COMPOUND_TOKEN_COUNT = 8

# Parts of a title that say nothing about its subject: dates (令和8年度, 1月分), ordinals (第3回),
# and the connectives について and に関する (about), に係る (concerning) and に伴う (due to).
_TITLE_FILLER = re.compile(
    r"(?:令和|平成|第)?[\d元]+(?:年度|[年月日期回号])[分号]?|について|に関する|に係る|に伴う"
)
# A word with no kanji or katakana is nearly always grammar, and has many homophones.
_CONTENT_WORD = re.compile("[一-龯]|[ァ-ヶー]{3}")


@dataclass(frozen=True)
class DictionaryWord:
    text: str
    kana: str
    meaning: str
    token_count: int


def gloss_title(title_ja: str) -> str | None:
    """Return the meanings of the words of `title_ja` in order, or None if none is known.

    断水のお知らせ gives `Water outage · notice`. This is a list of words, not a translation.
    """
    words = find_dictionary_words(_TITLE_FILLER.sub(" ", title_ja))
    meanings = list(dict.fromkeys(word.meaning for word in words))
    # A Japanese title names the kind of document last, so a long one loses its start.
    return capitalize_first_letter(" · ".join(meanings[-MAX_GLOSS_COUNT:])) or None


def find_dictionary_words(text: str) -> Iterator[DictionaryWord]:
    """Yield the longest known words of `text`, skipping names and grammar."""
    tokens = split_tokens(text)
    index = 0
    while index < len(tokens):
        word = _look_up_first_word(tokens[index : index + MAX_COMPOUND_TOKEN_COUNT])
        index += word.token_count if word else 1
        if word:
            yield word


def capitalize_first_letter(text: str) -> str:
    """Unlike `str.capitalize`, keep the capitals of names such as My Number."""
    return text[:1].upper() + text[1:]


def _look_up_first_word(tokens: Sequence[Token]) -> DictionaryWord | None:
    for token_count in range(len(tokens), 0, -1):
        word_tokens = tokens[:token_count]
        text = "".join(token.text for token in word_tokens)
        if meaning := _look_up_glossary(text) or _look_up_jmdict(word_tokens):
            kana = " ".join(token.hiragana for token in word_tokens)
            return DictionaryWord(text, kana, meaning, token_count)
    return None


def _look_up_glossary(text: str) -> str | None:
    entries = load_glossary().get(text, [])
    return next((entry.meaning for entry in entries if not entry.conditions), None)


def _look_up_jmdict(tokens: Sequence[Token]) -> str | None:
    *stem, last = tokens
    word = "".join(token.text for token in stem) + last.dictionary_form
    if tokens[0].is_function_word or last.is_function_word or not _CONTENT_WORD.search(word):
        return None
    # Alone, a name or an affix would get the meaning of an unrelated word: 様 (Mr) is "manner".
    if not stem and (last.is_proper_noun or last.is_affix):
        return None
    return look_up_word(word)
