import { expect, test } from 'vitest';

import { COURSES } from '@/data/courses';

import { catalogueOf } from './catalogue';

test('the free course comes first, and an empty category hides itself', () => {
  const items = catalogueOf(COURSES.filter((course) => course.category !== 'core'));
  const headings = items.filter((item) => item.type !== 'course').map((item) => item.key);
  expect(headings).toEqual(['restart_from_zero', 'stretch', 'lower', 'upper', 'cardio']);
});
