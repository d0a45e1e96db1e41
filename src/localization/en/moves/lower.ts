export const lowerMoves = {
  mini_squat: {
    name: 'Mini squat',
    setup: 'Stand with your feet as wide as your hips.',
    tip: 'Sit back a little and keep your heels down.',
  },
  squat: {
    name: 'Squats',
    setup: 'Stand with your feet as wide as your shoulders.',
    tip: 'Chest up, knees in line with your toes.',
  },
  reverse_lunge: {
    name: 'Reverse lunge',
    setup: 'Stand tall, ready to step back one leg at a time.',
    tip: 'Push through your front heel to stand.',
  },
  side_lunge: {
    name: 'Side lunge',
    setup: 'Take a wide stance with your toes pointing forward.',
    tip: 'Sit into one hip, the other leg straight.',
  },
  hip_hinge: {
    name: 'Hip hinge',
    setup: 'Stand with soft knees and your hands on your hips.',
    tip: 'Push your hips back with a long spine.',
  },
  calf_raise: {
    name: 'Calf raises',
    setup: 'Stand tall with your feet under your hips.',
    tip: 'Rise onto your toes, then lower slowly.',
  },
  standing_side_leg_raise: {
    name: 'Standing side leg raise',
    short: 'Side leg raise',
    setup: 'Shift your weight onto one foot.',
    tip: 'Lift your leg sideways without leaning.',
  },
  glute_bridge: {
    name: 'Glute bridge',
    setup: 'Lie on your back, knees bent, feet flat on the mat.',
    tip: 'Press through your heels to lift your hips.',
  },
  single_leg_bridge: {
    name: 'Single-leg bridge',
    short: 'One-leg bridge',
    setup: 'On your back, bend your knees and extend one leg.',
    tip: 'Keep your hips level as you lift.',
  },
  straight_leg_raise: {
    name: 'Straight leg raise',
    short: 'Leg raise',
    setup: 'Lie on your back, one knee bent, the other leg long.',
    tip: 'Lift only as high as your other knee.',
  },
  clamshell: {
    name: 'Clamshell',
    setup: 'Lie on your side with your knees bent and stacked.',
    tip: 'Open your top knee, keeping feet together.',
  },
  side_lying_leg_raise: {
    name: 'Side-lying leg raise',
    short: 'Side leg lift',
    setup: 'Lie on your side with your top leg straight.',
    tip: 'Lift slowly, with your toes facing forward.',
  },
  donkey_kick: {
    name: 'Donkey kicks',
    setup: 'On all fours, lift one leg with the knee bent.',
    tip: 'Press your foot up without arching your back.',
  },
};
