# Subjects that decide the category of an unknown letter or of a type with a variable category.
# The strongest evidence wins, and the earlier rule wins a tie.
- category: health_insurance
  keywords: [national_health_insurance, employee_health_insurance, care_insurance, {保険課: insurance section}]
- category: pension
  keywords: pension
- category: tax
  keywords: [resident_tax, property_tax, national_tax, other_tax, {税目: tax item, 普通徴収: paid by the taxpayer, 納税: tax payment}]
- category: residence
  keywords: immigration
  min_evidence: 0.3
- category: housing
  keywords: [rent, building, {貸主: landlord, 借主: tenant, 修繕: building repairs}]
- category: utility
  keywords: [electricity, gas, water, mobile_phone, internet, nhk]
  min_evidence: 0.55
- category: bank
  keywords: [credit_card, loan, bank_account]
  min_evidence: 0.3
- category: other
  keywords: [school, university, employer, neighborhood, medical_care]
  min_evidence: 0.55
# A city also sends tax, insurance and water bills, so its name yields to any clear subject.
- category: city_hall
  keywords: [municipality, my_number_card, child_allowance]
  min_evidence: 0.3
  max_evidence: 0.6
