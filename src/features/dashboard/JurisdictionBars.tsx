import type { ReactNode } from 'react';
import { View } from 'react-native';

import {
  Button,
  Card,
  JurisdictionBadge,
  ProgressBar,
  SectionTitle,
  Text,
  useTextScale,
} from '@/components';
import { divide } from '@/rules/amounts';
import { formatAmount } from '@/rules/format';
import type { Trip } from '@/rules/records';
import { jurisdictionRows, type ReportRow } from '@/rules/report/rows';

import { useOpenTab } from './useOpenTab';

const MOST_BARS = 5;
const DIGIT_WIDTH = 9;

const wholeMiles = ({ miles }: ReportRow): string => `${formatAmount(divide(miles, 100))} mi`;

export function JurisdictionBars({ trips }: { trips: Trip[] }): ReactNode {
  const openTab = useOpenTab();
  const textScale = useTextScale();
  const rows = jurisdictionRows(trips, [])
    .sort((a, b) => b.miles - a.miles)
    .slice(0, MOST_BARS);
  const [longest] = rows;
  return (
    <Card className="pt-1">
      <SectionTitle
        title="Miles by jurisdiction"
        right={
          longest && (
            <Button
              variant="text"
              label="See all"
              className="-mr-3"
              onPress={() => openTab({ screen: 'Reports' })}
            />
          )
        }
      />
      {!longest && <Text variant="note">States and provinces show here as you drive.</Text>}
      <View className="gap-2.5">
        {rows.map((row) => (
          <View key={row.jurisdiction} className="flex-row items-center gap-2">
            <JurisdictionBadge code={row.jurisdiction} />
            <ProgressBar thin fraction={row.miles / longest.miles} className="flex-1" />
            {/* One width for all the figures keeps the bars to one scale. */}
            <Text
              variant="label"
              tabular
              className="text-right font-medium text-main"
              style={{ minWidth: wholeMiles(longest).length * DIGIT_WIDTH * textScale }}
            >
              {wholeMiles(row)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
