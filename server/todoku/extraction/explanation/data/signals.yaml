# Printed wording that templates can name in `when` and `unless`.
request:
  gloss: Asks every reader to hand in, return, apply, pay or come
  example: 申請書を提出してください
  pattern: (提出|返送|返信|回答|申請|納付|納入|手続き?|返却|来庁|支払い|振り?込み?)を?(して)?(くだ|下さ|お願い)
  unless: 場合|とき|際|方は|方のみ|希望|あれば|なら|年末調整|確定申告|医療機関|受診
asks_payment:
  gloss: Asks for payment
  example: 期限までにお支払いください
  pattern: (支払い|納付|納入|納めて|振り?込み?|払い?込み?)を?(して|んで)?(くだ|下さ|お願い)
  unless: 場合|ないで
asks_return:
  gloss: Asks for a form to be returned
  example: 同封の封筒でご返送ください
  pattern: (提出|返送|返信|回答)を?(して)?(くだ|下さ|お願い)
  unless: 場合
asks_application:
  gloss: Invites an application
  example: 電話でお申し込みください
  pattern: (申し?込み?|申請|応募)を?(して|んで)?(くだ|下さ|お願い)|申込(方法|期間|締切)
asks_attendance:
  gloss: Asks the reader to come
  example: 窓口へお越しください
  pattern: (お越し|おいで|来庁|来所|出席|参加)を?(して)?(くだ|下さ|お願い)
  unless: 場合
asks_call:
  gloss: Asks the reader to get in touch
  example: 至急ご連絡ください
  pattern: (連絡|電話)を?(して)?(くだ|下さ|お願い)
  unless: 場合|不明|とき|方は|あれば|たら
no_action_needed:
  gloss: Says that no procedure is needed
  example: お手続きは不要です
  pattern: 手続き?(は|の必要[はも]?)(不要|ありません|ございません|必要ありません)|申請(は)?不要
  unless: 方は|済み|以外
late_charge:
  gloss: A late charge or interest is added
  example: 納期限を過ぎると延滞金がかかります
  pattern: (延滞金|延滞利息|遅延損害金|延滞税|延滞事務手数料|遅収).{0,40}(かか[りる]|加算|加え|発生|請求|徴収|申し受|課さ|いただき)
  unless: かかりません
seizure:
  gloss: Property can be seized
  example: 財産の差押えを受けることがあります
  pattern: 差し?押|滞納処分
service_stop:
  gloss: The service can be stopped
  example: 利用停止となることがあります
  pattern: (利用|供給|給水|送電|サービス|回線).{0,3}(停止|お止め)
lease_termination:
  gloss: The lease can be ended
  example: 賃貸借契約を解除します
  pattern: 賃貸借契約.{0,6}解除|明け?渡しを
legal_action:
  gloss: The sender may go to court
  example: 法的措置をとります
  pattern: 法的(措置|手続|手段)|訴訟
account_restriction:
  gloss: Use of the account can be restricted
  example: お取引の制限を行うことがあります
  pattern: (取引|利用).{0,8}制限
cover_ends:
  gloss: Insurance cover ends
  example: その後の事故は補償されません
  pattern: 補償(されません|がなくな|が受けられ)|(満期日?|契約).{0,8}(終了|失効)
expulsion:
  gloss: A student can be struck off
  example: 除籍となることがあります
  pattern: 除籍
benefit_suspended:
  gloss: A benefit is suspended
  example: 手当が差し止めになります
  pattern: 差し?止|支給.{0,4}(停止|できな|されません)|受けられなく
decided_without_documents:
  gloss: The application is decided on the papers already held
  example: 既に提出されている資料により審査します
  pattern: (資料|書類).{0,8}(により|で|のみで|に基づき).{0,3}(審査|判断|処分|決定)
charged_after_deadline:
  gloss: The reader bears the cost after the deadline
  example: 期限を過ぎると自己負担がかかります
  pattern: (過ぎ|期間外|期限後).{0,30}(自己負担|有料|自費)
returned_to_sender:
  gloss: The item goes back to its sender
  example: 差出人様へお返しします
  pattern: (差出人|依頼主|送り主|発送[元人]).{0,8}(返し|返送|返還|返品)
left_job:
  gloss: Salary deduction has ended
  example: 退職により普通徴収へ切替
  pattern: 退職.{0,45}(普通徴収|切り?替)|特別徴収から普通徴収
  unless: 場合|とき
from_salary:
  gloss: Taken from salary
  example: 特別徴収税額の決定通知書
  pattern: 特別徴収税額の?(決定|変更)|給[与料]から.{0,10}(引きま|差し?引[きかい]|天引|控除)|給与控除
by_card:
  gloss: Charged to a registered card
  example: ご登録のクレジットカードにて決済いたします
  pattern: (登録|指定)の(クレジット)?カード.{0,20}(決済|請求)|支払い?方法:?クレジット|^クレジットカード払い?$
account_debit:
  gloss: Taken from a bank account
  example: ご指定の口座から振り替えます
  pattern: 振り?替|引き?落|自動払込
bank_refund:
  gloss: Money is sent to a bank account
  example: ご指定の口座へ振り込みます
  pattern: 振り?込|口座
payment_slip:
  gloss: A payment slip is part of the letter
  example: 同封の納付書
  pattern: 納付書|納入(通知)?書|払込(票|用紙|書|取扱票)|済通知書|振込依頼書|領収日付印|バーコード
whole_year_slip:
  gloss: There is a slip for the whole year
  example: 全期用納付書
  pattern: 全期|一括(納付)?用
pay_ahead:
  gloss: Pay-ahead slips or discounts
  example: 前納用納付書
  pattern: 前納
old_slips_void:
  gloss: Earlier slips must not be used
  example: 以前お送りした払込票は使用しないでください
  pattern: (以前|お送りした|先に|前回|既に|すでに|変更前|古い|当初).{0,16}(納付書|払込票|払込用紙).{0,12}(使用しない|使わ|使用せず|破棄|使用できません|使えません)
original_slip:
  gloss: The earlier slip is to be used
  example: お手持ちの納付書により納めてください
  pattern: (お手持ち|お手元|先に.{0,6}|送付済み)の?納付書(で|に)
not_a_slip:
  gloss: This paper cannot be used to pay
  example: このお知らせでお支払いはできません
  pattern: (この|本)(お知らせ|票|状|書|はがき|通知書?|督促状)では?.{0,12}(支払|納付|納め).{0,8}(できません|いただけません)
cash_only:
  gloss: Cash only
  example: 現金のみのお取り扱いです
  pattern: 現金のみ|現金に限
transfer_fee:
  gloss: The reader bears the transfer fee
  example: 振込手数料はご負担ください
  pattern: 振込手数料.{0,16}負担
  unless: 当社|弊社|当方
claim_form:
  gloss: A refund has to be claimed
  example: 還付請求書
  pattern: 還付請求書|振込依頼書
return_envelope:
  gloss: A reply envelope is enclosed
  example: 同封の返信用封筒
  pattern: 返信用封筒|同封の封筒
  unless: 書留
must_arrive:
  gloss: It must arrive by the deadline
  example: 11月20日必着
  pattern: 必着
postmark_counts:
  gloss: The postmark date counts
  example: 当日消印有効
  pattern: 消印有効
online:
  gloss: It can be done online
  example: インターネットで回答
  pattern: インターネット|オンライン|二次元コード|QRコード|W[Ee][Bb]|ウェブ
  unless: できません
reservation:
  gloss: A booking is needed
  example: 予約のうえお越しください
  pattern: 要予約|予約制|予約(のうえ|の上|が必要|して|を?お願い)|事前に?ご?予約
  unless: 不要|ではありません
free_of_charge:
  gloss: It costs nothing
  example: 費用無料
  pattern: ^\W?(費用|料金|参加費|点検|入場|受講料)?\W?無料\W?$|(費用|手数料|点検|参加費)(は)?(無料|かかりません)
no_need_to_be_home:
  gloss: The reader need not be at home
  example: ご在宅の必要はございません
  pattern: (在宅|立ち?会い?)(は|の必要は?)(不要|ありません|ございません|必要ありません)
counter_pickup:
  gloss: The item can be collected at a counter
  example: 郵便局の窓口でお受け取り
  pattern: 窓口で|窓口受|(営業所|窓口).{0,10}受け?取
answer_form:
  gloss: There is an answer section
  example: 回答書
  pattern: 回答書
consent_form:
  gloss: There is a consent form
  example: 参加同意書
  pattern: 同意書|承諾書|参加(確認|申込)[書票]
questionnaire:
  gloss: There is a health questionnaire
  example: 問診票
  pattern: 問診票
employment_certificate:
  gloss: A work certificate is needed
  example: 就労証明書
  pattern: 就労証明
revenue_stamp:
  gloss: Revenue stamps
  example: 収入印紙
  pattern: 収入印紙
waiting_list:
  gloss: No childcare place was offered
  example: 入所保留通知書
  pattern: 保留通知|保留と(なり|し)ま
  unless: 場合
account_fee:
  gloss: An unused account is charged a fee
  example: 未利用口座管理手数料
  pattern: 口座(管理|維持)手数料
anonymous:
  gloss: Answers are anonymous
  example: 無記名でお答えください
  pattern: 無記名|匿名|名前を書く必要はありません
water_outage:
  gloss: The water will be off
  example: 断水のお知らせ
  pattern: 断水
power_cut:
  gloss: The power will be off
  example: 停電のお知らせ
  pattern: 停電
guarantor_paid:
  gloss: The guarantor has paid on the reader's behalf
  example: 当社が賃貸人へ立替払いをいたしました
  pattern: 代位弁済(の|を|いた|しま|通知)|立て?替え?(払い)?を?(いた)?しま
  unless: 場合
tax_not_settled:
  gloss: No year-end adjustment was made
  example: 年末調整未済
  pattern: 年末?調整?未済
addressee_only:
  gloss: Only the addressee can receive the item
  example: 本人限定受取郵便物
  pattern: 本人限定受取郵便
  unless: □
fasting:
  gloss: The reader must not eat beforehand
  example: 当日は朝食をとらずにお越しください
  pattern: 絶食|(朝食|食事|飲食)[をは]?(とらず|とらない|摂らず|控え|しない)
voucher:
  gloss: There is a voucher
  example: 受診券
  pattern: 受診券|クーポン券
student_deferral:
  gloss: A student deferral was approved
  example: 学生納付特例申請承認通知書
  pattern: 学生納付特例(申請)?承認
partial_waiver:
  gloss: A partial waiver has been approved
  example: 半額免除が承認された期間
  pattern: 一部免除用|(一部|半額|4分の[13])免除が承認され[たま]
  unless: 場合|方は
not_a_bill:
  gloss: The letter says that it is not a bill
  example: 本状は請求書ではありません
  pattern: 請求書では(ありません|ございません)
by_post:
  gloss: The form can be posted
  example: 申請書を書いて、郵送してください
  pattern: 郵送(して|くだ|で|にて|また|又は|可)|(または|又は)郵送
  unless: ません|不可|(お送り|送付|通知|お知らせ|お届け)(いた)?しま|しています
exact_cash:
  gloss: No change is given
  example: おつりのないようにお願いします
  pattern: (おつり|お釣り?|釣り?銭)[のが](ない|無い|出ない)
earlier_year:
  gloss: A one-off charge for an earlier fiscal year
  example: 過年度随時1期
  pattern: 過年度?(随時|分)
  unless: 場合|とき
new_rent:
  gloss: The rent after renewal is printed
  example: 新賃料は4月分から適用します
  pattern: 新(賃料|家賃)|更新後
already_booked:
  gloss: An appointment has been made
  example: 下記のとおりご予約を承りました
  pattern: 予約を?(承りました|お受けしました|受け付けました|しました)|^ご?予約日時
already_suspended:
  gloss: A card or service is suspended now
  example: 現在、カードのご利用を停止しております
  pattern: 利用を?(一時)?停止(して|させていただいて)(おり|い)ます
stop_using:
  gloss: The product must not be used
  example: 直ちに使用を中止してください
  pattern: 使用を(中止|おやめ|お控え)
rent_unchanged:
  gloss: The rent stays the same
  example: 月額72,000円(変更なし)
  pattern: 円\(.{0,8}(変更なし|据え?置)|(賃料|家賃)[のには].{0,3}変更は?(ありません|ございません)
no_extension:
  gloss: No more time will be given
  example: 再度の延期は認められません
  pattern: (延期|延納|延長)は.{0,2}(認められません|認めません|できません)
transfer_reference:
  gloss: A number must be entered with the payer's name
  example: お名前の前に部屋番号を入力してください
  pattern: (名前?|名義)の前に.{0,12}番号
advance_debit:
  gloss: Several months are debited in advance
  example: 6カ月前納
  pattern: ^(振替方法:?)?(6.月|[12]年)前納$
collection_pause:
  gloss: Rubbish is not collected on some days
  example: 12月31日~1月3日は収集を休みます
  pattern: 収集[をは]?(お?休み|休止|ありません|行いません)
times_by_floor:
  gloss: Each group of floors has its own hours
  example: 5階~8階
  pattern: ^\d+階?[~・]\d+階
revised_amounts:
  gloss: The notice changes an earlier tax amount
  example: 特別徴収税額の変更通知書
  pattern: 税額の?変更通知
