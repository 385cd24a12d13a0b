import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { now } from '@/lib/clock';
import { SECOND, type Instant } from '@/rules/days';

/** The time, ticking each second while the screen is in sight. */
export function useNow(): Instant {
  const [time, setTime] = useState(now);
  useFocusEffect(
    useCallback(() => {
      const tick = (): void => setTime(now());
      tick();
      const timer = setInterval(tick, SECOND);
      return () => clearInterval(timer);
    }, []),
  );
  return time;
}
