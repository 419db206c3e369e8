import type { ReactNode } from 'react';

import { BandLegend } from '@/components/resistor/BandLegend';
import { Card, CardSection } from '@/components/ui/Card';
import { DIGIT_COLORS, formatBandColors } from '@/models/resistor/colorCode';

const BANDS_PER_ROW = 5;
const DIGIT_BANDS = DIGIT_COLORS.map((color, digit) => ({ color, meaning: String(digit) }));

export function ColorKeyFigure(): ReactNode {
  return (
    <Card
      isFlush
      accessible
      role="img"
      aria-label={`The colours of the digits 0 to 9: ${formatBandColors(DIGIT_COLORS)}.`}
    >
      <CardSection aria-hidden>
        <BandLegend bands={DIGIT_BANDS.slice(0, BANDS_PER_ROW)} />
        <BandLegend bands={DIGIT_BANDS.slice(BANDS_PER_ROW)} />
      </CardSection>
    </Card>
  );
}
