"""Read and validate the editor's Markdown files."""

import re
from collections.abc import Sequence
from datetime import date
from pathlib import Path
from typing import Annotated, Any

import frontmatter
import yaml
from frontmatter.default_handlers import YAMLHandler
from pydantic import (
    AfterValidator,
    BeforeValidator,
    ConfigDict,
    Field,
    HttpUrl,
    ValidationError,
)

from todoku.camel_model import CamelModel
from todoku.guides.schemas import SLUG_PATTERN, GuideTopic

MAX_TITLE_LENGTH = 60
MAX_SUMMARY_LENGTH = 160
MAX_BODY_LENGTH = 20_000
MAX_SORT_ORDER = 9999


def _parse_date(value: object) -> date:
    # Pydantic alone would read 20270108 as a Unix timestamp.
    if not isinstance(value, str) or not re.fullmatch(r"\d{4}-\d{2}-\d{2}", value):
        raise ValueError(f"expected YYYY-MM-DD, got {value!r}")
    return date.fromisoformat(value)


IsoDate = Annotated[date, BeforeValidator(_parse_date)]
OptionalIsoDate = Annotated[IsoDate | None, BeforeValidator(lambda value: value or None)]
NonEmptyText = Annotated[str, Field(min_length=1)]
WebUrl = Annotated[str, AfterValidator(lambda value: str(HttpUrl(value)))]


class GuideFile(CamelModel):
    """A file's front matter and body. Its slug is the file's name."""

    model_config = ConfigDict(extra="forbid", str_strip_whitespace=True)

    title: NonEmptyText = Field(max_length=MAX_TITLE_LENGTH)
    topic: GuideTopic
    sort_order: int = Field(default=MAX_SORT_ORDER, ge=0, le=MAX_SORT_ORDER)
    summary: NonEmptyText = Field(max_length=MAX_SUMMARY_LENGTH)
    keywords: list[NonEmptyText] = Field(min_length=1)
    source_name: NonEmptyText
    source_url: WebUrl
    source_date: OptionalIsoDate = None
    other_source_urls: list[WebUrl] = Field(default_factory=list)
    last_checked_at: IsoDate
    review_date: IsoDate
    body_markdown: NonEmptyText = Field(max_length=MAX_BODY_LENGTH)


class InvalidGuidesError(Exception):
    """Has one message for each problem, which starts with the file and the field."""

    def __init__(self, messages: Sequence[str]) -> None:
        super().__init__("\n".join(messages))
        self.messages = messages


class _TextYamlHandler(YAMLHandler):
    """Loads each scalar as text, so that an impossible date is reported with its field."""

    def load(self, fm: str, **kwargs: object) -> Any:
        return super().load(fm, Loader=yaml.BaseLoader)


def load_guide_files(directory: Path, today: date) -> dict[str, GuideFile]:
    """Return the guides in `directory` by slug.

    Raises:
        InvalidGuidesError: `directory` has no guide, or any file is invalid.
    """
    # Names that start with a dot are text editors' lock files and macOS metadata.
    paths = sorted(path for path in directory.glob("[!.]*") if path.suffix.lower() == ".md")
    if not paths:
        raise InvalidGuidesError([f"{directory}: no .md files found"])
    guide_files = {}
    messages: list[str] = []
    for path in paths:
        try:
            guide_files[path.stem] = _load_guide_file(path, today)
        except InvalidGuidesError as error:
            messages.extend(f"{path.name}: {message}" for message in error.messages)
    if messages:
        raise InvalidGuidesError(messages)
    return guide_files


def _load_guide_file(path: Path, today: date) -> GuideFile:
    if not re.fullmatch(SLUG_PATTERN, path.stem):
        raise InvalidGuidesError(["file name: expected lowercase letters, digits and hyphens"])
    fields, body = _parse_front_matter(_read_text(path))
    try:
        guide_file = GuideFile.model_validate({**fields, "bodyMarkdown": body})
    except ValidationError as error:
        raise InvalidGuidesError(
            [f"{'.'.join(map(str, issue['loc']))}: {issue['msg']}" for issue in error.errors()]
        ) from error
    if messages := _find_date_errors(guide_file, today):
        raise InvalidGuidesError(messages)
    return guide_file


def _read_text(path: Path) -> str:
    try:
        text = path.read_text(encoding="utf-8-sig")
    except UnicodeDecodeError as error:
        raise InvalidGuidesError(["encoding: not UTF-8; save the file as UTF-8"]) from error
    except OSError as error:
        raise InvalidGuidesError([f"file: {error.strerror}"]) from error
    if "\0" in text:
        raise InvalidGuidesError(["encoding: contains NUL; save the file as UTF-8"])
    return text


def _parse_front_matter(text: str) -> tuple[dict[str, object], str]:
    handler = _TextYamlHandler()
    if not handler.detect(text.lstrip()):
        raise InvalidGuidesError(["front matter: expected --- on the first line"])
    try:
        fields, body = frontmatter.parse(text, handler=handler)
    except yaml.YAMLError as error:
        raise InvalidGuidesError([f"front matter: {error}"]) from error
    if not fields:
        raise InvalidGuidesError(["front matter: expected fields between two --- lines"])
    return fields, body


def _find_date_errors(guide_file: GuideFile, today: date) -> list[str]:
    checked_date = guide_file.last_checked_at
    messages = []
    if checked_date > today:
        messages.append(f"lastCheckedAt: {checked_date} is after today, {today}")
    if guide_file.source_date and guide_file.source_date > checked_date:
        messages.append(f"sourceDate: {guide_file.source_date} is after lastCheckedAt")
    if guide_file.review_date <= checked_date:
        messages.append(f"reviewDate: {guide_file.review_date} is not after lastCheckedAt")
    return messages
