import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { protectUnitSpaces } from '@/utils/protectUnitSpaces';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Omit<TouchableProps, 'label' | 'children'> {
  title: string;
  subtitle?: string;
  /** Defaults to the title and subtitle. */
  label?: string;
  leading?: ReactNode;
  /** Defaults to a chevron. */
  trailing?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  label,
  leading,
  trailing,
  style,
  ...touchableProps
}: ListRowProps): ReactNode {
  return (
    <Touchable
      label={label ?? (subtitle ? `${title}, ${subtitle}` : title)}
      style={[styles.row, style]}
      {...touchableProps}
    >
      {leading}
      <View style={styles.text}>
        <Text variant="rowTitle">{title}</Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textSecondary">
            {protectUnitSpaces(subtitle)}
          </Text>
        )}
      </View>
      {trailing === undefined ? <Icon icon={ChevronRight} size={19} color="textSecondary" /> : trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    minHeight: 60,
    paddingHorizontal: SPACING.card,
    paddingVertical: 10,
  },
  text: { flex: 1 },
});
