# Child benefits, nurseries and children's health.
# term | reading | importance and conditions | meaning | why it matters
categories: [city_hall]
terms:
  - 児童手当 | じどう てあて | 5 | child allowance | A benefit for people raising children. It has to be applied for again after moving city.
  - 児童扶養手当 | じどう ふよう てあて | 5 | single-parent allowance | An income-tested benefit that is separate from the ordinary child allowance.
  - 現況届 | げんきょうとどけ | 5 | yearly status report | Confirms that you still qualify. A benefit or place can be stopped until it is returned.
  - 差(し)止(め)/支給停止 | さしとめ/しきゅう ていし | 4 | payments put on hold | While this applies, the benefit is not paid.
  - 認定請求書 | にんてい せいきゅうしょ | 4 | benefit application | The form that starts a benefit. Months before you apply are usually not paid.
  - 認定通知書 | にんてい つうちしょ | 4 | notice of approval | Confirms that you qualify. Keep it as proof.
  - 額改定 | がく かいてい | 4 | change of amount | The benefit changes, for example after a birth or a child's birthday.
  - 消滅 | しょうめつ | 3 | ending of a right | The right or benefit stops existing.
  - 別居監護申立書 | べっきょ かんご もうしたてしょ | 4 | statement for a child living apart | Needed only if you support a child who lives at another address.
  - 監護 | かんご | 3 | care of a child | Looking after a child as the responsible adult.
  - 生計 | せいけい | 2 | household budget | Offices ask who supports whom, even when people live apart.
  - 保護者 | ほごしゃ | 3 | parent or guardian | The adult responsible for the child. On a form, this box is for the adult's name.
  - 児童/園児 | じどう/えんじ | 1 | child | On a form, this box is for the child's details.
  - ひとり親 | ひとりおや | 2 | single parent | Single parents can qualify for extra benefits and tax relief.
  - 子ども医療費/乳幼児医療費/こども医療費 | こども いりょうひ/にゅうようじ いりょうひ/こども いりょうひ | 4 | children's medical subsidy | The city pays all or most of a child's share of medical bills.
  - 医療証 | いりょうしょう | 4 | medical subsidy card | Show it with proof of health insurance to pay less at clinics.
  - 保育料 | ほいくりょう | 5 | childcare fee | At licensed nurseries it depends on the parents' residence tax and the child's age.
  - 利用者負担額/利用者負担 | りようしゃ ふたんがく/りようしゃ ふたん | 4 | user's share of the fee | The part of the cost of care that falls on your household.
  - 階層区分/階層 | かいそう くぶん/かいそう | 4 | fee band | The income band that decides your fee.
  - 保育所/保育園/認定こども園 | ほいくしょ/ほいくえん/にんてい こどもえん | 2 | nursery | Day care for children below school age. Places are usually allocated by the city.
  - 幼稚園 | ようちえん | 2 | kindergarten | Early education from about the age of three.
  - 保育標準時間/保育短時間/保育必要量 | ほいく ひょうじゅん じかん/ほいく たんじかん/ほいく ひつようりょう | 3 | approved hours of care | How long your child can stay each day. Extra time is charged separately.
  - 延長保育/預かり保育 | えんちょう ほいく/あずかり ほいく | 3 | extended childcare | Care outside the normal hours, usually for an extra fee.
  - 副食費 | ふくしょくひ | 3 | nursery meal fee | Covers side dishes and snacks. It can be charged even when the care is free.
  - 支給認定/給付認定 | しきゅう にんてい/きゅうふ にんてい | 3 | approval for a service | The city's decision on which care or support you can use.
  - 利用調整 | りよう ちょうせい | 4 | allocation of nursery places | The city ranks applications by need when places are short.
  - 入所保留/保留通知書 | にゅうしょ ほりゅう/ほりゅう つうちしょ | 5 | no place yet | The application is on a waiting list. The notice can be needed to extend parental leave.
  - 入園/入所 | にゅうえん/にゅうしょ | 3 | admission | Starting at a nursery, kindergarten or care facility.
  - 就労証明書 | しゅうろう しょうめいしょ | 4 | proof of work | Your employer fills it in, so ask early. It shows that you need childcare.
  - 学童保育/放課後児童クラブ/学童クラブ | がくどう ほいく/ほうかご じどう クラブ/がくどう クラブ | 4 | after-school club | Care for schoolchildren whose parents work. It needs its own application.
  - 母子健康手帳/母子手帳 | ぼし けんこう てちょう/ぼし てちょう | 4 | mother and child health book | The record of a child's check-ups and vaccinations. Take it to each one.
  - 乳幼児健診/乳幼児健康診査 | にゅうようじ けんしん/にゅうようじ けんこう しんさ | 5 | child health check | The city's check of growth and development at set ages.
  - 妊婦健診/妊婦健康診査 | にんぷ けんしん/にんぷ けんこう しんさ | 4 | pregnancy check-up | The city's vouchers cover much of the cost.
  - 保育の必要性 | ほいく の ひつようせい | 3 | need for childcare | The reason, such as work or study, that qualifies you for a nursery place.
