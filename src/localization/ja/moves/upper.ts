export const upperMoves = {
  arm_circles: {
    name: '腕回し',
    setup: '立って、両腕を横に広げます。',
    tip: '肩を下げて、小さく回しましょう。',
  },
  standing_w_squeeze: {
    name: '肩甲骨寄せ',
    setup: '立って両手を上げ、ひじを曲げます。',
    tip: 'ひじを引いて、背中をぎゅっと寄せます。',
  },
  overhead_arm_press: {
    name: 'ショルダープレス',
    setup: '立って、両手を肩の横に構えます。',
    tip: '腰を反らさず、真上に伸ばしましょう。',
  },
  tabletop_push_up: {
    name: '四つんばい腕立て',
    setup: 'ひざをつき、手を少し広めに置きます。',
    tip: '両手の間に、胸を下ろしましょう。',
  },
  knee_push_up: {
    name: 'ひざつき腕立て',
    setup: '両手をついて、ひざを後ろに引きます。',
    tip: '頭からひざまで、まっすぐ保ちましょう。',
  },
  push_up: {
    name: '腕立て伏せ',
    setup: '手を肩幅より広くつき、脚を伸ばします。',
    tip: '体は一直線、ひじは斜め後ろに曲げます。',
  },
  pike_push_up: {
    name: 'パイクプッシュアップ',
    short: 'パイク腕立て',
    setup: '両手をつき、お尻を高く上げます。',
    tip: 'お尻は高いまま、頭をゆっくり下ろします。',
  },
  plank_shoulder_tap: {
    name: 'ショルダータップ',
    setup: '腕立ての姿勢で、足を開きます。',
    tip: '腰を揺らさず、反対の肩にタッチします。',
  },
  prone_w_raise: {
    name: 'うつ伏せWレイズ',
    setup: 'ひじを曲げて、体の横に置きます。',
    tip: '目線は床のまま、腕を浮かせましょう。',
  },
  superman: {
    name: 'スーパーマン',
    setup: 'うつ伏せで、両手を前に伸ばします。',
    tip: '手足は少し浮かせるだけで大丈夫です。',
  },
  reverse_tabletop_lift: {
    name: 'テーブルのポーズ',
    setup: 'ひざを立てて座り、手を後ろにつきます。',
    tip: '胸を開いて、お尻を持ち上げましょう。',
  },
};
