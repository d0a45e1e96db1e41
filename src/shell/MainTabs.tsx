import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Settings from 'lucide-react-native/icons/settings';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabBar } from '@/components/ui/TabBar';

const TABS = [
  { route: 'index', title: 'tabs.today', icon: Sun },
  { route: 'courses', title: 'tabs.courses', icon: LayoutGrid },
  { route: 'history', title: 'tabs.history', icon: CalendarDays },
  { route: 'settings', title: 'tabs.settings', icon: Settings },
] as const;

function MainTabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const tabs = TABS.map(({ route, title, icon }) => ({
    label: t(title),
    icon,
    onPress: () => navigation.navigate(route),
  }));
  return <TabBar tabs={tabs} selected={state.index} />;
}

export function MainTabs(): ReactElement {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <MainTabBar {...props} />}>
      {TABS.map(({ route }) => (
        <Tabs.Screen key={route} name={route} />
      ))}
    </Tabs>
  );
}
