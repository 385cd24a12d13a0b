import type { ReactNode } from 'react';

import { Card, Row } from '@/components';
import { formatQuarter, quarterDue } from '@/rules/quarters';
import { showQuarter, useFilters, useToday } from '@/state/filters';

/** In the month when a return is due, leads back to its quarter. */
export function ReturnDueLink(): ReactNode {
  const due = quarterDue(useToday());
  const shown = useFilters((filters) => filters.quarter);
  if (!due || due === shown) return null;
  return (
    <Card className="py-0">
      <Row
        divider={false}
        icon="calendar-outline"
        title={`${formatQuarter(due)} return is due this month`}
        subtitle="Check that quarter and export it"
        onPress={() => showQuarter(due)}
      />
    </Card>
  );
}
