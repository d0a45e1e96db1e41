import type { CoachText } from '../contentText';

export const coach: CoachText = {
  opening: 'Let’s get started.',
  closing: 'That’s your workout done. Nice work today!',
  next: 'Coming up: {{name}}. {{setup}}',
  switchSides: 'Switch sides.',
  left: 'Left side',
  right: 'Right side',
  three: 'Three',
  two: 'Two',
  one: 'One',
};
