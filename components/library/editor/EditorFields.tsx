import size from 'lodash/size';
import type { ReactNode } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { FieldError } from '@/components/ui/FieldError';
import { FieldLabel } from '@/components/ui/FieldLabel';
import { Input } from '@/components/ui/Input';
import { NumberField } from '@/components/ui/NumberField';
import type { OptionMenuProps } from '@/components/ui/OptionMenu';
import { ColumnRow, SplitRow } from '@/components/ui/Row';
import { Select } from '@/components/ui/Select';
import type { LedFormState } from '@/hooks/useLedForm';
import {
  getNumberFieldLabel,
  isFieldApplicable,
  NUMBER_FIELDS,
  TEXT_FIELDS,
  type LedFieldName,
  type NumberFieldName,
  type TextFieldName,
} from '@/models/led/ledFormFields';

export const MIN_FIELD_WIDTH = 122;

export type FocusableInput = Pick<TextInput, 'focus'>;

export interface EditorProps {
  form: LedFormState;
  /** Lets Save focus the first invalid field. */
  registerInput: (field: LedFieldName, input: FocusableInput | null) => void;
}

interface InputBinding {
  ref: (input: FocusableInput | null) => void;
  testID: string;
  value: string;
  hasError: boolean;
  onChangeText: (text: string) => void;
  onEndEditing: () => void;
}

function bindInput({ form, registerInput }: EditorProps, field: LedFieldName): InputBinding {
  return {
    ref: (input) => registerInput(field, input),
    testID: `led-${field}-input`,
    value: form.texts[field],
    hasError: field in form.errors,
    onChangeText: (text) => form.setText(field, text),
    onEndEditing: () => form.finishField(field),
  };
}

/** Those of `fields` that apply to the LED's type, side by side above their errors. */
export function NumberFieldRow({
  fields,
  ...editor
}: EditorProps & { fields: readonly NumberFieldName[] }): ReactNode {
  const { options, errors } = editor.form;
  const visibleFields = fields.filter((field) => isFieldApplicable(field, options.isRgb));
  if (visibleFields.length === 0) return null;

  return (
    <>
      <ColumnRow minColumnWidth={MIN_FIELD_WIDTH}>
        {visibleFields.map((field) => (
          <NumberField
            key={field}
            label={getNumberFieldLabel(field, options.isRgb)}
            unit={NUMBER_FIELDS[field].limits.unit}
            {...bindInput(editor, field)}
          />
        ))}
      </ColumnRow>
      {visibleFields
        .filter((field) => field in errors)
        .map((field) => (
          <FieldError key={field} title={getNumberFieldLabel(field, options.isRgb)} message={errors[field]} />
        ))}
    </>
  );
}

interface LimitedTextFieldProps extends EditorProps {
  field: TextFieldName;
  placeholder: string;
  multiline?: boolean;
}

/** A text field with its character count and limit. Longer text is kept and reported, never cut. */
export function LimitedTextField({
  field,
  placeholder,
  multiline,
  ...editor
}: LimitedTextFieldProps): ReactNode {
  const { label, maxLength } = TEXT_FIELDS[field];
  const { texts, errors } = editor.form;
  return (
    <>
      <View>
        <SplitRow>
          <FieldLabel>{label}</FieldLabel>
          <FieldLabel>{`${size(texts[field].trim())} / ${maxLength}`}</FieldLabel>
        </SplitRow>
        <Input
          label={label}
          accessibilityHint={`Up to ${maxLength} characters`}
          placeholder={placeholder}
          multiline={multiline}
          autoCorrect={multiline === true}
          style={multiline && styles.multiline}
          {...bindInput(editor, field)}
        />
      </View>
      {field in errors && <FieldError message={errors[field]} />}
    </>
  );
}

export function SelectField<Value>(props: OptionMenuProps<Value>): ReactNode {
  return (
    <View>
      <FieldLabel>{props.label}</FieldLabel>
      <Select {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 92, paddingVertical: 10, textAlignVertical: 'top' },
});
