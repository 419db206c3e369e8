import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface CardProps extends ViewProps {
  /** No padding, for rows, boards and CardSections that reach the edges. */
  isFlush?: boolean;
}

export function Card({ isFlush = false, style, ...viewProps }: CardProps): ReactNode {
  const colors = useTheme();
  return (
    <View
      style={[
        styles.card,
        !isFlush && styles.section,
        { backgroundColor: colors.surface, borderColor: colors.border },
        style,
      ]}
      {...viewProps}
    />
  );
}

/** A padded part of a flush Card. */
export function CardSection({ style, ...viewProps }: ViewProps): ReactNode {
  return <View style={[styles.section, style]} {...viewProps} />;
}

export function Divider(): ReactNode {
  const colors = useTheme();
  return <View style={[styles.divider, { backgroundColor: colors.border }]} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, borderWidth: 1, overflow: 'hidden' },
  section: { padding: SPACING.card, gap: 10 },
  divider: { height: 1 },
});
