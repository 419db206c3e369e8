import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { StaticChart } from '@/components/chart/StaticChart';
import { CircuitDiagram } from '@/components/diagram/CircuitDiagram';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useContentWidth } from '@/hooks/useContentWidth';
import { buildExampleDiagram } from '@/models/lessons/lessonExample';
import type { FigureSpec } from '@/models/lessons/lessonTypes';

import { AcProtectionFigure } from './AcProtectionFigure';
import { BarsFigure } from './BarsFigure';
import { ColorCodesFigure } from './ColorCodesFigure';
import { ColorKeyFigure } from './ColorKeyFigure';
import { ColorMixesFigure } from './ColorMixesFigure';
import { LedsFigure } from './LedsFigure';
import { PolarityFigure, RgbPinoutFigure } from './PinoutFigures';
import { ResistorSizesFigure } from './ResistorSizesFigure';

const CHART_HEIGHT = 230;

function FigureDrawing({ spec }: { spec: FigureSpec }): ReactNode {
  const width = useContentWidth();
  switch (spec.kind) {
    case 'circuit':
      return <CircuitDiagram isStatic spec={buildExampleDiagram(spec.example)} />;
    case 'chart':
      return <StaticChart spec={spec.chart} width={width} height={CHART_HEIGHT} />;
    case 'leds':
      return <LedsFigure items={spec.items} />;
    case 'bars':
      return <BarsFigure bars={spec.bars} />;
    case 'colorCodes':
      return <ColorCodesFigure ohmsValues={spec.ohmsValues} bandCount={spec.bandCount} />;
    case 'resistorSizes':
      return <ResistorSizesFigure ohms={spec.ohms} />;
    case 'colorKey':
      return <ColorKeyFigure />;
    case 'colorMixes':
      return <ColorMixesFigure />;
    case 'polarity':
      return <PolarityFigure />;
    case 'rgbPinout':
      return <RgbPinoutFigure />;
    case 'acProtection':
      return <AcProtectionFigure />;
  }
}

export function LessonFigure({ spec, caption }: { spec: FigureSpec; caption: string }): ReactNode {
  return (
    <View testID="lesson-figure" style={styles.figure}>
      <FigureDrawing spec={spec} />
      <Text variant="detail" color="textSecondary" style={styles.caption}>
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { gap: SPACING.small, marginVertical: SPACING.tiny },
  caption: { paddingHorizontal: 2 },
});
