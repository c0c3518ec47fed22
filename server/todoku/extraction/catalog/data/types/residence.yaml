- id: immigration_result_notice
  category: residence
  match:
    title: {通知書: notice, 結果: result, お知らせ: notice, 受領: collection, 受取: collection, 受け取り: collection}
    labels: {収入印紙: revenue stamp, 申請受付票: application receipt, 旅券: passport, パスポート: passport, 結果: result, はがき: postcard}
    subject: immigration
    text: {収入印紙: revenue stamp, 結果をお知らせ: we will tell you the result, 審査結果: result, 審査が終了: examination finished, 審査が完了: examination finished, 結果について: about the result}
    not_in_title: {出頭: appearance, 呼出: summons, 面接: interview, 取消: revocation, 資料: documents, 追加: additional, 不許可: refusal, 不交付: refusal, 意見聴取: hearing}
  deadline_kind: visit
  amount_kind: due
  expects_deadline: true
  traits: [own_payment_steps]
  title: Immigration result ready
  summary:
    - Immigration is asking you to come in for the result of your application.
    - A permission takes effect only when you are given the new card, so go promptly.
  steps:
    - when: revenue_stamp
      text: If revenue stamps (収入印紙) are ticked or listed, buy them for the fee before you go to the counter.
    - Go to the immigration office named on the notice by the deadline. Call first if you cannot.
  closing_steps:
    - If you have a My Number Card, take it to city hall with your new residence card before it expires.
  guides: [renewing-period-of-stay, residence-card, my-number-card]
  phrase: collect_result
  terms:
    収入印紙: The fee is handed in at the counter in these stamps.
    在留期間更新許可申請: The application that this notice answers.
    在留カード: Take your current card with you.
    申請受付票: The slip that you were given when you applied.
    旅券: Take the original with you.

- id: immigration_document_request
  category: residence
  match:
    title: {資料提出: submission of documents, 追加資料: additional documents, 追加書類: additional documents, 資料の提出: submission of documents, 書類の提出: submission of documents, 書類提出: submission of documents, 追完: completing an application}
    subject: immigration
  deadline_kind: submit
  expects_deadline: true
  title: Immigration needs more documents
  summary:
    - Immigration needs more documents before it can decide your application.
    - when: decided_without_documents
      text: If they do not arrive in time, it decides without them.
  steps:
    - when: english
      text: Go through the list today. Some certificates take days to get.
    - unless: english
      text: Go through the list today with someone who reads Japanese. Some certificates take days to get.
    - Send or take everything to the office on the letter, quoting your application number (申請番号). Call before the deadline if you need more time.
  guides: [renewing-period-of-stay]
  phrase: ask_documents
  terms:
    申請番号: Write this on the envelope or quote it at the counter.
    資料提出通知書: It is a request for papers, not a decision.
    必着: The documents must arrive by the deadline, so post them early.
    課税証明書: City hall issues this. It shows your income and tax.
    納税証明書: This shows whether your tax has been settled.
    在職証明書: Ask your employer for this.

- id: immigration_refusal
  category: residence
  match:
    title: {不許可: refusal, 不交付: certificate not issued}
    subject: immigration
  is_urgent: true
  title: Immigration application refused
  summary:
    - Immigration has refused an application.
    - This is urgent because it may affect how long you can stay.
  steps:
    - Contact the immigration office now. Ask for the reason, how long you may stay and whether you can apply again.
    - Show the letter to your school, employer or an immigration lawyer today.
  guides: [renewing-period-of-stay]
  phrase: ask_refusal
  terms:
    不許可: The application was not granted.
    理由: A new application would have to answer this.

- id: immigration_summons
  category: residence
  match:
    title: {出頭通知: notice to appear, 呼出状: summons, 意見聴取: hearing, 出頭のお願い: request to appear, 在留資格取消: revocation of status, 面接: interview}
    subject: immigration
  is_urgent: true
  deadline_kind: visit
  expects_deadline: true
  title: Immigration asks you to attend
  summary:
    - Immigration is asking you to come in person.
    - This is urgent because missing it may affect your application or your right to stay.
  steps:
    - Go at the time on the letter, and call beforehand if you cannot, or if you need an interpreter.
    - If you do not know why you are being called, ask, or show the letter to an immigration lawyer.
  guides: [residence-card, changing-job-or-school]
  phrase: explain
  terms:
    出頭: You have to go yourself.
    意見聴取: Your chance to give your side before a decision.

- id: residence_card_renewal
  category: residence
  match:
    title: {在留カードの有効期: validity of the residence card, 在留カード有効期: validity of the residence card, 特別永住者証明書: special permanent resident certificate}
    not_in_text: bank_account
  deadline_kind: submit
  title: Residence card renewal
  summary:
    - This is about renewing your residence card before it runs out.
  steps:
    - Check the expiry date printed on your card.
    - Apply before that day. For permanent residents, renewal opens three months ahead.
  guides: [residence-card]
  phrase: renew_residence_card
  terms:
    有効期間: This is the life of the card itself.
    永住者: Your status has no end date, but the card does.

- id: period_of_stay_reminder
  category: residence
  match:
    title: {在留期間更新: renewal of the period of stay, 在留期間の更新: renewal of the period of stay, 在留期間満了: end of the period of stay, 在留期限: end of the period of stay, 在留資格変更: change of status, ビザ更新: visa renewal}
    not_in_title: [my_number_card, {保険: insurance, 結果: result}]
    not_in_text: bank_account
  deadline_kind: submit
  title: Renewing your stay
  summary:
    - This is about applying to renew or change your permission to stay in Japan.
    - Immigration must have the application by the last day of your current period.
  steps:
    - Check the expiry date on your residence card.
    - Get the form, a photo and the papers for your status ready. Ask your school or employer for their part early.
  guides: [renewing-period-of-stay, residence-card]
  phrase: renew_stay
  terms:
    在留期間: You must apply before this ends.
    在留資格: The papers that you need depend on this.
    所属機関: Your school or employer, which fills in part of the form.

- id: immigration_application_receipt
  category: residence
  match:
    title: {申請受付票: application receipt, 申請受理票: application receipt}
    not_in_text: {収入印紙: revenue stamp}
  is_information_only: true
  title: Immigration application receipt
  summary:
    - This shows that immigration has received your application.
    - If you applied to renew in time, you may stay until the decision or two months past your old end date, whichever comes first.
  steps:
    - Keep it with your passport, and watch your post for the result.
  guides: [renewing-period-of-stay]
  phrase: ask_progress
  terms:
    申請番号: Quote this whenever you contact immigration.
    特例期間: The extra time that you may stay while you wait.

- id: certificate_of_eligibility
  category: residence
  match:
    title: {在留資格認定証明書: certificate of eligibility}
    not_in_title: {不交付: not issued}
  title: Certificate of eligibility
  summary:
    - This is about the certificate of eligibility for someone who is coming to live in Japan.
  steps:
    - Check the name and date of birth against the passport, and look for how long the certificate is valid.
  guides: [residence-card, moving-in]
  phrase: ask_action
  terms:
    在留資格認定証明書: Keep it for the visa application and for arrival.
    在留資格: The status that the certificate is for.

- id: affiliation_report
  category: residence
  match:
    title: {機関に関する届出: report about your employer or school, 所属機関: your employer or school}
  deadline_kind: submit
  title: Reporting a change of job or school
  summary:
    - This is about telling immigration that you have left or joined an employer or school.
    - Most workers and students must do so within 14 days.
  steps:
    - Make the report yourself. Show your residence card at immigration, or post the form with a copy of it.
  guides: [changing-job-or-school]
  phrase: fill_form
  terms:
    所属機関: Your employer or school.
    届出: Not reporting can bring a fine.
