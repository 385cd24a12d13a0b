import type { Billing } from './billing';

/** Answers with a jurisdiction's two-letter code, or `unconfirmed`. Rejects when it can't be asked. */
export type ConfirmNearBorder = (lat: number, lon: number) => Promise<string>;

/** Answers with an average in US dollars a gallon, or null. */
export type GetReferenceDiesel = () => Promise<number | null>;

/** Each is optional, and the app works without any. */
export interface Services {
  billing?: Billing;
  confirmNearBorder?: ConfirmNearBorder;
  getReferenceDiesel?: GetReferenceDiesel;
}

let chosen: Services = {};

export const services = (): Services => chosen;

/** Called at start-up with what the `APP_SERVICES` setting names. */
export function chooseServices(named: Services = {}): void {
  chosen = named;
}
