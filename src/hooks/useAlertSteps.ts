import { useTranslation } from 'react-i18next';
import type { Step } from '../components/common/StepList';
import { buildAlertSteps } from '../components/emergency/alertSteps';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import {
  selectLastSharedAt,
  selectTrackingReason,
} from '../store/selectors/trackingSelectors';
import {
  selectIsSliceUnsaved,
  selectPermission,
} from '../store/slices/deviceSlice';
import { requestPermissionOrOpenSettings } from '../store/thunks/permissionThunks';
import type { LocalAlert } from '../utils/localAlert';
import { useFormatters } from './useFormatters';

export function useAlertSteps(alert: LocalAlert, now: number): Step[] {
  const dispatch = useAppDispatch();
  const locationPermission = useAppSelector(state =>
    selectPermission(state, 'location'),
  );
  return buildAlertSteps({
    alert,
    now,
    isSaved: !useAppSelector(state => selectIsSliceUnsaved(state, 'alerts')),
    isLocationDenied:
      locationPermission !== undefined && locationPermission !== 'granted',
    lastSharedAt: useAppSelector(selectLastSharedAt),
    trackingReason: useAppSelector(selectTrackingReason),
    onAllowLocation: () =>
      dispatch(requestPermissionOrOpenSettings('location')),
    t: useTranslation().t,
    formatters: useFormatters(),
  });
}
