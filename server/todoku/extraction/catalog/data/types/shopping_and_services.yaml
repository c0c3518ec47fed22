- id: missed_delivery
  category: other
  match:
    title: {不在連絡: missed delivery slip, 不在票: missed delivery slip, 不在通知: missed delivery notice, 不在等連絡: missed delivery slip, 不在配達: missed delivery, お預かりのお知らせ: notice of a held item, 保管のお知らせ: notice of a held item, 到着のお知らせ: arrival notice, 到着通知: arrival notice}
    labels: {再配達: redelivery, ご不在: you were out, 保管期限: holding date, 伝票番号: tracking number, 追跡番号: tracking number, 持ち帰り: taken back}
    subject: {配達: delivery, 荷物: parcel, 郵便物: mail item, お届け: delivery}
  deadline_kind: reply
  traits: [own_payment_steps]
  title: Missed delivery
  summary:
    - A letter or parcel could not be handed to you, and the carrier is holding it.
    - when: returned_to_sender
      text: If you do not claim it in time, it goes back to the sender.
  steps:
    - unless: addressee_only
      text: Ask for redelivery online or by phone, using the tracking or notice number on the slip.
    - when: addressee_only
      text: It can be handed only to you. Take this notice and photo ID with your address to the post office, or ask for delivery.
    - when: counter_pickup
      unless: addressee_only
      text: Or collect it at the office named on the slip.
    - when: due
      text: Have the money ready when you receive the item.
  guides: [missed-deliveries]
  phrase: collect_item
  terms:
    ご不在連絡票: Keep this slip until you have the item.
    簡易書留: This kind of mail has to be handed to you in person.
    保管期限: After this day the item goes back to the sender.
    再配達: You have to ask for it.
    お知らせ番号: Enter this when you book redelivery.

- id: customs_notice
  category: other
  match:
    title: {税関手続: customs procedure, 課税通知書: duty notice, 通関: customs clearance, 関税: customs duty, 外国から到着: arrived from abroad}
    subject: {通関: customs clearance, 税関: customs, 関税: customs duty, 国際郵便: international mail}
  title: Parcel at customs
  summary:
    - This is about customs checks or import tax on a parcel from abroad.
    - when: [deadline, returned_to_sender]
      text: If you do not answer in time, the parcel is sent back.
  steps:
    - Check that you are expecting the parcel and that the tracking number matches. Parcels are held for a limited time only.
  guides: [missed-deliveries]
  phrase: ask_action
  terms:
    関税: Import tax on what is in the parcel.
    通知番号: Quote this when you contact customs.

- id: hospital_bill
  category: other
  match:
    title: [bill, payment_request]
    subject: medical_care
    not_in_title: demand
  deadline_kind: pay
  amount_kind: due
  expects_amount: true
  title: Medical bill
  summary:
    - This shows the charges for your treatment at a hospital or clinic.
  closing_steps:
    - If the month's costs were high, ask your health insurer about a refund above your monthly ceiling (高額療養費).
  guides: [high-medical-costs, paying-bills]
  phrase: ask_breakdown
  terms:
    請求書兼領収書: It counts as a receipt only once it has been stamped.
    負担割合: Your share of the insured cost, normally 30%.
    食事療養: Hospital meals do not count towards your monthly ceiling.
    保険外負担: Extras that insurance does not cover.
    高額療養費: You can claim back insured costs above your monthly ceiling.

- id: medical_receipt
  category: other
  match:
    title: [receipt, {診療明細書: treatment statement, 調剤明細書: pharmacy statement}]
    subject: medical_care
    not_in_text: due_labels
  amount_kind: paid
  is_information_only: true
  title: Medical receipt
  summary:
    - This is a record of what a clinic, hospital or pharmacy charged you.
  closing_steps:
    - You may need it for the medical expense tax deduction, or to claim back high costs from your insurer.
  guides: [high-medical-costs]
  phrase: ask_receipt
  terms:
    負担割合: Your share of the insured cost, normally 30%.
    点数: Treatment is priced in points. These are not yen.
    保険外負担: Extras that insurance does not cover.

- id: medical_appointment
  category: other
  match:
    title: {予約票: appointment slip, 予約券: appointment ticket, 予約確認: booking confirmation}
    subject: [medical_care, {病院: hospital, 診察券: patient card}]
  deadline_kind: visit
  expects_deadline: true
  title: Medical appointment
  summary:
    - This confirms an appointment at a hospital or clinic.
  steps:
    - when: english
      text: Check the letter for any instructions on food, drink and medicines before the day.
    - unless: english
      text: Ask the clinic, or someone who reads Japanese, about any instructions on food, drink and medicines before the day.
  phrase: reschedule

- id: optional_payment_offer
  category: other
  match:
    title: {延長保証のご案内: extended warranty offer}
    statements: {をもってお申込み: paying counts as signing up, をもってお申し込み: paying counts as signing up}
    text: {任意: optional, 請求書ではありません: this is not a bill}
    not_in_text: {請求金額: billed amount}
  is_information_only: true
  traits: [optional]
  title: Optional offer
  summary:
    - This offers you an extra service.
    - Any payment slip with it is a way to sign up, not a bill.
  steps:
    - Use the slip only if you want the service.
  phrase: decline
  terms:
    任意: You are free to say no.
    払込取扱票: Using this slip signs you up.

- id: pay_later_invoice
  category: other
  match:
    title: [bill, payment_request]
    subject: {後払い: pay later, あと払い: pay later, 購入店: shop, ご注文日: order date, 注文番号: order number}
    not_in_title: demand
  deadline_kind: pay
  amount_kind: due
  expects_deadline: true
  expects_amount: true
  title: Bill for an order
  summary:
    - This is the bill for something ordered from a shop.
  steps:
    - Check that you recognise the shop and the items. The bill may come from a payment company with a different name.
  guides: [paying-bills]
  phrase: pay
  terms:
    後払い: The goods come first and the bill follows.
    購入店: The shop that you ordered from. Ask it about returns.
    債権譲渡: The shop has passed the bill to a payment company.
    延滞事務手数料: Added if the sender has to bill you again.

- id: neighborhood_fee
  category: other
  match:
    title: [payment_request, {会費: membership fee, 区費: district fee}]
    subject: neighborhood
    not_in_title: [form, {募集: call for members, 募金: fundraising}]
  deadline_kind: pay
  amount_kind: due
  expects_amount: true
  title: Neighbourhood association fee
  summary:
    - Your neighbourhood association is collecting its membership fee.
  closing_steps:
    - If you are not sure whether you are a member, ask your block leader or landlord.
  phrase: pay
  terms:
    自治会費: It funds the association's local activities.
    町内会費: It funds the association's local activities.
    班長: The neighbour who collects the fee.
    回覧板: Read it and pass it on to the next home.
    定期総会: The members' meeting that sets the budget.

- id: membership_fee
  category: other
  match:
    title: [bill, payment_request, debit_notice, {会費: membership fee, 月謝: monthly lesson fee}]
    subject: {会費: membership fee, 月謝: monthly lesson fee, 受講料: course fee, 教習料金: driving lesson fee}
    not_in_title: [form, demand, failed_debit, price_change, {無料: free, 募集: call for members}]
    not_in_text: [neighborhood, {PTA: parent-teacher association, リボ: revolving credit, キャンペーン: promotion}]
  deadline_kind: pay
  amount_kind: due
  expects_amount: true
  title: Membership or course fee
  summary:
    - This is the fee for a club, course or other membership.
  steps:
    - Check that you signed up for it. If you no longer want it, tell the sender.
  guides: [paying-bills]
  phrase: pay
  terms:
    年会費: The fee for one year of membership.
    払込取扱票: The slip to take to the post office.
    加入者名: Who receives the money.
    通信欄: It says what the money is for.
    ご依頼人: That is you. Check your name and address.

- id: donation_request
  category: other
  match:
    title: {募金: fundraising, 寄付のお願い: request for donations, 寄附のお願い: request for donations, 義援金: relief fund, 赤十字: Red Cross, 協賛: sponsorship, たすけあい: mutual aid drive}
  is_information_only: true
  traits: [optional]
  title: Request for donations
  summary:
    - This is about a collection for a charity or a local cause.
    - A donation is your choice, and any sum shown is not a bill.
  steps:
    - If you would like to give, check who is collecting and ask for a receipt.
  phrase: explain
  terms:
    任意: You are free to say no.
    一口: The suggested unit for a gift.

- id: insurance_deduction_certificate
  category: other
  match:
    title: {控除証明書: deduction certificate}
    subject: {生命保険: life insurance, 地震保険: earthquake insurance, 共済: mutual insurance, 掛金: contributions}
    not_in_title: national_pension
  is_information_only: true
  title: Insurance tax deduction certificate
  summary:
    - This certifies your insurance premiums or contributions[ for {tax_year}], so that you can claim a tax deduction.
    - It is a record, not a bill.
  steps:
    - Keep it, then give it to your employer for the year-end adjustment or use it in your tax return.
  guides: [tax-return]
  phrase: use_for_deduction
  terms:
    控除証明書: The proof that you attach to claim the deduction.
    申告額: The figure to copy onto the tax form.
    年末調整: If you are employed, hand this certificate in for it.

- id: insurance_policy_notice
  category: other
  match:
    title: {保険証券: insurance policy, 契約内容のお知らせ: notice of contract details, 契約内容のご案内: guide to contract details, 契約内容のご確認: check of contract details, 加入者証: certificate of cover, 加入証書: certificate of cover}
    subject: {保険金: sum insured, 証券番号: policy number, 被保険者: insured person, 共済金: benefit, 保険期間: period of cover}
  is_information_only: true
  title: Insurance policy details
  summary:
    - This sets out what your private insurance policy covers.
  steps:
    - Check the names, address and period of cover, and keep it where you can find it for a claim.
  phrase: ask_contract
  terms:
    証券番号: Quote this when you claim or call.
    保険金額: The most that the policy would cover. It is not a bill.

- id: estimate
  category: other
  match:
    title: {見積: estimate}
    not_in_title: {無料: free}
  is_information_only: true
  traits: [optional]
  title: Price estimate
  summary:
    - This is a quote for work or goods.
    - It is not a bill.
  steps:
    - Check what is included and whether tax is added, and compare quotes before you agree.
  phrase: ask_breakdown
  terms:
    有効期限: The price holds until this day.
    税込: Tax is already in this figure.

- id: delivery_note
  category: other
  match:
    title: {納品書: delivery note, 注文確認: order confirmation, 保証書: warranty}
    not_in_title: [bill, receipt]
  is_information_only: true
  title: Delivery note or warranty
  summary:
    - This is a record of goods that were ordered or delivered.
  steps:
    - Check it against what you received, and keep it in case of a return or repair.
  phrase: explain
  terms:
    数量: Check this against what arrived.
    返品: Look here for how to send something back.

- id: insurance_payout_notice
  category: other
  match:
    title: {保険金お支払: insurance payout, 保険金のお支払: insurance payout, 保険金支払: insurance payout, 給付金お支払: benefit payout, 給付金のお支払: benefit payout, 共済金: mutual insurance payout}
    not_in_title: form
  amount_kind: refund
  expects_amount: true
  title: Insurance payout
  summary:
    - Your insurer is writing about money that it owes you on a claim.
  phrase: ask_transfer
