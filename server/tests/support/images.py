import struct
from io import BytesIO

from PIL import Image

JPEG_START_OF_FRAME = b"\xff\xc0"


def create_image(width=600, height=800, image_format="JPEG"):
    output = BytesIO()
    Image.linear_gradient("L").resize((width, height)).convert("RGB").save(output, image_format)
    return output.getvalue()


PAGE_JPEG = create_image()


def create_jpeg_claiming_size(width, height):
    """Return a file of a few kilobytes whose header declares `width` by `height` pixels."""
    offset = PAGE_JPEG.index(JPEG_START_OF_FRAME) + 5
    return PAGE_JPEG[:offset] + struct.pack(">HH", height, width) + PAGE_JPEG[offset + 4 :]
