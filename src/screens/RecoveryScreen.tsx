import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StatusBar, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { ScreenFooter } from '../components/common/ScreenFooter';
import { CallHotlineButton } from '../components/emergency/CallHotlineButton';
import { useAppSelector } from '../store/hooks';
import { selectClient } from '../store/slices/sessionSlice';
import { useTheme } from '../theme/ThemeContext';

interface RecoveryScreenProps {
  onRestart(): void;
}

/** Replaces the navigator after a render error, so it uses no navigation. */
export function RecoveryScreen({
  onRestart,
}: RecoveryScreenProps): ReactElement {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const paddingTop = useSafeAreaInsets().top;
  const client = useAppSelector(selectClient);
  return (
    <ScrollView
      style={{ backgroundColor: colors.background }}
      contentContainerStyle={[styles.content, { paddingTop }]}
    >
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <EmptyState
        icon="lifebuoy"
        tone="warning"
        title={t('common.recovery.title')}
        message={t('common.recovery.message')}
      />
      <ScreenFooter>
        {client && <CallHotlineButton />}
        <Button
          label={t('common.recovery.restart')}
          variant="secondary"
          onPress={onRestart}
        />
      </ScreenFooter>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
