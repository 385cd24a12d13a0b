import escape from 'escape-html';

import type { VolumeUnit } from '../../amounts';
import { isNonIfta, jurisdictionName } from '../../jurisdictions';
import { isOpen } from '../../review/items';
import { describeItem, REASONS, recordTitle } from '../../review/words';
import { describeTruck, unitName } from '../../trucks';
import { reportColumns } from '../columns';
import type { Report } from '../report';
import type { Totals } from '../rows';
import { linesOf, type Block, type Section } from './paginate';
import { SIZE } from './styles';

const LABEL_EM = 17;
const DETAIL_EM = 41;

const row = (cells: string, lines = 1, kind = ''): Block => ({
  html: `<div class="row ${kind}">${cells}</div>`,
  height: lines * SIZE.line + SIZE.rowPadding,
});

const head = (title: string, cells: string): Block => ({
  html: `<div class="head"><h2>${title}</h2>${row(cells).html}</div>`,
  height: SIZE.head,
});

function figuresTable({ rows, totals }: Report, unit: VolumeUnit): Section {
  const columns = Object.values(reportColumns(unit)).flat();
  const cells = (name: string, figures?: Totals): string =>
    `<div>${name}</div>` +
    columns
      .map((column) => `<div class="number">${figures ? column.cell(figures) : column.head}</div>`)
      .join('');
  return {
    head: head('Miles and fuel by jurisdiction', cells('Jurisdiction')),
    rows: [
      ...rows.map((figures) => {
        const code = figures.jurisdiction;
        const note = isNonIfta(code) ? ' <small>non-IFTA</small>' : '';
        return row(cells(`<b class="code">${code}</b> ${jurisdictionName(code)}${note}`, figures));
      }),
      row(cells('Total', totals), 1, 'total'),
    ],
  };
}

type Pair = [label: string, detail: string];

const wordsTable = (title: string, [labelHead, detailHead]: Pair, pairs: Pair[]): Section => ({
  head: head(title, `<div class="label">${labelHead}</div><div>${detailHead}</div>`),
  rows: pairs.map(([label, detail]) =>
    row(
      `<b class="label">${escape(label)}</b><div>${escape(detail)}</div>`,
      Math.max(linesOf(label, LABEL_EM), linesOf(detail, DETAIL_EM)),
    ),
  ),
});

export const reportSections = (report: Report, unit: VolumeUnit): Section[] => [
  figuresTable(report, unit),
  wordsTable(
    'Trucks',
    ['Unit', 'Details'],
    report.trucks.map((truck) => {
      const { vin, plate, plateJurisdiction } = truck;
      const plated = plate && `Plate ${plate} ${plateJurisdiction ?? ''}`;
      return [
        unitName(truck),
        [describeTruck(truck), vin && `VIN ${vin}`, plated].filter(Boolean).join(' · '),
      ];
    }),
  ),
  wordsTable(
    'Notices',
    ['Notice', 'Details'],
    report.notices.map(({ title, text }) => [title, text]),
  ),
  wordsTable(
    'Open review items',
    ['Reason', 'Record'],
    report.items
      .filter(isOpen)
      .map((item) => [REASONS[item.reason].title, `${recordTitle(item)}: ${describeItem(item)}`]),
  ),
];
