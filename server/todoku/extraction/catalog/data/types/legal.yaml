- id: court_payment_order
  category: other
  match:
    title: {支払督促: court payment order, 督促異議: objection to a payment order}
    subject: court
    not_in_title: {予告: advance warning}
  is_urgent: true
  deadline_kind: reply
  amount_kind: due
  traits: [own_payment_steps, hidden_phone]
  title: Court payment order
  summary:
    - This looks like a court order about money that someone says you owe.
    - unless: arrival_period
      text: Unless you object within two weeks of receiving it, it can be enforced, even if the claim is wrong.
    - when: arrival_period
      text: Unless you object in time, it can be enforced, even if the claim is wrong.
  steps:
    - &confirm_with_court Look up the court's phone number yourself and confirm the case number (事件番号), or take the papers there.
    - If you dispute the claim or need time, file the objection form (督促異議申立書) with the court within two weeks.
    - Get legal advice now, and do not send money until the court has confirmed the case.
  guides: [scam-mail, missed-payments]
  phrase: court_help
  terms:
    支払督促: It can become enforceable if you do not answer.
    督促異議: Your objection. You have two weeks from receiving the order.
    仮執行宣言: The next stage, which allows seizure.
    債権者: The one who says that you owe money.
    特別送達: Court mail is handed over in person in an envelope with this mark.

- id: court_summons
  category: other
  match:
    title: {呼出状: summons, 訴状: complaint, 答弁書: written defense, 期日通知書: notice of a hearing, 調停: mediation, 差押命令: seizure order, 判決: judgment, 特別送達: court service}
    subject: court
  is_urgent: true
  deadline_kind: submit
  traits: [own_payment_steps, hidden_phone]
  title: Court papers
  summary:
    - These look like papers in a court case that involves you.
    - They need an answer, because a claim can become enforceable even if it is wrong.
  steps:
    - *confirm_with_court
    - when: [deadline, to_submit]
      text: File your written answer (答弁書) with the court by the deadline.
    - unless: deadline
      text: Ask the court when your written answer (答弁書) is needed and whether you must attend.
    - The papers set a hearing on {event_date}. Attend, or ask the court beforehand what to do if you cannot.
    - Get legal advice now, and keep the envelope.
  guides: [scam-mail]
  phrase: court_help
  terms:
    答弁書: Your written answer to the claim.
    口頭弁論期日: The day of the hearing.
    被告: The person that the claim is against.
    原告: The one who brought the case.
    特別送達: Court mail is handed over in person in an envelope with this mark.

- id: debt_collection_notice
  category: other
  match:
    title: [demand, bill, {受任通知: notice of a lawyer's appointment, 債権譲渡: transfer of a debt, 債権譲受: purchase of a debt, 受託通知: notice of appointment, 通知書: notice, 法的手続: legal action, 法的措置: legal action, お支払いのお願い: request to pay}]
    subject: {債権回収: debt collection, 法律事務所: law office, 弁護士: lawyer, 原債権者: original creditor, 法務大臣許可: licensed by the Minister of Justice}
  deadline_kind: pay
  amount_kind: due
  expects_amount: true
  traits: [overdue]
  title: Debt collection letter
  summary:
    - A debt collector or law office says that it is collecting an unpaid bill from you.
  steps:
    - First confirm the debt with the original company, on a number that you find yourself. If you do not recognise it, call the consumer hotline on 188.
  closing_steps:
    - If the debt is yours and you cannot pay it all, get advice and ask about instalments before the deadline.
  guides: [missed-payments, scam-mail]
  phrase: legal_help
  terms:
    代理人: The sender is acting for the company that claims the money.
    受任通知: A lawyer now handles this for the company.
    債権譲渡: The debt has been passed to another company.
    原債権者: The company that first billed you. Confirm the debt with it.
    遅延損害金: This grows for each day that the money is late.
    法的措置: The sender may go to court if it hears nothing.

- id: fraud_prevention_notice
  quotes_other_letters: true
  category: other
  match:
    title: {詐欺: fraud, 空き巣: burglary, 不審者: suspicious person, サギ: fraud, 架空請求: fake billing, 悪質商法: dishonest selling, 消費者被害: consumer harm, 消費者トラブル: consumer trouble, だまされ: being deceived, 不審な: suspicious, 防犯: crime prevention, フィッシング: phishing}
    labels: {詐欺: fraud, サギ: fraud, 生活安全課: police crime prevention section, だま: deceiving, 防犯: crime prevention, 犯人: offender, 手口: tricks, 被害: harm, 消費生活センター: consumer center, 消費者ホットライン: consumer hotline, "#9110": police advice line}
    statements: {サギの手口です: this is a scam trick, 詐欺の手口です: this is a scam trick}
    not_in_text: due_labels
  is_information_only: true
  title: Warning about fraud and crime
  summary:
    - This leaflet warns residents about scams or other crime.
    - Any sums and demands that it quotes are examples.
  steps:
    - If you get a call, message or letter that worries you, call the consumer hotline on 188 before you pay or reply.
  guides: [scam-mail]
  phrase: report_fraud
  terms:
    架空請求: A bill for something that you never used.
    還付金詐欺: A promised refund is the bait.
    消費生活センター: It gives free advice. Dial 188 to reach it.
