export const upperMoves = {
  arm_circles: {
    name: '手臂绕环',
    setup: '站好，双臂向两侧打开。',
    tip: '肩膀下沉，用手臂画小圈。',
  },
  standing_w_squeeze: {
    name: '站姿夹背',
    setup: '举起双手，手肘向下弯曲。',
    tip: '把两侧肩胛骨向中间夹紧。',
  },
  overhead_arm_press: {
    name: '徒手推举',
    setup: '站好，双手举到肩膀两侧。',
    tip: '手臂向上伸直，腹部收紧。',
  },
  tabletop_push_up: {
    name: '四点俯卧撑',
    setup: '双手和膝盖撑地，双手比肩稍宽。',
    tip: '让胸口落在双手之间。',
  },
  knee_push_up: {
    name: '跪姿俯卧撑',
    setup: '双手撑地，膝盖向后移。',
    tip: '从头到膝盖，保持一条直线。',
  },
  push_up: {
    name: '标准俯卧撑',
    setup: '双手比肩稍宽，双腿向后伸直。',
    tip: '全身收紧，手肘朝向斜后方。',
  },
  pike_push_up: {
    name: '折刀俯卧撑',
    setup: '手脚撑地，把臀部抬到最高。',
    tip: '臀部保持抬高，头慢慢向下。',
  },
  plank_shoulder_tap: {
    name: '平板交替摸肩',
    setup: '双手撑地，双腿伸直分开。',
    tip: '轻拍另一侧肩膀，身体不要晃。',
  },
  prone_w_raise: {
    name: '俯卧夹背',
    setup: '趴在垫子上，手肘弯曲放在两侧。',
    tip: '抬起手臂，眼睛看着垫子。',
  },
  superman: {
    name: '超人式',
    setup: '趴在垫子上，双手向前伸直。',
    tip: '手脚稍微抬起就可以了。',
  },
  reverse_tabletop_lift: {
    name: '反向桌式',
    setup: '坐好，弯曲膝盖，双手撑在身后。',
    tip: '打开胸口，把臀部向上推。',
  },
};
