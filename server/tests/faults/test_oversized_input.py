import resource
import sys
from itertools import chain, repeat

import pytest

from tests.support.api import get_error, upload_pages
from tests.support.images import PAGE_JPEG, create_jpeg_claiming_size

MEBIBYTE = 1024 * 1024
MEMORY_CAP_BYTES = 400 * MEBIBYTE


@pytest.mark.skipif(sys.platform != "linux", reason="prlimit exists only on Linux")
def test_oversized_input_is_refused_under_a_memory_cap(deployment):
    client = deployment.start_api()
    resource.prlimit(deployment.api_process.pid, resource.RLIMIT_DATA, (MEMORY_CAP_BYTES,) * 2)
    part_header = b'--b\r\nContent-Disposition: form-data; name="pages"; filename="a"\r\n\r\n'

    responses = [
        client.post("/auth/apple", content=repeat(bytes(MEBIBYTE), 500)),
        client.post(
            "/documents",
            content=chain([part_header], repeat(bytes(MEBIBYTE), 20)),
            headers={"Content-Type": "multipart/form-data; boundary=b"},
        ),
        upload_pages(client, [create_jpeg_claiming_size(13000, 13000)]),
        upload_pages(client, [PAGE_JPEG[:-500]]),
    ]

    assert [get_error(response) for response in responses] == [
        (413, "body_too_large"),
        (413, "body_too_large"),
        (413, "page_too_large"),
        (422, "not_an_image"),
    ]
    assert upload_pages(client).status_code == 202
