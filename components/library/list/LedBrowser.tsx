import partition from 'lodash/partition';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { StorageNotice } from '@/components/storage/StorageNotice';
import { Notice } from '@/components/ui/Notice';
import { SearchField } from '@/components/ui/SearchField';
import { SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLibraryFilter } from '@/hooks/useLibraryFilter';
import { useAppSelector } from '@/hooks/useStore';
import type { Led } from '@/models/led/ledSchema';
import { buildLibraryItems, listLibraryLeds, matchesFilter } from '@/models/led/libraryList';
import { explainExclusions, isLedPickable, type PickerTarget } from '@/models/led/pickerTarget';
import { searchLeds } from '@/models/led/searchLeds';
import { formatCount } from '@/utils/formatQuantity';

import { EmptyLedList } from './EmptyLedList';
import { FilterChips } from './FilterChips';
import { LedList } from './LedList';

interface LedBrowserProps {
  /** Limits the list to the LEDs that this target accepts. */
  target?: PickerTarget;
  pickedLedId?: string | null;
  /** Precedes the LEDs, except in search results. */
  firstRow?: ReactNode;
  /** Keep it stable: the rows are memoised. */
  onSelectLed: (led: Led) => void;
}

/** The search field, chips and list of the Library tab and of the picker. */
export function LedBrowser({ target, pickedLedId, firstRow, onSelectLed }: LedBrowserProps): ReactNode {
  const filterState = useLibraryFilter();
  const { query, filter, setQuery, setFilter } = filterState;
  const customLeds = useAppSelector((state) => state.customLeds.items);
  const [leds, excludedLeds] = useMemo(
    () => partition(listLibraryLeds(customLeds), (led) => target === undefined || isLedPickable(led, target)),
    [customLeds, target],
  );

  const isSearching = query.trim() !== '';
  const findMatches = (candidates: Led[]): Led[] =>
    searchLeds(candidates, query).filter((led) => matchesFilter(led, filter));
  const matches = findMatches(leds);
  const excludedMatches = findMatches(excludedLeds);
  const hasPartialResults = isSearching && matches.length > 0 && excludedMatches.length > 0;
  useAnnouncement(isSearching ? formatCount(matches.length, 'result') : null);

  return (
    <>
      <View style={styles.search}>
        <SearchField
          testID="library-search-input"
          placeholder={`Search ${formatCount(leds.length, 'LED')}`}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <FilterChips leds={leds} selectedFilter={filter} onSelect={setFilter} />
      <LedList
        items={buildLibraryItems(matches, isSearching)}
        scrollResetKey={`${filter}:${query}:${customLeds.length}`}
        pickedLedId={pickedLedId}
        header={
          <View style={styles.header}>
            <StorageNotice storageKey="customLeds" />
            {!isSearching && firstRow}
          </View>
        }
        emptyState={<EmptyLedList {...filterState} excludedMatches={excludedMatches} />}
        footer={
          hasPartialResults ? <Notice tone="info" message={explainExclusions(excludedMatches)} /> : null
        }
        onSelectLed={onSelectLed}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.screen },
  header: { gap: SPACING.gap, paddingTop: SPACING.tiny },
});
