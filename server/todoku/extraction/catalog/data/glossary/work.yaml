# Employment, pay and unemployment benefit.
# term | reading | importance and conditions | meaning | why it matters
categories: []
terms:
  - 給与/給料/賃金 | きゅうよ/きゅうりょう/ちんぎん | 2 | salary | Pay from an employer.
  - 給与明細/給与明細書/給与支給明細書 | きゅうよ めいさい/きゅうよ めいさいしょ/きゅうよ しきゅう めいさいしょ | 4 | payslip | Shows your pay and what was deducted. Keep it as proof of income.
  - 基本給 | きほんきゅう | 3 | basic pay | Pay before overtime, allowances and deductions.
  - 総支給額/支給合計 | そうしきゅうがく/しきゅう ごうけい | 4 | gross pay | Everything earned, before tax and insurance are taken off.
  - 差引支給額/手取り | さしひき しきゅうがく/てどり | 4 | take-home pay | What you actually receive after deductions.
  - 控除合計 | こうじょ ごうけい | 3 | total deductions | The sum of everything that is taken off.
  - 賞与 | しょうよ | 2 | bonus | Extra pay, from which tax and insurance are also taken.
  - 時間外手当/残業手当/時間外労働 | じかんがい てあて/ざんぎょう てあて/じかんがい ろうどう | 3 | overtime | Work beyond the legal hours must be paid at a higher rate.
  - 通勤手当 | つうきん てあて | 3 | commuting allowance | Money for travel to work, normally free of income tax.
  - 天引き | てんびき | 3 | deducted from pay | Taken out before the money reaches you.
  - 社会保険/社会保険料 | しゃかい ほけん/しゃかい ほけんりょう | 3 | social insurance | Public health and pension cover, usually through a job.
  - 雇用保険/雇用保険料 | こよう ほけん/こよう ほけんりょう | 3 | employment insurance | Pays benefits if you lose your job or take parental leave.
  - 労災/労災保険 | ろうさい/ろうさい ほけん | 3 | work accident insurance | Covers injuries at work or on the way there, instead of health insurance.
  - 雇用契約書/労働条件通知書 | こよう けいやくしょ/ろうどう じょうけん つうちしょ | 4 | terms of employment | States your pay, hours and contract period. Immigration can ask for a copy.
  - 内定 | ないてい | 4 | provisional offer | A job or place is offered, and you usually have to confirm that you accept.
  - 試用期間 | しよう きかん | 3 | probation | The first period of a job, when the terms can differ.
  - 就業規則 | しゅうぎょう きそく | 2 | work rules | The employer's rules, which staff have a right to see.
  - 有給休暇/年次有給休暇 | ゆうきゅう きゅうか/ねんじ ゆうきゅう きゅうか | 3 | paid leave | Days off with pay. Unused days lapse after a time.
  - 育児休業/育児休業給付金 | いくじ きゅうぎょう/いくじ きゅうぎょう きゅうふきん | 4 | parental leave | Time off to care for a baby. Employment insurance can replace part of your pay.
  - 退職/離職 | たいしょく/りしょく | 2 | leaving a job | It changes how you pay health insurance, pension and residence tax.
  - 退職金 | たいしょくきん | 3 | leaving payment | A lump sum that some employers pay when you leave.
  - 退職証明書 | たいしょく しょうめいしょ | 4 | proof of leaving a job | Your former employer must issue it if you ask.
  - 解雇/雇止め/解雇予告 | かいこ/やといどめ/かいこ よこく | 4 | job ended by the employer | You can ask for the reason in writing. It affects your benefits.
  - 離職票 | りしょくひょう | 4 | separation notice | You need it to claim unemployment benefit, and it supports a pension exemption.
  - 離職理由 | りしょく りゆう | 4 | reason for leaving | It decides how soon and how long benefit is paid, so check that it is right.
  - 失業給付/基本手当 | しつぎょう きゅうふ/きほん てあて | 4 | unemployment benefit | Paid through the job centre while you look for work.
  - 失業認定日/失業認定 | しつぎょう にんていび/しつぎょう にんてい | 5 | job centre check-in | Benefit is not paid for the period if you miss this appointment.
  - 受給資格者証 | じゅきゅう しかくしゃしょう | 4 | benefit entitlement card | Proves that you qualify for the benefit.
  - ハローワーク/公共職業安定所 | ハローワーク/こうきょう しょくぎょう あんていじょ | 2 | public job centre | Handles job searches and unemployment benefit.
  - 勤務先/事業主 | きんむさき/じぎょうぬし | 2 | employer | The company or person that you work for.
  - 在職証明書 | ざいしょく しょうめいしょ | 4 | certificate of employment | Proves that you work there. Your employer issues it on request.
  - 認定日 | にんていび | 3 | date of assessment | The day on which an office confirms that you qualify.
  - 労使協定 | ろうし きょうてい | 3 | workplace agreement | An agreement between the employer and its workers' representative.
  - 請負 | うけおい | 3 | contract work | Work done as a contractor rather than as an employee.
