import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export function MistakeCallout({ children }: { children: ReactNode }): ReactNode {
  const colors = useTheme();
  return (
    <View style={[styles.callout, { backgroundColor: colors.warningSurface }]}>
      <View style={styles.overline}>
        <Icon icon={TriangleAlert} size={17} color="warning" />
        <Text variant="label" color="warning" style={styles.overlineText}>
          Common mistake
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  callout: { gap: 6, marginVertical: SPACING.tiny, padding: SPACING.card, borderRadius: RADII.card },
  overline: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  overlineText: { flex: 1 },
});
