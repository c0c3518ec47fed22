# Ways to pay. Each gloss completes "Pay …" and starts with its preposition.
# A barcode number that starts with (91)9 is the convenience stores' payment code.
convenience_store:
  gloss: at a convenience store
  example: コンビニエンスストアでお支払いください
  pattern: コンビニ|CVS|バーコード(取扱|有効|使用|読取)期限|店舗控|セブン.?イレブン|ローソン|ファミリーマート|^\(91\) ?9
  unless: コンビニ交付|住民票
bank:
  gloss: at a bank
  example: 取扱金融機関で納めてください
  pattern: (金融機関|(?<!ゆうちょ)銀行)(等|など)?(の?窓口|で|にて|、|・|また|又は|や|及び|および|もしくは)|[、・]\s?(金融機関|銀行)|(取扱|指定の?|収納代理|記載の)金融機関|歳入代理店|(納付|納入|支払)場所.{0,30}((?<!ゆうちょ)銀行|信用金庫)
  unless: 調査|休業|口座振替|口座から|届出印|振り?込
post_office:
  gloss: at a post office
  example: ゆうちょ銀行・郵便局でお支払いください
  pattern: 郵便局(等|など)?(の?窓口|で|にて|から|、|・|また|又は|及び|および|\()|[、・(]郵便局|ゆうちょ銀行(等|など)?(で|、|・|また|又は)|払込取.票|通常払込料金
  unless: 口座振替|口座から|コンビニ.{0,8}専用
counter:
  gloss: at the sender's counter
  example: 市役所の窓口で納めてください
  pattern: ((会計|当[社局院]|センター|[課局])の?.{0,3}窓口|役所|役場).{0,30}(納め|(納付|納入|支払い)(して|でき|くだ|いただ))|支払いは.{0,20}(会計|受付)窓口|会計窓口(また|又は|で|にて)|(店頭|ショップ)(にて|で).{0,4}支払|(納付|納入|支払)場所.{0,40}(役所|役場)
  unless: 相談
bank_transfer:
  gloss: by bank transfer
  example: 下記の口座へお振込みください
  pattern: 振込先|[下左右]記の?口座[へに]|送金先|振り込んで|振込口座|振込依頼書|振り?込み?(んで)?(くだ|下さ|をお願い|いただ|で|にて|期限|金額)|(または|又は)(銀行)?振込
  unless: 還付|返金|振込は不要|振込みは不要
app:
  gloss: by payment app
  example: スマホ決済アプリ
  pattern: (スマホ|スマートフォン)(決済|アプリ|収納)|決済アプリ|PayPay|請求書払い
card:
  gloss: by card online
  example: 地方税お支払サイト
  pattern: お支払サイト|クレジットカード.{0,12}(納付|納め)
  unless: 継続|申し?込|申出|変更|登録
pay_easy:
  gloss: by Pay-easy
  example: ペイジー対応のATM
  pattern: ペイジー|Pay-?easy
collector:
  gloss: through your block leader (班長)
  example: 班長宅へお届けください
  pattern: (班長|組長).{0,20}(届け|渡し|集金|お持ち|納め)
teacher:
  gloss: in the cash envelope that your child takes to school
  example: 集金袋に入れて担任へ
  pattern: 集金袋
