from pathlib import Path

import pytest

from tests.extraction.catalog.letters import get_type_id
from todoku.extraction.catalog.document_type import DocumentType, get_phrase, load_phrases
from todoku.extraction.catalog.document_types import load_document_types
from todoku.extraction.data_files import load_data_file
from todoku.extraction.result import Category

GUIDES_DIRECTORY = Path(__file__).parents[3] / "guides"
DOCUMENT_TYPES = list(load_document_types().values())
BODY_TEXT = "日頃より格別のご高配を賜り、まことにありがとうございます。内容をご覧願います。"
VALID_ENTRY = """
- id: library_notice
  category: city_hall
  match: {title: notice}
  title: Library notice
  summary: [This is from the library.]
  phrase: explain
"""


def create_minimal_layout(rule):
    """Print the first keyword of each of the rule's requirements."""
    subject, title, text = (
        next(iter(words), "") for words in (rule.subject, rule.title, rule.text)
    )
    return f"# {subject}{title}(本年分)\n{text}\n{BODY_TEXT}"


def load_entry(tmp_path, text):
    path = tmp_path / "types.yaml"
    path.write_text(text)
    return load_data_file(path, list[DocumentType])


@pytest.mark.parametrize(
    "document_type", [entry for entry in DOCUMENT_TYPES if not entry.is_scam], ids=lambda t: t.id
)
def test_no_type_is_shadowed_by_another(document_type):
    assert get_type_id(create_minimal_layout(document_type.match)) == document_type.id


def test_every_category_has_a_specific_type():
    categories = {entry.category for entry in DOCUMENT_TYPES if not entry.is_broad}

    assert categories == set(Category)


def test_every_named_guide_exists():
    named_guides = {slug for entry in DOCUMENT_TYPES for slug in entry.guides}

    assert named_guides - {path.stem for path in GUIDES_DIRECTORY.glob("*.md")} == set()


def test_every_phrase_is_used():
    used_phrases = [entry.phrase for entry in DOCUMENT_TYPES]

    assert [name for name in load_phrases() if get_phrase(name) not in used_phrases] == []


def test_keyword_set_name_expands_to_its_keywords(tmp_path):
    (entry,) = load_entry(tmp_path, VALID_ENTRY)

    assert entry.match.title["案内"] == "guide"


@pytest.mark.parametrize(
    ("valid_text", "invalid_text", "expected"),
    [
        ("title: notice", "title: notise", "keyword set 'notise'"),
        ("phrase: explain", "phrase: explian", "phrase 'explian'"),
        ("summary:", "sumary:", "sumary"),
        ("{title: notice}", "{subject: notice}", "needs title or labels"),
        ("title: notice", "title: {案内: ''}", "match.title"),
    ],
)
def test_invalid_entry_names_the_file_and_the_fault(tmp_path, valid_text, invalid_text, expected):
    with pytest.raises(ValueError, match=rf"(?s)types\.yaml.*{expected}"):
        load_entry(tmp_path, VALID_ENTRY.replace(valid_text, invalid_text))
