import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { ButtonRow } from '../../components/common/ButtonRow';
import { EmptyState } from '../../components/common/EmptyState';
import { HeroScreen } from '../../components/common/HeroScreen';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { StepList, type Step } from '../../components/common/StepList';
import { HoldButton } from '../../components/emergency/HoldButton';
import {
  SelfTestHero,
  type SelfTestPhase,
} from '../../components/selfTest/SelfTestHero';
import { useSelfTest } from '../../hooks/useSelfTest';
import { useSelfTestSteps } from '../../hooks/useSelfTestSteps';
import type { RootScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectHasOpenAlert } from '../../store/selectors/alertSelectors';
import { CHECK_NAMES } from '../../store/thunks/selfTestThunks';

function getPhase(steps: Step[]): SelfTestPhase {
  if (steps.some(step => step.status === 'running')) {
    return 'running';
  }
  return steps.some(step => step.status === 'failed') ? 'failed' : 'passed';
}

export function SelfTestScreen({
  navigation,
}: RootScreenProps<'SelfTest'>): ReactElement {
  const { t } = useTranslation();
  const hasOpenAlert = useAppSelector(selectHasOpenAlert);
  const { hasStarted, results, startTest, resetTest, runCheck } = useSelfTest();
  const steps = useSelfTestSteps(results, runCheck);
  const phase = hasStarted ? getPhase(steps) : 'idle';
  const failureCount = steps.filter(step => step.status === 'failed').length;

  if (hasOpenAlert) {
    return (
      <Screen title={t('extras.selfTest.title')}>
        <EmptyState
          icon="alarm-light"
          tone="danger"
          title={t('extras.selfTest.alertOpen.title')}
          message={t('extras.selfTest.alertOpen.message')}
          action={{ label: t('common.close'), onPress: navigation.goBack }}
        />
      </Screen>
    );
  }

  const footer = (phase === 'passed' || phase === 'failed') && (
    <ButtonRow>
      <Button
        label={t('extras.selfTest.repeat')}
        icon="refresh"
        variant="secondary"
        onPress={resetTest}
      />
      <Button label={t('common.done')} onPress={navigation.goBack} />
    </ButtonRow>
  );

  return (
    <HeroScreen
      hero={<SelfTestHero phase={phase} failureCount={failureCount} />}
      footer={footer}
    >
      {hasStarted ? (
        <StepList steps={steps} />
      ) : (
        <>
          <HoldButton
            label={t('extras.selfTest.button')}
            icon="flask-outline"
            tone="info"
            confirmation={t('extras.selfTest.confirmation', {
              returnObjects: true,
            })}
            onComplete={startTest}
          />
          <StepList
            steps={CHECK_NAMES.map(name => ({
              status: 'upcoming',
              title: t(`extras.selfTest.upcoming.${name}`),
            }))}
          />
        </>
      )}
      <Notice
        icon="information-outline"
        message={t('extras.selfTest.realEmergency.message')}
        action={{
          label: t('common.goHome'),
          onPress: () => navigation.popTo('Tabs', { screen: 'Home' }),
        }}
      />
    </HeroScreen>
  );
}
