import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import {
  AddPill,
  DayList,
  EmptyState,
  Loaded,
  QuarterHeader,
  Screen,
  UnderlineTabs,
  useAddRecord,
} from '@/components';
import type { TabParams } from '@/constants/routes';
import { purchasesInQuarter } from '@/ledger/purchases';
import { allTrucks } from '@/ledger/trucks';
import type { Database } from '@/lib/database';
import { countOf, formatVolume } from '@/rules/format';
import { hasReceipt, reportedVolume } from '@/rules/fuel';
import type { Quarter } from '@/rules/quarters';
import type { FuelPurchase } from '@/rules/records';
import type { QuarterRecords } from '@/rules/report/report';
import { truckOf } from '@/rules/trucks';
import { useFilters } from '@/state/filters';
import { useSettings } from '@/state/settings';
import { useQuery } from '@/state/useQuery';

import { FuelRow } from './FuelRow';

const fuelList = async (
  db: Database,
  quarter: Quarter,
  truckId: string | null,
): Promise<Pick<QuarterRecords, 'purchases' | 'trucks'>> => ({
  purchases: await purchasesInQuarter(db, quarter, truckId),
  trucks: await allTrucks(db),
});

export function FuelScreen({
  route,
  navigation: tab,
}: BottomTabScreenProps<TabParams, 'Fuel'>): ReactNode {
  const navigation = useNavigation();
  const addRecord = useAddRecord();
  const unit = useSettings((settings) => settings.volumeUnit);
  const { quarter, truckId } = useFilters();
  const query = useQuery(fuelList, quarter, truckId);

  const missingOnly = route.params?.missingOnly ?? false;
  const purchases = query.data?.purchases ?? [];
  const missing = purchases.filter((purchase) => !hasReceipt(purchase));
  const totalOf = (some: FuelPurchase[]): string => formatVolume(reportedVolume(some, unit), unit);

  return (
    <Screen
      scroll={false}
      header={
        <>
          <QuarterHeader
            title="Fuel"
            caption={countOf(purchases.length, 'stop')}
            summary={totalOf(purchases)}
          />
          <UnderlineTabs
            value={missingOnly}
            onChange={(only) => tab.setParams({ missingOnly: only })}
            options={[
              { value: false, label: 'All' },
              { value: true, label: 'Missing receipt', count: missing.length },
            ]}
          />
        </>
      }
    >
      <Loaded query={query}>
        {({ trucks }) => (
          <DayList
            key={`${quarter} ${truckId} ${missingOnly}`}
            items={missingOnly ? missing : purchases}
            dayOf={(purchase) => purchase.date}
            totalOf={totalOf}
            renderItem={(purchase) => (
              <FuelRow purchase={purchase} truck={truckOf(purchase, trucks)} />
            )}
            empty={
              purchases.length > 0 ? (
                <EmptyState
                  tone="good"
                  icon="checkmark-circle-outline"
                  title="Every stop has its receipt."
                  body="Any that is missing one will show here."
                />
              ) : (
                <EmptyState
                  icon="water-outline"
                  title={truckId ? 'No fuel for this truck.' : 'No fuel this quarter.'}
                  body="Add each fuel stop with its receipt, to get credit for the tax you paid at the pump."
                />
              )
            }
          />
        )}
      </Loaded>
      <AddPill
        label="Add fuel"
        onPress={addRecord(() => navigation.navigate('FuelEntry', { truckId }))}
      />
    </Screen>
  );
}
