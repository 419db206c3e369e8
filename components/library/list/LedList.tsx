import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { SectionHeader } from '@/components/ui/Header';
import { SPACING } from '@/constants/theme';
import type { Led } from '@/models/led/ledSchema';
import type { LibraryItem } from '@/models/led/libraryList';

import { LedRow } from './LedRow';

interface LedListProps {
  items: readonly LibraryItem[];
  /** The list returns to its top when this changes. */
  scrollResetKey: string;
  pickedLedId?: string | null;
  header: ReactElement;
  footer: ReactElement | null;
  emptyState: ReactElement;
  onSelectLed: (led: Led) => void;
}

export function LedList({
  items,
  scrollResetKey,
  pickedLedId,
  header,
  footer,
  emptyState,
  onSelectLed,
}: LedListProps): ReactNode {
  const listRef = useRef<FlashListRef<LibraryItem>>(null);
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);

  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      renderItem={({ item }) =>
        item.kind === 'heading' ? (
          <View style={styles.heading}>
            <SectionHeader title={item.title} />
          </View>
        ) : (
          <LedRow
            led={item.led}
            isFirst={item.isFirst}
            isLast={item.isLast}
            isPicked={item.led.id === pickedLedId}
            onSelect={onSelectLed}
          />
        )
      }
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
      ListEmptyComponent={emptyState}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={() => Keyboard.dismiss()}
      contentContainerStyle={{
        paddingHorizontal: SPACING.screen,
        paddingBottom: SPACING.large + keyboardHeight,
      }}
    />
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: SPACING.gap },
  heading: { paddingTop: 10, paddingBottom: SPACING.small },
});
