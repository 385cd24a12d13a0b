import escape from 'escape-html';

import { LOGO_VIEW_BOX, logoRoad, logoTile } from '@/constants/logoMarkup';

import { formatDay, type Day } from '../../days';
import { formatAmount } from '../../format';
import { FUEL_NAMES } from '../../fuel';
import { jurisdictionName } from '../../jurisdictions';
import { sum } from '../../lists';
import { firstDayOf, formatQuarter, lastDayOf } from '../../quarters';
import type { Settings } from '../../settings';
import { unitName } from '../../trucks';
import type { Report } from '../report';
import { linesOf, paginate, type Block } from './paginate';
import { reportSections } from './sections';
import { SIZE, styles, type Fonts } from './styles';

const DISCLAIMER =
  'This report is not a filed return and is not tax advice. Review it before you file or share it.';
const LOGO = `<svg width="26" height="26" viewBox="${LOGO_VIEW_BOX}">${logoTile()}${logoRoad()}</svg>`;
const FACT_EM = 50;
const MOST_TRUCKS_NAMED = 10;

interface Context {
  settings: Pick<Settings, 'carrierName' | 'homeBase' | 'volumeUnit'>;
  madeOn: Day;
  fonts: Fonts;
}

function opening(report: Report, { settings, madeOn }: Context): Block {
  const { quarter, trucks, totals, mpg, kmPerLiter } = report;
  const facts = [
    ['Carrier', settings.carrierName],
    ['Home base', settings.homeBase ? jurisdictionName(settings.homeBase) : ''],
    ['Period', `${formatDay(firstDayOf(quarter))} to ${formatDay(lastDayOf(quarter), 'year')}`],
    [
      'Trucks',
      trucks.length > MOST_TRUCKS_NAMED
        ? `${trucks.length}, listed below`
        : trucks.map(unitName).join(', '),
    ],
    ['Fuel type', FUEL_NAMES[report.fuelType]],
    ['Prepared', formatDay(madeOn, 'year')],
  ].filter(([, value]) => value !== '');

  const economy = (figure: number | null): string =>
    figure === null ? 'No fuel' : formatAmount(figure, 2);
  const figures = [
    ['Total miles', formatAmount(totals.miles, 2)],
    ['Total gallons', formatAmount(totals.gallons, 3)],
    ['Miles per gallon (MPG)', economy(mpg)],
    ...(settings.volumeUnit === 'L' ? [['Kilometers per liter', economy(kmPerLiter)]] : []),
  ];

  return {
    html:
      `<h1>IFTA miles and fuel, ${formatQuarter(quarter)}</h1>` +
      facts
        .map(
          ([name, value]) =>
            `<div class="fact"><span>${name}</span><span>${escape(value)}</span></div>`,
        )
        .join('') +
      `<div class="figures">${figures.map(([name, value]) => `<div>${name}<b>${value}</b></div>`).join('')}</div>`,
    height:
      SIZE.title +
      sum(facts, ([, value]) => linesOf(value, FACT_EM) * SIZE.line + 4) +
      SIZE.figures,
  };
}

/** The report as Letter pages, ready to print. */
export function reportHtml(report: Report, context: Context): string {
  const quarter = formatQuarter(report.quarter);
  const pages = paginate(
    opening(report, context),
    reportSections(report, context.settings.volumeUnit),
    SIZE.body,
  );
  const body = pages.map(
    (page, index) =>
      `<section class="page"><header>${LOGO}<b>Quartermile</b>${quarter}</header><main>${page}</main>` +
      `<footer><span>${DISCLAIMER}</span><span>Page ${index + 1} of ${pages.length}</span></footer></section>`,
  );
  return (
    `<!doctype html><html lang="en"><head><meta charset="utf-8"><title>Quartermile ${quarter}</title>` +
    `<style>${styles(context.fonts)}</style></head><body>${body.join('')}</body></html>`
  );
}
