import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState, type ReactNode } from 'react';

import { closeOverlays, OverlayHost, ScreenBoundary } from '@/components';
import type { StackParams } from '@/constants/routes';
import { FuelEntryScreen } from '@/features/fuel/FuelEntryScreen';
import { LiveTripScreen } from '@/features/live-trip/LiveTripScreen';
import { PaywallScreen } from '@/features/paywall/PaywallScreen';
import { SettingsScreen } from '@/features/settings/SettingsScreen';
import { SetupScreen } from '@/features/setup/SetupScreen';
import { TripDetailScreen } from '@/features/trips/TripDetailScreen';
import { TruckEditorScreen } from '@/features/trucks/TruckEditorScreen';
import { onNotificationOpened } from '@/lib/notifications';

import { Tabs } from './Tabs';
import { useNavigationTheme } from './useNavigationTheme';

const Stack = createNativeStackNavigator<StackParams>();

export function Navigation({ children }: { children?: ReactNode }): ReactNode {
  const navigation = useNavigationContainerRef();
  const [ready, setReady] = useState(false);

  useEffect(() => {
    if (!ready) return;
    return onNotificationOpened((screen) => {
      if (!closeOverlays()) return;
      if (screen === 'LiveTrip') navigation.navigate(screen, undefined, { pop: true });
      else navigation.navigate('Tabs', { screen }, { pop: true });
    });
  }, [navigation, ready]);

  return (
    <NavigationContainer
      ref={navigation}
      theme={useNavigationTheme()}
      documentTitle={{ enabled: false }}
      onReady={() => setReady(true)}
    >
      <OverlayHost>
        <Stack.Navigator
          screenOptions={{ headerShown: false }}
          screenLayout={(screen) => (
            <ScreenBoundary
              onBack={screen.route.name === 'Tabs' ? undefined : screen.navigation.goBack}
            >
              {screen.children}
            </ScreenBoundary>
          )}
        >
          <Stack.Screen name="Tabs" component={Tabs} />
          <Stack.Screen name="LiveTrip" component={LiveTripScreen} />
          <Stack.Screen name="TripDetail" component={TripDetailScreen} />
          <Stack.Screen name="FuelEntry" component={FuelEntryScreen} />
          <Stack.Screen name="TruckEditor" component={TruckEditorScreen} />
          <Stack.Screen name="Paywall" component={PaywallScreen} />
          <Stack.Screen name="Setup" component={SetupScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
        </Stack.Navigator>
        {children}
      </OverlayHost>
    </NavigationContainer>
  );
}
