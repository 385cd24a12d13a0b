import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '../base/Icon';
import { Pressable } from '../base/Pressable';
import { Text } from '../base/Text';
import { useLargeText, useTextScale } from '../theme/theme';

// With less room than this for the text, `after` drops to a line of its own.
const MIN_WIDTH = 104;

interface Props {
  title: string;
  /** Under the title. Here and in the two slots below, a string gets the usual style. */
  subtitle?: ReactNode;
  /** Across from the title, or centered on both lines when there is no `subvalue`. */
  value?: ReactNode;
  /** Across from the subtitle. */
  subvalue?: ReactNode;
  icon?: IconName;
  /** A badge, plate or tile ahead of the text. */
  left?: ReactNode;
  /** Buttons of their own, outside the row's target, since buttons can't nest. */
  before?: ReactNode;
  after?: ReactNode;
  onPress?: () => void;
  chevron?: boolean;
  divider?: boolean;
  danger?: boolean;
}

const asNote = (content: ReactNode): ReactNode =>
  typeof content === 'string' ? (
    <Text variant="note" className="shrink">
      {content}
    </Text>
  ) : (
    content
  );

function Line({ start, end }: { start: ReactNode; end?: ReactNode }): ReactNode {
  const stacked = useLargeText();
  const side = 'flex-row flex-wrap items-center gap-y-1';
  return (
    <View className={stacked ? 'gap-1' : 'flex-row items-center gap-3'}>
      <View className={`${side} gap-x-2 ${stacked ? '' : 'flex-1'}`}>{asNote(start)}</View>
      {end ? (
        <View className={`${side} gap-x-1 ${stacked ? '' : 'max-w-[55%] justify-end'}`}>
          {asNote(end)}
        </View>
      ) : null}
    </View>
  );
}

/** One or two lines of a list. Its parent gives it the side gutters. */
export function Row({
  title,
  subtitle,
  value,
  subvalue,
  icon,
  left,
  before,
  after,
  onPress,
  chevron = onPress !== undefined,
  divider = true,
  danger,
}: Props): ReactNode {
  const layout = 'min-h-13 shrink grow flex-row items-center gap-3 py-3';
  const width = { flexBasis: MIN_WIDTH * useTextScale() };
  const name = (
    <Text variant="strong" className={`shrink ${danger ? 'text-error' : ''}`}>
      {title}
    </Text>
  );
  const content = (
    <>
      {icon && <Icon name={icon} size={22} color={danger ? 'error' : 'soft'} />}
      {left}
      <View className="flex-1 gap-1">
        {subvalue ? (
          <>
            <Line start={name} end={value} />
            <Line start={subtitle} end={subvalue} />
          </>
        ) : (
          <Line
            start={
              <View className="flex-1">
                {name}
                {subtitle ? <Line start={subtitle} /> : null}
              </View>
            }
            end={value}
          />
        )}
      </View>
      {chevron && <Icon name="chevron-forward" size={18} color="muted" />}
    </>
  );

  return (
    <View
      className={`flex-row flex-wrap items-center gap-x-3 border-divider ${divider ? 'border-b' : ''}`}
    >
      {before}
      {onPress ? (
        <Pressable onPress={onPress} className={layout} style={width}>
          {content}
        </Pressable>
      ) : (
        <View className={layout} style={width}>
          {content}
        </View>
      )}
      {/* Yoga ignores the basis of a lone flexible child, so without `shrink` this never wraps. */}
      {after ? <View className="max-w-full shrink py-1.5">{after}</View> : null}
    </View>
  );
}
