import pytest

from tests.extraction.catalog.letters import classify_layout, get_type_id
from todoku.extraction.catalog.scam_detection import load_scam_rules
from todoku.extraction.catalog.urgency import load_urgency_patterns

SCAMS = {
    "lawsuit": """
        # 民事訴訟最終通達書
        契約会社より訴状が提出されました。
        取り下げのご相談は必ずご本人様からご連絡ください。
    """,
    "utility": """
        # 電気料金未納のお知らせ
        お客様各位
        本日中にお支払いがない場合、送電を停止します。
        コンビニでプリペイドカードを購入し、番号をお知らせください。
    """,
    "tax": """
        # 差押最終通知
        未納の住民税を48時間以内に下記へお振り込みください。
        口座名義 | ヤマダタロウ
        担当者直通 080-0000-1234
    """,
    "delivery": """
        # ご不在連絡票
        再配達には再配達手数料220円が必要です。
        QRコードからクレジットカード情報を入力してください。
    """,
    "immigration": """
        # 在留資格取消予告
        強制送還を避けるには、在留資格の保証金をお支払いください。
        この件は勤務先や家族に相談しないでください。
    """,
    "refund": """
        # 医療費還付金のお知らせ
        キャッシュカードと携帯電話をお持ちのうえ、お近くのATMからお電話ください。
    """,
    "bank_card": """
        # キャッシュカード交換のお願い
        現在のキャッシュカードを同封の封筒でご返送ください。
        確認のため暗証番号をご記入ください。
    """,
    "rent": """
        # 家賃振込先変更のお知らせ
        これまでの口座は使えません。担当者の口座へお振り込みください。
        管理会社への確認はお控えください。
    """,
    "data_leak": """
        # 個人情報流出のお知らせ
        削除には費用が必要です。現金をレターパックでお送りください。
    """,
    "instructions_as_a_list": """
        # ガス料金のお知らせ
        ①ギフトカードを購入
        ②カードの番号を撮影して送る
    """,
    "prize": """
        # ご当選おめでとうございます
        賞金のお受け取りには、手数料を先にお振り込みください。
    """,
    "investment": """
        # 特別出資のご案内
        元本保証で、月利3%の配当をお約束します。
    """,
    "police": """
        # 捜査協力のお願い
        あなた名義の口座が詐欺に使用されたことが判明しました。
        預金は指定の保護口座へ移してください。
    """,
    "account_purchase": """
        # 高額報酬のお仕事
        使っていない銀行口座を買い取ります。
    """,
    "unordered_membership": """
        # 年会費請求書
        ご契約の有無に関わらず料金が発生します。
        未払いの方はブラックリストに登録されます。
    """,
    "parcel_of_cash": """
        # 通関手数料のご請求
        お荷物から金塊が発見されました。
        窓口で目的を尋ねられたら「学費」と答えてください。
    """,
    "scam_that_warns_of_scams": """
        # 未納料金のお知らせ
        有料サイトの料金が未納です。
        ギフトカードを購入し、裏面の番号をお伝えください。
        当社をかたる詐欺にご注意ください。
    """,
}

GENUINE_LETTERS = {
    "tax_demand": """
        # 最終催告書
        市民税が未納です。本日中にご連絡ください。
        納付がない場合は勤務先を調査し、給与を差し押さえます。
    """,
    "debt_collector": """
        # 債権譲受通知書
        若葉債権回収株式会社 | 法務大臣許可番号第000号
        当社は運営会社より債権を譲り受けました。
        お支払いがない場合は法的措置をとります。
        ご本人様からご連絡ください。
        口座名義 | ワカバサイケンカイシュウ(カ
    """,
    "court_order": """
        # 支払督促
        令和8年(ロ)第123号 | 若葉簡易裁判所
        有料動画サイトの利用料金
        2週間以内に督促異議を申し立てないときは、強制執行を受けることがあります。
    """,
    "fraud_prevention_flyer": """
        # 架空請求にご注意
        「総合消費料金が未納です」
        「取り下げ最終期日は本日中」
        「電子マネーを購入して番号を伝えて」
        「法務省管轄支局 民事訴訟管理センター」
        「誰にも口外しないで」
        これはすべて詐欺です。
        消費者ホットライン188
    """,
    "refund_with_a_warning": """
        # 市税還付通知書
        還付金の受け取りのためにATMへ行くようお願いすることはありません。
        職員が暗証番号をお聞きしたり、キャッシュカードをお預かりすることはありません。
    """,
    "bill_payable_by_electronic_money": """
        # 電気料金ご請求書
        電子マネー、クレジットカードでもお支払いいただけます。
        お支払いがない場合は供給を停止します。
    """,
    "failed_debit_from_own_account": """
        # 市税の口座振替不能のお知らせ
        納税者各位
        口座名義人 | フローレスカルロス
        至急納付してください。納付がないときは財産を差し押さえます。
    """,
    "new_managing_agent": """
        # 管理会社変更のお知らせ
        入居者各位
        4月分の家賃から、これまでの口座は使用できません。至急お手続きください。
        振込先 | 若葉銀行 | 担当 090-0000-1234
    """,
    "replacement_bank_card": """
        # キャッシュカード切替のご案内
        お客さま各位
        暗証番号は別便でお知らせします。至急ご確認ください。
    """,
    "housing_lottery_result": """
        # 市営住宅抽選結果のお知らせ
        当選されました。敷金(保証金)を事前に納めてください。
    """,
    "investment_fund_statement": """
        # 配当のお知らせ
        投資信託は元本保証ではありません。
    """,
    "sole_trader_invoice": """
        # 請求書
        お客様各位
        至急お振込みください。
        口座名義 | ヤマダタロウ
    """,
    "private_landlord": """
        # 家賃お支払いのお願い
        家賃と水道料金が未納です。
        口座名義 | ヤマダタロウ
        連絡先 090-0000-1234
    """,
    "my_number_pin_form": """
        # マイナンバーカード交付通知書
        設定する暗証番号をご記入ください。
        公金受取口座も登録できます。
        在留期間を過ぎると在留カードとともに無効になります。
    """,
}


@pytest.mark.parametrize("name", SCAMS)
def test_scam_is_flagged(name):
    assert classify_layout(SCAMS[name]).is_suspected_scam


@pytest.mark.parametrize("name", GENUINE_LETTERS)
def test_genuine_letter_is_not_flagged(name):
    assert classify_layout(GENUINE_LETTERS[name]).scam_indicators == ()


@pytest.mark.parametrize("name", ["tax_demand", "court_order", "fraud_prevention_flyer"])
def test_genuine_letter_has_no_warning_sign(name):
    assert classify_layout(GENUINE_LETTERS[name]).warning_sign is None


def test_one_strong_indicator_is_a_warning_sign_without_a_flag():
    classification = classify_layout("# ガス料金請求書\n担当者の口座へお振り込みください。")

    assert not classification.is_suspected_scam
    assert classification.warning_sign == "Asks for a transfer to a private person's account"


def test_flag_near_the_threshold_is_borderline():
    assert classify_layout(SCAMS["delivery"]).is_borderline_scam


def test_flag_with_several_strong_indicators_is_not_borderline():
    assert not classify_layout(SCAMS["utility"]).is_borderline_scam


def test_strongest_warning_sign_comes_first():
    indicators = classify_layout(SCAMS["utility"]).scam_indicators

    assert indicators[0] == "Asks for payment by prepaid card or gift card"


@pytest.mark.parametrize(
    "name", ["lawsuit", "delivery", "immigration", "refund", "rent", "police", "investment"]
)
def test_scam_type_follows_what_the_letter_claims(name):
    assert get_type_id(SCAMS[name]) == f"suspected_{name}_scam"


def test_scam_is_not_urgent():
    assert not classify_layout(SCAMS["tax"]).is_urgent


def test_every_pattern_matches_its_example():
    rules = load_scam_rules()
    patterns = [rules.warning_sentence, *rules.indicators, *rules.counter_indicators]

    assert [
        pattern.gloss
        for pattern in patterns + load_urgency_patterns()
        if not pattern.matches_sentence(pattern.example)
    ] == []
