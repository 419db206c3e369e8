import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';

import type { ColorToken } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface IconProps {
  icon: LucideIcon;
  size: number;
  color: ColorToken;
}

/** A themed icon. It is memoised because each Lucide icon is about ten components. */
export const Icon = memo(function Icon({ icon: Shape, size, color }: IconProps): ReactNode {
  const colors = useTheme();
  return <Shape size={size} color={colors[color]} />;
});
