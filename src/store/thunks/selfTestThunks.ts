/** The checks of the test alert. None touches the alerts slice, the write queue or tracking. */
import { v4 as createUuid } from 'uuid';
import { UNREACHABLE_ERROR } from '../../api/apiError';
import { callApi } from '../../api/callApi';
import { waitWithTimeout } from '../../utils/promises';
import { formatIsoTime } from '../../utils/time';
import { selectIsAvailableOffline } from '../selectors/contentSelectors';
import { selectPinnedCountryCodes } from '../selectors/countrySelectors';
import { selectLocationProblem } from '../selectors/trackingSelectors';
import { selectPermission } from '../slices/deviceSlice';
import type { AppThunk, RootState } from '../types';
import { downloadPinnedCountries } from './destinationThunks';
import { refreshPosition } from './positionThunks';

const POSITION_TIMEOUT_MS = 15_000;

type PositionSettingFailure =
  'positionServicesOff' | 'positionDenied' | 'positionApproximate';

export type CheckResult =
  | { outcome: 'serverReached'; durationMs: number }
  | { outcome: 'serverUnreachable' | 'serverFailed' | 'testDisabled' }
  | { outcome: 'positionFound'; accuracyM: number }
  | { outcome: PositionSettingFailure | 'positionTimeout' }
  | { outcome: 'notificationShown' | 'notificationDenied' }
  | {
      outcome: 'countriesDownloaded' | 'countriesMissing';
      countryCodes: string[];
    }
  | { outcome: 'noCountries' };

type Check = AppThunk<Promise<CheckResult>>;

/** The request has no coordinates, because the traveller may not be sharing them. */
const checkServer: Check = async dispatch => {
  const id = createUuid();
  const startedAt = Date.now();
  const { data, error = UNREACHABLE_ERROR } = await dispatch(
    callApi('sendTestAlert', {
      alertCreate: { id, createdAt: formatIsoTime(startedAt) },
    }),
  );
  if (data?.id === id) {
    return { outcome: 'serverReached', durationMs: Date.now() - startedAt };
  }
  if (error.code === 'feature_disabled') {
    return { outcome: 'testDisabled' };
  }
  return { outcome: error.status ? 'serverFailed' : 'serverUnreachable' };
};

export function selectPositionSettingFailure(
  state: RootState,
): PositionSettingFailure | null {
  const problem = selectLocationProblem(state);
  if (problem === 'servicesOff') {
    return 'positionServicesOff';
  }
  if (problem === 'noPermission') {
    return 'positionDenied';
  }
  return state.position.provider.isPrecise ? null : 'positionApproximate';
}

const checkPosition: Check = async (dispatch, getState) => {
  const settingFailure = selectPositionSettingFailure(getState());
  if (settingFailure) {
    return { outcome: settingFailure };
  }
  const position = await waitWithTimeout(
    dispatch(refreshPosition()),
    POSITION_TIMEOUT_MS,
  );
  return position
    ? { outcome: 'positionFound', accuracyM: position.accuracyM }
    : { outcome: 'positionTimeout' };
};

const checkNotification: Check = async (
  _dispatch,
  getState,
  { i18n, services },
) => {
  if (selectPermission(getState(), 'notifications') !== 'granted') {
    return { outcome: 'notificationDenied' };
  }
  await services.notifications.displayNotification({
    id: 'self-test',
    title: i18n.t('extras.selfTest.notification.title'),
    body: i18n.t('extras.selfTest.notification.body'),
    channel: 'critical',
    target: { name: 'SelfTest' },
  });
  return { outcome: 'notificationShown' };
};

/** Tries to download what is missing before it reports it. */
const checkCountries: Check = async (dispatch, getState) => {
  const countryCodes = selectPinnedCountryCodes(getState(), Date.now());
  if (countryCodes.length === 0) {
    return { outcome: 'noCountries' };
  }
  const isMissing = (countryCode: string): boolean =>
    !selectIsAvailableOffline(getState(), countryCode);
  if (countryCodes.some(isMissing)) {
    await dispatch(downloadPinnedCountries());
  }
  const missingCodes = countryCodes.filter(isMissing);
  return missingCodes.length > 0
    ? { outcome: 'countriesMissing', countryCodes: missingCodes }
    : { outcome: 'countriesDownloaded', countryCodes };
};

const CHECKS = {
  server: checkServer,
  position: checkPosition,
  notification: checkNotification,
  countries: checkCountries,
};

export type CheckName = keyof typeof CHECKS;
export const CHECK_NAMES = Object.keys(CHECKS) as CheckName[];

export function runSelfTestCheck(name: CheckName): Check {
  return CHECKS[name];
}
