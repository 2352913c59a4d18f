import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Step } from '../components/common/StepList';
import type { TextLinkProps } from '../components/common/TextLink';
import { useAppDispatch } from '../store/hooks';
import { requestPermissionOrOpenSettings } from '../store/thunks/permissionThunks';
import {
  CHECK_NAMES,
  type CheckName,
  type CheckResult,
} from '../store/thunks/selfTestThunks';
import { useFormatters } from './useFormatters';
import { useRuntime } from './useRuntime';
import type { CheckResults } from './useSelfTest';

const PASSED_OUTCOMES: CheckResult['outcome'][] = [
  'serverReached',
  'positionFound',
  'notificationShown',
  'countriesDownloaded',
];

/** The checklist for `results`, each failure with its recovery action. */
export function useSelfTestSteps(
  results: CheckResults,
  runCheck: (name: CheckName) => void,
): Step[] {
  const { t, i18n } = useTranslation();
  const { formatCountryName, formatDistance } = useFormatters();
  const { services } = useRuntime();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();

  function formatValue(result: CheckResult): string {
    if ('durationMs' in result) {
      const seconds = Math.max(1, Math.round(result.durationMs / 100)) / 10;
      return seconds.toLocaleString(i18n.language);
    }
    if ('accuracyM' in result) {
      return formatDistance(result.accuracyM);
    }
    return 'countryCodes' in result
      ? result.countryCodes.map(formatCountryName).join(', ')
      : '';
  }

  function getRecoveryAction(
    name: CheckName,
    { outcome }: CheckResult,
  ): TextLinkProps {
    switch (outcome) {
      case 'positionDenied':
        return {
          label: t('extras.selfTest.fix.location'),
          onPress: () => dispatch(requestPermissionOrOpenSettings('location')),
        };
      case 'positionServicesOff':
        return {
          label: t('common.openSettings'),
          onPress: () => services.location.openProviderSettings(),
        };
      case 'positionApproximate':
        return {
          label: t('common.openSettings'),
          onPress: () => services.permissions.openSystemSettings(),
        };
      case 'notificationDenied':
        return {
          label: t('extras.selfTest.fix.notifications'),
          onPress: () =>
            dispatch(requestPermissionOrOpenSettings('notifications')),
        };
      case 'noCountries':
        return {
          label: t('extras.selfTest.fix.addStay'),
          onPress: () => navigation.navigate('StayForm'),
        };
      default:
        return {
          label: t(`extras.selfTest.retry.${name}`),
          onPress: () => runCheck(name),
        };
    }
  }

  return CHECK_NAMES.map(name => {
    const result = results[name];
    if (!result) {
      return { status: 'running', title: t(`extras.selfTest.running.${name}`) };
    }
    const hasPassed = PASSED_OUTCOMES.includes(result.outcome);
    return {
      status: hasPassed ? 'done' : 'failed',
      title: t(`extras.selfTest.outcome.${result.outcome}.title`),
      detail: t(`extras.selfTest.outcome.${result.outcome}.detail`, {
        value: formatValue(result),
      }),
      action: hasPassed ? undefined : getRecoveryAction(name, result),
    };
  });
}
