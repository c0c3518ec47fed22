# Scores a date as the day by which the reader must act. See `RuleSet` in rules.py.
# Label patterns match the end of a stem, which has no hiragana: お支払い期限 is 支払期限.
labels:
  - meaning: last day on which a barcode or a store accepts the slip
    example: コンビニ取扱期限
    pattern: (読取|(コード|コンビニ|スマホ|アプリ).{0,8}(取扱|使用|利用|有効))(可能)?(期限|期日|期間)日?
    weight: 0
  - meaning: original or statutory due date, quoted by a demand letter
    example: 当初の納期限
    pattern: (当初|本来|法定|約定|所定|元|旧|変更前).{0,3}(期限|期日|納期|支払日|返済日)日?
    weight: 5
    kinds: [pay]
  - meaning: new or final due date of a demand letter
    example: 最終お支払期限
    pattern: >-
      ((指定|最終|今回|新|再|(変更|延長|延期|延納|猶予|許可|訂正)後)(納付?|納入|支払|振込|払込|入金)|(納付|納入|支払|振込)指定|督促状?|催告)
      (期限|期日|日)日?
    weight: 10.5
    kinds: [pay]
  - meaning: designated or final time limit
    example: 指定期限
    pattern: (指定|最終)(期限|期日)日?
    weight: 10
  - meaning: payment due date
    example: お支払い期限日
    pattern: >-
      (納|納付|納入|納税|支払|払|払込|振込|入金|返済|送金|弁済|返納|返還|決済)(期限|期日|締切|期間)(年月)?日?
      |納期
    weight: 9
    kinds: [pay]
  - meaning: day of payment or collection, which may be automatic
    example: お支払日
    pattern: (支払|返済|集金|徴収|納入)(予定)?(年?月)?(日|日時)|集金期間|納付(予定|約束)(年月)?日|分納日
    weight: 5.5
    kinds: [pay]
  - meaning: last day on which a payment slip can be used
    example: 使用期限
    pattern: (使用|(納付書|払込票|用紙|本票|本書|本状).{0,2}(有効|利用|取扱))期限日?
    weight: 5.5
    kinds: [pay]
  - meaning: last day on which something unnamed is accepted
    example: 取扱期限
    pattern: 取扱(期限|期日|期間)日?
    weight: 3.5
    kinds: [pay]
  - meaning: time limit for submitting, applying, filing or claiming
    example: ご提出期限
    pattern: (提出|申請|申告|届出|請求|出願|送付|郵送)(受付)?(期限|期日|締切)日?|(提出|申告|届出|出願|申請(受付)?)期間|必着日|^必着
    weight: 9
    kinds: [submit]
  - meaning: time limit for sending back
    example: ご返送期限
    pattern: (返送|投函)(期限|期日|締切)日?
    weight: 9
    kinds: [submit, reply]
  - meaning: time limit for answering or making contact
    example: 回答期限
    pattern: (回答|返信|返答|返事|連絡|出欠|確認)(期限|期日|締切|期間)日?
    weight: 9
    kinds: [reply, submit]
  - meaning: time limit for a procedure, a renewal or a registration
    example: お手続き期限
    pattern: (手続|更新|登録|切替|返却)(期限|期日|締切)日?|(手続|更新)(可能)?期間
    weight: 8
    kinds: [submit, visit, reply]
    unless:
      meaning: the months in which a contract can be canceled without a fee
      example: 契約更新期間
      pattern: 契約更新期間
  - meaning: time limit for collecting, attending, a check-up or a vaccination
    example: 受取期限
    pattern: (受取|受領|引取|交付|来庁|来所|来局|出頭|受診|接種|受検|受講)(可能)?(期限|期日|期間)日?
    weight: 9
    kinds: [visit]
  - meaning: last day on which an undelivered item is kept
    example: 保管期限
    pattern: (保管|留置|預)(期限|期間)日?
    weight: 9
    kinds: [reply, visit]
  - meaning: closing date for signing up or booking
    example: 申込期間
    pattern: (申込|応募|募集|予約|受付|申請)(受付)?(期限|期日|締切|期間)日?|申込(方法)?
    weight: 6.8
    kinds: [submit, reply, visit]
  - meaning: appointment at which the reader must be present
    example: 訪問予定日
    pattern: >-
      (出頭|来庁|来所|来署|来局|来校|来院|面談|面接|相談|呼出|健診|検診|診査|受診|接種|訪問|伺|点検|調査|検査|立会|予約|講習|認定|投票|指定)
      (予定|指定|実施)?(日|日時|日程)|(弁論|調停|審判|審尋)期日
    weight: 7
    kinds: [visit]
  - meaning: expiry of a card, a status or a contract
    example: 有効期限
    pattern: (有効|在留)(期限|期間)日?|満了(年月)?日?|満期日?
    weight: 4.2
    kinds: [visit, submit, reply]
  - meaning: day on which supply stops or a contract is ended
    example: 供給停止予定日
    pattern: (停止|停水|解除|差押|執行)(執行)?(予定)?(日|日時)
    weight: 2.2
  - meaning: day of record, such as issue, meter reading, birth, assessment or transfer
    example: 検針日
    pattern: >-
      (発行|作成|発送|発付|通知|交付|検針|請求|決定|基準|生|申請|申込|受付|受理|契約|利用|注文|購入|領収|収納|納付|入金|開始|取得|喪失|
      異動|加入|配達|投函|証明|計上|確定|振替|引落|決済|振込|支給|還付|入居|退去|解約|退職|取引|診療|失効|変更|改定|登録|記入|届出|提出)
      (予定)?(年月)?(日|日時)|(賦課|発効)期日|始期|締日|日付|注文|発送|購入
    weight: 0
  - meaning: period of use, billing or cover
    example: ご使用期間
    pattern: (使用|利用|請求|対象|契約|保険|保証|適用|算定|計算|承認|認定|課税|支給|入院|療養|加入|在学|休業|縦覧|更新|キャンペーン)期間
    weight: 0
  - meaning: end of a notice's display, of a warranty or of a shelf life
    example: 掲示期限
    pattern: (掲示|掲載|公開|閲覧|回覧|保証|保存|賞味|消費)(期限|期間)日?
    weight: 0
  - meaning: time limit with no further word, or any closing date
    example: 締切
    pattern: ^期限日?|(対応|完了)期限日?|締切日?
    weight: 7
  - meaning: time limit of something unknown or misread
    example: 某期限
    pattern: 期限日?
    weight: 4.6
  - meaning: date of an event or of building work
    example: 日時
    pattern: 日時|日程|期日|^(とき|いつ|ひにち|日)|(実施|開催|作業|工事|清掃|交換)(予定)?(日|期間)
    weight: 3.9
    kinds: [visit, pay]

phrases:
  - meaning: by this date, we will do something
    example: までに公表します
    pattern: ^.{0,8}までに[^、]{0,20}(公表|発送|お送り|送付|通知|お届け|お知らせ|振込み?|支給|郵送)(します|いたします|ます|予定|する予定|され)
    weight: 0
  - meaning: by this date, please or you must
    example: までに納付してください
    pattern: >-
      ^[^、]{0,16}?(まで(に|の間に|、|必着|[おご])|以内に|限り|を期限|が期限).*
      (ください|願い|必要があります|必要です|すること|なければなりません|催告|請求(いた)?します|求めます|ましょう)
    weight: 8
  - meaning: must arrive by, or be postmarked by, this date
    example: 【当日消印有効】
    pattern: ^[^、]{0,12}(必着|消印)
    weight: 7.5
    kinds: [submit, reply]
  - meaning: moved, extended or set to this date
    example: に変更します
    pattern: ^[^、]{0,16}(に|へ|まで)(変更|延期|延長|前倒し|繰り?[上下]げ)((いた)?し?ま|[とに]なりま|させて|し?て(実施|開催|行い))|^[^、]{0,8}までと(いた)?します
    weight: 7.5
  - meaning: strictly by this date, or this is the closing date
    example: 17時厳守
    pattern: ^[^、]{0,12}厳守|^.{0,8}(締切(?!分)|期限です|期限とな)
    weight: 7.5
  - meaning: we will keep the item until this date
    example: まで保管いたします
    pattern: ^.{0,8}まで.{0,10}(保管|お預か?り)
    weight: 8
    kinds: [reply, visit]
  - meaning: if nothing is done by this date
    example: までにお支払いがない場合
    pattern: ^.{0,10}(まで|以内)に.{0,30}(ない(場合|とき|と)|なき場合|なければ|ません(と|場合))
    weight: 6
  - meaning: on this date, please come or be at home
    example: に窓口へお越しください
    pattern: ^[^、]{0,20}(に|から|より|、)(?!受付).{0,30}((お越し|おいで|来庁|来所|出頭|在宅|出席|集合|立会).{0,8}(ください|願い)|伺い(いたし|し)?ます|訪問(いた)?します)
    weight: 6.5
    kinds: [visit]
  - meaning: on this date, please pay or hand in
    example: に担任へ提出してください
    pattern: ^(に|の間に|の期間[内中]?に).{0,45}(提出|持たせ|持参|支払|振込|納め|納入|納付|申請|申込|手続|受診).{0,8}(ください|願い)
    weight: 6.5
  - meaning: on this date, we will inspect, clean or examine
    example: に火災報知器の点検を実施します
    pattern: ^[^、]{0,16}(に|から|より).{0,30}(点検|検査|清掃|交換|健診|診査|面談).{0,4}(実施|行い)
    weight: 4
    kinds: [visit]
  - meaning: by this date, with no request
    example: までに窓口へ
    pattern: ^.{0,10}(まで|以内)に
    weight: 4.5
  - meaning: until this date
    example: まで
    pattern: ^.{0,8}まで
    weight: 2
  - meaning: any other request that involves this date
    example: は必ずご対応ください
    pattern: ^[にはで].*(ください|願い)
    weight: 2

modifiers:
  - meaning: the right to appeal, or a limitation period
    example: この処分に不服がある場合は審査請求ができます
    pattern: 不服|審査請求|審査の申出|取消しの訴え|時効
    scope: sentence
    weight: -10
  - meaning: the statutory warning that seizure may follow ten days after a demand
    example: 督促状を発した日から起算して10日を経過した日までに
    pattern: 発した日から.{0,10}を経過
    scope: sentence
    weight: -10
  - meaning: how long a barcode or a store accepts the slip
    example: バーコードは5月31日まで使用できます
    pattern: (バーコード|コンビニ|この(用紙|納付書|払込票)).*((取扱|使用|利用).*まで(です|とな)|まで.{0,3}(使用|利用|取扱|使え))
    scope: sentence
    weight: -6
  - meaning: a time limit of a barcode, a store or an app
    example: バーコード期限
    pattern: バーコード|コンビニ|CVS|スマホ
    scope: label
    weight: -6
  - meaning: only in bad weather, or for a reader who wants to reschedule, decline or correct
    example: 日時の変更をご希望の方のみ、
    pattern: >-
      (都合.{0,2}(悪|つかな|合わな|より)|変更|辞退|解約|キャンセル|取消|希望(し|され)ない|更新(し|され)ない|継続(し|され)ない|誤り|相違|心当たり|覚え|間に合わない|困難|難しい|欠席|届かない|返品|雨天|荒天|悪天候)
      .{0,14}(場合|方|とき|際|は)
    scope: before
    weight: -7.5
    unless:
      meaning: in either case, or regardless
      example: どちらの場合も
      pattern: 場合も|いずれ|かかわらず|有無
  - meaning: time limit for rescheduling, canceling or declining
    example: 日程変更の受付期限
    pattern: 変更(の?(ご?連絡|受付|お?申込み?|お?申出|お?手続き?))?の?(期限|締切)|辞退|拒否|キャンセル|解約|延納|減免
    scope: label
    weight: -4.5
  - meaning: the heading "as follows", which introduces the letter's particulars
    example: 記
    pattern: ^記$
    scope: label
    weight: 3
  - meaning: an option that the reader may take
    example: までのお申込みで変更できます
    pattern: (できます|可能です|いただけます|承ります|プレゼント|進呈|割引)\W*$
    scope: after
    weight: -1.5
  - meaning: an optional request for a reduction, an exemption or more time
    example: までに減額申請書を提出することができます
    pattern: (減額|減免|猶予|延納|分割|リボ).*(できます|可能|いただけます)
    scope: after
    weight: -4
  - meaning: a date inside a condition, other than a failure to act
    example: まで)が満了する場合は
    pattern: ^[^、]{0,12}(る|た)(場合|とき)
    scope: after
    weight: -2
  - meaning: an expiry that is quoted as the reader's current status
    example: 現に有する在留期間の満了日
    pattern: 現に有する
    scope: label
    weight: -2
  - meaning: a date that the letter goes on to replace
    example: としていましたが、
    pattern: ^[^、]{0,8}[→⇒]|^[^、]{0,30}(し|求め)て(い|おり)ましたが
    scope: after
    weight: -8
  - meaning: previous, next or substitute occasion
    example: 次回お支払期限
    pattern: 前回|次回|前月|翌月|前年|来年度|予備|雨天|延期|参考|^(当初|変更前)$
    scope: label
    weight: -5
    unless:
      meaning: the reader's next appointment
      example: 次回予約日時
      pattern: 次回の?(ご?予約|認定|受診|来所|来院|面談|期日|出頭|訪問)
  - meaning: as of, dated, born, issued, or starting on this date
    example: 現在
    pattern: ^\)?(現在|時点|(から|より|~)(通年|随時)?$|付|生|発行|作成|以降|以後|受付|分|を過ぎ(まし|て))
    scope: after
    weight: -7
  - meaning: days on which an office is closed
    example: までは閉庁します
    pattern: ^[^、]{0,20}(閉庁|休業|休館|休診|休止|休み|休ませ|を除)
    scope: after
    weight: -7
    unless:
      meaning: a note in parentheses about closed days
      example: (土日祝日を除く)
      pattern: \(
  - meaning: the end of a sales promotion
    example: 特典
    pattern: 特典|キャンペーン|キャッシュバック|プレゼント|今なら|無利息
    scope: heading
    weight: -3
  - meaning: a sample of a filled-in form
    example: 記入例
    pattern: ^\W*(記入|記載)(例|見本)\W*$
    scope: heading
    weight: -3
