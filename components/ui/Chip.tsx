import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SIZES, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  title: string;
  isSelected: boolean;
  onPress: () => void;
}

export function Chip({ title, isSelected, onPress }: ChipProps): ReactNode {
  const colors = useTheme();
  const colorStyle = isSelected
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <Touchable label={title} aria-selected={isSelected} onPress={onPress} style={styles.touchArea}>
      <View style={[styles.chip, colorStyle]}>
        <Text variant="label" color={isSelected ? 'onAccent' : 'textPrimary'}>
          {title}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchArea: { minHeight: SIZES.touchTarget, minWidth: SIZES.touchTarget, justifyContent: 'center' },
  chip: { paddingHorizontal: SPACING.card, paddingVertical: 7, borderRadius: RADII.pill, borderWidth: 1 },
});
