# The nearest of these verbs, preferably after the date, says what the reader must do by then.
rules:
  - meaning: to the account, please, which is an informal request for a transfer
    example: いつもの口座へお願いします
    pattern: 口座[にへ]お願い
    weight: 1
    kinds: [pay]
  - meaning: pay or transfer
    example: までにお振り込みください
    pattern: 納付(?!書)|納入(?!通知|書)|納め|納税|完納|支払|払込(?!票|用紙|取扱)|振込(?!先|口座|依頼|用紙)|入金|送金|返済|弁済
    weight: 1
    kinds: [pay]
  - meaning: return money with a payment slip
    example: までに納付書で返納してください
    pattern: (納付書|納入通知書|払込票)(で|により|にて)ご?(返還|返納)
    weight: 1
    kinds: [pay]
  - meaning: submit, apply or file
    example: までに提出してください
    pattern: (提出|申請|申告|届出)(?![書先])|郵送|送付|お送り|請求し|出して|アップロード
    weight: 1
    kinds: [submit]
  - meaning: send back or sign up
    example: までにご返送ください
    pattern: 返送|投函|申込(?!書)|(?<!ご)登録|応募
    weight: 1
    kinds: [submit, reply]
  - meaning: answer, call or book, but not "at your request"
    example: までにご連絡ください
    pattern: 回答(?!書)|返信(?!用)|返事|連絡|電話|お知らせください|予約|申出(?!により|に基づ)|答え|相談
    weight: 1
    kinds: [reply]
  - meaning: come, collect, attend or be examined
    example: までにおいでください
    pattern: お越し|おいで|来(庁|所|署|局|店|院|校|て)|出頭|受取|受領|(受診|接種)(?![券票])|受けて|在宅|立会|出席
    weight: 1
    kinds: [visit]
  - meaning: complete a procedure, renew or bring
    example: までにお手続きください
    pattern: 手続|更新|持参|返却
    weight: 1
    kinds: [submit, visit, reply, pay]
