from datetime import date

import pytest

from tests.support.photos import LETTERS_DIRECTORY
from todoku.extraction.builtin_extractor import BuiltinExtractor
from todoku.extraction.result import LOW_CONFIDENCE_THRESHOLD, AmountKind, Category


@pytest.fixture(scope="module")
def extract_letter():
    extractor = BuiltinExtractor()
    extractor.load_models()
    return lambda name: extractor.extract_document(
        [(LETTERS_DIRECTORY / f"{name}.jpg").read_bytes()], scan_date=date(2026, 12, 20)
    )


@pytest.fixture(scope="module")
def water_bill(extract_letter):
    return extract_letter("bill")


def test_bill_gives_its_sender_deadline_and_amount(water_bill):
    document = water_bill.document

    assert (document.category, document.issuer_ja) == (Category.UTILITY, "若葉市")
    assert (document.deadline, document.amount_yen) == (date(2026, 6, 30), 12_340)
    assert document.confidence >= LOW_CONFIDENCE_THRESHOLD


def test_source_regions_lie_on_the_stored_page(water_bill):
    [page] = water_bill.pages
    boxes = [region.box for region in water_bill.document.source_regions]

    assert len(boxes) == 2
    assert all(box.x + box.width <= page.width for box in boxes)
    assert all(box.y + box.height <= page.height for box in boxes)


def test_meter_slip_is_a_debit_without_a_deadline(extract_letter):
    document = extract_letter("slip").document

    assert (document.amount_yen, document.amount_kind) == (7020, AmountKind.DIRECT_DEBIT)
    assert (document.deadline, document.transfer_date) == (None, date(2027, 1, 6))
