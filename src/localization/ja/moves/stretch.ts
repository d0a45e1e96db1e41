export const stretchMoves = {
  shoulder_rolls: {
    name: 'ゆっくり肩回し',
    setup: 'まっすぐ立って、腕の力を抜きます。',
    tip: '前から後ろに、大きく回しましょう。',
  },
  neck_side_stretch: {
    name: '首のストレッチ',
    setup: 'まっすぐ立って、頭をゆっくり横に倒します。',
    tip: '肩は下げたまま、痛くない範囲で。',
  },
  standing_side_bend: {
    name: '脇腹のストレッチ',
    setup: '片手を上げて、体を横に倒します。',
    tip: '胸は正面のまま、遠くへ伸びましょう。',
  },
  chest_opener: {
    name: '胸のストレッチ',
    setup: '立って、背中の後ろで手を組みます。',
    tip: '腰を反らさずに、胸を開きましょう。',
  },
  cross_body_shoulder_stretch: {
    name: '肩のストレッチ',
    setup: '片腕を胸の前で抱えます。',
    tip: '肩が上がらないようにしましょう。',
  },
  standing_calf_stretch: {
    name: 'ふくらはぎ伸ばし',
    setup: '片足を引いて、前のひざを曲げます。',
    tip: '後ろのかかとは、床につけたままです。',
  },
  standing_hip_flexor_stretch: {
    name: '脚の付け根伸ばし',
    setup: '片足を引いて、かかとを上げます。',
    tip: '骨盤を立てて、上半身はまっすぐに。',
  },
  hip_circles: {
    name: '腰回し',
    setup: '立って、両手を腰に当てます。',
    tip: '頭は動かさず、なめらかに回しましょう。',
  },
  cat_cow: {
    name: '猫と牛のポーズ',
    setup: '手を肩の下について、四つんばいになります。',
    tip: '吸って背中を反らし、吐いて丸めます。',
  },
  childs_pose: {
    name: 'チャイルドポーズ',
    setup: '正座から、両手を前に伸ばします。',
    tip: 'おでこを下ろして、背中をゆるめましょう。',
  },
  kneeling_hip_flexor_stretch: {
    name: 'ローランジ',
    setup: '片ひざをついて、反対の足を前に出します。',
    tip: '体を起こしたまま、腰を前に進めます。',
  },
  downward_dog: {
    name: '下向きの犬のポーズ',
    short: 'ダウンドッグ',
    setup: '四つんばいから、お尻を高く上げます。',
    tip: 'ひざは曲げてもいいので、背中を長く。',
  },
  sphinx: {
    name: 'スフィンクス',
    setup: 'うつ伏せでひじをつき、胸を起こします。',
    tip: '腰の力を抜いて、首を長く保ちましょう。',
  },
  butterfly_stretch: {
    name: '内もものストレッチ',
    short: '内もも伸ばし',
    setup: '座って、足の裏を合わせます。',
    tip: '背中を伸ばし、ひざは自然に下ろします。',
  },
  supine_hamstring_stretch: {
    name: 'もも裏のストレッチ',
    short: 'もも裏伸ばし',
    setup: '仰向けで片脚を上げ、ももを持ちます。',
    tip: 'ひざは少し曲がっても大丈夫です。',
  },
  figure_four_stretch: {
    name: 'お尻のストレッチ',
    setup: '仰向けで、足首を反対のひざに乗せます。',
    tip: '頭は床につけたまま、脚を引き寄せます。',
  },
  supine_twist: {
    name: '仰向けツイスト',
    setup: '腕を広げて、両ひざを横に倒します。',
    tip: '両肩は、マットにつけておきましょう。',
  },
  knees_to_chest: {
    name: '両ひざ抱え',
    setup: '仰向けでひざを抱えます。',
    tip: '腰をマットに沈めるイメージです。',
  },
  side_lying_quad_stretch: {
    name: '前もものストレッチ',
    short: '前もも伸ばし',
    setup: '横向きに寝て、上の足首を持ちます。',
    tip: 'ひざをそろえて、かかとをお尻に寄せます。',
  },
  belly_breathing: {
    name: '腹式呼吸',
    setup: '仰向けで、両手をお腹に当てます。',
    tip: 'お腹をふくらませて、ゆっくり吐きます。',
  },
};
