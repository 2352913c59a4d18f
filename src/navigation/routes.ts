import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ResolvedInvitation } from '../store/slices/registrationSlice';

type RegistrationRoutes = {
  Welcome: undefined;
  Scanner: undefined;
  InvitationCode: { linkedCode: string } | undefined;
  EmailConfirm: { invitation: ResolvedInvitation | null };
};

export type TabRoutes = {
  Home: undefined;
  Destinations: undefined;
  Map: { countryCode?: string; featureId?: string } | undefined;
  Messages: undefined;
};

export type RootRoutes = RegistrationRoutes & {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  About: undefined;
  AdvicePart: { countryCode: string; partIndex: number };
  CheckInTimer: undefined;
  DestinationDetail: { countryCode: string };
  EditProfile: undefined;
  Emergency: { alertId: string };
  LocationAccessLog: undefined;
  NearestHospital: undefined;
  PermissionSetup: undefined;
  Places: { countryCode: string } | undefined;
  ProfileSetup: undefined;
  SelfTest: undefined;
  Services: undefined;
  Settings: undefined;
  StayForm: { stayId?: string; countryCode?: string } | undefined;
  Stays: undefined;
  Thread: { threadId: string };
  TrackingHistory: undefined;
};

/** A route with its parameters, as plain data. */
export type RouteTarget = {
  [Name in keyof RootRoutes]: undefined extends RootRoutes[Name]
    ? { name: Name; params?: RootRoutes[Name] }
    : { name: Name; params: RootRoutes[Name] };
}[keyof RootRoutes];

export type RootScreenProps<Name extends keyof RootRoutes> =
  NativeStackScreenProps<RootRoutes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes {}
  }
}
