# Neighborhood associations, rubbish, disasters and local events.
# term | reading | importance and conditions | meaning | why it matters
categories: []
terms:
  - 自治会/町内会/町会 | じちかい/ちょうないかい/ちょうかい | 3 | neighbourhood association | A residents' group that looks after things like rubbish points and events. Joining is voluntary.
  - 自治会費/町内会費/町会費 | じちかいひ/ちょうないかいひ/ちょうかいひ | 5 | neighbourhood association fee | The members' fee for local activities. It is not a tax.
  - 班長/組長 | はんちょう/くみちょう | 4 | group leader | In a neighbourhood, the resident who takes a turn collecting fees and passing on notices.
  - 回覧板/回覧 | かいらんばん/かいらん | 4 | circular | Notices passed from home to home. Read them and pass them on.
  - 総会/定期総会/通常総会 | そうかい/ていき そうかい/つうじょう そうかい | 4 | general meeting | Members vote on the budget and officers. If you cannot go, you can usually send a proxy form.
  - 議決権行使書 | ぎけつけん こうししょ | 4 | voting form | Lets you vote without going to the meeting.
  - 役員 | やくいん | 2 | officer | Someone who helps to run the group.
  - 当番 | とうばん | 3 | duty by turns | A task that members take in turn.
  - 募金/寄付/寄附/寄付金 | ぼきん/きふ/きふ/きふきん | 4 | donation | Giving is voluntary, even when an amount is suggested.
  - 参加費/受講料 | さんかひ/じゅこうりょう | 3 | fee to take part | It applies only if you take part.
  - 説明会 | せつめいかい | 3 | information meeting | Details are explained there, and forms are often handed out.
  - 講座/講習会/講演会 | こうざ/こうしゅうかい/こうえんかい | 3 | course or talk | Check whether you need to book.
  - 相談会/無料相談 | そうだんかい/むりょう そうだん | 3 | advice session | A chance to ask about your own case. Check whether you need to book.
  - 一斉清掃/清掃活動 | いっせい せいそう/せいそう かつどう | 4 | community clean-up | Neighbours tidy the area together.
  - 可燃ごみ/燃えるごみ/燃やすごみ/燃やせるごみ | かねん ごみ/もえる ごみ/もやす ごみ/もやせる ごみ | 4 | burnable rubbish | Kitchen waste and the like. Put it out on the morning of its collection day.
  - 不燃ごみ/燃えないごみ/燃やさないごみ/燃やせないごみ | ふねん ごみ/もえない ごみ/もやさない ごみ/もやせない ごみ | 4 | non-burnable rubbish | Things like metal and pottery, which are collected less often.
  - 資源ごみ/資源物/資源回収 | しげん ごみ/しげんぶつ/しげん かいしゅう | 4 | recycling | Cans, bottles and paper are sorted and have their own collection days.
  - 粗大ごみ/粗大ゴミ | そだい ごみ | 4 | bulky rubbish | Large items usually need a booking and a paid sticker.
  - 収集日/収集/最終収集日 | しゅうしゅうび/しゅうしゅう/さいしゅう しゅうしゅうび | 4 topic | rubbish collection | Each kind of rubbish has its own day, which depends on where you live.
  - 分別 | ぶんべつ | 4 | sorting rubbish | A bag that is sorted wrongly is left behind.
  - 指定袋/指定ごみ袋 | していぶくろ/してい ごみぶくろ | 4 | official rubbish bag | Where these are required, other bags are not collected. Local shops sell them.
  - 集積所/ごみ置き場/ごみステーション | しゅうせきじょ/ごみ おきば/ごみ ステーション | 3 | rubbish point | Use only the one for your home.
  - 不法投棄 | ふほう とうき | 3 | illegal dumping | Leaving rubbish where it is not allowed is an offence.
  - 防災訓練/避難訓練 | ぼうさい くんれん/ひなん くんれん | 4 | disaster drill | A practice only. Alarms and announcements may sound.
  - 避難所/避難場所 | ひなんじょ/ひなん ばしょ | 4 | evacuation site | Where to go in a disaster. Anyone can use it, whatever their nationality.
  - ハザードマップ | ハザード マップ | 3 | hazard map | Shows the flood and landslide risk where you live.
  - 狂犬病予防注射 | きょうけんびょう よぼう ちゅうしゃ | 5 | rabies vaccination | Dog owners must have it done every year by law.
