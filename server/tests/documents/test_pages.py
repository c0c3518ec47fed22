from io import BytesIO

from PIL import Image

from tests.support.api import get_error, scan_document
from tests.support.images import PAGE_JPEG
from todoku.documents.page_images import THUMBNAIL_LONG_EDGE


def test_page_image_matches_its_description(client):
    document = scan_document(client, [PAGE_JPEG, PAGE_JPEG])

    response = client.get(f"/documents/{document['id']}/pages/1")

    page = document["pages"][1]
    assert response.headers["Content-Type"] == "image/jpeg"
    assert len(response.content) == page["bytes"]
    assert Image.open(BytesIO(response.content)).size == (page["width"], page["height"])


def test_thumbnail_is_scaled_down(client):
    response = client.get(f"/documents/{scan_document(client)['id']}/pages/0?size=thumbnail")

    assert max(Image.open(BytesIO(response.content)).size) == THUMBNAIL_LONG_EDGE


def test_unredacted_upload_is_never_served(client, paused_queue):
    response = client.get(f"/documents/{scan_document(client)['id']}/pages/0")

    assert get_error(response) == (404, "not_found")


def test_page_beyond_the_last_is_not_found(client):
    response = client.get(f"/documents/{scan_document(client)['id']}/pages/1")

    assert get_error(response) == (404, "not_found")
