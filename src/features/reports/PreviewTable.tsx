import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { JurisdictionBadge, Text, useLargeText } from '@/components';
import type { VolumeUnit } from '@/rules/amounts';
import { isNonIfta, jurisdictionName } from '@/rules/jurisdictions';
import { sum } from '@/rules/lists';
import { reportColumns, type Column } from '@/rules/report/columns';
import type { Report } from '@/rules/report/report';

const DIGIT_WIDTH = 9.5;
const NARROWEST_COLUMN = 76;
// The gutters, a badge and "Massachusetts". With less, a name gets a line of its own.
const ROOM_FOR_NAME = 188;

/** A phone has no room for four columns, so each metric figure goes under its US one. */
export function PreviewTable({
  report: { rows, totals },
  unit,
}: {
  report: Report;
  unit: VolumeUnit;
}): ReactNode {
  const groups = Object.values(reportColumns(unit));
  const widthOf = (column: Column): number =>
    Math.max(NARROWEST_COLUMN, column.cell(totals).length * DIGIT_WIDTH);
  const room = useWindowDimensions().width - sum(groups, ([main]) => widthOf(main));
  const stacked = useLargeText() || room < ROOM_FOR_NAME;

  const line = (
    key: string,
    name: ReactNode,
    textOf: (column: Column) => string,
    className: string,
  ): ReactNode => {
    const role = key === 'heads' ? 'columnheader' : 'cell';
    return (
      <View
        key={key}
        role="row"
        className="min-h-10 flex-row flex-wrap content-center items-center gap-x-2 border-b border-divider py-1.5"
      >
        <View
          role={role}
          className={`flex-row items-center gap-2 ${stacked ? 'w-full' : 'flex-1'}`}
        >
          {name}
        </View>
        {groups.map(([main, metric]) => (
          <View
            key={main.head}
            role={role}
            className={`items-end ${stacked ? 'flex-1' : ''}`}
            style={{ minWidth: widthOf(main) }}
          >
            <Text variant="note" tabular maxFontSizeMultiplier={1.5} className={className}>
              {textOf(main)}
            </Text>
            {metric && (
              <Text variant="caption" tabular maxFontSizeMultiplier={1.5}>
                {textOf(metric)}
              </Text>
            )}
          </View>
        ))}
      </View>
    );
  };

  return (
    <View role="table" aria-label="Miles and fuel by jurisdiction">
      {line(
        'heads',
        <Text variant="note" className="font-medium">
          Jurisdiction
        </Text>,
        (column) => column.head,
        'font-medium',
      )}
      {rows.map((row) =>
        line(
          row.jurisdiction,
          <>
            <JurisdictionBadge code={row.jurisdiction} />
            <View className="flex-1">
              <Text variant="label" className="font-medium text-main">
                {jurisdictionName(row.jurisdiction)}
              </Text>
              {isNonIfta(row.jurisdiction) && <Text variant="caption">non-IFTA</Text>}
            </View>
          </>,
          (column) => column.cell(row),
          'text-main',
        ),
      )}
      {line(
        'total',
        <Text variant="heading">Total</Text>,
        (column) => column.cell(totals),
        'font-bold text-main',
      )}
    </View>
  );
}
