import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

const DOUBLE_TAP_MS = 300;

/** Takes the second half of a double tap, which would press whatever has just appeared under the finger. */
export function TapShield(): ReactNode {
  const [up, setUp] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setUp(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return up && <View collapsable={false} className="absolute inset-0" />;
}
