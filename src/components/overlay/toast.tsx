import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';

import { Text } from '../base/Text';
import { useAnnouncement } from '../base/useAnnouncement';
import { SafeFrame } from '../layout/SafeFrame';
import { Appear } from './Appear';

// An object, so that the same words shown twice start the clock again.
const useToast = create<{ message?: string }>(() => ({}));

const readingTimeMs = (message: string): number => Math.max(3000, message.length * 70);

/** Says that something happened, then goes away. What needs an answer belongs in a banner. */
export const toast = (message: string): void => useToast.setState({ message });

export function ToastOutlet(): ReactNode {
  const shown = useToast();
  useAnnouncement(shown.message);

  useEffect(() => {
    if (!shown.message) return;
    const timer = setTimeout(() => useToast.setState({}, true), readingTimeMs(shown.message));
    return () => clearTimeout(timer);
  }, [shown]);

  return (
    <View role="status" className="pointer-events-none absolute inset-0">
      <SafeFrame>
        {/* High enough to clear the tab bar with a footer or the add pill over it. */}
        <View className="flex-1 items-center justify-end px-6 pb-36">
          {shown.message ? (
            <Appear style={{ maxWidth: '100%' }}>
              <View className="rounded-3xl bg-toast px-5 py-3">
                <Text variant="label" className="text-center text-on-fill">
                  {shown.message}
                </Text>
              </View>
            </Appear>
          ) : null}
        </View>
      </SafeFrame>
    </View>
  );
}
