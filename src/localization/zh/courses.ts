import type { CourseId } from '@/domain/courseId';

import type { CourseText } from '../contentText';

export const courses: Record<CourseId, CourseText> = {
  restart_from_zero: {
    title: '从零重新开始',
    description: '很久没运动也没关系，就从这一节开始。',
    intensity: '非常轻松。没有跳跃，不给膝盖和手腕增加负担。',
  },
  morning_wake_up: {
    title: '晨间唤醒',
    description: '适合身体发僵的早晨，从躺着开始，慢慢站起来。',
    intensity: '轻松。身体热起来之前，幅度小一些。',
  },
  desk_break: {
    title: '工间放松',
    description: '坐久了就站起来，在桌边舒展一下。',
    intensity: '轻松。不出汗，也不用换衣服。',
  },
  neck_and_shoulders: {
    title: '肩颈舒展',
    description: '长时间看电脑、手机之后，松一松肩颈。',
    intensity: '轻松。动作放慢，不要用手扳头。',
  },
  easy_back: {
    title: '腰背放松',
    description: '坐了一整天，让脊柱朝各个方向动一动。',
    intensity: '轻松，全程在垫上。在舒服的范围内活动。',
  },
  before_bed: {
    title: '睡前拉伸',
    description: '用安静、缓慢的拉伸结束这一天。',
    intensity: '非常轻松，全程在垫上，以缓慢呼吸收尾。',
  },
  low_energy_day: {
    title: '累了就躺着练',
    description: '只想躺着的晚上，这样练也算数。',
    intensity: '最轻松的一节，全程仰卧。',
  },
  tired_legs: {
    title: '腿部放松',
    description: '走路或久站之后，从小腿一直拉伸到臀部。',
    intensity: '强度适中，趁双腿还热着时做最好。',
  },
  open_hips: {
    title: '髋部舒展',
    description: '久坐后髋部发紧，花点时间慢慢打开。',
    intensity: '拉伸较深，含跪姿动作。有拉伸感即可，不要忍痛。',
  },
  head_to_toe: {
    title: '全身拉伸',
    description: '休息日或悠闲的周末，从头到脚拉伸一遍。',
    intensity: '时间较长但很舒缓，从站姿逐步过渡到躺姿。',
  },
  core_first_steps: {
    title: '核心入门',
    description: '不做仰卧起坐，先找回腹部发力的感觉。',
    intensity: '较轻松。只有一次短暂的跪姿平板支撑，休息充足。',
  },
  standing_core: {
    title: '站着练核心',
    description: '不想躺下的时候，站着也能练腰腹。',
    intensity: '较轻松。站不稳的话，可以靠近墙边练。',
  },
  abs_on_your_back: {
    title: '躺着练腹',
    description: '不喜欢平板支撑？试试这些经典的腹部动作。',
    intensity: '强度适中，共两轮，不给膝盖和手腕增加负担。',
  },
  plank_builder: {
    title: '平板支撑进阶',
    description: '从跪姿开始，一步步撑到30秒。',
    intensity: '强度适中。腰一往下塌，就把膝盖放下来。',
  },
  steady_back: {
    title: '腰背稳定',
    description: '放慢节奏，练一练整天支撑身体的肌肉。',
    intensity: '强度适中，共两轮。稳比快更重要。',
  },
  twist_and_turn: {
    title: '侧腹转体',
    description: '基础动作熟练之后，来练练腰的两侧。',
    intensity: '强度适中，转体较多，动作要平稳。',
  },
  quick_core: {
    title: '核心速练',
    description: '有基础但时间紧，就练这一节。',
    intensity: '强度较高。六个腹部动作连着做，休息很短。',
  },
  core_challenge: {
    title: '核心挑战',
    description: '30秒平板支撑已经不难？这是下一个目标。',
    intensity: '强度较高，共两轮。动作变形时就换简单的版本。',
  },
  legs_first_steps: {
    title: '腿部入门',
    description: '觉得爬楼梯比以前吃力，就从这里开始。',
    intensity: '较轻松，膝盖只需小幅弯曲。',
  },
  kind_to_knees: {
    title: '膝盖友好练腿',
    description: '不想下蹲，也能练到腿和臀。',
    intensity: '较轻松。没有深蹲、弓步和跪姿动作。',
  },
  evening_legs: {
    title: '晚间垫上练腿',
    description: '睡前在垫子上，安安静静地练一会儿。',
    intensity: '较轻松，最后三个动作是拉伸。',
  },
  squat_basics: {
    title: '深蹲基础',
    description: '刚接触深蹲？一步一步把动作学会。',
    intensity: '强度适中，蹲到脚跟不离地的深度就好。',
  },
  steady_on_your_feet: {
    title: '站稳练平衡',
    description: '单脚站立容易晃？来练练平衡。',
    intensity: '强度适中，单腿动作较多，请在能扶到墙的地方练。',
  },
  glute_wake_up: {
    title: '臀部唤醒',
    description: '让坐了一整天的臀部重新发力。',
    intensity: '强度适中，部分动作需要手和膝盖撑地。',
  },
  strong_legs: {
    title: '腿部力量',
    description: '用深蹲和弓步，为爬坡、徒步打好基础。',
    intensity: '强度较高但很安静，共两轮，没有跳跃。',
  },
  leg_day: {
    title: '下肢挑战',
    description: '精力充沛的日子，力量和爆发力一起练。',
    intensity: '强度较高，含两组跳跃。练完让双腿休息一天。',
  },
  stand_tall: {
    title: '挺拔站姿',
    description: '发现自己含胸驼背时，就来练一练。',
    intensity: '较轻松，只用手臂自身的重量。',
  },
  first_push_ups: {
    title: '俯卧撑入门',
    description: '还做不了俯卧撑？先从跪姿开始。',
    intensity: '强度适中。每组较短，手腕和膝盖需要承重。',
  },
  strong_back: {
    title: '背部力量',
    description: '练一练伏案工作时总被忽略的后背。',
    intensity: '强度适中，俯卧动作较多，小幅抬起就够了。',
  },
  arms_and_shoulders: {
    title: '手臂与肩部',
    description: '推、举、提，练出日常用得上的力量。',
    intensity: '强度适中。垫上动作共两轮，手腕需要承重。',
  },
  push_up_power: {
    title: '俯卧撑挑战',
    description: '跪姿俯卧撑已经太轻松？来试试这一节。',
    intensity: '强度较高，共两轮，推撑和背部动作交替进行。',
  },
  indoor_walk: {
    title: '室内健走',
    description: '下雨天不出门，在垫子上走一走。',
    intensity: '较轻松，保持能边练边聊天的节奏。',
  },
  second_week: {
    title: '重启第二周',
    description: '适应了“从零重新开始”，就来迈出下一步。',
    intensity: '较轻松。时间稍长、节奏稍快，依然没有跳跃。',
  },
  boxing_break: {
    title: '解压拳击',
    description: '心烦的时候，打上三个回合。',
    intensity: '轻松到适中，速度由你掌握。',
  },
  first_jumps: {
    title: '跳跃入门',
    description: '踏步已经不够练？慢慢加入跳跃吧。',
    intensity: '强度适中。三组短暂的跳跃，中间穿插轻松动作。',
  },
  quiet_cardio: {
    title: '不扰邻有氧',
    description: '想出出汗，又不想吵到楼下。',
    intensity: '强度适中，节奏平稳，呼吸会加快。',
  },
  short_intervals: {
    title: '20秒间歇',
    description: '有基础又赶时间，每组只练20秒。',
    intensity: '强度较高，含跳跃。喘得说不出话时就放慢。',
  },
  full_body_circuit: {
    title: '全身循环',
    description: '看看重新开始以来，自己进步了多少。',
    intensity: '强度最高的一节，共两轮，含跳跃和俯卧撑。',
  },
};
