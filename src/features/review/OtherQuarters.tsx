import type { ReactNode } from 'react';

import { Banner } from '@/components';
import { openItemCounts } from '@/ledger/reviewItems';
import { countOf } from '@/rules/format';
import { formatQuarter } from '@/rules/quarters';
import { showQuarter, useFilters } from '@/state/filters';
import { useQuery } from '@/state/useQuery';

/** Points to the next older quarter with open items, and from the oldest back to the newest. */
export function OtherQuarters(): ReactNode {
  const { quarter, truckId } = useFilters();
  const others =
    useQuery(openItemCounts, truckId).data?.filter((open) => open.quarter !== quarter) ?? [];
  const next = others.find((open) => open.quarter < quarter) ?? others[0];
  if (!next) return null;
  return (
    <Banner
      tone="info"
      className="mx-4 mt-3"
      title={`${formatQuarter(next.quarter)} has ${countOf(next.count, 'open item')}`}
      actions={[
        { label: `Go to ${formatQuarter(next.quarter)}`, onPress: () => showQuarter(next.quarter) },
      ]}
    />
  );
}
