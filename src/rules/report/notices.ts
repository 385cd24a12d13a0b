import type { Hundredths } from '../amounts';
import { formatDay } from '../days';
import { formatAmount, formatDistance, formatVolume, shortAmount } from '../format';
import { hasReceipt, reportedVolume } from '../fuel';
import type { Trip } from '../records';
import { totalDistance } from '../segments';
import { truckOf, unitName } from '../trucks';
import { odometerGaps, type OdometerGap } from './odometerGaps';
import type { QuarterRecords } from './report';

/** A line on Reports and in the PDF. It changes no status and no readiness figure. */
export type Notice = { title: string; text: string } & (
  { kind: 'odometer'; gap: OdometerGap } | { kind: 'mpg' | 'no_receipt' | 'in_progress' }
);

const USUAL_MPG = { least: 400, most: 1000 };

function odometerNotice(gap: OdometerGap): Notice {
  const { truck, distance, startOdometer, endOdometer, fromDay, nextTrip } = gap;
  const amount = `${shortAmount(Math.abs(distance), 2)} ${truck.odometerUnit}`;
  return {
    kind: 'odometer',
    gap,
    title: distance > 0 ? `${amount} missing between trips` : `Trips overlap by ${amount}`,
    text:
      `${unitName(truck)} ended its ${formatDay(fromDay)} trip at ${shortAmount(startOdometer, 1)} ` +
      `and started its ${formatDay(nextTrip.day)} trip at ${shortAmount(endOdometer, 1)}.`,
  };
}

export function noticesOf(records: QuarterRecords, mpg: Hundredths | null): Notice[] {
  const { quarter, trucks, trips, earlierTrips, purchases } = records;
  const notices: Notice[] = [];
  const odometerNotices = trucks
    .flatMap((truck) => {
      const own = (trip: Trip): boolean => trip.truckId === truck.id;
      return odometerGaps(truck, [...earlierTrips.filter(own), ...trips.filter(own)]);
    })
    .filter((gap) => gap.nextTrip.quarter === quarter)
    .map(odometerNotice);

  if (mpg !== null && (mpg < USUAL_MPG.least || mpg > USUAL_MPG.most)) {
    notices.push({
      kind: 'mpg',
      title: `${formatAmount(mpg, 2)} MPG is unusual`,
      text: `Trucks usually get 4 to 10. Some ${mpg < USUAL_MPG.least ? 'trips' : 'fuel purchases'} may be missing.`,
    });
  }

  const unproven = reportedVolume(purchases.filter((purchase) => !hasReceipt(purchase)));
  if (unproven > 0) {
    notices.push({
      kind: 'no_receipt',
      title: `${formatVolume(unproven)} have no receipt`,
      text: 'They are in the totals, but fuel without a receipt earns no tax credit.',
    });
  }

  const active = trips.find((trip) => trip.status === 'active');
  if (active) {
    notices.push({
      kind: 'in_progress',
      title: `${unitName(truckOf(active, trucks))} has a trip in progress`,
      text: `Its ${formatDistance(totalDistance(active.segments))} so far are in the totals.`,
    });
  }
  return [...notices, ...odometerNotices];
}
