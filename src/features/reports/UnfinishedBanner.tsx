import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Banner } from '@/components';
import { countOf } from '@/rules/format';
import { readinessOf } from '@/rules/readiness';
import type { Report } from '@/rules/report/report';

/** Warns while review items or missing receipts remain. */
export function UnfinishedBanner({ report }: { report: Report }): ReactNode {
  const navigation = useNavigation();
  const { openItems, missingReceipts } = readinessOf(report);
  const receipts = `${countOf(missingReceipts, 'fuel purchase')} ${missingReceipts === 1 ? 'has' : 'have'} no receipt`;

  if (openItems > 0) {
    return (
      <Banner
        tone="warning"
        title={`${countOf(openItems, 'item')} still ${openItems === 1 ? 'needs' : 'need'} review`}
        body={missingReceipts > 0 ? `${receipts}.` : undefined}
        actions={[
          {
            label: 'Open review queue',
            onPress: () =>
              navigation.navigate('Tabs', { screen: 'Review', params: { dismissed: false } }),
          },
        ]}
      />
    );
  }
  if (missingReceipts === 0) return null;
  return (
    <Banner
      tone="warning"
      title={receipts}
      actions={[
        {
          label: 'Attach receipts',
          onPress: () =>
            navigation.navigate('Tabs', { screen: 'Fuel', params: { missingOnly: true } }),
        },
      ]}
    />
  );
}
