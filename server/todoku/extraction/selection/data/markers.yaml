# Words that give a value a role without scoring it.
issue_origin:
  meaning: the day on which this letter was issued
  example: 本書発行日
  pattern: (発行|作成|発送|発付|通知|請求|発した)の?日?$|日付$
arrival_origin:
  meaning: the day on which this letter arrived
  example: 本書到着
  pattern: 到着|到達|受領|受取|届い|届き|送達|(通知|書)を受け
issue_month:
  meaning: a dateline that gives "an auspicious day" in place of the day
  example: 令和9年4月吉日
  pattern: ^(令和)?[0-9〇一二三四五六七八九十]{1,4}年[0-9一二三四五六七八九十]{1,2}月吉日$
timed_request:
  meaning: a request to submit, answer or come by some time
  example: 下記の期限までに提出してください
  pattern: (までに|(期[限日]|期間)内に|[日間月]以内).*(提出|返送|申請|回答|返信|申込|手続|お越し|来庁|受取).*(ください|願い)
  unless:
    meaning: a request that applies only in some case
    example: 転出する場合は前日までに手続きしてください
    pattern: 場合|とき|際|方は|方のみ
installment_name:
  meaning: the name of an installment, such as "2nd period", "first semester" or "extra period"
  example: 第2期
  pattern: >-
    (?P<name>(?<=第)[0-9一二三四五六七八九十]{1,2}[期回]|[0-9]{1,2}(期(?![限日間])|回(?=目)|月(?=期)|学期)
    |[前後]期(?!高齢|支援)|[春秋]学?期|随時|初回|最終回)
billing_month:
  meaning: the month that a charge is for
  example: 6月分
  pattern: ^((令和|R)?[0-9]{1,4}年)?(?P<name>[0-9]{1,2}月)分?$
paid_mark:
  meaning: paid
  example: 納付済
  pattern: ^[\W0-9]*((納付|納入|支払い?|お支払い?|領収|収納|入金|振替|充当)?済み?|完納)\W*$
paid_note:
  meaning: a clause or a cashier's stamp which says that something has been paid
  example: 第1期から第3期までは納付済みです
  pattern: ^.*?(納付|納入|支払い?|領収|収納)済み?(です|となって|のため|を表|を示)|^(領収|収納|出納)$
  unless:
    meaning: an apology in case the payment crossed with the letter
    example: 行き違いで納付済みの場合
    pattern: 場合|行き?違
payment_slip:
  meaning: a part of a payment slip, such as the stub, the stamp box or the barcode's digits
  example: 領収日付印
  pattern: 日[付附]印|払込取扱票|(領収|納入|納付|受託\))済通知書|原符|店舗控|収納印|\(91\)9[0-9]{5}
payment_date_label:
  meaning: date on which a payment was received
  example: 領収日
  pattern: (領収|収納|入金|受領)(年月)?日
paid_amount_label:
  meaning: amount already paid
  example: 納付済額
  pattern: (納付|納入|支払|収納|入金)済み?の?(金|税)?額|既納
schedule_total_label:
  meaning: the total of all installments
  example: 年税額
  pattern: 年税額|年額|年間.{0,4}(保険[料税]|額)|(納付|納入|支払|分納|保険料|請求)額?(合計|総額)|^合計(金?額)?$
current_bill_label:
  meaning: the amount of this bill or this debit, as opposed to a total over several
  example: 今回お支払金額
  pattern: 今回|今月|当月|請求|振替|引落|支払い?金額
audience_heading:
  meaning: a heading such as "for those who pay by direct debit"
  example: 口座振替をご利用の方
  pattern: ^[^。]{0,20}[のるたい](方|お客様|場合|とき)へ?\W*$
presence_request:
  meaning: a request to be at home, to be present, or to attend without fail
  example: ご在宅をお願いします
  pattern: (在宅|立会|必ず.{0,8}(お越し|受診|出席)).{0,8}(ください|願い|が必要です)
table_entry:
  meaning: a table cell that is data and not a label, such as "none", "exempt" or a quantity
  example: なし
  pattern: ^(なし|あり|無し?|有り?|無制限|無料|免除|対象外|未定|法律による金額|同[上左]|[0-9.,]+(%|等級|人|名|件|点|m[3³]?|kWh))$
superseded_label:
  meaning: before a change or a correction
  example: 更正前年額
  pattern: (変更|改定|更正|訂正|減免|減額)前|当初
revision_header:
  meaning: a column header of a before-and-after table, such as "original", "current" or "after the change"
  example: 決定後
  pattern: ^(当初|現行|現在の.{1,4}|確定|[一-鿿]{2}[前後])$
surcharge_label:
  meaning: a demand fee, a handling fee, a late charge or consumption tax
  example: 督促手数料
  pattern: (督促|事務|収納|発行)(手数)?[料費]|延滞[金税]|損害金|^消費税
charge_label:
  meaning: a charge or a subtotal of this bill
  example: 従量料金
  pattern: ^(?!前|参考)[^0-9]*(料金|使用料|小計|税抜金額)$
deduction_label:
  meaning: a discount, a reduction or a payment, which makes a bill smaller than its charges
  example: 口座振替割引
  pattern: 割引?$|値引|減免|軽減|充当|入金|済|クーポン|ポイント|補助
contact_details:
  meaning: a phone number, an inquiry desk or an invoice registration number
  example: 電話03-1234-5678
  pattern: 問合|電話|TEL|登録番号|0[0-9]{1,3}-[0-9]{2,4}-[0-9]{3,4}
