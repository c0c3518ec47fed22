import codecs
from datetime import date

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from tests.guides.sample_guides import BODY, TODAY, write_guide
from todoku.guides.guide_files import InvalidGuidesError, load_guide_files


def list_errors(directory):
    try:
        load_guide_files(directory, TODAY)
    except InvalidGuidesError as error:
        return list(error.messages)
    return []


def test_file_is_split_into_fields_and_body(tmp_path):
    write_guide(tmp_path)

    guide = load_guide_files(tmp_path, TODAY)["pension"]

    assert guide.keywords == ["nenkin", "年金"]
    assert guide.last_checked_at == date(2027, 1, 5)
    assert guide.body_markdown == BODY


@pytest.mark.parametrize(
    "convert_bytes",
    [
        pytest.param(lambda data: codecs.BOM_UTF8 + data, id="bom"),
        pytest.param(lambda data: data.replace(b"\n", b"\r\n"), id="crlf"),
        pytest.param(lambda data: b"\n\n" + data + b"\n\n", id="blank-lines"),
        pytest.param(lambda data: data.rstrip(), id="no-final-newline"),
    ],
)
def test_editor_format_does_not_change_the_guide(tmp_path, convert_bytes):
    path = write_guide(tmp_path)
    expected = load_guide_files(tmp_path, TODAY)

    path.write_bytes(convert_bytes(path.read_bytes()))

    assert load_guide_files(tmp_path, TODAY) == expected


@pytest.mark.parametrize("encoding", ["shift_jis", "utf-16", "utf-16-le"])
def test_other_encoding_is_named_as_the_cause(tmp_path, encoding):
    path = write_guide(tmp_path)
    path.write_bytes(path.read_text(encoding="utf-8").encode(encoding))

    [message] = list_errors(tmp_path)

    assert message.startswith("pension.md: encoding:")


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("title", None),
        ("title", "x" * 61),
        ("topic", "taxes"),
        ("keywords", "[]"),
        ("sourceUrl", "www.example.com"),
        ("sourceUrl", "javascript:alert(1)"),
        ("sourceDate", "2027-01-06"),
        ("lastCheckedAt", "2026-02-30"),
        ("lastCheckedAt", "05/01/2027"),
        ("lastCheckedAt", "2027-01-09"),
        ("reviewDate", "2027-01-05"),
        ("sortOrder", "99999999999"),
        ("sourceNmae", "Misspelled"),
    ],
)
def test_error_names_the_file_and_field(tmp_path, field, value):
    write_guide(tmp_path, **{field: value})

    [message] = list_errors(tmp_path)

    assert message.startswith(f"pension.md: {field}:")


def test_empty_body_is_an_error(tmp_path):
    write_guide(tmp_path, body="")

    assert list_errors(tmp_path)[0].startswith("pension.md: bodyMarkdown:")


def test_yaml_error_names_the_line(tmp_path):
    write_guide(tmp_path, summary="Pension: who pays")

    [message] = list_errors(tmp_path)

    assert message.startswith("pension.md: front matter:")
    assert "line 4" in message


@pytest.mark.parametrize("text", ["", "Only a body.", "---\ntitle: No closing line\n"])
def test_missing_front_matter_is_one_error(tmp_path, text):
    (tmp_path / "pension.md").write_text(text)

    [message] = list_errors(tmp_path)

    assert message.startswith("pension.md: front matter:")


def test_file_name_must_be_a_slug(tmp_path):
    write_guide(tmp_path, "Pension copy")

    assert list_errors(tmp_path)[0].startswith("Pension copy.md: file name:")


def test_errors_of_all_files_are_reported_together(tmp_path):
    write_guide(tmp_path, "first", topic="none")
    write_guide(tmp_path, "second", title=None)

    assert [message.split(":")[0] for message in list_errors(tmp_path)] == ["first.md", "second.md"]


def test_blank_source_date_is_no_date(tmp_path):
    write_guide(tmp_path, sourceDate="")

    assert load_guide_files(tmp_path, TODAY)["pension"].source_date is None


def test_keywords_that_look_like_numbers_or_booleans_stay_text(tmp_path):
    write_guide(tmp_path, keywords="[188, no, 0120]")

    assert load_guide_files(tmp_path, TODAY)["pension"].keywords == ["188", "no", "0120"]


def test_hidden_files_are_skipped(tmp_path):
    write_guide(tmp_path)
    (tmp_path / "._pension.md").write_bytes(b"\0\5\26\7")

    assert list(load_guide_files(tmp_path, TODAY)) == ["pension"]


@settings(derandomize=True, deadline=None, max_examples=100)
@given(value=st.text(alphabet="a1 :-[]{}\"'\\0ud8&*!|#\n\t年", max_size=12))
def test_any_title_loads_or_gives_errors_that_name_the_file(tmp_path_factory, value):
    directory = tmp_path_factory.mktemp("guides")
    write_guide(directory, title=value)

    assert all(message.startswith("pension.md: ") for message in list_errors(directory))
