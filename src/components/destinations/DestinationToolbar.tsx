import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  savedCountryToggled,
  selectSavedCountryCodes,
} from '../../store/slices/countriesSlice';
import { toastShown } from '../../store/slices/feedbackSlice';
import { spacing } from '../../theme/metrics';
import { BackButton } from '../common/BackButton';
import { IconButton } from '../common/IconButton';

interface DestinationToolbarProps {
  countryCode: string;
}

export function DestinationToolbar({
  countryCode,
}: DestinationToolbarProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isSaved = useAppSelector(selectSavedCountryCodes).includes(countryCode);

  function toggleSaved(): void {
    dispatch(savedCountryToggled(countryCode));
    dispatch(
      toastShown(
        t(isSaved ? 'destinations.saved.removed' : 'destinations.saved.added'),
      ),
    );
  }

  return (
    <View style={styles.toolbar}>
      <BackButton color="onFill" />
      <IconButton
        icon={isSaved ? 'bookmark' : 'bookmark-outline'}
        label={t(
          isSaved ? 'destinations.saved.remove' : 'destinations.saved.add',
        )}
        color="onFill"
        onPress={toggleSaved}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    padding: spacing.xs,
  },
});
