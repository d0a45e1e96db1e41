import type { CourseId } from '@/domain/courseId';

import type { CourseText } from '../contentText';

export const courses: Record<CourseId, CourseText> = {
  restart_from_zero: {
    title: 'Restart from zero',
    description: 'Your first workout after a long break, however long it has been.',
    intensity: 'Very gentle. No jumping, and no load on your knees or wrists.',
  },
  morning_wake_up: {
    title: 'Morning wake-up',
    description: 'For stiff mornings: start on your back and finish on your feet.',
    intensity: 'Gentle. Keep the first stretches small while you warm up.',
  },
  desk_break: {
    title: 'Desk break',
    description: 'Unfold between meetings, right beside your chair.',
    intensity: 'Gentle. No sweat, and no need to change clothes.',
  },
  neck_and_shoulders: {
    title: 'Neck and shoulders',
    description: 'Loosen up after hours of looking at a screen.',
    intensity: 'Gentle. Move slowly, and never pull on your head.',
  },
  easy_back: {
    title: 'Easy back',
    description: 'Bend, arch and turn your spine after a long day of sitting.',
    intensity: 'Gentle, all on the mat. Stay in the range that feels good.',
  },
  before_bed: {
    title: 'Before bed',
    description: 'Long, quiet stretches to close the day.',
    intensity: 'Very gentle, all on the mat. It ends with slow breathing.',
  },
  low_energy_day: {
    title: 'Low-energy day',
    description: 'For evenings when lying down is all you can face. It still counts.',
    intensity: 'The lightest course of all. You stay on your back throughout.',
  },
  tired_legs: {
    title: 'Tired legs',
    description: 'Calves, thighs and hips, after a walk or a day on your feet.',
    intensity: 'Moderate stretches, best while your legs are still warm.',
  },
  open_hips: {
    title: 'Open hips',
    description: 'Unhurried holds for hips that feel tight from sitting.',
    intensity: 'Deeper stretches, with some kneeling. A gentle pull, never pain.',
  },
  head_to_toe: {
    title: 'Head to toe',
    description: 'A full stretch for a rest day or a slow weekend.',
    intensity: 'Long but calm. It works its way down from standing to lying.',
  },
  core_first_steps: {
    title: 'Core first steps',
    description: 'Find your stomach muscles again, without a single sit-up.',
    intensity: 'Light. One short plank on your knees, and plenty of rest.',
  },
  standing_core: {
    title: 'Standing core',
    description: 'Work your middle when you would rather not get on the floor.',
    intensity: 'Light. Stay near a wall if your balance is unsure.',
  },
  abs_on_your_back: {
    title: 'Abs on your back',
    description: 'Classic stomach work for anyone who dislikes planks.',
    intensity: 'Moderate. Two rounds, with no load on your knees or wrists.',
  },
  plank_builder: {
    title: 'Plank builder',
    description: 'Work up from your knees to a full half-minute plank.',
    intensity: 'Moderate. Lower your knees as soon as your hips start to sag.',
  },
  steady_back: {
    title: 'Steady back',
    description: 'Slow, controlled work for the muscles that hold you upright all day.',
    intensity: 'Moderate. Two rounds in which control matters more than speed.',
  },
  twist_and_turn: {
    title: 'Twist and turn',
    description: 'For the sides of your waist, once the basics feel easy.',
    intensity: 'Moderate, with a lot of turning. Keep it smooth.',
  },
  quick_core: {
    title: 'Quick core',
    description: 'Short and sharp, for regulars on a busy day.',
    intensity: 'Hard. Six stomach moves in a row, with short rests.',
  },
  core_challenge: {
    title: 'Core challenge',
    description: 'The next goal when a half-minute plank no longer tests you.',
    intensity: 'Hard. Two long rounds; switch to an easier move if your form slips.',
  },
  legs_first_steps: {
    title: 'Legs first steps',
    description: 'A place to begin if the stairs feel longer than they used to.',
    intensity: 'Light. Shallow knee bends only.',
  },
  kind_to_knees: {
    title: 'Kind to knees',
    description: 'Leg and hip strength for anyone who would rather not squat.',
    intensity: 'Light. No squats, lunges or kneeling.',
  },
  evening_legs: {
    title: 'Evening legs',
    description: 'A little quiet strength on the mat before you turn in.',
    intensity: 'Light. The last three moves are stretches.',
  },
  squat_basics: {
    title: 'Squat basics',
    description: 'New to squats? Build one up piece by piece.',
    intensity: 'Moderate. Go only as low as your heels stay down.',
  },
  steady_on_your_feet: {
    title: 'Steady on your feet',
    description: 'Balance practice for anyone who wobbles putting on socks.',
    intensity: 'Moderate, often on one leg. Keep a wall within reach.',
  },
  glute_wake_up: {
    title: 'Glute wake-up',
    description: 'Put the muscles you sit on all day back to work.',
    intensity: 'Moderate, with some time on your hands and knees.',
  },
  strong_legs: {
    title: 'Strong legs',
    description: 'Squats and lunges for hills, hikes and heavy shopping.',
    intensity: 'Hard but quiet. Two rounds, with no jumping.',
  },
  leg_day: {
    title: 'Leg day',
    description: 'Strength and spring, for a day when you have energy to spare.',
    intensity: 'Hard, with two bursts of jumps. Give your legs a day off afterward.',
  },
  stand_tall: {
    title: 'Stand tall',
    description: 'For the moment you catch yourself slouching.',
    intensity: 'Light. Your arms are the only weight.',
  },
  first_push_ups: {
    title: 'First push-ups',
    description: 'Can’t do a push-up yet? Start here, on your knees.',
    intensity: 'Moderate. Short sets, with weight on your wrists and knees.',
  },
  strong_back: {
    title: 'Strong back',
    description: 'Train the side of you that desk work forgets.',
    intensity: 'Moderate, often face down. Small lifts are enough.',
  },
  arms_and_shoulders: {
    title: 'Arms and shoulders',
    description: 'Everyday strength for pushing, lifting and carrying.',
    intensity: 'Moderate. Two rounds on the mat, with weight on your wrists.',
  },
  push_up_power: {
    title: 'Push-up power',
    description: 'For when kneeling push-ups have become too easy.',
    intensity: 'Hard. Two rounds that alternate pushing with back work.',
  },
  indoor_walk: {
    title: 'Indoor walk',
    description: 'A short walk for rainy days, without leaving your mat.',
    intensity: 'Light. You should be able to chat throughout.',
  },
  second_week: {
    title: 'The second week',
    description: 'The next step once Restart from zero feels comfortable.',
    intensity: 'Light. A little longer and livelier, still with no jumping.',
  },
  boxing_break: {
    title: 'Boxing break',
    description: 'Three rounds of punches to shake off a frustrating day.',
    intensity: 'Light to moderate. You set the speed.',
  },
  first_jumps: {
    title: 'First jumps',
    description: 'Ease back into jumping when stepping is no longer enough.',
    intensity: 'Moderate. Three short sets of jumps, with easy moves between.',
  },
  quiet_cardio: {
    title: 'Quiet cardio',
    description: 'Work up a sweat without bothering anyone downstairs.',
    intensity: 'Moderate and steady. Expect to breathe harder.',
  },
  short_intervals: {
    title: 'Short intervals',
    description: 'Twenty-second bursts for regulars who are short of time.',
    intensity: 'Hard, with jumping. Slow down if you can’t say a few words.',
  },
  full_body_circuit: {
    title: 'Full-body circuit',
    description: 'See how far you have come since you restarted.',
    intensity: 'The hardest course of all. Two rounds, with jumps and push-ups.',
  },
};
