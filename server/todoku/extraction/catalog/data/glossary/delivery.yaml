# Post, parcels and customs.
# term | reading | importance and conditions | meaning | why it matters
categories: []
terms:
  - 不在連絡票/不在票/不在通知/不在等連絡票 | ふざい れんらくひょう/ふざいひょう/ふざい つうち/ふざいとう れんらくひょう | 5 | “we missed you” slip | Left when nobody was at home. You normally have to ask for another delivery or visit.
  - 再配達 | さいはいたつ | 4 | redelivery | You choose a new day and time, online or by phone.
  - 保管期限/保管期間 | ほかん きげん/ほかん きかん | 4 | how long it is kept | After this, the item is sent back or disposed of.
  - お知らせ番号/追跡番号/伝票番号/送り状番号 | おしらせ ばんごう/ついせき ばんごう/でんぴょう ばんごう/おくりじょう ばんごう | 4 topic | tracking number | You enter it to book redelivery or to see where the item is.
  - 書留/簡易書留/一般書留 | かきとめ/かんい かきとめ/いっぱん かきとめ | 4 | registered post | It is tracked and handed over in person. Cards and official papers often come this way.
  - 現金書留 | げんきん かきとめ | 2 | registered cash post | The only permitted way to send cash by post.
  - 本人限定受取 | ほんにん げんてい うけとり | 4 | addressee only | Only you can receive it, with photo ID that matches the name and address.
  - 特定記録 | とくてい きろく | 2 | recorded post | It is tracked, but left in the letterbox without a signature.
  - 転送不要 | てんそう ふよう | 3 | do not forward | It goes back to the sender if you have moved.
  - 転送 | てんそう | 2 | forwarding | Sending something on to another address.
  - 差出人 | さしだしにん | 3 | sender | Who sent the item.
  - 受取人 | うけとりにん | 2 | recipient | The person who is to receive the item or money.
  - 代金引換/代引(き) | だいきん ひきかえ/だいびき | 3 | cash on delivery | The price is paid to the carrier. You can refuse something that you did not order.
  - 着払(い) | ちゃくばらい | 3 | postage paid by the receiver | The delivery charge is collected on arrival.
  - ゆうパック/宅配便 | ゆうパック/たくはいびん | 2 | parcel service | A tracked parcel, normally handed over at the door.
  - 宅配ボックス | たくはい ボックス | 3 | parcel locker | A locker at your building. The carrier's slip gives its number and code.
  - 国際郵便 | こくさい ゆうびん | 2 | international post | Customs charges can be due on items from abroad.
  - 税関 | ぜいかん | 3 | customs | Checks items that come from abroad and can hold them until you answer.
  - 関税 | かんぜい | 4 | customs duty | Tax on goods from abroad. They are released once it is paid.
  - 通関/通関手続(き)/通関料 | つうかん/つうかん てつづき/つうかんりょう | 4 | customs clearance | The check before an item may enter Japan. Proof of its price can be needed.
  - 冷蔵 | れいぞう | 1 | chilled | Needs to be kept cold, so a carrier holds it for only a short time.
  - 冷凍 | れいとう | 1 | frozen | Needs to be kept frozen, so a carrier holds it for only a short time.
  - 料金不足 | りょうきん ぶそく | 4 | not enough postage | The missing postage is collected or the item is returned.
  - 配達証明 | はいたつ しょうめい | 4 | proof of delivery | The sender gets a record of the day that you received it.
  - 輸入消費税 | ゆにゅう しょうひぜい | 4 | import consumption tax | Consumption tax on goods from abroad.
  - 住所不明 | じゅうしょ ふめい | 4 | address unclear | The carrier could not find or confirm the address.
  - 返送料 | へんそうりょう | 3 | return postage | The cost of sending something back.
  - 個人使用 | こじん しよう | 3 | personal use | Customs treats goods for yourself differently from goods for sale.
  - 仕入書 | しいれしょ | 3 | commercial invoice | The seller's list of the goods and their prices.
