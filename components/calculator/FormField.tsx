import { memo, type ReactNode } from 'react';

import { NumberField } from '@/components/ui/NumberField';
import { Stepper } from '@/components/ui/Stepper';
import type { CircuitType } from '@/constants/circuitTypes';
import { useFormActions } from '@/hooks/useFormActions';
import type { CalculatorForm } from '@/models/calculator/calculatorForm';
import { FIELD_DEFINITIONS, type FieldName } from '@/models/calculator/fields';
import type { FieldError } from '@/models/calculator/parseCircuitInputs';

import { SupplyPresetButton } from './SupplyPresetButton';

const TEST_IDS: Record<FieldName, string> = {
  supplyVolts: 'supply-voltage-input',
  forwardVolts: 'forward-voltage-input',
  currentMa: 'forward-current-input',
  seriesCount: 'series-count-input',
  stringCount: 'parallel-count-input',
  ledCount: 'led-count-input',
  redVolts: 'red-voltage-input',
  redCurrentMa: 'red-current-input',
  greenVolts: 'green-voltage-input',
  greenCurrentMa: 'green-current-input',
  blueVolts: 'blue-voltage-input',
  blueCurrentMa: 'blue-current-input',
};

/** The props of a component that shows some of a form's fields. */
export interface FieldGroupProps {
  form: CalculatorForm;
  errors: readonly FieldError[];
}

interface FieldBinding {
  type: CircuitType;
  field: FieldName;
  value: string;
  hasError: boolean;
}

/** Selects primitive props for FormField, so that a keystroke re-renders only its own field. */
export function bindField({ form, errors }: FieldGroupProps, field: FieldName): FieldBinding {
  return {
    type: form.type,
    field,
    value: form.texts[field],
    hasError: errors.some((error) => error.field === field),
  };
}

interface FormFieldProps extends FieldBinding {
  label: string;
  isLabelHidden?: boolean;
}

export const FormField = memo(function FormField({
  type,
  field,
  isLabelHidden,
  ...fieldProps
}: FormFieldProps): ReactNode {
  const { setText } = useFormActions(type);
  const { limits } = FIELD_DEFINITIONS[field];
  const inputProps = {
    ...fieldProps,
    testID: TEST_IDS[field],
    onChangeText: (text: string) => setText(field, text),
  };

  if (limits.isInteger) return <Stepper {...inputProps} limits={limits} />;
  if (field === 'supplyVolts')
    return <NumberField {...inputProps} unit={limits.unit} heading={<SupplyPresetButton type={type} />} />;
  return <NumberField {...inputProps} unit={limits.unit} heading={isLabelHidden ? null : undefined} />;
});
