"""List the ways to pay that a letter offers."""

import re
from collections.abc import Sequence

from todoku.extraction.explanation.wording import load_patterns

# "Cannot be used", "is not accepted" or "except": 銀行ではご利用いただけません
REFUSAL = re.compile(
    r"(でき|出来|いただけ|頂け|なれ|使え|られ|払え|扱え|おり|行い|扱い|いたし)ません|不可|できない|を除"
)
# A refusal that applies only after a date, above a sum or to some slips: 期限を過ぎると
REFUSAL_CONDITION = re.compile(r"過ぎ|超え|こえ|以上|期限後|以降|場合|ない(もの|納付書)|訂正")
# "But" and "so" separate a refusal from an offer in one sentence: 使えませんので、銀行で
CLAUSE_BOUNDARY = re.compile(
    r"(?<=ません)(?:ので|が|から)|(?<=ます)が|(?<=できない)(?:ため|ので)|※"
)
# A remark in brackets that holds a refusal: 金融機関(郵便局を除く)
BRACKETED_REFUSAL = re.compile(rf"\([^()]*(?:{REFUSAL.pattern})[^()]*\)?")


def find_payment_methods(sentences: Sequence[str]) -> list[str]:
    """Return phrases such as `at a convenience store`, leaving out any that the letter refuses."""
    clauses = [clause for sentence in sentences for clause in _split_clauses(sentence)]
    offers = [clause for clause in clauses if not REFUSAL.search(clause)]
    refusals = [
        clause
        for clause in clauses
        if REFUSAL.search(clause) and not REFUSAL_CONDITION.search(clause)
    ]
    return [
        method.gloss
        for method in load_patterns("payment_methods").values()
        if method.matches_any(offers) and not method.matches_any(refusals)
    ]


def _split_clauses(sentence: str) -> list[str]:
    remarks = [match[0] for match in BRACKETED_REFUSAL.finditer(sentence)]
    return remarks + CLAUSE_BOUNDARY.split(BRACKETED_REFUSAL.sub("", sentence))
