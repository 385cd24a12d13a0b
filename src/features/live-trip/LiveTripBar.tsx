import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, Pressable, Text } from '@/components';
import { formatDistance } from '@/rules/format';
import { distanceSoFar, useLiveTrip, useTrackingStatus, type ShownTrip } from '@/state/liveTrip';

import { useSignal } from './useSignal';

const TEXT = { maxFontSizeMultiplier: 1.3, className: 'text-on-fill' };

function Bar({ live }: { live: ShownTrip }): ReactNode {
  const navigation = useNavigation();
  const { signal } = useSignal(live);
  const unsaved = useTrackingStatus((status) => status.saveProblem !== null);
  const trouble = unsaved
    ? 'Not saving'
    : { weak: 'GPS weak', lost: 'GPS lost', searching: null, good: null }[signal];
  const unit = live.truck.odometerUnit;
  return (
    <Pressable
      onPress={() => navigation.navigate('LiveTrip')}
      className={`flex-row items-center gap-2 px-4 py-2 ${trouble ? 'bg-danger-fill' : 'bg-fill'}`}
    >
      <Icon name={trouble ? 'warning' : 'navigate'} color="onFill" />
      <View className="flex-1 flex-row flex-wrap justify-between gap-x-3">
        <Text variant="heading" {...TEXT}>
          Trip in progress
        </Text>
        <Text variant="strong" tabular {...TEXT}>
          {trouble ?? formatDistance(distanceSoFar(live), unit)}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color="onFill" />
    </Pressable>
  );
}

/** Over the tabs while a trip runs, it leads back to Live Trip. */
export function LiveTripBar(): ReactNode {
  const live = useLiveTrip();
  return live && <Bar live={live} />;
}
