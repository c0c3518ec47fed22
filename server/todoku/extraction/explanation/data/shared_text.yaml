# Sentences that all document types share. Each named group contributes its first applicable entry.

unknown_title:
  - {when: due, text: Letter asking for payment}
  - {when: to_submit, text: Letter asking for paperwork}
  - {when: to_reply, text: Letter asking for a reply}
  - {when: to_visit, text: Letter with a date to attend}
  - Unrecognised letter

unknown_summary:
  - We did not recognise this kind of letter.

summary_details:
  title:
    - when: title_gloss
      text: Word by word, its heading says “{title_gloss}”.
    - unless: recognized
      text: Word by word, its heading says “{title_gloss}”.
  money:
    - when: [due, installments]
      unless: installments_incomplete
      text: It lists {installment_count} instalments to pay.
    - when: [due, payment_slip, numbered_installments]
      text: This slip is for instalment {installment_number}.
    - when: [direct_debit, from_salary]
      text: Your employer takes it from your salary automatically.
    - when: [direct_debit, by_card]
      text: The amount is charged to your card automatically.
    - when: [direct_debit, account_debit]
      text: The money is taken from your bank account automatically.
    - when: direct_debit
      text: The money is collected automatically.
    - when: [refund, to_submit]
      unless: no_action_needed
      text: You have to apply to receive the money.
    - when: [refund, bank_refund]
      text: This is money for you, sent to your bank account.
    - when: paid
      text: It shows that the money has already been received.
  request:
    - when: due
      unless: recognized
      text: It seems to ask you to pay.
    - when: to_submit
      unless: [own_action_steps, optional, refund]
      text: It gives a deadline for a form or documents.
    - when: to_reply
      unless: [own_action_steps, optional]
      text: It gives a deadline for your reply.
    - when: to_visit
      unless: [own_action_steps, optional]
      text: It gives a date for you to attend or be present.
    - when: asks_payment
      unless: recognized
      text: It mentions making a payment, but we could not tell whether you owe one.
    - when: asks_return
      unless: recognized
      text: It seems to ask you to return a form.
    - when: asks_application
      unless: recognized
      text: It seems to invite you to apply or sign up.
    - when: asks_attendance
      unless: recognized
      text: It seems to ask you to attend.
    - when: asks_call
      unless: recognized
      text: It seems to ask you to get in touch.
    - when: english
      unless: recognized
      text: It does not seem to be in Japanese, so check it yourself for any request, date or amount.
    - unless: [recognized, direct_debit, refund, paid]
      text: We found no clear request in it, but it may still need an answer.
  consequence:
    - when: [due, lease_termination]
      unless: urgent
      text: The letter warns that your lease can be ended if it stays unpaid.
    - when: [due, seizure, overdue]
      unless: urgent
      text: The letter warns that your wages or property can be seized if it stays unpaid.
    - when: [due, legal_action]
      unless: urgent
      text: The letter warns of legal action if it stays unpaid.
    - when: [due, already_suspended]
      unless: urgent
      text: The letter says that your card or service has already been suspended.
    - when: [due, service_stop, overdue]
      unless: urgent
      text: The letter warns that the service can be suspended while it is unpaid.
    - when: [due, service_stop]
      unless: urgent
      text: If it is left unpaid, the service can be stopped.
    - when: [due, late_charge, overdue]
      text: Late charges can be added on top.
    - when: [due, late_charge]
      text: Paying late can add a charge.
    - when: [deadline, account_restriction]
      unless: due
      text: The letter warns that your account can be restricted if you do not answer.
  cost:
    - when: [to_visit, free_of_charge]
      unless: due
      text: The letter says that it is free.
    - when: [deadline, not_a_bill]
      unless: [due, direct_debit]
      text: The letter says that it is not a bill.
    - when: [information_only, no_action_needed]
      text: The letter says that no paperwork is needed.

# A second sentence for a summary that would have only one.
summary_filler:
  - when: [due, overdue]
    text: Check it and settle it soon, or talk to the sender.
  - when: [due, to_visit]
    text: There is a fee to pay when you go.
  - when: due
    text: You need to make this payment yourself.
  - when: information_only
    text: We found nothing in it to send or settle.
  - when: [deadline, optional]
    text: Its date matters only if you want to take part.
  - when: [deadline, to_visit]
    text: It gives a date for you to be there.
  - when: deadline
    text: You need to act by the deadline.
  - We found no deadline in it.

# At most two groups, so that the first sentence of a summary always fits.
summary_caveats:
  warning:
    - Take care, because it {warning_sign}, as some scams do.
    - "{urgency_reason}"
  missing:
    - when: several_bills
      text: These pages seem to be two different bills, and this describes only one.
    - when: credit
      text: Its total is negative, which usually means a credit in your favour.
    - when: [arrival_period, to_pay]
      text: It asks you to pay within {time_limit} of receiving it.
    - when: arrival_period
      text: It asks you to act within {time_limit} of receiving it.
    - when: [deadline_missing, amount_missing]
      text: We could not find the deadline or the amount.
    - when: [deadline_missing, to_visit]
      text: We could not find the date.
    - when: deadline_missing
      text: We could not find the deadline.
    - when: amount_missing
      unless: not_a_bill
      text: We could not find the amount.
    - when: installments_incomplete
      text: We may not have found every instalment.

opening_steps:
  warning:
    - when: warning_sign
      text: Before you send money or details, look up the sender's number yourself and confirm the letter, or ask the consumer hotline on 188.
  missing:
    - when: several_bills
      text: Scan each letter separately, so that neither deadline is lost.
    - when: credit
      text: Ask the sender whether the credit will be refunded or taken off a later bill.
    - when: arrival_period
      text: Count {time_limit} from the day the letter arrived, and set that date with Edit.
    - when: [deadline_missing, amount_missing]
      text: Look for the deadline (期限) and the amount (金額) on the letter or an enclosed slip, and add them with Edit.
    - when: [deadline_missing, to_visit]
      text: Look for the date (日時 or 期限) on the letter, or ask the sender, and add it with Edit.
    - when: deadline_missing
      text: Look for a date beside 期限 or まで on the letter, or ask the sender, and add it with Edit.
    - when: amount_missing
      unless: not_a_bill
      text: Look for the amount (金額 or 合計) on the letter or an enclosed slip, and add it with Edit.
    - when: installments_incomplete
      text: Compare the instalments here with the table on the letter.

action_steps:
  action:
    - when: [to_submit, optional]
      unless: own_action_steps
      text: If you are interested, apply by the deadline.
    - when: [to_reply, optional]
      unless: own_action_steps
      text: If you are interested, contact the sender by the deadline.
    - when: [to_visit, optional]
      unless: own_action_steps
      text: If you would like to go, check whether you need to sign up (申込) first.
    - when: [to_submit, title_gloss]
      unless: own_action_steps
      text: If it applies to you, hand in the form or documents by the deadline.
    - when: to_submit
      unless: own_action_steps
      text: Hand in the form or documents by the deadline.
    - when: to_reply
      unless: own_action_steps
      text: Reply to the sender by the deadline.
    - when: to_visit
      unless: own_action_steps
      text: Keep the date free, and tell the sender if you cannot make it.
  time:
    - when: to_visit
      unless: times_by_floor
      text: The letter gives the time as {time}.
    - when: [to_visit, times_by_floor]
      text: Find your floor (階) in the letter for the time. 午前 is morning and 午後 is afternoon.
  booking:
    - when: [to_visit, reservation]
      unless: already_booked
      text: The letter says to book before you go.
  place:
    - when: to_visit
      text: The place is {place}[, with reception from {reception_hours}]. Show this name or search for it on a map.
    - when: to_submit
      text: The letter says to hand it in to {submission_place}.
  items:
    - when: to_visit
      text: Take {items}. Check the letter's list for anything else.
    - when: to_submit
      unless: [packing_list, optional]
      text: Its list of papers includes {items}. Check the full list for what applies to you, and where a copy (写し) is enough.
  post:
    - when: [deadline, must_arrive]
      unless: [to_pay, to_visit]
      text: If you post it, allow a few days. It must arrive by the deadline.
    - when: [deadline, postmark_counts]
      unless: [to_pay, to_visit]
      text: If you post it, it must be postmarked by the deadline.
    - when: [to_submit, return_envelope]
      text: You can post it in the reply envelope (返信用封筒) that came with it.
    - when: [to_submit, by_post]
      text: You can send it by post.

payment_steps:
  slip:
    - when: [due, installments, whole_year_slip]
      text: Find the slip for this instalment by its due date (納期限). A slip marked 全期 covers the whole year, so use one kind only.
    - when: [due, installments, payment_slip]
      text: Find the slip for this instalment by its due date.
    - when: [due, old_slips_void]
      text: Use this letter's slip, not one that you were sent earlier.
    - when: [due, original_slip]
      text: Use the slip that you were sent earlier, or ask the sender for a new one.
    - when: [due, not_a_slip]
      text: This paper cannot be used to pay. Use the separate payment slip, or ask the sender for one.
  method:
    - when: [due, cash_only]
      text: Pay {payment_methods}. Take cash.
    - when: [due, transfer_fee]
      text: Pay {payment_methods}. You cover any transfer fee.
    - when: due
      text: Pay {payment_methods}.
    - when: [due, payment_slip]
      text: Pay with the payment slip. We could not see where it is accepted, so look on it for コンビニ (convenience store) or 金融機関 (bank), or ask the sender.
    - when: due
      text: We could not see how to pay, so check the rest of the letter or ask the sender.
    - when: [direct_debit, by_card]
      text: Look for the charge on your next card statement.
    - when: [direct_debit, account_debit]
      unless: from_salary
      text: Have enough money in your account by the last working day before the debit.
    - when: [refund, bank_refund]
      unless: [to_submit, to_reply, to_visit]
      text: Check that the money reaches your bank account.
    - when: refund
      unless: [to_submit, to_reply, to_visit]
      text: We could not see how the money reaches you, so ask the sender whether you have to claim it.
  detail:
    - when: [due, transfer_reference]
      text: For a transfer, the letter asks you to type a reference number (番号) before your name.
    - when: [due, exact_cash]
      text: Have the exact amount ready, as the letter asks.
  receipt:
    - when: due
      text: Keep the receipt.
    - when: paid
      text: Keep it as your proof of payment.

uncertain_scam_steps:
  - when: scam_uncertain
    text: Have this letter checked today. We are not sure that it is a scam, and a real letter may have a deadline.

fallback_step: Keep this letter, and ask the sender if anything is unclear.

contact_steps:
  help:
    - when: english
      unless: recognized
      text: Read the letter itself to be sure what it asks.
    - unless: [recognized, english]
      text: Show the letter to someone who reads Japanese, or to city hall, to be sure what it asks.
  phone:
    - unless: [hidden_phone, warning_sign]
      text: For questions, call {phone}.

# Names in phrases.yaml, for a letter with no type or whose type's phrase offers to pay.
phrases_by_condition:
  direct_debit: ask_debit
  refund: ask_transfer
  paid: ask_receipt
  credit: ask_breakdown
fallback_phrase: explain
