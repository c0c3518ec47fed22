import cv2
import numpy as np
import pytest

from tests.support.photos import WHITE_TABLE, curl_page, load_page, project_page
from tests.support.text_lines import find_line, get_texts

BILL = load_page("bill")
# The title, the amount, the due date and the sender, from top to bottom.
KEY_TEXTS = ["水道料金納入通知書", "12,340円", "令和8年6月30日", "若葉市水道局"]


def get_key_texts(page):
    return [text for text in get_texts(page.lines) if text in KEY_TEXTS]


def measure_row_offset(page):
    """Return how far the amount lies above or below its label, in text heights."""
    label, amount = find_line(page, "請求金額").box, find_line(page, "12,340円").box
    return abs(label.center_y - amount.center_y) / label.height


@pytest.mark.parametrize(
    ("quarter_turns", "exif_orientation"),
    [(1, 6), (0, 6), (0, 2), (1, 1), (2, 1), (3, 1)],
    ids=["correct tag", "wrong tag", "wrong mirror tag", "left side", "upside down", "right side"],
)
def test_rotated_page_is_read_and_shown_upright(read_photo, quarter_turns, exif_orientation):
    page = read_photo(np.rot90(BILL, quarter_turns), exif_orientation=exif_orientation)

    assert get_key_texts(page) == KEY_TEXTS
    assert cv2.matchTemplate(page.image, BILL[60:160, 40:450], cv2.TM_CCOEFF_NORMED).max() > 0.9


@pytest.mark.parametrize("quarter_turns", [0, 1, 2, 3])
def test_vertical_writing_is_read_from_right_to_left_at_any_rotation(read_photo, quarter_turns):
    page = read_photo(np.rot90(load_page("vertical"), quarter_turns))

    assert [line.text.rstrip("。") for line in page.lines if line.is_vertical] == [
        "予防接種のお知らせ",
        "市内の医療機関で受けてください",
        "申込みは三月31日までです",
        "白樺市健康推進課",
    ]


def test_page_lying_diagonally_is_read(read_photo):
    photo = project_page(BILL, corners=[(520, 100), (980, 500), (470, 1090), (10, 690)])

    assert get_key_texts(read_photo(photo)) == KEY_TEXTS


def test_table_is_cropped_from_the_stored_page(read_photo):
    page = read_photo(project_page(BILL))

    assert np.mean(page.image < 128) < 0.12


@pytest.mark.parametrize(
    "photo",
    [
        pytest.param(project_page(BILL), id="perspective"),
        pytest.param(project_page(BILL, table_color=WHITE_TABLE), id="white table"),
        pytest.param(
            project_page(BILL, [(20, -50), (1000, 30), (1030, 1200), (-40, 1290)]),
            id="edges cut off",
        ),
        pytest.param(curl_page(BILL, amplitude=60), id="curl"),
    ],
)
def test_table_rows_line_up(read_photo, photo):
    assert measure_row_offset(read_photo(photo)) < 0.25


def test_text_outside_a_printed_panel_is_not_cropped(read_photo):
    flyer = cv2.copyMakeBorder(BILL, 60, 160, 60, 60, cv2.BORDER_CONSTANT, value=(120, 60, 20))
    cv2.putText(flyer, "2026.7.21", (80, 1060), cv2.FONT_HERSHEY_SIMPLEX, 1, (255, 255, 255), 2)

    assert "2026.7.21" in get_texts(read_photo(flyer).lines)


def test_text_in_a_hard_shadow_is_read(read_photo):
    photo = BILL.copy()
    photo[:, 420:] //= 3

    assert get_key_texts(read_photo(photo)) == KEY_TEXTS


def test_png_screenshot_keeps_its_pixels(read_photo):
    assert np.array_equal(read_photo(BILL, image_format="PNG").image, BILL)


def test_large_photo_is_reduced_to_2000_pixels(read_photo):
    page = read_photo(cv2.resize(BILL, (3024, 4032)))

    assert max(page.image.shape) == 2000


def test_dim_page_is_stored_brighter_in_its_own_hue(read_photo):
    dim_yellow_page = (BILL * (0.3, 0.5, 0.5)).astype(np.uint8)

    blue, _, red = np.median(read_photo(dim_yellow_page).image, axis=(0, 1))

    assert red > 220
    assert blue / red == pytest.approx(0.6, abs=0.05)
