- id: my_number_card_pickup
  category: city_hall
  match:
    title: {交付通知書: notice of issue, カード交付: card issue, 発行通知書: notice of issue, 受取: collection, 受け取り: collection, 交付のお知らせ: notice of issue, 交付のご案内: guide to collection}
    statements: {カードができました: your card is ready, カードが準備でき: your card is ready, カードの交付場所: where to collect the card}
    subject: [my_number_card, {電子証明書: digital certificate}]
    not_in_title: [form, {公金受取: account for public payments, 給付金: benefit}]
  deadline_kind: visit
  title: My Number Card ready
  summary:
    - Your My Number Card is ready to collect.
    - You have to go in person, with this notice and ID.
  steps:
    - when: answer_form
      text: Write your name and address in the answer section (回答書).
    - Go to city hall, or the office named on the notice, to collect the card.
  guides: [my-number-card, my-number-insurance-card]
  phrase: collect_card
  terms:
    個人番号カード: The formal name of the card that is waiting for you.
    受取期限: Collect the card by this day, or call to ask for longer.
    本人確認書類: You will not be given the card without it.
    回答書: Fill in this part before you go.
    暗証番号: Think of your PINs before you go.

- id: my_number_certificate_renewal
  category: city_hall
  match:
    title: {電子証明書の有効期: validity of the digital certificate, 電子証明書の更新: renewal of the digital certificate, 電子証明書有効期: validity of the digital certificate, 電子証明書更新: renewal of the digital certificate}
    not_in_title: {カード・電子証明書: card and certificate}
  deadline_kind: visit
  expects_deadline: true
  title: My Number certificate renewal
  summary:
    - The digital certificate in your My Number Card is about to expire.
    - You need it to use the card online and, after a short grace period, at clinics.
  steps:
    - Go to city hall with the card, and renew the certificate before it expires.
  guides: [my-number-card, my-number-insurance-card]
  phrase: renew_card
  terms: &my_number_renewal_terms
    電子証明書: It is in the card's chip and has its own expiry date.
    有効期限: Renew by this day.
    更新: This does not happen automatically.
    暗証番号: You will be asked for the PINs that you set with the card.

- id: my_number_card_renewal
  category: city_hall
  match:
    title: {有効期限: expiry, 有効期間: validity, 更新: renewal, 延長: extension}
    subject: my_number_card
    not_in_title: {在留カード: residence card, 免許: license, 資格確認書: insurance certificate, 医療証: medical subsidy card, 受給: benefit, 契約: contract}
  deadline_kind: visit
  expects_deadline: true
  title: My Number Card expiry
  summary:
    - Your My Number Card or its digital certificate is about to expire.
    - Renewing your visa does not extend the card.
  steps:
    - Before it expires, take the card to city hall with your residence card and your four-digit PIN.
    - If your visa renewal is still pending, go anyway. City hall can add up to two months.
  guides: [my-number-card, renewing-period-of-stay]
  phrase: renew_card
  terms:
    特例期間: The extra time that city hall can add while your visa renewal is pending.
    <<: *my_number_renewal_terms
    在留期間: For most foreign residents, the card ends when this does.

- id: my_number_notice
  category: city_hall
  match:
    title: {個人番号通知書: My Number notice, 通知カード: My Number notice card}
    not_in_text: {交付場所: place of collection}
  is_information_only: true
  title: Your My Number
  summary:
    - This tells you your 12-digit My Number.
    - The notice itself proves neither your identity nor your number.
  steps:
    - Keep it somewhere safe, and do not share the number casually.
    - If you want a My Number Card, use the application form that came with it. The first card is free.
  guides: [my-number, my-number-card]
  phrase: apply_card
  terms:
    個人番号: It stays the same even if you leave Japan and return.
    交付申請書: The form for ordering the card, which is optional.

- id: my_number_request
  category: other
  has_variable_category: true
  match:
    title: {ご提供のお願い: request to provide, 提供のお願い: request to provide, 提出のお願い: request to submit, お届けのお願い: request to report, 提供について: about providing}
    subject: {マイナンバー: My Number, 個人番号: My Number}
    min_subject_evidence: 1.0
    not_in_title: {在留カード: residence card}
  deadline_kind: submit
  title: Request for your My Number
  summary:
    - The sender is asking for your My Number.
    - It may be collected only for the purposes that the law lists.
  steps:
    - Check that you really deal with the sender and that the letter states the purpose (利用目的). If in doubt, ask on a number that you already have.
    - If so, send what it asks for in the way that it describes.
  guides: [my-number]
  phrase: ask_documents

- id: benefit_claim
  category: city_hall
  match:
    title: {給付金: benefit payment, 支給要件確認書: eligibility confirmation form, 支援金: support payment, 応援手当: support allowance, 調整給付: adjustment benefit, 不足額給付: top-up benefit}
    not_in_title: {支給のお知らせ: payment notice, お支払: payout, 決定: decision, 振込: transfer, 詐欺: fraud, 休業給付: leave benefit, 年金生活者: pensioners, 就学支援金: school fee support}
  deadline_kind: submit
  amount_kind: refund
  title: Support payment
  summary:
    - This is about a public support payment that you may be able to receive.
  steps:
    - Check that you meet the conditions on the letter.
    - when: to_submit
      text: If you do, fill in the form, check the bank account on it and send it back by the deadline.
  guides: [scam-mail]
  phrase: ask_eligibility
  terms:
    支給要件確認書: The form on which you confirm that you qualify.
    給付金: This is money for you.
    当日消印有効: Posting it on the last day is enough, if it is postmarked that day.
    世帯主: The person who answers for the household.
    基準日: Your situation on this day decides whether you qualify.

- id: benefit_decision
  category: city_hall
  match:
    title: {支給決定: decision to pay, 支給のお知らせ: payment notice, 交付決定: decision to grant, 交付確定: grant finalized, 振込のお知らせ: transfer notice, 振込通知: transfer notice, 助成決定: decision to subsidize}
    subject: {給付金: benefit payment, 補助金: subsidy, 助成: subsidy, 支援金: support payment}
    not_in_title: {不支給: refusal, 不交付: refusal, 休業給付: leave benefit}
    not_in_text: {療養費: medical cost benefit, 健康保険: health insurance, 証券番号: policy number}
  amount_kind: refund
  expects_amount: true
  title: Support payment approved
  summary:
    - A support payment or subsidy has been approved for you.
  phrase: ask_transfer
  terms:
    支給額: What you receive.
    振込予定日: The day that the money should be sent.

- id: subsidy_guide
  category: city_hall
  match:
    title: {補助金: subsidy, 助成: subsidy, 補助制度: subsidy scheme, を補助: subsidize, 補助事業: subsidy program, 商品券: shopping vouchers, 減免: fee reduction}
    not_in_title: [result, {医療費助成: medical subsidy, 予防接種: vaccination}]
  is_broad: true
  deadline_kind: submit
  traits: [optional, title_gloss]
  title: Subsidy or discount scheme
  summary:
    - This is about a subsidy or discount that you can apply for if you qualify.
  steps:
    - Check who qualifies (対象) before you spend anything, and ask the sender if you are unsure.
  phrase: ask_eligibility
  terms:
    対象者: Check this first to see whether you qualify.
    申請期間: Applications are taken only between these dates.

- id: health_checkup_invitation
  category: city_hall
  has_variable_category: true
  match:
    title: {健康診査: health check, 健康診断: health check, 健診: health check, 検診: screening, 受診券: check-up voucher, 人間ドック: full medical}
    not_in_title: {結果: result, 歳児: child's age, 月児: baby's age, 乳幼児: infants, 乳児: baby, 就学時: before starting school}
  deadline_kind: visit
  title: Health check-up
  summary:
    - This is an invitation to a health check-up or screening.
    - when: [to_visit, already_booked]
      text: An appointment has been made for you.
  steps:
    - Check which tests are offered to you and whether there is a charge (自己負担).
    - when: fasting
      text: The letter has rules about not eating beforehand, so check them the day before.
    - when: voucher
      text: Keep the voucher (受診券) for the day.
  phrase: ask_checkup
  terms:
    受診券: Hand this in at the clinic.
    自己負担: Your share of the cost, if there is one.
    実施医療機関: The clinics where you can have the check-up.
    問診票: Fill this in before you go.

- id: vaccination_notice
  category: city_hall
  match:
    title: {予防接種: vaccination, ワクチン: vaccine, 接種券: vaccination voucher, 定期接種: routine vaccination}
  deadline_kind: visit
  title: Vaccination notice
  summary:
    - This is about a vaccination that is offered to you or your child.
    - when: charged_after_deadline
      text: After the deadline you would have to cover the cost yourself.
  steps:
    - Check your vaccination record first. If it was already given, in Japan or abroad, tell the sender.
    - Otherwise choose one of the clinics that take part.
  phrase: book_vaccination
  terms:
    予防接種: Check which vaccine and which dose the letter names.
    接種期限: The last day to have it under this scheme.
    予診票: Fill this in and take it to the clinic.
    任意接種: Outside the public scheme, you cover the cost.
    母子健康手帳: The clinic records the vaccination in it.

- id: census_form
  category: city_hall
  match:
    title: {国勢調査: national census}
    not_in_title: {募集: recruitment}
  deadline_kind: reply
  title: National census
  summary:
    - This is about the national census, which asks who lives in your home.
  steps:
    - Answer for everyone in your household, on paper or online as the letter describes.
  phrase: fill_form
  terms:
    調査票: The form to fill in if you answer on paper.
    世帯: Answer once for everyone who lives together.

- id: address_check
  category: city_hall
  match:
    title: {居住実態: whether you live there, 居住確認: check of residence, 居住状況: living situation, 住所の確認: address check, 職権消除: removal from the register}
    subject: [municipality, {住民票: resident record, 住民基本台帳: resident register}]
  deadline_kind: reply
  expects_deadline: true
  title: City hall is checking your address
  summary:
    - The city wants to confirm where you live.
    - Going 90 days without a reported address is a ground for losing your residence status.
  steps:
    - Answer the city, even if nothing has changed.
    - If you have moved, take your residence card to your new city hall and report the address.
  guides: [moving-in, residence-card]
  phrase: ask_action
  terms:
    職権消除: The city can remove you from the register if it cannot confirm your address.
    住民票: Your entry in the city's register, which this check is about.

- id: moving_procedure
  category: city_hall
  match:
    title: {転入届: moving-in report, 転出届: moving-out report, 転居届: change of address report, 転出証明書: moving-out certificate, 住民異動届: resident change report, 転入された: to new residents, 転出される: to those moving out}
    not_in_title: {受理: accepted}
    not_in_text: {日本郵便: Japan Post}
  title: Change of address papers
  summary:
    - This is about reporting a move to city hall.
  steps:
    - Tell your old city before you leave, and your new one within 14 days of moving in.
    - Take your residence card, and your My Number Card or moving-out certificate (転出証明書).
  guides: [moving-in, moving-out]
  phrase: fill_form
  terms:
    転入届: This one has to be made in person.
    転出証明書: Your new city asks for this unless you have a My Number Card.
    異動日: The day that you moved, from which the 14 days count.

- id: report_acceptance_notice
  category: city_hall
  match:
    title: {受理通知: notice of acceptance, 受理のお知らせ: notice of acceptance, 本人通知: notice to the person concerned}
    subject: municipality
  is_information_only: true
  title: City hall has accepted a report
  summary:
    - The city confirms that it has accepted a report or request in your name.
  steps:
    - Check that you, or someone acting for you, made it. If not, call the city now.
  guides: [moving-in]
  phrase: explain

- id: residence_certificate
  category: city_hall
  match:
    title: {住民票: resident record, 印鑑登録証明書: seal certificate, 受理証明書: certificate of acceptance}
    text: {証明する: certifies, 証明します: certifies}
    not_in_title: [form, notice]
  is_information_only: true
  title: City hall certificate
  summary:
    - This is an official certificate of what city hall has on record about you.
  steps:
    - Check your name and address, and keep a copy before you hand it in anywhere.
  guides: [moving-in]
  phrase: explain
  terms:
    住民票: Official proof of your address.
    世帯主: The person registered as head of your household.

- id: seal_registration_inquiry
  category: city_hall
  match:
    title: {照会書: inquiry, 印鑑登録: seal registration}
    subject: {印鑑登録: seal registration, 印鑑の登録: seal registration}
    text: {回答書: answer form}
  deadline_kind: visit
  expects_deadline: true
  title: Confirm your seal registration
  summary:
    - The city is checking that it was you who applied to register a personal seal.
  steps:
    - If you applied, fill in and stamp the answer section (回答書), and take it to the counter. If you did not, call the city now.
  phrase: fill_form
  terms:
    回答書: Fill in this part yourself.
    印鑑登録: It is not complete until you answer.

- id: rubbish_collection_notice
  category: city_hall
  has_variable_category: true
  match:
    title: {ごみ: rubbish, ゴミ: rubbish, 資源回収: recycling collection, 資源物: recyclables, 分別: sorting, 廃品回収: scrap collection, 古紙: waste paper}
    not_in_title: [bill, receipt, {ゼロ: clean-up day, 拾い: litter picking}]
  is_information_only: true
  traits: [title_gloss]
  title: Rubbish and recycling
  summary:
    - This is about how or when to put out rubbish and recycling.
    - when: collection_pause
      text: It says that there is no collection on some days.
  steps:
    - Note any days or rules that differ from what you do now. 可燃 or 燃やす is burnable, 不燃 is non-burnable and 資源 is recycling.
  phrase: ask_rubbish

- id: library_overdue_notice
  category: city_hall
  match:
    title: [demand, {返却: return, 延滞: overdue}]
    subject: {図書館: library}
  deadline_kind: visit
  title: Overdue library items
  summary:
    - The library says that books or other items you borrowed are overdue.
  steps:
    - Return them as soon as you can. If they are lost or already back, tell the library.
  phrase: ask_action

- id: election_notice
  category: city_hall
  match:
    title: {投票所入場: polling station admission, 選挙のお知らせ: election notice, 投票のご案内: voting guide, 期日前投票: early voting}
  is_information_only: true
  title: Election notice
  summary:
    - This is about voting in an election.
  steps:
    - If it names someone in your home, give it to them to take to the polling station.
  phrase: ask_eligibility
  terms:
    投票所: Where the named voter goes.
    期日前投票: A way to vote before election day.

- id: disaster_preparedness_notice
  category: city_hall
  has_variable_category: true
  match:
    title: {防災: disaster preparedness, 避難: evacuation, ハザードマップ: hazard map, 消防訓練: fire drill, 火災予防: fire prevention}
    not_in_title: [inspection, form]
  is_information_only: true
  traits: [optional, title_gloss]
  title: Disaster preparedness
  summary:
    - This is about preparing for a fire, earthquake or other emergency.
    - It announces a drill or event on {event_date}.
  steps:
    - Look for your evacuation site (避難所 or 避難場所) and the date of any drill (訓練).
  phrase: explain
  terms:
    避難所: Where you can stay if your home is unsafe.
    防災訓練: A practice, not a real emergency.
