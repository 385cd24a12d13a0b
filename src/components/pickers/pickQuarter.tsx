import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatQuarter, type Quarter } from '@/rules/quarters';

import { Pressable } from '../base/Pressable';
import { Text } from '../base/Text';
import { openSheet } from '../overlay/openSheet';
import { useLargeText } from '../theme/theme';

const YEARS_BACK = 5;

interface Request {
  latest: Quarter;
  selected: Quarter;
}

interface Props extends Request {
  onPick: (quarter: Quarter) => void;
}

function YearRow({ year, latest, selected, onPick }: Props & { year: number }): ReactNode {
  const stacked = useLargeText();
  return (
    <View className={`gap-2 ${stacked ? '' : 'flex-row items-center'}`}>
      <Text variant="strong" tabular className="pr-2">
        {year}
      </Text>
      <View className={`flex-row gap-2 ${stacked ? '' : 'flex-1'}`}>
        {['Q1', 'Q2', 'Q3', 'Q4'].map((name) => {
          const quarter = `${year}-${name}`;
          const checked = quarter === selected;
          const future = quarter > latest;
          return (
            <Pressable
              key={name}
              role="radio"
              aria-label={formatQuarter(quarter)}
              aria-checked={checked}
              disabled={future}
              onPress={() => onPick(quarter)}
              className={`flex-1 items-center justify-center rounded-lg ${checked ? 'bg-fill' : 'bg-panel'} ${future ? 'opacity-40' : ''}`}
            >
              <Text variant="strong" className={checked ? 'text-on-fill' : 'text-brand'}>
                {name}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

export function pickQuarter(request: Request): Promise<Quarter | undefined> {
  const thisYear = parseInt(request.latest, 10);
  const years = Array.from({ length: YEARS_BACK + 1 }, (_, back) => thisYear - back);
  return openSheet<Quarter>({
    title: 'Choose a quarter',
    content: (close) => (
      <View role="radiogroup" className="gap-2">
        {years.map((year) => (
          <YearRow key={year} year={year} onPick={close} {...request} />
        ))}
      </View>
    ),
  });
}
