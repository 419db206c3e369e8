import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { TEXT_STYLES, type ColorToken, type TextVariant } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
}

// Display sizes scale less than body text, as the system's own large titles do.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { result: 1.3, title: 1.4, headline: 1.6 };

export function Text({ variant = 'body', color = 'textPrimary', style, ...textProps }: TextProps): ReactNode {
  const colors = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...textProps}
      style={[TEXT_STYLES[variant], { color: colors[color] }, style]}
    />
  );
}
