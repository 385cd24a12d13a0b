import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import {
  Band,
  EmptyState,
  Loaded,
  ReadOnlyBanner,
  Screen,
  ShownQuarterBar,
  useWithPro,
  WordmarkHeader,
} from '@/components';
import { quarterRecords } from '@/ledger/quarter';
import { formatQuarterDays, timeLeftIn } from '@/rules/quarters';
import { useFilters, useToday } from '@/state/filters';
import { useQuery } from '@/state/useQuery';

import { JurisdictionBars } from './JurisdictionBars';
import { QuickActions } from './QuickActions';
import { ReadinessCard } from './ReadinessCard';
import { ReturnDueLink } from './ReturnDueLink';

export function DashboardScreen(): ReactNode {
  const navigation = useNavigation();
  const withPro = useWithPro();
  const today = useToday();
  const quarter = useFilters((filters) => filters.quarter);
  const query = useQuery(quarterRecords, quarter, null);
  const noTrucks = query.data?.trucks.length === 0;

  return (
    <Screen
      canvas={!noTrucks}
      className="gap-3 px-4 py-3"
      header={
        <>
          <WordmarkHeader
            action={{
              label: 'Settings',
              icon: 'settings-outline',
              onPress: () => navigation.navigate('Settings'),
            }}
          />
          <ShownQuarterBar
            caption={formatQuarterDays(quarter)}
            summary={timeLeftIn(quarter, today)}
          />
          {noTrucks && <Band />}
        </>
      }
    >
      <Loaded query={query}>
        {(records) =>
          noTrucks ? (
            <EmptyState
              title="Add a truck to begin."
              body="Trips and fuel are kept per truck, so each quarter adds up the way you report it."
              action={{
                label: 'Add truck',
                icon: 'add',
                onPress: withPro(() => navigation.navigate('TruckEditor')),
              }}
            />
          ) : (
            <>
              <ReadOnlyBanner />
              <ReadinessCard records={records} />
              <QuickActions trucks={records.trucks} />
              <ReturnDueLink />
              <JurisdictionBars trips={records.trips} />
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}
