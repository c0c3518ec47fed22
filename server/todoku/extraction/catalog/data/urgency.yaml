# Wording that makes any letter urgent. The gloss is shown to the reader as the reason.
- gloss: It is urgent because it warns that your wages or savings are about to be seized.
  example: 差押事前通知書
  pattern: 差し?押さ?え?の?(予告|事前|決定|執行|警告)
  is_heading_only: true
- gloss: It is urgent because it names a day on which the service will be cut off.
  example: 供給停止予定日
  pattern: (供給|給水|送電|利用|回線|サービス|通話)の?停止(予定|執行)?日|停水(予定|執行)?日
- gloss: It is urgent because it warns that your contract is about to be ended.
  example: 契約解除予告
  pattern: (解除|解約)の?予告通知|契約解除の?(予告|通知)|強制(解約|退去)
  is_heading_only: true
- gloss: It is urgent because it is marked as a final warning.
  example: 最終催告書
  pattern: 最終(催告|通告|警告|督促)|法的(措置|手続き?)の?(予告|移行|着手)
  is_heading_only: true
- gloss: It is urgent because it is marked as mail served by a court.
  example: 特別送達
  pattern: ^\W*特別送達\W*$
