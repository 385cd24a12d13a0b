import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import {
  AddPill,
  Band,
  DayList,
  EmptyState,
  Loaded,
  QuarterHeader,
  Screen,
  useAddRecord,
} from '@/components';
import { tripsInQuarter } from '@/ledger/trips';
import { allTrucks } from '@/ledger/trucks';
import type { Database } from '@/lib/database';
import { countOf, formatDistance } from '@/rules/format';
import type { Quarter } from '@/rules/quarters';
import type { Trip } from '@/rules/records';
import type { QuarterRecords } from '@/rules/report/report';
import { tripsDistance } from '@/rules/trips';
import { sharedUnit, truckOf } from '@/rules/trucks';
import { useFilters } from '@/state/filters';
import { useQuery } from '@/state/useQuery';

import { TripRow } from './TripRow';

const tripList = async (
  db: Database,
  quarter: Quarter,
  truckId: string | null,
): Promise<Pick<QuarterRecords, 'trips' | 'trucks'>> => ({
  trips: await tripsInQuarter(db, quarter, truckId),
  trucks: await allTrucks(db),
});

export function TripsScreen(): ReactNode {
  const navigation = useNavigation();
  const addRecord = useAddRecord();
  const { quarter, truckId } = useFilters();
  const query = useQuery(tripList, quarter, truckId);
  const { trips = [], trucks = [] } = query.data ?? {};
  const totalOf = (some: Trip[]): string => {
    const unit = sharedUnit(some, trucks);
    return formatDistance(tripsDistance(some, unit), unit);
  };
  const inProgress = trips.some((trip) => trip.status === 'active') ? ', 1 in progress' : '';

  return (
    <Screen
      scroll={false}
      header={
        <>
          <QuarterHeader
            title="Trips"
            caption={countOf(trips.length, 'trip') + inProgress}
            summary={totalOf(trips)}
          />
          <Band />
        </>
      }
    >
      <Loaded query={query}>
        {() => (
          <DayList
            key={`${quarter} ${truckId}`}
            items={trips}
            dayOf={(trip) => trip.day}
            totalOf={totalOf}
            renderItem={(trip) => <TripRow trip={trip} truck={truckOf(trip, trucks)} />}
            empty={
              <EmptyState
                icon="navigate-outline"
                title={truckId ? 'No trips for this truck.' : 'No trips this quarter.'}
                body="Start a trip from the Dashboard to count miles by GPS, or add one by hand."
              />
            }
          />
        )}
      </Loaded>
      <AddPill
        label="Add trip"
        onPress={addRecord((lastUsed) =>
          navigation.navigate('TripDetail', { truckId: truckId ?? lastUsed }),
        )}
      />
    </Screen>
  );
}
