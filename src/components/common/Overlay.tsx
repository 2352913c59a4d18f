import { NavigationContext } from '@react-navigation/native';
import {
  useContext,
  useEffect,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { useTheme } from '../../theme/ThemeContext';

interface OverlayProps {
  label: string;
  onClose(): void;
  alignment: ViewStyle['justifyContent'];
  /** Covers any other overlay, and ignores a tap outside. */
  isUrgent?: boolean;
  children: ReactNode;
}

/** The modal layer under dialogs and sheets. A tap outside or Android's back button closes it. */
export function Overlay({
  label,
  onClose,
  alignment,
  isUrgent = false,
  children,
}: OverlayProps): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const screenNavigation = useContext(NavigationContext);

  // An overlay would cover a screen that opens above its own, such as Emergency.
  useEffect(
    () => screenNavigation?.addListener('blur', () => onClose()),
    [screenNavigation, onClose],
  );

  // Unlike a Modal, the urgent layer on iOS leaves the keyboard open, above its buttons.
  useEffect(() => {
    if (isUrgent) {
      Keyboard.dismiss();
    }
  }, [isUrgent]);

  const layer = (
    <KeyboardAvoidingView
      behavior="padding"
      onAccessibilityEscape={onClose}
      style={[
        styles.layer,
        { backgroundColor: colors.scrim, justifyContent: alignment },
      ]}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        disabled={isUrgent}
        onPress={onClose}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </KeyboardAvoidingView>
  );
  // iOS does not present a Modal while another one is open.
  if (isUrgent && Platform.OS === 'ios') {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
        {layer}
      </FullWindowOverlay>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      aria-label={label}
      onRequestClose={onClose}
    >
      {layer}
    </Modal>
  );
}

const styles = StyleSheet.create({ layer: { flex: 1 } });
