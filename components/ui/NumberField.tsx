import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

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

const MAX_FULL_SIZE_LENGTH = 3;

/** Render the field's error with FieldError below its row, where the message has the full width. */
export function NumberField({ label, unit, heading, style, ...inputProps }: NumberFieldProps): ReactNode {
  const isLong = inputProps.value.length > MAX_FULL_SIZE_LENGTH;
  return (
    <View>
      {heading === undefined ? <FieldLabel>{label}</FieldLabel> : heading}
      <Input
        label={label}
        accessibilityHint={unit && `In ${unit}`}
        keyboardType="decimal-pad"
        autoCorrect={false}
        selectTextOnFocus
        style={[styles.number, isLong && styles.longNumber, style]}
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
  longNumber: { fontSize: 16, paddingLeft: 7 },
  unit: { paddingLeft: 1, paddingRight: 7 },
});
