"""`python -m todoku extract`: the worker's extraction, without a database."""

import json
import re
from datetime import UTC, date, datetime
from pathlib import Path
from typing import Annotated, Any

import typer

from todoku.documents.failures import report_failure
from todoku.documents.scam_rule import withhold_scam_values
from todoku.extraction.extractor import ExtractionError, Extractor, FailureCode
from todoku.japan_time import get_japan_date
from todoku.settings import ExtractorSettings, load_settings

# Includes formats that cannot be read, so that such a page fails the letter instead of vanishing.
IMAGE_SUFFIXES = {".jpg", ".jpeg", ".png", ".webp", ".heic", ".heif", ".tif", ".tiff", ".bmp"}

app = typer.Typer()


@app.command("extract")
def extract_directories(
    directories: Annotated[
        list[Path],
        typer.Argument(exists=True, file_okay=False, help="Each holds one letter's page images."),
    ],
    scan_date: Annotated[
        datetime | None, typer.Option(formats=["%Y-%m-%d"], show_default="today in Japan")
    ] = None,
) -> None:
    """Read each directory as one letter, and print one JSON line for each."""
    from todoku.extractor_setup import create_extractor

    extractor = create_extractor(load_settings(ExtractorSettings)).extractor
    day = scan_date.date() if scan_date else get_japan_date(datetime.now(UTC))
    for directory in directories:
        typer.echo(json.dumps(extract_directory(extractor, directory, day), ensure_ascii=False))


def extract_directory(extractor: Extractor, directory: Path, scan_date: date) -> dict[str, Any]:
    letter_id = directory.absolute().name
    page_files = list_page_files(directory)
    try:
        if not page_files:
            typer.echo(f"directory={directory} holds no image file", err=True)
            raise ExtractionError(FailureCode.NOT_AN_IMAGE)
        page_images = [path.read_bytes() for path in page_files]
        document = extractor.extract_document(page_images, scan_date).document
    except Exception as error:
        reason = report_failure(letter_id, error)
        if reason.code is FailureCode.NOT_AN_IMAGE and reason.page_index is not None:
            path = page_files[reason.page_index]
            typer.echo(f"path={path} cannot be decoded as JPEG, PNG or WebP", err=True)
        return {"id": letter_id, "failureReason": reason.model_dump()}
    return {"id": letter_id, **withhold_scam_values(document).model_dump(mode="json")}


def list_page_files(directory: Path) -> list[Path]:
    paths = [
        path
        for path in directory.iterdir()
        if path.suffix.lower() in IMAGE_SUFFIXES and not path.name.startswith(".")
    ]
    return sorted(paths, key=get_natural_sort_key)


def get_natural_sort_key(path: Path) -> list[str | int]:
    """Sort `page-2.jpg` before `page-10.jpg`."""
    parts = re.split(r"(\d+)", path.stem.casefold())
    return [int(part) if part.isdecimal() else part for part in parts]
