import { useIsFocused } from '@react-navigation/native';
import {
  createContext,
  useContext,
  type ReactElement,
  type ReactNode,
} from 'react';
import { KeyboardAvoidingView, StatusBar, StyleSheet } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeContext';

/** The height of the alert banner above the navigator, or 0. The banner then sets the status bar. */
export const BannerHeightContext = createContext(0);

interface ScreenFrameProps {
  background?: ColorName;
  /** Whether the area under the status bar is dark. Defaults to the theme. */
  hasDarkTop?: boolean;
  children: ReactNode;
}

/** The root of every screen: background, status bar style and keyboard avoidance. */
export function ScreenFrame({
  background = 'background',
  hasDarkTop,
  children,
}: ScreenFrameProps): ReactElement {
  const { colors, isDark } = useTheme();
  const bannerHeight = useContext(BannerHeightContext);
  const isFocused = useIsFocused();
  return (
    // Edge-to-edge Android does not resize the window for the keyboard, so both platforms pad.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={bannerHeight}
      style={[styles.frame, { backgroundColor: colors[background] }]}
    >
      {isFocused && bannerHeight === 0 && (
        <StatusBar
          barStyle={(hasDarkTop ?? isDark) ? 'light-content' : 'dark-content'}
        />
      )}
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
