# Home, life and accident insurance from private companies.
# term | reading | importance and conditions | meaning | why it matters
categories: []
terms:
  - 火災保険/家財保険/火災保険料 | かさい ほけん/かざい ほけん/かさい ほけんりょう | 4 | home insurance | Covers fire and other damage. Most rental contracts require it.
  - 地震保険 | じしん ほけん | 3 | earthquake insurance | Ordinary home insurance does not cover earthquakes without it.
  - 家財 | かざい | 4 | household contents | Your furniture, clothes and other belongings, as opposed to the building.
  - 借家人賠償責任/借家人賠償 | しゃっかにん ばいしょう せきにん/しゃっかにん ばいしょう | 4 | tenant's liability cover | Pays the landlord if you damage the home by accident, such as by fire.
  - 個人賠償責任/個人賠償 | こじん ばいしょう せきにん/こじん ばいしょう | 3 | personal liability cover | Pays if you accidentally hurt someone or damage their property.
  - 満期日/満期 | まんきび/まんき | 4 | end of the term | The day a policy or deposit runs out, unless it is renewed.
  - 保険期間 | ほけん きかん | 3 | period of cover | Only events between these dates are covered.
  - 保険金額/補償額/支払限度額 | ほけん きんがく/ほしょうがく/しはらい げんどがく | 3 | sum insured | The most that the insurer pays out. It is not what you pay.
  - 保険金 | ほけんきん | 3 | insurance payout | Money that the insurer pays after a claim.
  - 補償/補償内容 | ほしょう/ほしょう ないよう | 3 | cover | The losses that are paid for.
  - 免責金額 | めんせき きんがく | 4 | excess | The part of each claim that you bear yourself.
  - 解約返戻金 | かいやく へんれいきん | 4 | refund on cancelling | What the insurer pays back if a policy ends early.
  - 払込猶予期間 | はらいこみ ゆうよ きかん | 4 | grace period | Cover can end if the premium is still unpaid when this runs out.
  - 証明額/申告額 | しょうめいがく/しんこくがく | 3 | certified or declared amount | A figure for your tax paperwork. It is not a new charge.
  - 生命保険 | せいめい ほけん | 2 | life insurance | Its premiums can lower your tax if you declare them.
  - 保険証券 | ほけん しょうけん | 3 | policy document | The proof of your insurance and what it covers.
  - 証券番号 | しょうけん ばんごう | 3 | policy number | You need it to make a claim or a change.
  - 初回保険料 | しょかい ほけんりょう | 4 | first premium | The first charge for this period of cover.
  - 共済 | きょうさい | 3 | mutual insurance | Insurance that is run by a co-operative.
  - 掛(け)金 | かけきん | 4 | contribution | The regular sum that goes into a mutual insurance or savings plan.
  - 返戻金 | へんれいきん | 5 | money returned | Money that an insurer gives back, for example when a policy ends.
  - 割戻金 | わりもどしきん | 4 | member's rebate | A share of a mutual insurer's surplus.
  - 車両保険 | しゃりょう ほけん | 4 | own-vehicle cover | Cover for damage to your own car.
  - 人身傷害 | じんしん しょうがい | 3 | personal injury cover | Cover for injuries to you and your passengers.
  - 契約者貸付 | けいやくしゃ かしつけ | 4 | policy loan | Borrowing against the value of your policy.
  - 満期保険金 | まんき ほけんきん | 5 | maturity benefit | What the policy gives you at the end of its term.
  - 払込猶予 | はらいこみ ゆうよ | 5 | grace period | The policy can lapse if the premium has not arrived when this ends.
  - 未経過 | みけいか | 3 | unused period | The part of the cover that had not yet run.
  - 告知義務 | こくち ぎむ | 3 | duty to disclose | Wrong answers to an insurer can cancel the cover.
  - 後遺障害 | こうい しょうがい | 3 | lasting disability | An injury that remains after treatment ends.
  - 入院給付金 | にゅういん きゅうふきん | 3 | hospital benefit | Insurance money for a hospital stay, which you must claim.
  - 先進医療 | せんしん いりょう | 3 | advanced treatment | Its special costs are outside public health insurance.
  - 指定代理請求 | してい だいり せいきゅう | 3 | claim by a named person | Lets someone claim for you if you cannot.
