import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { NO_SCROLL_ANCHOR } from '@/constants/layout';

import { SectionTitle } from './SectionTitle';

export interface Section<Item> {
  title: string;
  /** A button beside the title. */
  action?: ReactElement;
  items: Item[];
}

type Row<Item> = { kind: 'title'; section: Section<Item> } | { kind: 'item'; item: Item };

interface SectionedListProps<Item> {
  /** A section with no items is left out. */
  sections: Section<Item>[];
  header?: ReactElement;
  footer?: ReactElement;
  renderItem(item: Item): ReactElement;
}

/** A virtualized list with section titles. */
export function SectionedList<Item>({
  sections,
  header,
  footer,
  renderItem,
}: SectionedListProps<Item>): ReactElement {
  const rows = useMemo(
    () => sections.filter(({ items }) => items.length > 0).flatMap(createRows),
    [sections],
  );

  return (
    <FlashList
      data={rows}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      keyboardShouldPersistTaps="handled"
      getItemType={(row) => row.kind}
      renderItem={({ item: row }) =>
        row.kind === 'item' ? (
          renderItem(row.item)
        ) : (
          <SectionTitle title={row.section.title} action={row.section.action} style={styles.title} />
        )
      }
      contentContainerStyle={styles.content}
    />
  );
}

function createRows<Item>(section: Section<Item>): Row<Item>[] {
  return [{ kind: 'title', section }, ...section.items.map((item) => ({ kind: 'item' as const, item }))];
}

const styles = StyleSheet.create({
  content: { paddingBottom: 8 },
  title: { minHeight: 44, paddingLeft: 16, paddingRight: 4, paddingTop: 4, paddingBottom: 0 },
});
