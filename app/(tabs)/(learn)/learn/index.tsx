import type { ReactNode } from 'react';

import { TabHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';

export default function LearnRoute(): ReactNode {
  return <Screen header={<TabHeader title="Learn" />}>{null}</Screen>;
}
