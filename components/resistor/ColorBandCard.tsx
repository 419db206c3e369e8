import { memo, type ReactNode } from 'react';

import { Card, CardSection, Divider } from '@/components/ui/Card';
import { SplitRow } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { encodeColorBands, type BandCount } from '@/models/resistor/colorCode';
import { formatResistance } from '@/models/resistor/formatResistance';

import { BandLegend } from './BandLegend';
import { ResistorDrawing } from './ResistorDrawing';

function ColorCode({
  ohms,
  bandCount,
  testID,
}: {
  ohms: number;
  bandCount: BandCount;
  testID: string;
}): ReactNode {
  const bands = encodeColorBands(ohms, bandCount);
  return (
    <CardSection testID={testID}>
      <SplitRow>
        <Text role="heading" variant="rowTitle">
          {bandCount}-band code
        </Text>
        {bands && <ResistorDrawing bandColors={bands.map(({ color }) => color)} width={136} />}
      </SplitRow>
      {bands ? (
        <BandLegend bands={bands} />
      ) : (
        <Text variant="detail" color="textSecondary">
          {formatResistance(ohms)} has more than the {bandCount - 2} significant digits that {bandCount} bands
          can show.
        </Text>
      )}
    </CardSection>
  );
}

/** The 4-band and 5-band codes of a resistance from 1 Ω to 10 MΩ. */
export const ColorBandCard = memo(function ColorBandCard({
  ohms,
  testIdPrefix = '',
}: {
  ohms: number;
  testIdPrefix?: string;
}): ReactNode {
  return (
    <Card isFlush>
      <ColorCode ohms={ohms} bandCount={4} testID={`${testIdPrefix}four-band-code`} />
      <Divider />
      <ColorCode ohms={ohms} bandCount={5} testID={`${testIdPrefix}five-band-code`} />
    </Card>
  );
});
