import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useRef, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { RADII, SIZES, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Button } from './Button';
import { Icon } from './Icon';
import { buildOptionActions, OptionMenu, type OptionMenuHandle, type OptionMenuProps } from './OptionMenu';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type { SelectOption } from './OptionMenu';

/** A field that shows the selected option and opens an OptionMenu. */
export function Select<Value>({
  testID,
  ...menuProps
}: OptionMenuProps<Value> & { testID?: string }): ReactNode {
  const colors = useTheme();
  const menuRef = useRef<OptionMenuHandle>(null);
  const selectedTitle = menuProps.options.find(({ value }) => value === menuProps.value)?.title;

  function openMenu(): void {
    Keyboard.dismiss();
    menuRef.current?.open();
  }

  return (
    <View>
      <OptionMenu ref={menuRef} {...menuProps} />
      <Touchable
        testID={testID}
        label={`${menuProps.label}, ${selectedTitle}`}
        onPress={openMenu}
        style={[styles.field, { backgroundColor: colors.inputBackground }]}
        {...buildOptionActions(menuProps)}
      >
        <Text variant="rowTitle" style={styles.title}>
          {selectedTitle}
        </Text>
        <Icon icon={ChevronDown} size={20} color="textSecondary" />
      </Touchable>
    </View>
  );
}

/** A button that opens an OptionMenu. */
export function SelectButton<Value>({
  title,
  ...menuProps
}: OptionMenuProps<Value> & { title: string }): ReactNode {
  const menuRef = useRef<OptionMenuHandle>(null);
  return (
    <View>
      <OptionMenu ref={menuRef} {...menuProps} />
      <Button title={title} onPress={() => menuRef.current?.open()} {...buildOptionActions(menuProps)} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZES.input,
    paddingHorizontal: SPACING.gap,
    borderRadius: RADII.input,
  },
  title: { flex: 1 },
});
