import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { FieldError } from './FieldError';
import { FieldLabel } from './FieldLabel';
import { Input, type InputProps } from './Input';

interface TextFieldProps extends Omit<InputProps, 'hasError'> {
  error?: string | null;
}

/** A full-width field with its label above and its error below. */
export function TextField({ error, style, ...inputProps }: TextFieldProps): ReactNode {
  return (
    <View style={styles.field}>
      <View>
        <FieldLabel>{inputProps.label}</FieldLabel>
        <Input
          hasError={Boolean(error)}
          style={[inputProps.multiline && styles.multiline, style]}
          {...inputProps}
        />
      </View>
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.small },
  multiline: { minHeight: 92, paddingVertical: 10, textAlignVertical: 'top' },
});
