export const stretchMoves = {
  shoulder_rolls: {
    name: '肩部绕环',
    setup: '身体站直，双臂放松。',
    tip: '向上、向后，慢慢画圈。',
  },
  neck_side_stretch: {
    name: '颈部侧向拉伸',
    setup: '身体站直，头慢慢倒向一侧。',
    tip: '肩膀下沉，有轻微拉伸感就好。',
  },
  standing_side_bend: {
    name: '站姿侧弯',
    setup: '单手举过头顶，身体弯向另一侧。',
    tip: '胸口朝前，手臂向远处延伸。',
  },
  chest_opener: {
    name: '胸部拉伸',
    setup: '身体站直，双手在背后相扣。',
    tip: '挺起胸口，腰部不要向前顶。',
  },
  cross_body_shoulder_stretch: {
    name: '肩部拉伸',
    setup: '一只手臂伸直，抱在胸前。',
    tip: '肩膀放松，不要耸肩。',
  },
  standing_calf_stretch: {
    name: '小腿拉伸',
    setup: '一只脚向后迈，前腿弯曲。',
    tip: '后脚的脚跟要踩住地面。',
  },
  standing_hip_flexor_stretch: {
    name: '站姿髋部拉伸',
    setup: '一只脚向后迈，抬起脚跟。',
    tip: '收紧臀部，上身保持直立。',
  },
  hip_circles: {
    name: '髋部绕环',
    setup: '双脚分开，双手叉腰。',
    tip: '头部保持稳定，慢慢画圈。',
  },
  cat_cow: {
    name: '猫牛式',
    setup: '双手和膝盖撑地。',
    tip: '吸气时抬头，呼气时拱背。',
  },
  childs_pose: {
    name: '婴儿式',
    setup: '跪坐在脚跟上，双手向前伸。',
    tip: '额头轻轻放下，放松整个背部。',
  },
  kneeling_hip_flexor_stretch: {
    name: '跪姿弓步拉伸',
    setup: '单膝跪地，另一只脚踩在前方。',
    tip: '上身挺直，重心慢慢向前移。',
  },
  downward_dog: {
    name: '下犬式',
    setup: '手脚撑地，臀部向上抬高。',
    tip: '膝盖可以弯曲，背部保持伸展。',
  },
  sphinx: {
    name: '人面狮身式',
    setup: '趴在垫子上，用小臂撑起上身。',
    tip: '腰部放松，脖子向上伸长。',
  },
  butterfly_stretch: {
    name: '蝴蝶式',
    setup: '坐在垫子上，脚心相对，膝盖打开。',
    tip: '背部挺直，让膝盖自然下沉。',
  },
  supine_hamstring_stretch: {
    name: '大腿后侧拉伸',
    setup: '平躺，抬起一条腿，双手抱住大腿。',
    tip: '膝盖可以微弯，不要拉到疼痛。',
  },
  figure_four_stretch: {
    name: '仰卧臀部拉伸',
    setup: '平躺，把脚踝放在另一侧膝盖上。',
    tip: '头部不要抬起，把腿轻轻拉近。',
  },
  supine_twist: {
    name: '仰卧扭转',
    setup: '平躺，双臂打开，膝盖倒向一侧。',
    tip: '两边肩膀都不要离开垫子。',
  },
  knees_to_chest: {
    name: '仰卧抱膝',
    setup: '平躺，双手抱住膝盖。',
    tip: '让腰部慢慢贴向垫子。',
  },
  side_lying_quad_stretch: {
    name: '大腿前侧拉伸',
    setup: '侧躺，在身后抓住上方的脚踝。',
    tip: '膝盖并拢，脚跟靠近臀部。',
  },
  belly_breathing: {
    name: '腹式呼吸',
    setup: '平躺，双手放在肚子上。',
    tip: '吸气时肚子鼓起，再慢慢呼气。',
  },
};
