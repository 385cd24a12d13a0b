import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';

import type { TabParams } from '@/constants/routes';
import { showTruck } from '@/state/filters';

/** The Dashboard counts all trucks, so the list behind one of its figures must too. */
export function useOpenTab(): (tab: NavigatorScreenParams<TabParams>) => void {
  const navigation = useNavigation();
  return (tab) => {
    showTruck(null);
    navigation.navigate('Tabs', { ...tab });
  };
}
