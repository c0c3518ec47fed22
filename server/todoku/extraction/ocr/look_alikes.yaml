# Misreadings of the multilingual recognition model. Every replacement keeps the text's length.

# Characters that are always replaced. OpenCC converts the other Chinese forms.
characters:
  "个": "個" # individual
  "·": "・" # middle dot
  "•": "・"
  "〜": "~" # range mark
  "−": "-" # minus sign
  "–": "-"
  "‐": "-"
  "别": "別" # separate
  "收": "収" # receive
  "學": "学" # study
  "齡": "齢" # age
  "舖": "舗" # shop
  "讓": "譲" # transfer
  "穗": "穂" # ear of grain, in place names
  "樣": "様" # Mr or Ms
  "况": "況" # situation
  "圈": "圏" # area
  "曰": "日" # day
  "對": "対" # toward
  "當": "当" # this
  "區": "区" # ward
  "縣": "県" # prefecture
  "號": "号" # number
  "險": "険" # insurance
  "檢": "検" # inspect
  "證": "証" # certificate
  "濟": "済" # settled
  "續": "続" # continue
  "應": "応" # respond
  "兒": "児" # child
  "帶": "帯" # household
  "滯": "滞" # arrears
  "惠": "恵" # blessing, in names
  "减": "減" # reduce
  "决": "決" # decide
  "吕": "呂" # bath
  "雜": "雑" # miscellaneous
  "璟": "環" # as in environment
  "閔": "関" # institution
  "晝": "書" # document
  "圾": "扱" # handle
  "遲": "遅" # late
  "專": "専" # exclusive
  "澀": "渋" # as in Shibuya

# Characters that are replaced where `pattern` matches them. `{katakana}` and `{kanji}` stand for
# one character of that script. The Nth character of `misread` becomes the Nth of `printed`.
contexts:
  # A kanji inside a katakana word: カ一ド -> カード (card).
  - pattern: "(?<={katakana})[一二力卜口工夕八](?={katakana})"
    misread: 一二力卜口工夕八
    printed: ーニカトロエタハ
  # A kanji or hiragana before a long-vowel mark or a small kana: 力ード, ぺージ (page).
  - pattern: "[二力卜口工夕八へべぺ](?=[ーッュン])|(?<={katakana})卜|卜(?={katakana})"
    misread: 二力卜口工夕八へべぺ
    printed: ニカトロエタハヘベペ
  # Hiragana inside or at the start of a katakana word: モりタ -> モリタ, りボ -> リボ (revolving).
  - pattern: "(?:^|(?<={katakana}))り(?={katakana})"
    misread: り
    printed: リ
  # A lone katakana inside a hiragana word: みどリ坂 -> みどり坂 (Midorizaka, a place name).
  - pattern: "(?<=[ぁ-ゖ])リ(?=[ぁ-ゖ]|{kanji})"
    misread: リ
    printed: り
  # A lone katakana beside a kanji: ロ座 -> 口座 (account), 協カ -> 協力. カ月 (months) is real.
  - pattern: "(?<={kanji})(カ(?![月所国年])|[ロエ])(?!{katakana})|(?<!{katakana})[ロエ](?={kanji})"
    misread: カロエ
    printed: 力口工
  # A long-vowel mark that follows no kana: ー括 -> 一括 (lump sum).
  - pattern: "(?<![ぁ-ヺA-Za-z\\d])ー(?={kanji})"
    misread: ー
    printed: 一
  # A long-vowel mark at the end of a katakana word or of a wrapped line: カ一 -> カー.
  - pattern: "(?<=[ァ-ヺ])一(?=$|[のはをにでが様、。)])"
    misread: 一
    printed: ー
  # A hyphen between digits: 03ー1234 -> 03-1234.
  - pattern: "(?<=\\d)[ー一—―](?=\\d)"
    misread: ー一—―
    printed: "----"
  # A yen sign that starts a number: 夫24000 -> ¥24000.
  - pattern: "^[夫羊半关](?=\\d{3,}円?$)"
    misread: 夫羊半关
    printed: ¥¥¥¥
  # A thousand after a digit: 2壬円 -> 2千円.
  - pattern: "(?<=\\d)[壬干]"
    misread: 壬干
    printed: 千千
  # A full stop in a stamped date: 2026。6.5 -> 2026.6.5.
  - pattern: "(?<=\\d)。(?=-?\\d{1,2}[.。])|(?<=[.。]\\d)。(?=-?\\d)"
    misread: 。
    printed: .
  # Saturday after a date: (±) -> (土).
  - pattern: "(?<=\\()[±士](?=[)・曜])"
    misread: ±士
    printed: 土土
  # The polite prefix before a common noun: 二案内 -> ご案内 (guidance).
  - pattern: "(?<![第十])二(?=案内|挨拶|利用|請求|注意|確認|連絡|協力|使用)"
    misread: 二
    printed: ご
  # Hiragana こ between hiragana: む二たま -> むこたま. 二つ (two) and 二の (of two) are real.
  - pattern: "(?<=[ぁ-ゖ])二(?=[とたまちれ])"
    misread: 二
    printed: こ
  # The postal mark: T100-0001 -> 〒100-0001.
  - pattern: "^[T干](?=\\d{3}-\\d{4}(?![\\d-]))"
    misread: T干
    printed: 〒〒

# Misread words that do not exist, and the printed word.
words:
  微収: 徴収 # collection
  コンビ二: コンビニ # convenience store
  コンピニ: コンビニ
  センタ一: センター # center
  ナンバ一: ナンバー # number
  領取日: 領収日 # receipt date
  領取済: 領収済 # received
  領取証: 領収証 # receipt
  領取書: 領収書
  今和: 令和 # the Reiwa era
  再工ネ: 再エネ # renewable energy
  省工ネ: 省エネ # energy saving
  通知害: 通知書 # notice
  取報: 取扱 # handling
  取入金: 収入金 # income
  取入印紙: 収入印紙 # revenue stamp
  命計: 合計 # total
  力一ド: カード # card
