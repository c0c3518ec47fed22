import pytest

from tests.extraction.selection.layouts import select_from_layout


@pytest.mark.parametrize(
    ("layout", "expected"),
    [
        ("令和8年6月10日 横浜市長 山田太郎", "横浜市"),
        ("東京都新宿区長", "新宿区"),
        ("お問い合わせ 市川市役所 市民税課", "市川市"),
        ("千葉県知事", "千葉県"),
        ("渋谷税務署長", "渋谷税務署"),
        ("大阪出入国在留管理局", "大阪出入国在留管理局"),
        ("株式会社みどり不動産", "みどり不動産"),
        ("みどり電力株式会社料金センター", "みどり電力"),
        ("管理会社 株式会社みどり不動産", "みどり不動産"),
        ("一般社団法人みどり水泳協会", "みどり水泳協会"),
    ],
)
def test_gives_the_core_name(layout, expected):
    assert select_from_layout(layout).issuer_ja == expected


@pytest.mark.parametrize(
    "third_party",
    [
        "振込先 | 株式会社あかね銀行",
        "勤務先 | 株式会社あかね工業",
        "横浜市長津田町2-1",
        "あかね商事株式会社御中",
    ],
)
def test_third_party_is_not_the_sender(third_party):
    assert (
        select_from_layout(f"{third_party}\n\n\nみどり日本語学校").issuer_ja == "みどり日本語学校"
    )


@pytest.mark.parametrize(
    "consignor_row",
    ["差出人 | 横浜市役所", "差出人:あかね商事株式会社", "ご依頼主 | 日本年金機構"],
)
def test_consignor_is_not_the_issuer_of_a_delivery_notice(consignor_row):
    layout = f"ご不在連絡票\n{consignor_row}\n\n\nみどり急便株式会社"

    assert select_from_layout(layout).issuer_ja == "みどり急便"


def test_sender_label_names_the_issuer_of_an_ordinary_letter():
    assert select_from_layout("お知らせ\n差出人 | 横浜市役所").issuer_ja == "横浜市"
