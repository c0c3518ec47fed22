# The test login's documents. Each takes the fields that it leaves out from sample_bill.yaml.
- deadline: 3

- documentType: water_bill
  titleEn: Water bill
  issuerJa: 若葉市水道局
  issuerEn: Wakaba City Waterworks Bureau
  summaryEn: This is your water and sewerage bill for two months. If it stays unpaid, the supply can be stopped.
  deadline: -2
  amountYen: 4510

- documentType: resident_tax_notice
  category: tax
  titleEn: Resident tax notice
  issuerJa: 若葉市
  issuerEn: Wakaba City
  summaryEn: >-
    This is your resident tax, worked out from last year's income. It is split into four
    instalments. A late fee is added if you miss one.
  deadline: 20
  amountYen: 32500
  installments:
    - { dueDate: 20, amountYen: 32500 }
    - { dueDate: 82, amountYen: 31000 }
    - { dueDate: 143, amountYen: 31000 }
    - { dueDate: 235, amountYen: 31000 }
  guideIds: [resident-tax, paying-bills]
  pageCount: 2

- documentType: unknown
  category: city_hall
  titleEn: Letter from city hall
  issuerJa: 若葉市
  issuerEn: Wakaba City
  summaryEn: We did not recognise this letter, and found no date or amount in it.
  deadline: null
  amountYen: null
  confidence: 0.4
  serviceDeskPhrase:
    japanese: この手紙について教えてください。
    romaji: Kono tegami ni tsuite oshiete kudasai.
    english: Please tell me about this letter.
  nextSteps:
    - text: Show the letter at city hall and ask whether you need to do anything.
  guideIds: []

- documentType: gas_bill
  titleEn: Gas bill
  issuerJa: 若葉ガス
  issuerEn: Wakaba Gas
  summaryEn: This is your gas bill for last month.
  deadline: -9
  amountYen: 5230
  done: true
