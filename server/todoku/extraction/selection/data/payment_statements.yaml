# Evidence for how a letter's money moves. A pattern is matched against each sentence, and against
# each table entry written as `label:text`.
rules:
  # The reader must pay.
  - meaning: please pay
    example: 同封の納付書で納めてください
    pattern: >-
      (納付|納入|納め|支払い?|払込み?|振込み?|送金|返還|返納)(して|て|んで|って|を|のほど|方)?(お手続きを)?(よろしく)?
      (ください|お?願い|いただくか)
    weight: 3
    kinds: [due]
    unless: &conditional
      meaning: a sentence that applies only to some readers or later bills, or that advertises an option
      example: 口座振替をご利用の方は、納期限に引き落とします
      pattern: >-
        場合|(とき|際)(は|に)|(の|る|た|ない)(方|お客様|世帯)(は|に|へ|も|の)|便利|おすすめ|お勧め|ぜひ|希望|(いただく|されます|ます|する)と、|
        いただければ|なら、|切り?替えられます|こと[がも]できます|^A\W?[^A-Z]|通常(どおり|通り)|以降(は|の|分)|次回(は|から|より|分)
  - meaning: please pay by a printed date
    example: 10月14日までに指定口座へお振り込みください
    pattern: '[0-9十末一二三四五六七八九]日.{0,10}までに.{0,40}(納付|納入|納め|支払|払込|振込).{0,4}(ください|願い)'
    weight: 2
    kinds: [due]
    unless: *conditional
  - meaning: pay with the enclosed slip or at a store
    example: 同封の払込票によりコンビニでお支払いいただけます
    pattern: (同封|本状|本書|この|下の|下記の|右の).{0,6}(納付書|納入書|払込票|払込用紙|払込取扱票|振込用紙|バーコード)(で|により|にて|を使)
    weight: 2
    kinds: [due]
    unless:
      meaning: a denial
      example: この払込票ではお支払いできません
      pattern: ません|ないで|場合
  - meaning: the payment method is a slip or a bank transfer
    example: 納付方法:普通徴収(納付書)
    pattern: (納付|納入|支払い?|徴収|収納)(方法|区分):[^□:]{0,6}(納付書|払込|振込|銀行振込|コンビニ|窓口|現金|自主納付)
    weight: 4
    kinds: [due]
  - meaning: the box for a direct debit account is filled with asterisks
    example: 金融機関名:******
    pattern: (金融機関名?|振替口座):\*{3,}$
    weight: 2.5
    kinds: [due]
  - meaning: the digits under a convenience store barcode
    example: (91)900215-0260803177
    pattern: \(91\)9[0-9]{5}
    weight: 3
    kinds: [due]
  - meaning: a part of a payment slip, such as the stub or the box for the cashier's stamp
    example: 領収日付印
    pattern: &payment_slip (領収|収納|受付局?|^)日[付附]印|払込取扱票|(領収|納入|納付|受託\))済通知書|原符|店舗控|振込依頼書\W|収納印
    weight: 3
    kinds: [due]
  - meaning: a fee is to be paid in revenue stamps
    example: 手数料(収入印紙)
    pattern: 手数料.*収入(印紙|証紙)|収入(印紙|証紙).*手数料|^[0-9□☑]収入印紙
    weight: 2
    kinds: [due]
  - meaning: a due date as a label
    example: お支払期限
    pattern: (納|納付|納入|支払い?|払込み?|振込み?|入金|指定)(期限|期日)日?(:|$|[0-9令R])
    weight: 1.5
    kinds: [due]
  - meaning: a debit failed
    example: 残高不足のため口座振替ができませんでした
    pattern: (振替|引落|決済).{0,16}(できませんでした|できておりません|できなかったため|不能(と|で|の|通知))
    weight: 3
    kinds: [due]
    unless: *conditional
  - meaning: we will collect a sum in cash
    example: 当日、教材費3,500円を集金します
    pattern: 円を.{0,8}集金(いた)?します
    weight: 2
    kinds: [due]
    unless: *conditional
  - meaning: payment is overdue
    example: ご入金の確認がとれておりません
    pattern: (未納|滞納|未払い?)(と|に|の)(なって|まま)|(入金|納付|支払い?).{0,4}確認.{0,5}て(おり|い)ません|(入金|支払い?|振込み?)がまだ(のよう|です)
    weight: 1.5
    kinds: [due]
    unless: *conditional
  - meaning: this charge is not debited
    example: 更新費用は口座振替では引き落とされません
    pattern: (振替|引落し?)(は|が)?(されません|できません$|いたしません|行いません)|口座振替(とは別|の対象外|の?(お?手続き?|登録)が.{0,8}(完了する|間に合))
    weight: 2
    kinds: [due]
    unless:
      meaning: a second attempt, or a condition
      example: 再振替は行いません
      pattern: 再振替|再度|場合|とき

  # The money is collected automatically.
  - meaning: we will debit your account
    example: ご指定の口座から振り替えます
    pattern: (振替|引落し?|自動払込み?)(を|に|と|で|にて|により|(での|による)お?(支払い|納付|請求)[とに])?(行い|実施し|され|なり|させていただき|いたし|し|納付され|徴収し|集金し)?ます|(振替|引落し?)(予定)?日?です
    weight: 5
    kinds: [direct_debit]
    unless: *conditional
  - meaning: the debit is moved to another date
    example: 引落日を2月10日に変更します
    pattern: (振替|引落し?)(予定)?日[をは].{0,24}[0-9]日.{0,4}[にへ](変更|延期)((いた)?し|[とに]なり|させていただき)ます
    weight: 5
    kinds: [direct_debit]
    unless: *conditional
  - meaning: we will charge your card
    example: ご登録のクレジットカードにて決済いたします
    pattern: カード.{0,20}((決済|請求)(いたし|され|し|させていただき)|(決済|請求|払い)[とに]なり)ます
    weight: 5
    kinds: [direct_debit]
    unless: *conditional
  - meaning: it is deducted from salary or pension
    example: 毎月の給与から差し引かれます
    pattern: (給与|給料|年金)(から|より).{0,12}(差引|天引|徴収|控除|引[去きか])(.{0,9}ます|(する|される|かれる|く)(保険料|額|金額))|給与(天引き?|控除)([とに]なります|のお知らせ)|特別徴収[にへ](変更|切り?替え)(いた)?し?ま(す|した)
    weight: 5
    kinds: [direct_debit]
    unless: *conditional
  - meaning: the payment method is direct debit, a card or deduction
    example: お支払方法:口座振替
    pattern: (納付|納入|支払い?|徴収|収納|払込|決済|返還|返済)(方法|区分):?(普通徴収)?\(?(ご登録の|ご指定の)?(口座|自動|クレジット|カード|特別徴収|給与|年金)(?!.*済)
    weight: 6
    kinds: [direct_debit]
  - meaning: the edition of a notice for readers who pay by direct debit
    example: 納税通知書(口座振替)
    pattern: (通知書|お知らせ)\W口座振替分?\W$|口座振替(者|納付)?用\W?$
    weight: 5
    kinds: [direct_debit]
  - meaning: a notice about a debit
    example: 口座振替のお知らせ
    pattern: 口座振替分\)?$|(口座振替|引落し?)(開始|予定|額)?の?(お知らせ|ご?通知書?|ご連絡)$
    weight: 2
    kinds: [direct_debit]
  - meaning: a debit date or amount as a label with its value
    example: 振替予定日:1月6日
    pattern: (振替|引落し?|決済)(予定)?(日|金?額)\)?:?[*¥]*(令和|R|毎月)?[0-9]
    weight: 3.5
    kinds: [direct_debit]
    unless:
      meaning: an earlier debit
      example: 前回振替日:12月4日
      pattern: 前回|前月|当初
  - meaning: a second attempt to debit is scheduled
    example: 再振替日:1月20日
    pattern: 再(振替|引落し?)(予定)?日\)?[:は]?(令和|R)?[0-9]|(再度.{0,12}|再)(振替|引落し?)を?(行い|いたし|し|させていただき)ます
    weight: 4
    kinds: [direct_debit]
    unless: *conditional
  - meaning: keep enough money in your account
    example: 前日までに預金残高をお確かめください
    pattern: (残高|預金額)[をのに].{0,3}(確認|確かめ|注意)|(前日|前営業日).{0,16}までに.{0,14}(入金|準備|用意)|口座へのご入金|口座[にへ]の?ご?(準備|用意)
    weight: 2.5
    kinds: [direct_debit]
    unless: *conditional
  - meaning: you cannot or need not pay with this notice
    example: このお知らせでお支払いはできません
    pattern: >-
      (本票|本書|本状|お知らせ|通知書|検針票|はがき)(で|では|により).{0,12}(支払|料金|納付|納め|集金).{0,10}(できません|ありません)
      |(振込み?|支払い?|納付(する)?|納める|払う)等?の?(お?手続き?)?(は不要|の?必要は(あり|ござい)ません)|納付書は.{0,6}(同封|送付|お送り).{0,6}ません
    weight: 2
    kinds: [direct_debit, none, refund, paid]
    unless: *conditional
  - meaning: the reader's own account, with its number partly hidden
    example: 普通****417
    pattern: (普通|当座|口座番号)(預金)?\)?:?([*×xX]{2,}[0-9]{2,4}|[0-9]{2,4}[*×xX]{2,})
    weight: 2
    kinds: [direct_debit, refund]
  - meaning: a payment slip, which a reader who pays by direct debit is not sent
    example: 領収日付印
    pattern: *payment_slip
    weight: -3
    kinds: [direct_debit]

  # The reader receives money.
  - meaning: we will refund or pay you
    example: 次のとおりお返しします
    pattern: (還付|返金|返還|お返し|払戻し?|支給|給付|振込み?)(を決定|することに決定|することと)?(いたし|し|され|させていただき)?ま(す|した)|振込む(予定|手続)|(お支払い(いたし|し)|口座[にへ]支払い)ま(す|した)
    weight: 4
    kinds: [refund]
    unless: *conditional
  - meaning: a request that is made so that we can refund you
    example: 代金を返金するため、口座をお知らせください
    pattern: (還付|返金|お返し)するため
    weight: 4
    kinds: [refund]
    unless: *conditional
  - meaning: a notice of a refund, a grant or a transfer
    example: 国税還付金振込通知書
    pattern: (還付|返金|支給決定|支給|給付金?|振込)(\(充当\))?の?(通知書?|お知らせ|ご案内)$|(敷金|保証金)の?(お返し|ご?返金)について$
    weight: 2.5
    kinds: [refund]

  # The money has been paid.
  - meaning: received with thanks
    example: 上記正に領収いたしました
    pattern: (領収|受領)((いた)?しました|したことを証)|(入金|支払い?|決済|納付)(を確認|が完了)(いた)?しました
    weight: 3
    kinds: [paid]
    unless:
      meaning: the previous bill
      example: 前回分は10月22日に領収いたしました
      pattern: 前回|前月|先月
  - meaning: a cashier's dated stamp, or a payment method marked as settled
    example: 領収:26.10.27
    pattern: ^(領収|収納|出納|受領)(済|日[付附]印|印)?:?'?R?[0-9]{1,4}\.-?[0-9]{1,2}\.-?[0-9]|.方法:.*(?<!決)済
    weight: 6
    kinds: [paid]
  - meaning: a stamp that says "paid"
    example: 領収済
    pattern: ^(領収|収納|入金|お?支払い?)済み?印?$
    weight: 4
    kinds: [paid]
  - meaning: the same word as the status of one installment, which cancels the rule above
    example: 収納状況:収納済
    pattern: (期限|状況|備考|摘要):(領収|収納|入金|お?支払い?)済み?$
    weight: -4
    kinds: [paid]
  - meaning: we have debited your account
    example: ご指定の口座から振り替えました
    pattern: (振替|引落し?)(いたし|し|させていただき)?ました|振替済通知書
    weight: 3
    kinds: [paid]
  - meaning: the title of a receipt
    example: 領収証
    pattern: ^\W*(領収[書証]|レシート|.{0,4}受領証明書)\W*$
    weight: 1.5
    kinds: [paid]
  - meaning: cash tendered or change
    example: お釣り
    pattern: ^(お預か?り|お釣り?|おつり|釣銭)(金?額)?(:|$|[¥0-9])
    weight: 3
    kinds: [paid]
  - meaning: a receipt that is not valid until a cashier stamps it
    example: 領収日付印のないものは無効です
    pattern: 印.{0,2}(ない|無い|なき)もの
    weight: -3
    kinds: [paid]
  - meaning: the balance is zero
    example: 残額:0
    pattern: ^(未納|未払い?)?残[額金高]:¥?0円?$
    weight: 3
    kinds: [paid]

  # No money changes hands.
  - meaning: this is not a bill, or there is nothing to pay
    example: これは請求書ではありません
    pattern: (請求書|納付書|請求するもの)では(あり|ござい)ません|(支払い|請求|ご負担)は(あり|ござい)ません
    weight: 3
    kinds: [none, direct_debit, refund, paid]
  - meaning: joining, applying or donating is optional
    example: ご加入は任意です
    pattern: ^(ご加入|ご入会|お申込み?|ご寄[付附])は任意
    weight: 3
    kinds: [none]
