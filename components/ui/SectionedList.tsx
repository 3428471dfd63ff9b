import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ROW_GAP } from '@/constants/layout';
import { ListCell } from './listCell/ListCell';
import { ScrollContent, useRefreshControl } from './ScrollContent';

export interface ListSection<Item> {
  key: string;
  /** Usually a SectionHeader. */
  header?: ReactElement;
  items: readonly Item[];
}

interface SectionedListProps<Item> {
  sections: ListSection<Item>[];
  /** Rows are recycled, so a row must not keep state about its item. */
  renderItem: (item: Item, sectionKey: string) => ReactElement;
  /** The list scrolls to the top when this changes, as for a new filter. */
  scrollResetKey?: string;
  emptyState: ReactElement;
  onRefresh?: () => Promise<void>;
}

type Entry<Item> =
  { type: 'header'; key: string; header: ReactElement } | { type: 'item'; key: string; item: Item; sectionKey: string };

// A row added at the top must become visible instead of being inserted above the viewport.
const SCROLL_ANCHORING = { disabled: true };
// FlashList's default on phones. In a browser it would mount rows twice as far outside the viewport.
const DRAW_DISTANCE = 250;
// FlashList fills the first viewport in batches, with a layout pass after each. Its default is 2 rows.
const INITIAL_DRAW_OPTIONS = { initialDrawBatchSize: 4 };

function flattenSection<Item extends { id: string }>({ key, header, items }: ListSection<Item>): Entry<Item>[] {
  const entries = items.map((item): Entry<Item> => ({ type: 'item', key: `${key}/${item.id}`, item, sectionKey: key }));
  return header && entries.length > 0 ? [{ type: 'header', key, header }, ...entries] : entries;
}

/** A virtualized list of rows under section headers. Sections without items are left out. */
export function SectionedList<Item extends { id: string }>({
  sections,
  renderItem,
  scrollResetKey,
  emptyState,
  onRefresh,
}: SectionedListProps<Item>): ReactElement {
  const entries = useMemo(() => sections.flatMap(flattenSection), [sections]);
  const refreshControl = useRefreshControl(onRefresh);
  const listRef = useRef<FlashListRef<Entry<Item>>>(null);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [scrollResetKey]);

  if (entries.length === 0) {
    return <ScrollContent onRefresh={onRefresh}>{emptyState}</ScrollContent>;
  }
  return (
    <FlashList
      ref={listRef}
      CellRendererComponent={ListCell}
      data={entries}
      drawDistance={DRAW_DISTANCE}
      overrideProps={INITIAL_DRAW_OPTIONS}
      keyExtractor={(entry) => entry.key}
      getItemType={(entry) => entry.type}
      renderItem={({ item: entry }) => (
        <View style={styles.entry}>
          {entry.type === 'header' ? entry.header : renderItem(entry.item, entry.sectionKey)}
        </View>
      )}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({ entry: { paddingBottom: ROW_GAP } });
