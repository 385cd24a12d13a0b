import { AppState, Platform } from 'react-native';

export const isInForeground = (): boolean => AppState.currentState === 'active';

export function onReturn(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}

/** Android's quick settings cover the app without making it inactive. This fires as they close. */
export function onFocus(listener: () => void): void {
  if (Platform.OS === 'android') AppState.addEventListener('focus', listener);
}
