export const cardioMoves = {
  march_in_place: {
    name: 'その場で足踏み',
    setup: '楽な姿勢で立ちます。',
    tip: '腕を振って、足は静かに下ろしましょう。',
  },
  side_step: {
    name: 'サイドステップ',
    setup: '足をそろえて立ちます。',
    tip: 'ひざをやわらかく、左右に動きましょう。',
  },
  heel_dig: {
    name: 'かかとタッチ',
    setup: '立って、かかとを交互に前へ出します。',
    tip: 'つま先をしっかり上に向けましょう。',
  },
  step_jack: {
    name: 'ステップジャック',
    setup: '足をそろえて、腕を下ろします。',
    tip: '片足を横に出しながら、両手を上げます。',
  },
  shadow_boxing: {
    name: 'シャドーボクシング',
    short: 'ボクシング',
    setup: '両手を握って、あごの前に構えます。',
    tip: 'ひじを伸ばしきらずに、パンチしましょう。',
  },
  jumping_jack: {
    name: 'ジャンピングジャック',
    short: '開閉ジャンプ',
    setup: '足を閉じて、まっすぐ立ちます。',
    tip: '手足を大きく開いて、軽く着地しましょう。',
  },
  high_knees: {
    name: 'もも上げ',
    setup: '背すじを伸ばして、その場で走ります。',
    tip: '体を反らさず、ひざを高く上げましょう。',
  },
  squat_jump: {
    name: 'ジャンプスクワット',
    short: 'ジャンプ',
    setup: '足を肩幅に開いて構えます。',
    tip: 'ひざを曲げて、静かに着地しましょう。',
  },
  slow_mountain_climber: {
    name: 'マウンテンクライマー',
    short: 'クライマー',
    setup: '腕立ての姿勢になります。',
    tip: '腰は低く、ひざをゆっくり胸に寄せます。',
  },
  step_back_burpee: {
    name: 'ステップバーピー',
    setup: 'しゃがんで手をつき、足を後ろへ運びます。',
    tip: '片足ずつ戻して、しっかり立ちましょう。',
  },
};
