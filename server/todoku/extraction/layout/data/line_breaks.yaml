# Decides which OCR lines continue one another. Joins and breaks are matched against the text of
# two lines with `\n` between them.
sentence:
  meaning: punctuation, a particle or a polite ending, which sentences have and labels do not
  example: 期限までに納めてください。
  pattern: '[ぁ-ん]、|。|[をはが].{3}|までに|ます|です|ません|ください'

same_row_joins:
  - &value_then_particle
    meaning: a stamped or enlarged value, then the particle that continues its sentence
    example: "2026.6.5\nまでにお越しください"
    pattern: '[0-9日円)]\n(まで|[をにが]|です|必着|限り)'
  - meaning: a particle or a comma, then a value
    example: "お支払期限は\n令和9年1月29日"
    pattern: '[をはに、]\n([0-9]{1,4}[年月,./]|令和|¥|金[0-9])'
  - meaning: a number filled in before a printed "year", "month", "day" or "yen"
    example: "19\n日(火)"
    pattern: '[0-9]\n[年月日円](?![一-鿿])'
  - meaning: a number filled in after a printed era, "year" or "month"
    example: "月\n19"
    pattern: (令和|年)\n[0-9]{1,2}([年月]|$)|月\n[0-9]{1,2}(日|$)
  - meaning: the headers of two digit boxes, such as thousands and hundreds
    example: "千\n百"
    pattern: ^[億万千百十]\n[万千百十円]$
  - meaning: a date, then its weekday
    example: "10/26\n(月)"
    pattern: '[0-9日]\n(\([月火水木金土日]|[月火水木金土日]曜日?$)'
  - &range
    meaning: the two ends of a date range
    example: "令和8年6月1日から\n同年6月30日まで"
    pattern: '[0-9日)]((から|より|~)\n|\n~|\n(?=同年))(同年|令和|R)?[0-9]{1,4}[年月./]'

next_row_joins:
  - *value_then_particle
  - *range
  - meaning: the last syllables of a sentence, or the last character of a date
    example: "引き落としま\nす。"
    pattern: '[ぁ-ん]\n[ぁ-ん]{1,3}。|月[0-9]{1,2}\n日'
  - meaning: a year above its month and day, in a narrow table cell
    example: "令和8年\n8月31日"
    pattern: ^(令和|R)?[0-9]{1,4}年\n[0-9]{1,2}月[0-9末]

breaks:
  - meaning: the end of a sentence
    example: "納めてください。\n納期限"
    pattern: (。|ます|です|ません|ください|[!?])\)?\n
  - meaning: a bullet, a list number or a label starts the next line
    example: "ご確認のうえ\n※注意"
    pattern: \n([※・●○◎■□◆◇★☆▼▶①-⑳]|\([0-9]\)|[0-9][.)](?![0-9])|[一二三四五]、(?![〇一二三四五六七八九])|[^0-9ぁ-ん]{2,6}:)
  - meaning: a closing parenthesis, then a table row with no hiragana
    example: "(火曜は19時まで)\n03-1234-5678"
    pattern: \)\n[^ぁ-ん。]*$
