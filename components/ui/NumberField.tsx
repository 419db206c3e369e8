import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { TEXT_STYLES } from '@/constants/theme';

import { FieldLabel } from './FieldLabel';
import { Input, type InputProps } from './Input';
import { Text } from './Text';

interface NumberFieldProps extends InputProps {
  value: string;
  unit?: string;
  /** Replaces the visible label. Null hides it. */
  heading?: ReactNode;
}

const MIN_REGULAR_WINDOW_WIDTH = 360;

/** Render the field's error with FieldError below its row, where the message has the full width. */
export function NumberField({ label, unit, heading, style, ...inputProps }: NumberFieldProps): ReactNode {
  // The style must not depend on `value`: with selectTextOnFocus, a layout change makes Android select the text again.
  const isNarrow = useWindowDimensions().width < MIN_REGULAR_WINDOW_WIDTH;
  return (
    <View>
      {heading === undefined ? <FieldLabel>{label}</FieldLabel> : heading}
      <Input
        label={label}
        accessibilityHint={unit && `In ${unit}`}
        keyboardType="decimal-pad"
        autoCorrect={false}
        selectTextOnFocus
        style={[styles.number, isNarrow && styles.narrowNumber, style]}
        trailing={
          <Text aria-hidden variant="detail" color="textSecondary" style={styles.unit}>
            {unit}
          </Text>
        }
        {...inputProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  number: { fontFamily: TEXT_STYLES.input.fontFamily, fontSize: TEXT_STYLES.input.fontSize, paddingRight: 0 },
  narrowNumber: { fontSize: 16, paddingLeft: 7 },
  unit: { paddingLeft: 1, paddingRight: 7 },
});
