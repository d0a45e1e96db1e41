import { HistoryScreen } from '@/features/history/screens/HistoryScreen';

export default HistoryScreen;
