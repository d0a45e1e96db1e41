export const coreMoves = {
  pelvic_tilt: {
    name: 'Pelvic tilt',
    setup: 'Lie on your back with your knees bent.',
    tip: 'Press your lower back down, then let it go.',
  },
  supine_toe_tap: {
    name: 'Lying toe taps',
    setup: 'On your back, lift your bent knees over your hips.',
    tip: 'Lower one foot at a time, with a flat back.',
  },
  dead_bug: {
    name: 'Dead bug',
    setup: 'On your back, reach your arms up and lift your knees.',
    tip: 'Opposite arm and leg. Keep your back flat.',
  },
  bird_dog: {
    name: 'Bird dog',
    setup: 'On all fours, reach out one arm and the opposite leg.',
    tip: 'Reach long and keep your hips level.',
  },
  crunch: {
    name: 'Crunches',
    setup: 'Lie back, knees bent, hands behind your head.',
    tip: 'Lift your shoulders. Don’t pull your neck.',
  },
  reverse_crunch: {
    name: 'Reverse crunch',
    setup: 'On your back, lift your knees, arms by your sides.',
    tip: 'Curl your hips up without swinging.',
  },
  bicycle_crunch: {
    name: 'Bicycle crunch',
    setup: 'Lie back, knees up, hands behind your head.',
    tip: 'Turn your shoulder to the opposite knee.',
  },
  hollow_hold: {
    name: 'Hollow body hold',
    setup: 'On your back, lift your shoulders, arms and legs.',
    tip: 'Press your back down and keep breathing.',
  },
  knee_forearm_plank: {
    name: 'Kneeling plank',
    setup: 'Rest on your forearms and walk your knees back.',
    tip: 'Tighten your belly and breathe steadily.',
  },
  forearm_plank: {
    name: 'Forearm plank',
    setup: 'Put your elbows under your shoulders and step back.',
    tip: 'Hold one straight line and keep breathing.',
  },
  knee_side_plank: {
    name: 'Kneeling side plank',
    short: 'Knee side plank',
    setup: 'Lie on your side, on one elbow, with your knees bent.',
    tip: 'Keep your hips up and breathe evenly.',
  },
  side_plank: {
    name: 'Side plank',
    setup: 'Lie on your side, on one elbow, with your legs straight.',
    tip: 'Push the floor away and keep breathing.',
  },
  russian_twist: {
    name: 'Russian twist',
    setup: 'Sit with your knees bent and lean back a little.',
    tip: 'Turn your whole chest, not just your arms.',
  },
  standing_cross_crunch: {
    name: 'Standing cross crunch',
    short: 'Cross crunch',
    setup: 'Stand tall with your hands behind your head.',
    tip: 'Bring each knee toward the opposite elbow.',
  },
};
