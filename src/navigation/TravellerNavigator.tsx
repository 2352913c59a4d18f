import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { CheckInTimerScreen } from '../screens/checkIn/CheckInTimerScreen';
import { AdvicePartScreen } from '../screens/destinations/AdvicePartScreen';
import { DestinationDetailScreen } from '../screens/destinations/DestinationDetailScreen';
import { EmergencyScreen } from '../screens/emergency/EmergencyScreen';
import { NearestHospitalScreen } from '../screens/map/NearestHospitalScreen';
import { PlacesScreen } from '../screens/map/PlacesScreen';
import { ThreadScreen } from '../screens/messages/ThreadScreen';
import { EditProfileScreen } from '../screens/registration/EditProfileScreen';
import { PermissionSetupScreen } from '../screens/registration/PermissionSetupScreen';
import { ProfileSetupScreen } from '../screens/registration/ProfileSetupScreen';
import { SelfTestScreen } from '../screens/selfTest/SelfTestScreen';
import { ServicesScreen } from '../screens/services/ServicesScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { LocationAccessLogScreen } from '../screens/settings/LocationAccessLogScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TrackingHistoryScreen } from '../screens/settings/TrackingHistoryScreen';
import { StayFormScreen } from '../screens/stays/StayFormScreen';
import { StaysScreen } from '../screens/stays/StaysScreen';
import type { RootRoutes } from './routes';
import { TabNavigator } from './TabNavigator';
import { useRequestedRoute } from './useRequestedRoute';

const Stack = createNativeStackNavigator<RootRoutes>();

/** The screens of a signed-in traveller. */
export function TravellerNavigator(): ReactElement {
  useRequestedRoute();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen
        name="Emergency"
        component={EmergencyScreen}
        options={{ animation: 'fade', animationDuration: 150 }}
      />
      <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
      <Stack.Screen name="PermissionSetup" component={PermissionSetupScreen} />
      <Stack.Screen name="EditProfile" component={EditProfileScreen} />
      <Stack.Screen
        name="DestinationDetail"
        component={DestinationDetailScreen}
      />
      <Stack.Screen
        name="AdvicePart"
        component={AdvicePartScreen}
        options={{ animationTypeForReplace: 'push' }}
      />
      <Stack.Screen name="NearestHospital" component={NearestHospitalScreen} />
      <Stack.Screen name="Places" component={PlacesScreen} />
      <Stack.Screen name="CheckInTimer" component={CheckInTimerScreen} />
      <Stack.Screen name="SelfTest" component={SelfTestScreen} />
      <Stack.Screen name="Services" component={ServicesScreen} />
      <Stack.Screen name="Stays" component={StaysScreen} />
      <Stack.Screen name="StayForm" component={StayFormScreen} />
      <Stack.Screen name="Thread" component={ThreadScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="TrackingHistory" component={TrackingHistoryScreen} />
      <Stack.Screen
        name="LocationAccessLog"
        component={LocationAccessLogScreen}
      />
      <Stack.Screen name="About" component={AboutScreen} />
    </Stack.Navigator>
  );
}
