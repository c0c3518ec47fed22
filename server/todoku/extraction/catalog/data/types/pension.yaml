- id: pension_payment_slip
  category: pension
  match:
    title: [bill, debit_notice, {保険料額通知: notice of the contribution}]
    subject: national_pension
    not_in_title: [demand, refund, {年金請求書: pension claim, 脱退一時金: lump sum, 追納: back payment}]
    not_in_text: arrears_statements
  deadline_kind: pay
  amount_kind: due
  expects_deadline: true
  expects_amount: true
  title: National Pension contribution
  summary:
    - This is your National Pension contribution[ for {period}].
    - when: [direct_debit, advance_debit]
      text: It covers several months in advance.
  steps:
    - when: partial_waiver
      text: A partly waived month counts as unpaid unless you pay the rest.
    - unless: partial_waiver
      text: If you are a student or on a low income, apply at city hall for a deferral or waiver before you pay. It does not cover months already paid.
    - when: [due, pay_ahead]
      text: If you have both monthly and pay-ahead (前納) slips, check the months so that you pay each only once.
  guides: [national-pension, pension-exemptions, paying-bills]
  phrase: pension_exemption
  terms:
    免除: On a low income you can apply for this instead.
    国民年金保険料: Residents aged 20 to 59 owe this unless a workplace pension covers them.
    納付期限: Each month's contribution has to be in by the end of the next month.
    使用期限: The slip stops working after this day.
    基礎年金番号: Quote this whenever you contact the pension office.
    前納: Settling several months at once earns a discount.

- id: pension_demand
  category: pension
  match:
    statements: arrears_statements
    title: demand
    subject: pension
  deadline_kind: pay
  amount_kind: due
  expects_amount: true
  traits: [overdue]
  title: Unpaid pension contributions
  summary:
    - The pension service says that some of your National Pension contributions are unpaid.
  steps:
    - If you were a student, out of work or on a low income, ask for a waiver or deferral first. It can go back two years and one month.
    - If you have already paid, or had a workplace pension in those months, check your records and tell the pension office.
  guides: [pension-exemptions, missed-payments, national-pension]
  phrase: pension_exemption
  terms:
    督促状: It means that the first deadline has passed.
    免除: You can still apply for this, up to two years and one month back.
    特別催告状: A strong warning that follows earlier reminders.
    未納: The months with this mark count as neither settled nor waived.
    滞納処分: Pension arrears can end in seizure after a formal demand.
    連帯納付義務者: Your spouse and the head of your household are liable too.
    納付猶予: People under 50 on a low income can ask for this.

- id: pension_exemption_result
  category: pension
  match:
    title: {承認通知: notice of approval, 承認のお知らせ: notice of approval, 該当通知: notice that you qualify}
    subject: pension
    not_in_title: {不承認: not approved, 追納: back payment}
  is_information_only: true
  title: Pension waiver or deferral approved
  summary:
    - Your application to waive or defer National Pension contributions has been approved.
    - It covers only the months shown as the approved period (承認期間).
  steps:
    - when: student_deferral
      text: Apply again for each year that you are a student. The year runs from April to March.
    - unless: student_deferral
      text: Check whether it is a full or a partial waiver. A partly waived month counts as unpaid unless you pay the rest.
    - Keep this notice. You can make up these months within ten years to raise your pension.
  guides: [pension-exemptions, national-pension]
  phrase: ask_result
  terms:
    全額免除: If this is your result, you owe nothing for the approved months.
    承認期間: Only these months are covered.
    追納: Optional, and possible for ten years.
    継続審査: If you chose this, next year is reviewed without a new application.
    学生納付特例: These months count towards eligibility but add nothing to your pension.

- id: pension_exemption_refusal
  category: pension
  match:
    title: {却下: rejection, 不承認: not approved}
    subject: pension
  title: Pension application refused
  summary:
    - The pension service has turned down your application.
    - If it was for a waiver or deferral, you still owe the contributions for those months.
  steps:
    - Ask the pension office why, and whether another waiver fits. After losing a job, your own past income is ignored.
    - To challenge the decision, ask about an appeal. The limit is generally three months.
  guides: [pension-exemptions, national-pension]
  phrase: ask_result
  terms:
    却下: Your application was not accepted.
    審査請求: The way to challenge this decision.

- id: student_pension_deferral
  category: pension
  match:
    title: {学生納付特例: student deferral}
    not_in_title: result
  deadline_kind: submit
  title: Student pension deferral
  summary:
    - Students on a low income can apply to put off National Pension contributions.
    - The deferral runs from April to March, so you apply for each year.
  steps:
    - If you are still a student, fill in the application and send it back. You can also apply at city hall or in Mynaportal.
    - Apply before you pay any slips. The deferral does not cover months already paid.
  guides: [pension-exemptions, national-pension]
  phrase: student_deferral
  terms:
    学生納付特例: Deferred months count towards eligibility but add nothing to your pension.
    前年所得: The deferral depends on this being low enough.
    追納: You can make up deferred months within ten years.
    障害基礎年金: A late application can put this cover at risk.

- id: pension_exemption_application
  category: pension
  match:
    title: {免除: waiver, 納付猶予: deferral}
    subject: national_pension
    not_in_title: result
  deadline_kind: submit
  title: Applying for a pension waiver
  summary:
    - On a low income you can apply to have National Pension contributions waived or put off.
    - It can go back two years and one month.
  steps:
    - Fill in the application and hand it in at city hall, by post or in Mynaportal.
    - If you lost your job, attach your separation notice (離職票) so that your past income is ignored.
  guides: [pension-exemptions]
  phrase: pension_exemption
  terms:
    免除: All or part of the contribution can be waived.
    納付猶予: People under 50 can ask for this instead.
    世帯主: This person's income counts too, as does your spouse's.

- id: pension_statement
  category: pension
  match:
    title: {ねんきん定期便: yearly pension statement, 被保険者記録照会: pension record, 年金加入記録: pension record}
  is_information_only: true
  title: Pension statement
  summary:
    - This is a statement of your pension record so far.
    - The figures are past contributions and estimates, not a bill.
  steps:
    - Check that every job and month is listed, and tell the pension office about any gap.
    - Keep it. An old-age pension needs ten years, and if you leave Japan sooner you may be able to claim a lump sum.
  guides: [national-pension, pension-lump-sum]
  phrase: pension_record
  terms:
    ねんきん定期便: It lets you check that your contributions were recorded.
    受給資格期間: You need 120 months here for an old-age pension.
    厚生年金保険: The part of your record that comes from work.
    老齢基礎年金: The figure is a yearly estimate from age 65, based on your record so far.

- id: pension_deduction_certificate
  category: pension
  match:
    title: {控除証明書: deduction certificate}
    subject: national_pension
  is_information_only: true
  title: Pension tax deduction certificate
  summary:
    - This certifies your National Pension contributions[ for {tax_year}], so that you can deduct them from taxable income.
    - It is a record, not a bill.
  steps:
    - Keep it, then give it to your employer for the year-end adjustment or use it in your tax return.
  guides: [tax-return, national-pension]
  phrase: use_for_deduction
  terms:
    控除証明書: The proof that you attach to claim the deduction.
    社会保険料控除: The tax deduction that your contributions earn.
    年末調整: If you are employed, hand this certificate in for it.
    納付済額: What you have contributed so far this year.
    見込額: What you are expected to contribute by the end of the year.

- id: pension_enrollment_notice
  category: pension
  match:
    title: {加入のお知らせ: notice of enrollment, 加入のご案内: enrollment guide, 加入手続: joining procedure, 加入の手続: joining procedure, 加入の届: report of joining, 資格取得: start of cover, 種別変更: change of class, 関係届書: membership report, 届出のご案内: guide to reporting}
    subject: national_pension
  deadline_kind: submit
  title: Joining the National Pension
  summary:
    - This is about your membership of the National Pension.
    - Residents aged 20 to 59 contribute themselves, unless they or a spouse who supports them have a workplace pension.
  steps:
    - If you have just arrived or left a job and have not registered, do so at city hall within 14 days.
    - If you are a student or on a low income, apply for a deferral or waiver before you pay.
  guides: [national-pension, pension-exemptions]
  phrase: pension_exemption
  terms:
    免除: Apply for this if your income is low or you have lost your job.
    第1号被保険者: The group that handles its own contributions.
    基礎年金番号: Quote this whenever you contact the pension office.
    学生納付特例: Students can use this to put off contributions.

- id: pension_number_notice
  category: pension
  match:
    title: {基礎年金番号通知書: pension number notice, 年金手帳: pension book}
  is_information_only: true
  title: Your pension number
  summary:
    - This gives you your basic pension number.
  steps:
    - Check your name and date of birth, and keep it safe. You need it to apply for a waiver or for the lump sum on leaving Japan.
  guides: [national-pension, pension-lump-sum]
  phrase: pension_record
  terms:
    基礎年金番号: All your pension records are kept under this number.

- id: pension_refund
  category: pension
  match:
    title: refund
    subject: pension
  deadline_kind: submit
  amount_kind: refund
  expects_amount: true
  title: Pension contribution refund
  summary:
    - You overpaid your pension contributions, and the extra can be returned to you.
  steps:
    - when: claim_form
      text: Write your bank details on the refund claim (還付請求書) and send it back.
  guides: [national-pension]
  phrase: claim_refund
  terms:
    還付請求書: The form that tells the pension service where to send the refund.
    過誤納: This often happens when an employer enrols you for months you had already covered.
    充当: Any part shown here went towards months that you still owed.

- id: pension_lump_sum
  category: pension
  match:
    title: {脱退一時金: lump sum on leaving Japan}
  title: Pension lump sum
  summary:
    - This is about the pension lump sum for people who leave Japan.
    - Taking it erases the pension periods that it is based on.
  steps:
    - unless: refund
      text: To claim, send the form within two years of leaving, with a passport copy, your pension number and proof of your bank account.
    - when: refund
      text: Keep the original. If tax was taken off, you can file to get it back.
  guides: [pension-lump-sum, moving-out]
  phrase: ask_eligibility
  terms:
    脱退一時金: You need at least six months of contributions and no address in Japan.
    基礎年金番号: The claim cannot be matched to your record without it.

- id: pension_payout_notice
  category: pension
  match:
    title: {年金振込通知: pension transfer notice, 年金額改定通知: notice of a revised pension, 年金支払通知: pension payment notice, 年金決定通知: pension award, 年金証書: pension certificate}
  amount_kind: refund
  is_information_only: true
  title: Your pension payments
  summary:
    - This shows the pension that you receive.
  closing_steps:
    - Keep it as proof of your pension income.
  guides: [national-pension]
  phrase: ask_transfer
  terms:
    年金支払額: Your pension before deductions.
    控除後振込額: What reaches your account.
