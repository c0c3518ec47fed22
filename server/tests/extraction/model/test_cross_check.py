import pytest

from tests.support.model_answers import BILL_ANSWER, SCAN_DATE
from tests.support.photos import load_page
from todoku.extraction.builtin_extractor import interpret_lines
from todoku.extraction.model.answer import ModelAnswer
from todoku.extraction.model.cross_check import merge_answer
from todoku.extraction.result import LOW_CONFIDENCE_THRESHOLD


@pytest.fixture(scope="module")
def lines(read_photo):
    return read_photo(load_page("bill")).lines


@pytest.fixture(scope="module")
def builtin(lines):
    return interpret_lines(lines, SCAN_DATE, lambda page_index, box: [])


def create_answer(**fields):
    return ModelAnswer.model_validate(BILL_ANSWER | fields)


@pytest.mark.parametrize(
    "fields",
    [
        pytest.param({"deadline": "2026-07-15"}, id="date not printed"),
        pytest.param({"amountYen": 99000}, id="amount not printed"),
        pytest.param({"deadline": "2026-06-10"}, id="issue date"),
        pytest.param({"amountYen": 9870}, id="previous payment"),
        pytest.param({"amountKind": "paid"}, id="other amount kind"),
    ],
)
def test_unconfirmed_answer_has_low_confidence(builtin, lines, fields):
    document = merge_answer(create_answer(**fields), builtin, lines)

    assert document.confidence < LOW_CONFIDENCE_THRESHOLD <= builtin.confidence


def test_source_regions_show_the_values_that_the_model_chose(builtin, lines):
    document = merge_answer(create_answer(amountYen=9870), builtin, lines)

    assert [region.printed_text for region in document.source_regions] == [
        "令和8年6月30日",
        "9,870円",
    ]


def test_texts_that_copy_the_date_or_amount_are_replaced(builtin, lines):
    answer = create_answer(summaryEn="You owe ¥12,340.", nextSteps=["Pay by 30 June.", "Keep it."])

    document = merge_answer(answer, builtin, lines)

    assert (document.summary_en, document.next_steps) == (builtin.summary_en, builtin.next_steps)


@pytest.mark.parametrize(
    "fields",
    [
        {"issuerJa": "水道局 000-999-9999"},
        {"issuerEn": "Waterworks, on 000-999-9999"},
        {"scamIndicators": ["The real office is on 000-999-9999."]},
    ],
)
def test_unprinted_contact_never_reaches_the_result(builtin, lines, fields):
    document = merge_answer(create_answer(**fields), builtin, lines)

    assert "000-999-9999" not in document.model_dump_json()


def test_terms_that_are_not_printed_are_dropped(builtin, lines):
    printed_terms = ["納期限", "請求金額", "督促状"]
    glossary = [
        {"termJa": term, "reading": "よみ · yomi", "meaningEn": "Meaning", "contextEn": "Context."}
        for term in [*printed_terms, "差押", "…"]
    ]

    document = merge_answer(create_answer(glossary=glossary), builtin, lines)

    assert [term.term_ja for term in document.glossary] == printed_terms


@pytest.mark.parametrize("flag", ["is_suspected_scam", "is_urgent"])
def test_model_cannot_clear_a_warning(builtin, lines, flag):
    document = merge_answer(create_answer(), builtin.model_copy(update={flag: True}), lines)

    assert getattr(document, flag)


def test_scam_that_only_the_model_suspects_points_to_the_hotline(builtin, lines):
    document = merge_answer(
        create_answer(scamIndicators=["It asks for gift cards."]), builtin, lines
    )

    assert document.is_suspected_scam
    assert "188" in document.next_steps[0].text
