import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ChipButton, Loaded, Row, SectionTitle, Text, UnitPlate, useWithPro } from '@/components';
import { allTrucks } from '@/ledger/trucks';
import { describeTruck, unitName } from '@/rules/trucks';
import { useQuery } from '@/state/useQuery';

export function TruckList(): ReactNode {
  const navigation = useNavigation();
  const withPro = useWithPro();
  return (
    <View className="px-4">
      <SectionTitle
        title="Trucks"
        right={
          <ChipButton
            icon="add"
            label="Add truck"
            onPress={withPro(() => navigation.navigate('TruckEditor'))}
          />
        }
      />
      <Loaded query={useQuery(allTrucks)}>
        {(trucks) =>
          trucks.length === 0 ? (
            <Text variant="note" className="pb-4">
              No trucks yet. Add one to keep its trips and fuel.
            </Text>
          ) : (
            trucks.map((truck, index) => (
              <Row
                key={truck.id}
                left={<UnitPlate unitNumber={truck.unitNumber} />}
                title={describeTruck(truck) || unitName(truck)}
                subtitle={truck.active ? undefined : 'Inactive'}
                divider={index < trucks.length - 1}
                onPress={() => navigation.navigate('TruckEditor', { truckId: truck.id })}
              />
            ))
          )
        }
      </Loaded>
    </View>
  );
}
