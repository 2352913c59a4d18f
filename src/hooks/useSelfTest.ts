import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectPinnedCountryCodes } from '../store/selectors/countrySelectors';
import { selectPermission } from '../store/slices/deviceSlice';
import {
  CHECK_NAMES,
  runSelfTestCheck,
  selectPositionSettingFailure,
  type CheckName,
  type CheckResult,
} from '../store/thunks/selfTestThunks';
import type { RootState } from '../store/types';

/** A check has no result while it runs. */
export type CheckResults = Partial<Record<CheckName, CheckResult>>;

interface SelfTest {
  hasStarted: boolean;
  results: CheckResults;
  startTest(): void;
  resetTest(): void;
  runCheck(name: CheckName): void;
}

function selectIsCauseFixed(state: RootState, result?: CheckResult): boolean {
  switch (result?.outcome) {
    case 'positionServicesOff':
    case 'positionDenied':
    case 'positionApproximate':
      return selectPositionSettingFailure(state) !== result.outcome;
    case 'notificationDenied':
      return selectPermission(state, 'notifications') === 'granted';
    case 'noCountries':
      return selectPinnedCountryCodes(state, Date.now()).length > 0;
    default:
      return false;
  }
}

/** Runs the checks, and repeats a failed one as soon as the traveller has fixed its cause. */
export function useSelfTest(): SelfTest {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const [hasStarted, setHasStarted] = useState(false);
  const [results, setResults] = useState<CheckResults>({});
  const fixedCheckName = useAppSelector(state =>
    CHECK_NAMES.find(name => selectIsCauseFixed(state, results[name])),
  );

  const runCheck = useCallback(
    async (name: CheckName) => {
      setResults(current => ({ ...current, [name]: undefined }));
      const result = await dispatch(runSelfTestCheck(name));
      setResults(current => ({ ...current, [name]: result }));
    },
    [dispatch],
  );

  useEffect(() => {
    if (fixedCheckName && isFocused) {
      runCheck(fixedCheckName);
    }
  }, [fixedCheckName, isFocused, runCheck]);

  function startTest(): void {
    setHasStarted(true);
    CHECK_NAMES.forEach(runCheck);
  }

  function resetTest(): void {
    setHasStarted(false);
    setResults({});
  }

  return { hasStarted, results, startTest, resetTest, runCheck };
}
