import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectPermission } from '../../store/slices/deviceSlice';
import { requestPermissionOrOpenSettings } from '../../store/thunks/permissionThunks';
import { spacing } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { TextLink } from '../common/TextLink';
import { TrackingIndicator } from '../tracking/TrackingIndicator';

/** Home's header when there is neither a usable position nor a stay that covers today. */
export function UnknownCountry(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const permission = useAppSelector(state =>
    selectPermission(state, 'location'),
  );
  const needsPermission = permission !== undefined && permission !== 'granted';
  return (
    <View>
      <AppText role="heading" variant="display" color="onFill">
        {t('home.unknownCountry')}
      </AppText>
      <AppText variant="caption" color="onFillSecondary">
        {t(needsPermission ? 'home.noPermission' : 'home.noPosition')}
      </AppText>
      <View style={styles.actions}>
        {needsPermission && (
          <TextLink
            icon="crosshairs-gps"
            color="onFill"
            label={t('home.useLocation')}
            onPress={() =>
              dispatch(requestPermissionOrOpenSettings('location'))
            }
          />
        )}
        <TextLink
          icon="calendar-plus"
          color="onFill"
          label={t('home.enterStay')}
          onPress={() => navigation.navigate('StayForm')}
        />
        <TrackingIndicator />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.lg,
    marginTop: spacing.sm,
  },
});
