"""Split Japanese text into words with SudachiPy."""

from dataclasses import dataclass
from functools import cache

from sudachipy import Dictionary, MorphemeList, SplitMode  # type: ignore[import-untyped]

from todoku.extraction.japanese.romanization import convert_to_hiragana

# SudachiPy refuses more than about 49,000 bytes; no printed paragraph comes near this.
MAX_TEXT_LENGTH = 2000
# Particle, auxiliary verb, punctuation, symbol and space.
_FUNCTION_WORD_TAGS = {"助詞", "助動詞", "補助記号", "記号", "空白"}
# Prefix and suffix.
_AFFIX_TAGS = {"接頭辞", "接尾辞"}
# Particles that follow a noun (subject, object, "to", "as", "of", topic).
_NOUN_PARTICLES = {"が", "を", "に", "と", "の", "は"}
_VERB_TAG = "動詞"
_PROPER_NOUN_TAG = "固有名詞"


@dataclass(frozen=True)
class Token:
    text: str
    start: int
    end: int
    hiragana: str
    dictionary_form: str
    is_affix: bool
    is_proper_noun: bool
    is_function_word: bool


def split_tokens(text: str) -> list[Token]:
    """Return the shortest words of `text`: 納税通知書 gives 納税, 通知 and 書."""
    return [
        Token(
            text=morpheme.surface(),
            start=morpheme.begin(),
            end=morpheme.end(),
            hiragana=convert_to_hiragana(morpheme.reading_form() or morpheme.surface()),
            dictionary_form=morpheme.dictionary_form(),
            is_affix=morpheme.part_of_speech()[0] in _AFFIX_TAGS,
            is_proper_noun=morpheme.part_of_speech()[1] == _PROPER_NOUN_TAG,
            is_function_word=morpheme.part_of_speech()[0] in _FUNCTION_WORD_TAGS,
        )
        for morpheme in _tokenize_text(text)
    ]


def find_term_boundaries(text: str) -> tuple[set[int], set[int]]:
    """Return the indexes in `text` at which a term can start, and those at which it can end.

    A term does not end with a verb: 控え is "copy" as a noun, but "refrain" in お控えください.
    A verb stem before a noun particle is a noun: 差止めになります (is put on hold).
    """
    morphemes = _tokenize_text(text)
    ends = {
        morpheme.end()
        for morpheme in morphemes
        if morpheme.part_of_speech()[0] != _VERB_TAG
        or text[morpheme.end() : morpheme.end() + 1] in _NOUN_PARTICLES
    }
    return {morpheme.begin() for morpheme in morphemes}, ends


def _tokenize_text(text: str) -> MorphemeList:
    # A tokenizer is cheap to create and is not thread-safe, so each call has its own.
    return _load_dictionary().tokenizer(SplitMode.A).tokenize(text[:MAX_TEXT_LENGTH])


@cache
def _load_dictionary() -> Dictionary:
    return Dictionary()
