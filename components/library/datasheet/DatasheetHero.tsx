import EyeOff from 'lucide-react-native/icons/eye-off';
import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg from 'react-native-svg';

import { Glow } from '@/components/diagram/Glow';
import { Board } from '@/components/ui/Board';
import { Text } from '@/components/ui/Text';
import { BOARD_COLORS, SPACING } from '@/constants/theme';
import { useContentWidth } from '@/hooks/useContentWidth';
import { listLightFacts } from '@/models/led/describeLed';
import { getLedLight } from '@/models/led/ledLight';
import type { Led } from '@/models/led/ledSchema';
import { buildSpectrum } from '@/models/led/spectrum';

import { LedDrawing } from '../LedDrawing';
import { SpectrumBar } from './SpectrumBar';

const MAX_DRAWING_SIZE = 160;
const MIN_TEXT_WIDTH = 110;

/** Extends the drawing's glow to twice its `size`. */
function OuterGlow({ color, size }: { color: string; size: number }): ReactNode {
  return (
    <View style={[styles.outerGlow, { left: -size / 2, top: -size / 2 }]}>
      <Svg width={2 * size} height={2 * size}>
        <Glow color={color} radius={size} centers={[{ x: size, y: size }]} />
      </Svg>
    </View>
  );
}

/** The lit package beside its colour and its position on the spectrum. */
export const DatasheetHero = memo(function DatasheetHero({ led }: { led: Led }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const drawingSize = Math.min(MAX_DRAWING_SIZE, Math.round(useContentWidth() * 0.42));
  const light = getLedLight(led);
  const spectrum = buildSpectrum(led);
  const [headline, ...otherFacts] = listLightFacts(led);

  return (
    <Board isFlush style={styles.board}>
      <View aria-hidden>
        <OuterGlow color={light.color} size={drawingSize} />
        <View>
          <LedDrawing led={led} size={drawingSize} />
        </View>
      </View>
      <View style={[styles.facts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
        <View accessible>
          <Text variant="title" style={styles.label}>
            {headline}
          </Text>
          {otherFacts.map((fact) => (
            <Text key={fact} variant="captionStrong" style={styles.secondaryLabel}>
              {fact}
            </Text>
          ))}
        </View>
        {spectrum && <SpectrumBar spectrum={spectrum} />}
        {light.invisibleBand && (
          <View style={styles.invisibleNote}>
            <EyeOff size={15} color={BOARD_COLORS.label} />
            <Text variant="captionStrong" style={styles.label}>
              Invisible light
            </Text>
          </View>
        )}
      </View>
    </Board>
  );
});

const styles = StyleSheet.create({
  board: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.gap,
    padding: SPACING.gap,
    paddingRight: 20,
  },
  outerGlow: { position: 'absolute', opacity: 0.55 },
  facts: { flexGrow: 1, flexShrink: 1, gap: SPACING.small },
  invisibleNote: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { color: BOARD_COLORS.label },
  secondaryLabel: { color: BOARD_COLORS.secondaryLabel },
});
