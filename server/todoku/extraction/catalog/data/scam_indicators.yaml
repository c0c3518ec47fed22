# A letter is a suspected scam when its indicators outweigh its counter-indicators by 5 or more.
# Weights: 4 for what no real sender does, 3 for what is very unusual, 2 for what is unusual,
# and 1 for pressure that real demand letters also apply. Pressure counts for 2 at most in all.
# A flag with less than 7 lowers confidence.
# Without a flag, 3 or more without pressure shows a warning and lowers confidence.
# Each indicator's gloss completes the sentence "It …".
# An indicator's pattern may be a list of alternatives, and <name> stands for a group of synonyms.

synonyms:
  # A cash machine.
  atm: ATM|自動(預け?払い?|支払)機|(キャッシュ|CD)(サービス)?コーナー|(銀行|郵便局)の機械|無人出張所
  # A messaging app.
  chat_app: LINE|Telegram|テレグラム|WhatsApp|WeChat|微信|Signal|Messenger|Zalo|カカオトーク|SNS
  # A charge that is said to release money or goods.
  fee: 手数料|(保証|供託|預託|着手|認証|解除|保釈)金|(登録|手続き?|認証|調査|送金|解除|配送保険)(料|費用?)
  # A fine.
  fine: 反則金|違反金|罰金|制裁金|過料
  # A QR code or a web page that the letter points to.
  link: QR(コード)?|二次元(バー)?コード|URL|リンク|(専用|下記の?|以下の|次の|指定の?)(ウェブ)?(サイト|ページ|フォーム)|https?://
  # To pay, transfer or deposit.
  pay: 支払|払[いえっわう]|振り?込|送金|入金|納付|納め|決済
  # A PIN, password or card security code.
  secret: 暗証番号|セキュリティー?コード|(ログイン|ワンタイム|取引)パスワード|乱数表|裏面の3桁|CVV
  # A prepaid card or gift card.
  voucher: 電子マネー|プリペイド|ギフト(カード|券|コード)|プリカ|iTunes|GooglePlay|Apple(Gift|カード)|(アップル|グーグルプレイ)カード|ビットキャッシュ|WebMoney

warning_sentence:
  gloss: Says "we never ask for this", "beware" or "this is fraud", or reports what a party to a lawsuit did
  example: 市の職員がATMの操作をお願いすることは絶対にありません。
  pattern: (こと|事)(は|も).{0,6}(ありません|ございません|いたしません)|詐欺|サギ|手口|をかたる|を騙|を装|を名乗|不審な(電話|メール|はがき|訪問|SMS)|(教え|渡さ|記入し|書か)ないで|(被告|原告)ら?は.*(?<!まし)(?<!でし)た。
  # A scam may itself speak of fraud: "your account was used in fraud", "we recover fraud losses".
  unless: ^[^「『]*((あなた|貴殿).{0,30}詐欺.{0,30}(判明|確認され|容疑)|詐欺.{0,20}(被害金|返金|救済).{0,30}(手数料|着手金|供託金))

indicators:
  - gloss: Asks for payment by prepaid card or gift card
    weight: 4
    example: コンビニで電子マネーを購入し、番号をお伝えください。
    pattern:
      - <voucher>.{0,30}(購入|買っ|買い[、求]|お求め|のみ|に限|(番号|コード).{0,25}(伝え|知らせ|送|連絡|入力|撮影|読み上げ))
      - (プリペイド|ギフト)(カード|券|式|型).{0,20}(で|にて|による).{0,6}(支払|納付|納め)
      - (支払い?|納付)方法.{0,12}(プリペイド|ギフト(カード|券))
      - ギフト(カード|券|コード)[\d,]+円分.{0,12}(用意|同封)
      - <voucher>.{0,10}円分.{0,6}用意(して)?(くだ|下さ|願)
      - <pay>い?は(プリペイド|ギフト)(カード|券)(で|にて)(お願|のみ)
    unless: プレゼント|進呈|抽選|ポイント|できません|いただけません|賞品|謝礼|お詫び
  - gloss: Asks you to pass on a code from a card
    weight: 2
    example: 裏面の番号を担当者へお伝えください。
    pattern:
      - (裏面|カード)の.{0,8}(番号|コード).{0,25}(伝え|お知らせ|教え|送信|送って|読み上げ|撮影|写真)
      - <voucher>.{0,24}(番号|コード)を.{0,12}(伝えて|お伝え|教えて|送って|お送り(くだ|下さ))
    unless: 在留カード|マイナンバー|二次元|QR
  - gloss: Sends you to an ATM to receive money
    weight: 4
    context: {還付: refund, 払い戻: repayment, 払戻: repayment, 返金: refund, 給付金: benefit, 過払: overpayment, 戻りがあり: there is money back, お戻しします: we will pay it back, 支給漏れ: missed benefit, 未受領: unclaimed, 払い過ぎ: overpaid}
    example: お近くのATMから担当者へお電話ください。
    pattern:
      - <atm>.{0,40}(お電話|電話して|ご連絡|指示|案内に(従|したが)|操作.{0,8}案内|受け?取|還付|払い?戻)
      - (携帯電話|還付|受け?取り?).{0,40}<atm>(コーナー)?(へ|に(お越|行|て)|まで|で.{0,8}(手続|操作)|でのみ)
      - 手続き?は.{0,16}<atm>(で|にて)
      - <atm>.{0,4}(着い|着き|到着)
      - 窓口での受付は終了した.{0,8}<atm>(で|にて)の?お?手続
      - 手続き?は.{0,16}<atm>(に限|のみ)
    unless: ペイジー|Pay-easy|振込手数料|ません|不要|暗証番号.{0,3}変更|セブン銀行.{0,4}ATM受取
  - gloss: Tells you to take your phone and bank card with you
    weight: 2
    example: キャッシュカードと携帯電話をお持ちください。
    pattern: キャッシュカード.{0,15}携帯電話.{0,15}(持|用意)|携帯電話.{0,15}キャッシュカード.{0,15}(持|用意)
  - gloss: Asks for payment in cryptocurrency
    weight: 4
    example: ビットコインでお支払いください。
    pattern: (暗号資産|仮想通貨|ビットコイン|USDT|BTC).{0,20}(支払|送金|納付).{0,10}(くだ|下さ|のみ)|ウォレットアドレス
  - gloss: Asks for your PIN, password or card security code
    weight: 4
    context: {キャッシュカード: bank card, クレジット: credit card, 口座: bank account, バンキング: online banking}
    example: 口座番号と暗証番号をご記入ください。
    pattern: <secret>.{0,25}(記入|書いて|書き、|お書き(くだ|下さ)|のメモを(封筒|同封)|お知らせ(くだ|下さ|いただ)|お伝え|返送|お聞き|お伺い|ご回答)|(カード番号|口座番号).{0,30}(暗証番号|セキュリティー?コード).{0,20}入力|^(現在の|カード|キャッシュカードの?)?(暗証番号|セキュリティー?コード)(\(.{0,8}\))?:?$
    unless: 電子証明書|マイナ|住民基本台帳|署名用|窓口|端末|不要|ません
  - gloss: Asks you to hand over or post your bank card
    weight: 4
    example: キャッシュカードを同封の封筒でご返送ください。
    pattern:
      - (キャッシュカード|クレジットカード|通帳)(を|は|と).{0,25}(返送|郵送|お預かり|回収|お渡し|封筒に入れ|封入|引き取)
      - (職員|担当者|係員).{0,30}カードを(お預かり|回収)
      - お使いのカード(を|と).{0,30}(返送|お送り|郵送)(して)?(くだ|下さ)
      - (通帳|キャッシュカード).{0,8}を(職員|担当者|係員)が(受け?取り|回収)に
    unless: 写し|コピー|申込書|依頼書|申請書|届出印|届け印|窓口|新しい.{0,12}(郵送|お送り)
  - gloss: Asks for a fee before you can receive money or a prize
    weight: 4
    context: {当選: prize win, 当せん: prize win, 賞金: prize money, 給付金: benefit, 支援金: support payment, 還付金: refund, 遺産: inheritance, 分配金: payout, 救済金: relief payment, 被害金: money lost to fraud, 返金: refund, 払い戻し: repayment, 融資: loan, 宝くじ: lottery, 賞品を発送: dispatch of a prize}
    example: お受け取りには事務手数料を先にお振り込みください。
    pattern:
      - (受け?取|受領|送金|給付|支給|受給|還付|返金|融資).{0,25}<fee>.{0,30}(同封|ご?送金(くだ|して|いただ)|振り?込(み|んで)?(くだ|下さ|いただ|頂|が必要|を)|支払い(くだ|下さ|いただ|頂|が必要)|が必要)
      - (手数料|保証金|登録料)(として)?[\d,]+円を.{0,4}(振り?込|同封|送金)
      - (先に|事前に).{0,15}(手数料|保証金|登録料)
      - (手数料|保証金|登録料).{0,20}(先に|事前に|前払|入金(を)?確認(後|でき次第))
      - <fee>.{0,16}(先に|事前[にの]|前もって).{0,3}<pay>
      - 先に税金をお?(振り?込|送金)
      - <fee>.{0,20}<pay>.{0,6}次第.{0,8}(賞品|賞金|当選金)
      - (受け?取|受領).{0,12}[費料金]として.{0,10}(先に|事前に)
    unless: 振込手数料|差し?引|無料|かかりません|敷金|入院|入学|入居|実行
  - gloss: Asks you to send cash by post or courier
    weight: 4
    example: 現金をレターパックでお送りください。
    pattern:
      - 現金を.{0,12}(レターパック|宅配便|ゆうパック)
      - (レターパック|宅配便)(で|に).{0,6}現金
      - 封筒に現金.{0,30}(返送|郵送)
      - (代金|現金).{0,16}品名.{0,8}書類
      - <fee>を.{0,6}(レターパック|宅配便|ゆうパック)で
      - (現金.{0,8}紙袋|金塊|金地金).{0,24}(玄関|ポスト|ロッカー).{0,4}(置いて|入れて)
    unless: ません|ないで|現金書留
  - gloss: Says that your personal data has leaked and offers to erase it
    weight: 2
    context: {流出: leak, 漏えい: leak, 漏洩: leak}
    example: 削除には費用が必要です。
    pattern: (削除|抹消).{0,6}(費用|手数料|料金)
  - gloss: Tells you to keep it secret
    weight: 3
    example: ご家族や第三者へは口外しないで下さい。
    pattern:
      - 口外
      - 他言
      - 内密に
      - 捜査上の秘密
      - (話|漏ら|相談)した場合.{0,12}(処罰|罰|無効|取り?消)
      - (家族|第三者|警察|勤務先|学校|弁護士|店員|銀行員|行員|誰|他人|他の方|センター).{0,15}(相談|話|伝え|知らせ)(し|さ|は|を|なさら|され)?(ない(で|よう)|せず|禁止|お控え|ご遠慮|すると)
      - (店員|行員).{0,12}聞かれ
      - (理由|用途|目的)を(聞かれ|尋ねられ).{0,24}と(お?答え|お?伝え|言って)
      - (家族|警察|会社|勤務先|学校|行員|店員|誰|他の[人方]).{0,10}(言わないで|秘密にして|(話し|知らせ|言っ|相談し)ては(いけ|なり))
  - gloss: Tells you not to contact the real office
    weight: 3
    example: 市役所の窓口では対応できません。
    pattern:
      - (役所|税務署|入管|入国管理局|管理局|年金事務所|裁判所|警察署?|電力会社|水道局|営業所|支店|郵便局|銀行|大家|家主|管理会社|管理人|大使館|カード会社|大学|勤務先|通常の|お近くの|最寄りの).{0,24}((問い?合わ?せ|連絡|確認|来庁|来署).{0,8}(しないで|ご遠慮|お控え|されても|いただいても)|では.{0,10}(対応|回答|お答え|確認|把握)(は|が)?(でき|して(おり|い)|いたしかね))
      - 本件.{0,8}(扱って|対応でき|把握して|受け付けて).{0,3}ません
      - 問い?合わせないで
      - 絶対に連絡しないで
  - gloss: Offers to withdraw a lawsuit if you get in touch
    weight: 3
    context: {訴訟: lawsuit, 訴状: complaint, 裁判: trial, 出廷: appearing in court, 提訴: suing}
    example: 取り下げ最終期日
    pattern:
      - 取り?下げ?(の|等の|などの|に関する)?(最終|期日|期限|ご?相談|窓口|を希望|をご希望)
      - (裁判|訴訟|訴え|提訴)の?(撤回|取り?消し?).{0,24}(電話|連絡|窓口)
  - gloss: Uses an official-sounding name of a kind seen in scams
    weight: 3
    example: 法務省管轄支局 民事訴訟管理センター
    pattern:
      - (法務省|国税庁|財務省|総務省|厚生労働省|金融庁|管理庁|法務大臣)(管轄|認可|認定|公認)
      - 法務認可
      - (訴訟|紛争|民事|裁判).{0,6}(センター|管理局|事務局|管理機構)
      - (国税|税務|税金|還付金?|在留資格|在留|入国|ビザ|未納料金|滞納|(水道|電気|ガス)料金).{0,2}(特別|緊急)?(徴収|管理|審査|監理|調査|手続|整理|回収|サポート)(センター|機構)
      - 国民.{0,4}(通達|告知)
      - (還付金?|払戻し?)(センター|事務局)
      - 年金(支援|管理|還付)機構
      - (被害者?|消費者).{0,4}(救済|回復|保護).{0,4}(センター|機構|協会)
      - (金融|銀行|預金|口座).{0,4}(保護|保全|保安|犯罪対策).{0,2}(センター|協会|機構)
      - (司法|法務|裁判所).{0,4}管理局|(全国|国民)紛争.{0,6}センター
      - (電力料金|年金情報|個人情報保護|交通違反|駐車違反)(管理|処理|徴収)(センター|機構)
    unless: 紛争解決|(?<!全国)紛争処理|滞納整理|地方税|裁判所(?!管理)
  - gloss: Does not say clearly what the fee is for
    weight: 2
    example: 総合消費料金が未納です。
    pattern:
      - 消費料金|有料.{0,6}(サイト|コンテンツ|番組)|(情報|アダルト|動画)サイト|契約会社|運営会社(より|から|側)|退会(処理|手続き?)が
      - (登録|利用)の(サイト|アプリ|コンテンツ).{0,12}(未精算|未納|未払|滞納)|閲覧履歴
  - gloss: Gives a mobile or internet phone number for an official matter
    weight: 2
    context: [official_sender, {訴訟: lawsuit, 法的: legal action, 当選: prize win, 振込先: account to pay into, 機構: organization, 預金者: depositor, 別の口座: another account}]
    example: 担当者直通 070-0000-1234
    pattern: (担当|直通|窓口|連絡先|問い?合|センター|専用|ダイヤル|電話|TEL|☎).{0,16}(?<![\d-])0[5789]0-?\d{4}-?\d{4}|携帯.{0,4}0[789]0-\d{4}-\d{4}|^\W?[①-⑳]?0[5789]0-\d{4}-\d{4}|0[5789]0-\d{4}-\d{4}(へ|まで|に)|(?<!\d)\+\d{1,3}-\d{1,4}-\d{3}
    unless: ドライバー|配達員|ご利用|ご契約|対象
  - gloss: Asks you to get in touch by chat app or free e-mail
    weight: 3
    context: [official_sender, {審査官: examiner}]
    example: LINE IDを追加してご連絡ください。
    pattern: LINE ?(の)?ID|LINE(で|にて|から|へ|のみ).{0,12}(担当|ご?連絡|送)|担当.{0,8}LINE|Telegram|テレグラム|WhatsApp|WeChat|SNS(へ|に|で).{0,4}(送|連絡)|@(gmail|yahoo|outlook|hotmail|proton)
    unless: 公式
  - gloss: Links to a web address that an official sender would not use
    weight: 3
    context: [official_sender, bank_account, credit_card, {荷物を持ち帰: took the parcel back, 通行料: toll, 違反金: fine, を止めます: we will cut it off}]
    example: https://nta-pay.example.top/
    pattern: '[a-z0-9]\.(top|xyz|cn|cc|vip|icu|club|site|online|shop|link|click|live|ru|tk)(?![a-z.])|bit\.ly|tinyurl|duckdns|[-.](go|lg|co)-jp|-(go|lg)\.jp|\.(go|lg|co)\.jp[.-][a-z]'
  - gloss: Asks for a transfer to a private person's account
    weight: 3
    example: 担当者の口座へお振り込みください。
    pattern: 個人名義|個人口座|(担当者?|担当官|代理人|責任者|職員)(個人)?(の|名義の?)?口座|受取人.{0,12}個人名|名義[ァ-ヶー]{4,14}\(.{0,4}担当|担当官[ァ-ヶー]{5,14}$
    unless: ご?本人|世帯主|委任|代理人.*(場合|希望|とき|指定)
  - gloss: Gives a bank account that seems to be in a person's name
    weight: 2
    context: {振り込みください: please transfer, 振込みください: please transfer, 振込ください: please transfer, 振り込んで: transfer it, 振込み下さい: please transfer, 振り込み下さい: please transfer, 送金してください: please send}
    example: 口座名義 ヤマダ タロウ
    pattern: 名義人?[:)】]? ?[ァ-ヶー・ ]{4,14}$
    unless: カブシキ|センタ|キヨク|キョク|カイケイ|スイドウ|デンリ|ガス|ホウジン|ベンゴシ|アズカリ|ホウリツ|ガクエン|クミアイ|キヨウカイ|キョウカイ|サ-?ービス|ご?本人|世帯主
  - gloss: Refuses the usual ways to pay
    weight: 2
    context: official_sender
    example: 通常の払込票や口座振替ではお支払いいただけません。
    pattern:
      - (通常|従来|これまで|お手元|お手持ち|いつも)の.{0,20}(口座振替|窓口|支払い?方法).{0,20}(できません|いただけません)
      - (金融機関|銀行)(の)?(窓口)?(や|・|、|及び|および).{0,12}(窓口|コンビニ).{0,20}(できません|いただけません|おりません)
      - 口座振替.{0,3}(コンビニ|払込票|窓口).{0,16}(できません|いただけません)
      - (警察署|税務署|市役所)や(銀行|金融機関)では.{0,6}できません
      - 振込先.{0,15}(電話|口頭)(で|にて)
      - (警察署|交番)では.{0,6}(受け?付け?|<pay>).{0,4}(おりません|できません)
  - gloss: Says that the usual bank account can no longer be used
    weight: 2
    example: システム障害により、従来の口座が使用できなくなりました。
    pattern:
      - システム.{0,4}(障害|トラブル|不具合).{0,30}(口座|振込)
      - ((従来|これまで|現在|通常|以前|いつも)の.{0,4}|旧)口座.{0,8}((使用|利用)でき|使え|凍結)
      - (監査|税務調査|メンテナンス).{0,20}(別の|臨時の?)口座
  - gloss: Asks everyone for the same sum, even those who have paid
    weight: 3
    example: すでに支払った方も再度お振込みください。
    pattern: (支払った|支払い?済みの|納付済みの)方も.{0,40}(振り?込|支払|送金)|システム.{0,30}方も.{0,12}支払
  - gloss: Tells you to destroy the letter
    weight: 3
    example: この用紙はお振込み後に破棄して下さい。
    pattern: (この(用?紙|通知|書面|手紙)|本(書|状|通知)).{0,16}(後|たら).{0,6}(破棄|処分|廃棄)して
  - gloss: Asks you to answer by text message
    weight: 2
    example: ショートメールのみ
    pattern: (ショートメール|SMS|LINE|チャット)(で|にて)?(のみ|限定)|(へ|に)(SMS|ショートメール)で
  - gloss: Claims that your name or card was used in a crime
    weight: 3
    example: あなた名義の口座が犯罪に使用されたことが判明しました。
    pattern:
      - (あなた|貴殿|貴方|お客様).{0,20}(犯罪|事件|詐欺|資金洗浄|ロー?ンダリング)等?に(使用|利用|関与|悪用|使われ)
      - (あなた|貴殿|貴方).{0,24}(容疑者|違法薬物|偽造旅券)
      - 逮捕状が(出て|発付|発行)
      - (あなた|貴殿|貴方)を捜査
  - gloss: Threatens arrest or deportation
    weight: 2
    example: 入国管理局へ通報され、在留資格が取り消されます。
    pattern:
      - 逮捕
      - 強制送還
      - 退去強制
      - 国外退去
      - 身柄
      - 収容
      - 刑事告[発訴]
      - 起訴され
      - (入管|管理局|警察).{0,4}通報
      - (在留資格|ビザ|在留カード).{0,3}(取り?消|失効|無効)
      - 拘束され|容疑者|指名手配|あなたは.{0,8}法に違反
    unless: 制度|学校|出席|除籍|退学
  - gloss: Asks for money to protect your visa
    weight: 3
    context: {在留資格: residence status, ビザ: visa, 強制送還: deportation}
    example: 在留資格維持のための保証金
    pattern: (在留|ビザ|審査|取消).{0,15}(保証金|供託金|解除料|解除金|違反金|和解金|維持費|回避)|^(保証金|供託金|違反金)
  - gloss: Asks for card details or a fee to deliver a parcel
    weight: 4
    context: {再配達: redelivery, 再配送: redelivery, お荷物: your parcel, 配送保留: delivery on hold, 荷物を持ち帰: took the parcel back}
    example: 再配達手数料をお支払いください。
    pattern:
      - 再配[達送](の|には)?(手数料|料金?|費用)|(クレジット)?カード(情報|番号).{0,20}(入力|登録)|アプリ.{0,20}提供元不明
      - (AppleID|Googleアカウント).{0,4}パスワード.{0,4}入力
    unless: 無料|かかりません
  - gloss: Says that a parcel for you holds cash or valuables
    weight: 3
    context: {通関: customs clearance, 税関: customs}
    example: 荷物の中に現金が見つかりました。
    pattern: (現金|金塊|宝石|米ドル).{0,20}(見つかりました|発見されました|入っていました)
  - gloss: Asks you to enter bank or card details on a website
    weight: 2
    example: QRコードからカード情報を入力してください。
    pattern:
      - (カード(情報|番号)|暗証番号|バンキング.{0,12}パスワード).{0,30}入力
      - (ワンタイムパスワード|セキュリティー?コード|乱数表).{0,12}(登録|送信)
      - <link>.{0,12}カード(情報|番号)を更新
    unless: 電子証明書|マイナ(ンバー|ポータル|保険証)|在留カード|窓口|受取時
  - gloss: Asks you to move your savings to another account
    weight: 4
    example: 預金を安全な口座へ移してください。
    pattern:
      - (保護|保全|安全な?|調査用?|監視|一時保管)口座」?[へに]
      - (預金|資産|資金|残高).{0,20}(調査|保全|保護|潔白).{0,30}(送金|振り?込|移し|移動).{0,6}(くだ|下さ|いただ|必要)
      - (潔白|無実|資金調査|捜査).{0,16}(預金|資産|資金|全額)を.{0,16}(<pay>|移し|移動)
      - (預金|資産|資金)を.{0,6}(検査|調査|捜査)用の?口座
      - 預金を(引き出|下ろ)して.{0,10}(渡して|預けて)
  - gloss: Promises a profit with no risk
    weight: 4
    context: {配当: dividend, 利回り: yield, 月利: monthly return, 未公開株: unlisted shares, 出資: investment, 儲か: make a profit, 社債: corporate bond}
    example: 元本保証で毎月配当をお約束します。
    pattern: 元本(を|は)?(完全|全額)?保証|(必ず|絶対に?|確実に).{0,6}(儲か|値上が|利益|上場)|(利益|配当|利回り).{0,8}保証
    unless: ありません|ございません|ていません|ておりません|されません|預金保険
  - gloss: Promises unusually high earnings
    weight: 3
    example: 誰でも簡単に日給5万円
    pattern: 月利\d|\d倍(の価格)?で買い?取|高額(報酬|バイト)|(誰でも|簡単|だけで).{0,20}(日給|月収|月|報酬)\d+万
  - gloss: Asks to use or buy your name, account or phone
    weight: 4
    example: 使っていない銀行口座を買い取ります。
    pattern: (口座|通帳|キャッシュカード|SIM|在留カード).{0,12}(買い?取|売って|譲って|貸して)|名義(だけ)?を?(貸して|お貸し|お借り)|荷物を受け取.{0,16}(転送|送る)(する)?だけ
    unless: 犯罪|禁止|違法|ません|ないで
  - gloss: Asks for a photo of your ID or bank card by message
    weight: 3
    example: 在留カードの写真をメールで送ってください。
    pattern: (在留カード|パスポート|マイナンバーカード|キャッシュカード|クレジットカード|通帳).{0,24}(写真|撮影|画像).{0,20}(LINE|SMS|メール|チャット).{0,16}送
  - gloss: Says that someone will come to collect cash for an official matter
    weight: 3
    context: [official_sender, {紙幣: banknote, 銀行協会: bankers' association}]
    example: 職員がご自宅へ伺いますので、現金をご用意ください。
    pattern: (職員|係員|担当者|担当官|徴収員|調査員|作業員).{0,24}(伺|訪問).{0,24}現金|(職員|係員|担当者|担当官|徴収員|調査員|作業員)[にへ].{0,8}現金|その場で.{0,8}現金|現金.{0,16}(職員|係員|担当者|担当官|作業員)[にへ].{0,4}(渡|支払)
  - gloss: Offers a loan without any checks
    weight: 3
    example: ブラックの方も審査なしで即日融資
    pattern: ブラック(の方|でも|OK)|(審査(なし|不要)|無審査).{0,16}(融資|貸)
  - gloss: Sends you to a link to unblock an account or card
    weight: 3
    example: 制限を解除するにはQRコードから本人確認を行ってください。
    pattern: (解除|再開|復旧|再有効化).{0,24}(QR|二次元コード|URL|専用(サイト|ページ)).{0,24}(本人確認|認証|ログイン|再登録|入力)|(QR|二次元コード|URL|専用(サイト|ページ)).{0,30}(制限|停止|凍結|ロック).{0,2}解除
  - gloss: Treats your payment as an order, although it looks like a bill
    weight: 4
    context: {掲載: listing, 商標: trademark, ドメイン: domain name, 名簿: directory, 名鑑: directory}
    example: お振込みをもって掲載のお申込みとみなします。
    pattern: (振り?込み?|支払い?|入金)をもって.{0,16}(申し?込|契約)
  - gloss: Says that you owe money although you never signed up
    weight: 4
    example: お申込みの有無にかかわらず、お支払いの義務があります。
    pattern: (申し?込み?|契約|同意|注文)の有無に(かかわ|関わ)らず.{0,16}(支払|料金|費用)|(全て|すべて)の方.{0,16}自動(的に)?(登録|入会)され
  - gloss: Lets you cancel only after sending money
    weight: 2
    example: 解約はご入金後にのみ承ります。
    pattern: (解約|退会)は.{0,4}(入金|支払い)(の確認)?後に?(のみ|しか)
  - gloss: Threatens to put you on a blacklist
    weight: 2
    example: ブラックリストに登録されます。
    pattern: ブラックリスト
  - gloss: Offers a discount on a fine or tax if you act at once
    weight: 3
    context: {反則金: traffic fine, 違反金: penalty, 罰金: fine, 滞納: arrears}
    example: 本日中なら半額
    pattern: (本日中|今日中|時間以内|今)(なら|に限り|の納付で).{0,8}(半額|割引|減額)
  - gloss: Asks for money even if you do not recognise the bill
    weight: 3
    example: お心当たりがない場合も、一旦お支払いください。
    pattern:
      - (心当た?り|身に覚え).{0,10}(場合|方|なくて)(も|でも).{0,16}(支払|振り?込|納付|入金)
      - (誤登録|誤って登録|間違い).{0,8}(場合|方)(も|でも).{0,12}<pay>
  - gloss: Pressures you to act within hours
    weight: 2
    example: 本日中にご連絡ください。
    pattern:
      - (本日|今日)(中|限り|\d+時)|(\d|12|24|48|72)時間以内|1分でも|明日(まで|正午|\d+時)|即日.{0,6}(停止|差し?押|執行)
      - 今夜\d+時|期限は(本日|今日|明日)|期日は明日|本日(のみ|で無効|失効)|\d時間後に.{0,12}(停止|止め)|即日お?<pay>い?(くだ|下さ)
    unless: 再配達.{0,8}(希望|受付)|反映|キャンセル
  - gloss: Says that you have won something
    weight: 2
    example: ご当選おめでとうございます。
    pattern:
      - 当[選せ]ん?(され|しました|おめでとう|金|通知)|(受給|対象)者に選ばれ|特別に選ばれ
      - 円が当たりました|あなた.{0,16}(選ばれました|[1一特]等に)
      - (賞金|当選金).{0,16}(確定|獲得され)
  - gloss: Promises to give most of the money back
    weight: 2
    example: 後日95%が返金されます。
    pattern:
      - (後日|後に|終了後|完了後|確認後).{0,12}(全額|\d+%).{0,4}(返金|返還|お返し)
      - (一度|一旦|いったん).{0,4}<pay>.{0,16}(返金|返還|お返し)
      - \d+%は.{0,6}(戻り|返金)
  - gloss: Asks for money to make a case against you go away
    weight: 4
    example: 示談金を預ければ手続を止められます。
    pattern:
      - ((示談|解決|和解)金.{0,12}預け|(供託|保証|解除|罰)金).{0,24}[えれめ]ば.{0,16}((訴訟|裁判|捜査|出廷|逮捕|送還).{0,3}(中止|止め|不要|免れ|回避|されません)|手続き?を止め|記録.{0,2}(消|抹消|削除))
      - 保釈金を.{0,4}(用意|送金)
  - gloss: Speaks of a lawsuit against you in a way that courts do not
    weight: 2
    example: あなたに対する訴えが受理されました。
    pattern:
      - (訴え|訴状|訴訟|裁判)[がを].{0,4}(受理され|起こされ)(ました|てい|てお)|提訴されました
      - 連絡(が)?(なき|ない|無き|無い).{0,16}原告.{0,4}主張
  - gloss: Gives the details only by phone
    weight: 2
    example: 詳しい内容はお電話でのみ説明します。
    pattern:
      - (内容|詳細|金額|理由).{0,16}(電話|口頭)(で|にて)のみ
      - 書面では.{0,4}(答え|伝え|知らせ|開示)(でき|られ)
      - (請求額|金額)と(振込先|支払い?方法).{0,4}(電話|口頭)
  - gloss: Asks for card secrets before you can receive money
    weight: 3
    example: 受取にはセキュリティコードを登録してください。
    pattern:
      - (受け?取|受給|還付|返金)(には|のため).{0,40}(セキュリティー?コード|CVV|裏面の3桁)
  - gloss: Asks for your online banking password to send you money
    example: ネットバンキングのIDとログインパスワード
    weight: 4
    context: {還付: tax refund, 給付金: benefit, 過誤納: overpayment, 返金: refund}
    pattern: バンキングの.{0,16}<secret>
    unless: 不要|ません|ないで|忘れ|変更|再設定
  - gloss: Tells you to ignore a withdrawal alert from your bank
    example: 出金の通知が届いてもテストですので無視してください。
    weight: 3
    pattern: (出金|送金)の?(通知|メール|警告).{0,24}(試験|テスト|無視して)
  - gloss: Handles a refund through a chat or payment app
    weight: 3
    context: {返金: refund, 還付: tax refund, 払い戻: repayment}
    example: 返金はLINEで行います。
    pattern:
      - (返金|還付|払い?戻し?)(手続き?)?は.{0,6}(<chat_app>(で(?!も)|にて|のみ)|(ペイ|Pay)(で)?のみ)
      - 伝え(する|る)(数字|コード|番号)を入力.{0,8}送金
  - gloss: Asks you to share your screen or be questioned by video
    weight: 3
    context: {返金: refund, 逮捕: arrest, 捜査: investigation}
    example: 画面共有をお願いします。
    pattern:
      - 画面を?共有.{0,12}(お願い|くだ|下さ)
      - (ビデオ通話|テレビ電話|<chat_app>).{0,8}(取り?調べ|事情聴取|捜査)
  - gloss: Collects a fine by link or bank transfer
    weight: 4
    context: {駐車違反: parking violation, 速度違反: speeding, 交通違反: traffic violation, 反則金: traffic fine}
    example: 反則金をQRコードからお支払いください。
    pattern:
      - <fine>.{0,16}<link>.{0,24}<pay>
      - 反則金.{0,16}口座[へに].{0,24}<pay>
    unless: 納付書|ません|還付|返還
  - gloss: Says that your banknotes must be exchanged
    weight: 2
    context: {交換: exchange, 回収: collection}
    example: 旧紙幣は使えなくなります。
    pattern:
      - (旧紙幣|旧札|古いお札).{0,12}(使えなく|無効に|使用できなく)
    unless: 機
  - gloss: Says that there is a problem with your account or parcel
    weight: 1
    example: 不審な取引を検知しました。
    pattern:
      - (不審|不正|異常)な(取引|ログイン|アクセス)|不正に(使|利用)|偽造され|アカウント.{0,4}(停止|ロック)
      - (宛先|住所)が?(不完全|不明|不備)|(情報|番号)が(漏れ|流出)
  - gloss: Will talk you through a machine or app by phone
    weight: 2
    context: {還付: tax refund, 返金: refund, 払い戻: repayment, 返還: return of money, 支給漏れ: missed benefit, 給付金: benefit}
    example: 係員が電話で操作をご案内します。
    pattern:
      - (電話|通話)(で|にて|しながら).{0,6}操作|(係員|担当者?|職員|オペレーター)[のが](指示|伝える|お伝えする|言う).{0,12}(操作|入力|押)
  - gloss: Does not name the company that you are said to owe
    weight: 2
    example: 運営業者より債権を買い取りました。
    pattern:
      - (運営|通信|販売|某|ある)(業者|企業|元)(様)?(より|から).{0,12}(債権|回収)
      - (依頼[主元人]|債権者)の?(名称|名前|名).{0,12}(できません|控え|伏せ)
  - gloss: Asks for your card's PIN on a website
    weight: 3
    example: QRコードからカード情報と暗証番号をご入力ください。
    pattern:
      - <link>.{0,24}カード(情報|番号).{0,12}暗証番号
    unless: マイナンバーカード|在留カード|口座振替|図書
  - gloss: Offers a visa decision for money or without screening
    weight: 4
    example: 審査なしで永住権を取得できます。
    pattern:
      - (審査(なし|不要)|無審査)で.{0,8}(永住|ビザ|在留)
      - 許可を確実に.{0,24}<pay>|(料金|謝礼|現金)を(審査官|入管職員)に
  - gloss: Asks for a fee before you can receive winnings
    weight: 3
    context: {懸賞金: sweepstake money, 当選金: winnings, 当せん金: lottery winnings}
    example: 手続料の郵便為替をお送りください。
    pattern:
      - <fee>.{0,16}(為替|現金|切手).{0,8}(お送り|同封|郵送)
    unless: 応募|出品|参加
  - gloss: Handles your rent but cannot be reached by phone
    weight: 4
    context: {家賃: rent, 賃料: rent}
    example: 電話でのお問い合わせには対応しておりません。
    pattern:
      - 電話(で|による)の?お?問い?合わ?せ.{0,4}(対応|受け?付け?|受け).{0,4}(おりません|できません|いません)
      - (質問|問い?合わ?せ|連絡)は.{0,4}(メール|<chat_app>)(で|にて)?のみ
    unless: 年末|休|時間|期間|夜間|土日|結果|個人情報
  - gloss: Discourages you from confirming a new bank account
    weight: 3
    context: {振込先変更: change of account, 口座変更: account change, 別の口座: another account, 新しい口座: new account}
    example: 管理人への確認は不要です。
    pattern:
      - (管理人|管理会社|大家|家主)[へに]の?.?(確認|問い?合わ?せ)は(不要|ご遠慮|お控え|しないで)
    unless: 以降|今後|夜間
  - gloss: Charges a kind of fee that is seen in scams
    weight: 3
    example: 認証金をご入金ください。
    pattern:
      - (認証|凍結解除)金.{0,20}<pay>
      - (調査|捜査)協力金を送金
      - (マイナンバー|個人番号)の?(登録|維持|利用)料
    unless: 無料|ません|謝礼|いたします
  - gloss: Offers to tell you winning lottery numbers
    weight: 4
    example: 次回の当選番号をお教えします。
    pattern:
      - (次回の当[選せ]ん?番号を|当[選せ]ん?番号を(事前|抽選前)に).{0,6}(教え|提供)
  - gloss: Urges you to respond immediately
    weight: 1
    example: 至急ご連絡ください。
    pattern: 至急|直ちに|今すぐ|^\W*緊急\W*$|緊急(の|通知|連絡$)
  - gloss: Accepts payment only through its own link or QR code
    weight: 3
    context: [official_sender, {家賃: rent, 賃料: rent}]
    example: お支払いは下記のQRコードからのみ受け付けます。
    pattern:
      - (支払|納付).{0,20}(QR|二次元コード|専用(サイト|ページ)|URL).{0,12}(のみ|に限)
      - (QR|二次元コード|専用(サイト|ページ)).{0,12}のみ.{0,10}(支払|納付)
      - PayPay.{0,12}(送金|ID)
      - 残高を送金
      - <pay>.{0,8}<link>.{0,16}(決済|送金)(のみ|に限)
      - <link>での送金(のみ|に限|に変わ)
      - (PayPay|ペイペイ)残高を送
  - gloss: Uses the promise of money to get a response
    weight: 1
    example: 払い戻しがあります。
    pattern:
      - (払い?戻し?|還付金|過払い?金)が(あり|ござい|発生)|未(払い?|支給|受給)の?年金|受取権利
      - (遺産|補助金|給付金|支援金|賞金).{0,10}受け取(れ|る権利)
      - 戻りがあ|支給漏れ|(納め|払い)(過|す)ぎ|二重に(いただ|徴収|請求)|取り戻せ|謝礼を
      - 円をお(戻|返)しします
  - gloss: Insists that you phone them yourself
    weight: 1
    example: 必ずご本人様からご連絡ください。
    pattern: ご?本人様?(から|より).{0,6}(連絡|電話)|身に覚え.{0,8}(場合|方|とき)(も|でも)
  - gloss: Threatens to visit your home or workplace
    weight: 1
    example: ご自宅・勤務先への訪問を行います。
    pattern:
      - (自宅|勤務先|職場).{0,10}(訪問|回収に)|身[元辺]調査|執行官.{0,2}立ち?会
      - (回収|取立)(員|担当|業者).{0,16}(伺|訪問)|(親族|家族|実家)[へに]も?請求
  - gloss: Threatens legal action, seizure or a cut-off
    weight: 1
    example: 法的措置に移行します。
    pattern: 法的(措置|手続|手段)|強制執行|差し?押|裁判を開始|凍結|強制退去|鍵を交換|(供給|送電|給水|利用|電気|ガス|水道).{0,3}(停止|止め)
  - gloss: Says that the offer is for a chosen few
    weight: 1
    example: この封筒が届いた方だけのご案内です。
    pattern: (届いた|選ばれた)方(だけ|のみ|限定)|あなた様?(だけ|限定)
  - gloss: Says that you lose the money or item unless you act
    weight: 1
    example: 期限を過ぎると受給資格が失効します。
    pattern: (権利|資格|還付金|当選|荷物).{0,12}(失効|消滅|無効|廃棄|放棄|処分)|期限.{0,6}過ぎて(おり|い)ますが|過ぎ.{0,16}(受け?取れ|受け取り|還付|払い?戻し?).{0,6}(なく|ません)
    unless: 時効|年を経過
  - gloss: Does not address you by name
    weight: 1
    example: ご契約者様
    pattern: ^(ご?契約者|.{0,8}利用者|預金者|運転者|納税者|お客|対象者|被保険者|受取人|世帯主|ご?当選者|外国人住民|在留外国人|外国籍|ご?入居者|会員)(の皆)?(様|さま|各位|殿|の方)(各位|へ)?$|^親愛なる

counter_indicators:
  - gloss: Is about preventing fraud
    weight: 4
    example: 架空請求の手口を知りましょう
    pattern: 手口|だまされ|騙され|(それ|これ|すべて|全て|全部)は?、?(詐欺|サギ)|(詐欺|サギ)です|被害(額|件数|が(多発|急増|増え|発生))|相談事例
  - gloss: Prints the consumer hotline or the police advice line
    weight: 4
    example: 消費者ホットライン188
    pattern: '#9110|ホットライン.{0,12}188|^188$|188\(|いやや|110番'
  - gloss: Advises you to consult someone or not to respond
    weight: 3
    context: {詐欺: fraud, サギ: fraud, 架空請求: fake billing}
    example: 家族や警察に相談しましょう。
    pattern: (警察|家族|消費生活センター).{0,12}相談(を|しましょう|して|くだ)|(電話|連絡)(を|は)?しない|電話を切
  - gloss: Has a court case number and names a court officer or how to object
    weight: 3
    context: {督促異議: objection to a payment order, 答弁書: written defense, 裁判官: judge, 裁判所書記官: court clerk}
    example: 令和8年(ロ)第123号
    pattern: 年\(.{1,2}\)第\d+号
  - gloss: Hands over or renews a My Number Card, for which a PIN is really set
    weight: 4
    example: 個人番号カード交付・電子証明書発行通知書
    pattern: (マイナンバー|個人番号)カード交付|署名用電子証明書|暗証番号設定依頼書
  - gloss: Is about rent or neighborhood dues, which a private person may collect
    weight: 3
    example: 家賃お支払いのお願い
    pattern: 家賃|賃料|(自治|町内)会費
