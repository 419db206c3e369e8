import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FieldLabel } from '@/components/ui/FieldLabel';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { DECADES, filterByDecade, type Decade } from '@/models/inventory/decades';

const LABEL = 'Show values from';

interface DecadeOptionProps {
  decade: Decade;
  ownedCount: number;
  isSelected: boolean;
  onPress: () => void;
}

function DecadeOption({ decade, ownedCount, isSelected, onPress }: DecadeOptionProps): ReactNode {
  const colors = useTheme();
  const { fontScale } = useWindowDimensions();
  const colorStyle = isSelected
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <Touchable
      role="radio"
      label={`${decade.title}, ${ownedCount} in stock`}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.touchArea, { flexBasis: SIZES.touchTarget * fontScale }]}
    >
      <View style={[styles.option, colorStyle]}>
        <Text variant="label" color={isSelected ? 'onAccent' : 'textPrimary'}>
          {decade.shortTitle}
        </Text>
      </View>
      {ownedCount > 0 && (
        <View style={[styles.badge, { backgroundColor: colors.accentSurface, borderColor: colors.accent }]}>
          <Text variant="tab" color="accent" maxFontSizeMultiplier={1.25}>
            {ownedCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

interface DecadeSelectorProps {
  inventoryOhms: readonly number[];
  selectedDecade: Decade;
  onSelect: (decade: Decade) => void;
}

/** Chooses the decade of the grid. Each option shows how many of its values the user owns. */
export function DecadeSelector({ inventoryOhms, selectedDecade, onSelect }: DecadeSelectorProps): ReactNode {
  return (
    <View>
      <FieldLabel>{LABEL}</FieldLabel>
      <View role="radiogroup" aria-label={LABEL} style={styles.group}>
        {DECADES.map((decade) => (
          <DecadeOption
            key={decade.title}
            decade={decade}
            ownedCount={filterByDecade(inventoryOhms, decade).length}
            isSelected={decade === selectedDecade}
            onPress={() => onSelect(decade)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Extends into the screen margins, so that seven 44 pt targets fit on a 320 pt screen.
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignSelf: 'center',
    width: '100%',
    minWidth: DECADES.length * SIZES.touchTarget,
  },
  touchArea: { flexGrow: 1, paddingHorizontal: 2, paddingTop: 6 },
  option: { alignItems: 'center', paddingVertical: 10, borderRadius: RADII.input, borderWidth: 1 },
  badge: {
    position: 'absolute',
    top: -1,
    right: 0,
    alignItems: 'center',
    minWidth: 17,
    paddingHorizontal: SPACING.tiny,
    borderRadius: RADII.pill,
    borderWidth: 1,
  },
});
