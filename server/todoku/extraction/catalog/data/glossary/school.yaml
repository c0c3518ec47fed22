# Primary and secondary school.
# term | reading | importance and conditions | meaning | why it matters
categories: []
terms:
  - 就学通知書/入学通知書 | しゅうがく つうちしょ/にゅうがく つうちしょ | 5 | school place notice | Names your child's school. It is usually handed in on the first day.
  - 就学時健康診断 | しゅうがくじ けんこう しんだん | 5 | pre-school health check | Held in the autumn before a child starts primary school.
  - 就学援助 | しゅうがく えんじょ | 4 | help with school costs | Families on a low income can apply for help with lunches, supplies and trips.
  - 就学支援金 | しゅうがく しえんきん | 4 | high school fee support | Public money towards tuition. It has to be applied for through the school.
  - 教育委員会 | きょういく いいんかい | 2 | board of education | The local office that runs public schools.
  - 給食費/学校給食費 | きゅうしょくひ/がっこう きゅうしょくひ | 5 | school lunch fee | The charge for meals at school. Families on a low income can apply for help.
  - 給食 | きゅうしょく | 2 | school lunch | On days without it, children need a packed lunch or come home early.
  - 弁当 | べんとう | 2 | packed lunch | A meal brought from home or bought ready-made.
  - 学校徴収金/学校納入金/学年費/諸費 | がっこう ちょうしゅうきん/がっこう のうにゅうきん/がくねんひ/しょひ | 4 | school and sundry charges | Costs such as materials and activities, which are separate from tuition.
  - 教材費 | きょうざいひ | 3 | materials fee | Covers workbooks and other things used in class.
  - 積立金 | つみたてきん | 4 | money saved in advance | Collected bit by bit to cover a large cost, such as a trip or repairs.
  - PTA会費 | ピーティーエー かいひ | 3 | parents' association fee | Funds the activities of the parent and teacher association.
  - 校外学習/遠足/社会科見学 | こうがい がくしゅう/えんそく/しゃかいか けんがく | 5 | school outing | A day of learning away from school. Times and things to bring differ from a normal day.
  - 修学旅行/宿泊学習/林間学校 | しゅうがく りょこう/しゅくはく がくしゅう/りんかん がっこう | 5 | overnight school trip | It usually needs a parent's consent and health details.
  - 参加同意書/参加承諾書/参加申込書 | さんか どういしょ/さんか しょうだくしょ/さんか もうしこみしょ | 5 | form to take part | The organiser needs it back before someone can take part.
  - 授業参観/学校公開 | じゅぎょう さんかん/がっこう こうかい | 4 | open class | Parents are invited to watch lessons.
  - 保護者会/懇談会 | ほごしゃかい/こんだんかい | 4 | parents' or group meeting | A meeting where plans are explained and you can ask questions.
  - 個人面談/三者面談/個別面談 | こじん めんだん/さんしゃ めんだん/こべつ めんだん | 4 | individual meeting | A short private talk at a set time. Ask in advance if you need an interpreter.
  - 家庭訪問 | かてい ほうもん | 4 | home visit | A teacher or nurse calls briefly at your home.
  - 担任 | たんにん | 3 | class teacher | Your first contact at school. Forms usually go back to this teacher.
  - 連絡帳 | れんらくちょう | 3 | contact notebook | The book that carries messages between home and the teacher.
  - 運動会 | うんどうかい | 4 | sports day | Families usually come to watch. If it is at a weekend, a weekday is often taken off.
  - 入学式/卒業式 | にゅうがくしき/そつぎょうしき | 3 | entrance or graduation ceremony | A formal event that parents usually attend.
  - 始業式/終業式 | しぎょうしき/しゅうぎょうしき | 3 | first or last day of term | School often ends early that day.
  - 振替休業日/振替休日 | ふりかえ きゅうぎょうび/ふりかえ きゅうじつ | 3 | substitute day off | A weekday off in place of a weekend event or holiday.
  - 学級閉鎖/臨時休校 | がっきゅう へいさ/りんじ きゅうこう | 5 | class or school closure | Children stay at home on these days, even if they are well.
  - 出席停止 | しゅっせき ていし | 4 | required to stay home | Applies to certain infections. The days do not count as absence.
  - 登校/下校 | とうこう/げこう | 2 | going to or from school | Times printed with this say when children arrive or leave.
  - 集合/集合場所/集合時間 | しゅうごう/しゅうごう ばしょ/しゅうごう じかん | 2 | meeting up | Where and when everyone gathers before the start.
  - 上履き | うわばき | 3 | indoor shoes | Outdoor shoes are not worn inside. Visitors bring slippers.
  - 雨天/雨天中止/雨天決行/雨天順延 | うてん/うてん ちゅうし/うてん けっこう/うてん じゅんえん | 3 | if it rains | Look for 中止 (cancelled), 決行 (goes ahead) or 順延 (postponed).
