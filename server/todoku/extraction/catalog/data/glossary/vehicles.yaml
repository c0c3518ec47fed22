# Cars, bicycles and driving licences.
# term | reading | importance and conditions | meaning | why it matters
categories: []
terms:
  - 軽自動車税 | けいじどうしゃぜい | 5 | light vehicle tax | A yearly city tax on small cars and motorbikes, charged to whoever owned one at the start of April.
  - 自動車税 | じどうしゃぜい | 5 | car tax | A yearly prefectural tax, charged to whoever owned the car at the start of April.
  - 種別割 | しゅべつわり | 3 | by type of vehicle | The yearly tax depends on the kind and size of the vehicle.
  - 自動車重量税/重量税 | じどうしゃ じゅうりょうぜい/じゅうりょうぜい | 3 | vehicle weight tax | A national tax that is collected at each vehicle inspection.
  - 車検/継続検査 | しゃけん/けいぞく けんさ | 4 | vehicle inspection | A vehicle may not be driven once this expires. Its tax must be paid for it to pass.
  - 車検証/自動車検査証 | しゃけんしょう/じどうしゃ けんさしょう | 3 | vehicle registration certificate | It must be kept in the vehicle.
  - 車両番号/標識番号 | しゃりょう ばんごう/ひょうしき ばんごう | 3 | number plate | Shows which vehicle is meant. Check that it is yours.
  - 原動機付自転車/原付 | げんどうきつき じてんしゃ/げんつき | 3 | moped | It is registered and taxed at city hall.
  - 廃車/抹消登録 | はいしゃ/まっしょう とうろく | 3 | deregistering a vehicle | Tax keeps being charged until this is done, even if the vehicle is gone.
  - 名義変更 | めいぎ へんこう | 3 | change of owner | Bills keep going to the old owner until this is recorded.
  - 自賠責保険/自賠責 | じばいせき ほけん/じばいせき | 4 | compulsory vehicle insurance | Driving without it is an offence. It covers only injury to other people.
  - 自動車保険/任意保険 | じどうしゃ ほけん/にんい ほけん | 4 | optional car insurance | Covers what the compulsory insurance does not, such as damage to property.
  - 等級 | とうきゅう | 2 | grade | A level that decides a premium or benefit.
  - 運転免許証/運転免許/免許証 | うんてん めんきょしょう/うんてん めんきょ/めんきょしょう | 2 | driving licence | Also accepted as photo ID. You may not drive once it has expired.
  - 更新連絡書 | こうしん れんらくしょ | 5 | licence renewal notice | Says when and where to renew. Take it with your licence and residence card.
  - 講習区分/更新時講習 | こうしゅう くぶん/こうしんじ こうしゅう | 4 | renewal class | Your driving record decides how long the class is and what it costs.
  - 優良運転者/優良 | ゆうりょう うんてんしゃ/ゆうりょう | 3 topic | driver with a clean record | Gets the shortest class and a gold licence.
  - 反則金 | はんそくきん | 5 | traffic fine | Paying in time closes a minor offence. Otherwise it can become a criminal case.
  - 放置違反金 | ほうち いはんきん | 5 | parking penalty | It is charged to the vehicle's registered user. If unpaid, it blocks the vehicle inspection.
  - 弁明通知書/弁明書 | べんめい つうちしょ/べんめいしょ | 4 | chance to explain | You can give your side in writing before the decision is made.
  - 仮納付 | かりのうふ | 4 | provisional payment | Paying at this early stage normally ends the matter.
  - 違反点数/累積点数 | いはん てんすう/るいせき てんすう | 4 | penalty points | Too many lead to a suspended licence.
  - 免許停止 | めんきょ ていし | 5 | licence suspension | Driving during it counts as driving without a licence.
  - 放置自転車 | ほうち じてんしゃ | 5 | illegally parked bicycle | Such bicycles are taken away, and disposed of if nobody collects them.
  - 保管所/保管場所 | ほかんじょ/ほかん ばしょ | 3 | where it is kept | Check the opening hours before you go.
  - 撤去保管料/撤去費用/保管料 | てっきょ ほかんりょう/てっきょ ひよう/ほかんりょう | 4 | removal or storage fee | It is usually charged when the item is collected.
  - 防犯登録 | ぼうはん とうろく | 3 | bicycle registration | Links a bicycle to its owner in police records.
  - 車検満了日 | しゃけん まんりょうび | 4 | day the inspection expires | The vehicle may not be driven after this day without a new inspection.
  - 法定費用 | ほうてい ひよう | 3 | costs set by law | Taxes and compulsory insurance, on top of the company's own charge.
  - 車台番号 | しゃだい ばんごう | 2 | chassis number | Compare it with your vehicle's papers.
  - 納付命令 | のうふ めいれい | 5 | payment order | An official order, which can be enforced.
  - 車検拒否 | しゃけん きょひ | 4 | refusal of the vehicle inspection | An unsettled penalty can block your next inspection.
  - 初回更新者 | しょかい こうしんしゃ | 4 | first-time renewer | The lecture class for a first licence renewal.
  - 違反運転者 | いはん うんてんしゃ | 4 | driver with offences | The lecture class for drivers with recent offences.
