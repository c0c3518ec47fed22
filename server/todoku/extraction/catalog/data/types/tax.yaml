- id: resident_tax_notice
  category: tax
  match:
    title: [bill, assessment, debit_notice]
    subject: resident_tax
    not_in_title: [demand, refund, {特別徴収税額: tax taken from salary, 保険: insurance, 保育料: nursery fee, 給付金: benefit}]
    not_in_text: arrears_statements
  deadline_kind: pay
  amount_kind: due
  expects_deadline: true
  expects_amount: true
  traits: [numbered_installments]
  title: Residence tax notice
  summary:
    - unless: earlier_year
      text: This is your residence tax[ for {fiscal_year}, based on your {income_year} income].
    - when: earlier_year
      text: This is residence tax for an earlier year, which is being charged now.
    - when: [due, left_job]
      text: It can no longer come out of your salary, so the city is billing you for the rest.
  closing_steps:
    - If you are leaving Japan, settle the balance first or name a tax agent (納税管理人), who can be a friend.
  guides: [resident-tax, paying-bills]
  phrase: pay_resident_tax
  terms:
    特別徴収: Any figure under this is collected from your salary or pension instead.
    納税通知書: This notice fixes your tax for the year. Keep it with your receipts.
    普通徴収: This part of the tax is not taken from your salary.
    納期限: After this day the city can add a late charge.
    延滞金: Added only if an instalment is late. Arrears can also count against a visa renewal.
    納税管理人: Someone who handles this tax for you if you leave Japan.

- id: resident_tax_change
  category: tax
  match:
    title: reassessment
    subject: resident_tax
    not_in_title: {特別徴収税額: tax taken from salary, 保険: insurance, 保育料: nursery fee}
  deadline_kind: pay
  amount_kind: due
  expects_amount: true
  title: Revised residence tax notice
  summary:
    - The city has changed the amount of your residence tax[ for {fiscal_year}] or the way it is collected.
    - when: [due, left_job]
      text: It can no longer come out of your salary, so the city is billing you for the rest.
  steps:
    - when: due
      text: If you have older slips for the same instalments, ask which to use so that you do not pay twice.
  closing_steps:
    - Keep this notice with the earlier one.
  guides: [resident-tax, paying-bills]
  phrase: ask_slips
  terms:
    変更後: The figures in this column are the ones that count now.
    普通徴収: This part of the tax is not taken from your salary.
    特別徴収: The part that your employer takes from your salary.
    納期限: After this day the city can add a late charge.

- id: resident_tax_salary_deduction
  category: tax
  match:
    title: {特別徴収税額: tax taken from salary}
    subject: resident_tax
    not_in_title: {納税通知書: tax notice}
  amount_kind: direct_debit
  expects_amount: true
  title: Residence tax from your salary
  summary:
    - This shows your residence tax[ for {fiscal_year}, based on your {income_year} income].
    - when: revised_amounts
      text: The monthly figure has changed to the one marked 変更後.
    - unless: revised_amounts
      text: It is normally spread over twelve months, from June to May.
  closing_steps:
    - Compare the monthly figure with the residence tax (住民税) line on your payslip.
    - If you leave your job, ask your employer whether the rest comes out of your last salary or is billed to you.
  guides: [resident-tax]
  phrase: ask_breakdown
  terms:
    特別徴収: Your employer takes this tax from your salary and sends it to the city.
    所得割額: The part of the tax that depends on last year's income.
    均等割額: The flat part of the tax.
    所得控除: These lower your tax. Check that your dependants and insurance are counted.

- id: resident_tax_demand
  category: tax
  match:
    statements: arrears_statements
    title: demand
    subject: resident_tax
  deadline_kind: pay
  amount_kind: due
  expects_deadline: true
  expects_amount: true
  traits: [overdue]
  title: Unpaid residence tax
  summary:
    - The city says that some of your residence tax is unpaid.
    - Arrears can count against a visa renewal.
  steps: &check_receipt
    - If you have already paid, check your receipt against this letter first. A recent payment may not have reached their records yet.
  closing_steps:
    - If you cannot pay it all, call or visit the tax desk now. After illness, disaster or business loss you can apply to put it off.
  guides: [missed-payments, resident-tax]
  phrase: payment_plan
  terms: &tax_demand_terms
    督促状: Ten days after this is sent, the sender can seize property if the tax is still unpaid.
    催告書: A further warning about tax that is still unpaid.
    指定期限: The new last day that this letter gives you.
    督促手数料: Charged for sending the demand, on top of the tax.
    延滞金: This grows for as long as the tax stays unpaid.
    滞納処分: What can follow if you neither pay nor get in touch.

- id: tax_demand
  category: tax
  match:
    statements: arrears_statements
    title: demand
    subject: [property_tax, national_tax, other_tax]
    not_in_text: resident_tax
  deadline_kind: pay
  amount_kind: due
  expects_deadline: true
  expects_amount: true
  traits: [overdue]
  title: Unpaid tax
  summary:
    - This is a demand for {debt} that the sender has not received.
  steps: *check_receipt
  closing_steps:
    - If you cannot pay it all, call or visit the sender now and ask about instalments.
  guides: [missed-payments, paying-bills]
  phrase: payment_plan
  terms: *tax_demand_terms

- id: seizure_warning
  category: tax
  has_variable_category: true
  match:
    title:
      差押予告: warning of seizure
      差押え予告: warning of seizure
      差押えの予告: warning of seizure
      差し押さえ予告: warning of seizure
      差押事前: advance notice of seizure
      差押警告: warning of seizure
      差押執行予告: warning that seizure will be carried out
      滞納処分予告: warning of enforcement
  is_urgent: true
  deadline_kind: pay
  amount_kind: due
  expects_deadline: true
  expects_amount: true
  traits: [overdue]
  title: Warning of seizure
  summary:
    - This is an urgent warning about unpaid {debt}.
    - If you do not act, your wages, savings or other property can be seized.
  steps:
    - Deal with this today. If you cannot pay it all, call or visit the sender and ask about instalments.
  closing_steps:
    - If you have already paid, call with your receipt in hand.
  guides: [missed-payments]
  phrase: payment_plan
  terms:
    差押予告: The sender is preparing to take your money or property.
    差押: This can reach your salary and bank account.
    滞納: The payments that the sender says you have missed.
    延滞金: This grows for as long as the debt stays unpaid.
    督促手数料: Charged for the earlier demands, on top of the debt.

- id: seizure_notice
  category: tax
  has_variable_category: true
  match:
    title: {差押調書: record of seizure, 差押通知書: notice of seizure, 差押書: seizure order, 配当計算書: statement of seized money}
    not_in_title: {予告: advance warning}
  is_urgent: true
  title: Notice of seizure
  summary:
    - This says that money or property of yours has been seized over unpaid {debt}.
  steps:
    - Call or visit the sender today. Ask what was taken and what is still owed.
    - If you think it is wrong, ask how to appeal. The limit is generally three months, and an appeal does not pause the seizure.
  guides: [missed-payments]
  phrase: payment_plan
  terms:
    差押財産: What has been taken or frozen.
    滞納: The payments that the sender says you have missed.
    審査請求: The way to challenge this decision.

- id: local_tax_refund
  category: tax
  match:
    title: refund
    subject: [resident_tax, property_tax, other_tax]
    not_in_title: {国税: national tax, 保険: insurance}
  amount_kind: refund
  expects_amount: true
  title: Local tax refund
  summary:
    - You overpaid local tax, and the extra is being returned to you.
  steps:
    - when: to_submit
      text: Write your bank details on the refund form.
  guides: [resident-tax]
  phrase: claim_refund
  terms:
    過誤納金: The tax that you overpaid.
    還付: This money comes to you.
    充当: Any part shown here went towards other tax that you owed.
    口座振込依頼書: The form that tells the sender where to send the refund.

- id: income_tax_refund
  category: tax
  match:
    title: refund
    subject: national_tax
  amount_kind: refund
  expects_amount: true
  title: Income tax refund
  summary:
    - The tax office is refunding income tax to you[ for {tax_year}].
  closing_steps:
    - Keep this notice with your copy of the tax return.
  guides: [tax-return]
  phrase: ask_transfer
  terms:
    国税還付金振込通知書: It tells you that the tax office has started the transfer.
    支払金額: Here this is what the tax office sends to you.
    還付加算金: Interest that is added to your refund.
    充当額: Any part shown here went towards other tax that you owed.

- id: resident_tax_declaration
  category: tax
  match:
    title: {申告: declaration}
    subject: resident_tax
    not_in_title: {納税管理人: tax agent, 確定申告: income tax return, 申告用: for use in a return, 納付: payment, 証明: certificate, 保険: insurance, 扶養控除等: dependants form, 特例申請: one-stop application}
  deadline_kind: submit
  title: Residence tax declaration
  summary:
    - This is about declaring your income to the city, which uses it to work out residence tax.
    - Without a declaration you can miss the low-income reduction on health insurance, even if you earned nothing.
  steps:
    - If your employer reported your salary or you filed an income tax return, ask the city whether you still need to declare.
    - Otherwise fill in the declaration form (申告書) and hand it in to the city's tax desk.
  guides: [resident-tax, tax-return]
  phrase: declare_income
  terms:
    申告書: The form on which you state last year's income, even if it was zero.
    提出期限: The last day to hand in the declaration.
    源泉徴収票: Copy your salary figures from this slip.
    所得: Your income after expenses or the salary deduction.
    確定申告: This is the national tax return, which goes to the tax office.

- id: tax_office_inquiry
  category: tax
  match:
    title: {お尋ね: inquiry, おたずね: inquiry, 見直し: review, 確認について: about a check, 照会: inquiry, 来署: visit to the tax office, 提出について: about submitting, 提出のお願い: request to submit}
    subject: {税務署: tax office, 税事務所: prefectural tax office, 国税局: regional tax bureau}
  deadline_kind: submit
  expects_deadline: true
  title: Questions from the tax office
  summary:
    - The tax office wants to check something about your tax[ for {tax_year}].
    - It is asking for an answer or for documents.
  steps:
    - Find the items that are ticked or filled in. Those are the ones that apply to you.
    - unless: to_reply
      text: Send your answer by the deadline.
  closing_steps:
    - Keep a copy of your answer. Call first if you need more time.
  guides: [tax-return]
  phrase: ask_documents
  terms:
    確定申告書: The return that the tax office is checking.
    扶養控除: For relatives abroad you need proof of the relationship and of money sent.
    送金関係書類: Your proof that you sent money to relatives abroad.
    修正申告書: The form to file if the check shows that your tax was too low.
    行政指導: The letter is a request to check, which is different from a formal audit.

- id: tax_return_notice
  category: tax
  match:
    title: {確定申告: income tax return}
    not_in_title: {見直し: review, お尋ね: inquiry, 申告用: for use in a return, 控除証明: deduction certificate}
  deadline_kind: submit
  title: Income tax return
  summary:
    - This is about filing an income tax return[ for {tax_year}].
    - Most employees need not file, but you generally must if side income or a second salary tops ¥200,000.
  steps:
    - Check whether you need to file, or could get a refund by filing. The related guide explains who does.
    - If so, collect the withholding slip (源泉徴収票) from each employer and file with the tax office.
  guides: [tax-return]
  phrase: tax_return
  terms:
    確定申告: The return in which you work out a year's income tax yourself.
    源泉徴収票: You copy your salary and tax figures from this slip.
    予定納税額: Tax collected in advance, which you subtract in the return.

- id: national_tax_bill
  category: tax
  match:
    title: [bill, {予定納税: advance tax, 振替納税: tax by direct debit}]
    subject: national_tax
    not_in_title: [refund, resident_tax]
    not_in_text: {市民税: city tax, 区民税: ward tax, 県民税: prefectural tax}
  deadline_kind: pay
  amount_kind: due
  expects_deadline: true
  expects_amount: true
  title: National tax notice
  summary:
    - This is a notice of national tax from the tax office[ for {tax_year}].
  closing_steps:
    - Keep this notice for your next tax return.
  guides: [tax-return, paying-bills]
  phrase: pay_tax
  terms:
    予定納税: Income tax that is collected ahead of your next return.
    減額申請: How to ask for a lower amount if your income has fallen.
    延滞税: Added if the tax is late.

- id: vehicle_tax_notice
  category: tax
  match:
    title: [bill, assessment, debit_notice]
    subject: {自動車税: vehicle tax}
    not_in_title: [demand, refund]
    not_in_text: arrears_statements
  deadline_kind: pay
  amount_kind: due
  expects_deadline: true
  expects_amount: true
  title: Vehicle tax notice
  summary:
    - This is the yearly tax on your car or motorbike[ for {fiscal_year}].
  steps:
    - Check that the number plate on the notice is yours. If you no longer have the vehicle, ask the sender whether the tax is still yours.
  guides: [paying-bills]
  phrase: pay_tax
  terms:
    自動車税: It is charged to the registered owner.
    納税通知書: This notice fixes the year's tax on the vehicle.
    納期限: After this day a late charge can be added.
    納税証明書: Proof of this tax for vehicles that need an inspection. It is not valid if it is unstamped or filled with asterisks.
    賦課期日: Whoever owned the vehicle on this day is taxed.

- id: property_tax_notice
  category: tax
  match:
    title: [bill, assessment, debit_notice, {課税明細書: statement of taxed property}]
    subject: property_tax
    not_in_title: [demand, refund]
    not_in_text: arrears_statements
  deadline_kind: pay
  amount_kind: due
  expects_deadline: true
  expects_amount: true
  traits: [numbered_installments]
  title: Property tax notice
  summary:
    - This is the tax on land or a building that you own[, for {fiscal_year}].
  closing_steps:
    - Keep the notice. It shows how your property was valued.
  guides: [paying-bills]
  phrase: pay_tax
  terms:
    固定資産税: The main tax on your land and building.
    都市計画税: A second tax on the same property, billed together with the first.
    課税標準額: The value that the tax rate is applied to. It is not the bill.
    納期限: After this day a late charge can be added.
    納付済: An instalment with this mark is already settled.

- id: business_tax_notice
  category: tax
  match:
    title: [bill, assessment, debit_notice]
    subject: {個人事業税: sole proprietor tax, 個人の事業税: sole proprietor tax}
    not_in_title: [demand, refund, resident_tax]
    not_in_text: arrears_statements
  deadline_kind: pay
  amount_kind: due
  expects_deadline: true
  expects_amount: true
  traits: [numbered_installments]
  title: Business tax notice
  summary:
    - This is the prefecture's tax on your income from self-employment.
    - It is separate from income tax and residence tax.
  guides: [paying-bills, tax-return]
  phrase: pay_tax

- id: property_acquisition_tax_notice
  category: tax
  match:
    title: [bill, assessment]
    subject: {不動産取得税: property acquisition tax}
    min_subject_evidence: 0.9
    not_in_title: [demand, refund]
    not_in_text: arrears_statements
  deadline_kind: pay
  amount_kind: due
  expects_deadline: true
  expects_amount: true
  title: Property acquisition tax
  summary:
    - This is the prefecture's one-off tax on land or a building that you have acquired.
    - It is separate from the yearly property tax.
  steps:
    - If the property is your home, ask the sender whether a reduction (軽減) applies before you pay.
  guides: [paying-bills]
  phrase: pay_tax

- id: withholding_slip
  category: tax
  match:
    title: {源泉徴収票: withholding slip}
    not_in_title: {提出: submission}
  is_information_only: true
  title: Yearly income and tax slip
  summary:
    - This slip shows your income[ for {tax_year}] and the income tax already taken from it.
    - It is a record, not a bill.
  steps:
    - Check your name and the yearly total (支払金額) against your payslips.
    - when: tax_not_settled
      text: It says that the year's tax was not settled (年末調整未済). Show it to any new employer, or use it to file a tax return.
    - unless: tax_not_settled
      text: Keep it. You need its figures if you file a tax return.
  guides: [tax-return]
  phrase: tax_return
  terms:
    年調未済: Your tax for the year still has to be settled.
    源泉徴収票: Your proof of one year's income and tax from this payer.
    支払金額: Here this is your total income for the year, before deductions.
    源泉徴収税額: Income tax that has already been taken.
    社会保険料等の金額: Health and pension premiums taken during the year.

- id: year_end_adjustment
  category: tax
  match:
    title: {年末調整: year-end adjustment, 扶養控除等: dependants form, 保険料控除申告書: insurance deduction form}
    not_in_title: {証明書: certificate}
  deadline_kind: submit
  title: Year-end tax adjustment
  summary:
    - Your employer uses these forms to settle your income tax for the year.
    - That is why most employees do not have to file a tax return.
  steps:
    - Fill in the forms and give them to your employer.
    - If you claim for relatives abroad, add proof of the relationship and of the money you sent.
  guides: [tax-return]
  phrase: fill_form
  terms:
    年末調整: Your employer corrects the year's income tax through your salary.
    扶養控除等申告書: The form on which you list the family you support.
    保険料控除: Attach your insurance and pension certificates to get this.
    源泉徴収票: If you changed jobs this year, ask your old employer for this slip.
    国外居住親族: Claiming for them needs proof of the relationship and of money sent.

- id: hometown_tax_certificate
  category: tax
  match:
    title: {寄附金受領証明: donation receipt, 寄付金受領証明: donation receipt, ふるさと納税: hometown tax donation, ワンストップ特例: one-stop exception, 寄附金税額控除: donation tax credit}
  deadline_kind: submit
  amount_kind: paid
  title: Donation tax papers
  summary:
    - This is about claiming a tax deduction for a donation, such as a hometown tax (furusato nōzei) gift.
  steps:
    - when: to_submit
      text: To claim without filing a tax return, send back the one-stop (ワンストップ特例) form by the deadline.
  closing_steps:
    - Keep the donation certificate for your tax return.
  guides: [tax-return, resident-tax]
  phrase: use_for_deduction
  terms:
    寄附金受領証明書: Your proof of the donation.
    ワンストップ特例: A way to claim the deduction without filing a tax return.
    寄附金控除: The deduction that this donation can earn you.

- id: tax_certificate
  category: tax
  match:
    title: {課税証明書: taxation certificate, 所得証明書: income certificate, 納税証明書: tax payment certificate, 課税)証明書: taxation certificate}
    not_in_title: [form, notice]
    not_in_text: {納税通知書: tax notice, 済通知書: payment slip, お釣: change, お預り: cash tendered, 領収しました: received}
  is_information_only: true
  title: Tax certificate
  summary:
    - This is an official certificate of your income or tax[ for {fiscal_year}].
    - It is a record, not a bill.
  steps:
    - Check that it covers the year you were asked for, and keep a copy before you hand it in.
  guides: [resident-tax]
  phrase: explain
  terms:
    課税証明書: It shows your income and the tax that was charged.
    納税証明書: It shows how much of the tax has been settled.
    未納額: Any figure here is tax that is not settled yet.
    合計所得金額: Your income after expenses or the salary deduction.
