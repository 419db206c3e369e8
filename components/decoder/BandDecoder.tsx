import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { BandEditor } from '@/hooks/useBandEditor';
import { formatBandReading, formatToleranceRange, reverseReading } from '@/models/resistor/decodeColorBands';
import { formatResistance } from '@/models/resistor/formatResistance';

import { BandSelector } from './BandSelector';
import { ReadingBoard } from './ReadingBoard';
import { ReverseReadingCard } from './ReverseReadingCard';
import { SwatchCard } from './SwatchCard';

export function BandDecoder({ editor }: { editor: BandEditor }): ReactNode {
  const { reading } = editor;
  const reversedReading = reverseReading(reading);
  const reversedText = reversedReading ? `, or ${formatBandReading(reversedReading)} from the other end` : '';
  useAnnouncement(formatBandReading(reading) + reversedText);

  return (
    <>
      <ReadingBoard
        value={formatResistance(reading.ohms)}
        caption={`±${reading.tolerancePercent}% · ${formatToleranceRange(reading)}`}
      >
        <BandSelector
          bands={reading.bands}
          selectedIndex={editor.selectedIndex}
          onSelect={editor.selectBand}
        />
      </ReadingBoard>
      <SwatchCard editor={editor} />
      {reversedReading && <ReverseReadingCard reading={reversedReading} onReverse={editor.reverseBands} />}
      {reading.bands[editor.bandCount - 1]?.color === 'grey' && (
        <Notice tone="info" message="On older resistors a grey tolerance band means ±0.05%." />
      )}
      <Notice
        isInline
        tone="info"
        message="Tap a band, then its colour. The tolerance band usually sits apart: hold it on the right."
      />
    </>
  );
}
