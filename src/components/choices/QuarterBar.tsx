import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatQuarter, shiftQuarter, type Quarter } from '@/rules/quarters';

import { Pressable } from '../base/Pressable';
import { Text } from '../base/Text';
import { IconButton } from '../buttons/IconButton';
import { pickQuarter } from '../pickers/pickQuarter';
import { useLargeText } from '../theme/theme';

interface Props {
  quarter: Quarter;
  /** Today's quarter, past which there is nothing to show. */
  latest: Quarter;
  onChange: (quarter: Quarter) => void;
  /** The small line over `summary`, such as "38 trips". */
  caption: string;
  summary: string;
}

export function QuarterBar({ quarter, latest, onChange, caption, summary }: Props): ReactNode {
  const stacked = useLargeText();

  async function jump(): Promise<void> {
    const picked = await pickQuarter({ latest, selected: quarter });
    if (picked) onChange(picked);
  }

  return (
    <View
      className={`mx-4 my-2 rounded-lg bg-panel ${stacked ? '' : 'min-h-16 flex-row items-center'}`}
    >
      <View className={`py-2 pl-4 pr-1 ${stacked ? '' : 'flex-1'}`}>
        <Text variant="caption" maxFontSizeMultiplier={1.5} className="font-medium">
          {caption}
        </Text>
        <Text variant="strong" maxFontSizeMultiplier={1.5}>
          {summary}
        </Text>
      </View>
      <View
        className={`flex-row items-center justify-between border-chip ${stacked ? 'border-t' : 'border-l'}`}
      >
        <IconButton
          label="Previous quarter"
          icon="chevron-back"
          size={20}
          onPress={() => onChange(shiftQuarter(quarter, -1))}
          className="z-10"
        />
        <Pressable
          aria-label={`Quarter: ${formatQuarter(quarter)}`}
          onPress={jump}
          className="-mx-2 min-w-[72px] items-center justify-center"
        >
          <Text variant="strong" maxFontSizeMultiplier={1.5}>
            {formatQuarter(quarter)}
          </Text>
        </Pressable>
        <IconButton
          label="Next quarter"
          icon="chevron-forward"
          size={20}
          disabled={quarter >= latest}
          onPress={() => onChange(shiftQuarter(quarter, 1))}
        />
      </View>
    </View>
  );
}
