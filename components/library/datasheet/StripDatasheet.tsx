import { useState, type ReactNode } from 'react';

import { Card, CardSection } from '@/components/ui/Card';
import { StackHeader } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import type { Led } from '@/models/led/ledSchema';
import {
  calculateStripPower,
  formatSupply,
  STRIP_LENGTH_LIMITS,
  type StripRating,
} from '@/models/led/stripPower';
import { parseBoundedNumber } from '@/utils/parseBoundedNumber';

import { DatasheetDetails } from './DatasheetDetails';
import { DatasheetHero } from './DatasheetHero';
import { ElectricalFigures } from './ElectricalFigures';
import { StripPowerCard } from './StripPowerCard';

function explainDisabledCalculators(led: Led): string {
  return led.category === 'WS2812 strips'
    ? 'It takes 5 V data and no series resistor per pixel, so the calculators do not apply.'
    : 'Its resistors are built in, so the calculators do not apply.';
}

/** A strip's datasheet sizes a power supply in place of a resistor. */
export function StripDatasheet({ led, strip }: { led: Led; strip: StripRating }): ReactNode {
  const [lengthText, setLengthText] = useState('1');
  const length = parseBoundedNumber(lengthText, STRIP_LENGTH_LIMITS);
  const power = length.isValid ? calculateStripPower(strip, length.value) : null;
  const error = length.isValid || lengthText.trim() === '' ? null : length.message;
  const summaryText = power ? `Supply: ${formatSupply(power.supply)}` : 'Enter a length';

  return (
    <Screen
      header={<StackHeader title={led.name} />}
      hasKeyboardToolbar
      toolbarSummary={{ text: summaryText, isError: error !== null }}
    >
      <Card isFlush>
        <DatasheetHero led={led} />
        <CardSection>
          <Notice tone="info" isInline title="No resistor needed" message={explainDisabledCalculators(led)} />
        </CardSection>
      </Card>
      <StripPowerCard lengthText={lengthText} error={error} power={power} onChangeLength={setLengthText} />
      <Card isFlush>
        <ElectricalFigures led={led} />
      </Card>
      <DatasheetDetails led={led} />
    </Screen>
  );
}
