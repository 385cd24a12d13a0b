import { useMemo, useState, type ReactNode } from 'react';

import { EmptyState, Loaded, QuarterHeader, Screen, SegmentedControl } from '@/components';
import { quarterRecords } from '@/ledger/quarter';
import { formatAmount } from '@/rules/format';
import { FUEL_NAMES } from '@/rules/fuel';
import type { TruckFuel } from '@/rules/records';
import { buildReport, type Report } from '@/rules/report/report';
import { useFilters } from '@/state/filters';
import { useSettings } from '@/state/settings';
import { useQuery } from '@/state/useQuery';

import { ExportButtons, OtherExports } from './Exports';
import { Notices } from './Notices';
import { PreviewTable } from './PreviewTable';
import { UnfinishedBanner } from './UnfinishedBanner';

function economyOf(report: Report | null, metric: boolean): { caption: string; summary: string } {
  const { mpg = null, kmPerLiter = null } = report ?? {};
  if (mpg === null || kmPerLiter === null)
    return { caption: 'Miles per gallon', summary: 'No fuel yet' };
  return metric
    ? {
        caption: `${formatAmount(kmPerLiter, 2)} km per liter`,
        summary: `${formatAmount(mpg, 2)} MPG`,
      }
    : { caption: 'Miles per gallon', summary: formatAmount(mpg, 2) };
}

export function ReportsScreen(): ReactNode {
  const { quarter, truckId } = useFilters();
  const unit = useSettings((settings) => settings.volumeUnit);
  const [fuelType, setFuelType] = useState<TruckFuel>();
  const query = useQuery(quarterRecords, quarter, truckId);
  const { data, failure } = query;
  const report = useMemo(
    () =>
      data && !failure && data.trips.length + data.purchases.length > 0
        ? buildReport(data, fuelType)
        : null,
    [data, failure, fuelType],
  );

  return (
    <Screen
      className="gap-3 px-4 pb-4"
      header={<QuarterHeader title="Reports" {...economyOf(report, unit === 'L')} />}
      footer={report && <ExportButtons report={report} />}
    >
      {report ? (
        <>
          {report.fuelTypes.length > 1 && (
            <SegmentedControl
              label="Fuel type"
              options={report.fuelTypes.map((value) => ({ value, label: FUEL_NAMES[value] }))}
              value={report.fuelType}
              onChange={setFuelType}
            />
          )}
          <UnfinishedBanner report={report} />
          <PreviewTable report={report} unit={unit} />
          <Notices report={report} />
          <OtherExports report={report} />
        </>
      ) : (
        <Loaded query={query}>
          {() => (
            <EmptyState
              icon="document-text-outline"
              title="No records this quarter."
              body={`Add trips and fuel${truckId ? ' for this truck' : ''}, and their totals by jurisdiction show here.`}
            />
          )}
        </Loaded>
      )}
    </Screen>
  );
}
