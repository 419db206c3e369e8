import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { StackHeader } from '@/components/ui/Header';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { useLedPick } from '@/hooks/useLedPick';
import type { PickerTarget } from '@/models/led/pickerTarget';

import { LedBrowser } from './LedBrowser';
import { PickableThumbnail } from './PickableThumbnail';

export function LedPickerScreen({ target }: { target: PickerTarget }): ReactNode {
  const { pickedLedId, pickAndClose } = useLedPick(target);
  const noLedRow = (
    <Card isFlush>
      <ListRow
        title="No LED, enter values myself"
        aria-selected={pickedLedId === null}
        leading={<PickableThumbnail led={null} isPicked={pickedLedId === null} />}
        trailing={null}
        onPress={() => pickAndClose(null)}
      />
    </Card>
  );

  return (
    <Screen
      isScrollable={false}
      hasBottomInset
      header={<StackHeader title={target === 'rgb' ? 'Pick an RGB LED' : 'Pick an LED'} isModal />}
    >
      <LedBrowser
        target={target}
        pickedLedId={pickedLedId}
        firstRow={target !== 'graph' && noLedRow}
        onSelectLed={pickAndClose}
      />
    </Screen>
  );
}
