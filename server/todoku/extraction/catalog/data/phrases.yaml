# Sentences to show or say at a service desk. Document types refer to them by name.
explain:
  japanese: この手紙の内容を、やさしい日本語で教えてください。
  romaji: Kono tegami no naiyō o, yasashii nihongo de oshiete kudasai.
  english: Please explain this letter in simple Japanese.
ask_action:
  japanese: この手紙が届きました。何か手続きは必要ですか。
  romaji: Kono tegami ga todokimashita. Nanika tetsuzuki wa hitsuyō desu ka.
  english: I received this letter. Is there anything I need to do?
ask_genuine:
  japanese: この通知は本物ですか。
  romaji: Kono tsūchi wa honmono desu ka.
  english: Is this notice genuine?
fill_form:
  japanese: この書類の書き方を教えてください。
  romaji: Kono shorui no kakikata o oshiete kudasai.
  english: Please show me how to fill in this form.
ask_eligibility:
  japanese: 私は対象になりますか。
  romaji: Watashi wa taishō ni narimasu ka.
  english: Does this apply to me?
ask_result:
  japanese: この結果について説明してください。
  romaji: Kono kekka ni tsuite setsumei shite kudasai.
  english: Please explain this result to me.
ask_breakdown:
  japanese: この金額の内訳を教えてください。
  romaji: Kono kingaku no uchiwake o oshiete kudasai.
  english: Please tell me how this amount is made up.
ask_price_change:
  japanese: 私の料金は、いつから、いくら変わりますか。
  romaji: Watashi no ryōkin wa, itsu kara, ikura kawarimasu ka.
  english: When will my charges change, and by how much?
ask_slips:
  japanese: どの納付書を使えばいいですか。
  romaji: Dono nōfusho o tsukaeba ii desu ka.
  english: Which payment slip should I use?
ask_debit:
  japanese: 引き落としはいつですか。
  romaji: Hikiotoshi wa itsu desu ka.
  english: When will the money be taken from my account?
pay:
  japanese: これを支払いたいです。
  romaji: Kore o shiharaitai desu.
  english: I would like to pay this.
pay_resident_tax:
  japanese: 住民税を支払いたいです。
  romaji: Jūminzei o shiharaitai desu.
  english: I would like to pay my residence tax.
pay_tax:
  japanese: この税金を支払いたいです。
  romaji: Kono zeikin o shiharaitai desu.
  english: I would like to pay this tax.
pay_premium:
  japanese: この保険料を支払いたいです。
  romaji: Kono hokenryō o shiharaitai desu.
  english: I would like to pay this premium.
pay_electricity:
  japanese: 電気料金を支払いたいです。
  romaji: Denki ryōkin o shiharaitai desu.
  english: I would like to pay my electricity bill.
pay_gas:
  japanese: ガス料金を支払いたいです。
  romaji: Gasu ryōkin o shiharaitai desu.
  english: I would like to pay my gas bill.
pay_water:
  japanese: 水道料金を支払いたいです。
  romaji: Suidō ryōkin o shiharaitai desu.
  english: I would like to pay my water bill.
payment_plan:
  japanese: 一度に払えないので、分割の相談をしたいです。
  romaji: Ichido ni haraenai node, bunkatsu no sōdan o shitai desu.
  english: I cannot pay it all at once, so I would like to discuss instalments.
avoid_cutoff:
  japanese: 止められないためには、いつまでにいくら払えばいいですか。
  romaji: Tomerarenai tame ni wa, itsu made ni ikura haraeba ii desu ka.
  english: How much must I pay, and by when, to avoid being cut off?
failed_debit:
  japanese: 引き落としができませんでした。どうすればいいですか。
  romaji: Hikiotoshi ga dekimasen deshita. Dō sureba ii desu ka.
  english: My direct debit failed. What should I do?
claim_refund:
  japanese: 還付金を受け取るには、どうすればいいですか。
  romaji: Kanpukin o uketoru ni wa, dō sureba ii desu ka.
  english: What do I need to do to receive this refund?
ask_transfer:
  japanese: いつ振り込まれますか。
  romaji: Itsu furikomaremasu ka.
  english: When will the money reach my account?
declare_income:
  japanese: 所得の申告をしたいです。
  romaji: Shotoku no shinkoku o shitai desu.
  english: I would like to declare my income.
tax_return:
  japanese: 確定申告が必要かどうか教えてください。
  romaji: Kakutei shinkoku ga hitsuyō ka dō ka oshiete kudasai.
  english: Please tell me whether I need to file a tax return.
use_for_deduction:
  japanese: この証明書を税金の控除に使いたいです。
  romaji: Kono shōmeisho o zeikin no kōjo ni tsukaitai desu.
  english: I would like to use this certificate for a tax deduction.
ask_documents:
  japanese: どの書類を出せばいいですか。
  romaji: Dono shorui o daseba ii desu ka.
  english: Which documents do I need to hand in?
join_insurance:
  japanese: 会社を辞めたので、国民健康保険と国民年金に入りたいです。
  romaji: Kaisha o yameta node, kokumin kenkō hoken to kokumin nenkin ni hairitai desu.
  english: I have left my job and would like to join National Health Insurance and the National Pension.
use_at_clinic:
  japanese: これで受診できますか。
  romaji: Kore de jushin dekimasu ka.
  english: Can I see a doctor with this?
claim_medical_costs:
  japanese: 高額療養費の申請をしたいです。
  romaji: Kōgaku ryōyōhi no shinsei o shitai desu.
  english: I would like to claim back high medical costs.
pension_exemption:
  japanese: 国民年金の免除や猶予について相談したいです。
  romaji: Kokumin nenkin no menjo ya yūyo ni tsuite sōdan shitai desu.
  english: I would like to ask about a National Pension waiver or deferral.
student_deferral:
  japanese: 学生納付特例を申請したいです。
  romaji: Gakusei nōfu tokurei o shinsei shitai desu.
  english: I would like to apply for the student pension deferral.
pension_record:
  japanese: 年金の記録を確認したいです。
  romaji: Nenkin no kiroku o kakunin shitai desu.
  english: I would like to check my pension record.
collect_result:
  japanese: この通知が届いたので、結果を受け取りに来ました。
  romaji: Kono tsūchi ga todoita node, kekka o uketori ni kimashita.
  english: I received this notice and have come for my result.
renew_stay:
  japanese: 在留期間の更新について相談したいです。
  romaji: Zairyū kikan no kōshin ni tsuite sōdan shitai desu.
  english: I would like to ask about renewing my period of stay.
renew_residence_card:
  japanese: 在留カードの有効期間を更新したいです。
  romaji: Zairyū kādo no yūkō kikan o kōshin shitai desu.
  english: I would like to renew my residence card.
ask_refusal:
  japanese: 不許可の理由と、再申請できるかを教えてください。
  romaji: Fukyoka no riyū to, saishinsei dekiru ka o oshiete kudasai.
  english: Please tell me why it was refused and whether I can apply again.
ask_progress:
  japanese: 申請の状況を教えてください。
  romaji: Shinsei no jōkyō o oshiete kudasai.
  english: Please tell me how my application is progressing.
collect_card:
  japanese: マイナンバーカードを受け取りに来ました。
  romaji: Mai nanbā kādo o uketori ni kimashita.
  english: I have come to collect my My Number Card.
apply_card:
  japanese: マイナンバーカードを申請したいです。
  romaji: Mai nanbā kādo o shinsei shitai desu.
  english: I would like to apply for a My Number Card.
renew_card:
  japanese: マイナンバーカードの更新の通知が届きました。手続きをお願いします。
  romaji: Mai nanbā kādo no kōshin no tsūchi ga todokimashita. Tetsuzuki o onegai shimasu.
  english: I received a renewal notice for my My Number Card and would like to renew.
apply:
  japanese: これを申請したいです。
  romaji: Kore o shinsei shitai desu.
  english: I would like to apply for this.
child_allowance:
  japanese: 児童手当について聞きたいです。
  romaji: Jidō teate ni tsuite kikitai desu.
  english: I would like to ask about child allowance.
child_checkup:
  japanese: 子どもの健診に来ました。
  romaji: Kodomo no kenshin ni kimashita.
  english: We have come for my child's check-up.
book_vaccination:
  japanese: 予防接種の予約をしたいです。
  romaji: Yobō sesshu no yoyaku o shitai desu.
  english: I would like to book a vaccination.
ask_checkup:
  japanese: この案内の健診を受けたいです。
  romaji: Kono annai no kenshin o uketai desu.
  english: I would like to have the check-up in this letter.
reschedule:
  japanese: 都合が悪いので、日時を変更できますか。
  romaji: Tsugō ga warui node, nichiji o henkō dekimasu ka.
  english: That time does not suit me. Can I change it?
ask_outage:
  japanese: 私の部屋は、何時から何時まで使えませんか。
  romaji: Watashi no heya wa, nanji kara nanji made tsukaemasen ka.
  english: From when until when will it be off in my flat?
ask_effect:
  japanese: 私の家に影響はありますか。
  romaji: Watashi no ie ni eikyō wa arimasu ka.
  english: Does this affect my home?
ask_rubbish:
  japanese: このごみは、いつ、どこに出せばいいですか。
  romaji: Kono gomi wa, itsu, doko ni daseba ii desu ka.
  english: When and where should I put out this rubbish?
renew_contract:
  japanese: 契約を更新したいです。
  romaji: Keiyaku o kōshin shitai desu.
  english: I would like to renew my contract.
ask_contract:
  japanese: 契約の内容を確認したいです。
  romaji: Keiyaku no naiyō o kakunin shitai desu.
  english: I would like to check the terms of my contract.
ask_nhk:
  japanese: 私の場合、受信契約は必要ですか。
  romaji: Watashi no baai, jushin keiyaku wa hitsuyō desu ka.
  english: Do I need an NHK contract in my situation?
unknown_charge:
  japanese: この請求に覚えがありません。確認してください。
  romaji: Kono seikyū ni oboe ga arimasen. Kakunin shite kudasai.
  english: I do not recognise this charge. Please check it.
update_residence_card:
  japanese: 新しい在留カードを届け出たいです。
  romaji: Atarashii zairyū kādo o todokedetai desu.
  english: I would like to register my new residence card.
update_details:
  japanese: 登録している情報を確認したいです。
  romaji: Tōroku shite iru jōhō o kakunin shitai desu.
  english: I would like to check the details you hold for me.
check_account:
  japanese: この口座はまだ使えますか。
  romaji: Kono kōza wa mada tsukaemasu ka.
  english: Can I still use this account?
collect_item:
  japanese: この郵便物・荷物を受け取りたいです。
  romaji: Kono yūbinbutsu, nimotsu o uketoritai desu.
  english: I would like to collect this letter or parcel.
court_help:
  japanese: 裁判所からこの書類が届きました。いつまでに何をすればいいですか。
  romaji: Saibansho kara kono shorui ga todokimashita. Itsu made ni nani o sureba ii desu ka.
  english: I received these papers from a court. What must I do, and by when?
legal_help:
  japanese: この通知について、法律相談を受けたいです。
  romaji: Kono tsūchi ni tsuite, hōritsu sōdan o uketai desu.
  english: I would like legal advice about this notice.
renew_license:
  japanese: 運転免許の更新に来ました。
  romaji: Unten menkyo no kōshin ni kimashita.
  english: I have come to renew my driving licence.
book_garage:
  japanese: この案内が届きました。予約をお願いします。
  romaji: Kono annai ga todokimashita. Yoyaku o onegai shimasu.
  english: I received this notice and would like to make a booking.
collect_bicycle:
  japanese: 撤去された自転車を引き取りに来ました。
  romaji: Tekkyo sareta jitensha o hikitori ni kimashita.
  english: I have come to collect my impounded bicycle.
ask_school:
  japanese: 提出するものや、用意するものはありますか。
  romaji: Teishutsu suru mono ya, yōi suru mono wa arimasu ka.
  english: Is there anything to hand in or get ready?
tuition_extension:
  japanese: 学費の延納や分納はできますか。
  romaji: Gakuhi no ennō ya bunnō wa dekimasu ka.
  english: Can I pay my fees later or in parts?
join_event:
  japanese: これに参加したいです。申し込みは必要ですか。
  romaji: Kore ni sanka shitai desu. Mōshikomi wa hitsuyō desu ka.
  english: I would like to take part. Do I need to sign up?
decline:
  japanese: 必要ありません。お断りします。
  romaji: Hitsuyō arimasen. Okotowari shimasu.
  english: I do not need this. No, thank you.
report_fraud:
  japanese: あやしい連絡が来たので、相談したいです。
  romaji: Ayashii renraku ga kita node, sōdan shitai desu.
  english: I received a suspicious message and would like advice.
ask_receipt:
  japanese: この領収書について確認したいです。
  romaji: Kono ryōshūsho ni tsuite kakunin shitai desu.
  english: I have a question about this receipt.
