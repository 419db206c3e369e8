import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { DatasheetScreen } from '@/components/library/datasheet/DatasheetScreen';

export default function DatasheetRoute(): ReactNode {
  const { ledId } = useLocalSearchParams<{ ledId: string }>();
  return <DatasheetScreen key={ledId} ledId={ledId} />;
}
