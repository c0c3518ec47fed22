import pytest

from tests.support.photos import encode_image
from todoku.extraction.ocr.page_reader import PageReader


@pytest.fixture(scope="session")
def page_reader():
    return PageReader()


@pytest.fixture(scope="session")
def read_photo(page_reader):
    return lambda photo, **options: page_reader.read_pages([encode_image(photo, **options)])[0]
