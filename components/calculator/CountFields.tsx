import type { ReactNode } from 'react';

import { ColumnRow } from '@/components/ui/Row';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { CircuitType, ParallelMode } from '@/constants/circuitTypes';
import { useFormActions } from '@/hooks/useFormActions';
import type { FieldName } from '@/models/calculator/fields';

import { FieldErrors } from './FieldErrors';
import { bindField, FormField, type FieldGroupProps } from './FormField';

const COUNT_FIELDS: Partial<Record<CircuitType, { field: FieldName; label: string }[]>> = {
  series: [{ field: 'seriesCount', label: 'LEDs in series' }],
  parallel: [{ field: 'stringCount', label: 'LEDs in parallel' }],
  matrix: [
    { field: 'seriesCount', label: 'LEDs per string' },
    { field: 'stringCount', label: 'Strings' },
  ],
  array: [{ field: 'ledCount', label: 'Number of LEDs' }],
};

const MODE_OPTIONS: { value: ParallelMode; title: string }[] = [
  { value: 'perLed', title: 'Per LED' },
  { value: 'shared', title: 'Shared' },
];

export function CountFields(props: FieldGroupProps): ReactNode {
  const { type, parallelMode } = props.form;
  const { setOptions } = useFormActions(type);
  const countFields = COUNT_FIELDS[type];
  if (countFields === undefined) return null;

  return (
    <>
      <ColumnRow minColumnWidth={type === 'parallel' ? 140 : 120}>
        {countFields.map(({ field, label }) => (
          <FormField key={field} label={label} {...bindField(props, field)} />
        ))}
        {type === 'parallel' && (
          <SegmentedControl
            label="Resistor"
            options={MODE_OPTIONS}
            value={parallelMode}
            onChange={(mode) => setOptions({ parallelMode: mode })}
          />
        )}
      </ColumnRow>
      <FieldErrors {...props} fields={countFields.map(({ field }) => field)} />
    </>
  );
}
