import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { Platform, SectionList, View } from 'react-native';

import {
  Band,
  CountBadge,
  EmptyState,
  Icon,
  Loaded,
  QuarterHeader,
  Screen,
  SectionTitle,
  UnderlineTabs,
  type IconName,
} from '@/components';
import type { TabParams } from '@/constants/routes';
import { itemsInQuarter } from '@/ledger/reviewItems';
import { countOf } from '@/rules/format';
import type { Reason } from '@/rules/review/findings';
import { isOpen, type ListedItem } from '@/rules/review/items';
import { REASONS } from '@/rules/review/words';
import { useFilters } from '@/state/filters';
import { useQuery } from '@/state/useQuery';

import { OtherQuarters } from './OtherQuarters';
import { ReviewRow } from './ReviewRow';

const ICONS: Record<Reason, IconName> = {
  odometer_mismatch: 'speedometer-outline',
  gps_gap: 'radio-outline',
  zero_miles: 'remove-circle-outline',
  unknown_jurisdiction: 'help-circle-outline',
  missing_receipt: 'receipt-outline',
  fuel_no_trip: 'water-outline',
};

const byReason = (items: ListedItem[]): { key: Reason; data: ListedItem[] }[] =>
  (Object.keys(REASONS) as Reason[])
    .map((key) => ({ key, data: items.filter((item) => item.reason === key) }))
    .filter((section) => section.data.length > 0);

export function ReviewScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabParams, 'Review'>): ReactNode {
  const { quarter, truckId } = useFilters();
  const query = useQuery(itemsInQuarter, quarter, truckId);
  const items = query.data ?? [];
  const dismissed = route.params?.dismissed ?? false;
  const sections = byReason(
    items.filter((item) => item.state === (dismissed ? 'dismissed' : 'open')),
  );

  return (
    <Screen
      scroll={false}
      header={
        <>
          <QuarterHeader
            title="Review"
            caption="To clear before export"
            summary={countOf(items.filter(isOpen).length, 'open item')}
          />
          <UnderlineTabs
            value={dismissed}
            onChange={(value) => navigation.setParams({ dismissed: value })}
            options={[
              { value: false, label: 'Open' },
              { value: true, label: 'Dismissed' },
            ]}
          />
        </>
      }
    >
      <Loaded query={query}>
        {() => (
          <SectionList
            key={`${quarter} ${truckId} ${dismissed}`}
            sections={sections}
            keyExtractor={(item) => item.id}
            renderItem={({ item }) => <ReviewRow item={item} />}
            renderSectionHeader={({ section: { key, data } }) => (
              <View className="px-4 pt-1">
                <SectionTitle
                  title={REASONS[key].title}
                  left={<Icon name={ICONS[key]} color={dismissed ? 'muted' : 'warning'} />}
                  right={!dismissed && <CountBadge count={data.length} />}
                />
              </View>
            )}
            renderSectionFooter={() => <Band />}
            // Lets arrow keys scroll the list when it holds only text.
            tabIndex={Platform.OS === 'web' ? 0 : undefined}
            stickySectionHeadersEnabled={false}
            initialNumToRender={20}
            windowSize={5}
            contentContainerStyle={{ flexGrow: 1 }}
            ListHeaderComponent={<OtherQuarters />}
            ListEmptyComponent={
              dismissed ? (
                <EmptyState
                  icon="archive-outline"
                  title="Nothing dismissed."
                  body="Items that you dismiss stay here with your note, and can be reopened."
                />
              ) : (
                <EmptyState
                  tone="good"
                  icon="checkmark-circle-outline"
                  title={truckId ? 'Nothing to review for this truck.' : 'Nothing to review.'}
                  body="Trips and fuel are checked as you save them. Anything that needs a look shows here."
                />
              )
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}
