import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import type { Calculation } from '@/models/calculator/evaluateForm';
import { listWarnings } from '@/models/calculator/listWarnings';

export function WarningList({ calculation }: { calculation: Calculation }): ReactNode {
  return listWarnings(calculation).map((warning) => (
    <Notice key={warning.title} testID="warning-notice" tone="warning" {...warning} />
  ));
}
