import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../base/Text';
import type { Action } from '../buttons/Button';
import { IconButton } from '../buttons/IconButton';
import { Logo } from './Logo';

interface EndProps {
  /** A filter, chip, plate or text button. It drops under the title when they don't both fit. */
  right?: ReactNode;
  /** An icon button in the corner. */
  action?: Required<Action>;
}

interface BarProps extends EndProps {
  left?: ReactNode;
  children: ReactNode;
}

// A header never scrolls away, so its title must leave room for the screen.
const TITLE = { role: 'heading', maxFontSizeMultiplier: 1.5, className: 'shrink py-1' } as const;

function Bar({ left, right, action, children }: BarProps): ReactNode {
  return (
    <View className="min-h-13 flex-row items-center border-b border-divider px-4">
      {left}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
        {children}
        {right ? <View className="min-h-9 max-w-full justify-center py-px">{right}</View> : null}
      </View>
      {action && <IconButton {...action} className="-mr-3" />}
    </View>
  );
}

export function TabHeader({ title, ...end }: EndProps & { title: string }): ReactNode {
  return (
    <Bar {...end}>
      <Text variant="title" {...TITLE}>
        {title}
      </Text>
    </Bar>
  );
}

interface BackProps extends EndProps {
  title: string;
  onBack: () => void;
  /** A cross named "Close" in place of the arrow named "Back". */
  close?: boolean;
}

export function BackHeader({ title, onBack, close, ...end }: BackProps): ReactNode {
  const back = (
    <IconButton
      label={close ? 'Close' : 'Back'}
      icon={close ? 'close' : 'chevron-back'}
      color="main"
      onPress={onBack}
      className="-ml-3.5"
    />
  );
  return (
    <Bar left={back} {...end}>
      <Text variant="strong" {...TITLE}>
        {title}
      </Text>
    </Bar>
  );
}

export function WordmarkHeader(end: EndProps): ReactNode {
  return (
    <Bar left={<Logo size={28} />} {...end}>
      <Text variant="title" {...TITLE} className="pl-2 text-brand">
        Quartermile
      </Text>
    </Bar>
  );
}
