import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';

import { Text } from './Text';

/** Hidden from screen readers, because the control below it carries the same label. */
export function FieldLabel({ children }: { children: string }): ReactNode {
  return (
    <Text aria-hidden variant="caption" color="textSecondary" style={styles.label}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { marginBottom: SPACING.tiny },
});
