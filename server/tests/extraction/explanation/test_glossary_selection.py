import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from tests.extraction.selection.layouts import create_line, create_lines
from todoku.extraction.catalog.document_types import load_document_types
from todoku.extraction.catalog.glossary import load_glossary
from todoku.extraction.explanation.glossary_selection import (
    DICTIONARY_CONTEXT,
    find_key_term_entries,
    select_glossary,
)
from todoku.extraction.result import AmountKind, Category, PixelBox, SourceField, SourceRegion
from todoku.extraction.selection.selected_fields import SelectedFields


def select_terms(
    text, category=Category.OTHER, key_terms=None, title=None, is_scam=False, **fields
):
    """Return the chosen terms by spelling, for a letter with one line for each word of `text`."""
    terms = select_glossary(
        create_lines("\n".join(text.split())),
        category,
        key_terms or {},
        printed_title=title,
        selected_fields=SelectedFields(**fields),
        is_suspected_scam=is_scam,
    )
    return {term.term_ja: term for term in terms}


def test_term_has_a_reading_meaning_and_context():
    term = select_terms("納期限")["納期限"]

    assert term.reading == "のうきげん · nōkigen"
    assert term.meaning_en == "Due date"
    assert term.context_en.startswith("The day by which a payment must be made.")


def test_letter_without_text_has_no_terms():
    assert select_terms("") == {}


def test_at_most_eight_terms_are_chosen():
    text = "督促状 延滞金 納期限 納付書 普通徴収 滞納処分 財産調査 納税管理人 均等割 所得割"

    assert len(select_terms(text)) == 8


def test_form_labels_are_left_out_when_there_are_better_terms():
    assert set(select_terms("氏名 住所 督促状 延滞金 納期限")) == {"督促状", "延滞金", "納期限"}


def test_dictionary_words_fill_up_to_three_terms():
    terms = select_terms("回覧 花火 海岸 屋台")

    assert list(terms) == ["回覧", "花火", "海岸"]
    assert terms["花火"].context_en == DICTIONARY_CONTEXT


def test_title_word_outside_the_glossary_takes_a_free_place():
    terms = select_terms("花火 督促状 延滞金 納期限", title="花火")

    assert list(terms)[3:] == ["花火"]


def test_longest_printed_term_is_chosen():
    assert list(select_terms("国民健康保険料")) == ["国民健康保険料"]


def test_only_one_of_two_synonyms_is_chosen():
    terms = select_terms("納期限 納付期限 延滞金 督促状")

    assert len(terms.keys() & {"納期限", "納付期限"}) == 1


def test_part_of_a_chosen_term_is_left_out():
    assert "督促" not in select_terms("督促状 督促 延滞金 納期限")


def test_term_that_wraps_to_the_next_line_is_found():
    assert "滞納処分" in select_terms("期限までに納付がないときは、滞納処 分を行います。")


def test_title_term_outranks_an_equal_term():
    assert next(iter(select_terms("滞納処分 督促状", title="督促状"))) == "督促状"


def test_label_of_the_deadline_outranks_an_equal_term():
    label = create_line("提出期限").box
    label_box = PixelBox(x=0, y=0, width=round(label.width), height=round(label.height))
    region = SourceRegion(
        field=SourceField.DEADLINE,
        page_index=0,
        box=label_box,
        label_box=label_box,
        printed_text="1月29日",
    )

    terms = select_terms("提出期限 保管期限 保管期限", source_regions=(region,))

    assert next(iter(terms)) == "提出期限"


def test_key_term_context_applies_to_another_spelling():
    terms = select_terms("差し押さえ", key_terms={"差押え": "Specific to this type."})

    assert terms["差し押さえ"].context_en == "Specific to this type."


def test_key_term_context_does_not_apply_to_a_synonym():
    terms = select_terms("検針", key_terms={"検針日": "The day of the reading."})

    assert terms["検針"].context_en != "The day of the reading."


def test_key_term_that_is_not_printed_is_skipped():
    assert list(select_terms("延滞金", key_terms={"督促状": "Specific."})) == ["延滞金"]


def test_amount_kind_context_overrides_key_term_context():
    terms = select_terms(
        "納付書", key_terms={"納付書": "Pay with this."}, amount_kind=AmountKind.DIRECT_DEBIT
    )

    assert "not needed for money that is collected automatically" in terms["納付書"].context_en


def test_amount_kind_chooses_the_meaning():
    terms = select_terms("支払金額", amount_kind=AmountKind.REFUND)

    assert terms["支払金額"].meaning_en == "Amount paid out"


def test_category_chooses_the_context():
    terms = select_terms("収入印紙", category=Category.RESIDENCE)

    assert terms["収入印紙"].context_en.startswith("Immigration fees")


def test_topical_term_is_chosen_among_terms_of_its_topic():
    assert select_terms("前期 授業料 学籍番号 入学金")["前期"].meaning_en == "First semester"


def test_topical_term_is_left_out_of_another_topic():
    assert "前期" not in select_terms("前期 自治会費 班長 回覧板")


def test_suspected_scam_gets_a_warning_instead_of_advice_to_pay():
    terms = select_terms("お支払期限", key_terms={"支払期限": "Pay by this day."}, is_scam=True)

    assert terms["支払期限"].context_en.startswith("A very short deadline")


def test_suspected_scam_gives_an_ordinary_term_no_ordinary_advice():
    terms = select_terms("払込取扱票", is_scam=True)

    assert terms["払込取扱票"].context_en.startswith("Scams borrow words like this")


def test_verb_stem_before_a_noun_particle_is_a_term():
    assert "差止め" in select_terms("手当が差止めになります")


def test_term_that_the_letter_denies_ranks_lower():
    assert next(iter(select_terms("給付金ではありません。 敷金"))) == "敷金"


def test_every_key_term_of_the_catalog_is_in_the_glossary():
    key_terms = {
        term for document_type in load_document_types().values() for term in document_type.terms
    }

    assert [term for term in key_terms if not find_key_term_entries(term)] == []


@settings(derandomize=True, deadline=None, max_examples=50)
@given(st.lists(st.sampled_from(sorted(load_glossary())), max_size=20), st.booleans())
def test_chosen_terms_are_always_printed(spellings, is_scam):
    text = " ".join(spellings)

    assert all(spelling in text for spelling in select_terms(text, is_scam=is_scam))


@pytest.mark.parametrize(
    "spelling",
    ["卒業要件", "退職勧奨", "登園届", "転貸", "休薬", "過失割合", "中継銀行", "世帯分離"],
)
def test_specialist_term_is_explained_by_the_glossary(spelling):
    terms = select_terms(f"{spelling}についてお知らせします。")

    assert terms[spelling].context_en == load_glossary()[spelling][0].context
