import type { ReactNode } from 'react';

import { Icon } from '../base/Icon';
import { Pressable } from '../base/Pressable';
import { Text } from '../base/Text';
import { useColors } from '../theme/theme';
import type { Action } from './Button';

/** What a list leaves free at its end, so that its last row scrolls clear of the pill. */
export const ADD_PILL_ROOM = 96;

/** Floats at the bottom center of its parent. */
export function AddPill({ label, icon = 'add', onPress }: Action): ReactNode {
  const colors = useColors();
  return (
    <Pressable
      aria-label={label}
      onPress={onPress}
      className="absolute bottom-4 flex-row items-center gap-2 self-center rounded-full bg-fill py-2 pl-5 pr-6"
      style={{ boxShadow: `0 4px 12px ${colors.deepShadow}` }}
    >
      <Icon name={icon} color="onFill" />
      <Text variant="heading" className="text-on-fill">
        {label}
      </Text>
    </Pressable>
  );
}
