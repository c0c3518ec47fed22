- id: lease_renewal
  category: housing
  match:
    title: {更新: renewal, 期間満了: end of the term}
    subject: [rent, {更新料: renewal fee}]
    not_in_title: {保険: insurance, 保証: guarantee, 在留: residence, 終了: termination}
  deadline_kind: pay
  amount_kind: due
  expects_deadline: true
  title: Lease renewal
  summary:
    - Your lease is coming to an end, and this letter is about renewing it.
    - when: due
      text: The renewal costs are on top of your usual rent.
  steps:
    - If you would rather leave, tell the agent now, as your lease sets a notice period.
    - when: new_rent
      unless: rent_unchanged
      text: Compare the rent after renewal (新賃料 or 更新後) with your current rent.
    - unless: new_rent
      text: Check the rent and fees against your lease.
    - when: answer_form
      text: On the reply form (回答書), mark 更新 to stay or 解約 to leave.
    - unless: answer_form
      text: If any papers came with this, sign and return them.
  phrase: renew_contract
  terms:
    更新料: This is on top of your usual rent. Check that your lease provides for it.
    更新事務手数料: The agent's own charge for the paperwork.
    賃貸借契約: Your lease, which sets the fees and the notice period.
    契約満了日: The last day of your current lease.
    解約予告: What you must give if you would rather move out.

- id: rent_arrears
  category: housing
  match:
    statements: [arrears_statements, {代位弁済いたしました: the guarantor has paid, 代位弁済しました: the guarantor has paid}]
    title: [demand, failed_debit, {代位弁済: payment by the guarantor, 立替: payment on your behalf, 契約解除: ending the contract}]
    subject: rent
  deadline_kind: pay
  amount_kind: due
  expects_deadline: true
  expects_amount: true
  traits: [overdue]
  title: Unpaid rent
  summary:
    - The sender says that your rent has not been received.
    - when: guarantor_paid
      text: Your guarantor company has covered it and now wants the money from you.
  steps:
    - Check your bank records. If the rent has already gone out, tell the sender the date.
    - when: [due, guarantor_paid]
      text: Send this money to the guarantor company, not to your landlord.
  closing_steps:
    - If you cannot pay it all, call before the deadline and agree a plan in writing.
  guides: [missed-payments]
  phrase: payment_plan
  terms:
    督促状: It means that the first deadline has passed.
    催告書: A formal demand. Keep it.
    滞納: The rent that the sender says is missing.
    賃貸借契約: Your lease, which unpaid rent puts at risk.
    解除: The landlord ending your lease.
    連帯保証人: This person can be asked for the money too.

- id: rent_invoice
  category: housing
  match:
    title: [bill, payment_request, debit_notice]
    subject: [rent, {管理費: management fee, 修繕積立: repair fund, 駐車場使用料: parking fee, 礼金: key money}]
    not_in_title: [demand, failed_debit, {修繕積立: repair fund, 代位弁済: payment by the guarantor, 更新: renewal, 保証料: guarantee fee, 保証委託料: guarantee fee, 保険: insurance, 退去: moving out, 原状回復: restoration}]
    not_in_text: arrears_statements
  deadline_kind: pay
  amount_kind: due
  expects_deadline: true
  expects_amount: true
  title: Rent or housing charges
  summary:
    - This is a bill for rent or other charges on your home.
  steps:
    - Check each item against your contract.
  guides: [paying-bills]
  phrase: ask_breakdown
  terms:
    共益費: Your share of the upkeep of halls and other shared areas.
    日割: Only part of the month is charged.

- id: building_repair_levy
  category: housing
  match:
    title: [bill, payment_request, debit_notice]
    subject: {修繕積立: repair fund, 修繕一時金: repair levy}
    min_subject_evidence: 1.0
    not_in_title: [demand, failed_debit, price_change]
    not_in_text: arrears_statements
  deadline_kind: pay
  amount_kind: due
  expects_deadline: true
  expects_amount: true
  title: Building repair fund
  summary:
    - This is your share, as an owner, of the money for the upkeep and repair of your building.
  guides: [paying-bills]
  phrase: ask_breakdown
  terms:
    区分所有者: That is you, as the owner of a flat in the building.
    管理組合: The owners' body that decides this charge.

- id: dormitory_fee
  category: housing
  match:
    title: [bill, payment_request, debit_notice, {寮費: dormitory fee}]
    subject: {寮費: dormitory fee, 寄宿料: dormitory fee, 宿舎費: lodging fee, 社宅使用料: company housing rent}
    not_in_title: [form, demand, {学費: tuition, 授業料: tuition, 学納金: school fees}]
  deadline_kind: pay
  amount_kind: due
  expects_amount: true
  title: Dormitory or company housing fee
  summary:
    - This shows the charges for your room in a dormitory or company housing.
  steps:
    - Check each item against what you agreed to.
  phrase: ask_breakdown

- id: rent_change
  category: housing
  match:
    title: [price_change, {増額: increase, 賃料変更: rent change, 家賃変更: rent change}]
    subject: [rent, {管理費: management fee}]
  deadline_kind: reply
  amount_kind: direct_debit
  title: Change of rent
  summary:
    - The sender wants to change your rent or building charges.
  steps:
    - Compare the new figure and its start date with your lease.
    - If you disagree, get advice before you sign anything. The consumer hotline is 188.
    - when: to_reply
      text: Give your answer by the deadline.
  phrase: ask_price_change
  terms:
    貸主: The owner who is asking for the change.
    改定後: The figure that is being proposed.
    同意書: Signing this accepts the change.
    賃料: Your monthly rent.

- id: guarantor_fee
  category: housing
  match:
    title: {保証料: guarantee fee, 保証委託料: guarantee fee, 保証委託契約: guarantee contract, 保証契約: guarantee contract, 保証更新: guarantee renewal}
  deadline_kind: pay
  amount_kind: due
  expects_deadline: true
  expects_amount: true
  title: Rent guarantor fee
  summary:
    - This is the fee of the company that guarantees your rent.
    - It is separate from the rent itself.
  guides: [paying-bills]
  phrase: pay
  terms:
    年間保証料: It comes round each year while you rent this home.
    保証委託契約: The contract that sets this fee.
    収納手数料: A handling charge for collecting the fee.
    賃料等: Your monthly rent and charges, which the company guarantees.

- id: home_insurance_renewal
  category: housing
  match:
    title: [renewal, bill, payment_request]
    subject: {火災保険: fire insurance, 家財: household contents, 借家人賠償: tenant's liability}
    not_in_title: {賃貸借契約: lease, 解約: cancellation}
  deadline_kind: pay
  amount_kind: due
  expects_deadline: true
  title: Home insurance renewal
  summary:
    - The fire and contents insurance on your home is up for renewal.
    - when: [due, cover_ends]
      text: If the premium is not received, your cover ends.
  steps:
    - Check that the address is still yours. If you have moved out, tell the insurer instead of renewing.
  guides: [paying-bills]
  phrase: renew_contract
  terms:
    満期日: Your current cover ends on this day.
    保険料: The price of the cover. The much larger figures are the most it would cover.
    家財: Your own belongings in the home.
    借家人賠償責任: Cover for damage that you cause to the landlord's property.
    払込期日: Missing this day can leave you without cover.

- id: move_out_settlement
  category: housing
  match:
    title: {精算: settlement, 清算: settlement, 原状回復: restoration, 敷金返還: return of the deposit}
    subject: {敷金: deposit, 原状回復: restoration, 退去: moving out}
  amount_kind: refund
  expects_amount: true
  title: Move-out settlement
  summary:
    - This sets the cleaning and repair costs of your old home against your deposit.
  steps:
    - Check each charge against your lease and any photos you took. Query what looks wrong, or ask the consumer hotline on 188.
  guides: [moving-out]
  phrase: ask_breakdown
  terms:
    敷金: The deposit from which the costs are taken.
    原状回復: The repairs and cleaning that are being charged.
    借主負担: Your share. This is the column to check.
    日割家賃: Rent for only part of your last month.
    差引返還額: What is left for you after the costs.

- id: lease_end_notice
  category: housing
  match:
    title: {退去: moving out, 解約: cancellation, 明渡: vacating, 明け渡: vacating, 立退: eviction, 立ち退: eviction, 契約終了: end of the contract, 契約の終了: end of the contract}
    subject: [rent, building]
    not_in_title: [bill, {精算: settlement, 清算: settlement}]
  title: Ending your lease
  summary:
    - This is about ending your lease and moving out.
  steps:
    - Check the dates against your lease. If you did not ask to leave, get advice before you sign. The consumer hotline is 188.
  closing_steps:
    - Photograph every room before you hand back the keys.
  guides: [moving-out]
  phrase: ask_contract
  terms:
    立会い: The check of the empty home, at which you should be present.
    原状回復: Repairs that you may be charged for.

- id: drain_cleaning
  category: housing
  match:
    title: {排水管: drain pipes, 雑排水: waste water, 高圧洗浄: pressure cleaning}
    not_in_title: [bill, receipt, {キャンペーン: promotion}]
  deadline_kind: visit
  expects_deadline: true
  title: Drain cleaning visit
  summary:
    - Workers are coming to clean the drains in your building.
    - when: to_visit
      unless: no_need_to_be_home
      text: Someone needs to be at home to let them in.
  steps:
    - &be_at_home
      when: to_visit
      unless: no_need_to_be_home
      text: Be at home at the time given for your flat.
    - Clear the space around the kitchen, bath and washing machine drains.
    - &ask_for_another_time If you cannot be there, contact the sender beforehand.
  phrase: reschedule
  terms:
    排水管: The pipes under your sinks, bath and washing machine.
    高圧洗浄: How the pipes are cleaned.
    ご在宅: Someone has to be at home to let the workers in.
    専有部: The inside of your own flat.
    予備日: A second chance if you miss your slot.

- id: fire_equipment_inspection
  category: housing
  match:
    title: {消防設備: fire equipment, 消防用設備: fire equipment, 火災報知: fire alarm, 消防点検: fire inspection, 火災警報器: smoke alarm, 防災設備: safety equipment}
    text: inspection
  deadline_kind: visit
  expects_deadline: true
  title: Fire alarm inspection
  summary:
    - Inspectors are coming to test the fire alarms and safety equipment in your building.
  steps:
    - *be_at_home
    - Make sure that they can reach the ceiling alarms and any escape ladder on the balcony.
    - *ask_for_another_time
  phrase: reschedule
  terms:
    消防用設備: The alarms, extinguishers and escape equipment being checked.
    感知器: The sensors on your ceilings.
    避難はしご: Keep the space around it clear.
    入室: The inspectors come into your flat.

- id: outage_notice
  category: housing
  has_variable_category: true
  match:
    title: {断水: water outage, 停電: power cut, 受水槽: water tank, 貯水槽: water tank}
  is_information_only: true
  title: Planned water or power cut
  summary:
    - when: power_cut
      text: The power will be off for planned work[ on {event_date}][, {time}].
    - unless: power_cut
      text: The water will be off for planned work[ on {event_date}][, {time}].
  steps:
    - when: water_outage
      text: Fill some bottles and a bucket beforehand, and do not run the washing machine during the work.
    - when: water_outage
      text: Afterwards, run a tap until the water is clear.
    - when: power_cut
      text: Charge your phone and switch off computers beforehand.
  phrase: ask_outage
  terms:
    断水: Taps and the toilet will not work during this time.
    停電: Lights, sockets and lifts may not work during this time.
    受水槽: The building's water tank, where the work is done.
    濁り水: You may see this briefly when the water comes back.
    復旧: When the supply comes back.

- id: construction_notice
  category: housing
  has_variable_category: true
  match:
    title: {工事: construction work, 修繕: repairs, 通行止: road closure, 交通規制: traffic restrictions, 塗装: painting, 剪定: tree pruning, エレベーター: elevator}
    not_in_title: [bill, receipt, form, {断水: water outage, 停電: power cut, 見積: estimate, 工事費: installation cost, 積立金: repair fund, 補助: subsidy}]
    not_in_text: {キャッシュバック: cashback, キャンペーン: promotion}
  is_information_only: true
  traits: [title_gloss]
  title: Planned works
  summary:
    - This announces building, maintenance or road work at or near your home.
  steps:
    - Check the dates and hours of the work, and whether you need to move a bicycle, a car or anything on your balcony.
  phrase: ask_effect
  terms:
    工事期間: Expect noise or limited access between these dates.
    通行止め: You will need another route.
    足場: Workers may pass outside your windows.

- id: management_change
  category: housing
  match:
    title: {管理会社変更: new management company, 管理会社の変更: new management company, 貸主変更: new landlord, 所有者変更: new owner, 賃貸人変更: new landlord, オーナー変更: new owner, 振込先変更: new bank account, 振込先の変更: new bank account, 口座変更: new bank account, 口座の変更: new bank account}
    subject: [rent, building]
  traits: [hidden_phone, own_payment_steps]
  title: New landlord, agent or rent account
  summary:
    - This says that your landlord, the managing agent or the account for your rent is changing.
    - Scams imitate this kind of letter, so confirm it first.
  steps:
    - Before you send rent to a new account, confirm the change with your current agent on a number that you already have.
  guides: [scam-mail]
  phrase: ask_genuine
  terms:
    振込先: Confirm any new account before you use it.
    管理会社: Your contact for repairs and rent.

- id: general_meeting_notice
  category: other
  has_variable_category: true
  match:
    title: {総会: general meeting}
    text: {委任状: proxy form, 議決権: voting right, 書面表決: written vote}
  deadline_kind: reply
  title: General meeting
  summary:
    - Members are being called to a general meeting[ on {event_date}].
  steps:
    - Say whether you will attend (出席) or not (欠席).
    - If you cannot go, hand in the proxy form (委任状) or vote in writing, as the letter allows.
  phrase: fill_form

- id: building_rules_notice
  category: housing
  match:
    title: {騒音: noise, 生活音: household noise, マナー: manners, 駐輪: bicycle parking, 迷惑: nuisance, 喫煙: smoking, 共用部: common areas, 共用廊下: shared corridor, 私物: personal items, 無断駐車: unauthorized parking, 放置自転車: abandoned bicycles, ペット: pets}
    subject: building
  traits: [title_gloss]
  title: Building rules
  summary:
    - Your building's management is writing about its rules for residents.
  closing_steps:
    - If you are not sure whether it is aimed at you, ask the management. 各位 or 皆様 at the top means that it went to everyone.
  phrase: ask_action
  terms:
    共用部: Halls, stairs and other areas that are not yours alone.
    撤去: Items can be taken away after the date given.

- id: public_housing_income_report
  category: housing
  match:
    title: {収入申告: income declaration, 収入報告: income report}
    subject: {営住宅: public housing, 住宅供給公社: housing corporation, 家賃: rent}
  deadline_kind: submit
  expects_deadline: true
  title: Income report for public housing
  summary:
    - The housing office needs your household's income to set your rent.
  steps:
    - Fill in the form for everyone who lives with you, and return it by the deadline.
  phrase: fill_form
  terms:
    収入申告: Your rent is worked out from this.
    近傍同種: The market rent, which can apply if you do not report.
