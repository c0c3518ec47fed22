# Phone, internet and NHK.
# term | reading | importance and conditions | meaning | why it matters
categories: [utility]
terms:
  - 分割支払金/端末代金/機種代金/端末分割金 | ぶんかつ しはらいきん/たんまつ だいきん/きしゅ だいきん/たんまつ ぶんかつきん | 4 | payment for a device or purchase | Any instalments that remain are still owed if you cancel the service.
  - ユニバーサルサービス料 | ユニバーサル サービスりょう | 3 | universal service fee | A tiny charge on every phone number that supports nationwide phone service.
  - 電話リレーサービス料 | でんわ リレー サービスりょう | 2 | phone relay fee | A tiny charge that funds calls for people who are deaf.
  - オプション | オプション | 2 | optional extra | An added service. It usually keeps being charged until you cancel it.
  - キャリア決済 | キャリア けっさい | 3 | purchases on your phone bill | Apps and shopping that are charged together with your phone service.
  - 利用停止/回線停止 | りよう ていし/かいせん ていし | 4 | suspension of service | While suspended, the service or card cannot be used, though charges can continue.
  - 強制解約 | きょうせい かいやく | 5 | contract ended by the company | The debt remains, and new contracts can be harder to get.
  - 工事費/工事費分割/工事費残債 | こうじひ/こうじひ ぶんかつ/こうじひ ざんさい | 4 | installation or work cost | If it is spread over months, the rest usually falls due when you cancel.
  - 契約更新期間/更新月/更新期間 | けいやく こうしん きかん/こうしんづき/こうしん きかん | 4 | renewal period | The time for renewing. For a service contract, it is when you can leave without a fee.
  - プロバイダ | プロバイダ | 2 | internet provider | It can be billed separately from the line itself.
  - 光回線 | ひかり かいせん | 3 | fibre line | The fixed internet connection to your home.
  - 放送受信料/受信料 | ほうそう じゅしんりょう/じゅしんりょう | 5 | NHK licence fee | The fee for the public broadcaster. It applies whether or not you watch NHK.
  - 放送受信契約/受信契約/放送受信契約書 | ほうそう じゅしん けいやく/じゅしん けいやく/ほうそう じゅしん けいやくしょ | 5 | NHK contract | The law requires one if your household has a television or uses NHK's online service.
  - 受信機/受信設備 | じゅしんき/じゅしん せつび | 4 topic | television receiver | Any device that can receive broadcasts, including some phones and car systems.
  - 地上契約 | ちじょう けいやく | 4 | terrestrial contract | The cheaper NHK contract, for homes that cannot receive satellite channels.
  - 衛星契約 | えいせい けいやく | 4 | satellite contract | The dearer NHK contract, for homes that can receive satellite channels.
  - 割増金 | わりましきん | 4 | surcharge | An extra sum that can be claimed when the rules of a contract are not followed.
  - 通話料 | つうわりょう | 3 | call charge | The cost of phone calls.
  - 通信料/データ通信料 | つうしんりょう/データ つうしんりょう | 2 | data charge | The cost of using the network.
  - 開通 | かいつう | 3 | line activation | When the service starts working.
  - 回線使用料 | かいせん しようりょう | 3 | line rental | The fixed charge for the line.
  - 撤去工事 | てっきょ こうじ | 4 | removal work | Taking out a line or equipment.
  - 未返却 | みへんきゃく | 4 | not returned | Something that was lent has not come back.
  - 端末残債 | たんまつ ざんさい | 4 | handset balance | What is left of the price of your device.
