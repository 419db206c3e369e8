import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { Pressable, StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { FONT_FAMILIES, RADII, SIZES } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export interface InputProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  /** The accessibility label. */
  label: string;
  hasError?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<Pick<TextInput, 'focus'>>;
}

/** The framed text input behind every field. A tap anywhere in the frame focuses it. */
export function Input({
  label,
  hasError = false,
  leading,
  trailing,
  style,
  ref,
  ...inputProps
}: InputProps): ReactNode {
  const colors = useTheme();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const focusInput = (): void => inputRef.current?.focus();
  useImperativeHandle(ref, () => ({ focus: focusInput }));

  const validBorderColor = isFocused ? colors.accent : colors.inputBackground;
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={focusInput}
      style={[
        styles.frame,
        { backgroundColor: colors.inputBackground, borderColor: hasError ? colors.danger : validBorderColor },
      ]}
    >
      {leading}
      <TextInput
        ref={inputRef}
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accent}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, { color: colors.textPrimary }, style]}
        {...inputProps}
      />
      {trailing}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', alignItems: 'center', borderRadius: RADII.input, borderWidth: 2 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: 10,
    paddingVertical: 0,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 16,
    // The frame's border indicates focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
