import type { CourseId } from '@/domain/courseId';

import type { CourseText } from '../contentText';

export const courses: Record<CourseId, CourseText> = {
  restart_from_zero: {
    title: 'ゼロから再スタート',
    description: '久しぶりに体を動かす方の、最初の一歩に。',
    intensity: 'とてもやさしい内容です。ジャンプはなく、ひざや手首にも負担をかけません。',
  },
  morning_wake_up: {
    title: '朝の目覚めストレッチ',
    description: '体がこわばる朝に。寝た姿勢から始めて、少しずつ起き上がります。',
    intensity: 'やさしめ。体が温まるまでは、小さく動きましょう。',
  },
  desk_break: {
    title: '仕事の合間のリフレッシュ',
    description: '座りっぱなしの体を、デスクの横で伸ばします。',
    intensity: 'やさしめ。汗をかかないので、着替えもいりません。',
  },
  neck_and_shoulders: {
    title: '首と肩をほぐす',
    description: 'パソコンやスマホを長く見たあとに。',
    intensity: 'やさしめ。頭は引っ張らず、ゆっくり動かしましょう。',
  },
  easy_back: {
    title: '背中と腰をゆるめる',
    description: '長く座った日に、背骨を丸めて、反らして、ひねります。',
    intensity: 'やさしめ。すべてマットの上で、気持ちのいい範囲で行います。',
  },
  before_bed: {
    title: '寝る前のストレッチ',
    description: '一日の終わりに、静かにじっくり伸ばします。',
    intensity: 'とてもやさしい内容です。最後はゆっくりした呼吸で終わります。',
  },
  low_energy_day: {
    title: '疲れた日の寝たままケア',
    description: '何もしたくない夜に。これも立派な一日分です。',
    intensity: 'いちばん軽いコースです。最後まで仰向けのまま行います。',
  },
  tired_legs: {
    title: '脚のクールダウン',
    description: 'ウォーキングや立ち仕事のあとに、ふくらはぎからお尻まで。',
    intensity: 'ほどよい強さ。脚が温かいうちに行うのがおすすめです。',
  },
  open_hips: {
    title: '股関節をやわらかく',
    description: '座りっぱなしで硬く感じる股関節を、時間をかけて伸ばします。',
    intensity: '深めのストレッチで、ひざをつく動きもあります。痛くない範囲で。',
  },
  head_to_toe: {
    title: '全身じっくりストレッチ',
    description: '休養日や、時間のある週末に。全身をくまなく伸ばします。',
    intensity: '長めですが穏やかです。立った姿勢から寝た姿勢へ進みます。',
  },
  core_first_steps: {
    title: 'はじめての体幹',
    description: '上体起こしなしで、お腹に力を入れる感覚を取り戻します。',
    intensity: '軽め。短いひざつきプランクが1回だけで、休憩もたっぷりです。',
  },
  standing_core: {
    title: '立ったまま体幹',
    description: '床に寝るのがおっくうな日も、立ったままお腹まわりを動かせます。',
    intensity: '軽め。ふらつくときは、壁の近くで行いましょう。',
  },
  abs_on_your_back: {
    title: '仰向けで腹筋',
    description: 'プランクが苦手な方に向けた、定番の腹筋メニューです。',
    intensity: 'ほどよい強さで2セット。ひざや手首には負担をかけません。',
  },
  plank_builder: {
    title: 'プランクに挑戦',
    description: 'ひざつきから始めて、30秒のプランクを目指します。',
    intensity: 'ほどよい強さ。腰が落ちてきたら、ひざをつきましょう。',
  },
  steady_back: {
    title: '背骨を支える体幹',
    description: '一日中姿勢を支える筋肉を、ゆっくり丁寧に鍛えます。',
    intensity: 'ほどよい強さで2セット。速さより、安定を意識しましょう。',
  },
  twist_and_turn: {
    title: 'ひねって脇腹',
    description: '基本に慣れてきたら、ひねる動きで脇腹を鍛えましょう。',
    intensity: 'ほどよい強さ。ひねりが多いので、反動をつけずに行います。',
  },
  quick_core: {
    title: '短時間で集中腹筋',
    description: '運動に慣れた方の、忙しい日に。',
    intensity: 'きつめ。短い休憩をはさんで、腹筋6種目を続けます。',
  },
  core_challenge: {
    title: '体幹チャレンジ',
    description: '30秒のプランクが楽になった方の、次の目標に。',
    intensity: 'きつめの2セット。フォームが崩れたら、やさしい動きに替えましょう。',
  },
  legs_first_steps: {
    title: 'はじめての足腰',
    description: '階段がきつく感じるようになったら、ここから。',
    intensity: '軽め。ひざは浅く曲げるだけです。',
  },
  kind_to_knees: {
    title: 'ひざにやさしい脚トレ',
    description: 'しゃがむ動きを避けたい方に。脚とお尻を鍛えます。',
    intensity: '軽め。スクワットやランジ、ひざをつく動きはありません。',
  },
  evening_legs: {
    title: '夜のゆるい脚トレ',
    description: '寝る前に、マットの上で静かに少しだけ。',
    intensity: '軽め。最後の3種目はストレッチです。',
  },
  squat_basics: {
    title: 'スクワットの基本',
    description: 'はじめての方も、順を追ってフォームを身につけられます。',
    intensity: 'ほどよい強さ。かかとが浮かない深さまでにしましょう。',
  },
  steady_on_your_feet: {
    title: 'ふらつかない足腰',
    description: '片足立ちでぐらつく方のための、バランス練習です。',
    intensity: 'ほどよい強さ。片足で立つので、壁に手が届く場所で行いましょう。',
  },
  glute_wake_up: {
    title: 'お尻を目覚めさせる',
    description: '座ってばかりで休んでいるお尻の筋肉を動かします。',
    intensity: 'ほどよい強さ。四つんばいの動きがあります。',
  },
  strong_legs: {
    title: '強い脚をつくる',
    description: '坂道や山歩きに備えて、スクワットとランジで鍛えます。',
    intensity: 'きつめの2セット。ジャンプがないので静かにできます。',
  },
  leg_day: {
    title: '下半身チャレンジ',
    description: '元気が余っている日に、筋力と瞬発力をまとめて。',
    intensity: 'きつめ。ジャンプが2セット入ります。翌日は脚を休ませましょう。',
  },
  stand_tall: {
    title: '背すじすっきり',
    description: '猫背になっていると気づいたときに。',
    intensity: '軽め。使うのは腕の重さだけです。',
  },
  first_push_ups: {
    title: 'はじめての腕立て',
    description: '腕立て伏せがまだできない方は、ひざつきから。',
    intensity: 'ほどよい強さ。1回は短めですが、手首とひざに体重がかかります。',
  },
  strong_back: {
    title: '背中を鍛える',
    description: 'デスクワークでは使わない、体の後ろ側を動かします。',
    intensity: 'ほどよい強さ。うつ伏せの動きは、少し上げるだけで十分です。',
  },
  arms_and_shoulders: {
    title: '二の腕と肩',
    description: '押す、持ち上げる、運ぶ。毎日使う力を育てます。',
    intensity: 'ほどよい強さ。マットで2セット行い、手首に体重がかかります。',
  },
  push_up_power: {
    title: '腕立てチャレンジ',
    description: 'ひざつき腕立てでは物足りなくなった方に。',
    intensity: 'きつめの2セット。押す動きと背中の動きを交互に行います。',
  },
  indoor_walk: {
    title: 'おうちウォーキング',
    description: '雨の日も、マットの上でちょっとお散歩。',
    intensity: '軽め。おしゃべりできるくらいのペースで。',
  },
  second_week: {
    title: '再スタート2週目',
    description: '「ゼロから再スタート」に慣れたら、次はこちら。',
    intensity: '軽め。少し長く、少し活発になりますが、ジャンプはありません。',
  },
  boxing_break: {
    title: '気分転換ボクシング',
    description: 'もやもやした日は、3ラウンドのパンチですっきり。',
    intensity: '軽めからほどよい強さまで。速さは自分で調整できます。',
  },
  first_jumps: {
    title: 'はじめてのジャンプ',
    description: 'ステップに慣れたら、少しずつジャンプを取り入れましょう。',
    intensity: 'ほどよい強さ。軽い動きをはさみながら、短いジャンプを3セット。',
  },
  quiet_cardio: {
    title: 'マンションでも静かに有酸素',
    description: '下の階を気にせず、しっかり汗をかきたいときに。',
    intensity: 'ほどよい強さが続き、少し息が弾みます。',
  },
  short_intervals: {
    title: '20秒インターバル',
    description: '運動に慣れた方が、短い時間でしっかり動きたいときに。',
    intensity: 'きつめで、ジャンプがあります。声が出せないほど苦しければペースを落として。',
  },
  full_body_circuit: {
    title: '全身サーキット',
    description: '再スタートからどこまで来たか、試してみましょう。',
    intensity: 'いちばんきついコースです。ジャンプや腕立て伏せを含む2セット。',
  },
};
