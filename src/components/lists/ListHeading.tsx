import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../base/Text';

interface Props {
  title: string;
  /** A total, a count or a column's name. */
  value?: string;
}

/** The quiet ruled line over a group of rows. */
export function ListHeading({ title, value }: Props): ReactNode {
  return (
    <View className="flex-row flex-wrap justify-between gap-x-3 border-b border-divider pb-2 pt-4">
      <Text variant="note" role="heading" aria-level={2} className="shrink font-medium">
        {title}
      </Text>
      {value ? (
        <Text variant="label" tabular className="font-medium">
          {value}
        </Text>
      ) : null}
    </View>
  );
}
