import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { sizes, spacing } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { BackButton } from '../common/BackButton';
import { HeroScreen } from '../common/HeroScreen';

const STEP_COUNT = 3;

export interface StepHeader {
  stepNumber?: number;
  caption: string;
  title: string;
}

interface StepScreenProps extends StepHeader {
  /** Replaces the back button. */
  leadingAction?: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

/** The layout of a registration or sign-in step. */
export function StepScreen({
  stepNumber,
  caption,
  title,
  leadingAction,
  footer,
  children,
}: StepScreenProps): ReactElement {
  const { t } = useTranslation();
  const isTitleLarge = !useIsShortScreen();
  const hero = (
    <>
      <View style={[styles.bar, isTitleLarge && styles.spacedBar]}>
        {leadingAction ?? (
          <BackButton color="onFill" style={styles.backButton} />
        )}
        {stepNumber !== undefined && (
          <AppText variant="caption" color="onFillSecondary">
            {t('registration.step', { stepNumber, stepCount: STEP_COUNT })}
          </AppText>
        )}
      </View>
      <AppText color="onFillSecondary">{caption}</AppText>
      <AppText
        role="heading"
        variant={isTitleLarge ? 'display' : 'title'}
        color="onFill"
      >
        {title}
      </AppText>
    </>
  );
  return (
    <HeroScreen hero={hero} sheetColor="surface" footer={footer}>
      {children}
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.control,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    alignContent: 'center',
  },
  spacedBar: { marginBottom: spacing.md },
  backButton: { marginLeft: -spacing.sm },
});
