# Scores an amount as the money that changes hands. See `RuleSet` in rules.py.
# Label patterns match the end of a stem, which has no hiragana: お支払いいただく金額 is 支払金額.
labels:
  - meaning: income, deduction, valuation, limit, balance or another basis of a calculation
    example: 課税標準額
    pattern: >-
      (所得|収入|年収|控除|標準|基準|評価|限度|上限|報酬月|賞与|割|軽減|減免|充当|可能|累計|補償|保険金|被害|予算|決算|借入|免責|借用|見積|課税|融資|元本|申告)
      (合計|総)?(金額|額|計)?|残高|可能枠|ポイント|点数|単価|価格|総医療費|医療費総額|年金(見込)?額
    weight: -3
    unless:
      meaning: an unpaid balance, an installment or a salary deduction
      example: 未納残高
      pattern: (未納|未払|滞納|請求)残高|分割(金?額)|給与控除
  - meaning: a number that is not money, such as a code, a meter reading or a quantity
    example: 通知書番号
    pattern: 番号|記号|コード|指針|指示数|使用量|水量|数量|日数|月数|回数|人数|口径|電話|内線|普通|当座|年度|区分
    weight: -3
  - meaning: a part of a bill, such as tax, a subtotal, a discount, a deposit, a surcharge or change
    example: うち消費税等相当額
    pattern: >-
      (消費税等?|内税|外税|税抜|対象|小計|割引|値引|差額|調整額|賦課金|基本料金?|従量料金|延滞金|延滞税|加算金|損害金|利息|督促(事務)?手数料|
      督促料|(振込|払込|収納|発行)手数料|送料|敷金|繰越|預|預金|釣|釣銭|解約金|違約金)(相当)?(金額|額)?
    weight: -2
  - meaning: total for the year or for a whole loan
    example: 年税額
    pattern: 年税額|(?<!世帯)(?<!会費)年額|(年間|年度).{0,6}(額|料|税)(合計)?|(分割|割賦|契約|貸与|返還|返済).{0,3}総額
    weight: 3.5
    kinds: [due, direct_debit]
  - meaning: amount received or already paid
    example: 領収金額
    pattern: (領収|受領|(納付|納入|支払|振替|引落|入金|収納|決済)済|既納付?|既払|寄附|寄付)(合計)?(金額|税額|額)(合計)?
    weight: 7
    kinds: [paid]
  - meaning: amount to be refunded or granted
    example: 還付金額
    pattern: (還付|返金|払戻|返戻|支給|給付|助成|補助|交付)(予定|決定|見込)?(合計|総)?(金額|税額|額|金)(合計)?|^返金
    weight: 9
    kinds: [refund]
  - meaning: amount to be returned or settled, by either side
    example: お返しする金額
    pattern: (返還|返|精算|清算)(予定|残)?(金額|額|金)
    weight: 8.5
    kinds: [refund, due, direct_debit]
  - meaning: overpaid amount or allowance
    example: 過誤納額
    pattern: (過誤納|過納|納過)(金額|額|金)|手当(月額|額)
    weight: 5.5
    kinds: [refund]
  - meaning: amount overpaid by either side
    example: 過払金
    pattern: 過払(金額|額|金)
    weight: 5.5
    kinds: [refund, due]
  - meaning: amount that could not be debited
    example: 振替不能額
    pattern: 不能(金額|額)
    weight: 7
    kinds: [due, direct_debit]
  - meaning: amount to be debited
    example: 今回振替予定額
    pattern: (振替|引落|決済|天引|給与控除)(予定)?(合計)?(金額|額)(合計)?
    weight: 9
    kinds: [direct_debit, due, paid]
  - meaning: amount billed or to pay, in total or this time
    example: 今回ご請求額
    pattern: >-
      (今回|今月|当月|差引|合計|総)(請求|支払|納付|納入|払込|振込|納)(予定)?(金額|税額|額|保険料額?|料金)
      |(請求|支払|納付|納入|払込|振込|未納|滞納|未払)(金?額)?(合計|総)(金額|額)?|^(請求|納付|納入)残額
    weight: 10
  - meaning: amount billed
    example: ご請求金額
    pattern: 請求(予定|確定)?(金額|額|料金)|(今回|今月|当月)請求
    weight: 9
  - meaning: amount to pay in
    example: 納付すべき税額
    pattern: (納付|納入|払込|納|集金|返済|返納|追徴|追納|弁済|割賦|分納)(予定)?(金額|税額|額|保険料額?|金)
    weight: 8
    kinds: [due, direct_debit, paid]
  - meaning: amount paid or transferred, by either side
    example: お振込金額
    pattern: (支払|振込|送金)(予定|決定)?(金額|額|料金)
    weight: 8.5
  - meaning: unpaid amount
    example: 未納額
    pattern: (未納|滞納|未払|不足|未収|延滞|督促)(金額|税額|額|料金|保険料額?|残高|残額|賃料|家賃|金)|^残([金額]|債務?額?|代金)
    weight: 7
    kinds: [due, direct_debit]
  - meaning: total
    example: 合計金額
    pattern: (合計|総計|総)(予定|見込)?(金額|額|料金)|合計|総計|現計|^会計|買上(計|金?額)|差引(金額|額)?
    weight: 7
  - meaning: the headers of a slip's digit boxes (thousands, hundreds, tens)
    example: 千百十万千百十円
    pattern: 千百十
    weight: 7.5
  - meaning: fee paid in revenue stamps
    example: 収入印紙
    pattern: 収入(印紙|証紙)代?
    weight: 7
    kinds: [due]
  - meaning: tax, premium or share of a cost, also after a revision
    example: 保険料額
    pattern: 税額|保険[料税]額?|(徴収|負担|期別|利用)金?額|(変更|更正|訂正|免除|減額)後
    weight: 5.5
    kinds: [due, direct_debit, paid]
  - meaning: amount, with no further word, as on a payment slip
    example: 金額
    pattern: ^金額
    weight: 6.8
  - meaning: decided amount, sum or monthly amount
    example: 月額
    pattern: 決定金?額|[^会設時家生統]計|^(計|請求|支払)|月額
    weight: 5.2
  - meaning: the name of a charge, such as a fee, rent, dues or a fine
    example: 年会費
    pattern: 料金?等?|(?<![年世])代金?|費用?|家賃等?|[市県民車産得]税|(負担|違反|反則|学納|掛)金|額|一?世帯
    weight: 4
    kinds: [due, direct_debit, paid]

phrases:
  - meaning: please pay this amount
    example: を同封の納付書で納付してください
    pattern: >-
      ^也?\)?(を|について|につき)[^円]{0,60}(納付|納入|納め|支払|払込|振込|入金|送金|持たせ|持参|お届け|ご用意|封筒に入れ)
      .{0,50}(ください|願い|催告|請求)
    weight: 7.5
    kinds: [due]
  - meaning: we bill this amount, or it is unpaid
    example: が未納となっています
    pattern: ^也?\)?(を.{0,10}(請求|集金|徴収)(いたし|し|させて|申し)|(が|の).{0,12}(未納|未払|滞納|確認でき|確認が|(入金|支払い?|振込み?)がまだ))
    weight: 6.5
    kinds: [due, direct_debit]
  - meaning: this amount will be debited
    example: をご指定の口座から引き落とします
    pattern: ^\)?[をはが][^円]{0,40}(振替|引落)(し|を行い|され|となり|させていただき)?(いたし)?ます
    weight: 7.5
    kinds: [direct_debit]
  - meaning: this amount will be refunded or granted
    example: を還付します
    pattern: ^\)?[をはが][^円]{0,40}(還付|返金|返還|お返し|払戻し?|支給|給付|振込み?)(いたし|し|され|させていただき)?ま(す|した)
    weight: 7
    kinds: [refund]
  - meaning: we received this amount
    example: を領収しました
    pattern: ^也?を.{0,10}(領収|受領)(いた)?しました
    weight: 7
    kinds: [paid]
  - meaning: it comes to this amount
    example: となります
    pattern: ^(です|[とに]なります|でございます)
    weight: 3.5
  - meaning: the mark that closes a formal sum, so that no digit can be added
    example: 也
    pattern: ^(也|\.?[-ー―一]$)
    weight: 6.5

modifiers:
  - meaning: an earlier, a later or a superseded amount, or one given for reference
    example: 前月ご請求金額
    pattern: 前回|前月|先月|前年|昨年|翌月|来月|翌年|参考|(変更|改定|更正|訂正|減免|減額|免除)前|(決定|申請)時|通知済|^お?見積り?$|現行|現在の|従前|^当初$|月分?まで$|これまで|既(支給|還付|交付)|累計|増減|[0-9]回目以降
    scope: label
    weight: -7
  - meaning: an installment whose name is marked as paid or received
    example: 第1期分(納付済)
    pattern: '[期回]分?\(お?(納付|納入|支払い?|受取り?)済み?\)'
    scope: label
    weight: -3
  - meaning: the next bill
    example: 次回お支払金額
    pattern: 次回
    scope: label
    weight: -3
  - meaning: an amount that is included in another
    example: うち消費税
    pattern: ^\W*(うち|内(?!容|訳))
    scope: label
    weight: -6
  - meaning: the new, the net or the first amount
    example: 変更後の月額
    pattern: (変更|改定|更正|訂正|減免|減額|免除|控除|相殺|充当|継続)後|^新|決定|^確定$|承認額|差引|今回|今後|初回
    scope: label
    weight: 1.5
  - meaning: the share that an insurer, an employer or a landlord pays
    example: 貸主負担
    pattern: (貸主|事業主|保険者|公費|組合|国保)が?負担
    scope: label
    weight: -6
  - meaning: paying several periods ahead, which is optional
    example: 6か月前納額
    pattern: 前納|前払|全期|一括納付
    scope: label
    weight: -4
  - meaning: a slip for paying several periods ahead
    example: 全期前納用納付書
    pattern: 前納|全期|一括(納付|払い?)用
    scope: heading
    weight: -3
  - meaning: a worked example or a table of rates
    example: 【計算例】
    pattern: (計算|記入|記載|支払い?|算定|試算|負担|モデル)の?例|^\W*例[0-9\W]|モデルケース|早見表|料金表|料率表|一覧表|見本
    scope: heading
    weight: -6
  - meaning: a table of past bills, or of bills after this one
    example: 翌月以降のお支払予定
    pattern: (翌月|次回)以降|推移|履歴|過去
    scope: heading
    weight: -3
  - meaning: the receipt for the previous bill
    example: 口座振替済のお知らせ(前回分)
    pattern: (前回|前月|先月).{0,8}(領収[証書の]|振替済の)|(領収|振替済).{0,8}(前回|前月)
    scope: heading
    weight: -3
  - meaning: the receipt for a debit, which a meter slip prints below the coming bill
    example: 口座振替済のお知らせ
    pattern: 振替済の|領収.{0,8}口座振替
    scope: heading
    weight: -2.5
  - meaning: a bound, an estimate, a unit price or the value of a gift
    example: 未満のときは
    pattern: ^\)?(\(税込\))?(以上|以下|未満|以内|を超|超|程度|前後|から|~|まで|を上限|を限度|相当|ごと|につき|/|×|引|割引|お得|キャッシュバック|分の(?!収入))
    scope: after
    weight: -7
  - meaning: a sentence about the previous or the next bill
    example: 次回8月27日のお支払予定額
    pattern: ^[^、]*(次回|前回|来月|先月|昨年)[^、]*、?$
    scope: before
    weight: -2.5
  - meaning: about, at most, or for example
    example: 最大
    pattern: (約|最大|最高|上限|最低|通常|一口)$|例えば|たとえば|例[):]
    scope: before
    weight: -6
  - meaning: an amount that applies only in some case
    example: 紛失による再交付の場合は
    pattern: 場合|ときは|過ぎ(る|ます)と|希望(する|され|の)|任意
    scope: before
    weight: -3
  - meaning: an amount that may be charged, or that is optional
    example: がかかることがあります
    pattern: (こと|場合)があります|任意
    scope: after
    weight: -3
  - meaning: the mark that opens a formal sum on a line of its own
    example: 金
    pattern: ^一?金$
    scope: before
    weight: 3
  - meaning: a ticked box
    example: ☑
    pattern: '[☑✓✔√☒図][^□]{0,8}$'
    scope: before
    weight: 5
  - meaning: an option in a list of boxes, whose own tick OCR may have dropped
    example: □10,000円
    pattern: ^□
    scope: after
    weight: 5
  - meaning: a box that is not ticked
    example: □
    pattern: □[^□☑]{0,8}$
    scope: before
    weight: -7
  - meaning: a term of a formula
    example: 年会費12,000円+保険料1,850円
    pattern: 円[+×][^=]*$
    scope: sentence
    weight: -3
  - meaning: a fraud warning, or a quotation such as a fraudster's words
    example: 「還付金が23,000円あります」という電話は詐欺です
    pattern: 詐欺|だまし|騙し|「[^」]*円[^」]*」
    scope: sentence
    weight: -8
