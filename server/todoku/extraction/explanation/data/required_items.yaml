# Things that letters ask the reader to bring or enclose. The reader sees each gloss.
this_notice:
  gloss: this notice
  example: この通知書
  pattern: この(通知|はがき|ハガキ|葉書|お知らせ|案内|用紙)|本(票|状|通知|書|はがき)|交付通知書
  unless: 到着|届いて
identity_document:
  gloss: ID such as your residence card
  example: 本人確認書類
  pattern: 本人確認|身分証|本人であること
  unless: (写し|コピー)(?!不可|は)
identity_document_copy:
  gloss: a copy of ID such as your residence card
  example: 本人確認書類(在留カード等)の写し
  pattern: (本人確認|身分証).*(写し|コピー)(?!不可|は)
passport:
  gloss: your passport
  example: 旅券(パスポート)
  pattern: 旅券|パスポート
  unless: 本人確認|身分証|免許証|(旅券|パスポート).{0,12}(写し|コピー)
passport_copy:
  gloss: a copy of your passport
  example: パスポートの写し
  pattern: (旅券|パスポート).{0,12}(写し|コピー)
  unless: 本人確認|身分証|免許証
residence_card:
  gloss: your residence card
  example: 在留カード
  pattern: 在留カード
  unless: 本人確認|身分証|免許証|在留カード.{0,6}(写し|コピー)
residence_card_copy:
  gloss: a copy of your residence card
  example: 在留カードの写し
  pattern: 在留カード.{0,6}(写し|コピー)
  unless: 本人確認|身分証
my_number_card:
  gloss: your My Number Card
  example: マイナンバーカード
  pattern: (マイナンバー|個人番号)カード
  unless: 本人確認|身分証|免許証|の方|または|又は|できました|交付窓口|カード.{0,6}(写し|コピー)
my_number_card_copy:
  gloss: a copy of your My Number Card
  example: マイナンバーカードの写し
  pattern: (マイナンバー|個人番号)カード.{0,6}(写し|コピー)
  unless: 本人確認|身分証|免許証|または|又は
my_number_notice_card:
  gloss: your paper My Number notice card (通知カード) if you have one
  example: 通知カード(お持ちの方)
  pattern: 通知カード
  unless: または|又は
application_receipt:
  gloss: your application receipt (申請受付票)
  example: 申請受付票
  pattern: 受付票|受理票
insurance_proof:
  gloss: proof of health insurance
  example: 資格確認書
  pattern: 保険証|資格確認書|健康保険の資格
  unless: 本人確認|身分証|免許証
maternal_handbook:
  gloss: the mother and child health handbook
  example: 母子健康手帳
  pattern: (母子|親子)(健康)?手帳
questionnaire:
  gloss: the completed health questionnaire
  example: 問診票
  pattern: '[問予]診票'
voucher:
  gloss: the voucher
  example: 受診券
  pattern: (受診|接種|クーポン)券
personal_seal:
  gloss: your personal seal
  example: 印鑑
  pattern: 印鑑|認印|はんこ|届け?出?印
  unless: 署名可|サイン|印鑑(登録)?証明
bank_details:
  gloss: your bank account details
  example: 預金通帳
  pattern: 通帳|口座.{0,8}(わかる|分かる|確認できる)
  unless: 通帳.{0,16}(写し|コピー)
bank_book_copy:
  gloss: a copy of your bank book
  example: 通帳の写し
  pattern: 通帳.{0,16}(写し|コピー)
photo:
  gloss: a photo
  example: 写真1枚
  pattern: 写真 ?[(\d]|証明写真
receipts:
  gloss: the receipts
  example: 領収書の写し
  pattern: 領収証?書
withholding_slip:
  gloss: your withholding slip (源泉徴収票)
  example: 源泉徴収票
  pattern: 源泉徴収票
payslips:
  gloss: payslips
  example: 給与明細
  pattern: 給与明細
deduction_certificates:
  gloss: any deduction certificates (控除証明書)
  example: 控除証明書
  pattern: 控除証明書
tax_certificate:
  gloss: a taxation certificate (課税証明書)
  example: 課税証明書
  pattern: 課税\)?証明書
tax_payment_certificate:
  gloss: a tax payment certificate (納税証明書)
  example: 納税証明書
  pattern: 納税証明書
employment_certificate:
  gloss: a certificate from your employer
  example: 在職証明書
  pattern: (在職|就労|勤務)証明
leaving_certificate:
  gloss: proof that you left your last job
  example: 退職証明書
  pattern: 退職証明|離職票
employment_contract:
  gloss: your employment contract
  example: 雇用契約書
  pattern: 雇用契約書|労働条件通知書
student_proof:
  gloss: your student ID or enrolment certificate
  example: 在学証明書
  pattern: 在学証明|学生証
  unless: 本人確認|身分証|免許証|保険証|資格確認書|社員証
transcript:
  gloss: your grades or attendance record
  example: 成績証明書
  pattern: (成績|出席)証明
resident_record:
  gloss: a residence certificate (住民票)
  example: 住民票の写し
  pattern: 住民票
family_proof:
  gloss: proof of any family relationship you claim
  example: 親族関係書類
  pattern: 親族関係書類|戸籍謄本
remittance_proof:
  gloss: proof of any money sent abroad
  example: 送金関係書類
  pattern: 送金関係書類
written_explanation:
  gloss: a written explanation
  example: 理由書
  pattern: 理由書|説明書
urine_sample:
  gloss: a urine sample
  example: 当日朝の尿
  pattern: (の|採|検)尿|尿\(
towel:
  gloss: a towel
  example: バスタオル
  pattern: タオル
toothbrush:
  gloss: a toothbrush
  example: 歯ブラシ
  pattern: 歯ブラシ
diapers:
  gloss: spare nappies
  example: おむつ
  pattern: おむつ|オムツ
indoor_shoes:
  gloss: indoor shoes
  example: 上履き
  pattern: 上履き|上ばき|スリッパ|室内履き
