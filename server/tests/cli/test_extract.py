import json
from datetime import date

import pytest

from todoku.extraction.extractor import ExtractionError, FailureCode


@pytest.fixture
def letter_directory(tmp_path):
    directory = tmp_path / "gas-bill"
    directory.mkdir()
    for name in ("page-10.jpg", "page-2.PNG", "page-1.jpg", "._page-1.jpg", "expected.json"):
        (directory / name).write_text(name)
    return directory


def parse_lines(result):
    return [json.loads(line) for line in result.stdout.splitlines()]


def test_line_holds_the_directory_name_and_the_api_fields(run_command, letter_directory):
    [line] = parse_lines(run_command("extract", letter_directory))

    assert line.items() >= {"id": "gas-bill", "amountYen": 8420, "deadlineKind": "pay"}.items()
    assert line["glossary"][0]["termJa"] == "納期限"


def test_only_images_are_read_in_natural_order(run_command, letter_directory, extractor):
    run_command("extract", letter_directory)

    assert extractor.calls[0][0] == [b"page-1.jpg", b"page-2.PNG", b"page-10.jpg"]


def test_scan_date_reaches_the_extractor(run_command, letter_directory, extractor):
    run_command("extract", "--scan-date", "2026-03-04", letter_directory)

    assert extractor.calls[0][1] == date(2026, 3, 4)


def test_suspected_scam_is_printed_without_its_values(run_command, letter_directory, extractor):
    extractor.fields = {"isSuspectedScam": True}

    [line] = parse_lines(run_command("extract", letter_directory))

    assert (line["deadline"], line["amountYen"], line["amountKind"]) == (None, None, "none")


def test_failure_is_printed_as_its_reason(run_command, letter_directory, extractor):
    extractor.error = ExtractionError(FailureCode.PAGE_BLURRY, page_index=2)

    assert parse_lines(run_command("extract", letter_directory)) == [
        {"id": "gas-bill", "failureReason": {"code": "page_blurry", "pageIndex": 2}}
    ]


def test_undecodable_file_is_named(run_command, letter_directory, extractor):
    extractor.error = ExtractionError(FailureCode.NOT_AN_IMAGE, page_index=1)

    result = run_command("extract", letter_directory)

    assert "page-2.PNG cannot be decoded as JPEG" in result.stderr


def test_directory_without_images_does_not_stop_the_rest(run_command, letter_directory, tmp_path):
    result = run_command("extract", tmp_path, letter_directory)

    assert ["failureReason" in line for line in parse_lines(result)] == [True, False]
    assert "holds no image file" in result.stderr
