- id: child_allowance_status_report
  category: city_hall
  match:
    title: {現況届: status report}
    subject: [child_allowance, {児童扶養手当: single-parent allowance}]
  deadline_kind: submit
  expects_deadline: true
  title: Child allowance status report
  summary:
    - The city needs its yearly report on your family to keep your child allowance going.
    - when: benefit_suspended
      text: Without it, the allowance is stopped.
  steps:
    - Fill in the status report (現況届) and return it to the city by the deadline.
  guides: [child-allowance]
  phrase: fill_form
  terms:
    児童手当: The allowance that depends on this report.
    現況届: The form to return. If you were sent one, the city needs it.
    提出期間: Hand the form in between these dates.
    差し止め: What happens to the allowance if the form is missing.
    別居監護申立書: An extra form for a child who lives apart from you.

- id: child_allowance_decision
  category: city_hall
  match:
    title: {認定通知: notice of approval, 支払通知: payment notice, 額改定通知: notice of a new amount, 振込: transfer, 支給のお知らせ: payment notice, 支払のお知らせ: payment notice, 支給決定: decision to pay}
    subject: child_allowance
  amount_kind: refund
  title: Child allowance payment
  summary:
    - The city has confirmed the child allowance that you receive.
    - It comes in even-numbered months.
  closing_steps:
    - If you move to another city, apply again there within 15 days.
  guides: [child-allowance]
  phrase: child_allowance
  terms:
    児童手当: It runs until the March after your child turns 18.
    手当月額: The allowance for one month.
    支給開始年月: The first month that you receive it for.

- id: benefit_repayment
  category: city_hall
  match:
    title: {返還請求: demand for repayment, 返還について: about repayment, 返還のお願い: request for repayment, 返納: repayment, 過払: overpayment}
    subject: [child_allowance, {児童扶養手当: single-parent allowance, 給付金: benefit payment}]
    min_subject_evidence: 1.0
  deadline_kind: pay
  amount_kind: due
  expects_deadline: true
  expects_amount: true
  title: Overpaid benefit to give back
  summary:
    - The sender says that you received more of an allowance or benefit than you were entitled to.
  steps:
    - Check the reason and the months. If they are wrong, or you cannot give it all back at once, talk to the sender before the deadline.
  guides: [paying-bills]
  phrase: payment_plan

- id: child_allowance_notice
  category: city_hall
  match:
    title: [child_allowance, {児童扶養手当: single-parent allowance}]
  is_broad: true
  deadline_kind: submit
  traits: [title_gloss]
  title: About child allowance
  summary:
    - This is about an allowance for families with children.
  closing_steps:
    - If you need to apply, do it soon. Child allowance starts the month after you apply, and lost months are not made up.
  guides: [child-allowance]
  phrase: child_allowance
  terms:
    認定請求書: The application form. Despite its name, it is not a bill.
    受給者: The parent who receives the allowance, normally the higher earner.

- id: child_medical_subsidy
  category: city_hall
  match:
    title: {医療証: medical subsidy card, 医療費助成: medical subsidy, 医療費受給: medical subsidy, 医療受給者証: medical subsidy card, 子ども医療: children's medical care, こども医療: children's medical care}
  is_information_only: true
  title: Medical subsidy card
  summary:
    - This is about the city's help with medical costs for your child or family.
  closing_steps:
    - If a card is enclosed, check the name and dates, and show it at clinics together with proof of health insurance.
  guides: [child-allowance]
  phrase: ask_action
  terms:
    医療証: Show it at the clinic to get the subsidy.
    受給者証: Show it at the clinic to get the subsidy.
    有効期間: The card works only between these dates.

- id: child_health_checkup
  category: city_hall
  match:
    title: {児健康診査: child health check, 児健診: child health check, 児歯科健: child dental check, 児健康診断: child health check, 就学時健: check before starting school}
  deadline_kind: visit
  expects_deadline: true
  title: Your child's check-up
  summary:
    - Your child is invited to a routine health check-up.
    - It looks at your child's growth and health, and a parent goes too.
  steps:
    - when: questionnaire
      text: Fill in the health questionnaire (問診票) at home.
    - Go with your child. Call ahead if your child is unwell or you cannot make it.
  phrase: child_checkup
  terms:
    健康診査: A routine check of your child's growth and health.
    母子健康手帳: The results are written in it, so take it with you.
    問診票: Fill this in before you go.
    保護者: That is you, the parent or guardian.

- id: nursery_fee_notice
  category: city_hall
  match:
    title: [bill, assessment, reassessment, debit_notice]
    subject: {保育料: nursery fee, 利用者負担額: user's share of the fee, 副食費: meal fee, 児童クラブ: after-school club, 学童: after-school club, 育成料: after-school club fee}
    not_in_title: [demand, failed_debit]
  deadline_kind: pay
  amount_kind: direct_debit
  expects_amount: true
  title: Childcare fee
  summary:
    - This sets the fee for your child's nursery or childcare.
  closing_steps:
    - If your income or family has changed, ask the city whether the fee can be reviewed.
  guides: [paying-bills]
  phrase: ask_breakdown
  terms:
    利用者負担額: The formal name of your childcare fee.
    階層区分: Your household's band, which sets the fee.

- id: nursery_result
  category: city_hall
  match:
    title: {入所承諾: place granted, 入園承諾: place granted, 利用承諾: place granted, 内定: provisional offer, 利用調整結果: allocation result, 保留通知: waiting list notice, 入所決定: place decided, 入園決定: place decided, 利用決定: place decided, 選考結果: selection result}
    subject: nursery
  title: Nursery application result
  summary:
    - This is the result of your application for a childcare place.
    - when: waiting_list
      text: It says that no place could be offered for now.
  steps:
    - Find the result. 内定, 承諾 or 決定 means a place, and 保留 means the waiting list.
    - Keep the notice, and ask the city what happens next.
  phrase: ask_result
  terms:
    内定: A place is being offered, with some steps still to finish.
    保留: Your child is on the waiting list.
    利用調整: How the city shares out places.

- id: nursery_application
  category: city_hall
  match:
    title: {入所: admission, 入園: admission, 入会: joining, 利用申込: application, 継続利用: continued use, 現況届: status report, 現況確認: status check, 現況調査: status survey}
    subject: [nursery, {学童: after-school club, 放課後児童: after-school club}]
    not_in_title: [result, child_allowance, {承諾: granted, 内定: provisional offer, 保留: waiting list, 入園式: entrance ceremony}]
  deadline_kind: submit
  title: Childcare application
  summary:
    - This is about applying for, or keeping, a place in childcare or an after-school club.
  steps:
    - when: employment_certificate
      text: Ask each parent's employer for the work certificate (就労証明書) now, as it can take time.
    - Fill in the forms and hand them in as the letter says.
  phrase: ask_documents
  terms:
    就労証明書: Your employer fills this in to show that you need childcare.
    保育の必要性: The reason, such as work or study, that you need a place.

- id: school_enrollment_notice
  category: city_hall
  match:
    title: {就学通知: school place notice, 入学通知: school place notice, 就学案内: guide to starting school, 就学のご案内: guide to starting school, 就学申請: application for a school place, 就学について: about starting school, への就学: starting school, 就学の希望: wish for a school place, 就学状況: school attendance}
  title: Starting school
  summary:
    - This is about your child's place at a local school.
  steps:
    - when: to_submit
      text: Fill in the form to say where your child will go to school. Ask the sender if you need an interpreter.
  closing_steps:
    - Keep the notice for the school. Tell the sender if your child will go to a different school or you are moving.
  phrase: ask_school
  terms:
    指定校: The school for your address.
    教育委員会: The city office that handles school places.
    入学式: The ceremony on your child's first day.

- id: school_cost_assistance
  category: city_hall
  match:
    title: {就学援助: help with school costs, 就学支援金: school fee support, 就学奨励: help with school costs}
  deadline_kind: submit
  traits: [optional]
  title: Help with school costs
  summary:
    - This is about public help with your child's school costs.
  steps:
    - when: to_submit
      text: Check the conditions. If you may qualify, fill in the application and hand it in by the deadline.
    - unless: to_submit
      text: Ask the school or the city whether you qualify and whether there is a form to hand in.
  phrase: ask_eligibility
  terms:
    就学援助: Help for families who find school costs hard to meet.
    所得基準: Compare your household's income with this.
