import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useInvitationScan } from '../../hooks/useInvitationScan';
import { useRuntime } from '../../hooks/useRuntime';
import { useAppSelector } from '../../store/hooks';
import { selectIsForeground } from '../../store/slices/deviceSlice';
import { useTheme } from '../../theme/ThemeContext';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { ScreenFooter } from '../common/ScreenFooter';
import { ScreenFrame } from '../common/ScreenFrame';
import { ScreenHeader } from '../common/ScreenHeader';
import { ProblemDialog } from './ProblemDialog';
import { Viewfinder } from './Viewfinder';

interface InvitationScannerProps {
  onCameraUnavailable(): void;
}

export function InvitationScanner({
  onCameraUnavailable,
}: InvitationScannerProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { CodeScanner } = useRuntime().services;
  const scrimStyle = { backgroundColor: useTheme().colors.scrim };
  const isFocused = useIsFocused();
  const isForeground = useAppSelector(selectIsForeground);
  const [hasTorch, setHasTorch] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const { status, problem, handleScan, retryLookup, dismissProblem } =
    useInvitationScan();
  return (
    <ScreenFrame background="cameraBackground" hasDarkTop>
      <CodeScanner
        isActive={isFocused && isForeground}
        isTorchOn={isTorchOn}
        onScan={handleScan}
        onReady={camera => setHasTorch(camera.hasTorch)}
        onUnavailable={onCameraUnavailable}
      />
      <Viewfinder
        message={t(`registration.scanner.status.${status}`)}
        isBusy={status === 'checking'}
        isWarning={status === 'foreignCode'}
      />
      <View style={scrimStyle}>
        <ScreenHeader
          title={t('registration.scanner.title')}
          color="onFill"
          headerAction={
            hasTorch && (
              <IconButton
                icon="flashlight"
                label={t(
                  isTorchOn
                    ? 'registration.scanner.torchOff'
                    : 'registration.scanner.torchOn',
                )}
                color={isTorchOn ? 'onLightFill' : 'onFill'}
                fill={isTorchOn ? 'onFill' : 'transparent'}
                onPress={() => setIsTorchOn(!isTorchOn)}
              />
            )
          }
        />
      </View>
      <View style={[styles.footer, scrimStyle]}>
        <ScreenFooter>
          <Button
            label={t('registration.scanner.enterByHand')}
            icon="keyboard-outline"
            variant="overlay"
            onPress={() => navigation.navigate('InvitationCode')}
          />
        </ScreenFooter>
      </View>
      {problem && isFocused && (
        <ProblemDialog
          problem={problem}
          onRetry={retryLookup}
          onClose={dismissProblem}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ footer: { marginTop: 'auto' } });
