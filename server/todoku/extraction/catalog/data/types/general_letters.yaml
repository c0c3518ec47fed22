# Broad types, for letters of which only the sender or the subject is clear.
- id: tax_letter
  category: tax
  is_broad: true
  match:
    title: notice
    labels: letter_labels
    subject: [resident_tax, property_tax, national_tax, other_tax]
    min_subject_evidence: 0.55
    is_last_resort: true
  traits: [title_gloss]
  title: Letter about tax
  summary:
    - This is a letter about tax.
  closing_steps:
    - We could read only the outline of this letter, so ask the tax desk that sent it whether there is anything more to do.
  guides: [resident-tax, tax-return]
  phrase: ask_action

- id: health_insurance_letter
  category: health_insurance
  is_broad: true
  match:
    title: notice
    labels: letter_labels
    subject: [national_health_insurance, employee_health_insurance, care_insurance]
    min_subject_evidence: 0.55
    is_last_resort: true
  traits: [title_gloss]
  title: Letter about health insurance
  summary:
    - This is a letter about public health or care insurance.
  closing_steps:
    - We could read only the outline of this letter, so ask your insurer whether there is anything more to do.
  guides: [national-health-insurance, employee-insurance]
  phrase: ask_action

- id: pension_letter
  category: pension
  is_broad: true
  match:
    title: notice
    labels: letter_labels
    subject: pension
    min_subject_evidence: 0.55
    is_last_resort: true
  traits: [title_gloss]
  title: Letter about your pension
  summary:
    - This is a letter about the public pension.
  closing_steps:
    - We could read only the outline of this letter, so ask the pension office or city hall whether there is anything more to do.
  guides: [national-pension]
  phrase: ask_action

- id: immigration_letter
  category: residence
  is_broad: true
  match:
    title: notice
    labels: letter_labels
    subject: immigration
    is_last_resort: true
  traits: [title_gloss]
  title: Letter about immigration
  summary:
    - This is a letter about an immigration matter.
  closing_steps:
    - We could read only the outline of this letter, so ask immigration, your school or your employer whether there is anything more to do.
  guides: [residence-card, renewing-period-of-stay]
  phrase: ask_action

- id: utility_letter
  category: utility
  is_broad: true
  match:
    title: notice
    labels: letter_labels
    subject: [electricity, gas, water, mobile_phone, internet, nhk]
    min_subject_evidence: 0.55
    is_last_resort: true
  traits: [title_gloss]
  title: Letter about a utility
  summary:
    - This is a letter about your {service}.
  closing_steps:
    - We could read only the outline of this letter, so ask the supplier whether there is anything more to do.
  guides: [paying-bills]
  phrase: ask_action

- id: building_letter
  category: housing
  is_broad: true
  match:
    title: notice
    labels: letter_labels
    subject: [rent, building]
    is_last_resort: true
  traits: [title_gloss]
  title: Letter about your home
  summary:
    - This is a notice about your home or building.
  closing_steps:
    - We could read only the outline of this letter, so ask your landlord or the management whether there is anything more to do.
  phrase: ask_action

- id: bank_letter
  category: bank
  is_broad: true
  match:
    title: notice
    labels: letter_labels
    subject: [bank_account, credit_card, loan, {キャッシュカード: bank card, お届け印: registered seal}]
    min_subject_evidence: 0.4
    is_last_resort: true
  traits: [title_gloss]
  title: Letter from a bank or lender
  summary:
    - This is a letter about a bank account, card or loan.
  closing_steps:
    - We could read only the outline of this letter, so ask the bank or card company whether there is anything more to do.
  phrase: ask_action

- id: school_letter
  category: other
  is_broad: true
  match:
    title: notice
    labels: letter_labels
    subject: school
    min_subject_evidence: 0.55
    is_last_resort: true
  traits: [title_gloss]
  title: Letter from school
  summary:
    - This is a notice from your child's school or nursery.
  closing_steps:
    - We could read only the outline of this letter, so ask the teacher whether there is anything more to do.
  phrase: ask_school

- id: university_letter
  category: other
  is_broad: true
  match:
    title: notice
    labels: letter_labels
    subject: university
    min_subject_evidence: 0.55
    is_last_resort: true
  traits: [title_gloss]
  title: Letter from your college
  summary:
    - This is a notice from a university or college.
  closing_steps:
    - We could read only the outline of this letter, so ask the student office whether there is anything more to do.
  phrase: ask_action

- id: employer_letter
  category: other
  is_broad: true
  match:
    title: notice
    labels: letter_labels
    subject: employer
    is_last_resort: true
  traits: [title_gloss]
  title: Letter from your employer
  summary:
    - This is a notice for employees.
  closing_steps:
    - We could read only the outline of this letter, so ask your manager or the personnel office whether there is anything more to do.
  phrase: ask_action

- id: neighborhood_letter
  category: other
  is_broad: true
  match:
    title: notice
    labels: letter_labels
    subject: neighborhood
    is_last_resort: true
  traits: [title_gloss]
  title: Neighbourhood notice
  summary:
    - This is a notice for members of a neighbourhood association.
  closing_steps:
    - We could read only the outline of this letter, so ask a neighbour or your block leader whether there is anything more to do.
  phrase: ask_action

- id: city_letter
  category: city_hall
  is_broad: true
  match:
    title: notice
    labels: letter_labels
    subject: municipality
    is_last_resort: true
  traits: [title_gloss]
  title: Letter from the city
  summary:
    - This is a notice from your local government.
  closing_steps:
    - We could read only the outline of this letter, so ask city hall whether there is anything more to do.
  phrase: ask_action

- id: circular
  category: other
  has_variable_category: true
  is_broad: true
  match:
    title: notice
    labels: [letter_labels, {回覧: circular, 令和: the current era}]
    subject: {回覧: circular}
    is_last_resort: true
  traits: [optional, title_gloss]
  title: Neighbourhood circular
  summary:
    - This is a circular that goes to every household in your area.
  closing_steps:
    - If it came on the neighbourhood clipboard (回覧板), mark that you have seen it and pass it on.
  phrase: ask_action
