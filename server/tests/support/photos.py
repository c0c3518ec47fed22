"""Turns the pages in fixtures/letters into the photos that people take of them."""

from io import BytesIO
from pathlib import Path

import cv2
import numpy as np
from PIL import ExifTags, Image

LETTERS_DIRECTORY = Path(__file__).parents[1] / "fixtures" / "letters"
DARK_TABLE = (60, 70, 90)
WHITE_TABLE = (255, 255, 255)
TILTED_CORNERS = [(190, 90), (820, 130), (930, 1130), (70, 1080)]


def load_page(name):
    return cv2.imread(str(LETTERS_DIRECTORY / f"{name}.jpg"))


def create_blank_page():
    return np.full((900, 700, 3), 250, np.uint8)


def encode_image(image, image_format="JPEG", exif_orientation=1):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = exif_orientation
    output = BytesIO()
    Image.fromarray(image[..., ::-1]).save(output, image_format, quality=88, exif=exif)
    return output.getvalue()


def project_page(page, corners=TILTED_CORNERS, table_color=DARK_TABLE):
    """Return a noisy 1000 by 1200 photo in which the corners of `page` lie at `corners`."""
    height, width = page.shape[:2]
    page_corners = np.float32([(0, 0), (width, 0), (width, height), (0, height)])
    transform = cv2.getPerspectiveTransform(page_corners, np.float32(corners))
    return add_noise(cv2.warpPerspective(page, transform, (1000, 1200), borderValue=table_color))


def add_noise(image):
    noise = np.random.default_rng(seed=0).normal(0, 2, image.shape)
    return (image * 0.95 + noise).clip(0, 255).astype(np.uint8)


def blur_photo(photo, sigma):
    return add_noise(cv2.GaussianBlur(photo, (0, 0), sigma))


def blur_lower_half(photo, sigma):
    middle = len(photo) // 2
    return add_noise(np.vstack([photo[:middle], cv2.GaussianBlur(photo, (0, 0), sigma)[middle:]]))


def curl_page(page, amplitude):
    """Bend the right side of `page` downward by `amplitude` pixels."""
    y, x = np.indices(page.shape[:2], dtype=np.float32)
    bent_y = y - amplitude * (x / page.shape[1]) ** 3
    return cv2.remap(page, x, bent_y, cv2.INTER_CUBIC, borderMode=cv2.BORDER_REPLICATE)
