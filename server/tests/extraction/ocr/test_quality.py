import cv2
import numpy as np
import pytest

from tests.support.photos import (
    blur_lower_half,
    blur_photo,
    create_blank_page,
    encode_image,
    load_page,
    project_page,
)
from tests.support.text_lines import get_texts
from todoku.extraction.extractor import ExtractionError, FailureCode

BILL = load_page("bill")
BILL_PHOTO = project_page(BILL)
BLANK_PHOTO = project_page(create_blank_page())
SHOW_THROUGH_PHOTO = project_page(255 - cv2.GaussianBlur(255 - BILL[:, ::-1], (0, 0), 1.5) // 12)
STRONG_SHOW_THROUGH = 255 - cv2.GaussianBlur(255 - BILL[:, ::-1], (0, 0), 3) // 5
SMALL_PRINT = np.full_like(BILL, 255)
SMALL_PRINT[:180, :140] = cv2.resize(BILL, (140, 180), interpolation=cv2.INTER_AREA)
BLURRED_PICTURE = cv2.resize(
    np.random.default_rng(seed=0).integers(0, 256, (12, 12, 3), dtype=np.uint8), BILL.shape[1::-1]
)


def get_failure(page_reader, photos):
    with pytest.raises(ExtractionError) as error:
        page_reader.read_pages([encode_image(photo) for photo in photos])
    return error.value.code, error.value.page_index


@pytest.mark.parametrize("sigma", [6, 12, 20])
def test_blurry_page_among_readable_pages_is_named(page_reader, sigma):
    photos = [BILL, blur_photo(BILL_PHOTO, sigma)]

    assert get_failure(page_reader, photos) == (FailureCode.PAGE_BLURRY, 1)


@pytest.mark.parametrize("sigma", [4, 8], ids=["illegible", "beyond detection"])
def test_half_blurred_page_is_blurry(page_reader, sigma):
    photos = [blur_lower_half(np.vstack([BILL, BILL]), sigma)]

    assert get_failure(page_reader, photos) == (FailureCode.PAGE_BLURRY, 0)


@pytest.mark.parametrize("shake_length", [12, 40])
def test_camera_shake_is_reported_as_blur(page_reader, shake_length):
    photos = [cv2.blur(BILL_PHOTO, (shake_length, 1))]

    assert get_failure(page_reader, photos) == (FailureCode.PAGE_BLURRY, 0)


def test_thumbnail_is_too_small(page_reader):
    photos = [BILL, cv2.resize(BILL, (240, 320))]

    assert get_failure(page_reader, photos) == (FailureCode.PAGE_TOO_SMALL, 1)


def test_blank_pages_alone_have_no_text(page_reader):
    assert get_failure(page_reader, [BLANK_PHOTO]) == (FailureCode.NO_TEXT, 0)


@pytest.mark.parametrize(
    "reverse_side",
    [BLANK_PHOTO, blur_photo(BLANK_PHOTO, 6), SHOW_THROUGH_PHOTO, create_blank_page()],
    ids=["sharp", "out of focus", "print shows through", "fills the frame"],
)
def test_blank_reverse_side_is_accepted(page_reader, reverse_side):
    pages = page_reader.read_pages([encode_image(BILL), encode_image(reverse_side)])

    assert pages[1].lines == []


@pytest.mark.parametrize(
    "lower_half",
    [STRONG_SHOW_THROUGH, SMALL_PRINT, BLURRED_PICTURE],
    ids=["print shows through", "small print", "picture"],
)
def test_sharp_page_with_an_unreadable_part_is_accepted(read_photo, lower_half):
    assert "12,340円" in get_texts(read_photo(np.vstack([BILL, lower_half])).lines)


def test_sharp_narrow_slip_is_accepted(read_photo):
    page = read_photo(load_page("slip"))

    assert page.image.shape[:2] == (2000, 480)
    assert "7,020円" in "".join(get_texts(page.lines))


def test_slightly_soft_photo_is_accepted(read_photo):
    assert "12,340円" in get_texts(read_photo(blur_photo(BILL_PHOTO, 2)).lines)
