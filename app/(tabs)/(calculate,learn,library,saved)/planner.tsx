import type { ReactNode } from 'react';

import { CircuitScreen } from '@/components/calculator/CircuitScreen';
import { PlannerResults } from '@/components/planner/PlannerResults';

export default function PlannerRoute(): ReactNode {
  return <CircuitScreen type="array" results={PlannerResults} />;
}
