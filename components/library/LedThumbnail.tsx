import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BOARD_COLORS, RADII } from '@/constants/theme';
import { createGenericAppearance, getLedAppearance } from '@/models/led/ledAppearance';
import type { Led } from '@/models/led/ledSchema';

import { PackageDrawing } from './drawing/PackageDrawing';

const TILE_SIZE = 42;
const DRAWING_SIZE = 38;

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
      <PackageDrawing appearance={appearance} size={DRAWING_SIZE} />
    </View>
  );
});

const styles = StyleSheet.create({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.input,
    backgroundColor: BOARD_COLORS.background,
  },
});
