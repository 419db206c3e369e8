import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SIZES, type ColorToken } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  iconSize?: number;
  color?: ColorToken;
  /** Draws a circle of this colour behind the icon. */
  background?: ColorToken;
}

export function IconButton({
  icon,
  iconSize = 22,
  color = 'accent',
  background,
  style,
  ...touchableProps
}: IconButtonProps): ReactNode {
  const colors = useTheme();
  return (
    <Touchable style={[styles.touchArea, style]} {...touchableProps}>
      <View style={[styles.circle, background && { backgroundColor: colors[background] }]}>
        <Icon icon={icon} size={iconSize} color={color} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchArea: { width: SIZES.touchTarget, height: SIZES.touchTarget, padding: 3 },
  circle: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
