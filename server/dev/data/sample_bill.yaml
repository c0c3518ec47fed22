# Supplies every field that a sample document leaves out. A number as a date is days from today.
documentType: electricity_bill
category: utility
titleEn: Electricity bill
issuerJa: 若葉電力
issuerEn: Wakaba Electric Power
summaryEn: >-
  This is your electricity bill for last month. If it stays unpaid, late interest is added and the
  supply can be stopped.
deadline: 10
deadlineKind: pay
amountYen: 8420
amountKind: due
transferDate: null
installments: []
sourceRegions: []
confidence: 0.95
isInformationOnly: false
isSuspectedScam: false
scamIndicators: []
isUrgent: false
serviceDeskPhrase:
  japanese: これを支払いたいです。
  romaji: Kore o shiharaitai desu.
  english: I would like to pay this.
nextSteps:
  - text: Take the slip with the barcode to a convenience store and pay in cash.
  - text: Keep the stamped receipt.
glossary:
  - termJa: 納期限
    reading: のうきげん · nōkigen
    meaningEn: Payment deadline
    contextEn: The last day to pay without a late fee.
  - termJa: 金額
    reading: きんがく · kingaku
    meaningEn: Amount
    contextEn: The sum in yen, printed beside the date.
  - termJa: 窓口
    reading: まどぐち · madoguchi
    meaningEn: Service desk
    contextEn: Where to ask if anything in this letter is unclear.
guideIds: [paying-bills]
