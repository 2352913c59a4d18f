import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radii, sizes } from '../../theme/metrics';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { CallHotlineButton } from '../emergency/CallHotlineButton';
import { EmergencyButton } from '../emergency/EmergencyButton';

/** Keeps Emergency and the hotline accessible while a setup screen covers Home. */
export function EmergencyShortcut(): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  // The sheet would otherwise cover the Emergency screen.
  useFocusEffect(useCallback(() => () => setIsOpen(false), []));
  return (
    <>
      <Button
        label={t('registration.needHelp')}
        icon="alarm-light"
        variant="overlay"
        onPress={() => setIsOpen(true)}
        style={styles.button}
      />
      {isOpen && (
        <BottomSheet
          title={t('registration.needHelp')}
          onClose={() => setIsOpen(false)}
        >
          <EmergencyButton />
          <CallHotlineButton />
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: sizes.touchTarget, borderRadius: radii.pill },
});
