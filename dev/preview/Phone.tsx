import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';
import { App } from '../../src/App';
import { NotificationList } from './NotificationList';
import type { PreviewControls } from './previewControls';
import { StatusBarButton } from './StatusBarButton';
import { useDeviceState } from './useDeviceState';

const SAFE_AREA_INSETS = { top: 44, bottom: 20, left: 0, right: 0 };

/** As on a phone, a change of the device, such as a vibration, does not render the app again. */
const MemoizedApp = memo(App);

interface PhoneProps {
  controls: PreviewControls;
  onOpenPanels(): void;
  onOpenMail(): void;
}

export function Phone({
  controls: { device, runtime },
  onOpenPanels,
  onOpenMail,
}: PhoneProps): ReactElement {
  const { isForeground, isAirplaneMode } = useDeviceState(device);
  const [frame, setFrame] = useState({ x: 0, y: 0, width: 390, height: 844 });
  return (
    <main className="phone">
      <div className="phone-screen" inert={!isForeground}>
        <View
          style={StyleSheet.absoluteFill}
          onLayout={event => setFrame(event.nativeEvent.layout)}
        >
          <SafeAreaFrameContext value={frame}>
            <SafeAreaInsetsContext value={SAFE_AREA_INSETS}>
              <MemoizedApp runtime={runtime} />
            </SafeAreaInsetsContext>
          </SafeAreaFrameContext>
        </View>
      </div>
      {!isForeground && (
        <div className="phone-launcher">
          <NotificationList device={device} />
          <p>Havenline is in the background.</p>
          <button onClick={() => device.updateState({ isForeground: true })}>
            Open Havenline
          </button>
        </div>
      )}
      <StatusBarButton
        isAirplaneMode={isAirplaneMode}
        onOpenPanels={onOpenPanels}
        onOpenMail={onOpenMail}
      />
    </main>
  );
}
