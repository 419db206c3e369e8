import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useTheme } from '@/hooks/useTheme';

/** A native stack whose screens draw their own headers. */
export function ThemedStack({ children }: { children?: ReactNode }): ReactNode {
  const colors = useTheme();
  return (
    <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}>
      {children}
    </Stack>
  );
}
