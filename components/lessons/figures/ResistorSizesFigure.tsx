import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ResistorDrawing } from '@/components/resistor/ResistorDrawing';
import { getBandColors } from '@/models/resistor/colorCode';
import { formatRating } from '@/models/resistor/powerRating';

import { BoardText, FigureBoard } from './FigureBoard';

const DRAWING_WIDTH_PER_MM = 14;

const SIZES = [
  { ratingWatts: 0.125, lengthMm: 3.5 },
  { ratingWatts: 0.25, lengthMm: 6.5 },
  { ratingWatts: 0.5, lengthMm: 9 },
  { ratingWatts: 1, lengthMm: 11 },
];

/** One resistance in four power ratings, to a common scale. */
export function ResistorSizesFigure({ ohms }: { ohms: number }): ReactNode {
  const descriptions = SIZES.map(
    ({ ratingWatts, lengthMm }) => `${formatRating(ratingWatts)}, ${lengthMm} mm long`,
  );
  return (
    <FigureBoard label={`Resistor sizes: ${descriptions.join('; ')}.`}>
      {SIZES.map(({ ratingWatts, lengthMm }) => (
        <View key={ratingWatts} aria-hidden style={styles.row}>
          <BoardText style={styles.rating}>{formatRating(ratingWatts)}</BoardText>
          <ResistorDrawing bandColors={getBandColors(ohms)} width={lengthMm * DRAWING_WIDTH_PER_MM} />
          <BoardText isSecondary style={styles.length}>
            {lengthMm} mm
          </BoardText>
        </View>
      ))}
    </FigureBoard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  rating: { flex: 1 },
  length: { flex: 1, textAlign: 'right' },
});
