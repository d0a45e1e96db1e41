import { MainTabs } from '@/shell/MainTabs';

export default MainTabs;
