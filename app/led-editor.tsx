import type { ReactNode } from 'react';

import { StackHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';

export default function LedEditorRoute(): ReactNode {
  return <Screen header={<StackHeader title="New LED" />}>{null}</Screen>;
}
