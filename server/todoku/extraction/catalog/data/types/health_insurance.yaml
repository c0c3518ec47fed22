- id: health_insurance_premium_notice
  category: health_insurance
  match:
    title: [bill, assessment, debit_notice]
    subject: national_health_insurance
    not_in_title: [demand, refund, reassessment, {支給: benefit payment, 減免: reduction}]
    not_in_text: arrears_statements
  deadline_kind: pay
  amount_kind: due
  expects_deadline: true
  expects_amount: true
  traits: [numbered_installments]
  title: Health insurance premium
  summary:
    - This is your household's National Health Insurance premium[ for the year from April {fiscal_year}].
  steps:
    - If you are now insured at work, tell city hall within 14 days to leave this insurance. It does not end by itself.
  closing_steps:
    - If your income was low or zero, check that you have declared it. The reduction depends on that.
  guides: [national-health-insurance, paying-bills]
  phrase: pay_premium
  terms:
    軽減額: Any low-income reduction. It has already been taken off.
    国民健康保険料: It covers everyone in your household who is on city insurance.
    国民健康保険税: Some cities collect the health insurance premium as a tax. It is the same insurance.
    納入通知書: This notice fixes your premium for the year.
    世帯主: The bill goes to this person, whoever in the household is insured.
    均等割額: The flat part of the premium, which is cut by up to 70% on a low income.

- id: health_insurance_premium_change
  category: health_insurance
  match:
    title: reassessment
    subject: national_health_insurance
  deadline_kind: pay
  amount_kind: due
  expects_amount: true
  title: Revised health insurance premium
  summary:
    - Your National Health Insurance premium[ for the year from April {fiscal_year}] has been worked out again.
  steps:
    - when: due
      text: Use the new slips for the instalments that changed, and stop using the old ones.
  closing_steps:
    - Keep this notice with the earlier one.
  guides: [national-health-insurance, paying-bills]
  phrase: ask_slips
  terms:
    変更後: The figures in this column are the ones that count now.
    変更前: These are the old figures, shown only for comparison.
    変更理由: Why the premium was worked out again.

- id: health_insurance_demand
  category: health_insurance
  match:
    statements: arrears_statements
    title: demand
    subject: national_health_insurance
  deadline_kind: pay
  amount_kind: due
  expects_deadline: true
  expects_amount: true
  traits: [overdue]
  title: Unpaid health insurance
  summary:
    - The city says that some of your National Health Insurance premiums are unpaid.
    - After a year of arrears you can be charged the whole cost at clinics.
  steps:
    - If you have already paid, check your receipt first. If you were insured at work for these months, tell city hall so that it can correct the bill.
  closing_steps:
    - If you cannot pay it all, call or visit the insurance desk. Cities can cut or postpone premiums for special reasons.
  guides: [missed-payments, national-health-insurance]
  phrase: payment_plan
  terms:
    督促状: The formal demand that follows a missed instalment.
    催告書: A further warning about premiums that are still unpaid.
    未納額: What the city has not received.
    特別療養費: You would cover the whole cost at clinics and claim the insured part back.
    差押え: This can reach your salary and bank account.
    延滞金: This grows for as long as the premium stays unpaid.

- id: health_insurance_refund
  category: health_insurance
  match:
    title: refund
    subject: [national_health_insurance, employee_health_insurance, care_insurance]
    not_in_title: {高額療養費: high-cost medical benefit}
  amount_kind: refund
  expects_amount: true
  title: Insurance premium refund
  summary:
    - You overpaid public insurance premiums, and the extra is being returned to you.
  steps:
    - when: to_submit
      text: Write your bank details on the refund form.
  guides: [national-health-insurance]
  phrase: claim_refund
  terms:
    過誤納金: The premiums that you overpaid.
    還付: This money comes to you.
    充当: Any part shown here went towards other premiums that you owed.
    時効: After this time limit you can no longer claim the refund.

- id: health_insurance_certificate
  category: health_insurance
  match:
    title: {資格確認書: eligibility certificate, 被保険者証: insurance card, 高齢受給者証: card for patients aged 70 to 74}
    not_in_title: [form, {雇用保険: employment insurance, 介護保険: long-term care insurance, 返却: return, 返還: return}]
  is_information_only: true
  title: Health insurance certificate
  summary:
    - This is about the certificate that proves your health insurance.
    - An eligibility certificate (資格確認書) works by itself at a clinic, without a My Number Card.
  steps:
    - If a card is attached, check your name, date of birth and the expiry date (有効期限).
    - Keep it in your wallet, and show it at clinics and pharmacies.
  guides: [my-number-insurance-card, national-health-insurance]
  phrase: use_at_clinic
  terms:
    資格確認書: Show this at clinics if your My Number Card is not linked to your insurance.
    有効期限: The certificate stops working after this day. It is not a deadline to act on.
    マイナ保険証: The other way to prove your insurance at a clinic.
    自己負担: Your share of the cost, which is 30% from school age to 69.

- id: health_insurance_information
  category: health_insurance
  match:
    title: {資格情報のお知らせ: notice of insurance details, 資格情報通知書: notice of insurance details, マイナ保険証: My Number Card as insurance card}
  is_information_only: true
  title: Your health insurance details
  summary:
    - This is about using your My Number Card as your health insurance card.
    - A details notice (資格情報のお知らせ) works at a clinic only together with that card.
  steps:
    - Check any personal details on it, and keep it with your My Number Card.
  guides: [my-number-insurance-card]
  phrase: use_at_clinic
  terms:
    資格情報のお知らせ: On its own this does not prove your insurance at a clinic.
    マイナ保険証: You can link your card at a clinic's card reader or in Mynaportal.
    負担割合: Your share of the cost at clinics.

- id: high_medical_cost_claim
  category: health_insurance
  match:
    title: {高額療養費: high-cost medical benefit}
    not_in_title: {決定通知: notice of the decision, 振込通知: transfer notice, 制度: scheme, 見直し: review}
  deadline_kind: submit
  amount_kind: refund
  title: Refund of high medical costs
  summary:
    - This is about claiming back medical costs that went over your monthly ceiling.
    - The right to claim lapses after two years.
  steps:
    - Fill in the claim form (支給申請書) with your bank details, and return it to your insurer.
  guides: [high-medical-costs]
  phrase: claim_medical_costs
  terms:
    支給申請書: The form to return with your bank details.
    高額療養費: The part of a month's medical costs that your insurer gives back.
    自己負担限度額: Your monthly ceiling, which depends on your income.
    支給予定額: What you can expect to receive.
    一部負担金: What you were charged at the hospital counter.
    時効: You can no longer claim after two years.

- id: health_benefit_decision
  category: health_insurance
  match:
    title: {支給決定: decision to pay a benefit, 振込通知: transfer notice, 支払通知: payment notice}
    subject: {保険給付: insurance benefit, 療養費: medical cost benefit, 傷病手当金: sick pay, 出産育児一時金: childbirth lump sum, 出産手当金: maternity pay, 葬祭費: funeral benefit}
    not_in_title: {不支給: refusal}
  amount_kind: refund
  expects_amount: true
  title: Health insurance payout
  summary:
    - Your health insurer has approved a benefit for you.
  guides: [high-medical-costs, employee-insurance]
  phrase: ask_transfer
  terms:
    支給決定額: What your insurer sends to you.
    高額療養費: The part of a month's medical costs that your insurer gives back.
    傷病手当金: About two thirds of your standard salary while you are off sick.

- id: medical_ceiling_certificate
  category: health_insurance
  match:
    title: {限度額適用: ceiling certificate}
  title: Medical cost ceiling certificate
  summary:
    - This is about the certificate that caps what a hospital charges you each month.
    - A linked My Number Card does the same with no paperwork.
  steps:
    - Show the certificate or your linked My Number Card at the hospital before you are billed.
  guides: [high-medical-costs, my-number-insurance-card]
  phrase: apply
  terms:
    限度額適用認定証: It does not cover hospital meals or a private room.
    適用区分: Your income band, which sets the ceiling.

- id: medical_cost_statement
  category: health_insurance
  match:
    title: {医療費のお知らせ: medical cost notice, 医療費通知: medical cost notice}
  is_information_only: true
  title: Medical cost statement
  summary:
    - This lists your recent visits to clinics and pharmacies, and what they cost.
    - It is a record, not a bill.
  steps:
    - Check that you recognise each visit, and tell your insurer if you do not.
    - Keep it in case you claim medical costs on a tax return.
  guides: [high-medical-costs, tax-return]
  phrase: use_for_deduction
  terms:
    医療費のお知らせ: Your insurer sends this so that you can check the treatment it was billed for.
    医療費の総額: The full cost, most of which your insurance covered.
    医療費控除: A tax deduction that this statement can support.
    確定申告: Where you would claim the medical cost deduction.

- id: generic_medicine_notice
  category: health_insurance
  match:
    title: {ジェネリック: generic medicine, 後発医薬品: generic medicine}
  is_information_only: true
  title: Saving with generic medicine
  summary:
    - Your insurer is pointing out that generic medicine could cost you less.
  steps:
    - If you would like to switch, show this to your doctor or pharmacist.
  guides: [national-health-insurance]
  phrase: ask_eligibility
  terms:
    ジェネリック医薬品: The cheaper version that the letter suggests.
    自己負担額: What your medicine costs you now.

- id: continued_cover_premium
  category: health_insurance
  match:
    title: [bill, payment_request]
    subject: {任意継続: continued cover}
  deadline_kind: pay
  amount_kind: due
  expects_deadline: true
  expects_amount: true
  title: Continued health cover premium
  summary:
    - This is the premium[ for {period}] to keep the health insurance from your last job.
    - One missed payment can end this cover.
  steps:
    - If a new employer now insures you, tell this insurer before you use the slip.
  guides: [employee-insurance, paying-bills]
  phrase: pay_premium
  terms:
    任意継続: You can keep your old plan for up to two years, at your own full cost.
    納付期限: Missing this day can end your cover.
    標準報酬月額: The salary figure that your premium is based on. It is not the bill.
    資格喪失: What happens to your cover if the premium is late.

- id: payroll_premium_notice
  category: health_insurance
  match:
    title: {標準報酬: standard salary, 社会保険料改定: revised social insurance premiums, 社会保険料の改定: revised social insurance premiums, 社会保険料変更: changed social insurance premiums, 社会保険料の変更: changed social insurance premiums}
  amount_kind: direct_debit
  title: Insurance premiums from your salary
  summary:
    - This sets the health and pension premiums that come out of your salary.
    - Your employer covers the other half.
  closing_steps:
    - Compare the new figures with your next payslip.
  guides: [employee-insurance]
  phrase: ask_breakdown
  terms:
    標準報酬月額: The salary figure that your premiums are based on.

- id: insurance_loss_certificate
  category: health_insurance
  match:
    title: {資格喪失証明: certificate of loss of cover, 資格喪失連絡票: loss of cover slip, 資格喪失通知: notice of loss of cover, 資格喪失確認通知: confirmation of loss of cover, 喪失)証明書: certificate of loss of cover}
    not_in_title: {雇用保険: employment insurance}
  title: End of health cover
  summary:
    - This confirms that your health insurance through work has ended.
  steps:
    - Unless a new employer insures you straight away, take this to city hall within 14 days to join National Health Insurance and the National Pension.
    - To keep your old plan instead (任意継続), apply to that insurer within 20 days.
  guides: [employee-insurance, national-health-insurance, changing-job-or-school]
  phrase: join_insurance
  terms:
    資格喪失日: You have no cover from this day, and the time limits count from it.
    被扶養者: Family members on your plan lose their cover too.
    任意継続: Keeping your old plan for up to two years, at your own full cost.

- id: health_insurance_enrollment_check
  category: health_insurance
  match:
    title: {脱退: leaving, 喪失の届: report of leaving, 喪失届: report of leaving, 喪失手続: leaving procedure, 二重加入: double cover, 重複加入: double cover, 加入手続: joining procedure, 加入の届: report of joining, 加入状況: state of cover}
    subject: national_health_insurance
  deadline_kind: submit
  title: Joining or leaving city insurance
  summary:
    - This is about reporting that you have joined or left National Health Insurance.
    - You have to report it yourself, even when a new employer insures you.
  steps:
    - Check which health insurance you have now.
    - If it has changed, report that to the city's insurance desk. The limit is 14 days from the change.
  guides: [national-health-insurance, employee-insurance]
  phrase: ask_action
  terms:
    資格喪失: The end of your city insurance, which you have to report.
    社会保険: If you have this through work, you must leave city insurance.

- id: health_insurance_income_declaration
  category: health_insurance
  match:
    title: {申告: declaration}
    subject: national_health_insurance
    not_in_title: [resident_tax, {確定申告: income tax return, 申告用: for use in a return, 納付: payment, 証明: certificate, 控除: deduction}]
  deadline_kind: submit
  title: Income form for health insurance
  summary:
    - The city needs last year's income to work out your health insurance premium.
    - Without it you miss the low-income reduction, which can be up to 70% of the flat-rate part.
  steps:
    - Fill in the form, even if your income was zero or you were not yet in Japan.
    - Return it to the city's insurance desk.
  guides: [national-health-insurance]
  phrase: declare_income
  terms:
    簡易申告書: The short income form that the city needs from you.
    軽減: You can get this only if your income is on file.
    所得: Write zero if you had none.

- id: dependent_status_check
  category: health_insurance
  match:
    title: {被扶養者: insured dependant}
  deadline_kind: submit
  title: Dependants on your health plan
  summary:
    - This is about the family members who are covered by your health insurance from work.
    - As a rule, dependants must live in Japan.
  steps:
    - Fill in the details for each family member, and hand the form in as the letter says.
  guides: [employee-insurance]
  phrase: ask_documents
  terms:
    被扶養者: Family members who are insured through you.
    被保険者: That is you, the employee.

- id: treatment_inquiry
  category: health_insurance
  match:
    title: {負傷原因: cause of the injury, 傷病原因: cause of the illness, 施術内容: treatment received, 受診内容: care received, 第三者行為: injury caused by someone else}
  deadline_kind: reply
  title: Questions about your treatment
  summary:
    - Your health insurer is asking how you were hurt or what treatment you had.
  steps:
    - Answer from your own memory and receipts, and send the form back.
  guides: [employee-insurance]
  phrase: fill_form
  terms:
    負傷原因: Say when, where and how it happened.
    第三者行為: This applies if someone else caused the injury, as in a road accident.

- id: medical_cost_repayment
  category: health_insurance
  match:
    title: {返還: repayment, 返納: repayment, 不当利得: benefit received without entitlement}
    statements: {保険者負担分: the insurer's share, 返納金: money to give back}
    subject: {医療費: medical costs, 療養給付: medical benefit, 保険給付: insurance benefit, 資格喪失後: after cover ended}
  deadline_kind: pay
  amount_kind: due
  expects_deadline: true
  expects_amount: true
  title: Medical costs to repay
  summary:
    - A health insurer wants back its share of treatment for which it says you were not covered.
  closing_steps:
    - If you had other health insurance on those days, ask that insurer whether you can claim the money from it.
  guides: [national-health-insurance, employee-insurance]
  phrase: ask_breakdown
  terms:
    資格喪失: The day this insurer stopped covering you.
    療養費: What you may be able to claim from the insurer you had at the time.

- id: care_insurance_premium
  category: health_insurance
  match:
    title: [bill, assessment, reassessment]
    subject: {介護保険料: long-term care premium}
    not_in_title: [demand, refund, national_health_insurance, employee_health_insurance]
  deadline_kind: pay
  amount_kind: due
  expects_deadline: true
  expects_amount: true
  traits: [numbered_installments]
  title: Long-term care premium
  summary:
    - This is your premium for public long-term care insurance[ for the year from April {fiscal_year}].
  guides: [paying-bills]
  phrase: pay_premium
  terms:
    介護保険料: This is billed separately from your health insurance.
    所得段階: Your income band, which sets the premium.
    普通徴収: This part is not taken from a pension.
    特別徴収: This part is taken from your pension.

- id: senior_health_insurance_premium
  category: health_insurance
  match:
    title: [bill, assessment, reassessment]
    subject: {後期高齢者医療保険料: premium for health insurance from age 75, 後期高齢者医療広域連合: the regional insurer}
    not_in_title: [demand, refund, national_health_insurance]
  deadline_kind: pay
  amount_kind: due
  expects_deadline: true
  expects_amount: true
  traits: [numbered_installments]
  title: Senior health insurance premium
  summary:
    - This is the premium for the public health insurance for older people[ for the year from April {fiscal_year}].
  guides: [paying-bills]
  phrase: pay_premium
  terms:
    後期高齢者医療: The health insurance that this premium is for.
    普通徴収: This part is not taken from a pension.
    特別徴収: This part is taken from your pension.
