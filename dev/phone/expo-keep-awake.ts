import { useEffect } from 'react';

import { system } from './react-native';

export function useKeepAwake(): void {
  useEffect(() => {
    system.wakeLocks += 1;
    return () => void (system.wakeLocks -= 1);
  }, []);
}
