import { selectionAsync } from 'expo-haptics';
import clamp from 'lodash/clamp';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { NumberLimits } from '@/constants/inputLimits';
import { parseDecimal } from '@/utils/parseDecimal';

import { IconButton } from './IconButton';
import { NumberField } from './NumberField';

interface StepperProps {
  label: string;
  value: string;
  limits: NumberLimits;
  hasError?: boolean;
  onChangeText: (text: string) => void;
  testID?: string;
}

/** A whole number that can be stepped or typed. Stepping from invalid text gives the nearest valid number. */
export function Stepper({ limits, ...fieldProps }: StepperProps): ReactNode {
  const { label, value, onChangeText } = fieldProps;
  const parsed = parseDecimal(value);
  const count = parsed.isValid ? parsed.value : limits.min - 1;

  function setCount(nextCount: number): void {
    void selectionAsync();
    onChangeText(String(clamp(nextCount, limits.min, limits.max)));
  }

  return (
    <NumberField
      {...fieldProps}
      keyboardType="number-pad"
      style={styles.count}
      leading={
        <IconButton
          label={`Decrease ${label}`}
          icon={Minus}
          iconSize={20}
          disabled={count <= limits.min}
          onPress={() => setCount(Math.ceil(count) - 1)}
        />
      }
      trailing={
        <IconButton
          label={`Increase ${label}`}
          icon={Plus}
          iconSize={20}
          disabled={count >= limits.max}
          onPress={() => setCount(Math.floor(count) + 1)}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  count: { textAlign: 'center', paddingLeft: 0 },
});
