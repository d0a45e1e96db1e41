import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Settings from 'lucide-react-native/icons/settings';
import Sun from 'lucide-react-native/icons/sun';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { TabBar } from '@/components/ui/TabBar';

import { TabScene } from './TabScene';

const PRELOAD_EVERY_MS = 700;

const TABS = [
  { route: 'index', title: 'tabs.today', icon: Sun },
  { route: 'courses', title: 'tabs.courses', icon: LayoutGrid },
  { route: 'history', title: 'tabs.history', icon: CalendarDays },
  { route: 'settings', title: 'tabs.settings', icon: Settings },
] as const;

function MainTabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();

  // Once the first tab is up, the others are mounted behind it, so that even a first visit is instant.
  useEffect(() => {
    const timeouts = TABS.slice(1).map(({ route }, index) =>
      setTimeout(() => navigation.preload(route), (index + 1) * PRELOAD_EVERY_MS),
    );
    return () => timeouts.forEach(clearTimeout);
  }, [navigation]);

  const tabs = TABS.map(({ route, title, icon }) => ({
    label: t(title),
    icon,
    onPress: () => navigation.navigate(route),
  }));
  return <TabBar tabs={tabs} selected={state.index} />;
}

export function MainTabs(): ReactElement {
  return (
    <Tabs
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <MainTabBar {...props} />}
    >
      {TABS.map(({ route }) => (
        <Tabs.Screen key={route} name={route} />
      ))}
    </Tabs>
  );
}
