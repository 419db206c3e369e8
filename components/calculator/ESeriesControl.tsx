import type { ReactNode } from 'react';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { E_SERIES_NAMES, type ESeries } from '@/constants/eSeries';

const OPTIONS = E_SERIES_NAMES.map((name) => ({ value: name, title: name }));

export function ESeriesControl(props: { value: ESeries; onChange: (eSeries: ESeries) => void }): ReactNode {
  return <SegmentedControl isCompact label="Resistor series" options={OPTIONS} {...props} />;
}
