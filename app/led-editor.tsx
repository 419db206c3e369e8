import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { LedEditorScreen } from '@/components/library/editor/LedEditorScreen';

export default function LedEditorRoute(): ReactNode {
  const { ledId } = useLocalSearchParams<{ ledId?: string }>();
  return <LedEditorScreen key={ledId} ledId={ledId ?? null} />;
}
