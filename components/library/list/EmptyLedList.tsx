import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingState } from '@/components/ui/LoadingState';
import type { LibraryFilterState } from '@/hooks/useLibraryFilter';
import { useAppSelector } from '@/hooks/useStore';
import type { Led } from '@/models/led/ledSchema';
import { explainExclusions } from '@/models/led/pickerTarget';
import { isUnreadable } from '@/models/persistence/storageStatus';
import { selectReadStatus } from '@/models/store/selectors';

interface EmptyLedListProps extends LibraryFilterState {
  /** The matching LEDs that the picker's target does not accept. */
  excludedMatches: readonly Led[];
}

/** Says why the list is empty and what to do next. */
export function EmptyLedList({
  query,
  filter,
  setQuery,
  setFilter,
  excludedMatches,
}: EmptyLedListProps): ReactNode {
  const router = useRouter();
  const readStatus = useAppSelector((state) => selectReadStatus(state, 'customLeds'));
  const addButton = (
    <Button title="Add your own LED" icon={Plus} onPress={() => router.navigate('/led-editor')} />
  );

  function showAllLeds(): void {
    setQuery('');
    setFilter('All');
  }

  if (filter === 'My LEDs' && readStatus === 'loading') return <LoadingState message="Loading your LEDs" />;
  // The StorageNotice above the list explains this state.
  if (filter === 'My LEDs' && isUnreadable(readStatus)) return null;

  if (excludedMatches.length > 0) {
    return (
      <EmptyState title="Not for this calculator" message={explainExclusions(excludedMatches)}>
        <Button title="Show LEDs that fit" onPress={showAllLeds} />
      </EmptyState>
    );
  }
  if (query.trim() === '') {
    return (
      <EmptyState
        title="No LEDs of your own yet"
        message="Add one from its datasheet, or copy a library part and adjust it."
      >
        {addButton}
      </EmptyState>
    );
  }
  if (filter !== 'All') {
    return (
      <EmptyState title={`No match in ${filter}`} message="It may be in another category.">
        <Button title="Search all LEDs" onPress={() => setFilter('All')} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      title="No LED matches"
      message="Try a part number, or a size and a colour such as “5 mm red”."
    >
      {addButton}
    </EmptyState>
  );
}
