import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FieldError } from '@/components/ui/FieldError';
import { NumberField } from '@/components/ui/NumberField';
import { ColumnRow } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { SUPPLY_VOLTS_LIMITS } from '@/constants/inputLimits';
import { useAppDispatch } from '@/hooks/useStore';
import type { GraphFieldError } from '@/models/chart/evaluateGraph';
import type { GraphField, GraphTexts } from '@/models/chart/graphForm';
import { setGraphText } from '@/models/store/graphSlice';

const FIELD_PROPS: Record<GraphField, { label: string; shortLabel: string; testID: string }> = {
  minSupplyVolts: { label: 'Supply from', shortLabel: 'From', testID: 'graph-min-supply-input' },
  maxSupplyVolts: { label: 'Supply to', shortLabel: 'To', testID: 'graph-max-supply-input' },
  supplyVolts: { label: 'Supply voltage', shortLabel: 'Supply', testID: 'graph-supply-input' },
};

interface GraphFieldsProps {
  fields: readonly GraphField[];
  texts: GraphTexts;
  errors: readonly GraphFieldError[];
}

/** The labels are inside the fields, which leaves more height for the chart. */
export function GraphFields({ fields, texts, errors }: GraphFieldsProps): ReactNode {
  const dispatch = useAppDispatch();
  const messages = new Set(errors.map(({ message }) => message));
  return (
    <>
      <ColumnRow minColumnWidth={120}>
        {fields.map((field) => {
          const { shortLabel, ...fieldProps } = FIELD_PROPS[field];
          return (
            <NumberField
              key={field}
              {...fieldProps}
              heading={null}
              leading={
                <Text aria-hidden variant="detail" color="textSecondary" style={styles.label}>
                  {shortLabel}
                </Text>
              }
              unit={SUPPLY_VOLTS_LIMITS.unit}
              value={texts[field]}
              hasError={errors.some((error) => error.field === field)}
              onChangeText={(text) => dispatch(setGraphText({ field, text }))}
            />
          );
        })}
      </ColumnRow>
      {[...messages].map((message) => (
        <FieldError key={message} message={message} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  label: { paddingLeft: 10 },
});
