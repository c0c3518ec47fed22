from tests.extraction.selection.layouts import select_from_layout
from todoku.extraction.result import PixelBox, SourceField, SourceRegion


def test_region_locates_the_value_and_its_label():
    fields = select_from_layout("ご請求書", "ご請求金額 | 10,623円")

    assert fields.source_regions == (
        SourceRegion(
            field=SourceField.AMOUNT_YEN,
            page_index=1,
            box=PixelBox(x=320, y=0, width=140, height=20),
            label_box=PixelBox(x=0, y=0, width=100, height=20),
            printed_text="10,623円",
        ),
    )


def test_each_installment_has_a_pair_of_regions():
    fields = select_from_layout("""
        期別 | 納付額 | 納期限
        第1期 | 37,500 | R8.6.30
        第2期 | 37,000 | R8.8.31
    """)

    regions = [(region.installment_index, region.printed_text) for region in fields.source_regions]
    assert regions == [(0, "R8.6.30"), (0, "37,500"), (1, "R8.8.31"), (1, "37,000")]


def test_debit_has_a_region_for_its_transfer_date():
    fields = select_from_layout("振替金額 | 7,020円\n振替予定日 | 1月26日")

    assert fields.source_regions[-1].field == SourceField.TRANSFER_DATE
