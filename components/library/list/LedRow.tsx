import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { RADII } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { describeTypicalPoint, summarizePackage } from '@/models/led/describeLed';
import type { Led } from '@/models/led/ledSchema';
import { protectUnitSpaces } from '@/utils/protectUnitSpaces';

import { PickableThumbnail } from './PickableThumbnail';

// Above this scale a trailing column leaves too little width for the name, so the figures move below it.
const MAX_TWO_COLUMN_FONT_SCALE = 1.3;

interface LedRowProps {
  led: Led;
  /** The first and last rows of a section draw the corners of its card. */
  isFirst: boolean;
  isLast: boolean;
  isPicked: boolean;
  onSelect: (led: Led) => void;
}

export const LedRow = memo(function LedRow({
  led,
  isFirst,
  isLast,
  isPicked,
  onSelect,
}: LedRowProps): ReactNode {
  const colors = useTheme();
  const hasTwoColumns = useWindowDimensions().fontScale <= MAX_TWO_COLUMN_FONT_SCALE;
  const { voltage, current } = describeTypicalPoint(led);
  const packageSummary = summarizePackage(led);
  const colorStyle = {
    backgroundColor: isPicked ? colors.accentSurface : colors.surface,
    borderColor: colors.border,
  };

  return (
    <View style={[styles.frame, isFirst && styles.first, isLast && styles.last, colorStyle]}>
      <ListRow
        testID="led-row"
        title={protectUnitSpaces(led.name)}
        subtitle={hasTwoColumns ? packageSummary : `${packageSummary}\n${voltage} · ${current}`}
        label={`${led.name}, ${packageSummary}, ${voltage}, ${current}`}
        aria-selected={isPicked}
        leading={<PickableThumbnail led={led} isPicked={isPicked} />}
        trailing={
          hasTwoColumns && (
            <View style={styles.figures}>
              <Text variant="bodyStrong">{voltage}</Text>
              <Text variant="caption" color="textSecondary">
                {current}
              </Text>
            </View>
          )
        }
        onPress={() => onSelect(led)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { borderWidth: 1, borderTopWidth: 0 },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
  figures: { alignItems: 'flex-end' },
});
