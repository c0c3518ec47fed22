# Scores a date as the day of a debit or a refund. See `RuleSet` in rules.py.
labels:
  - meaning: planned or repeated debit
    example: 口座振替予定日
    pattern: (振替|引落|決済)予定(年?月)?日|再(振替|引落)日
    weight: 10
    kinds: [direct_debit]
  - meaning: day of the debit
    example: お引き落とし日
    pattern: (振替|引落|決済)(開始|指定)?(年?月)?日
    weight: 8
    kinds: [direct_debit]
  - meaning: day on which money is paid out
    example: 振込予定日
    pattern: (振込|還付|支給|返金|返還|入金|送金)(予定)?(年?月)?日
    weight: 8
    kinds: [refund]
  - meaning: day of payment
    example: お支払日
    pattern: (支払|返済)(予定|開始)?(年?月)?日
    weight: 7
  - meaning: due date, on which an account is debited
    example: 納期限
    pattern: (納|納付|納入|支払)(期限|期日)日?
    weight: 5
    kinds: [direct_debit]

phrases:
  - meaning: will be debited on this date
    example: にご指定の口座から引き落とします
    pattern: ^\)?に.{0,30}(振替|引落)(し|を行い|され|となり|させていただき)?(いたし)?(ます|予定)|^[はが].{0,12}(振替|引落し?)日です
    weight: 8
    kinds: [direct_debit]
  - meaning: will be paid out on this date
    example: に振り込む予定です
    pattern: ^\)?(頃|ごろ)?(まで)?に.{0,45}(振込|支給|還付|返金|入金|送金).{0,8}(ます|予定)
    weight: 8
    kinds: [refund]
    unless:
      meaning: a request or a condition
      example: までに申請された場合は翌月に振り込みます
      pattern: ください|願い|場合|分は

modifiers:
  - meaning: an earlier transfer
    example: 前回振替日
    pattern: 前回|前月|当初|済
    scope: label
    weight: -6
  - meaning: a later transfer
    example: 次回振替日
    pattern: 次回|翌月
    scope: label
    weight: -2
  - meaning: the receipt for an earlier transfer
    example: 口座振替済のお知らせ
    pattern: 領収(証|書|金額)|振替済
    scope: heading
    weight: -3
