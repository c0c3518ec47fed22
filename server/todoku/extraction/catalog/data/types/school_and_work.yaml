- id: tuition_invoice
  category: other
  match:
    title: [bill, payment_request, debit_notice, {学納金: school fees, 授業料: tuition, 学費: tuition}]
    subject: {学納金: school fees, 授業料: tuition, 学費: tuition, 入学金: admission fee}
    not_in_title: [form, {免除: waiver, 減免: reduction, 奨学: scholarship, 改定: revision, 支援金: support payment}]
  deadline_kind: pay
  amount_kind: due
  expects_deadline: true
  expects_amount: true
  title: Tuition fees
  summary:
    - This is a bill for tuition and other school fees.
    - when: [due, expulsion]
      text: The school warns that unpaid fees can cost you your place.
  closing_steps:
    - when: no_extension
      text: The letter says that no more time will be given, so talk to the school office now if you cannot pay.
    - unless: no_extension
      text: If you cannot pay in time, ask the school office before the deadline about paying later (延納) or in parts (分納).
  guides: [paying-bills]
  phrase: tuition_extension
  terms:
    学納金: Tuition and the other school fees together.
    前期: The first half of the school year.
    後期: The second half of the school year.
    延納願: The form for asking for more time.
    除籍: Losing your place, which also puts a student visa at risk.

- id: admission_offer
  category: other
  match:
    title: {合格通知: notice of passing, 入学許可: permission to enroll, 入学手続: enrollment procedure}
    subject: {入学料: admission fee, 入学金: admission fee, 入学手続: enrollment procedure}
    not_in_title: {不合格: not passed}
  deadline_kind: pay
  amount_kind: due
  title: Offer of a place
  summary:
    - This is about taking up your place at a school or university.
    - You can lose the place if you do not finish enrolling in time.
  steps:
    - Check both the fee and the documents (書類), as each can have its own deadline.
  phrase: ask_documents
  terms:
    入学手続: What you must finish to keep the place.

- id: scholarship_notice
  category: other
  match:
    title: {奨学金: scholarship, 奨学生: scholarship student, 授業料免除: tuition waiver, 授業料減免: tuition reduction}
    not_in_title: [demand, {交流会: social gathering, 懇親会: party, 返還: repayment, 返済: repayment}]
  deadline_kind: submit
  traits: [title_gloss]
  title: Scholarship or fee waiver
  summary:
    - This is about a scholarship or a reduction of your tuition.
  steps:
    - Check the conditions, and whether it is a grant (給付) or a loan (貸与).
    - when: to_submit
      text: To apply for it or keep it, hand in the forms by the deadline.
  phrase: ask_eligibility
  terms:
    給付: This kind does not have to be given back.
    貸与: This kind is a loan.
    応募資格: Check this first to see whether you can apply.

- &school_fee
  id: school_fee_notice
  category: other
  match: &school_fee_match
    title: [bill, payment_request, debit_notice, assessment, reassessment, {給食費: lunch fee, 徴収金: collected fees, 教材費: materials fee, 諸費: sundry fees, PTA会費: PTA fee}]
    subject: {集金袋: school cash envelope, 給食費: lunch fee, 学校徴収金: school fees, 教材費: materials fee, 学年費: class fee, PTA会費: PTA fee, 学校諸費: school fees}
    not_in_title: [form, demand, failed_debit, price_change, {無償: free of charge, 授業料: tuition, 学納金: tuition, 学費: tuition}]
    not_in_text: city_collector
  deadline_kind: pay
  amount_kind: due
  expects_amount: true
  traits: [title_gloss]
  title: School fees
  summary:
    - This is about the fees for your child's school lunches, materials or trips.
  closing_steps:
    - If the cost is hard to meet, ask the school whether you can get help with it (就学援助).
  guides: [paying-bills]
  phrase: ask_breakdown
  terms:
    給食費: The charge for your child's school lunches.
    教材費: The charge for workbooks and class materials.
    集金袋: The envelope in which your child takes the cash to school.

- <<: *school_fee
  id: city_school_fee_notice
  category: city_hall
  match:
    <<: *school_fee_match
    text: city_collector
    not_in_text: {}

- id: school_trip_notice
  category: other
  match:
    title: {校外学習: field trip, 遠足: outing, 修学旅行: school trip, 社会科見学: study visit, 林間学校: school camp, 宿泊学習: overnight trip, 自然教室: nature camp, 移動教室: school camp}
  deadline_kind: submit
  traits: [packing_list]
  title: School trip
  summary:
    - This is about a school trip[ on {event_date}].
    - when: due
      unless: consent_form
      text: It asks you for money towards the cost.
    - when: [deadline, consent_form]
      text: The school needs your consent form first.
  steps:
    - when: [to_submit, consent_form]
      text: On the form, mark whether your child will take part (参加) or not (不参加 or 参加しません). Sign it and give it to the teacher.
    - when: to_submit
      unless: consent_form
      text: Fill in the form and give it to the teacher by the deadline.
  closing_steps:
    - Keep the letter for the meeting time and the packing list (持ち物).
  phrase: ask_school
  terms:
    校外学習: A school day spent on a visit.
    参加同意書: The slip to sign and return.
    保護者: That is you, the parent or guardian.
    積立金: Money that the school collects in advance for trips.

- id: parent_meeting_notice
  category: other
  match:
    title: {面談: parent-teacher meeting, 懇談: parents' meeting, 保護者会: parents' meeting, 授業参観: open class, 家庭訪問: home visit, 学校公開: open school, 入学説明会: briefing for new parents}
    subject: [school, nursery]
  traits: [packing_list]
  title: Meeting at school
  summary:
    - The school is inviting you to a meeting with teachers or to watch a class.
  closing_steps:
    - Tell the teacher early if you cannot come or would like an interpreter.
  phrase: reschedule
  terms:
    希望日時: Mark the times that suit you.
    担任: Your child's class teacher, who collects the reply.
    出欠: Mark 出席 if you are coming and 欠席 if not.

- id: school_closure_notice
  category: other
  match:
    title: {学級閉鎖: class closure, 学年閉鎖: year group closure, 臨時休校: school closure, 臨時休業: temporary closure, 休園: nursery closure, 出席停止: exclusion for illness}
    subject: [school, nursery]
  traits: [title_gloss]
  title: Staying home from school
  summary:
    - This is about days on which your child has to stay home from school or nursery.
  steps:
    - Check the dates or conditions today, and ask the teacher when your child can go back.
  phrase: ask_school
  terms:
    学級閉鎖: The whole class stays home, even children who are well.
    登校: Look for the day on which this starts again.

- id: payslip
  category: other
  match:
    title: {給与明細: payslip, 給与支給明細: payslip, 賞与明細: bonus slip, 給料明細: payslip, 給与支払明細: payslip, 賞与支給明細: bonus slip}
    labels: {基本給: basic salary, 差引支給額: take-home pay, 総支給額: gross pay, 控除合計: total deductions, 出勤日数: days worked}
    text: {差引支給: take-home pay, 総支給: gross pay, 基本給: basic salary, 支給合計: total pay}
  is_information_only: true
  title: Payslip
  summary:
    - This is your payslip[ for {period}].
    - It shows what you earned and what was taken off for tax and insurance.
  steps:
    - Check the hours, and compare the take-home figure (差引支給額) with your bank account.
  guides: [employee-insurance, resident-tax]
  phrase: ask_breakdown
  terms:
    差引支給額: What reaches your account.
    総支給額: Your earnings before deductions.
    厚生年金: Your half of the workplace pension. Your employer adds the same.

- id: employment_terms
  category: other
  match:
    title: {労働条件通知書: statement of working conditions, 雇用契約書: employment contract, 採用通知: job offer, 採用内定: job offer, 就業条件明示書: statement of dispatch conditions}
  title: Job offer or contract
  summary:
    - This sets out the terms of a job.
  steps:
    - Check the wage, hours, duties and contract period before you sign, and keep a copy.
    - If you are changing employer, most work visas require you to tell immigration within 14 days.
  guides: [changing-job-or-school, employee-insurance]
  phrase: ask_contract
  terms:
    契約期間: Check whether the job has an end date.
    賃金: Your wage before tax and insurance.
    試用期間: The terms can differ during this time.

- id: job_separation_papers
  category: other
  match:
    title: {離職票: separation notice, 退職証明書: certificate of leaving, 退職に伴う: on leaving your job, 退職後の: after leaving your job, 退職手続: leaving procedure, 解雇: dismissal}
  title: Leaving your job
  summary:
    - These papers are about the end of your job.
    - Health cover from work ends the day after your employment does.
  steps:
    - Unless a new job starts straight away, join National Health Insurance and the National Pension at city hall within 14 days.
    - On most work visas, tell immigration within 14 days that you have left.
    - Keep the separation notice (離職票). It also supports a pension waiver.
  guides: [changing-job-or-school, employee-insurance, pension-exemptions]
  phrase: join_insurance
  terms:
    離職票: Your proof that the job ended.
    離職理由: Check that the stated reason is right.
    任意継続: To keep your old health plan, apply within 20 days.

- id: employment_insurance_notice
  category: other
  match:
    title: {雇用保険: employment insurance, 失業認定: confirmation of unemployment, 育児休業給付: parental leave benefit, 失業給付: unemployment benefit}
    not_in_title: {離職票: separation notice}
  is_broad: true
  traits: [title_gloss]
  title: Employment insurance
  summary:
    - This is about employment insurance, which covers time out of work.
  closing_steps:
    - Keep it, and ask your employer or Hello Work, the public job centre, if anything is unclear.
  guides: [changing-job-or-school]
  phrase: ask_action
  terms:
    被保険者番号: Your employment insurance number.
    認定日: A day on which you are expected at Hello Work.

- id: health_checkup_result
  category: other
  match:
    title: {結果: result}
    subject: {健康診断: health check, 健診: health check, 検診: screening, 健康診査: health check}
  title: Check-up results
  summary:
    - These are the results of a health check-up.
    - We do not interpret medical results.
  steps:
    - Look at your overall result (総合判定). 要再検査, 要精密検査 or 要受診 there means that you should see a doctor.
    - Take the sheet to a clinic if anything is marked or unclear.
  phrase: ask_result
  terms:
    総合判定: Your overall result.
    要精密検査: If this is your result, book a further test.
    基準値: The normal range to compare your figures with.
