"""List what a letter says to bring or enclose."""

import re
from collections.abc import Iterator, Sequence

from todoku.extraction.explanation.wording import load_patterns

# A heading such as "what to bring" or "documents needed", or "bring the following": 持ち物
# A list with no heading starts with "this notice": 本通知書
LIST_START = re.compile(
    r"持ち(物|もの)|持ってくる|持参(品|物|する|いただく)|必要な(もの|物|書類)|(必要|添付|提出)(書類|資料)"
    r"|(提出|添付|お持ち)(する|いただく|していただく)(もの|書類|資料)|(もの|書類).{0,2}(持って|お持ち|持参)"
    r"|下記の(資料|書類)|^\W?(この|本)通知書$"
)
# The next heading (notes, place, hours, deadline, cost, inquiries) or a footnote: ご注意, ※
LIST_END = re.compile(
    r"^\W?\d?\W?(ご?注意?|提出(先|期限|方法)|送付先|場所|会場|受付時間|費用|お?問い?合|その他|どこで|回答書)|^※"
)
# "Please bring", "attach" or "enclose": 本人確認書類をお持ちください
INLINE_REQUEST = re.compile(
    r"お持ち(くだ|のうえ|の上|にな)|持参|を持って|添付(して|のうえ)|添えて|同封(して(くだ|下さ)|のうえ)|一緒に入れて"
)
# A statement in a list is a remark, not an item: 期限を過ぎると保険証として使えなくなります。
REMARK = re.compile(r"(?<!必要)(?<!必要となり)(?<!お願いし)(ます|ません|です)。$")
# "Frequently asked questions", whose answers apply only to some readers: よくある質問
QUESTIONS_HEADING = re.compile(r"^\W?よくあるご?質問")
# "Is not needed": 学生証のコピーは不要です
NOT_NEEDED = re.compile(r"不要|必要(は)?(あり|ござい)ません|いりません|使えません")
# Items between commas, with no full stop: 母子健康手帳、バスタオル、
ENUMERATION = re.compile(r"^[^。]+、[^。]*$")
MAX_LIST_LENGTH = 12
# A label that is centered beside its cell is read after the cell's first lines.
MAX_LINES_BEFORE_LABEL = 2
# "ID such as your residence card" adds nothing to a list that names the card.
SUPERSEDING_ITEMS = {"identity_document": "residence_card"}


def find_required_items(sentences: Sequence[str]) -> list[str]:
    """Return the English names of the known items that the letter asks for."""
    list_texts = [text for text in _iterate_list_texts(sentences) if not NOT_NEEDED.search(text)]
    glosses_by_name = {
        name: item.gloss
        for name, item in load_patterns("required_items").items()
        if item.matches_any(list_texts)
    }
    return [
        gloss
        for name, gloss in glosses_by_name.items()
        if SUPERSEDING_ITEMS.get(name) not in glosses_by_name
    ]


def _iterate_list_texts(sentences: Sequence[str]) -> Iterator[str]:
    remaining_count = 0
    for index, sentence in enumerate(sentences):
        if QUESTIONS_HEADING.search(sentence):
            return
        if LIST_START.search(sentence):
            remaining_count = MAX_LIST_LENGTH + 1
            preceding_texts = sentences[:index][-MAX_LINES_BEFORE_LABEL:]
            if LIST_START.fullmatch(sentence):
                yield from filter(ENUMERATION.search, preceding_texts)
        elif LIST_END.search(sentence):
            remaining_count = 0
        is_list_item = remaining_count > 0 and not REMARK.search(sentence)
        if is_list_item or INLINE_REQUEST.search(sentence):
            yield sentence
        remaining_count -= 1
