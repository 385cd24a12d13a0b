import { useNavigation } from '@react-navigation/native';

import { queued } from '@/ledger/queue';
import { lastUsedTruckId } from '@/ledger/trucks';

import { useWithPro } from '../access/useWithPro';
import { useTask } from '../feedback/useTask';
import { toast } from '../overlay/toast';

/** Wraps a way to add a trip or fuel, which needs Pro and an active truck. `add` gets the last one used. */
export function useAddRecord(): (add: (truckId: string) => unknown) => () => void {
  const navigation = useNavigation();
  const withPro = useWithPro();
  const { run } = useTask();
  return (add) =>
    withPro(() =>
      run("That didn't work", async () => {
        const truckId = await queued(lastUsedTruckId);
        if (truckId) return add(truckId);
        toast('Add a truck first.');
        navigation.navigate('TruckEditor');
      }),
    );
}
