import '../global.css';

import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { OverlayHost, ThemeRoot, useFontsReady } from '@/components';
import { RecoveryScreen } from '@/features/recovery/RecoveryScreen';
import { useSettings } from '@/state/settings';
import { startUp, useStartUp } from '@/state/startUp';

import { Navigation } from './Navigation';

// The splash stays up until the stored theme is known, so that the wrong one never shows.
void preventAutoHideAsync();

/** `children` are drawn over every screen. */
export function App({ children }: { children?: ReactNode }): ReactNode {
  const { done, failure } = useStartUp();
  const theme = useSettings((settings) => settings.theme);
  const ready = useFontsReady() && done;

  useEffect(() => {
    // During a trip Android rebuilds the screens in a process that has already started up.
    const earlier = useStartUp.getState();
    if (!earlier.done || earlier.failure) void startUp();
  }, []);
  useEffect(() => {
    if (ready) hide();
  }, [ready]);

  if (!ready) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ThemeRoot choice={theme}>
          {failure ? (
            <OverlayHost>
              <RecoveryScreen failure={failure} onRetry={startUp} />
            </OverlayHost>
          ) : (
            <Navigation>{children}</Navigation>
          )}
        </ThemeRoot>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
