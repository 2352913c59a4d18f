import type { PropsWithChildren, ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { useAppSelector } from '../../store/hooks';
import { selectAppearanceSetting } from '../../store/slices/settingsSlice';
import {
  DARK_THEME,
  LIGHT_THEME,
  ThemeContext,
} from '../../theme/ThemeContext';

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const setting = useAppSelector(selectAppearanceSetting);
  const systemScheme = useColorScheme();
  const scheme = setting === 'system' ? systemScheme : setting;
  return (
    <ThemeContext value={scheme === 'dark' ? DARK_THEME : LIGHT_THEME}>
      {children}
    </ThemeContext>
  );
}
