import {
  DarkTheme,
  type InitialState,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { AlertOverlay } from '../features/alerts/components/AlertOverlay';
import { CameraScreen } from '../features/cameras/screens/CameraScreen';
import { CamerasScreen } from '../features/cameras/screens/CamerasScreen';
import { CommutePickerScreen } from '../features/commute/screens/CommutePickerScreen';
import { CommuteScreen } from '../features/commute/screens/CommuteScreen';
import { DrivingScreen } from '../features/driving/screens/DrivingScreen';
import { EventsScreen } from '../features/events/screens/EventsScreen';
import { HomeScreen } from '../features/map/screens/HomeScreen';
import { AboutScreen } from '../features/more/screens/AboutScreen';
import { LicencesScreen } from '../features/more/screens/LicencesScreen';
import { MoreScreen } from '../features/more/screens/MoreScreen';
import { LocationDisclosureSheet } from '../features/onboarding/components/LocationDisclosureSheet';
import { OnboardingScreen } from '../features/onboarding/screens/OnboardingScreen';
import { MyReportsScreen } from '../features/reports/screens/MyReportsScreen';
import { ReportScreen } from '../features/reports/screens/ReportScreen';
import { RescueScreen } from '../features/rescue/screens/RescueScreen';
import { ServiceAreaScreen } from '../features/serviceAreas/screens/ServiceAreaScreen';
import { ServiceAreasScreen } from '../features/serviceAreas/screens/ServiceAreasScreen';
import { SettingsScreen } from '../features/settings/screens/SettingsScreen';
import { TravelTimesScreen } from '../features/travelTimes/screens/TravelTimesScreen';
import { WeatherScreen } from '../features/weather/screens/WeatherScreen';
import { useSettings } from '../hooks/useAppStore';
import { SheetHost } from '../shared/components/SheetHost';
import { ToastHost } from '../shared/components/Toast';
import { colors } from '../shared/constants/theme';
import type { RootStackParamList } from '../shared/types/navigation';

const Stack = createNativeStackNavigator<RootStackParamList>();

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background, primary: colors.accent },
};

export function RootNavigator({ initialState }: { initialState?: InitialState }): ReactElement {
  const hasCompletedOnboarding = useSettings(settings => settings.hasCompletedOnboarding);
  const animation = useReducedMotion() ? 'none' : 'default';

  return (
    <>
      <SheetHost>
        <NavigationContainer theme={NAVIGATION_THEME} initialState={initialState}>
          <Stack.Navigator
            screenOptions={{ headerShown: false, orientation: 'portrait_up', animation }}
          >
            {hasCompletedOnboarding ? (
              <>
                <Stack.Screen name="Home" component={HomeScreen} />
                <Stack.Screen
                  name="Driving"
                  component={DrivingScreen}
                  options={{ orientation: 'all', gestureEnabled: false }}
                />
                <Stack.Screen name="Events" component={EventsScreen} />
                <Stack.Screen name="TravelTimes" component={TravelTimesScreen} />
                <Stack.Screen name="Commute" component={CommuteScreen} />
                <Stack.Screen name="CommutePicker" component={CommutePickerScreen} />
                <Stack.Screen name="Cameras" component={CamerasScreen} />
                <Stack.Screen name="Camera" component={CameraScreen} />
                <Stack.Screen name="ServiceAreas" component={ServiceAreasScreen} />
                <Stack.Screen name="ServiceArea" component={ServiceAreaScreen} />
                <Stack.Screen name="Weather" component={WeatherScreen} />
                <Stack.Screen name="More" component={MoreScreen} />
                <Stack.Screen name="Settings" component={SettingsScreen} />
                <Stack.Screen name="About" component={AboutScreen} />
                <Stack.Screen name="Licences" component={LicencesScreen} />
                <Stack.Screen name="Report" component={ReportScreen} />
                <Stack.Screen name="MyReports" component={MyReportsScreen} />
                <Stack.Screen name="Rescue" component={RescueScreen} />
              </>
            ) : (
              <Stack.Screen name="Onboarding" component={OnboardingScreen} />
            )}
          </Stack.Navigator>
        </NavigationContainer>
        <LocationDisclosureSheet />
      </SheetHost>
      <ToastHost />
      <AlertOverlay />
    </>
  );
}
