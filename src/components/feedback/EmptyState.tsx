import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '../base/Icon';
import { Text } from '../base/Text';
import { TONES, wideGround, type Tone } from '../base/tones';
import { Button, type Action } from '../buttons/Button';
import { TruckDrawing } from './TruckDrawing';

interface Props {
  title: string;
  body?: string;
  /** Drawn in place of the truck. */
  icon?: IconName;
  tone?: Tone;
  action?: Action;
  /** Goes under the action. */
  children?: ReactNode;
}

export function EmptyState({
  title,
  body,
  icon,
  tone = 'info',
  action,
  children,
}: Props): ReactNode {
  return (
    <View className="grow items-center justify-center gap-2 px-4 py-8">
      <View
        className={`mb-3 h-24 w-28 items-center justify-center rounded-3xl ${wideGround(tone)}`}
      >
        {icon ? <Icon name={icon} size={44} color={TONES[tone].color} /> : <TruckDrawing />}
      </View>
      <Text variant="title" role="heading" aria-level={2} className="w-full text-center">
        {title}
      </Text>
      {body ? <Text className="w-full max-w-80 text-center text-muted">{body}</Text> : null}
      {action && <Button {...action} className="mt-4 min-w-48 max-w-full" />}
      {children}
    </View>
  );
}
