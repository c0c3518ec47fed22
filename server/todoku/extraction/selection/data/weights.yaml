# Scores share the scale of the vocabulary files: 0 is no evidence, about 10 is an explicit label.

scoring:
  prose_label_factor: 0.85 # A label inside a sentence, not in a table.
  distant_label_factor: 0.9 # Other values lie between the label and this value.
  outer_label_factor: 0.6 # A label above a value that has other words directly before it.
  second_evidence_factor: 0.15 # The share of a second label or phrase that is added to the best.
  repetition_bonus: 0.6 # For each further labeled copy of a value, as on a payment slip.
  max_repetition_count: 2
  min_repeated_score: 5 # Slips repeat their line items too, so a weak label earns no bonus.

deadline:
  # The score that a date must beat, by what the document type leads us to expect.
  threshold_if_expected: 2
  threshold_if_usual: 3.5
  threshold: 5
  threshold_if_settled: 7.8 # The amount is debited or already paid.
  threshold_if_information_only: 8.2
  # Added for a date that has no known label.
  installment_name: 6 # Its row or column is named like "2nd installment".
  large_print: 0.9
  weekday: 2.6 # A printed weekday marks a day on which something happens.
  weekday_in_prose: 1
  # Added by what the rest of the letter says.
  unexplained_future_date: 2 # Outside a sentence, with no evidence for or against it.
  before_issue_date: -4 # Such as the original due date on a demand letter.
  far_ahead: -2.5 # More than `far_ahead_days` after the issue date.
  far_ahead_days: 400
  usual_kind: 1 # The date asks for what this document type usually asks for.
  payment_of_due_amount: 2 # A payment date, when the letter has an amount to pay.
  min_transfer_date_score: 4
  min_issue_date_score: 5.5 # A weaker label, such as a meter reading, yields to a dateline.

amount:
  currency_mark: 0.5
  bare_number: -1.5 # Neither a currency mark nor a thousands separator.
  min_plausible_yen: 100
  implausibly_small: -5
  list_item: -2.5 # One of `min_list_length` or more different amounts under one label.
  min_list_length: 3
  large_print: 1.5
  unlabeled_headline: 3 # Added to `large_print` for a sum of money with no known label.
  named_by_period: 2 # Its only label is a month or an installment name.
  barcode: 4 # The digits under a payment barcode encode this amount.
  only_amount: 1.5 # The letter prints no other sum of money.
  result_over_operand: 2.5 # How far a verified sum or difference outranks its best operand.
  total_with_surcharge: 6 # The least score of an amount that is another plus a fee or tax.
  max_line_item_score: 7.4 # A part with a stronger label is a result in its own right.
  min_remainder_score: 6.5 # A last part with this strong a label is what remains after deductions.
  min_total_score: 4.5 # A sum with a weaker label is not taken for the total to pay.
  first_installment: 8 # The least score of the first installment or monthly deduction.

payment:
  threshold: 8 # The score of "no money changes hands", which an amount and its kind must beat.
  threshold_if_expected: 5.5 # For a type that nearly always prints an amount.
  usual_kind: 3 # The amount kind that this document type usually has.
  usual_kind_if_broad: 1.5
  other_payment_method: -1 # Added for due or direct debit, when the type usually has the other.
  usually_no_payment: 1.5 # Added to `threshold` for a type that usually has no amount.
  information_only: 4.5 # Added in its place for a type that asks nothing at all.
  min_zero_total_score: 7.4 # A zero or negative amount with a weaker label is only an item.
  unsupported_kind: -1.5 # Neither a statement nor the type suggests this kind.
  specific_label: 1.5 # The label allows this amount kind and no other.
  tolerated_statement_deficit: 2.5 # How far statements and type may favor another kind unnoticed.
  max_statement_score: 7 # The cap on the sum of payment_statements.yaml weights for one kind.

installments:
  min_date_score: 4
  min_explicit_date_score: 7
  series_score: 5 # One of several future dates under a header that is not a known due date label.
  min_table_amount_score: -1 # Below this, the label says that the amount is something else.
  min_slip_amount_score: 4 # For an amount that is not in the row or column of its date.
  header_coverage: 6 # Times the share of the table's installments that have an amount by this label.
  distance_penalty: 0.05 # For each line height between a date and its amount.

confidence:
  # Evidence that is exactly sufficient gives the low-confidence threshold, 0.6.
  sufficient_deadline_margin: 1
  sufficient_amount_margin: 1.7
  sufficient_kind_margin: 1.5
  sufficient_deadline_score: 4.5
  sufficient_amount_score: 5.5
  confidence_per_point: 0.1
  sufficient_ocr_score: 0.7
  reread_ocr_score: 0.9 # A selected value with a lower OCR score is read again.
  min_reading_score: 0.5 # A second reading with a lower score is ignored.
  min_unused_label_score: 7 # A label this strong should have a value.
  min_overruled_score: 6 # A field that stays empty despite a value this strong is doubted.
  min_explicit_refund_score: 8 # "Refund amount" reaches this, and "overpaid amount" does not.
  max_incidental_kind_score: 2 # A kind with stronger statements competes with the selected one.
  # The confidence in each of these cases.
  unused_label: 0.5
  complication: 0.5 # A signal of complications.yaml, a competing value and no corroboration.
  overruled_value: 0.5
  borderline_scam: 0.5
  unknown_type: 0.5
  conflict: 0.35 # A missing value, a wrong weekday or an incomplete installment table.
  minimum: 0.2
  maximum: 0.98

issuer:
  in_prose: -4
  in_letterhead: 1.5 # At the top right, where a formal letter names its sender.
  near_contact_details: 1.5 # Within `max_contact_distance` line heights of a phone number.
  max_contact_distance: 4
  repetition_bonus: 0.7
  max_repetition_count: 3
