import { useTranslation } from 'react-i18next';
import type { Step } from '../components/common/StepList';
import { buildAlertSteps } from '../components/emergency/alertSteps';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import {
  selectLastSharedAt,
  selectLocationProblem,
  selectTrackingReason,
} from '../store/selectors/trackingSelectors';
import { selectIsSliceUnsaved } from '../store/slices/deviceSlice';
import { resolveLocationProblem } from '../store/thunks/positionThunks';
import type { LocalAlert } from '../utils/localAlert';
import { useFormatters } from './useFormatters';

export function useAlertSteps(
  alert: LocalAlert,
  now: number,
  isConnectionLost: boolean,
): Step[] {
  const dispatch = useAppDispatch();
  const locationProblem = useAppSelector(selectLocationProblem);
  return buildAlertSteps({
    alert,
    now,
    isSaved: !useAppSelector(state => selectIsSliceUnsaved(state, 'alerts')),
    isConnectionLost,
    locationProblem,
    lastSharedAt: useAppSelector(selectLastSharedAt),
    trackingReason: useAppSelector(selectTrackingReason),
    onResolveLocationProblem: () =>
      dispatch(resolveLocationProblem(locationProblem)),
    t: useTranslation().t,
    formatters: useFormatters(),
  });
}
