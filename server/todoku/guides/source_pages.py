"""Download a guide's source page and hash its text."""

import hashlib
import time
from dataclasses import dataclass
from http import HTTPStatus

import httpx
from bs4 import BeautifulSoup

MAX_PAGE_BYTES = 30_000_000
MAX_DOWNLOAD_SECONDS = 120
GONE_STATUSES = {HTTPStatus.NOT_FOUND, HTTPStatus.GONE}
# These elements change without any change to the page's subject.
BOILERPLATE_SELECTOR = "script, style, noscript, template, nav, header, footer, aside"
# Less text than this is the shell of a page that JavaScript fills, whose hash never changes.
MIN_TEXT_LENGTH = 100
LAW_PAGE_PREFIX = "https://laws.e-gov.go.jp/law/"
LAW_FILE_PREFIX = "https://laws.e-gov.go.jp/api/2/law_file/xml/"


@dataclass(frozen=True)
class SourceFailure:
    reason: str
    is_gone: bool = False


def fetch_fingerprint(client: httpx.Client, url: str) -> str | SourceFailure:
    """Return the hash of the main text at `url`, or of its bytes if it is not HTML."""
    try:
        with client.stream("GET", get_download_url(url), follow_redirects=True) as response:
            return _find_response_failure(response) or _hash_body(response)
    except httpx.HTTPError as error:
        return SourceFailure(type(error).__name__)


def get_download_url(url: str) -> str:
    """Return where the text of `url` is: e-Gov's law pages load theirs from its API."""
    return url.replace(LAW_PAGE_PREFIX, LAW_FILE_PREFIX)


def _find_response_failure(response: httpx.Response) -> SourceFailure | None:
    if not response.is_success:
        is_gone = response.status_code in GONE_STATUSES
        return SourceFailure(f"HTTP {response.status_code}", is_gone=is_gone)
    if response.history and response.history[0].url.path != "/" and response.url.path == "/":
        return SourceFailure("redirects to the home page", is_gone=True)
    return None


def _hash_body(response: httpx.Response) -> str | SourceFailure:
    deadline = time.monotonic() + MAX_DOWNLOAD_SECONDS
    body = bytearray()
    for chunk in response.iter_bytes():
        body += chunk
        if len(body) > MAX_PAGE_BYTES or time.monotonic() > deadline:
            return SourceFailure(f"exceeds {MAX_PAGE_BYTES} bytes or {MAX_DOWNLOAD_SECONDS} s")
    if "html" not in response.headers.get("Content-Type", ""):
        return hashlib.sha256(body).hexdigest()
    text = _extract_main_text(bytes(body), response.charset_encoding)
    if len(text) < MIN_TEXT_LENGTH:
        return SourceFailure("no text without JavaScript; compare it in a browser")
    return hashlib.sha256(text.encode()).hexdigest()


def _extract_main_text(html: bytes, encoding: str | None) -> str:
    page = BeautifulSoup(html, "html.parser", from_encoding=encoding)
    for element in page.select(BOILERPLATE_SELECTOR):
        element.extract()
    return "".join((page.main or page.body or page).get_text().split())
