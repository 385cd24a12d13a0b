import { View } from 'react-native';

import type { Option } from '../choices/option';
import { openSheet } from '../overlay/openSheet';
import { OptionRow } from './OptionRow';

interface Request<Value> {
  title: string;
  options: readonly Option<Value>[];
  selected?: Value | null;
}

/** Resolves undefined when dismissed, so that null can be an option's value. */
export function pickOption<Value>({
  title,
  options,
  selected,
}: Request<Value>): Promise<Value | undefined> {
  return openSheet<Value>({
    title,
    content: (close) => (
      <View role="radiogroup">
        {options.map(({ value, label, detail }, index) => (
          <OptionRow
            key={index}
            label={label}
            detail={detail}
            checked={value === selected}
            onPress={() => close(value)}
          />
        ))}
      </View>
    ),
  });
}
