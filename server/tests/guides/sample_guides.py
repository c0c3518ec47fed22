"""Writes small guide files."""

from datetime import UTC, date, datetime

NOW = datetime(2027, 1, 8, 3, tzinfo=UTC)
TODAY = date(2027, 1, 8)
BODY = "Pay each month.\n\n## Words to look for\n\n- 年金"
DEFAULT_FIELDS = {
    "title": "Paying into the pension",
    "topic": "pension",
    "summary": "Who pays, and when.",
    "keywords": "[nenkin, 年金]",
    "sourceName": "Japan Pension Service",
    "sourceUrl": "https://source.invalid/pension",
    "lastCheckedAt": "2027-01-05",
    "reviewDate": "2027-12-01",
}


def write_guide(directory, slug="pension", body=BODY, **fields):
    """Write a valid guide with `fields` replaced. A field that is None is left out."""
    front_matter = "".join(
        f"{name}: {value}\n"
        for name, value in (DEFAULT_FIELDS | fields).items()
        if value is not None
    )
    path = directory / f"{slug}.md"
    path.write_text(f"---\n{front_matter}---\n\n{body}\n", encoding="utf-8")
    return path
