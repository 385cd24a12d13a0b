import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CountBadge, Icon, Pressable, Text } from '@/components';
import type { TabParams } from '@/constants/routes';

const ICONS = {
  Dashboard: 'speedometer',
  Trips: 'navigate',
  Fuel: 'water',
  Review: 'alert-circle',
  Reports: 'document-text',
} as const satisfies Record<keyof TabParams, string>;

interface TabProps {
  name: keyof TabParams;
  selected: boolean;
  count: number;
  onPress: () => void;
}

function Tab({ name, selected, count, onPress }: TabProps): ReactNode {
  return (
    <Pressable
      role="tab"
      aria-label={count > 0 ? `${name}, ${count} open` : name}
      aria-selected={selected}
      // Five labels leave no room to grow, so iOS enlarges the one that is held.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={name}
      onPress={onPress}
      className="min-h-[62px] min-w-14 grow items-center justify-center gap-0.5"
    >
      <Icon
        name={selected ? ICONS[name] : `${ICONS[name]}-outline`}
        size={26}
        color={selected ? 'brand' : 'muted'}
      />
      <Text
        variant="tag"
        maxFontSizeMultiplier={1.2}
        className={`font-semibold ${selected ? 'text-brand' : 'text-muted'}`}
      >
        {name}
      </Text>
      {count > 0 && (
        <View className="absolute left-1/2 top-1 ml-1">
          <CountBadge urgent count={count} />
        </View>
      )}
    </Pressable>
  );
}

interface Props extends BottomTabBarProps {
  reviewCount: number;
  /** Sits on top of the tabs, as the bar for a trip in progress does. */
  above?: ReactNode;
}

export function TabBar({ state, navigation, insets, reviewCount, above }: Props): ReactNode {
  return (
    <View
      className="bg-surface"
      style={{ paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      {above}
      <View role="tablist" className="flex-row border-t border-divider px-1">
        {state.routes.map(({ key, name, params }, index) => (
          <Tab
            key={key}
            name={name as keyof TabParams}
            selected={index === state.index}
            count={name === 'Review' ? reviewCount : 0}
            onPress={() => {
              const event = navigation.emit({
                type: 'tabPress',
                target: key,
                canPreventDefault: true,
              });
              if (!event.defaultPrevented) navigation.navigate(name, params);
            }}
          />
        ))}
      </View>
    </View>
  );
}
