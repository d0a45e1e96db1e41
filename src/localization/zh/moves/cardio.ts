export const cardioMoves = {
  march_in_place: {
    name: '原地踏步',
    setup: '身体站直，手臂放松。',
    tip: '手臂自然摆动，落脚要轻。',
  },
  side_step: {
    name: '左右并步',
    setup: '站好，两侧留出空间。',
    tip: '一步打开，一步并拢，膝盖放松。',
  },
  heel_dig: {
    name: '脚跟点地',
    setup: '身体站直，双脚轮流向前点地。',
    tip: '脚跟落地时，脚尖向上勾。',
  },
  step_jack: {
    name: '开合步',
    setup: '双脚并拢，手臂自然下垂。',
    tip: '向侧面迈步，同时举起双手。',
  },
  shadow_boxing: {
    name: '原地出拳',
    setup: '膝盖微弯，双手握拳放在下巴前。',
    tip: '出拳时，手臂不要完全伸直。',
  },
  jumping_jack: {
    name: '开合跳',
    setup: '双脚并拢站好，双手放在两侧。',
    tip: '用前脚掌轻轻落地。',
  },
  high_knees: {
    name: '高抬腿',
    setup: '身体站直，在原地跑起来。',
    tip: '膝盖抬高，身体不要后仰。',
  },
  squat_jump: {
    name: '深蹲跳',
    setup: '双脚与肩同宽，先下蹲，再跳起。',
    tip: '落地要轻，弯曲膝盖缓冲。',
  },
  slow_mountain_climber: {
    name: '慢速登山',
    setup: '双手撑地，手臂和双腿伸直。',
    tip: '膝盖轮流靠近胸口，臀部放低。',
  },
  step_back_burpee: {
    name: '简易波比',
    setup: '先下蹲撑地，双脚再依次向后迈。',
    tip: '一步一步收回，再完全站直。',
  },
};
