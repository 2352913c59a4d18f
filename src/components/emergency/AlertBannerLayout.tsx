import { useNavigation } from '@react-navigation/native';
import {
  useDeferredValue,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { useBannerAlert } from '../../hooks/useBannerAlert';
import { BannerHeightContext } from '../common/ScreenFrame';
import { AlertBanner } from './AlertBanner';

interface AlertBannerLayoutProps {
  isBannerAllowed: boolean;
  children: ReactNode;
}

/** Shows the alert banner above `children`. The banner then takes the top safe area inset. */
export function AlertBannerLayout({
  isBannerAllowed,
  children,
}: AlertBannerLayoutProps): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { alert: latestAlert, dismissClosedAlert } =
    useBannerAlert(isBannerAllowed);
  // The banner renders every screen again. Deferred, that does not delay the Emergency screen.
  const alert = useDeferredValue(latestAlert);
  const [bannerHeight, setBannerHeight] = useState(0);
  return (
    <>
      {alert && (
        <AlertBanner
          alert={alert}
          onPress={() =>
            navigation.navigate(
              'Emergency',
              { alertId: alert.id },
              { pop: true },
            )
          }
          onDismiss={dismissClosedAlert}
          onHeightChange={setBannerHeight}
        />
      )}
      <BannerHeightContext value={alert ? bannerHeight : 0}>
        <SafeAreaInsetsContext value={alert ? { ...insets, top: 0 } : insets}>
          {children}
        </SafeAreaInsetsContext>
      </BannerHeightContext>
    </>
  );
}
