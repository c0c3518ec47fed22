- id: card_statement
  category: bank
  match:
    title: [bill, debit_notice, {ご利用代金明細: card statement, ご利用明細: statement, お支払金額のお知らせ: notice of the amount, ご請求額: billed amount}]
    subject: credit_card
    not_in_title: [receipt, demand, failed_debit]
    text: {カード: card}
    not_in_text: arrears_statements
  amount_kind: direct_debit
  expects_amount: true
  title: Credit card statement
  summary:
    - This is your credit card statement.
  closing_steps:
    - Check that you recognise every purchase, and call the card company at once if you do not.
  guides: [paying-bills]
  phrase: unknown_charge
  terms:
    ご利用代金明細書: The list of what was charged to your card.
    お支払日: The day that the card company collects the total.
    ご利用可能枠: Your credit limit. It is not money that you owe.
    リボ払い: This spreads the balance over months and adds interest.
    分割払い: A purchase that is split over several statements.

- id: failed_debit
  category: bank
  has_variable_category: true
  match:
    title: failed_debit
    not_in_text: rent
  deadline_kind: pay
  amount_kind: due
  expects_deadline: true
  expects_amount: true
  traits: [overdue]
  title: Direct debit failed
  summary:
    - A direct debit from your account did not go through.
    - when: direct_debit
      text: The sender will try again.
    - when: due
      text: The sender is asking you to pay it yourself this time.
  closing_steps:
    - when: due
      text: Top up your account before the next debit.
  guides: [missed-payments, paying-bills]
  phrase: failed_debit
  terms:
    残高不足: The usual reason why a debit fails.
    再振替: Check whether there is one. If not, the money will not be collected by itself.
    遅延損害金: This grows for each day that the money is late.
    回収事務手数料: An extra charge for chasing the missed debit.
    信用情報機関: A record here can affect later cards and loans.

- id: card_or_loan_demand
  category: bank
  match:
    statements: arrears_statements
    title: [demand, {お支払いのお願い: request to pay, 期限の利益: loss of the right to installments}]
    subject: [credit_card, loan]
  deadline_kind: pay
  amount_kind: due
  expects_deadline: true
  expects_amount: true
  traits: [overdue]
  title: Missed card or loan payment
  summary:
    - The sender says that a payment on your card or loan is overdue.
  steps:
    - Check it against your own statement or app. If anything differs, call the number on your card or contract.
  closing_steps:
    - If you cannot pay it all, call before the deadline to agree a plan.
  guides: [missed-payments]
  phrase: payment_plan
  terms:
    督促状: It means that the first deadline has passed.
    遅延損害金: This grows for each day that the money is late.
    期限の利益: If you lose this, the whole balance can be demanded at once.
    信用情報機関: A record here can affect later cards and loans.

- id: card_security_hold
  category: bank
  match:
    title: {一時停止: temporary stop, 利用停止: use stopped, 利用確認: check of use, 利用内容の確認: check of purchases, 利用制限: use restricted}
    subject: {不正使用: misuse, 不正利用: misuse}
    min_subject_evidence: 0.15
    text: {カード: card}
    not_in_text: [arrears_statements, due_labels]
  traits: [hidden_phone]
  title: Possible misuse of your card
  summary:
    - The sender says that someone else may have used your card.
    - The card may not work until you get in touch.
  steps:
    - Call the number on the back of your card, not one from this letter, and say whether the purchases were yours.
    - Never give anyone your PIN or the card itself.
  guides: [scam-mail]
  phrase: unknown_charge

- id: bank_residence_card_request
  category: bank
  match:
    title: {在留カード: residence card, 在留期間: period of stay, 在留期限: end of the period of stay, 在留資格: residence status, 在留情報: residence details}
    subject: [bank_account, {銀行: bank, 信用金庫: credit union}]
    not_in_text: [employer, {学生課: student office}]
  deadline_kind: submit
  expects_deadline: true
  title: Bank needs your residence card
  summary:
    - Your bank wants to see your current residence card.
  steps:
    - Send or show both sides of the card in one of the ways on the letter. The bank's own branch or app is the safest.
    - If your renewal is still pending, tell the bank before the deadline.
  guides: [residence-card, renewing-period-of-stay]
  phrase: update_residence_card
  terms:
    在留カード: The bank needs the newest one.
    在留期間満了日: The end of your stay as the bank has it on file.
    在留資格: Tell the bank if this has changed.
    お取引の制限: Withdrawals and transfers can be blocked if you do not answer.

- id: bank_customer_check
  category: bank
  match:
    title: {取引目的: purpose of the account, お客さま情報: customer details, お客様情報: customer details, 取引時確認: identity check, 定期的な確認: periodic check, 登録情報: registered details, お届け内容: registered details, お取引に関する: about your account}
    subject: [bank_account, credit_card, {銀行: bank, 信用金庫: credit union}]
  deadline_kind: reply
  expects_deadline: true
  title: Bank is checking your details
  summary:
    - Your bank is asking you to confirm your details and what you use the account for.
  steps:
    - Answer by the deadline. If you are unsure about a link or QR code, use the bank's own app or a branch.
    - Never write down or send your PIN.
  guides: [scam-mail]
  phrase: update_details
  terms:
    お取引目的: What you use the account for, such as salary or living costs.
    マネー・ローンダリング: The reason for the check. It is not an accusation.
    お取引の制限: Withdrawals and transfers can be blocked if you do not answer.

- id: dormant_account_notice
  category: bank
  match:
    title: {休眠預金: dormant deposit, お取引のない: no transactions, ご利用のない: not used, 未利用口座: unused account}
  is_information_only: true
  title: Unused bank account
  summary:
    - You have a bank account that has not been used for a long time.
    - when: account_fee
      text: The letter mentions a fee for unused accounts.
  steps:
    - Decide whether you still need the account. If not, ask the bank how to withdraw the balance and close it.
  phrase: check_account
  terms:
    休眠預金: What an account becomes after many years without use.
    最終異動日: The last time that money moved in or out.
    預金保険機構: The public body that holds dormant deposits.
    移管: The move of a dormant balance to that body.

- id: bank_card_delivery
  category: bank
  match:
    title: {カード更新のご案内: card renewal, カード送付: card enclosed, カードの送付: card enclosed, カードをお届け: delivering your card, カードのお届け: delivery of your card, カード発行のご案内: card issued, 更新カード: renewed card, 新しいカード: new card}
    not_in_title: [my_number_card, {在留: residence}]
  is_information_only: true
  title: Your new card
  summary:
    - This comes with, or announces, a new bank or credit card.
  steps:
    - Check the name on the card. If it replaces one, update any bills that use the old card, then cut that up.
  phrase: ask_action
  terms:
    有効期限: The card works until the end of this month and year.
    ご利用可能枠: Your credit limit. It is not money that you owe.

- id: loan_statement
  category: bank
  match:
    title: [bill, debit_notice, {返済: repayment, 返還: repayment, 償還予定: repayment schedule, 金利変更: change of interest rate, 完済: full repayment, お支払明細: payment details, お支払予定: payment schedule, お支払いのご案内: payment guide}]
    subject: [loan, {奨学金: student loan}]
    not_in_title: [demand, failed_debit]
    not_in_text: arrears_statements
  amount_kind: direct_debit
  title: Loan repayment notice
  summary:
    - This is about the repayments on your loan or instalment purchase.
  closing_steps:
    - Check the figures against your contract, and keep the letter with it.
  guides: [paying-bills]
  phrase: ask_breakdown
  terms:
    元金: The part that reduces what you owe.
    利息: The lender's charge for the loan.
    残高: What is still owed in total.

- id: loan_balance_certificate
  category: bank
  match:
    title: {残高証明書: balance certificate, 残高等証明書: year-end balance certificate}
  is_information_only: true
  title: Balance certificate
  summary:
    - This certifies the balance of your loan or account on a given day.
    - It is a record, not a bill.
  steps:
    - Keep the original for the tax claim or application that it is meant for.
  guides: [tax-return]
  phrase: explain
  terms:
    年末残高: What is still owed at the end of the year.
    住宅借入金等特別控除: The home loan tax credit that this certificate supports.

- id: deposit_maturity_notice
  category: bank
  match:
    title: {満期: maturity}
    subject: {定期預金: time deposit, 定期貯金: time deposit, 定額貯金: fixed savings, 定期積金: installment savings}
  is_information_only: true
  title: Fixed deposit maturing
  summary:
    - Your fixed-term deposit is reaching the end of its term.
  steps:
    - Look for 自動継続, which means that it renews by itself. Contact the bank if you want the money instead.
  phrase: ask_action
  terms:
    満期日: The day that the term ends.
    自動継続: The deposit starts a new term unless you say otherwise.

- id: overseas_transfer_notice
  category: bank
  match:
    title: {海外送金: overseas transfer, 外国送金: overseas transfer, 被仕向送金: incoming transfer, 国際送金: international transfer}
    not_in_text: {税務署: tax office}
  title: International transfer
  summary:
    - This is about money sent to or from another country.
  closing_steps:
    - Check the names and the sum, and keep the letter. Proof of money sent is needed to claim for relatives abroad.
  guides: [tax-return]
  phrase: ask_action
  terms:
    送金目的: What the money is for.
    受取人: The person who receives the money.

- id: account_statement
  category: bank
  match:
    title: {取引明細: transaction statement, 取引残高報告書: balance report, 残高のお知らせ: balance notice, 入出金明細: account statement, 年間取引報告書: yearly trading report, ご利用明細票: ATM slip}
  is_information_only: true
  title: Account statement
  summary:
    - This is a record of the transactions or balance on your account.
  steps:
    - Check that you recognise each entry, and call the bank if you do not.
  phrase: explain
  terms:
    残高: What was in the account on the day shown.
