import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { HeroScreen } from '../../components/common/HeroScreen';
import { FactRow } from '../../components/registration/FactRow';
import { SessionEndMessage } from '../../components/registration/SessionEndMessage';
import { WelcomeHero } from '../../components/registration/WelcomeHero';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import type { RootScreenProps } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  registrationChanged,
  selectLinkedInvitationCode,
} from '../../store/slices/registrationSlice';
import { selectSessionEndReason } from '../../store/slices/sessionSlice';
import { spacing } from '../../theme/metrics';

const ACCESS_RULES = [
  { name: 'employer', icon: 'domain' },
  { name: 'invitation', icon: 'email-check-outline' },
  { name: 'privacy', icon: 'lock-outline' },
] as const;

export function WelcomeScreen({
  navigation,
}: RootScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const titleVariant = useIsShortScreen() ? 'title' : 'display';
  const endReason = useAppSelector(selectSessionEndReason);
  const linkedCode = useAppSelector(selectLinkedInvitationCode);

  // Welcome is the root of the stack, so it is mounted whichever screen a link arrives on.
  useEffect(() => {
    if (linkedCode) {
      dispatch(registrationChanged({ linkedInvitationCode: null }));
      navigation.push('InvitationCode', { linkedCode });
    }
  }, [dispatch, linkedCode, navigation]);

  return (
    <HeroScreen
      hero={<WelcomeHero hasMessage={endReason !== null} />}
      sheetColor="surface"
      footer={
        <>
          <Button
            label={t('registration.welcome.scan')}
            icon="qrcode-scan"
            onPress={() => navigation.navigate('Scanner')}
          />
          <Button
            label={t('registration.welcome.signIn')}
            variant={endReason === 'unauthorized' ? 'secondary' : 'plain'}
            onPress={() =>
              navigation.navigate('EmailConfirm', { invitation: null })
            }
          />
        </>
      }
    >
      {endReason ? (
        <SessionEndMessage reason={endReason} />
      ) : (
        <>
          <AppText role="heading" variant={titleVariant} style={styles.title}>
            {t('registration.welcome.title')}
          </AppText>
          {ACCESS_RULES.map(({ name, icon }) => (
            <FactRow
              key={name}
              icon={icon}
              title={t(`registration.welcome.${name}.title`)}
              description={t(`registration.welcome.${name}.description`)}
            />
          ))}
        </>
      )}
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
