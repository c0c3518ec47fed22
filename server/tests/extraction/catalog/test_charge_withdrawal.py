import pytest

from tests.extraction.catalog.letters import classify_layout, create_letter, get_type_id
from tests.extraction.explanation.explanations import explain_layout, join_text
from tests.extraction.selection.layouts import select_from_lines
from todoku.extraction.result import LOW_CONFIDENCE_THRESHOLD, AmountKind
from todoku.extraction.selection.selected_fields import Doubt
from todoku.extraction.type_priors import derive_priors

BILL_LAYOUT = "# 請求書\nご請求金額 | 12,000円\nお支払期限 | 2027年1月29日\n\n"
WITHDRAWAL = "上記のご請求は撤回いたします。"


def select_with_type_priors(layout):
    return select_from_lines(create_letter(layout), derive_priors(classify_layout(layout)))


@pytest.mark.parametrize(
    "statement",
    [
        WITHDRAWAL,
        "このご請求を取り消します。",
        "先日の請求書は無効とさせていただきます。",
        "ご請求につきましては、取り下げることといたしました。",
        "ご請求をキャンセルしました。",
        "清掃費は全額免除となりました。",
        "本件のお支払いを免除いたします。",
        "ご請求を取り消しますので、お支払いにならないでください。",
        WITHDRAWAL + "お支払い済みの場合は返金いたします。",
    ],
)
def test_withdrawn_charge_has_no_deadline_or_amount(statement):
    fields = select_with_type_priors(BILL_LAYOUT + statement)

    assert (fields.deadline, fields.amount_yen, fields.amount_kind) == (None, None, AmountKind.NONE)


def test_refund_of_a_withdrawn_charge_is_kept():
    layout = BILL_LAYOUT + WITHDRAWAL + "代金は返金いたします。\n\nご返金額 | 12,000円"

    fields = select_with_type_priors(layout)

    assert (fields.deadline, fields.amount_kind) == (None, AmountKind.REFUND)


def test_withdrawn_amount_is_doubted():
    assert Doubt.AMOUNT_UNCERTAIN in select_with_type_priors(BILL_LAYOUT + WITHDRAWAL).doubts


def test_explanation_of_a_withdrawal_does_not_request_payment():
    layout = BILL_LAYOUT + WITHDRAWAL

    explanation = explain_layout(layout, select_with_type_priors(layout))

    assert "pay" not in join_text(explanation).lower()


@pytest.mark.parametrize(
    "statement",
    [
        "返品された場合はご請求を取り消します。",
        "延滞金のご請求は取り消します。",
        "ご請求は取り消しできません。",
        WITHDRAWAL + "新しい請求書を同封します。",
        "送料は全額免除します。代金は期限までにお支払いください。",
    ],
)
def test_conditional_or_partial_withdrawal_is_still_a_bill(statement):
    assert get_type_id(BILL_LAYOUT + statement) == "invoice"


def test_bill_with_an_unclassified_withdrawal_is_doubted():
    fields = select_with_type_priors(BILL_LAYOUT + "ご請求の撤回が決まりました。")

    assert fields.confidence < LOW_CONFIDENCE_THRESHOLD
