export const cardioMoves = {
  march_in_place: {
    name: 'March in place',
    setup: 'Stand tall with your arms relaxed.',
    tip: 'Swing your arms and land softly.',
  },
  side_step: {
    name: 'Side steps',
    setup: 'Stand with a little room on each side.',
    tip: 'Step out, step together, with soft knees.',
  },
  heel_dig: {
    name: 'Heel taps',
    setup: 'Stand tall, ready to tap each heel in front of you.',
    tip: 'Pull your toes up as your heel lands.',
  },
  step_jack: {
    name: 'Step jacks',
    setup: 'Stand with your feet together and your arms down.',
    tip: 'Step to the side as your arms sweep up.',
  },
  shadow_boxing: {
    name: 'Shadow boxing',
    setup: 'Soften your knees and bring your fists to your chin.',
    tip: 'Punch forward without locking your elbows.',
  },
  jumping_jack: {
    name: 'Jumping jacks',
    setup: 'Stand with your feet together, ready to jump them wide.',
    tip: 'Land lightly on the balls of your feet.',
  },
  high_knees: {
    name: 'High knees',
    setup: 'Stand tall, ready to run on the spot.',
    tip: 'Drive your knees up without leaning back.',
  },
  squat_jump: {
    name: 'Squat jumps',
    setup: 'Set your feet apart, ready to squat and spring up.',
    tip: 'Land quietly and bend your knees.',
  },
  slow_mountain_climber: {
    name: 'Slow mountain climber',
    short: 'Slow climber',
    setup: 'Start in a high plank with your arms straight.',
    tip: 'Draw one knee in and keep your hips low.',
  },
  step_back_burpee: {
    name: 'Step-back burpee',
    setup: 'Stand ready to squat down and step back to a plank.',
    tip: 'One foot at a time, then stand up tall.',
  },
};
