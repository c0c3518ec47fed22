# Universities, colleges and student loans.
# term | reading | importance and conditions | meaning | why it matters
categories: []
terms:
  - 学納金/学費/学生納付金/納付金 | がくのうきん/がくひ/がくせい のうふきん/のうふきん | 4 | fees | The total of the separate charges, such as tuition and facilities.
  - 授業料 | じゅぎょうりょう | 4 | tuition | The charge for teaching. Ask the school early if you need more time or a reduction.
  - 入学金 | にゅうがくきん | 4 | admission fee | A one-off fee that secures a place. It is rarely refunded.
  - 施設設備費/施設費/教育充実費 | しせつ せつびひ/しせつひ/きょういく じゅうじつひ | 3 | facilities fee | A charge for buildings and equipment, on top of the main fee.
  - 実習費 | じっしゅうひ | 3 | practical course fee | Covers laboratory or hands-on classes.
  - 検定料/受験料 | けんていりょう/じゅけんりょう | 4 | exam fee | An entry usually counts only once this is paid.
  - 受験票 | じゅけんひょう | 5 | exam admission card | You need it to enter the exam room. Check whether a photo must be attached.
  - 合格通知書/合格 | ごうかく つうちしょ/ごうかく | 4 | pass | Success in an exam. An offer of a place can lapse if enrolment is not completed in time.
  - 入学手続(き) | にゅうがく てつづき | 4 | enrolment procedure | A place can be lost if the papers and fees are late.
  - 前期 | ぜんき | 4 topic | first semester | The first half of the academic year, usually from April.
  - 後期 | こうき | 4 topic | second semester | The second half of the academic year, usually from autumn.
  - 延納/延納願 | えんのう/えんのうねがい | 4 | paying later by agreement | More time to pay, which has to be requested before the due date.
  - 分納願 | ぶんのうねがい | 4 | request to pay in parts | It has to be handed in before the due date.
  - 除籍 | じょせき | 5 topic | removal from the school | It can follow unpaid fees, and it puts a student visa at risk.
  - 退学 | たいがく | 4 | leaving school | A student visa depends on studying, and immigration has to be told.
  - 休学 | きゅうがく | 3 | leave of absence | A break from study. Ask first how it affects a student visa.
  - 奨学金 | しょうがくきん | 4 | scholarship or student loan | The same word covers grants and loans, so check whether it has to be repaid.
  - 奨学生 | しょうがくせい | 3 | scholarship holder | A student who receives a grant or student loan.
  - 給付型/給付奨学金/返還不要/返済不要 | きゅうふがた/きゅうふ しょうがくきん/へんかん ふよう/へんさい ふよう | 4 | not to be repaid | This money is a grant, not a loan.
  - 貸与 | たいよ | 3 | on loan | Money or equipment that has to be given back.
  - 返還期限猶予/減額返還 | へんかん きげん ゆうよ/げんがく へんかん | 4 | easier loan repayment | On a low income, you can apply to pause or reduce student loan repayments.
  - 在学証明書 | ざいがく しょうめいしょ | 4 | certificate of enrolment | Proves that you are a student now. Your school's office issues it.
  - 成績証明書 | せいせき しょうめいしょ | 4 | transcript | The school's official record of your grades.
  - 卒業証明書/卒業見込証明書 | そつぎょう しょうめいしょ/そつぎょう みこみ しょうめいしょ | 4 | graduation certificate | The school's proof that you have finished, or are expected to finish, your course.
  - 推薦書/推薦状 | すいせんしょ/すいせんじょう | 4 | letter of recommendation | Someone else has to write it, so ask early.
  - 出席率 | しゅっせきりつ | 4 | attendance rate | Immigration looks at it when a student visa is renewed.
  - 学籍番号/学生番号 | がくせき ばんごう/がくせい ばんごう | 3 | student number | The school uses it to match forms and payments to you.
  - 学生証 | がくせいしょう | 3 | student card | Your proof of being a student. A copy should show both sides.
  - 履修登録 | りしゅう とうろく | 4 | course registration | You get no credit for a class that you did not register for in time.
  - 留学生/私費外国人留学生 | りゅうがくせい/しひ がいこくじん りゅうがくせい | 2 | international student | Usually means someone on a student visa.
  - 選考 | せんこう | 3 | selection | Applicants are assessed, so applying does not guarantee success.
  - 面接 | めんせつ | 3 | interview | Ask in advance which language it is held in.
  - 応募資格/申請資格 | おうぼ しかく/しんせい しかく | 4 | who can apply | Check these conditions before you prepare any papers.
  - 在籍確認 | ざいせき かくにん | 4 | enrolment check | A check that you are still studying or working there.
  - 願書 | がんしょ | 4 | application form | The form for applying to a school or exam.
  - リレー口座 | りれー こうざ | 4 | loan repayment account | The account from which a student loan is repaid.
