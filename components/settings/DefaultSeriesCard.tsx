import type { ReactNode } from 'react';

import { ESeriesControl } from '@/components/calculator/ESeriesControl';
import { Card } from '@/components/ui/Card';
import { LoadingState } from '@/components/ui/LoadingState';
import { SplitRow } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectReadStatus } from '@/models/store/selectors';
import { setDefaultESeries } from '@/models/store/settingsSlice';

export function DefaultSeriesCard(): ReactNode {
  const dispatch = useAppDispatch();
  const defaultESeries = useAppSelector((state) => state.settings.defaultESeries);
  const isLoading = useAppSelector((state) => selectReadStatus(state, 'settings') === 'loading');

  if (isLoading) {
    return (
      <Card>
        <LoadingState message="Loading your settings…" />
      </Card>
    );
  }
  return (
    <Card>
      <SplitRow>
        <Text variant="rowTitle">Default series</Text>
        <ESeriesControl value={defaultESeries} onChange={(eSeries) => dispatch(setDefaultESeries(eSeries))} />
      </SplitRow>
      <Text variant="detail" color="textSecondary">
        E24 has twice as many values, so it lands closer. E12 matches most starter kits. A calculator follows
        this until you switch its own.
      </Text>
    </Card>
  );
}
