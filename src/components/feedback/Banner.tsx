import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '../base/Icon';
import { Pressable } from '../base/Pressable';
import { Text } from '../base/Text';
import { TONES, wideGround } from '../base/tones';
import { useAnnouncement } from '../base/useAnnouncement';
import type { Action } from '../buttons/Button';

const ICONS = {
  good: 'checkmark-circle',
  info: 'information-circle',
  warning: 'warning',
  error: 'alert-circle',
} satisfies Record<string, IconName>;

interface Props {
  tone: keyof typeof ICONS;
  title: string;
  body?: string;
  /** One or two links under the text. */
  actions?: Action[];
  className?: string;
}

export function Banner({ tone, title, body, actions = [], className = '' }: Props): ReactNode {
  const { color, text } = TONES[tone];
  useAnnouncement(tone === 'error' ? title : undefined);

  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      className={`flex-row gap-2 rounded-lg p-3 ${wideGround(tone)} ${className}`}
    >
      <Icon name={ICONS[tone]} color={color} />
      <View className="flex-1 gap-0.5">
        <Text variant="heading" className={text}>
          {title}
        </Text>
        {body ? (
          <Text variant="note" className="text-soft">
            {body}
          </Text>
        ) : null}
        {actions.length > 0 && (
          <View className="-mb-3 -mt-2 flex-row flex-wrap gap-x-6">
            {actions.map(({ label, onPress }) => (
              <Pressable key={label} onPress={onPress} className="shrink justify-center py-3">
                <Text variant="label" className="font-bold text-brand">
                  {label}
                </Text>
              </Pressable>
            ))}
          </View>
        )}
      </View>
    </View>
  );
}
