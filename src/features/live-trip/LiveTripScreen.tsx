import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { odometerAtStart, stopTrip } from '@/actions/tracking/stopTrip';
import {
  BackHeader,
  Button,
  ButtonRow,
  EmptyState,
  OdometerForm,
  openSheet,
  Screen,
  Text,
  UnitPlate,
  useWithPro,
} from '@/components';
import type { ScreenProps } from '@/constants/routes';
import { TRACKS_IN_BACKGROUND } from '@/lib/location';
import { useLiveTrip, type ShownTrip } from '@/state/liveTrip';

import { RunningTable } from './RunningTable';
import { TrackingBanners } from './TrackingBanners';
import { TripFace } from './TripFace';

/** Resolves with the trip's id once it has stopped. It keeps counting while the sheet is open. */
const askToStop = (live: ShownTrip): Promise<string | null | undefined> =>
  openSheet<string | null>({
    title: 'Stop this trip',
    content: (close) => (
      <OdometerForm
        act="Stop"
        unit={live.truck.odometerUnit}
        atStart={odometerAtStart(live)}
        onDone={(odometer) => stopTrip(odometer).then(close)}
      />
    ),
  });

export function LiveTripScreen({ navigation }: ScreenProps<'LiveTrip'>): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const withPro = useWithPro();
  const live = useLiveTrip();
  const header = (
    <BackHeader
      title="Live Trip"
      onBack={navigation.goBack}
      right={live && <UnitPlate unitNumber={live.truck.unitNumber} />}
    />
  );

  if (!live) {
    return (
      <Screen header={header}>
        <EmptyState title="No trip is running." body="Start one from the Dashboard." />
      </Screen>
    );
  }

  const stop = async (): Promise<void> => {
    const tripId = await askToStop(live);
    if (tripId) navigation.replace('TripDetail', { tripId });
  };

  return (
    <Screen
      header={header}
      footer={
        <ButtonRow>
          <Button
            large
            variant="outline"
            icon="add"
            label="Add fuel"
            onPress={withPro(() => navigation.navigate('FuelEntry'))}
          />
          <Button large icon="stop" label="Stop Trip" onPress={stop} />
        </ButtonRow>
      }
    >
      <TripFace live={live} />
      <View className="gap-2 px-4 py-2">
        <TrackingBanners />
        <RunningTable live={live} />
        {!TRACKS_IN_BACKGROUND && (
          <Text variant="caption">A browser counts miles only while this page is open.</Text>
        )}
      </View>
    </Screen>
  );
}
