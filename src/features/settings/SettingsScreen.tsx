import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BackHeader, Band, Row, Screen, Text, toast, useUnlock } from '@/components';
import type { ScreenProps } from '@/constants/routes';
import { showTruck } from '@/state/filters';
import { usePro } from '@/state/settings';

import { askToDeleteAll } from './askToDeleteAll';
import { Preferences } from './Preferences';
import { showAbout } from './showAbout';
import { TruckList } from './TruckList';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const { restore, restoring } = useUnlock();
  const plan = usePro() ? 'Pro active' : 'No Pro';

  async function deleteAll(): Promise<void> {
    if (!(await askToDeleteAll())) return;
    showTruck(null);
    toast('All data deleted.');
    navigation.popTo('Tabs', { screen: 'Dashboard' });
  }

  return (
    <Screen header={<BackHeader title="Settings" onBack={navigation.goBack} />}>
      <TruckList />
      <Band />
      <Preferences />
      <Band />
      <View className="px-4">
        <Row
          icon="refresh"
          title="Restore purchases"
          value={restoring ? 'Checking…' : plan}
          onPress={restore}
        />
        <Row icon="information-circle-outline" title="About and licenses" onPress={showAbout} />
        <Row
          danger
          divider={false}
          icon="trash-outline"
          title="Delete all data"
          onPress={deleteAll}
        />
      </View>
      <View className="grow gap-1 bg-canvas p-4">
        <Text variant="label" role="heading" aria-level={2}>
          Disclaimer
        </Text>
        <Text variant="caption">
          Quartermile does not file returns and gives no tax, legal or accounting advice. Review
          your records before you file or share them.
        </Text>
      </View>
    </Screen>
  );
}
