import type { ReactNode } from 'react';

import { PickedLedRow } from '@/components/library/PickedLedRow';
import { Card } from '@/components/ui/Card';
import { ColumnRow } from '@/components/ui/Row';
import type { ResolvedForm } from '@/models/calculator/evaluateForm';
import type { FieldError } from '@/models/calculator/parseCircuitInputs';

import { CountFields } from './CountFields';
import { FieldErrors } from './FieldErrors';
import { bindField, FormField, type FieldGroupProps } from './FormField';
import { RgbFields } from './RgbFields';
import { SupplyPresetNote } from './SupplyPresetNote';

function SingleColorFields(props: FieldGroupProps): ReactNode {
  return (
    <>
      <ColumnRow minColumnWidth={76}>
        <FormField label="Supply voltage" {...bindField(props, 'supplyVolts')} />
        <FormField label="LED voltage" {...bindField(props, 'forwardVolts')} />
        <FormField label="LED current" {...bindField(props, 'currentMa')} />
      </ColumnRow>
      <FieldErrors {...props} fields={['supplyVolts', 'forwardVolts', 'currentMa']} />
      <CountFields {...props} />
    </>
  );
}

export function InputCard({
  resolvedForm,
  errors,
}: {
  resolvedForm: ResolvedForm;
  errors: readonly FieldError[];
}): ReactNode {
  const { form, led, preset, limitedCurrentText } = resolvedForm;
  const Fields = form.type === 'rgb' ? RgbFields : SingleColorFields;
  return (
    <Card>
      <PickedLedRow led={led} target={form.type} />
      <Fields form={form} errors={errors} />
      {preset && <SupplyPresetNote preset={preset} limitedCurrentText={limitedCurrentText} />}
    </Card>
  );
}
