import type { ReactNode } from 'react';
import { View } from 'react-native';

import { JurisdictionBadge, ListHeading, Row, Text } from '@/components';
import type { Hundredths } from '@/rules/amounts';
import { formatTime } from '@/rules/days';
import { DISTANCE_NAMES, formatAmount } from '@/rules/format';
import { jurisdictionName } from '@/rules/jurisdictions';
import { formatQuarter } from '@/rules/quarters';
import { distanceOf, drivenSegments, totalDistance } from '@/rules/segments';
import type { ShownTrip } from '@/state/liveTrip';

const figure = (distance: Hundredths): ReactNode => (
  <Text variant="headline" tabular>
    {formatAmount(distance, 2)}
  </Text>
);

export function RunningTable({
  live: { trip, earlierParts, truck },
}: {
  live: ShownTrip;
}): ReactNode {
  const unit = truck.odometerUnit;
  const segments = drivenSegments(trip.segments);
  return (
    <View>
      <ListHeading title="Jurisdiction" value={DISTANCE_NAMES[unit]} />
      {earlierParts.map((part) => (
        <Row
          key={part.id}
          icon="calendar-outline"
          title={formatQuarter(part.quarter)}
          subtitle="Saved at quarter-end"
          value={figure(totalDistance(part.segments, unit))}
        />
      ))}
      {segments.map((segment, index) => (
        <Row
          key={segment.jurisdiction}
          left={<JurisdictionBadge code={segment.jurisdiction} />}
          title={jurisdictionName(segment.jurisdiction)}
          subtitle={
            index > 0 && segment.enteredAt
              ? `Entered ${formatTime(segment.enteredAt, trip.timeZone)}`
              : `Started ${formatTime(trip.startedAt, trip.timeZone)}`
          }
          value={figure(distanceOf(segment, unit))}
        />
      ))}
      {segments.length === 0 && (
        <Text variant="note" className="py-4">
          Counting begins when the truck moves.
        </Text>
      )}
    </View>
  );
}
