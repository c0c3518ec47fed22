# Wording which shows that a letter's most obvious value may not be the one that applies.
# A signal is matched against each sentence, and against each table entry written as `label:text`.
# Signals only lower confidence, so they are deliberately broad.

boilerplate:
  meaning: a sentence about a case that may arise, an option, or a payment that crossed with the letter
  example: 税額に変更があった場合は、改めて通知します
  pattern: >-
    場合|とき(は|に|、)|際(は|に)|(の|る|た|ない)(方|お客様|世帯)(は|に|へ|も|の)|こと[がも](あり|ござい|でき)|可能性|(?<!確認)できます|いただけます|
    行き?違|入れ違|希望|(ます|する|れる)と、|不服|審査請求|詐欺|あれば|時は|雨天|荒天|したもの|防ぐ|認め.{0,3}ません|変わりません|変更(なし|は(あり|ござい)ません)

amount_signals:
  - meaning: an offset, an overpayment or a credit
    example: 過誤納金を充当しました
    pattern: 充当|相殺|充て|内払|過誤?納|過払|過入金|(納め|払い)(過|す)ぎ|(二重|重複).{0,3}(納付|払い?|入金|請求|引落|振替)(?!い?にご注意)|差引い(た|て)|過不足
  - meaning: a part payment, a deposit or what remains after one
    example: 一部の納付がありました
    pattern: >-
      一部(?!負担).{0,4}(納付|納入|入金|支払|弁済|返済|振込|振替|引落|返金|返品|免除|取消|キャンセル)|残[額金]|残り.{0,2}[0-9¥額金]|残代金|不足[額分金]|
      内金|手付|前受|前払金|申込金|既(納|払|収|入金)|(納付|納入|支払い?|入金|受領|収納|領収|徴収|積立)済み?の?([金税]?額|分|[0-9¥])|入金額|受取り?済
    unless: &device_balance
      meaning: the balance of a handset or an installation, which later bills collect
      example: 工事費残額
      pattern: (工事費|分割支払金|端末|機種).{0,4}残|[0-9]/[0-9]{2}回
  - meaning: a corrected, recalculated or reduced amount
    example: ご請求金額に誤りがありました
    pattern: >-
      (変更|改定|更正|訂正|修正|減免|減額|免除|(?<!費)調整|適用)[前後]|更正|再(計算|算定)|誤(請求|り(が|で)|つて|つた)|正しくは|正しい.{0,4}額|差額(?!ベ)|
      (額|料金?|[税賃費]|請求書?|内容)[のをが]?[^:]{0,6}(変更|改定|訂正|修正|増額|(?<![軽輕])減額|見直|変わり)|(減免|減額|免除).{0,3}(決定|承認|しま|いたし)|[(【]訂正|訂正版
  - meaning: a balance carried over or billed together with this one
    example: 前月分と合算してご請求します
    pattern: 繰越|繰り越|合算(?!対象)|分(と|を|も)(合わ|併|あわ)せて
  - &replacement
    meaning: this letter replaces an earlier one
    example: 先にお送りした納付書は破棄してください
    pattern: (先に|先日|先般|以前|前回|すでに|既に|当初).{0,30}(破棄|廃棄|使用し|使わ|使え|無効|取り?消)|差し?替え

deadline_signals:
  - meaning: a changed, postponed or corrected date
    example: 面接日時の変更について
    pattern: >-
      (期限|期日|締切|期間|日程|日時|日付|[^0-9]日)[のをが]?[^:、]{0,14}(変更|延長|訂正|誤り|変わり)|延期|順延|繰り?[上下]げ|前倒し|早め(ます|て|させ)|延ば[しす]|
      猶予.{0,3}(決定|承認|許可|しま|いたし|後)|(延納|延長).{0,3}(決定|承認|許可|[前後])|正しくは
  - meaning: a date that was announced before
    example: 3月5日とご案内しておりましたが
    pattern: '[0-9]日.{0,30}(して(い|おり)(ましたが|(まし)?た.{0,8}(期|締切|日|点検|工事|面))|予定でした|(案内|知らせ|通知)(いた)?しましたが)'
  - meaning: an old and a new value side by side
    example: 変更前:3月5日
    pattern: (変更|延長|訂正)[前後].{0,14}[0-9]月[0-9]{1,2}日|[0-9]日.{0,12}[→⇒]
  - *replacement
  - meaning: a right lapses unless it is claimed in time
    example: 期間を過ぎると権利は失効します
    pattern: 権利[はが].{0,3}(失効|無効|なくな)

kind_signals:
  - meaning: a debit or a card payment failed
    example: 残高不足のため口座振替ができませんでした
    pattern: (振替|引落|決済|カード).{0,16}((でき|出来|され|行われ|行え)(ず|なかつた|ませんでした|て(おり|い)ません)|不能|不成立|未了|エラー|失敗|承認が)
    contradicted_kinds: [direct_debit, paid]
  - meaning: a charge is withdrawn or waived
    example: 上記のご請求は撤回いたします
    pattern: ((?<!審査)請求|課税|賦課).{0,12}(取り?消|撤回|取り?下げ|放棄)|(全額|請求|支払).{0,8}免除.{0,8}ま(す|した)
    contradicted_kinds: [due, direct_debit]
  - meaning: the debit is attempted again, or added to the next one
    example: 翌月分とあわせて振り替えます
    pattern: (再度|改めて|あらためて|もう一度|合算|(合わ|併|あわ)せて).{0,16}(振替|引落).{0,10}ます|再(振替|引落し?)(予定)?日
    contradicted_kinds: [due]
  - meaning: direct debit has not started yet, or does not cover this bill
    example: 口座振替は4月分から開始します
    pattern: >-
      (振替|引落).{0,16}(開始|始ま|間に合|手続き?中|登録中|未登録|完了(する)?まで|対象外|不備|停止|終了|解約|廃止|中止)|
      (次回|来月|翌月|[0-9](月|期|回目)分?)(から|より|以降).{0,16}(口座振替|引落)
    doubted_kinds: [direct_debit]
  - meaning: the payment method changes
    example: 特別徴収から普通徴収に切り替わります
    pattern: (徴収|納付|納入|支払い?)方法[のをが]?(変更|変わ)|(普通徴収|特別徴収|納付書|払込票|口座振替).{0,6}[にへ]の?(切り?替|変更|変わ)
    doubted_kinds: [direct_debit, due]
  - meaning: a settlement, after which either side may owe money
    example: 敷金精算書
    pattern: (?<!ご)[精清]算(?!機)|過不足|相殺|返納|(返還|返金|お返し)(して|を)?(ください|いただ|お願い|求め)|返還請求
    doubted_kinds: [due, refund, paid]
  - meaning: a recalculation, which may lower a bill without paying anything back
    example: 保険料を更正しました
    pattern: 更正|再(計算|算定)|(変更|減額|減免)後|充当
    doubted_kinds: [refund]

net_amount_label:
  meaning: the net, remaining, corrected or new amount
  example: 差引納付額
  pattern: >-
    差引|残[額金り債]|不足[額金分]|追加.{0,4}額|(変更|改定|更正|訂正|修正|減免|減額|免除|充当|相殺|調整|控除|適用)後|正しい|^正$|^新|
    今回.{0,4}(請求|支払|納付|納入|納め|振替|引落|振込|還付|返金|支給)
  unless: *device_balance
adjustment_label:
  meaning: an amount that is taken off a bill, such as a payment, a deposit, an offset or a subsidy
  example: 既納付額
  pattern: 充当|相殺|既[納払収]|済|入金|内金|内払|手付|前[受払]|申込金|預|敷金|積立|減免|減額|免除|補助|助成|過誤?納|過払|値引|割引|調整|返品
  unless:
    meaning: the amount after the adjustment
    example: 充当後の納付額
    pattern: 後|差引
new_date_label:
  meaning: the new or corrected date
  example: 変更後の納期限
  pattern: (変更|延長|延期|訂正|猶予|延納|許可|決定)後|^新|新しい|新たな|正しい|^正$|(指定|最終お?)(納付?|納入|支払)?期[限日]
new_date_prefix:
  meaning: an arrow from the old date, or "correctly"
  example: 3月5日(金)→
  pattern: ([→⇒]|正しくは、?)$
new_date_phrase:
  meaning: is moved or extended to this date
  example: に変更します
  pattern: ^[^、0-9]{0,8}([0-9時分:~午前後]{2,16})?(に|へ|まで)(変更|延期|延長|訂正|繰り?[上下]げ|猶予)
debit_retry:
  meaning: a second attempt to debit is scheduled
  example: 再振替日:1月20日
  pattern: 再(振替|引落し?)(予定)?日|(再度.{0,12}|再)(振替|引落し?)を?(行い|いたし|し|させていただき)ます
