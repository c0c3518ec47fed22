import pytest

from tests.support.photos import load_page, project_page
from tests.support.text_lines import find_line, get_texts


@pytest.fixture(scope="module")
def page(read_photo):
    return read_photo(project_page(load_page("layouts")))


@pytest.mark.parametrize(
    "expected",
    [
        pytest.param("口座振替のお知らせ", id="white on color"),
        pytest.param("納期限", id="letter-spaced label"),
        pytest.param("¥24100", id="one digit to a box"),
        pytest.param("33,000円", id="repeated narrow digits"),
        pytest.param("若葉住宅管理株式会社", id="under a seal"),
        pytest.param("期限を過ぎると延滞金がかかります。", id="red text"),
        pytest.param("回答期限を確認する", id="under furigana"),
        pytest.param("①7月31日", id="list marker"),
    ],
)
def test_text_is_read_as_one_line(page, expected):
    assert expected in get_texts(page.lines)


def test_adjacent_cells_stay_separate_numbers(page):
    numbers = [text for text in get_texts(page.lines) if text.isdecimal()]

    assert numbers == ["120", "3400", "560", "780", "9100", "230"]


def test_furigana_is_dropped(page):
    assert "かいとう" not in "".join(get_texts(page.lines))


def test_clear_full_width_digits_have_high_scores(page):
    assert min(find_line(page, "令和8年11月20日").character_scores) > 0.9


def test_stored_page_keeps_the_red_seal(page):
    box = find_line(page, "株式会社").get_span_box(7, 10)
    pixels = page.image[int(box.top) : int(box.bottom), int(box.left) : int(box.right)].astype(int)

    assert (pixels[..., 2] - pixels[..., 1]).max() > 100


@pytest.mark.parametrize("expected", ["11月20日", "33,000円", "24100"])
def test_rereading_gives_two_readings_of_the_span_alone(page_reader, page, expected):
    line = find_line(page, expected)
    start = line.text.index(expected)

    readings = page_reader.reread_region(page, line.get_span_box(start, start + len(expected)))

    assert get_texts(readings) == [expected, expected]


def test_thin_digits_in_the_boxes_of_a_date_are_read(read_photo):
    texts = get_texts(read_photo(load_page("date-boxes")).lines)

    assert texts[1:] == ["1", "月", "19", "日(火)"]
