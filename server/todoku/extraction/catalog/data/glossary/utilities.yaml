# Electricity, gas and water.
# term | reading | importance and conditions | meaning | why it matters
categories: [utility]
terms:
  - 検針票/ご使用量のお知らせ/使用水量のお知らせ | けんしんひょう/ごしようりょう の おしらせ/しよう すいりょう の おしらせ | 5 | meter reading slip | Shows what you used and what it costs. It normally cannot be used to pay.
  - 検針/検針日/次回検針日 | けんしん/けんしんび/じかい けんしんび | 3 | meter reading | The day of a reading is not a payment deadline.
  - 指示数/指針/今回指針/今回指示数 | しじすう/ししん/こんかい ししん/こんかい しじすう | 4 topic | meter figure | The number on your meter. Your usage is this reading minus the previous one.
  - 使用量/使用電力量 | しようりょう/しよう でんりょくりょう | 3 | amount used | How much you used in the period. It is a quantity, not a price.
  - 使用水量 | しよう すいりょう | 4 | water used | Measured in cubic metres. A sudden rise can mean a leak.
  - 使用期間/利用期間 | しよう きかん/りよう きかん | 2 | period of use | The days that are covered. The last one is not a payment deadline.
  - 使用場所/供給場所 | しよう ばしょ/きょうきゅう ばしょ | 1 | place of use | Check that this is your address, especially after a move.
  - 電気料金 | でんき りょうきん | 2 | electricity charge | Usually a fixed part plus a part for what you used.
  - ガス料金 | ガス りょうきん | 2 | gas charge | Usually a fixed part plus a part for what you used.
  - 水道料金/上下水道料金/上水道料金 | すいどう りょうきん/じょうげすいどう りょうきん/じょうすいどう りょうきん | 3 | water charge | Often billed every two months, together with the sewerage charge.
  - 下水道使用料 | げすいどう しようりょう | 4 | sewerage charge | The charge for waste water. It is based on the water that you used.
  - 基本料金/基本料/基本使用料 | きほん りょうきん/きほんりょう/きほん しようりょう | 3 | standing charge | A fixed charge that applies even if you use nothing.
  - 従量料金/電力量料金 | じゅうりょう りょうきん/でんりょくりょう りょうきん | 4 | usage charge | The part of the bill that depends on how much you used.
  - 従量電灯 | じゅうりょう でんとう | 2 | standard home tariff | The price per unit rises in steps as you use more.
  - 燃料費調整額/燃料費調整/燃料費等調整額/原料費調整額/原料費調整 | ねんりょうひ ちょうせいがく/ねんりょうひ ちょうせい/ねんりょうひとう ちょうせいがく/げんりょうひ ちょうせいがく/げんりょうひ ちょうせい | 4 | fuel cost adjustment | Follows fuel prices and can be plus or minus. It is already part of the total.
  - 再エネ賦課金/再エネ発電賦課金/再生可能エネルギー発電促進賦課金/再エネ促進賦課金 | さいエネ ふかきん/さいエネ はつでん ふかきん/さいせい かのう エネルギー はつでん そくしん ふかきん/さいエネ そくしん ふかきん | 4 | renewable energy levy | A national charge on each unit of electricity. It is already part of the total.
  - 託送料金 | たくそう りょうきん | 2 | network charge | The cost of the wires or pipes, already included in the price.
  - 契約種別/料金プラン | けいやく しゅべつ/りょうきん プラン | 2 | type of contract | The plan that decides your prices.
  - 契約電流/契約容量/契約アンペア | けいやく でんりゅう/けいやく ようりょう/けいやく アンペア | 2 | contracted capacity | How much power you can use at once. It sets the standing charge.
  - 供給地点特定番号 | きょうきゅう ちてん とくてい ばんごう | 2 | supply point number | Identifies your connection. You need it to change supplier.
  - 水栓番号/水道番号 | すいせん ばんごう/すいどう ばんごう | 3 | water connection number | Identifies your supply when you contact the water office.
  - 口径 | こうけい | 2 | pipe size | The width of your water connection, which sets the standing charge.
  - 供給停止/送電停止/供給停止予定日 | きょうきゅう ていし/そうでん ていし/きょうきゅう ていし よていび | 5 | supply cut-off | The electricity or gas is turned off. Bills that stay unpaid can lead to this.
  - 給水停止/停水/給水停止予告/給水停止予定日 | きゅうすい ていし/ていすい/きゅうすい ていし よこく/きゅうすい ていし よていび | 5 | water cut-off | The water is turned off. Bills that stay unpaid can lead to this.
  - 供給再開 | きょうきゅう さいかい | 3 | reconnection | Turning the supply back on. It can take time and may need you at home.
  - 早収料金/早収期限 | そうしゅう りょうきん/そうしゅう きげん | 4 | prompt payment terms | The lower price applies only when the bill is paid by the earlier date.
  - 遅収料金 | ちしゅう りょうきん | 4 | late payment price | The higher price that applies after the prompt payment date.
  - 開栓/使用開始 | かいせん/しよう かいし | 3 | start of service | Turning a service on. For gas, someone has to be at home.
  - 閉栓/使用中止 | へいせん/しよう ちゅうし | 3 topic | end of service | Tell the supplier before you move, or the charges continue.
  - 漏水 | ろうすい | 4 | water leak | If the meter turns while every tap is closed, water is leaking somewhere.
  - メーター交換/メーター取替 | メーター こうかん/メーター とりかえ | 4 | meter replacement | Meters are changed at set intervals by law, normally free of charge.
  - 定期保安点検/保安点検/法定点検/定期調査 | ていき ほあん てんけん/ほあん てんけん/ほうてい てんけん/ていき ちょうさ | 5 | routine safety inspection | A regular check that equipment is safe. Anyone who calls at your home should show ID.
  - ガス漏れ検査/ガス漏れ | ガスもれ けんさ/ガスもれ | 3 | gas leak (check) | If you ever smell gas, open the windows, use no flame or switch, and call the supplier.
  - 給排気設備 | きゅうはいき せつび | 3 | air supply and flue | A blocked flue on a gas appliance can cause carbon monoxide poisoning.
  - 給湯器/ガス機器 | きゅうとうき/ガス きき | 2 | water heater or gas appliance | Keep the space around it clear, so that it works safely and can be checked.
  - 警報器 | けいほうき | 2 | alarm | Warns of gas or smoke. It is sometimes rented from the supplier.
