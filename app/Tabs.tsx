import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { ScreenBoundary } from '@/components';
import type { TabParams } from '@/constants/routes';
import { DashboardScreen } from '@/features/dashboard/DashboardScreen';
import { FuelScreen } from '@/features/fuel/FuelScreen';
import { LiveTripBar } from '@/features/live-trip/LiveTripBar';
import { ReportsScreen } from '@/features/reports/ReportsScreen';
import { ReviewScreen } from '@/features/review/ReviewScreen';
import { TripsScreen } from '@/features/trips/TripsScreen';
import { openItemCounts } from '@/ledger/reviewItems';
import { useFilters } from '@/state/filters';
import { useQuery } from '@/state/useQuery';

import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

function CountingTabBar(props: BottomTabBarProps): ReactNode {
  const shown = useFilters((filters) => filters.quarter);
  const open = useQuery(openItemCounts, null).data?.find(({ quarter }) => quarter === shown);
  return <TabBar {...props} reviewCount={open?.count ?? 0} above={<LiveTripBar />} />;
}

export function Tabs(): ReactNode {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ScreenBoundary>{children}</ScreenBoundary>}
      tabBar={(props) => <CountingTabBar {...props} />}
    >
      <Tab.Screen name="Dashboard" component={DashboardScreen} />
      <Tab.Screen name="Trips" component={TripsScreen} />
      <Tab.Screen name="Fuel" component={FuelScreen} />
      <Tab.Screen name="Review" component={ReviewScreen} />
      <Tab.Screen name="Reports" component={ReportsScreen} />
    </Tab.Navigator>
  );
}
