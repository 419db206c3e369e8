import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { CHART_MAX_FONT_SCALE, CHART_TEXT_STYLES } from '@/constants/chart';
import { BOARD_COLORS } from '@/constants/theme';

interface ChartTextProps extends TextProps {
  variant?: keyof typeof CHART_TEXT_STYLES;
  color?: string;
}

/** Text on a chart. It ignores the theme, as the board does. */
export function ChartText({
  variant = 'label',
  color = BOARD_COLORS.secondaryLabel,
  style,
  ...textProps
}: ChartTextProps): ReactNode {
  return (
    <Text
      maxFontSizeMultiplier={CHART_MAX_FONT_SCALE}
      style={[CHART_TEXT_STYLES[variant], { color }, style]}
      {...textProps}
    />
  );
}
