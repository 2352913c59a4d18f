import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { EmailConfirmScreen } from '../screens/registration/EmailConfirmScreen';
import { InvitationCodeScreen } from '../screens/registration/InvitationCodeScreen';
import { ScannerScreen } from '../screens/registration/ScannerScreen';
import { WelcomeScreen } from '../screens/registration/WelcomeScreen';
import type { RootRoutes } from './routes';

const Stack = createNativeStackNavigator<RootRoutes>();

/** The screens of a phone without a session. */
export function RegistrationNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="Scanner" component={ScannerScreen} />
      <Stack.Screen name="InvitationCode" component={InvitationCodeScreen} />
      <Stack.Screen name="EmailConfirm" component={EmailConfirmScreen} />
    </Stack.Navigator>
  );
}
