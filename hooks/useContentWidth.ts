import { useWindowDimensions } from 'react-native';

import { SIZES, SPACING } from '@/constants/theme';

/** Returns the width between a Screen's margins. Unlike onLayout, it is known on the first render. */
export function useContentWidth(): number {
  const { width } = useWindowDimensions();
  return Math.min(width, SIZES.maxContentWidth) - 2 * SPACING.screen;
}
