# Scores the names of organizations as the sender. `[^\W\d]` is any letter, in any script.
prefix:
  meaning: a list number or a label directly before a name, such as "inquiries" or "sender"
  example: お問い合わせ先
  pattern: >-
    ^\W*([①-⑳]|お?[問間]い?合わ?せ先?|差出人|連絡先|送付先|提出先|お?振込先|(調査)?委託先|勤務先|担当|主催|(調査|実施)主体|保険者名?|発行[者元]?|
    (管理|引受保険)会社|名称|広告|原告|債権者|貸主(代理)?|支払者|加入者名|.{0,8}受取人|(施工|点検)?業者|施工者?|場所|会場|(販売|取扱)?(代理)?店|.{0,4}受託者|.{0,4}(認可|許可|認定)(法人)?)\W*
delivery_notice:
  meaning: a carrier holds an item or offers to deliver it again
  example: ご不在連絡票
  pattern: 不在(等?連絡|通知|票)|再配達|(荷物|郵便物).{0,12}(保管|お預か?り|持ち?帰)
consignor_label:
  meaning: the sender of the item, who on a delivery notice is not the issuer
  example: ご依頼主
  pattern: ^\W*ご?(差出人|依頼[主人]|送り主|荷送人|発送元|出荷元)
names:
  - meaning: a mayor, who signs for the municipality
    example: 若葉市長
    pattern: (東京都|北海道|[一-鿿]{2,3}[府県])?([一-鿿]{1,3}郡)?(?P<name>[^\W\d]{1,7}?[市区町村])長(?![0-9町田にへがを]|[^\W\d]{1,3}[0-9])
    weight: 9
  - meaning: a governor, who signs for the prefecture, or a prefectural tax office
    example: 千葉県知事
    pattern: (?P<name>[^\W\d]{2,4}?[都道府県]((?=知事)|.{0,6}税事務所))
    weight: 9
  - meaning: the pension service, the national health insurer, the broadcaster or the post
    example: 日本年金機構
    pattern: (?P<name>日本年金機構|全国健康保険協会|日本放送協会|NHK|日本郵便|日本学生支援機構)
    weight: 9
  - meaning: a national office, a court, the police or a public insurer
    example: 東京出入国在留管理局
    pattern: >-
      (?P<name>[^\W\d]{1,14}?(税務署|国税局|税関|出入国在留管理局|裁判所|公安委員会|警察署|広域連合|健康保険組合|共済組合|公共職業安定所|
      労働基準監督署|労働局|法務局|水道企業団|公社)|出入国在留管理庁|国税庁)
    weight: 8.5
  - meaning: a municipal office, board or department
    example: 若葉市役所
    pattern: >-
      (東京都|北海道|[一-鿿]{2,3}[府県])?
      (?P<name>[^\W\d]{1,7}?[市区町村])(役所|役場|会計管理者|教育委員会|選挙管理委員会|[^\W\d]{0,10}(課|部|局|管理者|事務所|センター|保健所))
    weight: 7
  - meaning: a company name after its legal form
    example: 株式会社やまびこ銀行
    pattern: >-
      ((株式|有限|合同)会社|\([株有]\))
      (?P<name>[\w・&]{2,20}?)(?=$|[^\w・&]|[0-9]{2}|代表|お客|カスタマー|担当|本[社店]|TEL|電話|(届出|登録)番号|(総務|人事|管理|営業|経理|業務)[部課])
    weight: 7
    unless:
      meaning: the legal form follows the name, so the text after it is a department
      example: あおぞら電力株式会社料金センター
      pattern: ^(?!.{0,8}(会社|先|[はの人元者名]|貸主)(株式|有限|合同)会社)[\w・]{2,}(株式|有限|合同)会社
  - meaning: a company name before its legal form
    example: あおぞら電力株式会社
    pattern: (?P<name>[^\W\d][\w・&]{1,19}?)(?<!会社)(?<![先はの人者名])(株式|(有限|合同|相互)会社|\([株有]\))
    weight: 7.2
  - meaning: a school, a nursery or a medical institution
    example: 青嶺記念病院
    pattern: >-
      (学校法人|[国公]立大学法人|医療法人(社団|財団)?|社会福祉法人)?
      (?P<name>[^\W\d]{2,20}(大学|学校|学院|幼稚園|保育園|保育所|こども園|病院|クリニック|医院|診療所|歯科|薬局))
    weight: 6.5
  - meaning: a nonprofit or professional body after its legal form
    example: 一般社団法人若葉柔道倶楽部
    pattern: (社団|財団|学校|医療|福祉|行政|弁護士|司法書士|活動|NPO|認可)法人(社団|財団)?(?P<name>[\w・]{2,20})
    weight: 6
  - meaning: an association or a public works office, alone on its line or before its head's title
    example: 若葉市交通安全協力会会長
    pattern: >-
      ^(.{0,8}法人)?(?P<name>[^\W\d]{2,16}?((の|協力|協議|自治|町内|後援|同窓|保護者|振興|連合|協|実行委員)会|PTA|土木事務所))(会?長|事務局|会計|$)
    weight: 7.5
  - meaning: a bank, a cooperative, an association or a law office
    example: いずみ野信用金庫
    pattern: (?P<name>[^\W\d]\w{0,16}?(銀行|信用金庫|信用組合|労働金庫|協同組合|管理組合|自治会|町内会|町会|協議会|法律事務所|年金事務所|水道局|PTA))
    weight: 5.5
  - meaning: a municipality or prefecture at the start of a title
    example: 若葉市からのお知らせ
    pattern: ^(?P<name>[^\W\d]{1,6}?[市区町村県])($|から|[^\W\d]{0,12}(通知書|証書|納付書|お知らせ))
    weight: 4
  - meaning: any other name that ends like an organization's
    example: 民事訴訟通達管理センター
    pattern: ^(?P<name>[^\W\d]{2,20}?(センター|機構|協会|組合|事務局|事務所|委員会|郵便局|電力|ガス|不動産|運輸|急便|クラブ|サポート|[省庁局室]|(?<![本支])店))(長|[A-Z]|$)
    weight: 3

modifiers:
  - meaning: a list item or a clause, which mentions a name but does not sign with it
    example: ①木更津警察署員による講話
    pattern: ^[①-⑳]|による|に関する|について|及び|.[をへ].
    scope: sentence
    weight: -6
  - meaning: a bank account, an employer, a contractor or another third party
    example: 振込先
    pattern: (振込先|金融機関名?|銀行名?|口座|勤務先|事業所名?|義務者|受託者|施工|業者|委託先|取扱(代理)?店|取りまとめ店|購入店|加盟店|医療機関等?名?|施設名?|会場|場所|行き?先|債権者|原告)\W*$
    scope: label
    weight: -5
  - meaning: the payee, the sender, the organizer or the inquiry desk
    example: 加入者名
    pattern: (加入者名|受取人|発行者|発行元|差出人|主催|問合せ先?)\W*$
    scope: label
    weight: 1.5
  - meaning: the addressee
    example: 御中
    pattern: (様|御中|殿)$
    scope: after
    weight: -8.8
  - meaning: the branch of a bank account
    example: 中央支店普通
    pattern: ^.{0,8}[本支]店|普通|当座
    scope: after
    weight: -3
  - meaning: the tax office that approved a receipt's stamp duty
    example: 印紙税申告納付につき東雲税務署承認済
    pattern: 税務署承認|印紙税|付につき
    scope: sentence
    weight: -10
  - meaning: a license number that a governor granted
    example: 知事(5)第70912号
    pattern: ^知事(免許|許可|登録)?\(.{1,4}\)第?[0-9]
    scope: after
    weight: -12
  - meaning: a general word for any municipality, bank or service desk
    example: お住まいの市区町村
    pattern: 市区?町村|区市町村|都道府県|お住まい|お近く|最寄り|所轄|する学校|以内に|^(お客様|カスタマー|サポート|コール|料金)センター
    scope: sentence
    weight: -6
