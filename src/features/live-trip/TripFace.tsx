import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Columns, Text } from '@/components';
import { formatElapsed, type Instant } from '@/rules/days';
import { DISTANCE_NAMES, formatAmount } from '@/rules/format';
import { isNonIfta, jurisdictionName } from '@/rules/jurisdictions';
import { knownJurisdiction, newestFix } from '@/rules/mileage/whereabouts';
import { distanceSoFar, type ShownTrip } from '@/state/liveTrip';
import { useNow } from '@/state/useNow';

import { GpsChip } from './GpsChip';

function Figure({ value, name }: { value: string; name: string }): ReactNode {
  return (
    <View accessible className="items-center">
      <Text
        variant="figure"
        tabular
        maxFontSizeMultiplier={1.5}
        className={value.length > 7 ? 'text-3xl' : ''}
      >
        {value}
      </Text>
      <Text variant="note">{name}</Text>
    </View>
  );
}

const Elapsed = ({ since }: { since: Instant }): ReactNode => (
  <Figure name="elapsed" value={formatElapsed(useNow() - since)} />
);

/** What the driver reads at arm's length. */
export function TripFace({ live }: { live: ShownTrip }): ReactNode {
  const unit = live.truck.odometerUnit;
  const fix = newestFix(live.tracking);
  const here = knownJurisdiction(fix);
  const nowhere = fix ? 'Unknown' : 'Finding your position';
  return (
    <View className="gap-5 bg-panel px-4 pb-6 pt-4">
      <View className="items-center">
        <GpsChip live={live} />
        <Text className="mt-4 text-muted">Now in</Text>
        <Text aria-hidden variant="hero" maxFontSizeMultiplier={1.2}>
          {here ?? '– –'}
        </Text>
        <Text variant="headline" className="text-center">
          {here ? jurisdictionName(here) : nowhere}
        </Text>
        {here && isNonIfta(here) && <Text variant="note">non-IFTA</Text>}
      </View>
      <Columns>
        <Figure
          name={DISTANCE_NAMES[unit].toLowerCase()}
          value={formatAmount(distanceSoFar(live), 2)}
        />
        <Elapsed since={live.tracking.startedAt} />
      </Columns>
    </View>
  );
}
