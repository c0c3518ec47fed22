"""Find the number that the letter gives for inquiries."""

import re
from collections.abc import Iterator, Sequence

from todoku.extraction.layout.geometry import is_same_row, measure_distance
from todoku.extraction.ocr.text_line import TextLine

# Vertical text prints its digits as kanji.
TO_ASCII = str.maketrans("〇一二三四五六七八九ー−‐", "0123456789---")
# 03-1234-5678, 045(123)4567 or (045)123-4567, but not part of a longer reference number.
PHONE_NUMBER = re.compile(
    r"(?<!\d)(?<!\d-)(?P<area>0\d{1,4})[-()] ?"
    r"(?P<exchange>\d{1,4})[-)] ?(?P<line>\d{3,4})(?![\d-])"
)
PHONE_DIGIT_COUNTS = (10, 11)
MIN_DIGIT_SCORE = 0.5
# Stacked kanji digits (一, 二, 三) are easily confused.
MIN_VERTICAL_DIGIT_SCORE = 0.9
MAX_LABEL_DISTANCE_IN_LINE_HEIGHTS = 2.5
MAX_LABEL_LENGTH = 16

# A fax, an emergency or accident line, the reader's own number, or a reference number:
# FAX, ガスもれ専用, ご利用電話番号, お客様番号
OTHER_NUMBER_LABEL = re.compile(
    r"(?<![L話][/・&])FAX|ファ[ッツ]?ク[スシ]|[も漏]れ|事故|紛失|盗難|購入店|内訳|ご利用(電話|番号)"
    r"|ご契約(電話|回線)|対象(電話|回線)|(?<!電話)(?<!専用)番号|コード|口座",
    re.IGNORECASE,
)
# "Inquiries", "contact", "advice", "customer center" or "help desk": お問い合わせ
INQUIRY_LABEL = re.compile(
    r"問い?合|連絡先|相談|照会先|カスタマー|お客(様|さま)[セ係窓]|デスク|窓口"
)
# "Phone", "direct line", or a department (section, desk, center, reception): 電話, 納税課
PHONE_LABEL = re.compile(
    r"電話|テレホン|TEL|[☎℡]|ダイヤル|直通|[課係]|センター|受付|担当", re.IGNORECASE
)
# A company, an office, a school, a clinic, a department or weekday hours: 株式会社, 年金事務所
ORGANIZATION = re.compile(
    r"会社|\(株\)|法人|事務[所局]|役所|センター|支店|金庫|協会|学校|病院|クリニック|[課係署局]|平日"
)
# A slip prints the payer's own number under their name: 山田様
ADDRESSEE = re.compile(r"様$|依頼人", re.MULTILINE)
# Toll-free and shared-cost numbers belong to organizations.
SERVICE_PREFIXES = ("0120", "0800", "0570")
# An unlabeled mobile number is more often the reader's own than the sender's.
MOBILE_PREFIXES = ("070", "080", "090")


def find_inquiry_number(lines: Sequence[TextLine]) -> str | None:
    """Return the best labeled phone number, or None. The first one printed wins a tie."""
    candidates = [candidate for line in lines for candidate in _score_numbers(line, lines)]
    score, number = max(candidates, key=lambda candidate: candidate[0], default=(-1, ""))
    return number if score >= 0 else None


def _score_numbers(line: TextLine, lines: Sequence[TextLine]) -> Iterator[tuple[int, str]]:
    min_score = MIN_VERTICAL_DIGIT_SCORE if line.is_vertical else MIN_DIGIT_SCORE
    label_start = 0
    for match in PHONE_NUMBER.finditer(line.text.translate(TO_ASCII)):
        label = line.text[label_start : match.start()].strip(" (") or _get_left_text(line, lines)
        label_start = match.end()
        if (
            len("".join(match.groups())) not in PHONE_DIGIT_COUNTS
            or line.get_span_score(*match.span()) < min_score
            or OTHER_NUMBER_LABEL.search(label.rpartition("。")[-1][-MAX_LABEL_LENGTH:])
        ):
            continue
        nearby_text = _get_nearby_text(line, lines)
        score = (
            2 * bool(INQUIRY_LABEL.search(label))
            + 2 * bool(INQUIRY_LABEL.search(nearby_text))
            + bool(PHONE_LABEL.search(label) or match["area"] in SERVICE_PREFIXES)
            + bool(ORGANIZATION.search(nearby_text))
            - 2 * bool(ADDRESSEE.search(nearby_text))
            - (match["area"] in MOBILE_PREFIXES)
        )
        yield score, "-".join(match.groups())


def _get_left_text(line: TextLine, lines: Sequence[TextLine]) -> str:
    left_lines = [
        other
        for other in lines
        if other.page_index == line.page_index
        and other.box.center_x < line.box.left
        and is_same_row(line.box, other.box)
    ]
    return max(left_lines, key=lambda other: other.box.right).text if left_lines else ""


def _get_nearby_text(line: TextLine, lines: Sequence[TextLine]) -> str:
    max_distance = MAX_LABEL_DISTANCE_IN_LINE_HEIGHTS * min(line.box.height, line.box.width)
    return "\n".join(
        other.text
        for other in lines
        if other.page_index == line.page_index
        and measure_distance(line.box, other.box) <= max_distance
    )
