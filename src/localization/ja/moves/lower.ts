export const lowerMoves = {
  mini_squat: {
    name: 'ミニスクワット',
    setup: '足を腰の幅に開いて立ちます。',
    tip: 'かかとはつけたまま、浅くしゃがみます。',
  },
  squat: {
    name: 'スクワット',
    setup: '足を肩幅に開いて立ちます。',
    tip: 'ひざとつま先の向きをそろえましょう。',
  },
  reverse_lunge: {
    name: 'バックランジ',
    setup: '立った姿勢から、片足ずつ後ろに引きます。',
    tip: '前のかかとで床を押して、戻りましょう。',
  },
  side_lunge: {
    name: 'サイドランジ',
    setup: '足を大きく開いて立ちます。',
    tip: 'お尻を引いて、反対の脚は伸ばします。',
  },
  hip_hinge: {
    name: 'ヒップヒンジ',
    setup: '手を腰に当て、ひざを軽くゆるめます。',
    tip: '背中はまっすぐ、お尻を後ろに引きます。',
  },
  calf_raise: {
    name: 'かかと上げ',
    setup: '足を少し開いて、まっすぐ立ちます。',
    tip: '高く上げて、ゆっくり下ろしましょう。',
  },
  standing_side_leg_raise: {
    name: 'サイドレッグレイズ',
    short: 'サイドレッグ',
    setup: '立って、片足に体重を乗せます。',
    tip: '体を傾けずに、脚を真横に上げます。',
  },
  glute_bridge: {
    name: 'ヒップリフト',
    setup: '仰向けでひざを立て、腕は体の横へ。',
    tip: 'かかとで床を押して、お尻を上げます。',
  },
  single_leg_bridge: {
    name: '片脚ヒップリフト',
    setup: '仰向けでひざを立て、片脚を伸ばします。',
    tip: '骨盤が傾かないように上げましょう。',
  },
  straight_leg_raise: {
    name: '仰向け脚上げ',
    setup: '仰向けで、片方のひざを立てます。',
    tip: '伸ばした脚を、ひざの高さまで上げます。',
  },
  clamshell: {
    name: 'クラムシェル',
    setup: '横向きに寝て、両ひざを曲げます。',
    tip: 'かかとをつけたまま、上のひざを開きます。',
  },
  side_lying_leg_raise: {
    name: '横向き脚上げ',
    setup: '横向きに寝て、上の脚を伸ばします。',
    tip: 'つま先は正面のまま、ゆっくり上げます。',
  },
  donkey_kick: {
    name: 'ドンキーキック',
    setup: '四つんばいで、片ひざを浮かせます。',
    tip: '腰を反らさず、足の裏を天井へ。',
  },
};
