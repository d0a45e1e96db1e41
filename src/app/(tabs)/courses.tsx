import { CoursesScreen } from '@/features/courses/screens/CoursesScreen';

export default CoursesScreen;
