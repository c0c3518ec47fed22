# Before any pattern is matched, each variant is replaced with its canonical spelling.
words:
  - { meaning: bank transfer, canonical: 振込, variants: [振り込, ふりこ] }
  - { meaning: pay in, canonical: 払込, variants: [払い込] }
  - { meaning: pay, canonical: 支払, variants: [しはら] }
  - { meaning: pay back, canonical: 払戻, variants: [払い戻] }
  - { meaning: debit, canonical: 引落, variants: [引き落と, 引落と, 引き落, ひきおと] }
  - { meaning: account transfer, canonical: 振替, variants: [振り替え, 振替え, 振り替] }
  - { meaning: deduct, canonical: 差引, variants: [差し引] }
  - { meaning: apply, canonical: 申込, variants: [申し込, もうしこ] }
  - { meaning: notify, canonical: 申出, variants: [申し出] }
  - { meaning: report, canonical: 届出, variants: [届け出] }
  - { meaning: receive, canonical: 受取, variants: [受け取] }
  - { meaning: accept, canonical: 受付, variants: [受け付け, 受付け] }
  - { meaning: handle, canonical: 取扱, variants: [取り扱, 取報, 取级] }
  - { meaning: be present, canonical: 立会, variants: [立ち会] }
  - { meaning: closing date, canonical: 締切, variants: [締め切り, 締切り, 締め切, 〆切, しめきり, しめ切り] }
  - { meaning: time limit, canonical: 期限, variants: [きげん] }
  - { meaning: inquiry, canonical: 問合, variants: [間い合わ, 問い合わ, 問合わ, 問い合] }
  - meaning: please, in each degree of formality
    canonical: ください
    variants:
      [
        下さい,
        くださるよう,
        下さるよう,
        いただきますよう,
        頂きますよう,
        いただけますよう,
        いただくよう,
        いただきたく,
        いただければ幸い,
        いただけますと幸い,
        いただく必要があり,
        賜りますよう,
        されますよう,
        されるよう,
        されたく,
        されたい,
      ]
  - { meaning: humble "receive", canonical: いただ, variants: [頂] }
  - { meaning: humble "do", canonical: いたし, variants: [致し] }
  - { meaning: until, canonical: まで, variants: [迄] }
  - { meaning: customer, canonical: お客様, variants: [お客さま] }
  - { meaning: months, canonical: か月, variants: [ヶ月, ケ月, カ月, ヵ月, 箇月] }
  # Frequent OCR errors.
  - { meaning: day, canonical: 日, variants: [曰] }
  - { meaning: collection, canonical: 徴収, variants: [微収, 徵収, 徴取] }
  - { meaning: income, canonical: 収入, variants: [取入] }
  - { meaning: receipt, canonical: 領収, variants: [領取] }
  - { meaning: unpaid, canonical: 未納, variants: [末納] }
  # English labels on bilingual letters and receipts.
  - { meaning: total, canonical: 合計, variants: [TOTAL, Total] }
