import Trash from 'lucide-react-native/icons/trash';
import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

const DELETE_THRESHOLD = 80;

interface SwipeToDeleteProps {
  /** FlashList reuses a row for other items, so the swipe position resets when this changes. */
  itemId: string;
  onDelete: () => void;
  children: ReactNode;
}

/** A card that is deleted when it is released after a swipe to the left. */
export function SwipeToDelete({ itemId, onDelete, children }: SwipeToDeleteProps): ReactNode {
  const colors = useTheme();
  const swipeableRef = useRef<SwipeableMethods>(null);

  useLayoutEffect(() => {
    swipeableRef.current?.reset();
  }, [itemId]);

  return (
    <Swipeable
      ref={swipeableRef}
      rightThreshold={DELETE_THRESHOLD}
      onSwipeableWillOpen={onDelete}
      containerStyle={[styles.container, { borderColor: colors.border }]}
      childrenContainerStyle={{ backgroundColor: colors.surface }}
      renderRightActions={() => (
        <View aria-hidden style={[styles.action, { backgroundColor: colors.danger }]}>
          <View style={styles.actionLabel}>
            <Icon icon={Trash} size={20} color="onDanger" />
            <Text variant="captionStrong" color="onDanger">
              Delete
            </Text>
          </View>
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { marginBottom: SPACING.gap, borderRadius: RADII.card, borderWidth: 1 },
  action: { flex: 1, alignItems: 'flex-end', justifyContent: 'center' },
  actionLabel: { alignItems: 'center', paddingHorizontal: SPACING.large },
});
