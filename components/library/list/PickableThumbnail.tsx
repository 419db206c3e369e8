import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { Led } from '@/models/led/ledSchema';

import { LedThumbnail } from '../LedThumbnail';

/** A thumbnail with a check mark when it is the current pick. */
export function PickableThumbnail({ led, isPicked }: { led: Led | null; isPicked: boolean }): ReactNode {
  const colors = useTheme();
  return (
    <View>
      <LedThumbnail led={led} />
      {isPicked && (
        <View style={[styles.badge, { backgroundColor: colors.accent, borderColor: colors.surface }]}>
          <Check size={12} strokeWidth={3.5} color={colors.onAccent} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    right: -6,
    bottom: -5,
    padding: 3,
    borderWidth: 2,
    borderRadius: RADII.pill,
  },
});
