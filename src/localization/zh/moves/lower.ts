export const lowerMoves = {
  mini_squat: {
    name: '小幅深蹲',
    setup: '站好，双脚稍微分开。',
    tip: '臀部稍微向后坐，脚跟不要离地。',
  },
  squat: {
    name: '徒手深蹲',
    setup: '双脚分开，与肩同宽。',
    tip: '挺胸，膝盖和脚尖方向一致。',
  },
  reverse_lunge: {
    name: '后撤弓步',
    setup: '身体站直，双腿轮流向后迈。',
    tip: '前脚的脚跟发力，站起来。',
  },
  side_lunge: {
    name: '侧弓步',
    setup: '双脚大幅分开，脚尖朝前。',
    tip: '臀部向后坐，另一条腿伸直。',
  },
  hip_hinge: {
    name: '站姿屈髋',
    setup: '双手叉腰，膝盖微微弯曲。',
    tip: '臀部向后推，背部保持平直。',
  },
  calf_raise: {
    name: '站姿提踵',
    setup: '身体站直，双脚自然分开。',
    tip: '脚跟尽量抬高，再慢慢放下。',
  },
  standing_side_leg_raise: {
    name: '站姿侧抬腿',
    setup: '站好，把重心移到一只脚上。',
    tip: '腿向侧面抬起，身体不要歪。',
  },
  glute_bridge: {
    name: '仰卧臀桥',
    setup: '平躺，弯曲膝盖，双脚踩稳。',
    tip: '脚跟发力，把臀部抬起来。',
  },
  single_leg_bridge: {
    name: '单腿臀桥',
    setup: '平躺，弯曲膝盖，伸直一条腿。',
    tip: '抬起时，骨盆不要倾斜。',
  },
  straight_leg_raise: {
    name: '直腿抬高',
    setup: '平躺，一条腿弯曲，另一条腿伸直。',
    tip: '抬到另一侧膝盖的高度就好。',
  },
  clamshell: {
    name: '蚌式开合',
    setup: '侧躺，双腿并拢，弯曲膝盖。',
    tip: '双脚靠在一起，打开上方的膝盖。',
  },
  side_lying_leg_raise: {
    name: '侧卧抬腿',
    setup: '侧躺，把上方的腿伸直。',
    tip: '脚尖朝前，慢慢抬起。',
  },
  donkey_kick: {
    name: '跪姿后抬腿',
    setup: '双手和膝盖撑地，抬起一条腿。',
    tip: '脚底推向天花板，不要塌腰。',
  },
};
