import { Platform } from 'react-native';

import { confirm } from './confirm';

/** Says why, before the system asks. Resolves true when it should go on to ask. */
export async function explainPermission(title: string, body: string): Promise<boolean> {
  // Apple's guidelines allow no way past the system's question. Google's call for one.
  const mustAsk = Platform.OS === 'ios';
  const cancelLabel = mustAsk ? null : 'Not now';
  return (await confirm({ title, body, confirmLabel: 'Continue', cancelLabel })) || mustAsk;
}
