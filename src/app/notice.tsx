import { NoticeScreen } from '@/features/notice/screens/NoticeScreen';

export default NoticeScreen;
