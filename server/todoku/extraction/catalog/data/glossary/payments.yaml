categories: []
terms:
  - 納期限/納付期限 | のうきげん/のうふ きげん | 4 | payment due date | The day by which this payment must reach the sender.
  - 納付書 | のうふしょ | 4 | payment slip | A slip for paying by hand. With a barcode it works at a convenience store.
  - 延滞金 | えんたいきん | 4 | late payment charge | Can be added when a payment is late, and grows with each day.
