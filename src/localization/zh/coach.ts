import type { CoachText } from '../contentText';

export const coach: CoachText = {
  opening: '我们开始吧。',
  closing: '训练完成，今天辛苦了！',
  next: '准备做{{name}}。{{setup}}',
  switchSides: '换另一边。',
  left: '左边',
  right: '右边',
  three: '三',
  two: '二',
  one: '一',
};
