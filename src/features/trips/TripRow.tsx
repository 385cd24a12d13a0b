import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';

import { Icon, JurisdictionBadge, Row, Text, UnitPlate } from '@/components';
import { formatTime } from '@/rules/days';
import { formatDistance } from '@/rules/format';
import type { Trip, Truck } from '@/rules/records';
import { drivenSegments, totalDistance } from '@/rules/segments';

import { TripStatus } from './TripStatus';

export const TripRow = memo(function TripRow({
  trip,
  truck,
}: {
  trip: Trip;
  truck: Truck;
}): ReactNode {
  const navigation = useNavigation();
  const unit = truck.odometerUnit;
  return (
    <Row
      title={formatDistance(totalDistance(trip.segments, unit), unit)}
      subtitle={
        <>
          <UnitPlate unitNumber={truck.unitNumber} />
          <Text variant="note">
            {formatTime(trip.startedAt, trip.timeZone)} · {trip.mode === 'gps' ? 'GPS' : 'Manual'}
          </Text>
        </>
      }
      value={
        trip.status === 'complete' ? (
          <Icon name="checkmark-circle" color="good" label="Complete" />
        ) : (
          <TripStatus trip={trip} />
        )
      }
      subvalue={drivenSegments(trip.segments).map(({ jurisdiction }) => (
        <JurisdictionBadge key={jurisdiction} code={jurisdiction} />
      ))}
      onPress={() =>
        trip.status === 'active'
          ? navigation.navigate('LiveTrip')
          : navigation.navigate('TripDetail', { tripId: trip.id })
      }
    />
  );
});
