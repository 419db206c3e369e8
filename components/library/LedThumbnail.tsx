import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BOARD_COLORS, RADII } from '@/constants/theme';
import { createGenericAppearance, getLedAppearance } from '@/models/led/ledAppearance';
import type { Led } from '@/models/led/ledSchema';

import { PackageDrawing } from './drawing/PackageDrawing';

const TILE_SIZE = 42;

interface LedThumbnailProps {
  led: Led | null;
  /** Lights the generic dome that stands for a null `led`. Without it the dome is unlit. */
  fallbackColor?: string;
}

export const LedThumbnail = memo(function LedThumbnail({ led, fallbackColor }: LedThumbnailProps): ReactNode {
  const appearance = led
    ? getLedAppearance(led)
    : createGenericAppearance(fallbackColor ?? BOARD_COLORS.unlitSymbol, fallbackColor !== undefined);
  return (
    <View aria-hidden style={styles.tile}>
      <PackageDrawing appearance={appearance} size={TILE_SIZE} isThumbnail />
    </View>
  );
});

const styles = StyleSheet.create({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    overflow: 'hidden',
    borderRadius: RADII.input,
    backgroundColor: BOARD_COLORS.background,
  },
});
