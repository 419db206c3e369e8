import { Fragment, type ReactNode } from 'react';

import { BandLegend } from '@/components/resistor/BandLegend';
import { ResistorDrawing } from '@/components/resistor/ResistorDrawing';
import { Card, CardSection, Divider } from '@/components/ui/Card';
import { SplitRow } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { encodeColorBands, formatBandColors, type BandCount } from '@/models/resistor/colorCode';
import { formatQuantity } from '@/utils/formatQuantity';

const DRAWING_WIDTH = 170;

interface ColorCodesFigureProps {
  ohmsValues: readonly number[];
  bandCount: BandCount;
}

export function ColorCodesFigure({ ohmsValues, bandCount }: ColorCodesFigureProps): ReactNode {
  const codes = ohmsValues.map((ohms) => {
    const bands = encodeColorBands(ohms, bandCount) ?? [];
    return { resistance: formatQuantity(ohms, 'Ω'), bands, bandColors: bands.map(({ color }) => color) };
  });
  const descriptions = codes.map(
    ({ resistance, bandColors }) => `${resistance}: ${formatBandColors(bandColors)}`,
  );

  return (
    <Card isFlush accessible role="img" aria-label={`Resistor bands. ${descriptions.join('. ')}.`}>
      {codes.map(({ resistance, bands, bandColors }, index) => (
        <Fragment key={resistance}>
          {index > 0 && <Divider />}
          <CardSection aria-hidden>
            <SplitRow>
              <ResistorDrawing bandColors={bandColors} width={DRAWING_WIDTH} />
              <Text variant="headline">{resistance}</Text>
            </SplitRow>
            <BandLegend bands={bands} />
          </CardSection>
        </Fragment>
      ))}
    </Card>
  );
}
