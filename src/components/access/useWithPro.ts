import { useNavigation } from '@react-navigation/native';

import { usePro } from '@/state/settings';

/** Wraps a way to create or edit, so that without Pro it leads to the Paywall. */
export function useWithPro(): (act: () => unknown) => () => void {
  const navigation = useNavigation();
  const pro = usePro();
  return (act) => () => void (pro ? act() : navigation.navigate('Paywall'));
}
