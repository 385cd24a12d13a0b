import { Platform } from 'react-native';

/** Has a browser ask before the page is reloaded or left, until the returned function is called. */
export function guardUnload(): () => void {
  if (Platform.OS !== 'web') return () => undefined;
  const ask = (event: Event): void => event.preventDefault();
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
}
