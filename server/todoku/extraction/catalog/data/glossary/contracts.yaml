# Subscriptions, shopping and adverts.
# term | reading | importance and conditions | meaning | why it matters
categories: []
terms:
  - 契約/契約書 | けいやく/けいやくしょ | 1 | contract | A binding agreement. Keep your copy.
  - 契約者 | けいやくしゃ | 2 | contract holder | The person responsible for the contract. Usually only they can change it.
  - 契約期間 | けいやく きかん | 3 | contract period | How long the agreement runs before it ends or is renewed.
  - 契約満了日/契約満了/期間満了/満了日 | けいやく まんりょうび/けいやく まんりょう/きかん まんりょう/まんりょうび | 4 | end of the term | When the current period runs out. Any renewal or notice is usually due before then.
  - 契約更新 | けいやく こうしん | 4 | contract renewal | Continuing for another term. The price or conditions can change.
  - 自動更新/自動継続 | じどう こうしん/じどう けいぞく | 4 | automatic renewal | Where this applies, the contract continues unless you cancel in time.
  - 解約/退会 | かいやく/たいかい | 3 | cancelling | Ending a contract or membership. Simply not using it does not stop the charges.
  - 解除/契約解除 | かいじょ/けいやく かいじょ | 4 | termination | Ending a contract or arrangement. Money that is already owed stays owed.
  - 解約金/違約金/契約解除料/解約手数料 | かいやくきん/いやくきん/けいやく かいじょりょう/かいやく てすうりょう | 4 | cancellation fee | It can be charged if you end a contract early or break its terms.
  - 最低利用期間 | さいてい りよう きかん | 4 | minimum term | Leaving before it ends usually costs a fee.
  - 初期費用/入会金 | しょき ひよう/にゅうかいきん | 4 | upfront cost | A one-off charge at the start, separate from the regular price.
  - 料金改定/価格改定/値上げ/改定 | りょうきん かいてい/かかく かいてい/ねあげ/かいてい | 4 | change of price or terms | The new terms normally apply automatically from the stated date.
  - 規約/約款/利用規約 | きやく/やっかん/りよう きやく | 2 | terms and conditions | The standard rules of a contract.
  - キャンペーン | キャンペーン | 3 | promotion | A sales offer. Its closing date is not something that you have to meet.
  - 割引/値引(き) | わりびき/ねびき | 2 | discount | An amount taken off the price. It may last for a limited time.
  - 特典 | とくてん | 2 | special offer | A reward that usually comes with conditions.
  - 後払い | あとばらい | 5 | buy now, pay later | The bill comes after the goods, often from a payment company and not the shop.
  - 購入店/利用店/利用店名/加盟店 | こうにゅうてん/りようてん/りようてんめい/かめいてん | 3 | shop | Where a purchase is made. On a bill, check that you recognise the name.
  - 注文番号 | ちゅうもん ばんごう | 2 | order number | Compare it with your order confirmation.
  - 定期購入 | ていき こうにゅう | 4 | subscription order | Goods keep coming, and being billed, until you cancel.
  - 送料 | そうりょう | 1 | delivery charge | The cost of sending the goods.
  - クーリングオフ/クーリング・オフ | クーリング オフ | 4 | cooling-off | The right to cancel some sales, such as doorstep ones, within a short period.
  - リコール | リコール | 5 | product recall | The maker repairs or replaces a faulty product free of charge.
  - 保証書 | ほしょうしょ | 2 | written guarantee | Keep it, as you need it to make a claim.
  - 保証期間 | ほしょう きかん | 2 | guarantee period | The guarantee applies only between these dates.
  - 返品 | へんぴん | 3 | returning goods | There is usually a short time limit for it.
  - 数量 | すうりょう | 1 | quantity | How many of each item are counted.
  - 不具合 | ふぐあい | 3 | fault | Something that does not work as it should.
  - 年会費/月会費 | ねんかいひ/つきかいひ | 4 | membership fee | It is charged for each period for as long as you are a member.
  - 会費 | かいひ | 4 | fee for members or guests | What it costs to belong to a group or to attend a gathering.
  - 休会 | きゅうかい | 3 | pausing a membership | It usually has to be requested by a set day of the month before.
  - ポイント失効/失効予定 | ポイント しっこう/しっこう よてい | 2 | due to expire | Points or rights that are not used in time are lost.
  - レンタル料/リース料 | レンタルりょう/リースりょう | 3 | rental charge | The equipment stays the company's and has to be returned.
  - サービス終了/提供終了 | サービス しゅうりょう/ていきょう しゅうりょう | 5 | end of a service | Check whether you need to switch to something else before then.
  - キャッシュバック | きゃっしゅばっく | 4 | cashback | Check when it comes and what you must do to claim it.
