import pytest

from tests.extraction.selection.layouts import create_lines
from todoku.extraction.explanation.phone_numbers import find_inquiry_number


@pytest.mark.parametrize(
    "text",
    [
        "料金センター045-123-4567",
        "TEL 045(123)4567",
        "☎(045)123-4567",
        "電話〇四五(一二三)四五六七",
    ],
)
def test_printed_forms_give_one_format(text):
    assert find_inquiry_number(create_lines(text)) == "045-123-4567"


@pytest.mark.parametrize(
    "layout",
    [
        "お問い合わせ FAX 045-123-9999 電話 045-123-4567",
        "ガスもれ専用 0120-000-999\n\n\n\n電話 045-123-4567",
        "代表電話 045-123-0000\n\n\n\nお問い合わせ | 045-123-4567",
    ],
)
def test_inquiry_line_is_preferred_to_other_numbers(layout):
    assert find_inquiry_number(create_lines(layout)) == "045-123-4567"


@pytest.mark.parametrize(
    "layout",
    [
        "お問い合わせ\nFAX | 045-123-9999",
        "ご利用電話番号 090-0000-4821",
        "お客様番号 042-663-0918",
        "ご依頼人 山田太郎様\n電話 045-123-4567",
    ],
)
def test_number_that_is_not_for_inquiries_is_never_given(layout):
    assert find_inquiry_number(create_lines(layout)) is None


def test_illegible_number_is_not_given():
    assert find_inquiry_number(create_lines("電話 045-123-4567", score=0.4)) is None


def test_unlabeled_landline_is_given():
    assert find_inquiry_number(create_lines("045-123-4567")) == "045-123-4567"


def test_unlabeled_mobile_number_is_not_given():
    assert find_inquiry_number(create_lines("090-0000-4821")) is None
