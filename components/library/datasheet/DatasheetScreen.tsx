import { useIsFocused, useNavigation, useRouter } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import { useEffect, type ReactNode } from 'react';

import { StorageNotice } from '@/components/storage/StorageNotice';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { StackHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useRouteLed } from '@/hooks/useRouteLed';
import { isCustomLed } from '@/models/led/customLed';
import type { Led } from '@/models/led/ledSchema';
import { getStripRating } from '@/models/led/stripPower';

import { DeleteLedButton } from '../DeleteLedButton';
import { LedUnavailableScreen } from '../LedUnavailableScreen';
import { DatasheetActions } from './DatasheetActions';
import { DatasheetDetails } from './DatasheetDetails';
import { DatasheetHero } from './DatasheetHero';
import { ElectricalFigures } from './ElectricalFigures';
import { StripDatasheet } from './StripDatasheet';

function LedDatasheet({ led }: { led: Led }): ReactNode {
  const router = useRouter();
  const openEditor = (): void => router.navigate({ pathname: '/led-editor', params: { ledId: led.id } });
  return (
    <Screen
      header={
        <StackHeader title={led.name}>
          {isCustomLed(led) && <Button title="Edit" variant="secondary" size="pill" onPress={openEditor} />}
        </StackHeader>
      }
      footer={<DatasheetActions led={led} />}
    >
      {isCustomLed(led) && <StorageNotice storageKey="customLeds" />}
      <Card isFlush>
        <DatasheetHero led={led} />
        <ElectricalFigures led={led} />
      </Card>
      <DatasheetDetails led={led} />
      {isCustomLed(led) ? (
        <DeleteLedButton led={led} />
      ) : (
        <Button title="Copy to My LEDs" icon={Copy} variant="neutral" onPress={openEditor} />
      )}
    </Screen>
  );
}

export function DatasheetScreen({ ledId }: { ledId: string }): ReactNode {
  const navigation = useNavigation();
  const { led, isDeleted } = useRouteLed(ledId);
  // The editor can delete the LED while it covers this screen.
  const shouldClose = useIsFocused() && isDeleted;
  useEffect(() => {
    if (shouldClose) navigation.goBack();
  }, [navigation, shouldClose]);

  if (led === null) return <LedUnavailableScreen />;
  const strip = getStripRating(led);
  return strip ? <StripDatasheet led={led} strip={strip} /> : <LedDatasheet led={led} />;
}
