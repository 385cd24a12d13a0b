import { formatDay } from '../days';
import { formatAmount, formatDistance, formatOdometer, formatVolume, shortAmount } from '../format';
import { hasReceipt, reportedVolume } from '../fuel';
import { groupBy } from '../lists';
import { totalDistance } from '../segments';
import { truckOf, unitName } from '../trucks';
import { odometerGaps, type OdometerGap } from './odometerGaps';
import type { Report } from './report';

/** A line on Reports and in the PDF. It changes no status and no readiness figure. */
export interface Notice {
  title: string;
  text: string;
  gap?: OdometerGap;
}

type Figures = Omit<Report, 'notices'>;

const USUAL_MPG = { least: 400, most: 1000 };

function otherFuels({ fuelType, fuelTypes, trucks }: Figures): Notice[] {
  const misfueled = trucks
    .filter((truck) => truck.fuelType !== fuelType)
    .map((truck) => ({
      title: `${unitName(truck)} has fuel of another type`,
      text: `Its miles are reported under ${truck.fuelType}, and these stops under ${fuelType}. Check both fuel types.`,
    }));
  if (fuelTypes.length < 2) return misfueled;
  const others = fuelTypes.filter((type) => type !== fuelType).join(' and ');
  return [
    {
      title: `This report covers only ${fuelType}`,
      text: `Each fuel type has its own report. Export ${others} too.`,
    },
    ...misfueled,
  ];
}

function unusualMpg({ mpg }: Figures): Notice[] {
  if (mpg === null || (mpg >= USUAL_MPG.least && mpg <= USUAL_MPG.most)) return [];
  const missing = mpg < USUAL_MPG.least ? 'trips' : 'fuel purchases';
  return [
    {
      title: `${formatAmount(mpg, 2)} MPG is unusual`,
      text: `Trucks usually get 4 to 10. Some ${missing} may be missing.`,
    },
  ];
}

function unprovenFuel({ purchases }: Figures): Notice[] {
  const gallons = reportedVolume(purchases.filter((purchase) => !hasReceipt(purchase)));
  if (gallons === 0) return [];
  return [
    {
      title: `${formatVolume(gallons)} have no receipt`,
      text: 'They are in the totals, but fuel without a receipt earns no tax credit.',
    },
  ];
}

const tripInProgress = ({ trips, trucks }: Figures): Notice[] =>
  trips
    .filter((trip) => trip.status === 'active')
    .map((trip) => ({
      title: `${unitName(truckOf(trip, trucks))} has a trip in progress`,
      text: `Its ${formatDistance(totalDistance(trip.segments))} so far are in the totals.`,
    }));

function describeOdometerGap(gap: OdometerGap): Notice {
  const { truck, from, to, recorded, distance } = gap;
  const amount = (figure: number): string =>
    `${shortAmount(Math.abs(figure), 2)} ${truck.odometerUnit}`;
  const [before, after] = [from, to].map(
    ({ trip, odometer }) => `${formatOdometer(odometer)} on its ${formatDay(trip.day)} trip`,
  );
  return {
    gap,
    title:
      distance > 0
        ? `${amount(distance)} missing between trips`
        : `Trips overlap by ${amount(distance)}`,
    text: `${unitName(truck)} read ${before}, then ${after}${recorded > 0 ? `, with ${amount(recorded)} recorded between` : ''}.`,
  };
}

/** A gap across quarter-end may belong to either side, so both quarters show it. */
function gapsBetweenTrips({ quarter, trucks, trips, neighboringTrips }: Figures): Notice[] {
  const byTruck = groupBy([...neighboringTrips, ...trips], (trip) => trip.truckId);
  return trucks
    .flatMap((truck) => odometerGaps(truck, byTruck.get(truck.id) ?? []))
    .filter(({ from, to }) => from.trip.quarter <= quarter && to.trip.quarter >= quarter)
    .map(describeOdometerGap);
}

export const noticesOf = (figures: Figures): Notice[] =>
  [otherFuels, unusualMpg, unprovenFuel, tripInProgress, gapsBetweenTrips].flatMap((find) =>
    find(figures),
  );
