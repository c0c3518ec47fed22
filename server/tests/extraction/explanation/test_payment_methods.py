from todoku.extraction.explanation.payment_methods import find_payment_methods


def test_offered_methods_are_listed():
    sentences = ["コンビニエンスストアまたは金融機関でお支払いください。"]

    assert find_payment_methods(sentences) == ["at a convenience store", "at a bank"]


def test_refused_method_is_not_listed():
    sentences = ["コンビニ専用払込票", "郵便局・銀行ではご利用いただけません。"]

    assert find_payment_methods(sentences) == ["at a convenience store"]


def test_refusal_overrides_a_mention_elsewhere():
    sentences = ["コンビニ収納用", "この納付書はコンビニでは納付できません。"]

    assert find_payment_methods(sentences) == []


def test_refusal_after_the_deadline_keeps_the_method():
    sentences = ["コンビニで納付できます。", "期限を過ぎるとコンビニでは納付できません。"]

    assert find_payment_methods(sentences) == ["at a convenience store"]


def test_offer_after_a_refusal_in_one_sentence_is_listed():
    sentences = ["コンビニでは使えませんので、金融機関で納めてください。"]

    assert find_payment_methods(sentences) == ["at a bank"]


def test_method_excluded_in_brackets_is_not_listed():
    sentences = ["金融機関の窓口(ゆうちょ銀行・郵便局を除く)またはコンビニで納めてください。"]

    assert find_payment_methods(sentences) == ["at a convenience store", "at a bank"]


def test_bank_named_in_a_seizure_warning_is_not_a_method():
    assert find_payment_methods(["勤務先、金融機関を調査のうえ差し押さえます。"]) == []
