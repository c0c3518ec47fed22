# What fills {debt} and {service}. The best supported name wins, and the earlier one wins a tie.
debts:
  residence tax: resident_tax
  health insurance premiums: national_health_insurance
  pension contributions: pension
  tax: [property_tax, national_tax, {自動車税: vehicle tax}]
services:
  electricity: [electricity, {電気: electricity}]
  gas: gas
  water: water
  phone: mobile_phone
  internet: internet
  NHK contract: nhk
