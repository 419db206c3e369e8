import { useState } from 'react';

import type { LibraryFilter } from '@/models/led/libraryList';
import { selectReadStatus } from '@/models/store/selectors';

import { useAppSelector } from './useStore';

export interface LibraryFilterState {
  query: string;
  filter: LibraryFilter;
  setQuery: (query: string) => void;
  setFilter: (filter: LibraryFilter) => void;
}

/** Holds the search text and the selected chip. Adding a custom LED selects My LEDs, where it is the first row. */
export function useLibraryFilter(): LibraryFilterState {
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<LibraryFilter>('All');
  const customLedCount = useAppSelector((state) =>
    selectReadStatus(state, 'customLeds') === 'loading' ? null : state.customLeds.items.length,
  );

  const [previousCount, setPreviousCount] = useState(customLedCount);
  if (customLedCount !== null && customLedCount !== previousCount) {
    setPreviousCount(customLedCount);
    if (previousCount !== null && customLedCount > previousCount) {
      setQuery('');
      setFilter('My LEDs');
    }
  }
  return { query, filter, setQuery, setFilter };
}
