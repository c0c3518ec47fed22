from difflib import SequenceMatcher

import pytest

from tests.extraction.selection.layouts import normalize_text
from todoku.extraction.catalog.glossary import format_reading, load_glossary
from todoku.extraction.japanese.romanization import romanize_kana
from todoku.extraction.japanese.tokenizer import split_tokens

# SudachiPy misses sound changes in compounds (日 as bi), so readings need only be close to its own.
MIN_READING_SIMILARITY = 0.6
MISREAD_BY_SUDACHI = {"約定日", "着払", "受付票", "引き落日", "eL-QR", "過誤納", "払い戻"}


def load_row(directory, row):
    (directory / "topic.yaml").write_text(f"categories: []\nterms:\n  - {row}\n", encoding="utf-8")
    return load_glossary(directory)


def list_entries():
    return [entry for entries in load_glossary().values() for entry in entries]


def measure_reading_similarity(entry):
    expected = romanize_kana("".join(token.hiragana for token in split_tokens(entry.spelling)))
    return SequenceMatcher(a=expected, b=romanize_kana(entry.kana.replace(" ", ""))).ratio()


def test_reading_has_kana_and_romaji():
    assert format_reading("のうふ きげん") == "のうふきげん · nōfu kigen"


def test_optional_kana_gives_both_spellings(tmp_path):
    glossary = load_row(tmp_path, "前払(い) | まえばらい | 3 | prepayment | Paid ahead.")

    assert list(glossary) == ["前払い", "前払"]


def test_synonym_has_its_own_reading_and_the_shared_headword(tmp_path):
    glossary = load_row(tmp_path, "家賃/賃料 | やちん/ちんりょう | 3 | rent | Paid monthly.")

    [entry] = glossary["賃料"]
    assert (entry.kana, entry.headword) == ("ちんりょう", "家賃")


@pytest.mark.parametrize(
    "row",
    [
        pytest.param("家賃 | やちん | 3 | rent", id="missing-column"),
        pytest.param("家賃 | yachin | 3 | rent | Paid monthly.", id="reading-not-kana"),
        pytest.param("家賃 | やちん/ちんりょう | 3 | rent | Paid monthly.", id="extra-reading"),
        pytest.param("家賃 | やちん | 6 | rent | Paid monthly.", id="importance"),
        pytest.param("家賃 | やちん | 3 debit | rent | Paid monthly.", id="unknown-condition"),
        pytest.param("家賃 | やちん | 3 | rent | Due on the 27th.", id="figure-in-context"),
    ],
)
def test_invalid_row_is_reported_with_its_file(tmp_path, row):
    with pytest.raises(ValueError, match=r"topic\.yaml: invalid row='家賃"):
        load_row(tmp_path, row)


def test_glossary_has_at_least_1800_terms():
    assert len({entry.headword for entry in list_entries()}) >= 1800


def test_no_spelling_has_two_entries_for_the_same_conditions():
    ambiguous_spellings = [
        spelling
        for spelling, entries in load_glossary().items()
        if len({entry.conditions for entry in entries}) < len(entries)
    ]

    assert ambiguous_spellings == []


def test_spellings_are_in_the_form_that_ocr_produces():
    assert [spelling for spelling in load_glossary() if normalize_text(spelling) != spelling] == []


def test_readings_agree_with_sudachi():
    entries = [entry for entry in list_entries() if entry.spelling not in MISREAD_BY_SUDACHI]

    doubtful_spellings = [
        entry.spelling
        for entry in entries
        if measure_reading_similarity(entry) < MIN_READING_SIMILARITY
    ]

    assert doubtful_spellings == []
