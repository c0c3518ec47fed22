from io import BytesIO

import numpy as np
import pytest
from PIL import Image

from tests.support.images import PAGE_JPEG
from todoku.extraction.extractor import ExtractionError, FailureCode
from todoku.extraction.ocr.codec import decode_page, encode_page

HEIC_HEADER = b"\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic"


def create_png(mode, size, color=0):
    output = BytesIO()
    Image.new(mode, size, color).save(output, "PNG")
    return output.getvalue()


@pytest.mark.parametrize(
    "content",
    [b"", b"%PDF-1.7", HEIC_HEADER, PAGE_JPEG[:2000], create_png("1", (8000, 8000))],
    ids=["empty", "PDF", "HEIC", "truncated JPEG", "over the pixel cap"],
)
def test_undecodable_page_is_named(content):
    with pytest.raises(ExtractionError) as error:
        decode_page(content, page_index=2)

    assert (error.value.code, error.value.page_index) == (FailureCode.NOT_AN_IMAGE, 2)


def test_transparent_background_becomes_white():
    assert decode_page(create_png("RGBA", (10, 10)), page_index=0).min() == 255


def test_sixteen_bit_gray_keeps_its_level():
    page = decode_page(create_png("I;16", (10, 10), color=100 * 256), page_index=0)

    assert page.max() == 100


def test_extremely_narrow_image_is_too_small():
    with pytest.raises(ExtractionError) as error:
        decode_page(create_png("L", (60_000, 2)), page_index=0)

    assert error.value.code == FailureCode.PAGE_TOO_SMALL


def test_stored_page_has_no_exif_data():
    page = encode_page(np.zeros((30, 20, 3), np.uint8))

    image = Image.open(BytesIO(page.jpeg))
    assert (image.size, dict(image.getexif())) == ((page.width, page.height), {})


def test_noisy_page_is_stored_under_the_byte_limit():
    noise = np.random.default_rng(seed=0).integers(0, 256, (2000, 2000, 3), dtype=np.uint8)

    assert len(encode_page(noise).jpeg) < 1_500_000
