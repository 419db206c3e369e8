import { FlashList } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { CIRCUIT_ROUTES } from '@/constants/circuitTypes';
import { SPACING } from '@/constants/theme';
import { useAppDispatch } from '@/hooks/useStore';
import { restoreForm } from '@/models/design/designConversion';
import type { Design } from '@/models/design/designSchema';
import { filterDesigns, sortDesignsByNewest } from '@/models/design/listDesigns';
import { loadForm } from '@/models/store/calculatorsSlice';
import { upsertDesign } from '@/models/store/designsSlice';
import { formatCount } from '@/utils/formatQuantity';

import { DesignRow } from './DesignRow';
import { NameDialog } from './NameDialog';

const MIN_SEARCHABLE_COUNT = 8;

export function DesignList({
  designs,
  onDelete,
}: {
  designs: Design[];
  onDelete: (design: Design) => void;
}): ReactNode {
  const dispatch = useAppDispatch();
  const router = useRouter();
  const [query, setQuery] = useState('');
  const [designToRename, setDesignToRename] = useState<Design | null>(null);
  const sortedDesigns = useMemo(() => sortDesignsByNewest(designs), [designs]);
  const visibleDesigns = useMemo(() => filterDesigns(sortedDesigns, query), [sortedDesigns, query]);

  const openDesign = useCallback(
    (design: Design) => {
      dispatch(loadForm(restoreForm(design)));
      router.navigate(CIRCUIT_ROUTES[design.type]);
    },
    [dispatch, router],
  );

  // `updatedAt` stays, so that a renamed design keeps its position in the list.
  function renameDesign(design: Design, name: string): void {
    dispatch(upsertDesign({ ...design, name }));
    setDesignToRename(null);
  }

  return (
    <>
      {(designs.length >= MIN_SEARCHABLE_COUNT || query !== '') && (
        <View style={styles.search}>
          <SearchField
            testID="design-search-input"
            placeholder={`Search ${formatCount(designs.length, 'design')}`}
            value={query}
            onChangeText={setQuery}
          />
        </View>
      )}
      <FlashList
        data={visibleDesigns}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <DesignRow design={item} onOpen={openDesign} onRename={setDesignToRename} onDelete={onDelete} />
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <EmptyState title="No design matches" message="Search by name, or by type such as “matrix”.">
            <Button title="Show all designs" variant="secondary" onPress={() => setQuery('')} />
          </EmptyState>
        }
        ListFooterComponent={visibleDesigns.length > 0 ? GestureHint : null}
      />
      {designToRename && (
        <NameDialog
          title="Rename design"
          initialName={designToRename.name}
          primaryAction={{ title: 'Rename', onSubmit: (name) => renameDesign(designToRename, name) }}
          onCancel={() => setDesignToRename(null)}
        />
      )}
    </>
  );
}

function GestureHint(): ReactNode {
  return (
    <Text aria-hidden variant="caption" color="textSecondary" style={styles.hint}>
      Swipe left to delete · Hold to rename
    </Text>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.screen, paddingBottom: SPACING.gap },
  list: { paddingHorizontal: SPACING.screen, paddingBottom: SPACING.screen },
  hint: { textAlign: 'center' },
});
