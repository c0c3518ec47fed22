from hypothesis import given, settings
from hypothesis import strategies as st

from todoku.extraction.japanese.vocabulary import Vocabulary

VOCABULARY = Vocabulary(
    {"村": "village", "控え": "copy", "再提出": "resubmission", "提出期限": "deadline"}
)


def list_values(text):
    return [value for _, value in VOCABULARY.split_text(text) if value]


def test_longer_of_two_overlapping_matches_wins():
    assert list_values("再提出期限") == ["deadline"]


def test_short_spelling_inside_another_word_is_no_match():
    assert list_values("中村") == []


def test_noun_is_a_match():
    assert list_values("控えを保管してください") == ["copy"]


def test_verb_with_the_same_spelling_is_no_match():
    assert list_values("入浴はお控えください") == []


def test_doubtful_character_may_differ():
    [match] = VOCABULARY.find_matches("提山期限", doubtful_indexes={1})

    assert match.spelling == "提出期限"


def test_trusted_character_may_not_differ():
    assert VOCABULARY.find_matches("提示期限") == []


@settings(derandomize=True, deadline=None)
@given(st.text("村控え再提出期限の a"))
def test_segments_join_to_the_text(text):
    assert "".join(segment for segment, _ in VOCABULARY.split_text(text)) == text
