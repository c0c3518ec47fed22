# Chosen only after scam detection has flagged a letter. The best supported subject wins, and the
# first entry is the default.
- &scam
  id: suspected_payment_scam
  category: other
  is_scam: true
  match:
    subject: {未納: unpaid, 未払: unpaid, 滞納: arrears, 請求: billing}
  deadline_kind: pay
  amount_kind: due
  title: “Unpaid fee” demand
  summary:
    - It claims that you owe money, in a way that is typical of scams.
    - We cannot tell for certain, so get advice before you respond.
  steps:
    - &do_not_respond Do not send money, and do not use any phone number, link or QR code on it.
    - &get_advice Call the consumer hotline on 188, or show the letter at city hall.
    - If it names a real company or office, look up the number yourself and ask whether they sent it.
    - &already_responded "If you have already sent money or details, call your bank and the police advice line on #9110."
  guides: [scam-mail]
  phrase: ask_genuine

- <<: *scam
  id: suspected_lawsuit_scam
  match:
    subject: {訴訟: lawsuit, 訴状: complaint, 裁判: trial, 取り下げ: withdrawal}
  deadline_kind: reply
  title: “Lawsuit” notice
  summary:
    - It threatens a lawsuit, in a way that is typical of scams.
    - Real court papers are normally handed to you in person, in an envelope marked 特別送達.
  steps:
    - *do_not_respond
    - *get_advice
    - If it did come in a 特別送達 envelope, look up the court's number yourself and ask. Real court mail needs an answer.
    - *already_responded

- <<: *scam
  id: suspected_refund_scam
  match:
    subject: {還付: refund, 払い戻し: repayment, 給付金: benefit, 当選: prize win, 支援金: support payment, 賞金: prize money}
  deadline_kind: reply
  amount_kind: refund
  title: “Money for you” notice
  summary:
    - It promises you a refund, benefit or prize, in a way that is typical of scams.
    - We cannot tell for certain, so get advice before you respond.

- <<: *scam
  id: suspected_immigration_scam
  match:
    subject: {在留: residence, ビザ: visa, 強制送還: deportation, 退去強制: deportation, 入国管理: immigration}
  title: “Visa problem” notice
  summary:
    - It claims that your visa is at risk, in a way that is typical of scams aimed at foreign residents.
    - We cannot tell for certain, so get advice before you respond.
  steps:
    - *do_not_respond
    - Ask immigration's own information line on 0570-013904, or show the letter at city hall.
    - For free advice, call the consumer hotline on 188.
    - *already_responded
  guides: [scam-mail, residence-card]

- <<: *scam
  id: suspected_delivery_scam
  match:
    subject: {再配達: redelivery, 荷物: parcel, 不在: absence, 配送: delivery}
  title: “Missed delivery” notice
  summary:
    - It says that a parcel is waiting, in a way that is typical of scams.
    - We cannot tell for certain, so get advice before you respond.
  guides: [scam-mail, missed-deliveries]

- <<: *scam
  id: suspected_account_scam
  match:
    subject: {暗証番号: PIN, 不正利用: misuse, 凍結: freezing, キャッシュカード: bank card, パスワード: password}
  deadline_kind: reply
  amount_kind: none
  title: “Account problem” notice
  summary:
    - It asks for your bank card or its details, in a way that is typical of scams.
    - We cannot tell for certain, so get advice before you respond.
