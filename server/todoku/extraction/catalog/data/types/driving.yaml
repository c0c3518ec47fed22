- id: driving_license_renewal
  category: other
  match:
    title: {更新: renewal}
    subject: {運転免許: driving license, 免許証: license, 公安委員会: public safety commission, 講習区分: class of lecture}
    text: {講習: lecture, 公安委員会: public safety commission, 免許センター: license center}
  deadline_kind: visit
  amount_kind: due
  expects_deadline: true
  traits: [own_payment_steps]
  title: Driving licence renewal
  summary:
    - It is time to renew your driving licence.
  steps:
    - Choose one of the places on the notice, and check its days and hours for your lecture class (講習区分).
    - Go within the renewal period. Take this notice, your licence, your residence card and the fee.
  phrase: renew_license
  terms:
    更新期間: Renew between these dates.
    講習区分: It decides how long your lecture is and where you can go.
    手数料: You hand this over when you renew.
    失効: What happens to the licence if you do not renew.

- id: traffic_fine
  category: other
  match:
    title: {放置違反金: parking penalty, 反則金: traffic fine, 交通反則: traffic violation, 駐車違反: parking violation, 弁明通知書: notice of your right to explain}
    labels: {放置違反金: parking penalty, 反則金: traffic fine, 違反日時: time of the violation, 違反場所: place of the violation, 公安委員会: public safety commission}
  deadline_kind: pay
  amount_kind: due
  expects_deadline: true
  expects_amount: true
  title: Parking or traffic penalty
  summary:
    - This is about a penalty for a parking or traffic offence.
  steps:
    - Check the date, place and number plate. If they are wrong, contact the sender before the deadline.
  guides: [paying-bills]
  phrase: pay
  terms:
    放置違反金: The penalty for leaving a vehicle illegally parked.
    弁明書: Your written objection, if you think that the penalty is wrong.
    仮納付: Settling now, before a formal order is made.

- id: vehicle_inspection_reminder
  category: other
  match:
    title: {車検: vehicle inspection, 法定点検: statutory service}
    not_in_title: [bill, receipt, {納税証明: tax certificate}]
  deadline_kind: visit
  title: Vehicle inspection reminder
  summary:
    - This is a reminder that your vehicle's inspection (shaken) or service is coming up.
  steps:
    - Check the expiry date in your vehicle's papers, and book a garage before then. You can compare quotes.
  phrase: book_garage
  terms:
    車検満了日: The inspection has to be done by this day.
    法定費用: Taxes and compulsory insurance, on top of the garage's own charge.
    自賠責保険: The compulsory insurance that is renewed at the inspection.

- id: recall_notice
  category: other
  match:
    title: {リコール: recall, 無償修理: free repair, 自主回収: voluntary recall, 無償交換: free replacement}
  title: Product recall
  summary:
    - The maker says that a vehicle or product you may own has a fault.
    - when: stop_using
      text: It tells you to stop using it.
  steps:
    - when: stop_using
      text: If you own this model, stop using it now.
    - Check the model or number against yours, then contact the dealer or maker.
    - unless: stop_using
      text: Ask whether it is safe to use meanwhile.
  phrase: ask_action
  terms:
    車台番号: Compare this with your vehicle's papers.
    不具合: The fault that needs fixing.

- id: car_insurance_renewal
  category: other
  match:
    title: renewal
    subject: {自動車保険: car insurance, 自賠責: compulsory insurance, バイク保険: motorbike insurance, 対人賠償: injury liability}
    not_in_title: {車検: vehicle inspection}
  deadline_kind: submit
  title: Vehicle insurance renewal
  summary:
    - This is about renewing the insurance on your car or motorbike.
  steps:
    - Check the vehicle, the drivers covered and the new price.
    - unless: no_action_needed
      text: Confirm with the insurer that cover continues without a gap before you drive past the end date (満期日).
  phrase: renew_contract
  terms:
    満期日: Your current cover ends on this day.
    等級: Your no-claims grade, which affects the price.
    自動継続: The policy renews unless you say otherwise.

- id: impounded_bicycle_notice
  category: city_hall
  match:
    title: {撤去: removal, 引取: collection, 引き取り: collection, 返還通知: return notice, 保管: storage}
    subject: {自転車: bicycle}
    text: {保管所: pound, 保管場所: storage place, 保管料: storage fee, 防犯登録: bicycle registration}
    not_in_text: building
  deadline_kind: visit
  amount_kind: due
  expects_deadline: true
  traits: [own_payment_steps]
  title: Your bicycle was impounded
  summary:
    - A bicycle registered to you has been removed and is being held for you to collect.
  steps:
    - Check the opening days, then go to the storage place by the deadline with this notice, ID, the key and the fee.
    - If the bicycle had been stolen, tell the sender before you go.
  phrase: collect_bicycle
  terms:
    保管期限: After this day the bicycle may be disposed of.
    保管場所: Where to collect it.
    防犯登録: How the bicycle was traced to you.
