import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Position } from '../services/LocationService';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectPermission } from '../store/slices/deviceSlice';
import { locateDevice } from '../store/thunks/locateThunks';

export interface LocateAction {
  /** Names what `requestPosition` does under the current permission. */
  label: string;
  isBusy: boolean;
  requestPosition(): Promise<Position | null>;
}

const LABEL_KEYS = {
  granted: 'places.locate.retry',
  requestable: 'places.locate.allow',
  blocked: 'common.openSettings',
  unavailable: 'common.openSettings',
} as const;

export function useLocateAction(): LocateAction {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const permission = useAppSelector(state =>
    selectPermission(state, 'location'),
  );
  const [isBusy, setIsBusy] = useState(false);

  function requestPosition(): Promise<Position | null> {
    setIsBusy(true);
    return dispatch(locateDevice()).finally(() => setIsBusy(false));
  }

  return {
    label: t(LABEL_KEYS[permission ?? 'requestable']),
    isBusy,
    requestPosition,
  };
}
