"""Look up English meanings in JMdict, which the jamdict-data package ships as an SQLite file."""

import re
import sqlite3
from contextlib import closing
from pathlib import Path

from jamdict_data import JAMDICT_DB_PATH  # type: ignore[import-untyped]

# `form` is Kanji or Kana, and `priority` is its table of frequency marks. The commonest entry
# comes first; within an entry, senses and glosses are stored with the main one first.
_FIRST_GLOSS_QUERY = """
    SELECT gloss.text FROM {form} AS form
    JOIN Sense AS sense ON sense.idseq = form.idseq
    JOIN SenseGloss AS gloss ON gloss.sid = sense.ID
    WHERE form.text = ? {condition}
    ORDER BY (SELECT count(*) FROM {priority} WHERE kid = form.ID) DESC, sense.ID, gloss.rowid
    LIMIT 1
"""
_KANJI_QUERY = _FIRST_GLOSS_QUERY.format(form="Kanji", priority="KJP", condition="")
_KANA_QUERY = _FIRST_GLOSS_QUERY.format(form="Kana", priority="KNP", condition="")
# A native word that is written in katakana, such as サクラ (cherry), also has a hiragana form.
_LOANWORD_QUERY = _FIRST_GLOSS_QUERY.format(
    form="Kana",
    priority="KNP",
    condition="""
        AND NOT EXISTS (SELECT 1 FROM Kana WHERE idseq = form.idseq AND text GLOB '[ぁ-ん]*')
    """,
)
_PARENTHESIZED_NOTE = re.compile(r"\s*\((?:[^()]|\([^()]*\))*\)")


def look_up_word(word: str) -> str | None:
    """Return the main English meaning of `word`, which is in its dictionary form."""
    return _query_gloss(word, [_KANJI_QUERY, _KANA_QUERY])


def look_up_loanword(katakana: str) -> str | None:
    """Return the English for a loanword, and None for a native word in katakana."""
    return _query_gloss(katakana, [_LOANWORD_QUERY])


def _query_gloss(word: str, queries: list[str]) -> str | None:
    # A connection for each look-up costs about a millisecond and is safe across forks and threads.
    uri = f"{Path(JAMDICT_DB_PATH).as_uri()}?immutable=1"
    with closing(sqlite3.connect(uri, uri=True)) as connection:
        for query in queries:
            if row := connection.execute(query, [word]).fetchone():
                return _PARENTHESIZED_NOTE.sub("", row[0]).strip() or None
    return None
