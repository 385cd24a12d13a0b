import { memo, type ReactElement, type ReactNode } from 'react';
import { SectionList } from 'react-native';

import { formatDay, type Day } from '@/rules/days';
import { groupBy } from '@/rules/lists';

import { ADD_PILL_ROOM } from '../buttons/AddPill';
import { ScrollBody } from '../layout/ScrollBody';
import { ListHeading } from './ListHeading';

interface Props<Item> {
  /** In the order to show them. */
  items: readonly Item[];
  dayOf: (item: Item) => Day;
  /** One day's total, with its unit. */
  totalOf: (items: Item[]) => string;
  renderItem: (item: Item) => ReactElement;
  header?: ReactElement;
  empty: ReactNode;
}

const DayHeading = memo(function DayHeading({
  day,
  total,
}: {
  day: Day;
  total: string;
}): ReactNode {
  return <ListHeading title={formatDay(day, 'weekday')} value={total} />;
});

/** A virtualized list under day headings. It goes in a `Screen` with `scroll={false}`. */
export function DayList<Item extends { id: string }>({
  items,
  dayOf,
  totalOf,
  renderItem,
  header,
  empty,
}: Props<Item>): ReactNode {
  if (items.length === 0) {
    return (
      <ScrollBody className="px-4 pb-16">
        {header}
        {empty}
      </ScrollBody>
    );
  }
  return (
    <SectionList
      sections={Array.from(groupBy(items, dayOf), ([key, data]) => ({ key, data }))}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => renderItem(item)}
      renderSectionHeader={({ section }) => (
        <DayHeading day={section.key} total={totalOf(section.data)} />
      )}
      ListHeaderComponent={header}
      stickySectionHeadersEnabled={false}
      // Each day counts as two more cells, for its heading and its empty footer.
      initialNumToRender={24}
      // Two screens of rows each way. The usual ten make each save and return to the list slow.
      windowSize={5}
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: ADD_PILL_ROOM }}
    />
  );
}
