import Check from 'lucide-react-native/icons/check';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ResistorDrawing } from '@/components/resistor/ResistorDrawing';
import { Card } from '@/components/ui/Card';
import { CellGrid } from '@/components/ui/CellGrid';
import { SplitRow } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { filterByDecade, type Decade } from '@/models/inventory/decades';
import { getBandColors } from '@/models/resistor/colorCode';
import { formatResistance } from '@/models/resistor/formatResistance';
import { STANDARD_OHMS } from '@/models/resistor/standardValues';

interface ValueCellProps {
  ohms: number;
  isOwned: boolean;
  onToggle: (ohms: number) => void;
}

const ValueCell = memo(function ValueCell({ ohms, isOwned, onToggle }: ValueCellProps): ReactNode {
  const colors = useTheme();
  const resistance = formatResistance(ohms);
  const colorStyle = isOwned
    ? { backgroundColor: colors.accentSurface, borderColor: colors.accent }
    : { backgroundColor: colors.inputBackground, borderColor: colors.inputBackground };
  return (
    <Touchable
      role="checkbox"
      label={resistance}
      aria-checked={isOwned}
      onPress={() => onToggle(ohms)}
      style={[styles.cell, colorStyle]}
    >
      <View aria-hidden>
        <ResistorDrawing bandColors={getBandColors(ohms)} width={54} />
      </View>
      <Text variant="label" color={isOwned ? 'accent' : 'textPrimary'} style={styles.resistance}>
        {resistance}
      </Text>
      {isOwned && (
        <View style={[styles.badge, { backgroundColor: colors.accent }]}>
          <Check size={11} strokeWidth={3.5} color={colors.onAccent} />
        </View>
      )}
    </Touchable>
  );
});

interface ValueGridProps {
  inventoryOhms: readonly number[];
  decade: Decade;
  /** Must have a stable identity, or each toggle renders every cell. */
  onToggle: (ohms: number) => void;
}

/** The E24 values of `decade`, followed by the user's other values in it. */
export function ValueGrid({ inventoryOhms, decade, onToggle }: ValueGridProps): ReactNode {
  const ownedOhms = new Set(filterByDecade(inventoryOhms, decade));
  const cellOhms = new Set([...filterByDecade(STANDARD_OHMS.E24, decade), ...ownedOhms]);
  return (
    <Card>
      <SplitRow>
        <Text role="heading" variant="rowTitle">
          {decade.title}
        </Text>
        <Text variant="caption" color="textSecondary">
          Tap the ones you have
        </Text>
      </SplitRow>
      <CellGrid minCellWidth={60} maxColumnCount={4} gap={6}>
        {[...cellOhms].map((ohms) => (
          <ValueCell key={ohms} ohms={ohms} isOwned={ownedOhms.has(ohms)} onToggle={onToggle} />
        ))}
      </CellGrid>
    </Card>
  );
}

const styles = StyleSheet.create({
  cell: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 3,
    minHeight: SIZES.touchTarget,
    paddingTop: SPACING.small,
    paddingBottom: SPACING.tiny,
    borderRadius: RADII.input,
    borderWidth: 1.5,
  },
  resistance: { textAlign: 'center' },
  badge: { position: 'absolute', top: -4, right: -4, padding: 3, borderRadius: RADII.pill },
});
