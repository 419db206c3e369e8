import { Tabs } from 'expo-router/js-tabs';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Calculator from 'lucide-react-native/icons/calculator';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Library from 'lucide-react-native/icons/library';
import type { ReactNode } from 'react';

import { createTabOptions } from '@/components/shell/createTabOptions';
import { TabBar } from '@/components/shell/TabBar';

// A boundary below the root layout keeps the store, and so any unsaved state, across a retry.
export { ErrorScreen as ErrorBoundary } from '@/components/shell/ErrorScreen';

export default function TabsLayout(): ReactNode {
  return (
    <Tabs
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="(calculate)" options={createTabOptions('Calculate', Calculator)} />
      <Tabs.Screen name="(library)" options={createTabOptions('Library', Library)} />
      <Tabs.Screen name="graphs" options={createTabOptions('Graphs', ChartSpline)} />
      <Tabs.Screen name="(learn)" options={createTabOptions('Learn', GraduationCap)} />
      <Tabs.Screen name="(saved)" options={createTabOptions('Saved', Bookmark)} />
    </Tabs>
  );
}
