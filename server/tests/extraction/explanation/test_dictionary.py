import pytest

from todoku.extraction.explanation.dictionary import gloss_title


def test_glossary_meaning_comes_before_the_dictionary():
    assert gloss_title("断水のお知らせ") == "Water outage · notice"


def test_word_outside_the_glossary_comes_from_the_dictionary():
    assert gloss_title("樹木剪定のお知らせ") == "Tree · pruning · notice"


def test_compound_is_glossed_as_one_word():
    assert gloss_title("交通安全") == "Traffic safety"


def test_dates_and_connectives_are_left_out():
    assert gloss_title("令和8年度 第3回 防災訓練について") == "Disaster drill"


def test_capitals_inside_a_meaning_are_kept():
    assert gloss_title("マイナンバーカード") == "My Number Card"


@pytest.mark.parametrize("title", ["", "山田太郎様", "12345", "※※"])
def test_title_without_a_known_word_has_no_gloss(title):
    assert gloss_title(title) is None
