"""Gloss a title word by word, for a letter that is outside the catalog."""

import re
from collections.abc import Iterator, Sequence

from todoku.extraction.explanation.glossary_candidates import load_glossary_vocabulary
from todoku.extraction.japanese.jmdict import look_up_word
from todoku.extraction.japanese.tokenizer import Token, split_tokens

MAX_GLOSS_COUNT = 6
MAX_COMPOUND_TOKEN_COUNT = 4

# Parts of a title that say nothing about its subject: dates (令和8年度, 1月分), ordinals (第3回),
# and the connectives について and に関する (about).
_TITLE_FILLER = re.compile(
    r"(?:令和|平成|第)?[\d元]+(?:年度|[年月日期回号])分?|\d+|について|に関する|に係る|に伴う"
)
# A word with no kanji or katakana is nearly always grammar, and its homophones are many.
_CONTENT_WORD = re.compile("[一-龯ァ-ヶ]")


def gloss_title(title_ja: str) -> str | None:
    """Return the meanings of the words of `title_ja` in order, or None if none is known.

    断水のお知らせ gives `Water outage · notice`. This is a list of words, not a translation.
    """
    glosses: list[str] = []
    for segment, entries in load_glossary_vocabulary().split_text(title_ja):
        if entries:
            glosses.append(min(entries, key=lambda entry: len(entry.conditions)).meaning)
        else:
            glosses.extend(_gloss_words(_TITLE_FILLER.sub(" ", segment)))
    gloss = " · ".join(list(dict.fromkeys(glosses))[:MAX_GLOSS_COUNT])
    return gloss[:1].upper() + gloss[1:] or None


def _gloss_words(text: str) -> Iterator[str]:
    tokens = split_tokens(text)
    index = 0
    while index < len(tokens):
        token_count, meaning = _look_up_first_word(tokens[index : index + MAX_COMPOUND_TOKEN_COUNT])
        if meaning:
            yield meaning
        index += token_count


def _look_up_first_word(tokens: Sequence[Token]) -> tuple[int, str | None]:
    """Return the token count and meaning of the longest word at the start of `tokens`."""
    if tokens[0].is_function_word or tokens[0].is_proper_noun:
        return 1, None
    for token_count in range(len(tokens), 0, -1):
        *stem, last = tokens[:token_count]
        word = "".join(token.text for token in stem) + last.dictionary_form
        is_content_word = not last.is_function_word and _CONTENT_WORD.search(word)
        if is_content_word and (meaning := look_up_word(word)):
            return token_count, meaning
    return 1, None
