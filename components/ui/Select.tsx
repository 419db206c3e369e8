import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';

import { RADII, SIZES, SPACING, TEXT_STYLES } from '@/constants/theme';
import { useContentWidth } from '@/hooks/useContentWidth';
import { useTheme } from '@/hooks/useTheme';

import { Text } from './Text';

export interface SelectOption<Value> {
  value: Value;
  title: string;
  subtitle?: string;
}

interface SelectProps<Value> {
  /** The accessibility label. */
  label: string;
  options: SelectOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  testID?: string;
}

/** A dropdown. It opens its own Modal, so never put it inside a Dialog or Sheet. */
export function Select<Value extends string>({
  label,
  options,
  value,
  onChange,
  testID,
}: SelectProps<Value>): ReactNode {
  const colors = useTheme();
  const menuWidth = Math.min(useContentWidth(), 360);
  const selectedTitle = options.find((option) => option.value === value)?.title;
  return (
    <Dropdown
      testID={testID}
      // The anchored mode is misplaced on edge-to-edge Android.
      mode="modal"
      accessibilityLabel={`${label}, ${selectedTitle}`}
      itemAccessibilityLabelField="title"
      data={options}
      labelField="title"
      valueField="value"
      value={value}
      autoScroll={false}
      onChange={(option: SelectOption<Value>) => onChange(option.value)}
      backgroundColor={colors.backdrop}
      activeColor={colors.accentSurface}
      style={[styles.field, { backgroundColor: colors.inputBackground }]}
      selectedTextStyle={[TEXT_STYLES.rowTitle, { color: colors.textPrimary }]}
      containerStyle={[
        styles.menu,
        { width: menuWidth, backgroundColor: colors.surface, borderColor: colors.border },
      ]}
      renderRightIcon={() => <ChevronDown size={20} color={colors.textSecondary} />}
      renderItem={(option: SelectOption<Value>, isSelected) => (
        <View style={styles.option}>
          <View style={styles.optionText}>
            <Text variant="rowTitle">{option.title}</Text>
            {option.subtitle !== undefined && (
              <Text variant="caption" color="textSecondary">
                {option.subtitle}
              </Text>
            )}
          </View>
          {isSelected && <Check size={20} color={colors.accent} />}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  field: { minHeight: SIZES.input, paddingHorizontal: SPACING.gap, borderRadius: RADII.input },
  menu: { borderRadius: RADII.card, borderWidth: 1, overflow: 'hidden' },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    paddingHorizontal: SPACING.screen,
    paddingVertical: 10,
  },
  optionText: { flex: 1 },
});
