import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { COURSES } from '@/data/courses';
import { CourseScreen } from '@/features/courses/screens/CourseScreen';

export default function CourseRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const course = COURSES.find((candidate) => candidate.id === id);
  return course ? <CourseScreen course={course} /> : <Redirect href="/courses" />;
}
