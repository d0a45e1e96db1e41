import type { CoachText } from '../contentText';

export const coach: CoachText = {
  opening: '始めましょう。',
  closing: 'お疲れさまでした。今日もよく頑張りましたね。',
  next: '{{name}}の準備です。{{setup}}',
  switchSides: '次は反対側です。',
  left: '左側です',
  right: '右側です',
  three: '3',
  two: '2',
  one: '1',
};
