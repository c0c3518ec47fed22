"""Decoding of uploaded pages and encoding of stored pages."""

from io import BytesIO

import cv2
import numpy as np
import PIL.ExifTags
import PIL.Image
import PIL.ImageOps

from todoku.extraction.extractor import ExtractionError, FailureCode, RedactedPage
from todoku.extraction.ocr.images import Image

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_DECODED_PIXEL_COUNT = 30_000_000
# Above the stored size, so that a page that fills only part of the photo keeps its detail.
MAX_DECODED_LONG_EDGE = 2600
MAX_STORED_LONG_EDGE = 2000
MAX_STORED_BYTE_COUNT = 1_500_000
# The other orientations mirror the page, which no later stage could undo.
EXIF_ROTATIONS = (3, 6, 8)
JPEG_QUALITIES = (85, 70, 50, 25)


def decode_page(page_image: bytes, page_index: int) -> Image:
    """Return the pixels of `page_image`, with its EXIF rotation applied.

    Raises:
        ExtractionError: `page_image` is not a complete image in one of ACCEPTED_FORMATS, or it
            decodes to no pixels or to more than MAX_DECODED_PIXEL_COUNT.
    """
    try:
        with PIL.Image.open(BytesIO(page_image), formats=ACCEPTED_FORMATS) as source:
            # A large JPEG is decoded at a fraction of its size, so the cap spares 48 MP photos.
            source.draft("RGB", (MAX_STORED_LONG_EDGE, MAX_STORED_LONG_EDGE))
            if source.width * source.height > MAX_DECODED_PIXEL_COUNT:
                raise ExtractionError(FailureCode.NOT_AN_IMAGE, page_index)
            source.thumbnail((MAX_DECODED_LONG_EDGE, MAX_DECODED_LONG_EDGE))
            is_rotated = source.getexif().get(PIL.ExifTags.Base.Orientation) in EXIF_ROTATIONS
            photo = PIL.ImageOps.exif_transpose(source) if is_rotated else source.copy()
    except (OSError, SyntaxError, ValueError, PIL.Image.DecompressionBombError) as error:
        raise ExtractionError(FailureCode.NOT_AN_IMAGE, page_index) from error
    # The thumbnail of an extremely narrow image can have no pixels.
    if 0 in photo.size:
        raise ExtractionError(FailureCode.PAGE_TOO_SMALL, page_index)
    # Pillow clips 16-bit gray, which scanners can save, instead of scaling it.
    if photo.mode == "I;16":
        photo = photo.point(lambda level: level / 256)
    if photo.has_transparency_data:
        photo = PIL.Image.alpha_composite(
            PIL.Image.new("RGBA", photo.size, "white"), photo.convert("RGBA")
        )
    return cv2.cvtColor(np.asarray(photo.convert("RGB")), cv2.COLOR_RGB2BGR)


def encode_page(image: Image) -> RedactedPage:
    """Encode `image` without metadata, at the best quality that fits MAX_STORED_BYTE_COUNT."""
    for quality in JPEG_QUALITIES:
        _, jpeg = cv2.imencode(".jpg", image, [cv2.IMWRITE_JPEG_QUALITY, quality])
        if jpeg.size < MAX_STORED_BYTE_COUNT:
            break
    return RedactedPage(jpeg=jpeg.tobytes(), width=image.shape[1], height=image.shape[0])
