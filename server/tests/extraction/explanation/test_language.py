from tests.extraction.explanation.explanations import explain_layout, join_text, list_steps

ENGLISH_TEXT = "Please send us the documents that are listed below.\n" * 4


def test_reader_of_an_english_letter_is_told_to_read_it():
    steps = list_steps(explain_layout(ENGLISH_TEXT))

    assert steps[-1] == "Read the letter itself to be sure what it asks."


def test_english_letter_is_not_said_to_have_no_request():
    summary = explain_layout(ENGLISH_TEXT).summary_en

    assert summary.endswith("check it yourself for any request, date or amount.")


def test_english_letter_with_a_japanese_title_needs_no_japanese_reader():
    explanation = explain_layout(f"# 資料提出通知書\n出入国在留管理局\n{ENGLISH_TEXT}")

    assert "Go through the list today. " in join_text(explanation)


def test_partly_translated_letter_still_needs_a_japanese_reader():
    explanation = explain_layout("Dear resident\n裏庭の柿の木について、先日の件でお伝えします。")

    assert "someone who reads Japanese" in join_text(explanation)
