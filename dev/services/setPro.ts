import { checkEntitlement } from '@/actions/entitlement';
import { chooseServices, services } from '@/services';

import { billing, pretendStore } from './pretendStore';

/** Grants or lapses Pro at the pretend store, and has the app find out as it would at launch. */
export function setPro(pro: boolean): Promise<void> {
  chooseServices({ ...services(), billing });
  Object.assign(pretendStore, { mood: 'works', subscribed: pro });
  return checkEntitlement();
}
