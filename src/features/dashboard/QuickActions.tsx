import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, ButtonRow, LocationBanner, useAddRecord, type Action } from '@/components';
import type { Truck } from '@/rules/records';
import { useLiveTrip, useTrackingStatus } from '@/state/liveTrip';
import { useSettings } from '@/state/settings';

import { askForTrackingPermissions } from './askForTrackingPermissions';
import { askToStartTrip } from './askToStartTrip';

/** The tracking preference decides which way to record a trip gets the main button. */
export function QuickActions({ trucks }: { trucks: Truck[] }): ReactNode {
  const navigation = useNavigation();
  const addRecord = useAddRecord();
  const running = useLiveTrip((live) => live !== null);
  const access = useTrackingStatus((status) => status.access);
  const byGps = useSettings((settings) => settings.trackingPref === 'gps') || running;

  async function start(truckId: string): Promise<void> {
    if ((await askForTrackingPermissions()) && (await askToStartTrip(trucks, truckId)))
      navigation.navigate('LiveTrip');
  }

  const gps: Action = running
    ? { label: 'Open Live Trip', icon: 'navigate', onPress: () => navigation.navigate('LiveTrip') }
    : { label: 'Start Trip', icon: 'navigate', onPress: addRecord(start) };
  const manual: Action = {
    label: 'Manual trip',
    icon: 'add',
    onPress: addRecord(() => navigation.navigate('TripDetail')),
  };

  return (
    <View className="gap-2">
      {byGps && <LocationBanner access={access} />}
      <Button large {...(byGps ? gps : manual)} />
      <ButtonRow>
        <Button
          variant="outline"
          icon="add"
          label="Add fuel"
          onPress={addRecord(() => navigation.navigate('FuelEntry'))}
        />
        <Button variant="outline" {...(byGps ? manual : gps)} />
      </ButtonRow>
    </View>
  );
}
