import { Stack } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { AppProviders } from '@/components/shell/AppProviders';
import { ThemedStack } from '@/components/shell/ThemedStack';

export { ErrorScreen as ErrorBoundary } from '@/components/shell/ErrorScreen';

export const unstable_settings = { anchor: '(tabs)' };

void preventAutoHideAsync();

export default function RootLayout(): ReactNode {
  return (
    <AppProviders>
      <ThemedStack>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="led-picker" options={{ presentation: 'fullScreenModal' }} />
        <Stack.Screen name="led-editor" options={{ presentation: 'fullScreenModal' }} />
      </ThemedStack>
    </AppProviders>
  );
}
