export const upperMoves = {
  arm_circles: {
    name: 'Arm circles',
    setup: 'Stand with your arms out wide.',
    tip: 'Draw small circles with your shoulders down.',
  },
  standing_w_squeeze: {
    name: 'Standing W squeeze',
    short: 'W squeeze',
    setup: 'Raise your hands and bend your elbows.',
    tip: 'Squeeze your shoulder blades together.',
  },
  overhead_arm_press: {
    name: 'Overhead press',
    setup: 'Stand with your hands up beside your shoulders.',
    tip: 'Reach all the way up, keeping your ribs down.',
  },
  tabletop_push_up: {
    name: 'Tabletop push-up',
    setup: 'Come onto all fours with your hands a little wide.',
    tip: 'Lower your chest between your hands.',
  },
  knee_push_up: {
    name: 'Kneeling push-up',
    setup: 'Put your hands under your shoulders and walk your knees back.',
    tip: 'Stay straight from your head to your knees.',
  },
  push_up: {
    name: 'Push-ups',
    setup: 'Start in a high plank, hands just outside your shoulders.',
    tip: 'Move as one piece, elbows angled back.',
  },
  pike_push_up: {
    name: 'Pike push-up',
    setup: 'From a high plank, lift your hips toward the ceiling.',
    tip: 'Lower your head slowly and keep hips high.',
  },
  plank_shoulder_tap: {
    name: 'Plank shoulder taps',
    short: 'Shoulder taps',
    setup: 'Start in a high plank with your feet apart.',
    tip: 'Tap the opposite shoulder without rocking.',
  },
  prone_w_raise: {
    name: 'Lying W lift',
    setup: 'Lie face down with your elbows bent at your sides.',
    tip: 'Lift your arms and keep looking at the mat.',
  },
  superman: {
    name: 'Superman',
    setup: 'Lie face down with your arms reaching forward.',
    tip: 'Lift your arms and legs just a little.',
  },
  reverse_tabletop_lift: {
    name: 'Reverse tabletop',
    setup: 'Sit with your knees bent and your hands behind you.',
    tip: 'Lift your hips and keep your chest open.',
  },
};
