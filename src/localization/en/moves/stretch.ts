export const stretchMoves = {
  shoulder_rolls: {
    name: 'Shoulder rolls',
    setup: 'Stand tall with your arms loose.',
    tip: 'Roll up, back and down in slow circles.',
  },
  neck_side_stretch: {
    name: 'Side neck stretch',
    short: 'Neck stretch',
    setup: 'Stand tall and tip one ear toward your shoulder.',
    tip: 'Shoulders down. A gentle pull, never pain.',
  },
  standing_side_bend: {
    name: 'Standing side bend',
    short: 'Side bend',
    setup: 'Reach one arm overhead and lean away from it.',
    tip: 'Grow taller as you lean, chest forward.',
  },
  chest_opener: {
    name: 'Chest opener',
    setup: 'Stand tall and clasp your hands behind your back.',
    tip: 'Lift your chest without arching your back.',
  },
  cross_body_shoulder_stretch: {
    name: 'Cross-body shoulder stretch',
    short: 'Shoulder stretch',
    setup: 'Hug one straight arm across your chest.',
    tip: 'Keep that shoulder away from your ear.',
  },
  standing_calf_stretch: {
    name: 'Standing calf stretch',
    short: 'Calf stretch',
    setup: 'Step one foot back and bend your front knee.',
    tip: 'Press your back heel into the floor.',
  },
  standing_hip_flexor_stretch: {
    name: 'Standing hip flexor stretch',
    short: 'Hip stretch',
    setup: 'Step one foot back and lift that heel.',
    tip: 'Tuck your tailbone and stay upright.',
  },
  hip_circles: {
    name: 'Hip circles',
    setup: 'Stand with your hands on your hips.',
    tip: 'Draw smooth circles with your head still.',
  },
  cat_cow: {
    name: 'Cat-cow stretch',
    setup: 'Come onto your hands and knees.',
    tip: 'Breathe in to arch, breathe out to round.',
  },
  childs_pose: {
    name: 'Child’s pose',
    setup: 'Kneel, sit back on your heels and reach forward.',
    tip: 'Let your head rest and your back soften.',
  },
  kneeling_hip_flexor_stretch: {
    name: 'Kneeling hip flexor stretch',
    short: 'Kneeling stretch',
    setup: 'Put one knee down and the other foot in front.',
    tip: 'Stay tall and ease your hips forward.',
  },
  downward_dog: {
    name: 'Downward dog',
    setup: 'From all fours, lift your hips up and back.',
    tip: 'Bend your knees to keep your back long.',
  },
  sphinx: {
    name: 'Sphinx pose',
    setup: 'Lie face down and prop yourself up on your forearms.',
    tip: 'Keep your hips heavy and your neck long.',
  },
  butterfly_stretch: {
    name: 'Butterfly stretch',
    short: 'Butterfly',
    setup: 'Sit with your feet together and your knees apart.',
    tip: 'Sit tall and let your knees sink slowly.',
  },
  supine_hamstring_stretch: {
    name: 'Lying hamstring stretch',
    short: 'Hamstrings',
    setup: 'On your back, raise one leg and hold behind the thigh.',
    tip: 'A soft knee is fine. Pull gently.',
  },
  figure_four_stretch: {
    name: 'Figure four stretch',
    short: 'Figure four',
    setup: 'On your back, cross one ankle over the other knee.',
    tip: 'Draw your legs in and keep your head down.',
  },
  supine_twist: {
    name: 'Lying twist',
    setup: 'On your back, arms wide, lower your knees to one side.',
    tip: 'Keep both shoulders on the mat.',
  },
  knees_to_chest: {
    name: 'Knees to chest',
    setup: 'Lie on your back and hug both knees.',
    tip: 'Let your lower back sink into the mat.',
  },
  side_lying_quad_stretch: {
    name: 'Lying quad stretch',
    short: 'Quad stretch',
    setup: 'On your side, hold your top ankle behind you.',
    tip: 'Keep your knees together, hips forward.',
  },
  belly_breathing: {
    name: 'Belly breathing',
    setup: 'Lie back with your hands on your belly.',
    tip: 'Let your belly rise, then breathe out slowly.',
  },
};
