# Courts, debt collection and consumer protection.
# term | reading | importance and conditions | meaning | why it matters
categories: []
terms:
  - 裁判所/簡易裁判所/地方裁判所/家庭裁判所 | さいばんしょ/かんい さいばんしょ/ちほう さいばんしょ/かてい さいばんしょ | 3 | court | To check a letter that names a court, look up the court's number yourself.
  - 特別送達 | とくべつ そうたつ | 4 | court delivery | The way courts send papers. Time limits run from delivery, and refusing it does not help.
  - 送達 | そうたつ | 3 | formal delivery | Legal time limits are counted from the day that papers are delivered.
  - 支払督促 | しはらい とくそく | 5 | court payment order | Issued without hearing your side. Unless you object within two weeks, it can be enforced.
  - 督促異議/督促異議申立書/異議申立(て)/異議申立書 | とくそく いぎ/とくそく いぎ もうしたてしょ/いぎ もうしたて/いぎ もうしたてしょ | 5 | objection | The way to say formally that you disagree. It must arrive within the time limit.
  - 仮執行宣言/仮執行の宣言/仮執行 | かりしっこう せんげん/かりしっこう の せんげん/かりしっこう | 5 | permission to enforce | Lets the claimant seize pay or savings before the case is final.
  - 訴状 | そじょう | 5 | statement of claim | Starts a lawsuit. If a real one gets no answer, the claimant can win by default.
  - 答弁書 | とうべんしょ | 5 | written defence | Your answer to a lawsuit. Without it, the court can accept the other side's claim.
  - 口頭弁論/口頭弁論期日 | こうとう べんろん/こうとう べんろん きじつ | 5 | court hearing | If you neither attend nor answer in writing, you can lose the case.
  - 呼出状 | よびだしじょう | 5 | summons | Tells you when and where to appear. Contact the sender early if you cannot go.
  - 事件番号 | じけん ばんごう | 3 | case number | A court uses it to find the file.
  - 原告 | げんこく | 3 | claimant | The side that brings a lawsuit.
  - 被告 | ひこく | 2 | defendant | The side that is sued. In a civil case it does not imply a crime.
  - 判決 | はんけつ | 3 | judgment | A court's decision, which can be enforced.
  - 和解 | わかい | 3 | settlement | An agreement that ends a dispute, often with payment in parts.
  - 調停 | ちょうてい | 4 | mediation | Talks at a court, aimed at reaching an agreement.
  - 訴訟/民事訴訟/少額訴訟 | そしょう/みんじ そしょう/しょうがく そしょう | 3 | lawsuit | A dispute that is taken to court.
  - 法的措置/法的手続(き)/法的手段 | ほうてき そち/ほうてき てつづき/ほうてき しゅだん | 4 | legal action | Going to court over a claim. It can add costs and end in seizure.
  - 強制執行 | きょうせい しっこう | 5 | enforcement by a court | Taking pay, savings or a home under a court order or similar legal title.
  - 債権者 | さいけんしゃ | 3 | creditor | The side that claims the money.
  - 債務者 | さいむしゃ | 3 | debtor | The side that is said to owe the money.
  - 債務/債権 | さいむ/さいけん | 2 | debt | Money that one side owes to another.
  - 債権譲渡/債権譲受 | さいけん じょうと/さいけん ゆずりうけ | 4 | transfer of a debt | The right to collect passes to another company. The original one can confirm it.
  - 債権回収/債権回収会社 | さいけん かいしゅう/さいけん かいしゅう がいしゃ | 4 | debt collection | Only lawyers and licensed companies may do this for others. The Ministry of Justice lists the companies.
  - 受任通知/受任通知書/受任 | じゅにん つうち/じゅにん つうちしょ/じゅにん | 4 | lawyer's appointment | A lawyer now handles the matter for their client.
  - 弁護士/法律事務所 | べんごし/ほうりつ じむしょ | 3 | lawyer | You can check a lawyer's name with the bar association.
  - 内容証明/内容証明郵便 | ないよう しょうめい/ないよう しょうめい ゆうびん | 4 | certified letter | The post office keeps proof of what it says. It often comes before legal action.
  - 損害賠償 | そんがい ばいしょう | 4 | damages | Money to make up for a loss that someone caused.
  - 法テラス | ほうテラス | 3 | public legal aid service | Gives legal information, with interpreters for several languages.
  - 裁判員 | さいばんいん | 4 | lay judge | Only Japanese nationals serve as lay judges.
  - 消費生活センター/消費者ホットライン | しょうひ せいかつ センター/しょうひしゃ ホットライン | 3 | consumer advice centre | A public service that advises on doubtful bills and contracts.
  - 架空請求 | かくう せいきゅう | 4 | fake bill | A demand for a debt that does not exist. Get advice before calling or paying.
  - 詐欺/特殊詐欺/振り込め詐欺 | さぎ/とくしゅ さぎ/ふりこめ さぎ | 3 | fraud | Real offices never ask for your PIN or for payment in gift cards.
  - 還付金詐欺 | かんぷきん さぎ | 3 | refund fraud | Callers promise a refund and send you to an ATM. No real refund works that way.
  - 原債権者 | げんさいけんしゃ | 4 | original creditor | The company that first billed you. It can confirm that the debt is real.
