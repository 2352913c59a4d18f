import {
  useEffect,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { Appearance } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import type { Runtime } from '../../runtime';
import { selectIsStorageLoaded } from '../../store/slices/deviceSlice';
import { selectAppearanceSetting } from '../../store/slices/settingsSlice';
import { reportLaunchUrl } from './nativeLinks';

interface NativeRootProps extends PropsWithChildren {
  store: Runtime['store'];
  /** The link that opened the iOS scene, from SceneDelegate.swift. */
  launchUrl?: string;
}

/**
 * Mounts once per Android activity or iOS scene. It is outside the app's error boundary, so it
 * also hides the splash screen when the first render fails.
 */
export function NativeRoot({
  store,
  launchUrl,
  children,
}: NativeRootProps): ReactElement {
  const isStorageLoaded = useSyncExternalStore(store.subscribe, () =>
    selectIsStorageLoaded(store.getState()),
  );
  const appearance = useSyncExternalStore(store.subscribe, () =>
    selectAppearanceSetting(store.getState()),
  );

  // Pickers, text selection menus and the navigation bar follow the native colour scheme.
  useEffect(() => {
    if (isStorageLoaded) {
      Appearance.setColorScheme(
        appearance === 'system' ? 'unspecified' : appearance,
      );
    }
  }, [appearance, isStorageLoaded]);

  useEffect(() => {
    if (isStorageLoaded) {
      BootSplash.hide({ fade: true });
      reportLaunchUrl(launchUrl);
    }
  }, [isStorageLoaded, launchUrl]);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      {children}
    </SafeAreaProvider>
  );
}
