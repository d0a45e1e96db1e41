import type { ReactElement } from 'react';

import { NoticeScreen } from '@/features/notice/screens/NoticeScreen';

export default function WelcomeRoute(): ReactElement {
  return <NoticeScreen isFirstLaunch />;
}
