import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from tests.extraction.catalog.letters import classify_layout, get_type_id
from todoku.extraction.catalog.classification import classify_document
from todoku.extraction.result import Category


@pytest.mark.parametrize(
    ("subject", "expected"),
    [
        ("市民税・県民税", "resident_tax_demand"),
        ("国民健康保険料", "health_insurance_demand"),
        ("水道料金", "utility_demand"),
        ("賃料", "rent_arrears"),
        ("霊園管理料", "unpaid_bill_reminder"),
    ],
)
def test_subject_decides_between_types_that_share_a_title(subject, expected):
    assert get_type_id(f"# 督促状\n種別 | {subject}") == expected


def test_document_named_in_a_checklist_is_not_the_type():
    layout = "# 年末調整書類の提出について\n提出するもの\n源泉徴収票\n控除証明書"

    assert get_type_id(layout) == "year_end_adjustment"


def test_passing_mention_of_a_subject_gives_the_broad_type():
    layout = """
        # 請求書
        毎度ありがとうございます。下記のとおりご請求いたします。
        ご請求金額 | 5,500円
        作業中は水道をお借りすることがあります。
    """

    assert get_type_id(layout) == "invoice"


def test_opening_sentence_can_give_the_subject():
    layout = "# 催告書\nあなたの国民健康保険料は、いまだに納付がありません。"

    assert get_type_id(layout) == "health_insurance_demand"


def test_title_in_body_size_is_found_by_its_form_and_position():
    layout = "入居者各位\n排水管清掃のお知らせ\n日頃よりご協力いただきありがとうございます。\n以上"

    assert get_type_id(layout) == "drain_cleaning"


def test_first_page_title_outranks_an_enclosed_form():
    pages = (
        "# 予防接種のお知らせ\n期限までに受けてください。",
        "# 委任状\n氏名 | 住所\n代理人を記入してください。",
    )

    assert get_type_id(*pages) == "vaccination_notice"


@pytest.mark.parametrize(("title", "expected"), [("市民税納付書", True), ("払込取扱票", False)])
def test_second_page_is_another_bill_only_if_its_subject_differs(title, expected):
    pages = [
        f"# {name}\n下記の金額を納期限までに納めてください。" for name in ("ガス料金請求書", title)
    ]

    assert classify_layout(*pages).has_several_bills is expected


def test_wrapped_title_is_reported_whole():
    layout = "# 図書館の休館日の\n# 変更について\n来月から休館日が毎週月曜日に変わります。"

    assert classify_layout(layout).printed_title == "図書館の休館日の変更について"


def test_uncertain_character_in_a_title_is_tolerated():
    assert get_type_id("# 給与所得の源泉微収票\n支払金額", score=0.8) == "withholding_slip"


def test_clearly_read_character_in_a_short_keyword_is_not_a_slip():
    assert get_type_id("# 国税調査\n対象の一覧") is None


def test_politely_titled_letter_about_a_missed_payment_is_a_demand():
    layout = "# お支払いのお願い\n電気料金 | 11月分\nご入金の確認がとれておりません。"

    assert get_type_id(layout) == "utility_demand"


def test_price_revision_is_not_a_bill():
    assert get_type_id("# 電気料金のお知らせ(料金改定)\n従量電灯B") == "utility_price_change"


def test_unpaid_slip_with_a_receipt_stub_is_not_a_receipt():
    assert get_type_id("# 払込票 | # 領収証書\n金額 | 3,000円\nお支払期限 | 2月1日") == "invoice"


def test_till_receipt_without_a_title_is_recognized_by_its_labels():
    layout = "# まるやま商店\n小計 | ¥780\n合計 | ¥842\nお預り | ¥1,000\nお釣り | ¥158"

    assert get_type_id(layout) == "receipt"


def test_blank_form_about_a_fee_is_not_a_bill():
    assert get_type_id("# 学費延納願\n氏名 | 学籍番号\n納付できない理由") == "application_form"


def test_request_for_payment_is_not_an_information_type_on_the_same_topic():
    layout = "# 塗装工事代金のお支払いについて\n下記の口座へお振り込みください。"

    assert get_type_id(layout) == "invoice"


def test_claim_form_is_not_an_invoice():
    assert get_type_id("# 戸籍証明書等交付請求書\n氏名 | 住所\n手数料合計") == "application_form"


def test_broad_type_takes_its_category_from_the_subject():
    classification = classify_layout(
        "# 口座振替不能のお知らせ\n種別 | 国民健康保険料\n若葉市長\n国保年金課"
    )

    assert classification.category is Category.HEALTH_INSURANCE


def test_letter_outside_the_catalog_is_unknown():
    assert get_type_id("# 秋の俳句作品集\n古池や蛙飛び込む水の音") is None


def test_letter_without_text_is_unknown():
    assert classify_document([]).document_type is None


@pytest.mark.parametrize(
    "layout",
    [
        "# 差押予告書\n税目 | 市県民税",
        "# 給水停止予告書\n水道料金が未納です。",
        "# 支払督促\n若葉簡易裁判所",
        "# 電気料金ご請求書\n送電停止予定日 | 2月10日",
        "# 最終催告書\n種別 | 国民健康保険料",
    ],
)
def test_seizure_cutoff_and_court_mail_are_urgent(layout):
    assert classify_layout(layout).is_urgent


def test_small_print_about_seizure_is_not_urgent():
    layout = "# 市民税納税通知書\n完納されないときは、財産の差押えを受けることがあります。"

    assert not classify_layout(layout).is_urgent


def test_certificate_listed_on_a_receipt_is_not_the_type():
    assert get_type_id("# 領収書\n# 課税証明書\n合計 | ¥300\nお釣り | ¥700") == "receipt"


@settings(max_examples=50, derandomize=True, deadline=None)
@given(st.text(alphabet="# |\n。(督促状市民税請求書のお知らせ0-円", max_size=60))
def test_any_text_gets_a_category(layout):
    assert classify_layout(layout).category in Category


def test_finalized_subsidy_is_a_decision_and_not_a_guide():
    assert get_type_id("# 住宅改修補助金交付確定通知書") == "benefit_decision"


@pytest.mark.parametrize(
    ("layout", "expected"),
    [
        ("# 分割納付計画書\n納税相談 | 毎週水曜日\n担当 | 納税課", Category.TAX),
        ("# 請求書\n修繕費 | 8,000円\n借主負担 | 4,000円\n振込先 | あかね", Category.HOUSING),
        ("# 社宅使用料のお知らせ", Category.HOUSING),
    ],
)
def test_subject_keywords_decide_the_category(layout, expected):
    assert classify_layout(layout).category is expected
