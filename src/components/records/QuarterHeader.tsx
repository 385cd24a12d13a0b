import type { ReactNode } from 'react';

import { allTrucks } from '@/ledger/trucks';
import { quarterOf } from '@/rules/quarters';
import { showQuarter, showTruck, useFilters, useToday } from '@/state/filters';
import { useQuery } from '@/state/useQuery';

import { FilterPill } from '../choices/FilterPill';
import { QuarterBar } from '../choices/QuarterBar';
import { TabHeader } from '../layout/Header';
import { truckOption } from './truckOptions';

interface Summary {
  caption: string;
  summary: string;
}

/** The quarter that all tabs share. */
export function ShownQuarterBar(summary: Summary): ReactNode {
  const quarter = useFilters((filters) => filters.quarter);
  return (
    <QuarterBar
      {...summary}
      quarter={quarter}
      latest={quarterOf(useToday())}
      onChange={showQuarter}
    />
  );
}

/** A tab's title, with the truck and quarter filters. */
export function QuarterHeader({ title, ...summary }: Summary & { title: string }): ReactNode {
  const truckId = useFilters((filters) => filters.truckId);
  const trucks = useQuery(allTrucks).data ?? [];
  const options = [{ value: null, label: 'All trucks' }, ...trucks.map(truckOption)];
  return (
    <>
      <TabHeader
        title={title}
        right={
          trucks.length > 0 && (
            <FilterPill label="Truck" options={options} value={truckId} onChange={showTruck} />
          )
        }
      />
      <ShownQuarterBar {...summary} />
    </>
  );
}
