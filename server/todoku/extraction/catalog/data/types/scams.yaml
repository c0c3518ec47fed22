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
  title: Suspicious request for money
  summary:
    - It asks you for money, in a way that is typical of scams.
    - &uncertain We cannot tell for certain, so get advice before you respond.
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
    - *uncertain

- <<: *scam
  id: suspected_immigration_scam
  match:
    subject: {在留: residence, ビザ: visa, 強制送還: deportation, 退去強制: deportation, 入国管理: immigration}
  title: “Visa problem” notice
  summary:
    - It claims that your visa is at risk, in a way that is typical of scams aimed at foreign residents.
    - *uncertain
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
    - *uncertain
  guides: [scam-mail, missed-deliveries]

- <<: *scam
  id: suspected_account_scam
  match:
    subject: {暗証番号: PIN, 不正利用: misuse, 凍結: freezing, キャッシュカード: bank card, パスワード: password}
  deadline_kind: reply
  amount_kind: none
  title: “Account problem” notice
  summary:
    - It is about your bank card or account, in a way that is typical of scams.
    - *uncertain

- <<: *scam
  id: suspected_rent_scam
  match:
    subject: {家賃: rent, 賃料: rent}
  title: “Rent account” notice
  summary:
    - It tells you where to send your rent, in a way that is typical of scams.
    - *uncertain
  steps:
    - *do_not_respond
    - Ask your landlord or agent about it, on the number in your lease.
    - *get_advice
    - *already_responded

- <<: *scam
  id: suspected_police_scam
  match:
    subject: {捜査: investigation, 逮捕状: arrest warrant, 取調: questioning, 資金洗浄: money laundering, 潔白: innocence, 検察: prosecutors, 身柄: custody, 命令書: order}
  deadline_kind: reply
  amount_kind: none
  title: “Investigation” notice
  summary:
    - It claims that you are under investigation, in a way that is typical of scams.
    - *uncertain
  steps:
    - *do_not_respond
    - "Take it to a police box (交番), or call the police advice line on #9110, even if it tells you to keep it secret."
    - *get_advice
    - If you have already sent money or details, call your bank.

- <<: *scam
  id: suspected_investment_scam
  match:
    subject: {元本保証: guaranteed principal, 利回り: yield, 社債: corporate bond, 未公開株: unlisted shares, 出資: investment, 副業: side job, 高額報酬: high earnings, 融資: loan}
  deadline_kind: reply
  amount_kind: none
  title: “Easy money” offer
  summary:
    - It offers an investment, job or loan, in a way that is typical of scams.
    - *uncertain
