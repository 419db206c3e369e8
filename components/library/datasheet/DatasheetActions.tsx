import { useRouter } from 'expo-router';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { SelectButton } from '@/components/ui/Select';
import { CIRCUIT_LABELS, CIRCUIT_ROUTES, CIRCUIT_TYPES, type CircuitType } from '@/constants/circuitTypes';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import { useContentWidth } from '@/hooks/useContentWidth';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useTheme } from '@/hooks/useTheme';
import { explainMissingCurve } from '@/models/chart/explainMissingCurve';
import { isLedCompatible } from '@/models/led/ledCompatibility';
import type { Led } from '@/models/led/ledSchema';
import { startWithLed } from '@/models/store/calculatorsSlice';

const CALCULATOR_TITLE = 'Use in calculator';
const GRAPH_TITLE = 'View I–V graph';

// The width that both titles need at the default text size.
const MIN_TWO_TITLE_WIDTH = 310;

function CalculatorButton({ led }: { led: Led }): ReactNode {
  const dispatch = useAppDispatch();
  const router = useRouter();
  const lastCalculator = useAppSelector((state) => state.settings.lastCalculator);

  function openCalculator(type: CircuitType): void {
    dispatch(startWithLed({ type, led }));
    router.navigate(CIRCUIT_ROUTES[type]);
  }

  if (led.isRgb) return <Button title={CALCULATOR_TITLE} onPress={() => openCalculator('rgb')} />;

  const types = CIRCUIT_TYPES.filter((type) => isLedCompatible(led, type));
  return (
    <SelectButton
      title={CALCULATOR_TITLE}
      label="Choose a calculator"
      options={types.map((type) => ({
        value: type,
        title: CIRCUIT_LABELS[type].name,
        subtitle: CIRCUIT_LABELS[type].summary,
      }))}
      value={types.find((type) => type === lastCalculator) ?? 'single'}
      onChange={openCalculator}
    />
  );
}

function GraphButton({ led }: { led: Led }): ReactNode {
  const colors = useTheme();
  const router = useRouter();
  const { fontScale } = useWindowDimensions();
  const isTitleVisible = useContentWidth() >= MIN_TWO_TITLE_WIDTH * fontScale;
  const openGraph = (): void => router.navigate({ pathname: '/graphs', params: { ledRef: led.id } });

  if (isTitleVisible) return <Button title={GRAPH_TITLE} variant="secondary" onPress={openGraph} />;
  return (
    <IconButton
      label={GRAPH_TITLE}
      icon={ChartSpline}
      onPress={openGraph}
      style={[styles.iconButton, { backgroundColor: colors.accentSurface }]}
    />
  );
}

export function DatasheetActions({ led }: { led: Led }): ReactNode {
  return (
    <View style={styles.row}>
      {explainMissingCurve(led) === null && <GraphButton led={led} />}
      <View style={styles.calculatorButton}>
        <CalculatorButton led={led} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  calculatorButton: { flex: 1 },
  iconButton: { width: SIZES.button, height: SIZES.button, borderRadius: RADII.button },
});
