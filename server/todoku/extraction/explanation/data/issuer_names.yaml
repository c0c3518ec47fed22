# Left out of the English name, like "Ltd".
legal_forms:
  株式会社: joint-stock company
  有限会社: limited company
  合同会社: limited liability company
  合資会社: limited partnership
  合名会社: general partnership
  相互会社: mutual company
  (株): joint-stock company
  (有): limited company
  (同): limited liability company
  一般社団法人: incorporated association
  一般財団法人: incorporated foundation
  公益社団法人: public interest association
  公益財団法人: public interest foundation
  社会福祉法人: social welfare corporation
  特定非営利活動法人: nonprofit corporation
  NPO法人: nonprofit corporation
  独立行政法人: administrative agency
  地方独立行政法人: local administrative agency
  国立大学法人: national university corporation
  公立大学法人: public university corporation
  学校法人: school corporation
  医療法人: medical corporation
  医療法人社団: medical association
  医療法人財団: medical foundation
  社会医療法人: social medical corporation
  弁護士法人: law corporation
  司法書士法人: judicial scrivener corporation
  税理士法人: tax accountant corporation
  行政書士法人: administrative scrivener corporation
  宗教法人: religious corporation
  国税資金支払命令官: title of the official who orders a tax refund

# Names whose established English form does not follow from their parts.
organizations:
  # National and metropolitan bodies
  日本年金機構: Japan Pension Service
  全国健康保険協会: Japan Health Insurance Association
  協会けんぽ: Japan Health Insurance Association
  出入国在留管理庁: Immigration Services Agency
  国税庁: National Tax Agency
  法務省: Ministry of Justice
  総務省: Ministry of Internal Affairs and Communications
  厚生労働省: Ministry of Health, Labour and Welfare
  財務省: Ministry of Finance
  外務省: Ministry of Foreign Affairs
  文部科学省: Ministry of Education
  国土交通省: Ministry of Land, Infrastructure, Transport and Tourism
  経済産業省: Ministry of Economy, Trade and Industry
  環境省: Ministry of the Environment
  内閣府: Cabinet Office
  デジタル庁: Digital Agency
  こども家庭庁: Children and Families Agency
  消費者庁: Consumer Affairs Agency
  金融庁: Financial Services Agency
  警察庁: National Police Agency
  警視庁: Tokyo Metropolitan Police
  最高裁判所: Supreme Court of Japan
  国民生活センター: National Consumer Affairs Center
  地方公共団体情報システム機構: Japan Agency for Local Authority Information Systems
  日本学生支援機構: Japan Student Services Organization (JASSO)
  都市再生機構: Urban Renaissance Agency (UR)
  UR都市機構: Urban Renaissance Agency (UR)
  住宅金融支援機構: Japan Housing Finance Agency
  日本政策金融公庫: Japan Finance Corporation
  国民年金基金連合会: National Pension Fund Association
  日本司法支援センター: Japan Legal Support Center
  日本赤十字社: Japanese Red Cross Society
  日本放送協会: NHK
  東京都: Tokyo
  東京都庁: Tokyo Metropolitan Government
  北海道: Hokkaido
  # Energy
  東京電力: TEPCO
  東京電力エナジーパートナー: TEPCO Energy Partner
  東京電力パワーグリッド: TEPCO Power Grid
  中部電力ミライズ: Chubu Electric Power Miraiz
  中国電力: Chugoku Electric Power
  西部ガス: Saibu Gas
  ニチガス: Nichigas
  # Phone and internet
  ドコモ: Docomo
  NTT東日本: NTT East
  NTT西日本: NTT West
  東日本電信電話: NTT East
  西日本電信電話: NTT West
  ソフトバンク: SoftBank
  ワイモバイル: Y!mobile
  楽天: Rakuten
  ジェイコム: J:COM
  ビッグローブ: Biglobe
  ニフティ: Nifty
  ソニー: Sony
  パナソニック: Panasonic
  インターネットイニシアティブ: Internet Initiative Japan
  # Delivery
  日本郵便: Japan Post
  ヤマト運輸: Yamato Transport
  佐川急便: Sagawa Express
  日本通運: Nippon Express
  西濃運輸: Seino Transportation
  アマゾン: Amazon
  # Banks, cards and payments
  ゆうちょ銀行: Japan Post Bank
  三菱UFJ銀行: MUFG Bank
  三井住友: Sumitomo Mitsui
  りそな: Resona
  住信: Sumishin
  セブン: Seven
  イオン: Aeon
  クレディセゾン: Credit Saison
  セゾン: Saison
  ニコス: Nicos
  ジェーシービー: JCB
  オリエントコーポレーション: Orico
  オリコ: Orico
  エポス: Epos
  ジャックス: JACCS
  アプラス: Aplus
  ビューカード: Viewcard
  アコム: Acom
  アイフル: Aiful
  オリックス: Orix
  ネットプロテクションズ: Net Protections
  ペイディ: Paidy
  メルカリ: Mercari
  メルペイ: Merpay
  # Insurance
  かんぽ生命: Japan Post Insurance
  かんぽ生命保険: Japan Post Insurance
  日本生命: Nippon Life
  日本生命保険: Nippon Life Insurance
  第一生命: Dai-ichi Life
  東京海上日動: Tokio Marine & Nichido
  損保ジャパン: Sompo Japan
  損害保険ジャパン: Sompo Japan
  三井住友海上: Mitsui Sumitomo Insurance
  三井住友海上火災保険: Mitsui Sumitomo Insurance
  あいおいニッセイ同和: Aioi Nissay Dowa
  アフラック: Aflac
  # Housing
  大東建託: Daito Kentaku
  レオパレス: Leopalace
  大和リビング: Daiwa Living
  大和ハウス: Daiwa House
  積水: Sekisui
  エイブル: Able
  ミニミニ: Minimini
  ビレッジハウス: Village House
  全保連: Zenhoren
  グローバルトラストネットワークス: Global Trust Networks

# Common nouns in names. The longest match wins, and what matches nothing is romanized.
words:
  # Local government
  市: City
  区: Ward
  町: Town
  村: Village
  県: Prefecture
  府: Prefecture
  郡: District
  市長: City
  区長: Ward
  町長: Town
  村長: Village
  知事: Government
  市役所: City Hall
  区役所: Ward Office
  町役場: Town Hall
  村役場: Village Office
  県庁: Prefectural Office
  市立: Municipal
  区立: Municipal
  町立: Municipal
  村立: Municipal
  県立: Prefectural
  府立: Prefectural
  都立: Metropolitan
  東京都立: Tokyo Metropolitan
  教育委員会: Board of Education
  選挙管理委員会: Election Commission
  公安委員会: Public Safety Commission
  実行委員会: Organising Committee
  委員会: Committee
  水道局: Waterworks Bureau
  水道部: Waterworks Department
  水道企業団: Water Authority
  水道事業: Waterworks
  上下水道: Water and Sewerage
  上下水道局: Water and Sewerage Bureau
  下水道: Sewerage
  下水道局: Sewerage Bureau
  企業局: Public Utilities Bureau
  主税局: Bureau of Taxation
  市税事務所: City Tax Office
  県税事務所: Prefectural Tax Office
  府税事務所: Prefectural Tax Office
  都税事務所: Metropolitan Tax Office
  自動車税事務所: Vehicle Tax Office
  保健所: Public Health Centre
  福祉事務所: Welfare Office
  社会福祉協議会: Social Welfare Council
  地域包括支援センター: Community Support Centre
  消費生活センター: Consumer Advice Centre
  後期高齢者医療広域連合: Senior Health Insurance Authority
  公民館: Community Centre
  図書館: Library
  住宅供給公社: Housing Supply Corporation
  # Departments
  課: Division
  部: Department
  局: Bureau
  係: Section
  本部: Headquarters
  支部: Branch
  支店: Branch
  支局: Branch
  支所: Branch Office
  出張所: Branch Office
  営業所: Office
  事務所: Office
  事務局: Office
  税務: Tax
  納税: Tax Collection
  収納: Collection
  課税: Taxation
  市民税: Residence Tax
  市民: Citizens
  住民: Residents
  国民健康保険: National Health Insurance
  国保: National Health Insurance
  健康: Health
  保健: Health
  福祉: Welfare
  介護: Care
  年金: Pension
  子育て: Childcare
  支援: Support
  環境: Environment
  総務: General Affairs
  人事: Personnel
  相談: Advice
  防災: Fire and Safety
  運転免許: Driving Licence
  # Regional offices of the state
  税務署: Tax Office
  税務署長: Tax Office
  国税局: Regional Taxation Bureau
  税関: Customs
  出入国在留管理局: Regional Immigration Services Bureau
  入国管理局: Immigration Bureau
  年金事務所: Pension Office
  法務局: Legal Affairs Bureau
  労働局: Labour Bureau
  労働基準監督署: Labour Standards Office
  公共職業安定所: Public Employment Office
  ハローワーク: Hello Work
  簡易裁判所: Summary Court
  地方裁判所: District Court
  家庭裁判所: Family Court
  高等裁判所: High Court
  裁判所: Court
  検察庁: Public Prosecutors Office
  警察署: Police Station
  警察: Police
  消防署: Fire Station
  消防: Fire
  郵便局: Post Office
  大使館: Embassy
  総領事館: Consulate General
  # Schools and health care
  大学: University
  大学院: Graduate School
  短期大学: Junior College
  専門学校: College
  日本語学校: Japanese Language School
  日本語: Japanese Language
  外国語: Foreign Languages
  高等学校: High School
  高校: High School
  中学校: Junior High School
  小学校: Primary School
  学校: School
  学園: Academy
  学院: Academy
  幼稚園: Kindergarten
  保育園: Nursery
  保育所: Nursery
  こども園: Nursery
  工科: Technology
  医科: Medical
  奨学: Scholarship
  奨学会: Scholarship Foundation
  病院: Hospital
  市民病院: City Hospital
  医院: Clinic
  診療所: Clinic
  歯科: Dental
  内科: Internal Medicine
  小児科: Children's
  眼科: Eye
  整形外科: Orthopaedic
  薬局: Pharmacy
  医療: Medical
  記念: Memorial
  # Utilities, money and housing
  電力: Electric Power
  電気: Electric
  でんき: Electric
  電気保安協会: Electrical Safety Association
  ガス: Gas
  瓦斯: Gas
  都市ガス: City Gas
  水道: Water
  通信: Communications
  燃料: Fuel
  銀行: Bank
  信用金庫: Shinkin Bank
  信用組合: Credit Union
  労働金庫: Labour Bank
  信託: Trust
  証券: Securities
  信販: Credit
  債権: Debt
  債権回収: Debt Collection
  保険: Insurance
  生命: Life
  損害保険: General Insurance
  損保: Insurance
  少額短期保険: Insurance
  火災: Fire
  海上: Marine
  共済: Mutual Aid
  健康保険組合: Health Insurance Society
  保証: Guarantee
  賃貸: Rental
  家賃: Rent
  不動産: Real Estate
  地所: Estate
  住宅: Housing
  建物: Building
  建設: Construction
  工務店: Builders
  管理: Management
  管理組合: Owners' Association
  設備: Facilities
  # Other organizations
  広域: Regional
  広域連合: Regional Authority
  土木: Civil Engineering
  財務: Finance
  防犯: Crime Prevention
  交通安全: Road Safety
  健診: Health Check
  引越: Removals
  引越便: Removals
  通販: Mail Order
  都市開発: Urban Development
  自動車学校: Driving School
  精密機器: Precision Instruments
  労務: Labour
  自治会: Neighbourhood Association
  町内会: Neighbourhood Association
  町会: Neighbourhood Association
  協会: Association
  協議会: Council
  組合: Association
  協同組合: Co-operative
  生活協同組合: Co-op
  生協: Co-op
  農業: Agricultural
  連合会: Federation
  連盟: Federation
  財団: Foundation
  機構: Organisation
  公社: Public Corporation
  研究所: Institute
  商工会議所: Chamber of Commerce
  倶楽部: Club
  法律事務所: Law Office
  民事: Civil
  訴訟: Litigation
  通達: Notice
  告知: Notice
  運輸: Transport
  運送: Transport
  急便: Express
  鉄道: Railway
  自動車: Motor
  商事: Trading
  商会: Trading
  商店: Store
  工業: Industries
  産業: Industries
  製作所: Manufacturing
  機械: Machinery
  精機: Precision Machinery
  食品: Foods
  日本: Japan
  東日本: East Japan
  西日本: West Japan
  全国: National
  国際: International
  交流: Exchange
  総合: General
  情報: Information
  文化: Culture
  地区: District
  一丁目: 1-chome
  二丁目: 2-chome
  三丁目: 3-chome
  四丁目: 4-chome
  五丁目: 5-chome
  # Loanwords that the dictionary lacks, spells the American way or explains in other words
  センター: Centre
  サービス: Service
  カード: Card
  ネット: Net
  ネットワーク: Network
  ネットワークス: Networks
  インターネット: Internet
  モバイル: Mobile
  テレコム: Telecom
  エナジー: Energy
  ペイ: Pay
  ホーム: Home
  ホームズ: Homes
  リビング: Living
  ライフ: Life
  ハウジング: Housing
  マンション: Mansion
  ハイツ: Heights
  コーポ: Corpo
  コーポレーション: Corporation
  ビル: Building
  ビルサービス: Building Services
  パートナーズ: Partners
  ホールディングス: Holdings
  コミュニケーションズ: Communications
  フィナンシャル: Financial
  ロック: Lock
  ケーブル: Cable
  ケーブルネット: Cable Net
  ベイサイド: Bayside
  コート: Court
  リンク: Link
  オート: Auto
  パーツ: Parts
  テクノ: Techno
  レディース: Ladies
  リーフ: Leaf
  エア: Air
  サン: Sun
  コスモ: Cosmo
  スポーツ: Sports
  クラブ: Club
  コープ: Co-op
