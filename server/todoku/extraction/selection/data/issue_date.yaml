# Scores a date as the day on which the letter was written. See `RuleSet` in rules.py.
labels:
  - meaning: date of issue, preparation, dispatch, notice or billing
    example: 発行年月日
    pattern: (発行|作成|発送|発付|発信|通知|請求|投函|送付|督促)(年月)?日|発行|作成
    weight: 8
  - meaning: date of delivery or of this meter reading
    example: 今回検針日
    pattern: (配達|検針)(年?月)?(日|日時)
    weight: 5
  - meaning: any other day or period
    example: 口座開設日
    pattern: 日|日時|期間|期限
    weight: -1

phrases:
  - meaning: issued or prepared on this date
    example: 発行
    pattern: ^(発行|作成|発送)\)?$
    weight: 8
  - meaning: followed by the title of the official who signs
    example: 若葉市長
    pattern: ^[^、]{1,8}([市区町村]長|知事|署長)
    weight: 6

modifiers:
  - meaning: an earlier or a later letter
    example: 当初通知日
    pattern: 当初|前回|次回
    scope: label
    weight: -8
  - meaning: the row of an installment
    example: 第1期
    pattern: '[0-9][期回]|[前後]期'
    scope: label
    weight: -1
