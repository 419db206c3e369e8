import { memo, useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { SPACING } from '@/constants/theme';
import type { Led } from '@/models/led/ledSchema';
import { listFilters, type LibraryFilter } from '@/models/led/libraryList';

interface FilterChipsProps {
  leds: readonly Led[];
  selectedFilter: LibraryFilter;
  onSelect: (filter: LibraryFilter) => void;
}

export const FilterChips = memo(function FilterChips({
  leds,
  selectedFilter,
  onSelect,
}: FilterChipsProps): ReactNode {
  const scrollRef = useRef<ScrollView>(null);

  // The app also selects the first two chips itself, when they may be scrolled out of view.
  useEffect(() => {
    if (selectedFilter === 'All' || selectedFilter === 'My LEDs') scrollRef.current?.scrollTo({ x: 0 });
  }, [selectedFilter]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.chips}
    >
      {listFilters(leds).map((filter) => (
        <Chip
          key={filter}
          title={filter}
          isSelected={filter === selectedFilter}
          onPress={() => onSelect(filter)}
        />
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0 },
  chips: {
    gap: SPACING.small,
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.small,
    paddingBottom: 2,
  },
});
