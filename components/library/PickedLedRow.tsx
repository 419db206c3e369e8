import { useRouter } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useContentWidth } from '@/hooks/useContentWidth';
import { summarizeRatings, summarizeTypicalPoint } from '@/models/led/describeLed';
import type { Led } from '@/models/led/ledSchema';
import type { PickerTarget } from '@/models/led/pickerTarget';
import { protectUnitSpaces } from '@/utils/protectUnitSpaces';

import { LedThumbnail } from './LedThumbnail';

// With less room for the text, the button wraps onto its own line.
const MIN_TEXT_WIDTH = 100;

// In a narrower card the full subtitle would wrap and push the result down.
const MIN_FULL_SUBTITLE_WIDTH = 340;

function getSubtitle(led: Led | null, isNarrow: boolean): string {
  if (led === null) return isNarrow ? 'Or pick yours' : 'Pick one to fill in its values';
  return isNarrow ? summarizeTypicalPoint(led) : summarizeRatings(led);
}

interface PickedLedRowProps {
  led: Led | null;
  /** What the picker applies the pick to. */
  target: PickerTarget;
}

/** The picked LED and the button that opens the picker. */
export const PickedLedRow = memo(function PickedLedRow({ led, target }: PickedLedRowProps): ReactNode {
  const router = useRouter();
  const { fontScale } = useWindowDimensions();
  const isNarrow = useContentWidth() < MIN_FULL_SUBTITLE_WIDTH;

  function openPicker(): void {
    Keyboard.dismiss();
    router.navigate({ pathname: '/led-picker', params: { target } });
  }

  return (
    <View style={styles.row}>
      <LedThumbnail led={led} />
      <View accessible testID="picked-led" style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
        <Text variant="rowTitle" numberOfLines={3}>
          {led ? protectUnitSpaces(led.name) : 'Any LED'}
        </Text>
        <Text variant="caption" color="textSecondary">
          {protectUnitSpaces(getSubtitle(led, isNarrow))}
        </Text>
      </View>
      <Button title="Pick LED" variant="secondary" size="pill" onPress={openPicker} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10 },
  text: { flexGrow: 1, flexShrink: 1 },
});
