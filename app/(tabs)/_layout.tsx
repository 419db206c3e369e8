import { Tabs } from 'expo-router/js-tabs';
import Calculator from 'lucide-react-native/icons/calculator';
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
    </Tabs>
  );
}
