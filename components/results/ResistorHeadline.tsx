import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { ResistorDrawing } from '@/components/resistor/ResistorDrawing';
import { SplitRow } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useContentWidth } from '@/hooks/useContentWidth';
import { getBandColors } from '@/models/resistor/colorCode';
import { describeRating, isListedRating } from '@/models/resistor/powerRating';
import { formatEnteredQuantity } from '@/utils/formatQuantity';

interface ResistorHeadlineProps {
  ohms: number;
  ratingWatts: number;
  /** Distinguishes the test IDs of a tried resistor from the main result's. */
  testIdPrefix?: string;
}

export const ResistorHeadline = memo(function ResistorHeadline({
  ohms,
  ratingWatts,
  testIdPrefix = '',
}: ResistorHeadlineProps): ReactNode {
  const drawingWidth = Math.min(170, useContentWidth() * 0.5 - 44);
  return (
    <SplitRow>
      <View>
        <Text variant="result" testID={`${testIdPrefix}snapped-resistance`}>
          {formatEnteredQuantity(ohms, 'Ω')}
        </Text>
        <Text variant="bodyStrong">
          <Text variant="bodyStrong" testID={`${testIdPrefix}power-rating`}>
            {describeRating(ratingWatts)}
          </Text>
          {isListedRating(ratingWatts) && ' or higher'}
        </Text>
      </View>
      <ResistorDrawing bandColors={getBandColors(ohms)} width={drawingWidth} />
    </SplitRow>
  );
});
