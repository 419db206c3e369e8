import type { ReactNode } from 'react';

import { StackHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';

export default function LedPickerRoute(): ReactNode {
  return <Screen header={<StackHeader title="Pick an LED" />}>{null}</Screen>;
}
