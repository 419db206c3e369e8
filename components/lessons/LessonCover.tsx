import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { CircuitThumbnail } from '@/components/diagram/CircuitThumbnail';
import { StaticParticles } from '@/components/diagram/Particles';
import { LedDrawing } from '@/components/library/LedDrawing';
import { ResistorShape } from '@/components/resistor/ResistorShape';
import { Board } from '@/components/ui/Board';
import { BOARD_COLORS, SPACING } from '@/constants/theme';
import { useContentWidth } from '@/hooks/useContentWidth';
import { getCatalogPart } from '@/models/led/catalog';
import { buildExampleDiagram } from '@/models/lessons/lessonExample';
import type { CoverSpec } from '@/models/lessons/lessonTypes';
import { encodeColorBands } from '@/models/resistor/colorCode';

const HEIGHT = 100;
const MAX_LED_SIZE = 84;
const RESISTOR_LENGTH = 130;

/** The decorative picture at the top of a flush Card. */
export const LessonCover = memo(function LessonCover({ cover }: { cover: CoverSpec }): ReactNode {
  const width = useContentWidth();
  switch (cover.kind) {
    case 'circuit':
      return <CircuitThumbnail spec={buildExampleDiagram(cover.example)} width={width} height={HEIGHT} />;
    case 'leds': {
      const ledSize = Math.min(MAX_LED_SIZE, (width - 2 * SPACING.card) / cover.ledIds.length);
      return (
        <Board aria-hidden isFlush>
          <View style={styles.content}>
            {cover.ledIds.map((ledId) => (
              <LedDrawing key={ledId} led={getCatalogPart(ledId)} size={ledSize} />
            ))}
          </View>
        </Board>
      );
    }
    case 'resistor': {
      const wirePath = `M0 ${HEIGHT / 2}H${width}`;
      const bandColors = encodeColorBands(cover.ohms, cover.bandCount)?.map(({ color }) => color) ?? [];
      return (
        <Board aria-hidden isFlush>
          <View style={styles.content}>
            <Svg width={width} height={HEIGHT}>
              <Path d={wirePath} stroke={BOARD_COLORS.wire} strokeWidth={2} />
              <StaticParticles path={wirePath} />
              <ResistorShape
                bandColors={bandColors}
                centerX={width / 2}
                centerY={HEIGHT / 2}
                length={RESISTOR_LENGTH}
              />
            </Svg>
          </View>
        </Board>
      );
    }
  }
});

const styles = StyleSheet.create({
  content: { height: HEIGHT, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
});
