- id: electricity_bill
  category: utility
  match:
    title: [bill, payment_request, meter_slip, debit_notice, {ご利用明細: statement}]
    labels: {kWh: kilowatt hours, 燃料費調整: fuel cost adjustment, 検針日: meter reading day, 請求: billing, お客さま番号: customer number}
    subject: electricity
    not_in_title: [demand, failed_debit, price_change, {・ガス: and gas, ガス・: gas and}]
    not_in_text: arrears_statements
  deadline_kind: pay
  amount_kind: due
  expects_deadline: true
  expects_amount: true
  title: Electricity bill
  summary:
    - This is your electricity bill[ for {period}].
    - You used {kilowatt_hours} kWh.
  guides: [paying-bills]
  phrase: pay_electricity
  terms:
    燃料費調整額: This moves your bill up or down with fuel prices.
    再エネ発電賦課金: A charge on each kWh. It is already in the total.
    延滞利息: Added only if the bill is settled late.

- id: gas_bill
  category: utility
  match:
    title: [bill, payment_request, debit_notice, {ご利用明細: statement}]
    subject: gas
    not_in_title: [demand, failed_debit, price_change, {電気: electricity, でんき: electricity}]
    not_in_text: arrears_statements
  deadline_kind: pay
  amount_kind: due
  expects_deadline: true
  expects_amount: true
  title: Gas bill
  summary:
    - This is your gas bill[ for {period}].
    - You used {cubic_meters} m³.
  guides: [paying-bills]
  phrase: pay_gas
  terms:
    従量料金: The part that depends on how much gas you used.
    基本料金: Charged every month, even if you use no gas.
    繰越額: Anything left over from your last bill.

- id: electricity_and_gas_bill
  category: utility
  match:
    title: [bill, payment_request, meter_slip, debit_notice]
    subject: {電気・ガス: electricity and gas, ガス・電気: gas and electricity, でんき・ガス: electricity and gas}
    min_subject_evidence: 0.9
    not_in_title: [demand, failed_debit, price_change]
    not_in_text: arrears_statements
  deadline_kind: pay
  amount_kind: due
  expects_deadline: true
  expects_amount: true
  title: Electricity and gas bill
  summary:
    - This is your combined electricity and gas bill[ for {period}].
  guides: [paying-bills]
  phrase: pay

- id: gas_meter_slip
  category: utility
  match:
    title: meter_slip
    subject: gas
  amount_kind: direct_debit
  expects_amount: true
  title: Gas meter reading
  summary:
    - This slip shows your gas meter reading and the charge[ for {period}].
    - You used {cubic_meters} m³.
  guides: [paying-bills]
  phrase: ask_breakdown
  terms:
    指示数: The number on your meter. The change since last time is your usage.
    領収証: This part is about an earlier month that is already settled.

- id: water_bill
  category: utility
  match:
    title: [bill, payment_request, debit_notice, {減免決定: decision on a reduction}]
    subject: water
    not_in_title: [demand, failed_debit, price_change]
    not_in_text: arrears_statements
  deadline_kind: pay
  amount_kind: due
  expects_deadline: true
  expects_amount: true
  title: Water bill
  summary:
    - This is your water bill[ for {period}].
    - You used {cubic_meters} m³.
  guides: [paying-bills]
  phrase: pay_water
  terms:
    納入通知書: This is the bill itself, unlike the slip left after a meter reading.
    下水道使用料: The charge for waste water. It is already in the total.
    水栓番号: Quote this when you call or move out.

- id: water_meter_slip
  category: utility
  match:
    title: meter_slip
    subject: water
  amount_kind: direct_debit
  expects_amount: true
  title: Water meter reading
  summary:
    - This slip shows your water meter reading and the expected charge[ for {period}].
    - You used {cubic_meters} m³.
  closing_steps:
    - unless: [direct_debit, deadline]
      text: Wait for the bill (納入通知書), which is a separate paper.
    - If the usage is much higher than usual, ask the sender about a leak.
  guides: [paying-bills]
  phrase: ask_breakdown
  terms:
    使用水量: The water you used since the last reading.
    今回指針: The number on your meter this time.
    口座振替済のお知らせ: This part is about an earlier bill that is already settled.
    漏水: A sudden jump in usage can be a sign of this.

- id: supply_stop_warning
  category: utility
  match:
    title: {供給停止: supply stop, 給水停止: water stop, 送電停止: power stop, 停水: water stop, 利用停止: service stop, 停止予告: warning of a stop, 供給の停止: supply stop, 給水の停止: water stop, 解約予告: warning of cancellation, 解除予告: warning of cancellation}
    subject: [electricity, gas, water, mobile_phone, internet]
    text: {未納: unpaid, 未払: unpaid, 滞納: arrears, 支払: payment, 入金: payment, 納入: payment}
  is_urgent: true
  deadline_kind: pay
  amount_kind: due
  expects_deadline: true
  expects_amount: true
  traits: [overdue]
  title: Cut-off warning
  summary:
    - This is an urgent warning that your {service} will be cut off over unpaid bills.
    - when: deadline
      text: To prevent that, pay by the deadline.
  steps:
    - Deal with this today. If you have already paid or cannot pay it all, call the sender now.
  guides: [missed-payments, paying-bills]
  phrase: avoid_cutoff
  terms:
    契約解除: What can follow if the bills stay unpaid after the cut-off.
    供給停止: What happens if the bills stay unpaid.
    給水停止: What happens if the bills stay unpaid.
    最終お支払期限: Your last day to prevent the cut-off.
    未払料金: The earlier bills that the sender has not received.
    延滞利息: Charged on top for the days that you are late.

- id: utility_demand
  category: utility
  match:
    statements: arrears_statements
    title: demand
    subject: [electricity, gas, water, mobile_phone, internet, nhk]
  deadline_kind: pay
  amount_kind: due
  expects_deadline: true
  expects_amount: true
  traits: [overdue]
  title: Unpaid utility bill
  summary:
    - The sender says that a bill for your {service} is unpaid.
  steps:
    - If you have already paid, check your receipt against this letter first. Do not use both the old slip and the new one.
  closing_steps:
    - If you cannot pay in time, call the sender before the deadline.
  guides: [missed-payments, paying-bills]
  phrase: pay
  terms:
    督促状: It means that the first deadline has passed.
    未納: The bills that the sender has not received.

- id: mobile_phone_bill
  category: utility
  match:
    title: [bill, payment_request, debit_notice, {ご利用明細: statement, ご利用料金: charges}]
    subject: mobile_phone
    not_in_title: [demand, failed_debit, price_change]
    not_in_text: arrears_statements
  deadline_kind: pay
  amount_kind: due
  expects_deadline: true
  expects_amount: true
  title: Phone bill
  summary:
    - This is your phone bill[ for {period}].
  guides: [paying-bills]
  phrase: pay
  terms:
    分割支払金: This month's part of the price of your handset.
    ユニバーサルサービス料: A small charge on each phone number. It is already in the total.
    利用停止: What can happen to your line if a bill stays unpaid.

- id: internet_bill
  category: utility
  match:
    title: [bill, payment_request, debit_notice, {ご利用明細: statement, ご利用料金: charges}]
    subject: internet
    not_in_title: [demand, failed_debit, price_change]
    not_in_text: arrears_statements
  deadline_kind: pay
  amount_kind: due
  expects_deadline: true
  expects_amount: true
  title: Internet bill
  summary:
    - This is your internet bill[ for {period}].
  guides: [paying-bills]
  phrase: pay
  terms:
    工事費分割: This month's part of the installation cost.
    契約更新期間: The time to cancel or switch if you want to avoid a fee.
    解約金: It matters only if you end the contract.

- id: nhk_bill
  category: utility
  match:
    title: [bill, payment_request, debit_notice]
    subject: nhk
    not_in_title: [demand, failed_debit]
    not_in_text: arrears_statements
  deadline_kind: pay
  amount_kind: due
  expects_amount: true
  title: NHK fee
  summary:
    - This is the fee for your contract with NHK, the public broadcaster[, for {period}].
  closing_steps:
    - Tell NHK if you move, leave Japan or no longer have a television.
  guides: [paying-bills]
  phrase: pay
  terms:
    放送受信料: The fee that comes with an NHK contract.
    衛星契約: The dearer contract, which includes satellite channels.
    前払: An optional way to cover several months at once.

- id: nhk_contract_request
  category: utility
  match:
    title: {受信契約: receiving contract, ご契約のお願い: request for a contract, 契約のお手続き: contract procedure}
    subject: nhk
  deadline_kind: submit
  title: NHK contract request
  summary:
    - NHK, the public broadcaster, is asking you to sign a receiving contract.
    - A household needs one if it installs a television or other receiver, or starts using NHK's online service.
  steps:
    - Check whether that applies to you, and whether someone in your home already has a contract.
    - If you need one, fill in the form and send it back.
  guides: [paying-bills]
  phrase: ask_nhk
  terms:
    放送受信契約: Signing it starts a regular fee.
    受信機: Having one is what makes a contract necessary.
    地上契約: The cheaper contract, without satellite channels.
    衛星契約: The dearer contract, which includes satellite channels.
    割増金: NHK can ask for this if you need a contract and do not sign.

- id: utility_safety_inspection
  category: utility
  match:
    title: inspection
    subject: {ガス設備: gas equipment, ガス機器: gas appliances, ガス漏れ: gas leak, ガス事業法: Gas Business Act, LPガス: bottled gas, 電気設備: electrical equipment, 漏電: electrical leak, 電気保安: electrical safety, 電気安全: electrical safety}
    not_in_title: {消防: fire safety, 停電: power cut}
  deadline_kind: visit
  expects_deadline: true
  title: Gas or electrical safety check
  summary:
    - An inspector is coming to check the safety of your {service} equipment.
  steps:
    - when: to_visit
      unless: no_need_to_be_home
      text: Be at home on the day, and ask to see the visitor's ID.
    - If the time does not suit you, contact the sender beforehand.
  phrase: reschedule
  terms:
    定期保安点検: A routine check. It does not mean that something is wrong.
    お立ち会い: Someone has to be there to let the inspector in.
    ガス漏れ検査: One of the checks that the inspector makes.
    給排気設備: The inspector needs to see the vents of your water heater.

- id: meter_replacement
  category: utility
  match:
    title: {メーター交換: meter replacement, メーター取替: meter replacement, メーターの交換: meter replacement, メーターの取替: meter replacement, メーターの取り替: meter replacement, 計器取替: meter replacement, 量水器: water meter, スマートメーター: smart meter}
  is_information_only: true
  title: Meter replacement
  summary:
    - The meter for your {service} is going to be replaced.
  steps:
    - Keep the space around the meter clear, and ask to see the worker's ID.
  phrase: ask_effect
  terms:
    計量法: The law that requires meters to be replaced regularly.
    立会い: Check whether the letter says that this is needed (必要) or not (不要).

- id: utility_price_change
  category: utility
  match:
    title: price_change
    subject: [electricity, gas, water, mobile_phone, internet, nhk]
  is_information_only: true
  title: Change in utility prices
  summary:
    - The prices or terms for your {service} are changing.
    - The figures are rates or examples, not a bill.
  steps:
    - Compare the old (改定前 or 現行) and new (改定後) prices, and check your next bills.
  guides: [paying-bills]
  phrase: ask_price_change
  terms:
    改定: The change that this letter announces.
    基本料金: The fixed part of each bill.
    従量料金: The part that depends on how much you use.

- id: utility_contract_notice
  category: utility
  match:
    title: {契約内容: contract details, 使用開始: start of use, 開栓: turning on the supply, 開通: line activation, 契約のお知らせ: contract notice, 登録完了: registration complete, 申込内容: application details}
    subject: [electricity, gas, water, mobile_phone, internet]
    not_in_title: [bill, meter_slip]
  title: Utility contract details
  summary:
    - This is about starting or confirming the contract for your {service}.
  closing_steps:
    - Check your name, address and plan, and keep the letter for its customer number.
  guides: [paying-bills, moving-in]
  phrase: ask_contract
  terms:
    お客さま番号: Quote this when you call or move out.
    解約金: It matters only if you end the contract.
