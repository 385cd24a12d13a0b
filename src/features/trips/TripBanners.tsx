import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { assignUnknownMiles, saveTrip, shareGapMiles } from '@/actions/trips';
import { Banner, ItemBanner, pickJurisdiction } from '@/components';
import { formatDistance } from '@/rules/format';
import { odometerUnitIn } from '@/rules/forms/formContext';
import type { TripForm } from '@/rules/forms/tripForm';
import { UNKNOWN } from '@/rules/jurisdictions';
import { formatQuarter } from '@/rules/quarters';
import { reasonForGap, type Reason } from '@/rules/review/findings';
import { describeGap } from '@/rules/review/gapWords';
import { isOpen } from '@/rules/review/items';
import { distanceOf, segmentIn } from '@/rules/segments';

import type { TripSheet } from './tripSheet';

// While open, these get a banner for each thing behind them, with its own fix.
const ITEMIZED: Reason[] = ['gps_gap', 'unknown_jurisdiction'];

interface Props {
  sheet: TripSheet;
  fixWith: (fix: (typed: TripForm) => Promise<unknown>) => () => void;
}

/** What happened on the trip, and what to do about it. */
export function TripBanners({ sheet, fixWith }: Props): ReactNode {
  const { trip, haul, items } = sheet;
  const navigation = useNavigation();
  const unit = odometerUnitIn(sheet, trip.truckId);
  const open = items.filter(isOpen).map((item) => item.reason);
  const unknown = distanceOf(segmentIn(trip.segments, UNKNOWN), unit);

  async function assign(typed: TripForm): Promise<void> {
    await saveTrip(trip.id, typed);
    const jurisdiction = await pickJurisdiction({ title: 'Where were you?' });
    if (jurisdiction) await assignUnknownMiles(trip.id, jurisdiction);
  }

  return (
    <>
      {trip.gaps
        .filter((gap) => !gap.settled && open.includes(reasonForGap(gap)))
        .map((gap) => {
          const { offer, ...words } = describeGap(gap, trip.timeZone, unit);
          const onPress = fixWith((typed) => shareGapMiles(trip.id, gap.toAt, typed));
          return (
            <Banner
              key={gap.toAt}
              tone="warning"
              {...words}
              actions={offer ? [{ label: offer, onPress }] : []}
            />
          );
        })}
      {unknown > 0 && (
        <Banner
          tone="warning"
          title={`${formatDistance(unknown, unit)} in no known jurisdiction`}
          body="GPS put the truck outside every state and province."
          actions={[{ label: 'Assign them', onPress: fixWith(assign) }]}
        />
      )}
      {items
        .filter((item) => !(isOpen(item) && ITEMIZED.includes(item.reason)))
        .map((item) => (
          <ItemBanner key={item.id} item={item} />
        ))}
      {haul.length > 1 && (
        <Banner
          tone="info"
          title="Split at quarter-end"
          body="Each quarter has its own part. The odometer is checked over all of them."
          actions={haul
            .filter((part) => part.id !== trip.id)
            .map((part) => ({
              label: `Open the ${formatQuarter(part.quarter)} part`,
              onPress: () =>
                navigation.dispatch(StackActions.replace('TripDetail', { tripId: part.id })),
            }))}
        />
      )}
    </>
  );
}
