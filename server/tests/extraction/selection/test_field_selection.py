from hypothesis import given, seed, settings
from hypothesis import strategies as st

from tests.extraction.selection.layouts import BILL, REFUND_NOTICE, UNKNOWN_TYPE, select_from_layout
from todoku.extraction.result import LOW_CONFIDENCE_THRESHOLD, AmountKind, DeadlineKind

LABELS = ["納期限", "発行日", "合計", "納付額", "還付額", "第1期", "第2期", "納付済", "若葉市長"]
DATES = ["令和8年6月30日", "2月29日(月)", "2100年12月31日", "1/2", "翌月末日", "発行日から99年以内"]
AMOUNTS = ["12,000円", "▲3,200", "0", "99,999,999円", "12,OOO円"]
PHRASES = ["までに納めてください。", "口座から振り替えます。", "から", "(", "|", "|", "\n", "\n"]


@seed(1)
@settings(deadline=None)
@given(
    st.lists(st.sampled_from(LABELS + DATES + AMOUNTS + PHRASES), min_size=8, max_size=40),
    st.sampled_from([BILL, REFUND_NOTICE, UNKNOWN_TYPE]),
)
def test_any_layout_gives_consistent_fields(tokens, priors):
    fields = select_from_layout("".join(tokens), priors=priors)

    assert (fields.deadline is None) == (fields.deadline_kind == DeadlineKind.NONE)
    assert (fields.amount_yen is None) == (fields.amount_kind == AmountKind.NONE)
    assert bool(fields.doubts) == (fields.confidence < LOW_CONFIDENCE_THRESHOLD)
