import { useMemo, type ReactNode } from 'react';

import { List, type ListProps } from '../List';
import { SectionHeader } from '../SectionHeader';

interface ListSection<Item> {
  key: string;
  title: string;
  trailing?: ReactNode;
  items: readonly Item[];
}

type Row<Item> = { type: 'header'; section: ListSection<Item> } | { type: 'item'; item: Item };

interface SectionListProps<Item> extends Omit<ListProps<Item>, 'items' | 'getItemType'> {
  sections: readonly ListSection<Item>[];
}

function flattenSections<Item>(sections: readonly ListSection<Item>[]): Row<Item>[] {
  return sections.flatMap((section): Row<Item>[] => [
    { type: 'header', section },
    ...section.items.map((item) => ({ type: 'item' as const, item })),
  ]);
}

export function SectionList<Item>({
  sections,
  getKey,
  renderItem,
  ...props
}: SectionListProps<Item>) {
  const rows = useMemo(() => flattenSections(sections), [sections]);
  return (
    <List
      {...props}
      items={rows}
      getItemType={(row) => row.type}
      getKey={(row) => (row.type === 'header' ? `header:${row.section.key}` : getKey(row.item))}
      renderItem={(row) =>
        row.type === 'header' ? (
          <SectionHeader title={row.section.title} trailing={row.section.trailing} />
        ) : (
          renderItem(row.item)
        )
      }
    />
  );
}
