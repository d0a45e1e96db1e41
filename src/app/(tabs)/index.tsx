import { TodayScreen } from '@/features/today/screens/TodayScreen';

export default TodayScreen;
