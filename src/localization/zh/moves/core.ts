export const coreMoves = {
  pelvic_tilt: {
    name: '骨盆后倾',
    setup: '平躺，弯曲膝盖。',
    tip: '把腰压向地面，然后放松。',
  },
  supine_toe_tap: {
    name: '仰卧脚尖点地',
    setup: '平躺，抬起双腿，膝盖弯成直角。',
    tip: '双脚轮流点地，腰部不要抬起。',
  },
  dead_bug: {
    name: '仰卧死虫式',
    setup: '平躺，双手向上伸直，抬起膝盖。',
    tip: '腰部贴地，伸出相反的手和脚。',
  },
  bird_dog: {
    name: '鸟狗式',
    setup: '跪姿撑地，伸出一只手和另一侧的腿。',
    tip: '手脚向远处伸，骨盆保持水平。',
  },
  crunch: {
    name: '仰卧卷腹',
    setup: '平躺，弯曲膝盖，双手放在头后。',
    tip: '用腹部发力，不要拉脖子。',
  },
  reverse_crunch: {
    name: '反向卷腹',
    setup: '平躺，抬起膝盖，双手放在两侧。',
    tip: '慢慢卷起臀部，不要靠惯性。',
  },
  bicycle_crunch: {
    name: '单车卷腹',
    setup: '平躺，抬起双腿，双手放在头后。',
    tip: '肩膀转向另一侧的膝盖。',
  },
  hollow_hold: {
    name: '空心支撑',
    setup: '平躺，抬起肩膀、手臂和双腿。',
    tip: '腰部贴紧地面，保持呼吸。',
  },
  knee_forearm_plank: {
    name: '跪姿平板支撑',
    setup: '小臂撑地，膝盖向后移。',
    tip: '收紧腹部，自然呼吸。',
  },
  forearm_plank: {
    name: '平板支撑',
    setup: '手肘放在肩膀下方，双腿伸直。',
    tip: '身体成一条直线，保持呼吸。',
  },
  knee_side_plank: {
    name: '跪姿侧支撑',
    setup: '侧躺，弯曲膝盖，用手肘撑地。',
    tip: '臀部抬高，均匀呼吸。',
  },
  side_plank: {
    name: '侧平板支撑',
    setup: '侧躺，双腿伸直，用手肘撑地。',
    tip: '用力推开地面，保持呼吸。',
  },
  russian_twist: {
    name: '俄罗斯转体',
    setup: '坐好，弯曲膝盖，上身稍微向后。',
    tip: '转动整个上身，不要只动手臂。',
  },
  standing_cross_crunch: {
    name: '站姿交叉提膝',
    setup: '身体站直，双手放在头后。',
    tip: '膝盖靠近另一侧的手肘。',
  },
};
