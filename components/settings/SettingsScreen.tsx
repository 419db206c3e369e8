import Constants from 'expo-constants';
import { useMemo, type ReactNode } from 'react';

import { CircuitThumbnail } from '@/components/diagram/CircuitThumbnail';
import { StorageNotice } from '@/components/storage/StorageNotice';
import { Card, CardSection, Divider } from '@/components/ui/Card';
import { SectionHeader, StackHeader } from '@/components/ui/Header';
import { SplitRow } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useContentWidth } from '@/hooks/useContentWidth';
import { evaluateExample } from '@/models/calculator/evaluateExample';
import { buildDiagramSpec } from '@/models/diagram/buildDiagramSpec';

import { DefaultSeriesCard } from './DefaultSeriesCard';
import { ResetProgressCard } from './ResetProgressCard';

function AboutCard(): ReactNode {
  const spec = useMemo(() => buildDiagramSpec(evaluateExample('single')), []);
  return (
    <Card isFlush>
      <CircuitThumbnail spec={spec} width={useContentWidth()} height={100} />
      <CardSection>
        <SplitRow>
          <Text variant="rowTitle">Ohmlight</Text>
          <Text color="textSecondary">Version {Constants.expoConfig?.version}</Text>
        </SplitRow>
      </CardSection>
      <Divider />
      <CardSection>
        <Text role="heading" variant="rowTitle">
          Privacy
        </Text>
        <Text variant="detail" color="textSecondary">
          Ohmlight collects no data and shares none. It has no account and works offline. Your designs, LEDs,
          resistors and progress stay on this device, outside cloud backups, so deleting the app deletes them.
        </Text>
      </CardSection>
    </Card>
  );
}

export function SettingsScreen(): ReactNode {
  return (
    <Screen header={<StackHeader title="Settings" />}>
      <StorageNotice storageKey="settings" />
      <DefaultSeriesCard />
      <StorageNotice storageKey="progress" />
      <ResetProgressCard />
      <SectionHeader title="About" />
      <AboutCard />
    </Screen>
  );
}
