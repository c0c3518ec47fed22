# Broad types, for letters whose form is clear although no specific type fits.
- id: unpaid_bill_reminder
  category: other
  has_variable_category: true
  is_broad: true
  match:
    statements: arrears_statements
    title: demand
    not_in_text: {図書館: library}
  deadline_kind: pay
  amount_kind: due
  expects_deadline: true
  expects_amount: true
  traits: [overdue]
  title: Reminder of an unpaid bill
  summary:
    - The sender says that an earlier bill is still unpaid.
  steps:
    - Check your receipts first, in case it crossed with your payment. If you do not recognise the bill, call the consumer hotline on 188.
  guides: [missed-payments, paying-bills]
  phrase: ask_breakdown
  terms:
    督促状: It means that the first deadline has passed.
    行き違い: If you have just settled the bill, the letter may have crossed with it.

- id: invoice
  category: other
  has_variable_category: true
  is_broad: true
  match:
    title: [bill, payment_request]
    labels: [due_labels, {請求金額: billed amount, 請求額: billed amount, 振込先: bank account to pay into, 加入者名: payee, 日附印: space for the date stamp, 領収日付印: space for the receipt stamp, 納付額: amount to pay}]
    text: [due_labels, payment_orders, amount_labels, {振込先: bank account to pay into, 集金: collection of money}]
    not_in_title: [form, refund, {解約精算: settlement on cancellation, 保険金: insurance payout, 給付金: benefit}]
    not_in_text: [arrears_statements, {請求書ではありません: this is not a bill}]
  deadline_kind: pay
  amount_kind: due
  expects_deadline: true
  expects_amount: true
  traits: [title_gloss]
  title: Bill
  summary:
    - This is a bill or payment slip.
  steps:
    - Check that you recognise the sender and what the bill is for.
  guides: [paying-bills]
  phrase: pay

- id: charge_withdrawal
  category: other
  has_variable_category: true
  match:
    title: {請求取消: bill canceled, 請求の取消: bill canceled, 請求の取り消し: bill canceled, 請求撤回: bill withdrawn, 請求の撤回: bill withdrawn, 課税取消: assessment canceled, 賦課取消: assessment canceled}
    not_in_title: [form, refund, {一部: in part}]
    not_in_text: {国民年金: national pension}
    overriding_statement:
      meaning: we withdraw the bill, or waive all of it
      example: 上記のご請求は撤回いたします
      pattern: >-
        ((請求[書分]?|課税|賦課)(を|は|につ(いて|きまして)は?)、?(すべて|全て|全額)?(取り?消し?|撤回|取り?下げ|キャンセル|無効|放棄|免除)
        |(全額を?|支払い?[をは]、?)免除)((す|する|る)こと)?[とに]?(いたし|し|され|なり|させていただき)?ま(す|した)
      unless:
        meaning: a condition, a part of the bill, a surcharge or an appeal
        example: 延滞金のご請求は取り消します
        pattern: 場合|とき|際[はに]|れば|たら|なら(?!ない)|と、|方(は|に|の)|一部|うち|残|次回|以降|延滞|遅延|利息|手数料|審査請求
    excluding_statements:
      - meaning: please pay
        example: 期限までにお支払いください
        pattern: (納付|納入|納め|支払い?|払込み?|振込み?|入金|送金)(して|て|んで|って|を|のほど|いただきますよう)?、?(よろしく)?(ください|お?願い)
      - meaning: money will still be debited, or a refund has its own amount
        example: ご返金額
        pattern: (振替|引落し?)(いたし|し|され|させていただき)?ます|(還付|返金)(予定)?金?額
      - meaning: a corrected amount, a new bill or a payment slip replaces the old bill
        example: 訂正後のご請求額
        pattern: (訂正|変更|更正|減額)後|正しい.{0,4}額|正しくは|(請求書|納付書|通知書|払込票)を同封|同封の.{0,6}(請求書|納付書|通知書|払込票)|日[付附]印|払込取扱票
  cancels_charge: true
  title: Charge withdrawn
  summary:
    - The sender says that it has withdrawn or waived a charge.
    - Any amount and date shown seem to belong to the cancelled bill.
  steps:
    - Before you use an earlier bill or slip for this charge, confirm with the sender that nothing is left to settle.
    - If you have already settled it, ask the sender for a refund.
    - Keep this letter as proof.
  phrase: ask_action

- id: payment_plan
  category: other
  has_variable_category: true
  match:
    title: {支払計画: payment plan, 返済計画: repayment plan, 弁済計画: repayment plan, 分割納付: payment in parts, 分納: payment in parts, 納付計画: payment plan, 納付誓約: promise to pay, 徴収猶予: deferred collection, 分割払い計画: installment plan}
    not_in_title: [form, {学費: tuition, 授業料: tuition, 学納金: school fees, 取消: cancellation, 不履行: default}]
  deadline_kind: pay
  amount_kind: due
  expects_deadline: true
  expects_amount: true
  traits: [overdue]
  title: Payment plan
  summary:
    - This is a plan for settling what you owe in parts or later.
  closing_steps:
    - If you are going to miss a date, tell the sender beforehand.
  guides: [missed-payments, paying-bills]
  phrase: ask_slips

- id: direct_debit_notice
  category: other
  has_variable_category: true
  is_broad: true
  match:
    title: [debit_notice, {口座振替: direct debit, 自動払込: automatic payment}]
    not_in_title: [form, receipt, failed_debit]
  traits: [title_gloss]
  title: About a direct debit
  summary:
    - This is about collecting a bill from your bank account by direct debit.
  closing_steps:
    - If the debit is new, check which bill it starts with. It takes a while to begin.
  guides: [paying-bills]
  phrase: ask_debit

- id: refund_notice
  category: other
  has_variable_category: true
  is_broad: true
  match:
    title: [refund, {解約精算: settlement on cancellation}]
  amount_kind: refund
  expects_amount: true
  traits: [title_gloss]
  title: Refund notice
  summary:
    - The sender says that it has money to return to you.
  steps:
    - Check that you know the sender. If you are told to use an ATM or to send a fee first, call the consumer hotline on 188.
  guides: [scam-mail]
  phrase: claim_refund

- id: receipt
  category: other
  has_variable_category: true
  is_broad: true
  match:
    title: receipt
    labels: {小計: subtotal, 合計: total, お預: cash tendered, 釣: change, お買上: purchase, お買い上げ: purchase, レジ: till, 領収しました: received, 領収いたしました: received, 点数: item count, 軽減税率: reduced tax rate, 内税: tax included, 外税: tax added, 現計: cash total}
    not_in_text: [due_labels, {納付書: payment slip, 払込票: payment slip}]
  amount_kind: paid
  expects_amount: true
  is_information_only: true
  title: Receipt
  summary:
    - This is a receipt[ for {purchase}].
  phrase: ask_receipt
  terms:
    領収証: Your proof that the money was received.
    領収書: Your proof that the money was received.
    但: What the money was for is written after this.
    税抜金額: The price before consumption tax.
    登録番号: The seller's tax number, which matters for business expenses.

- id: payment_slip_receipt
  category: other
  has_variable_category: true
  is_broad: true
  match:
    title: receipt
    text: due_labels
  deadline_kind: pay
  amount_kind: due
  expects_amount: true
  title: Payment slip receipt
  summary:
    - This is the receipt part of a payment slip[ for {purchase}].
    - unless: paid
      text: It proves payment only once the cashier has stamped it.
  steps:
    - unless: paid
      text: Look at the box marked 領収日付印. If it has a dated stamp, this is already settled.
  guides: [paying-bills]
  phrase: ask_receipt

- id: returned_application
  category: other
  has_variable_category: true
  match:
    title: {書の返戻: form returned, 書類の返戻: documents returned, 書類返戻: documents returned, 不備: incomplete, 再提出: resubmission, 不足書類: missing documents, 補正: correction}
    statements: {再提出をお願い: please send it again, 印鑑相違: the seal does not match}
    text: {申請: application, 申込: application, 提出: submission}
  deadline_kind: submit
  title: Your form needs correcting
  summary:
    - Something is missing or wrong in a form that you sent.
    - It cannot be dealt with until you put that right.
  steps:
    - Find the reasons that are ticked or written in, and correct those points.
    - Send the form back with anything that was missing.
  phrase: ask_documents

- id: payment_record
  category: other
  has_variable_category: true
  match:
    title: {納付済額: amount paid so far, 納付額のお知らせ: notice of the amount paid, 納付確認書: confirmation of payments, 納付証明書: certificate of payments, 支払証明書: certificate of payments, 納付額証明: certificate of the amount paid, 納付額確認: confirmation of the amount paid}
    not_in_text: due_labels
  amount_kind: paid
  is_information_only: true
  title: Record of payments
  summary:
    - This is a record of what the sender has received from you[ in {tax_year}].
    - It is not a bill.
  steps:
    - Keep it. Public insurance premiums on it can go on your year-end adjustment or tax return.
  guides: [tax-return]
  phrase: use_for_deduction

- id: contract_notice
  category: other
  has_variable_category: true
  is_broad: true
  match:
    title: [price_change, {契約更新: contract renewal, 更新のご案内: renewal guide, 更新のお知らせ: renewal notice, 継続のご案内: renewal guide, 規約変更: change of terms, 契約内容: contract details, 解約: cancellation}]
    text: {契約: contract, 会員: member, 会費: membership fee, 規約: terms, 料金: charges, 手数料: fees}
  traits: [title_gloss]
  title: Notice about prices or terms
  summary:
    - This is about a renewal, or a change in prices or terms.
  closing_steps:
    - If you no longer want the service, ask the sender how to cancel (解約) and by when.
  phrase: ask_contract

- id: survey
  category: other
  has_variable_category: true
  match:
    title: {アンケート: questionnaire, 意識調査: opinion survey, 実態調査: fact-finding survey, ニーズ調査: needs survey, 世論調査: opinion poll, 満足度調査: satisfaction survey, 統計調査: statistical survey, 調査へのご協力: help with a survey, 調査にご協力: help with a survey, 意見募集: call for comments, パブリックコメント: public comment}
    not_in_title: {居住実態: whether you live there}
  deadline_kind: reply
  traits: [title_gloss]
  title: Survey
  summary:
    - You are being asked to answer a survey or give your opinion.
    - when: anonymous
      text: You do not have to give your name.
  steps:
    - when: online
      text: To take part, answer online with the address or QR code on the letter, or on paper if a form came with it.
    - unless: online
      text: To take part, fill in the form and send it back.
  phrase: fill_form
  terms:
    回答期限: Answers are collected until this day.
    調査票: The paper questionnaire.
    返信用封筒: Use this if you answer on paper.
    無作為: You were picked by chance, not for anything you did.

- id: application_form
  category: other
  has_variable_category: true
  is_broad: true
  match:
    title: [form, {届: report form, 調査票: questionnaire, 問診票: health questionnaire, 記入例: filled-in example}]
    labels: {申請者: applicant, フリガナ: name reading, ふりがな: name reading, 申請します: I apply, 届け出ます: I report, 申し込みます: I sign up, 太枠: bold frame, 様式第: form number, 宛先): addressee, あて先): addressee}
    text: {氏名: name, 名前: name, 住所: address, 申請者: applicant}
    not_in_title: {お届け: delivery, 届い: arrived, 届き: arrive}
  deadline_kind: submit
  traits: [title_gloss]
  title: Form to fill in
  summary:
    - This is a form to fill in.
  steps:
    - Check that this is the form you need. 氏名 is your name, 住所 your address and 生年月日 your date of birth.
  closing_steps:
    - Ask at the counter about anything that you do not understand before you sign, and keep a copy.
  phrase: fill_form
  terms:
    申請者: That is you, if you are the one applying.
    フリガナ: Write how your name sounds, in katakana.
    続柄: How each person is related to you or to the head of the household.

- id: event_notice
  category: other
  has_variable_category: true
  is_broad: true
  match:
    title: {開催: being held, 講座: course, 教室: class, 講演会: lecture, 講習会: workshop, 説明会: briefing, 相談会: advice session, セミナー: seminar, まつり: festival, 祭: festival, フェス: festival, フェア: fair, 大会: tournament, イベント: event, コンサート: concert, 交流会: social gathering, 参加者募集: call for participants, 体験: trial session, 総会: general meeting, 運動会: sports day, ワークショップ: workshop, 企画展: exhibition, つどい: gathering, 研修会: training session}
    labels: {日時: date and time, 会場: venue, 定員: capacity, 参加費: entry fee, 主催: organizer, 講師: speaker, 先着: first come first served, 入場無料: free entry, 雨天: in case of rain, 申込方法: how to sign up}
    not_in_title: [bill, receipt]
  traits: [optional, title_gloss]
  title: Event or meeting
  summary:
    - This announces an event, class or meeting[ on {event_date}].
  steps:
    - unless: to_visit
      text: The venue is {place}. Search for this name on a map.
    - unless: deadline
      text: If you would like to go, check the date (日時), the place (会場 or 場所) and whether you need to sign up (申込).
  phrase: join_event
  terms:
    定員: Places are limited to this number.
    参加費: It applies only if you take part.
    先着: Places go to those who sign up first.
    申込: Look here for how to sign up.

- id: community_cleanup
  category: other
  has_variable_category: true
  match:
    title: {一斉清掃: community clean-up, 清掃活動: cleaning activity, 地域清掃: local clean-up, 町内清掃: neighborhood clean-up, 美化活動: tidying campaign, クリーン作戦: clean-up campaign, ゼロ運動: zero litter campaign}
  deadline_kind: visit
  title: Neighbourhood clean-up day
  summary:
    - Residents are asked to help clean up the local area.
  steps:
    - If you can join in, check the starting time and what happens if it rains (雨天). Neighbours can tell you where to meet.
  phrase: join_event

- id: personal_invitation
  category: other
  match:
    title: {招待状: invitation, 披露宴: wedding reception, 交歓会: reception, 祝賀会: celebration, 懇親会: party, 同窓会: reunion, 忘年会: year-end party, 新年会: New Year party, 歓送迎会: welcome and farewell party}
    statements: {結婚式を挙げ: we are getting married, 披露宴を: a wedding reception, ご臨席: your presence, 小宴を: a small party}
  deadline_kind: reply
  title: Invitation
  summary:
    - This is an invitation to a wedding, party or other gathering[ on {event_date}].
    - when: to_reply
      text: The host needs to know whether you are coming.
  steps:
    - Answer even if you cannot go. On a reply card, circle 出席 to accept or 欠席 to decline.
  phrase: explain

- id: recruitment_notice
  category: other
  has_variable_category: true
  is_broad: true
  match:
    title: {募集: call for applicants}
  deadline_kind: submit
  traits: [optional, title_gloss]
  title: Call for applicants
  summary:
    - This invites people to apply for something.
  steps:
    - Check who can apply (対象 or 応募資格).
  phrase: ask_eligibility
  terms:
    応募資格: Check this first to see whether you can apply.
    募集期間: Applications are taken only between these dates.

- id: advertisement
  category: other
  is_broad: true
  match:
    title: {キャンペーン: promotion, セール: sale, 特価: special price, 割引: discount, クーポン: coupon, 無料査定: free valuation, 買取: we buy, 新規オープン: now open, ご優待: special offer, 無料体験: free trial, おトク: good deal, お得: good deal}
    labels: {キャンペーン: promotion, 今なら: right now, 限定: limited, 特典: bonus, キャッシュバック: cashback, プレゼント: gift, 通常価格: usual price, "OFF": discount, おトク: good deal, お得: good deal, 新規ご: new customers, 入会金: joining fee}
    statements: {キャッシュバック: cashback, 今なら: right now, いまなら: right now, 今だけ: now only, 無料査定: free valuation, 高価買取: we pay high prices, 特別なご案内: special offer, はじめてのご契約: first contract, 新規ご契約の方: new customers}
    not_in_text: [due_labels, {請求金額: billed amount, 検診: screening}]
  is_information_only: true
  traits: [optional, hidden_phone]
  title: Advertisement
  summary:
    - This looks like advertising.
    - Its prices and dates belong to an offer, not to a bill.
  steps:
    - If the offer interests you, check the minimum term and any cancellation fee before you sign up.
  phrase: decline
  terms:
    販売代理店: The sender is a sales agent.
    実質無料: The charge is only offset by discounts. Check what is left if you leave early.
    キャッシュバック: Check when it comes and what you must do to claim it.
    キャンペーン: A sales offer. Its end date is not a deadline for you.
    初期費用: A one-off charge if you sign up.
    最低利用期間: How long you would be tied in.
    解約金: What leaving early would cost.

- id: newsletter
  category: other
  has_variable_category: true
  is_broad: true
  match:
    title: {だより: newsletter, 便り: newsletter, 広報: public bulletin, ニュース: news, 会報: members' bulletin, 学級通信: class newsletter, 学年通信: year newsletter, かわら版: local news sheet, 月号: monthly issue}
  traits: [optional, title_gloss]
  title: Newsletter
  summary:
    - This is a newsletter that goes to many households.
  closing_steps:
    - It may cover several topics, so look through its dates for any that concern you.
  phrase: ask_action
  terms:
    行事予定: The dates that are coming up.
