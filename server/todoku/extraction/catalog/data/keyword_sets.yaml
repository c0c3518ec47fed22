# Keyword sets that several document types share, as `printed Japanese: English gloss`.
# Write letters and digits in their half-width form: OCR text is NFKC-normalized.

# Kinds of document, as titles name them.
bill:
  納税通知書: tax notice
  納入通知書: payment notice
  納付通知書: payment notice
  納入告知書: payment notice
  納付書: payment slip
  納入書: payment slip
  納付案内書: payment guide
  済通知書: the payee's part of a payment slip
  請求書: invoice
  請求のお知らせ: billing notice
  請求のご案内: billing notice
  請求額のお知らせ: notice of the billed amount
  請求金額のお知らせ: notice of the billed amount
  請求内容: billing details
  請求明細: billing statement
  料金明細: statement of charges
  料金のお知らせ: notice of charges
  料金のご案内: notice of charges
  料金等のお知らせ: notice of charges
  払込票: payment slip
  払込書: payment slip
  のご請求: bill for
  払込取扱票: postal payment slip
  払込受領証: payment slip receipt
  振込依頼書: bank transfer form
  払込用紙: payment slip
  振込用紙: transfer slip
  納付票: payment slip
  支払通知書兼: payment notice and slip
  最終ご請求: final bill
payment_request:
  払込のお願い: request to pay
  払込みのお願い: request to pay
  支払いのお願い: request to pay
  支払のお願い: request to pay
  支払いのご案内: payment guide
  支払のご案内: payment guide
  支払いについて: about payment
  振込のお願い: request to transfer
  納入のお願い: request to pay
  納入のご案内: payment guide
  納入のお知らせ: payment notice
  納入について: about payment
  納付のお願い: request to pay
  納付のご案内: payment guide
  納付のお知らせ: payment notice
  納付について: about payment
  集金: collection of money
  振込みのお願い: request to transfer
  振り込みのお願い: request to transfer
  お支払予定表: payment schedule
assessment:
  決定通知: notice of the decided amount
  額通知: notice of the amount
  賦課決定: assessment
reassessment:
  変更通知: notice of change
  変更決定: decision to change
  更正通知: notice of correction
  更正決定: decision to correct
  更正(決定: corrected assessment
  変更(決定: changed assessment
  税額変更: change of the tax amount
  保険料の精算: final calculation of the premium
demand:
  督促: formal demand
  催告: further demand
  未納のお知らせ: notice of non-payment
  未納について: about non-payment
  未納通知: notice of non-payment
  未納料金: unpaid charges
  未納分: unpaid part
  未納保険料: unpaid premiums
  未払: unpaid
  未入金: payment not received
  滞納: arrears
  延滞のお知らせ: notice of late payment
  再請求: second invoice
  納付勧奨: reminder to pay
  納め忘れ: forgotten payment
  入金のお願い: request to pay in
  お支払いの確認: payment check
  お支払いが確認: payment not confirmed
  ご入金の確認: payment check
  最終通告: final warning
  最終通知: final notice
refund:
  還付: refund
  過誤納: overpayment
  返金: refund
  払戻: repayment
  払い戻し: repayment
  重複入金: double payment
  二重払い: double payment
  過入金: overpayment
  二重納付: double payment
  返戻金: money returned
debit_notice:
  口座振替のお知らせ: direct debit notice
  口座振替のご案内: direct debit notice
  振替予定: planned debit
  振替開始: start of direct debit
  振替額通知: notice of the debit amount
  振替通知: direct debit notice
  引落しのお知らせ: debit notice
  引き落としのお知らせ: debit notice
  引落のご案内: debit notice
  引落しのご案内: debit notice
  引き落としのご案内: debit notice
failed_debit:
  振替不能: debit failed
  振替不納: debit failed
  引落不能: debit failed
  引落し不能: debit failed
  振替ができ: could not debit
  振替でき: could not debit
  引落しができ: could not debit
  引落しでき: could not debit
  落としができ: could not debit
  落としでき: could not debit
  再振替: second debit attempt
meter_slip:
  使用量のお知らせ: usage notice
  使用量等のお知らせ: usage notice
  水量のお知らせ: water usage notice
  水量等のお知らせ: water usage notice
  検針票: meter slip
  検針のお知らせ: meter reading notice
  検針結果: meter reading result
receipt:
  領収書: receipt
  領収証: receipt
  レシート: till receipt
  受領書: receipt
  お買上明細: purchase details
  お買い上げ明細: purchase details
  お買上票: sales slip
  売上票: sales slip
  振替済のお知らせ: notice of a completed debit
  支払い完了: payment completed
  支払完了: payment completed
  入金確認のお知らせ: payment confirmed
  振替済通知書: notice of a completed debit
form:
  申請書: application form
  申込書: application form
  申込用紙: application form
  届出書: report form
  申告書: declaration form
  申出書: request form
  申立書: statement form
  振替依頼書: direct debit form
  認定請求書: claim form
  交付請求書: form to request a certificate
  同意書: consent form
  承諾書: consent form
  誓約書: pledge
  委任状: power of attorney
  報告書: report form
  変更届: change report
  異動届: change report
  登録票: registration form
  延納願: request to pay later
  分納願: request to pay in parts
  休学願: request for leave
  退学願: request to withdraw
  願書: application form
  入会届: joining form
  退会届: leaving form
notice:
  警告: warning
  注意: caution
  知らせ: notice
  通知: notification
  案内: guide
  ついて: about
  お願い: request
  ご連絡: message
  ください: please
  ます: polite sentence ending
  ましょう: let us
  しおり: guide booklet
  手引: handbook
  あんない: guide
  おしらせ: notice
  の件: regarding
  照会: inquiry
  確認書: confirmation
  料金表: price list
  方法: method
  一覧: list
price_change:
  改定: revision
  値上げ: price rise
  料金変更: price change
  料金の変更: price change
  料金の見直し: price review
renewal:
  更新: renewal
  満期: end of the policy
  継続: continuation
  満了: end of the term
result:
  承認: approval
  却下: rejection
  決定通知: notice of the decision
  結果: result
  認定通知: notice of approval
inspection:
  点検: inspection
  検査: test
  調査: check

# Labels that only a paper which asks for money prints.
due_labels:
  納期限: due date
  納付期限: due date
  納入期限: due date
  支払期限: due date
  支払い期限: due date
  支払期日: due date
  払込期限: due date
  振込期限: transfer due date
  指定期限: set due date
  済通知書: the payee's part of a payment slip
  払込取扱票: postal payment slip
payment_orders:
  振り込みください: please transfer
  振込みください: please transfer
  支払いください: please pay
  納めてください: please pay
  納付してください: please pay
  納入してください: please pay
amount_labels:
  請求金額: billed amount
  請求額: billed amount
  支払金額: amount to pay
  納付額: amount to pay
  納入額: amount to pay
  合計: total
  金額: amount

# Wording by which a politely titled letter says that a payment was missed.
arrears_statements:
  未納となっています: is unpaid
  未納となっており: is unpaid
  未納になっています: is unpaid
  未納になっており: is unpaid
  未納のままで: remains unpaid
  未払いとなっています: is unpaid
  未払いとなっており: is unpaid
  滞納となっています: is in arrears
  滞納となっており: is in arrears
  入金の確認がとれており: payment not confirmed
  入金の確認が取れており: payment not confirmed
  入金の確認ができており: payment not confirmed
  入金が確認できており: payment not confirmed
  入金を確認できており: payment not confirmed
  支払いの確認がとれており: payment not confirmed
  支払いの確認が取れており: payment not confirmed
  支払いの確認ができており: payment not confirmed
  支払いが確認できており: payment not confirmed
  納付が確認できて: payment not confirmed
  納付の確認ができて: payment not confirmed
  振替ができなかったため: because the debit failed
  振替ができませんでした: the debit failed
  しができませんでした: the withdrawal failed
  振替不能となって: the debit failed
  納められていません: has not been paid
  お支払いいただいておりません: has not been paid
  お支払いがなかったため: because it was not paid
  ご入金がなかったため: because it was not paid
  期日を過ぎております: is past its due date
  期限を過ぎております: is past its due date
  お支払いはお済み: have you paid
  残高不足のためできませんでした: failed for lack of funds
  引落しできませんでした: the withdrawal failed
  落としできませんでした: the withdrawal failed

# Words that nearly every letter prints.
letter_labels:
  問い合: inquiries
  問合: inquiries
  電話: phone
  TEL: phone
  ください: please
  お願い: request
  いたします: polite sentence ending
  下記: as follows
  拝啓: opening greeting
  敬具: closing greeting
  さて: now then

# Subjects.
resident_tax:
  住民税: residence tax
  市民税: city tax
  区民税: ward tax
  町民税: town tax
  村民税: village tax
  県民税: prefectural tax
  都民税: Tokyo tax
  府民税: prefectural tax
  道民税: Hokkaido tax
property_tax:
  固定資産税: property tax
  都市計画税: city planning tax
national_tax:
  予定納税: advance income tax
  所得税: income tax
  国税還付: national tax refund
  国税収納: national tax collection
  税務署長: head of the tax office
  国税局: regional tax bureau
  国税庁: National Tax Agency
  振替納税: national tax by direct debit
  延滞税: late charge on national tax
other_tax:
  自動車税: vehicle tax
  事業税: business tax
  取得税: acquisition tax
  市税: city taxes
  区税: ward taxes
  町税: town taxes
  県税: prefectural taxes
  都税: Tokyo taxes
  府税: prefectural taxes
  確定申告: tax return
  ふるさと納税: hometown tax donation
national_health_insurance:
  国民健康保険: National Health Insurance
  国保: National Health Insurance (short)
employee_health_insurance:
  傷病手当金: sick pay
  健康保険協会: Japan Health Insurance Association
  協会けんぽ: Japan Health Insurance Association (short)
  健康保険組合: health insurance society
  健保組合: health insurance society (short)
  任意継続: continued cover
care_insurance:
  介護保険: long-term care insurance
  後期高齢者医療: health insurance from age 75
national_pension:
  国民年金: National Pension
pension:
  年金生活者: pensioners
  国民年金: National Pension
  厚生年金: employees' pension
  年金機構: Japan Pension Service
  年金事務所: pension office
  基礎年金: basic pension
  ねんきん: pension
immigration:
  出入国在留管理: Immigration Services
  入国管理局: immigration bureau
  審査部門: examination department
  入国審査官: immigration inspector
my_number_card:
  マイナンバーカード: My Number Card
  個人番号カード: My Number Card
municipality:
  教育委員会: board of education
  市民会館: civic hall
  公民館: community center
  市立図書館: city library
  区立図書館: ward library
  会計管理者: municipal treasurer
  市内に住: living in the city
  市内在住: living in the city
  市からの: from the city
  市では: the city
  区では: the ward
  市長: mayor
  区長: ward mayor
  町長: town mayor
  村長: village mayor
  市役所: city hall
  区役所: ward office
  役場: town office
  保健センター: public health center
  保健所: public health office
  福祉事務所: welfare office
  選挙管理委員会: election commission
  市民課: residents' section
  住民課: residents' section
  福祉課: welfare section
  支援課: support section
  推進課: promotion section
  政策課: policy section
  対策課: measures section
  振興課: development section
  環境課: environment section
  市ホームページ: city website
  区ホームページ: ward website
  .lg.jp: local government web address
  city.: city web address
  土木事務所: public works office
  道路課: roads section
  都市計画: city planning
  ファミリーサポート: family support center
  地域包括支援: community support center
city_collector:
  市長: mayor
  区長: ward mayor
  町長: town mayor
  村長: village mayor
  給食課: school lunch section
  会計管理者: municipal treasurer
child_allowance:
  児童手当: child allowance
nursery:
  保育料: nursery fee
  保育所: nursery
  保育園: nursery
  保育施設: childcare facility
  こども園: childcare center
  利用者負担額: user's share of the fee
electricity:
  電気料金: electricity charge
  電気ご使用: electricity usage
  電気使用: electricity usage
  電気の: of electricity
  でんき: electricity
  電力: electric power
  kWh: kilowatt hours
  従量電灯: metered lighting plan
  燃料費調整: fuel cost adjustment
  送電: power supply
gas:
  ガス料金: gas charge
  ガスご: gas (usage or billing)
  ガス使用: gas usage
  ガス検針: gas meter reading
  ガス代: gas cost
  ガスの: of gas
  ガス供給: gas supply
  LPガス: bottled gas
  都市ガス: piped gas
  ガス株式会社: gas company
  ガス(株): gas company
  ガスメーター: gas meter
  ガス機器: gas appliance
  ガス設備: gas equipment
  ガス漏れ: gas leak
  ガスもれ: gas leak
  原料費調整: raw material cost adjustment
  プロパン: propane
water:
  水道: water supply
  使用水量: water used
  給水: water supply
  水栓番号: tap number
mobile_phone:
  携帯電話料金: mobile phone charge
  携帯料金: mobile phone charge
  モバイル: mobile
  mobile: mobile
  通話料: call charges
  データ通信: mobile data
  かけ放題: unlimited calls
  端末代: handset price
  端末分割: handset installments
  機種代: handset price
  データプラン: data plan
  SMS送信: text messages
internet:
  インターネット接続: internet connection
  インターネット利用料: internet charge
  インターネット料金: internet charge
  インターネットサービス: internet service
  光回線: fiber line
  光電話: fiber phone
  ひかり電話: fiber phone
  プロバイダ: internet provider
  マンションタイプ: apartment plan
  ルーター: router
  回線: line
  光ネット: fiber internet
  IP電話: internet phone
  ケーブル: cable
  開通: line activation
  Wi-Fi: Wi-Fi
nhk:
  受信料: receiving fee
  放送受信: broadcast reception
  受信契約: receiving contract
  日本放送協会: NHK
  NHK: NHK
rent:
  家賃: rent
  賃料: rent
  賃貸借: lease
  共益費: common service fee
  住宅使用料: public housing rent
  社宅使用料: company housing rent
  社宅費: company housing fee
building:
  入居者: tenants
  居住者各位: to all residents
  居住者様: to residents
  居住者の皆: to all residents
  ご入居: your tenancy
  管理組合: owners' association
  管理会社: management company
  管理員: caretaker
  管理人: caretaker
  共用部: common areas
  物件: property
  貸主: landlord
  賃貸: rental
  敷金: deposit
  当マンション: this building
  全戸: all flats
  各戸: each flat
  住戸: flat
  お部屋: your flat
  全室: all flats
credit_card:
  カードご利用: card use
  カード利用代金: card charges
  カードのご利用: card use
  カードをご利用: card use
  ご利用代金: card charges
  カード株式会社: card company
  カード会員: cardholder
  信販: credit company
  リボ: revolving credit
  キャッシング: cash advance
  利用可能枠: credit limit
loan:
  ショッピングクレジット: shopping credit
  分割支払総額: total of the installments
  ローン: loan
  返済: repayment
  借入: borrowing
  融資: lending
  ファイナンス: finance company
  残債務: remaining debt
  財務局長: registered lender
bank_account:
  証券口座: securities account
  NISA: tax-free investment account
  投資信託: investment fund
  当行: this bank
  弊行: this bank
  当金庫: this credit union
  お取引店: your branch
  お取引目的: purpose of the account
  ご預金: your deposit
  定期預金: time deposit
  預金規定: deposit terms
  貯金規定: savings terms
  マネー・ローンダリング: money laundering
  海外送金: overseas transfer
  外国送金: overseas transfer
school:
  小学校: elementary school
  中学校: junior high school
  高等学校: high school
  幼稚園: kindergarten
  校長: principal
  園長: head of the kindergarten
  担任: class teacher
  学級: class
  学年: school year
  保護者各位: to all parents
  保護者の皆: to all parents
  保護者様: to parents
  PTA: parent-teacher association
  個人面談: parent-teacher meeting
  授業参観: open class
university:
  大学: university
  専門学校: vocational college
  日本語学校: language school
  学院: academy
  学籍番号: student number
  学生課: student office
  教務課: academic office
  留学生: international students
employer:
  従業員各位: to all employees
  社員各位: to all staff
  人事部: personnel department
  人事課: personnel section
  人事総務: personnel and general affairs
  社員番号: employee number
  就業規則: work rules
  定期健康診断: workplace check-up
  事業所負担: paid by the employer
neighborhood:
  自治会: residents' association
  町内会: neighborhood association
  町会: neighborhood association
  班長: block leader
medical_care:
  診療費: treatment cost
  入院費: hospital stay cost
  患者: patient
  診療科: medical department
  再診料: repeat visit fee
  調剤: dispensing
  医療法人: medical corporation
  クリニック: clinic
court:
  口頭弁論期日: hearing date
  督促異議: objection to a payment order
  簡易裁判所: summary court
  地方裁判所: district court
  家庭裁判所: family court
  裁判所書記官: court clerk
official_sender:
  税務署: tax office
  国税: national tax
  納税: tax payment
  住民税: residence tax
  市役所: city hall
  区役所: ward office
  年金: pension
  健康保険: health insurance
  還付金: refund
  給付金: benefit payment
  在留: residence status
  入国管理: immigration
  入管: immigration (short)
  法務省: Ministry of Justice
  総務省: Ministry of Internal Affairs
  厚生労働省: Ministry of Health
  財務省: Ministry of Finance
  マイナンバー: My Number
  裁判所: court
  警察: police
  検察: prosecutors
  大使館: embassy
  税関: customs
  関税: customs duty
  電力: electric power
  電気料金: electricity charge
  水道料金: water charge
  水道局: waterworks bureau
  ガス料金: gas charge
  受信料: NHK fee
  再配達: redelivery
  お荷物: your parcel
  債権: debt
  保険料: premium
  医療費: medical costs
  支援金: support payment
  反則金: traffic fine
