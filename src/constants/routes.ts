import type { NavigatorScreenParams } from '@react-navigation/native';

export type TabParams = {
  Dashboard: undefined;
  Trips: undefined;
  Fuel: { missingOnly?: boolean } | undefined;
  Review: undefined;
  Reports: undefined;
};

/** A stretch of odometer that no trip covers. It fills in a new manual trip. */
export interface MissingTrip {
  truckId: string;
  startOdometer: number;
  endOdometer: number;
  day: string;
}

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  LiveTrip: undefined;
  TripDetail: { tripId?: string; missing?: MissingTrip } | undefined;
  FuelEntry: { purchaseId?: string } | undefined;
  TruckEditor: { truckId?: string } | undefined;
  Paywall: undefined;
  Setup: undefined;
  Settings: undefined;
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merged to type useNavigation()
    interface RootParamList extends StackParams {}
  }
}
