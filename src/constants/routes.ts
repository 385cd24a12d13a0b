import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = {
  Dashboard: undefined;
  Trips: undefined;
  Fuel: { missingOnly?: boolean } | undefined;
  Review: { dismissed?: boolean } | undefined;
  Reports: undefined;
};

/** What is already known of a new manual trip, such as a stretch of odometer that no trip covers. */
export interface KnownOfTrip {
  truckId?: string;
  startOdometer?: number;
  endOdometer?: number;
  at?: number;
}

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  LiveTrip: undefined;
  TripDetail: ({ tripId?: string } & KnownOfTrip) | undefined;
  FuelEntry: { purchaseId?: string; truckId?: string | null } | undefined;
  TruckEditor: { truckId?: string } | undefined;
  Paywall: undefined;
  Setup: undefined;
  Settings: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merged to type useNavigation()
    interface RootParamList extends StackParams {}
  }
}
