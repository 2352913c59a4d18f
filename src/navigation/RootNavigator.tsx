import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { useRuntime } from '../hooks/useRuntime';
import { AlertBannerLayout } from '../components/emergency/AlertBannerLayout';
import { CriticalPopUp } from '../components/messages/CriticalPopUp';
import { useAppSelector } from '../store/hooks';
import { selectIsStorageLoaded } from '../store/slices/deviceSlice';
import { selectUserId } from '../store/slices/sessionSlice';
import { useTheme, type Theme } from '../theme/ThemeContext';
import { buildInitialNavigationState } from './initialState';
import { RegistrationNavigator } from './RegistrationNavigator';
import type { RootRoutes } from './routes';
import { TravellerNavigator } from './TravellerNavigator';

function createNavigationTheme({ colors, isDark }: Theme): NavigationTheme {
  const { link, background, surface, text, border, danger } = colors;
  return {
    dark: isDark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: link,
      background,
      card: surface,
      text,
      border,
      notification: danger,
    },
  };
}

/** The session selects the navigator. */
export function RootNavigator(): ReactElement | null {
  const { store } = useRuntime();
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const navigationRef = useNavigationContainerRef<RootRoutes>();
  const isStorageLoaded = useAppSelector(selectIsStorageLoaded);
  const userId = useAppSelector(selectUserId);
  const [isEmergencyFocused, setIsEmergencyFocused] = useState(false);

  function updateFocusedRoute(): void {
    setIsEmergencyFocused(
      navigationRef.getCurrentRoute()?.name === 'Emergency',
    );
  }

  if (!isStorageLoaded) {
    return null;
  }
  return (
    <NavigationContainer
      key={userId}
      ref={navigationRef}
      theme={navigationTheme}
      initialState={buildInitialNavigationState(store.getState())}
      onReady={updateFocusedRoute}
      onStateChange={updateFocusedRoute}
    >
      {userId === null ? (
        <RegistrationNavigator />
      ) : (
        <AlertBannerLayout isBannerAllowed={!isEmergencyFocused}>
          <TravellerNavigator />
          {!isEmergencyFocused && <CriticalPopUp />}
        </AlertBannerLayout>
      )}
    </NavigationContainer>
  );
}
