import type { ReactNode } from 'react';

import { ColorBandCard } from '@/components/resistor/ColorBandCard';
import { ResistanceField } from '@/components/resistor/ResistanceField';
import { Card } from '@/components/ui/Card';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { formatBandColors, getBandColors } from '@/models/resistor/colorCode';
import { formatResistance } from '@/models/resistor/formatResistance';
import { parseResistance } from '@/models/resistor/parseResistance';

import { BoardResistor } from './BoardResistor';
import { ExampleChips } from './ExampleChips';
import { ReadingBoard } from './ReadingBoard';

const EXAMPLE_VALUES = ['220', '4R7', '4k7', '49.9k', '1M'];

interface ValueEncoderProps {
  text: string;
  onChangeText: (text: string) => void;
}

/** Shows the colour bands of a typed resistance. */
export function ValueEncoder({ text, onChangeText }: ValueEncoderProps): ReactNode {
  const parsed = parseResistance(text);
  const bandColors = parsed.isValid ? getBandColors(parsed.value) : [];
  const bandText = formatBandColors(bandColors) || 'No colour code has this many digits';
  useAnnouncement(parsed.isValid ? bandText : null);

  return (
    <>
      <Card>
        <ResistanceField
          testID="decoder-value-input"
          label="Resistance"
          value={text}
          onChangeText={onChangeText}
          error={parsed.isValid || text.trim() === '' ? null : parsed.message}
        />
      </Card>
      <ReadingBoard
        value={parsed.isValid ? formatResistance(parsed.value) : null}
        caption={parsed.isValid ? bandText : 'Type a value to see its bands'}
      >
        <BoardResistor bandColors={bandColors} />
      </ReadingBoard>
      {parsed.isValid && <ColorBandCard ohms={parsed.value} />}
      <ExampleChips examples={EXAMPLE_VALUES} currentText={text} onSelect={onChangeText} />
    </>
  );
}
