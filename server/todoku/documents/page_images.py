"""Checks uploaded images and makes thumbnails."""

from collections.abc import Sequence
from dataclasses import dataclass
from io import BytesIO
from typing import BinaryIO

from PIL import Image

from todoku.errors import NotAnImageError, PageTooLargeError, PageTooSmallError, TooManyPagesError

MAX_PAGE_COUNT = 5
MAX_PAGE_BYTES = 1536 * 1024
MAX_LONG_EDGE = 3000
MIN_LONG_EDGE = 500
MIN_SHORT_EDGE = 200
UPLOAD_FORMATS = ("JPEG", "PNG")
THUMBNAIL_LONG_EDGE = 400
THUMBNAIL_QUALITY = 80


@dataclass(frozen=True)
class PageImage:
    content: bytes
    width: int
    height: int


def read_uploaded_pages(files: Sequence[BinaryIO]) -> list[PageImage]:
    """Raise an `ApiError` that names the first unusable page. Only the bytes decide the format."""
    if len(files) > MAX_PAGE_COUNT:
        raise TooManyPagesError(f"page_count={len(files)} exceeds {MAX_PAGE_COUNT}")
    return [read_uploaded_page(file, page_index) for page_index, file in enumerate(files)]


def read_uploaded_page(file: BinaryIO, page_index: int) -> PageImage:
    content = file.read(MAX_PAGE_BYTES + 1)
    if len(content) > MAX_PAGE_BYTES:
        raise PageTooLargeError(page_index, f"byte_count exceeds {MAX_PAGE_BYTES}")
    try:
        with Image.open(BytesIO(content), formats=UPLOAD_FORMATS) as image:
            width, height = image.size
            check_dimensions(width, height, page_index)
            # Decoding finds a truncated file. A draft does so at an eighth of a JPEG's size.
            image.draft("L", (1, 1))
            image.load()
    except Image.DecompressionBombError as error:
        raise PageTooLargeError(page_index, f"long edge exceeds {MAX_LONG_EDGE} px") from error
    except (OSError, SyntaxError, ValueError) as error:
        raise NotAnImageError(page_index, "not a complete JPEG or PNG file") from error
    return PageImage(content, width, height)


def check_dimensions(width: int, height: int, page_index: int) -> None:
    short_edge, long_edge = sorted((width, height))
    if long_edge > MAX_LONG_EDGE:
        raise PageTooLargeError(page_index, f"long_edge={long_edge} exceeds {MAX_LONG_EDGE} px")
    if short_edge < MIN_SHORT_EDGE or long_edge < MIN_LONG_EDGE:
        raise PageTooSmallError(
            page_index, f"size={width}x{height} is below {MIN_SHORT_EDGE}x{MIN_LONG_EDGE} px"
        )


def create_thumbnail(jpeg: bytes) -> bytes:
    output = BytesIO()
    with Image.open(BytesIO(jpeg)) as image:
        image.thumbnail((THUMBNAIL_LONG_EDGE, THUMBNAIL_LONG_EDGE), reducing_gap=1)
        image.save(output, "JPEG", quality=THUMBNAIL_QUALITY)
    return output.getvalue()
