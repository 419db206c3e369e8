import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SIZES, SPACING, type ColorToken } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'neutral' | 'danger' | 'dangerSecondary' | 'link';

const VARIANT_COLORS: Record<ButtonVariant, { background?: ColorToken; foreground: ColorToken }> = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'accentSurface', foreground: 'accent' },
  neutral: { background: 'inputBackground', foreground: 'textPrimary' },
  danger: { background: 'danger', foreground: 'onDanger' },
  dangerSecondary: { background: 'dangerSurface', foreground: 'danger' },
  link: { foreground: 'accent' },
};

interface ButtonProps extends Omit<TouchableProps, 'label' | 'children'> {
  title: string;
  /** The accessibility label, when `title` alone is unclear. */
  label?: string;
  variant?: ButtonVariant;
  size?: 'regular' | 'pill';
  icon?: LucideIcon;
}

export function Button({
  title,
  label = title,
  variant = 'primary',
  size = 'regular',
  icon,
  style,
  ...touchableProps
}: ButtonProps): ReactNode {
  const colors = useTheme();
  const { background, foreground } = VARIANT_COLORS[variant];
  return (
    <Touchable label={label} style={[styles.touchArea, style]} {...touchableProps}>
      <View
        style={[
          styles.body,
          styles[size],
          background ? { backgroundColor: colors[background] } : styles.link,
        ]}
      >
        {icon && <Icon icon={icon} size={size === 'pill' ? 16 : 19} color={foreground} />}
        <Text variant={size === 'pill' ? 'label' : 'rowTitle'} color={foreground} style={styles.title}>
          {title}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchArea: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  body: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 7,
    paddingHorizontal: SPACING.card,
    paddingVertical: 6,
  },
  regular: { minHeight: SIZES.button, borderRadius: RADII.button },
  pill: { minHeight: 36, borderRadius: RADII.card },
  link: { paddingHorizontal: 0 },
  title: { flexShrink: 1, textAlign: 'center' },
});
