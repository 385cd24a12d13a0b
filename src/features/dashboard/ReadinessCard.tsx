import type { NavigatorScreenParams } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card, Columns, Icon, Pressable, ProgressBar, StatusChip, Text } from '@/components';
import type { TabParams } from '@/constants/routes';
import { divide } from '@/rules/amounts';
import { countOf, formatAmount, VOLUME_NAMES } from '@/rules/format';
import { reportedVolume } from '@/rules/fuel';
import { readinessOf } from '@/rules/readiness';
import type { QuarterRecords } from '@/rules/report/report';
import { useSettings } from '@/state/settings';

import { useOpenTab } from './useOpenTab';

interface MetricProps {
  label: string;
  value: number;
  opens: NavigatorScreenParams<TabParams>;
  /** Anything above 0 needs attention. */
  warns?: boolean;
}

function Metric({ label, value, opens, warns }: MetricProps): ReactNode {
  const openTab = useOpenTab();
  return (
    <Pressable onPress={() => openTab(opens)} className="justify-center">
      <Text variant="caption">{label}</Text>
      <View className="flex-row items-center gap-1">
        <Text variant="title" className={warns && value > 0 ? 'text-warning' : ''}>
          {formatAmount(value)}
        </Text>
        <Icon name="chevron-forward" size={14} color="muted" />
      </View>
    </Pressable>
  );
}

const fuelTab = (missingOnly: boolean): MetricProps['opens'] => ({
  screen: 'Fuel',
  params: { missingOnly },
});

export function ReadinessCard({ records }: { records: QuarterRecords }): ReactNode {
  const unit = useSettings((settings) => settings.volumeUnit);
  const readiness = readinessOf(records);
  return (
    <Card className="gap-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="shrink">
          <Text variant="heading" role="heading" aria-level={2}>
            Quarter readiness
          </Text>
          <Text variant="caption">
            {readiness.records === 0
              ? 'No records yet'
              : `${formatAmount(readiness.readyRecords)} of ${countOf(readiness.records, 'record')} complete`}
          </Text>
        </View>
        <Text variant="figure" className="text-brand">
          {readiness.percent}%
        </Text>
      </View>
      <ProgressBar label="Quarter readiness" fraction={readiness.percent / 100} className="my-2" />
      <Columns minWidth={102} gap={4}>
        <Metric label="Trips" value={readiness.trips} opens={{ screen: 'Trips' }} />
        <Metric label="Miles" value={divide(readiness.miles, 100)} opens={{ screen: 'Trips' }} />
        <Metric
          label="To review"
          value={readiness.openItems}
          opens={{ screen: 'Review', params: { dismissed: false } }}
          warns
        />
        <Metric label="Fuel stops" value={readiness.fuelStops} opens={fuelTab(false)} />
        <Metric
          label={VOLUME_NAMES[unit]}
          value={divide(reportedVolume(records.purchases, unit), 1000)}
          opens={fuelTab(false)}
        />
        <Metric
          label="Missing receipts"
          value={readiness.missingReceipts}
          opens={fuelTab(true)}
          warns
        />
      </Columns>
      {(readiness.ready || readiness.tripInProgress) && (
        <View className="mt-1 items-start">
          {readiness.ready ? (
            <StatusChip tone="good" icon="checkmark-circle" label="Ready to export" />
          ) : (
            <StatusChip icon="navigate" label="Includes a trip in progress" />
          )}
        </View>
      )}
    </Card>
  );
}
