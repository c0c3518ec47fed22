import pytest

from todoku.extraction.model.text_filter import filter_sentences

LETTER_TEXT = "電話000(123)4567 www.wakaba.example"


@pytest.mark.parametrize(
    "sentence",
    [
        "Pay by 30 June 2026.",
        "Pay by June 30th.",
        "Pay by the end of June.",
        "Pay by 2026-06-30.",
        "Pay by 6/30.",
        "It says 6月30日.",
        "Pay ￥１２３４０.",
        "Pay 500 yen.",
        "Pay 12,340.",
        "Call 000-999-9999.",
        "Call 00(9999)9999.",
        "Pay at pay.example.",
        "Pay at PAY.EXAMPLE.",
    ],
)
def test_sentence_with_a_value_or_an_unprinted_contact_is_dropped(sentence):
    assert filter_sentences(f"This is a bill. {sentence}", LETTER_TEXT) == "This is a bill."


@pytest.mark.parametrize(
    "sentence",
    [
        "It covers May 2026.",
        "There are 4 instalments.",
        "Call 000-123-4567.",
        "See www.wakaba.example.",
    ],
)
def test_other_facts_are_kept(sentence):
    assert filter_sentences(sentence, LETTER_TEXT) == sentence
