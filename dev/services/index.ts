// What `APP_SERVICES=dev/services/index.ts` gives the app.
import type { Services } from '@/services';

import { billing } from './pretendStore';

export { Panel } from '../panel/Panel';

async function whenOnline<T>(answer: T): Promise<T> {
  if (navigator.onLine === false) throw new Error('No network.');
  return answer;
}

export const services: Services = {
  billing,
  confirmNearBorder: () => whenOnline('unconfirmed'),
  getReferenceDiesel: () => whenOnline(3.89),
};
