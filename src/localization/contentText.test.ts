import { describe, expect, it } from 'vitest';

import { MOVES } from '@/data/moves';
import { COURSE_IDS } from '@/domain/courseId';
import { MOVE_IDS } from '@/domain/moveId';

import { courses as enCourses } from './en/courses';
import { moves as enMoves } from './en/moves';
import { courses as jaCourses } from './ja/courses';
import { moves as jaMoves } from './ja/moves';
import { courses as zhCourses } from './zh/courses';
import { moves as zhMoves } from './zh/moves';

const blankOrRepeated = (texts) => texts.filter((text, index) => !text || texts.indexOf(text) < index);

describe.each([
  { language: 'en', moves: enMoves, courses: enCourses, watchName: 16, caption: 45, breathing: /breath/ },
  { language: 'ja', moves: jaMoves, courses: jaCourses, watchName: 8, caption: 22, breathing: /呼吸/ },
  { language: 'zh', moves: zhMoves, courses: zhCourses, watchName: 8, caption: 22, breathing: /呼吸/ },
])('$language', ({ moves, courses, watchName, caption, breathing }) => {
  it.each(['name', 'setup', 'tip'])('gives every move a %s of its own', (field) => {
    expect(blankOrRepeated(MOVE_IDS.map((id) => moves[id][field]))).toEqual([]);
  });

  it.each(['title', 'description', 'intensity'])('gives every course its own %s', (field) => {
    expect(blankOrRepeated(COURSE_IDS.map((id) => courses[id][field]))).toEqual([]);
  });

  it('has names that fit the watch and still differ there', () => {
    const names = MOVE_IDS.map((id) => moves[id].short ?? moves[id].name);
    expect(names.filter((name) => name.length > watchName)).toEqual([]);
    expect(blankOrRepeated(names)).toEqual([]);
  });

  it('has tips that fit the caption', () => {
    expect(MOVE_IDS.map((id) => moves[id].tip).filter((tip) => tip.length > caption)).toEqual([]);
  });

  it('reminds people to breathe in every held effort', () => {
    const heldEfforts = MOVE_IDS.filter((id) => MOVES[id].hold && MOVES[id].category !== 'stretch');
    expect(heldEfforts).toContain('forearm_plank');
    for (const id of heldEfforts) expect(moves[id].tip).toMatch(breathing);
  });
});
