import type { ReactNode } from 'react';

import { reopenItem } from '@/actions/review';
import type { ListedItem } from '@/rules/review/items';
import { describeItem, REASONS } from '@/rules/review/words';

import { useWithPro } from '../access/useWithPro';
import { Banner } from '../feedback/Banner';
import { useTask } from '../feedback/useTask';

/** On a record: what to fix, or why the driver said that it needs no fixing. */
export function ItemBanner({ item }: { item: ListedItem }): ReactNode {
  const withPro = useWithPro();
  const { run } = useTask();
  const { title, fix } = REASONS[item.reason];
  if (item.state === 'open')
    return <Banner tone="warning" title={title} body={`${describeItem(item)} ${fix}`} />;
  return (
    <Banner
      tone="info"
      title={`${title}: dismissed`}
      body={item.note}
      actions={[
        { label: 'Reopen', onPress: withPro(() => run('Not reopened', () => reopenItem(item.id))) },
      ]}
    />
  );
}
