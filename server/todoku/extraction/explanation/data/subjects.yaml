# What fills {debt}, {service} and {purchase}. The best supported name wins, then the earlier one.
debts:
  residence tax: resident_tax
  health insurance premiums: national_health_insurance
  pension contributions: pension
  vehicle tax: {自動車税: vehicle tax}
  property tax: property_tax
  tax: [national_tax, {事業税: business tax, 取得税: acquisition tax, 税目: tax item}]
services:
  electricity: [electricity, {電気: electricity}]
  gas: gas
  water: water
  phone: mobile_phone
  internet: internet
  NHK contract: nhk
purchases:
  move-in costs: {礼金: key money, 仲介手数料: agent's fee, 前家賃: rent in advance}
  rent: {家賃: rent, 賃料: rent}
  a house move: {引越: removal, 引っ越し: removal}
  tuition or course fees: {授業料: tuition, 受講料: course fee, 入学金: admission fee}
  residence tax: resident_tax
  National Health Insurance: {国民健康保険料: premium, 国民健康保険税: premium}
  National Pension contributions: {国民年金保険料: contribution}
  vehicle tax: {自動車税: vehicle tax}
  home insurance: {家財保険: contents insurance, 火災保険: fire insurance}
  official certificates: {住民票: residence certificate, 課税証明書: taxation certificate, 印鑑登録証明: seal certificate}
