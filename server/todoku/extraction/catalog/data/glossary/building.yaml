# Inspections, works and house rules.
# term | reading | importance and conditions | meaning | why it matters
categories: [housing]
terms:
  - 立(ち)会(い) | たちあい | 4 | being present | Where this is needed, you or another adult must be there during the visit.
  - 在宅 | ざいたく | 3 | being at home | Work inside a home can be done only if someone is there to open the door.
  - 入室 | にゅうしつ | 4 | entering the room | Workers coming inside. Check whether someone needs to be there.
  - 不在/留守 | ふざい/るす | 3 | not at home | The letter usually says next to this what happens if you are out.
  - 予備日 | よびび | 4 | backup date | A second date, used if the first does not work.
  - 訪問日/訪問予定日/訪問日時/点検日/点検日時/作業日/作業日時 | ほうもんび/ほうもん よていび/ほうもん にちじ/てんけんび/てんけん にちじ/さぎょうび/さぎょう にちじ | 3 | date of the visit or work | The day set for it. If a future date does not suit you, ask early about changing it.
  - 点検/定期点検 | てんけん/ていき てんけん | 3 | inspection | A check that equipment works and is safe.
  - 火災報知器/火災警報器/感知器/火災感知器/自動火災報知設備 | かさい ほうちき/かさい けいほうき/かんちき/かさい かんちき/じどう かさい ほうち せつび | 4 | fire alarm | Detectors are on ceilings and sometimes inside cupboards. They can sound during a test.
  - 避難はしご/避難器具/避難ハッチ | ひなん はしご/ひなん きぐ/ひなん ハッチ | 4 | escape ladder | Usually on the balcony. Keep the space above and below it clear.
  - 消火器 | しょうかき | 2 | fire extinguisher | Find out where the nearest one is kept.
  - 排水管/雑排水管 | はいすいかん/ざっぱいすいかん | 4 | drainpipe | Flats share these pipes, so a blockage in one can flood another.
  - 高圧洗浄 | こうあつ せんじょう | 4 | high-pressure cleaning | Cleaning with a water jet. Move your things away from the area first.
  - 断水 | だんすい | 5 | water outage | No water comes from taps or toilets while it lasts, so store some beforehand.
  - 停電 | ていでん | 4 | power cut | Lifts, water pumps and the internet can stop as well while it lasts.
  - 受水槽/貯水槽 | じゅすいそう/ちょすいそう | 4 | building's water tank | It has to be cleaned regularly, and the water is usually off during the work.
  - 濁り水/赤水/にごり水 | にごりみず/あかみず/にごりみず | 4 | discoloured water | Let the tap run until it is clear before you drink or wash clothes.
  - 復旧 | ふっきゅう | 3 | service restored | When things work again. The time can shift with the work.
  - 工事/工事期間 | こうじ/こうじ きかん | 3 | works | Building or installation work. It can bring noise or limit access.
  - 大規模修繕/外壁塗装 | だいきぼ しゅうぜん/がいへき とそう | 5 | major outside repairs | Expect scaffolding and limits on using the balcony.
  - 足場 | あしば | 3 | scaffolding | Keep windows locked while it is up.
  - 洗濯物 | せんたくもの | 2 | laundry | During outside work, you may be asked to dry it indoors.
  - 通行止(め)/交通規制 | つうこうどめ/こうつう きせい | 4 | road closure or restriction | You may need another route while it lasts.
  - 専有部/専有部分 | せんゆうぶ/せんゆう ぶぶん | 4 | inside your flat | The private part of the building. Work there needs you to give access.
  - 共用部/共用部分 | きょうようぶ/きょうよう ぶぶん | 3 | shared areas | Corridors, stairs and entrances. Personal things must not be left there.
  - 騒音 | そうおん | 4 | noise | Sound carries easily between flats, especially at night.
  - 苦情 | くじょう | 3 | complaint | Someone has raised a problem. A notice to all residents is not aimed at you alone.
  - 撤去 | てっきょ | 4 | removal | Things are taken away, sometimes at the owner's cost.
  - 駐輪場 | ちゅうりんじょう | 3 | bicycle parking | Bicycles often need a sticker to be left there.
  - 駐車場 | ちゅうしゃじょう | 1 | car park | Check whether it needs a contract or a fee.
  - 消防設備点検/消防用設備点検 | しょうぼう せつび てんけん/しょうぼうよう せつび てんけん | 5 | fire safety inspection | The law requires it regularly, and it often includes the alarms inside each flat.
  - 消防用設備/消防設備 | しょうぼうよう せつび/しょうぼう せつび | 4 | fire safety equipment | Alarms, extinguishers and escape ladders, which must be checked regularly by law.
  - 施工業者 | せこう ぎょうしゃ | 3 | contractor | The company that does the work.
  - 片側交互通行 | かたがわ こうご つうこう | 4 | single-lane traffic | Vehicles take turns to pass the works.
  - 迂回 | うかい | 4 | detour | You will need another route.
