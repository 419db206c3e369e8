import Check from 'lucide-react-native/icons/check';
import { useImperativeHandle, useMemo, useRef, type ReactNode, type Ref } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SPACING } from '@/constants/theme';
import { useContentWidth } from '@/hooks/useContentWidth';
import { useTheme } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Text } from './Text';
import type { TouchableProps } from './Touchable';

const MAX_HEIGHT_FRACTION = 0.82;

export interface SelectOption<Value> {
  value: Value;
  title: string;
  subtitle?: string;
  leading?: ReactNode;
}

export interface OptionMenuProps<Value> {
  /** The menu's heading. */
  label: string;
  options: readonly SelectOption<Value>[];
  value: Value;
  /** Also called when the selected option is chosen again. */
  onChange: (value: Value) => void;
}

export type OptionMenuHandle = Pick<IDropdownRef, 'open'>;

/**
 * Offers `options` as accessibility actions of the control that opens the menu.
 * The Dropdown's backdrop is one accessibility element, so VoiceOver cannot reach the rows inside it.
 */
export function buildOptionActions<Value>({
  options,
  onChange,
}: OptionMenuProps<Value>): Pick<TouchableProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  return {
    accessibilityActions: options.map(({ title }) => ({ name: title, label: title })),
    onAccessibilityAction: ({ nativeEvent }) => {
      const option = options.find(({ title }) => title === nativeEvent.actionName);
      if (option) onChange(option.value);
    },
  };
}

interface OptionRowProps {
  option: SelectOption<unknown>;
  isSelected: boolean;
  onPress: () => void;
}

function OptionRow({ option, isSelected, onPress }: OptionRowProps): ReactNode {
  const colors = useTheme();
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      label={option.title}
      title={option.title}
      subtitle={option.subtitle}
      leading={option.leading}
      trailing={isSelected && <Icon icon={Check} size={20} color="accent" />}
      style={[styles.option, isSelected && { backgroundColor: colors.accentSurface }]}
      onPress={onPress}
    />
  );
}

/**
 * A menu at the bottom of the screen, opened through `ref`. It has its own Modal, so never put it inside a Dialog
 * or Sheet. The Dropdown's own field is collapsed, because it has no role, pressed state or 44 pt touch area.
 */
export function OptionMenu<Value>({
  label,
  options,
  value,
  onChange,
  ref,
}: OptionMenuProps<Value> & { ref: Ref<OptionMenuHandle> }): ReactNode {
  const colors = useTheme();
  const insets = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const width = useContentWidth();
  const dropdownRef = useRef<IDropdownRef>(null);
  useImperativeHandle(ref, () => ({ open: () => dropdownRef.current?.open() }));

  // The Dropdown mutates its items, so it gets copies. `fieldText` keeps the collapsed field empty.
  const items = useMemo(() => options.map((option) => ({ ...option, fieldText: '' })), [options]);

  function selectOption(option: SelectOption<Value>): void {
    dropdownRef.current?.close();
    onChange(option.value);
  }

  return (
    <Dropdown
      ref={dropdownRef}
      // This mode has a full-window container on every device, and containerStyle positions the menu in it.
      // The Dropdown's own anchoring, which "modal" still uses on tablets, is misplaced on edge-to-edge Android.
      mode="auto"
      dropdownPosition="bottom"
      data={items}
      labelField="fieldText"
      valueField="title"
      itemTestIDField="title"
      autoScroll={false}
      onChange={selectOption}
      backgroundColor={colors.backdrop}
      activeColor={colors.accentSurface}
      style={styles.collapsedField}
      containerStyle={[
        styles.menu,
        {
          width,
          left: (windowSize.width - width) / 2,
          bottom: insets.bottom + SPACING.screen,
          maxHeight: windowSize.height * MAX_HEIGHT_FRACTION,
          backgroundColor: colors.surface,
          borderColor: colors.border,
        },
      ]}
      flatListProps={{
        ListHeaderComponent: (
          <Text role="heading" variant="section" style={styles.heading}>
            {label}
          </Text>
        ),
        accessibilityLabel: label,
        initialNumToRender: items.length,
      }}
      renderRightIcon={() => null}
      renderItem={(option: SelectOption<Value>) => (
        <OptionRow option={option} isSelected={option.value === value} onPress={() => selectOption(option)} />
      )}
    />
  );
}

const styles = StyleSheet.create({
  collapsedField: { height: 0, overflow: 'hidden' },
  menu: { position: 'absolute', borderRadius: RADII.sheet, borderWidth: 1, overflow: 'hidden' },
  heading: { padding: SPACING.screen, paddingBottom: SPACING.small },
  option: { minHeight: 52, paddingHorizontal: SPACING.screen },
});
