import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { LedPickerScreen } from '@/components/library/list/LedPickerScreen';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { PICKER_TARGETS } from '@/models/led/pickerTarget';

export default function LedPickerRoute(): ReactNode {
  const params = useLocalSearchParams();
  const target = PICKER_TARGETS.find((candidate) => candidate === params.target);
  return target ? <LedPickerScreen key={target} target={target} /> : <NotFoundScreen />;
}
