import { formatCoordinates } from '../../utils/coordinates';
import {
  buildDirectionsUrls,
  type DirectionsTarget,
} from '../../utils/directionsUrls';
import type { AppThunk } from '../types';
import { openHandOff } from './handOffThunks';

export function openDirections(
  target: DirectionsTarget,
): AppThunk<Promise<void>> {
  return (dispatch, _getState, { i18n, services }) =>
    dispatch(
      openHandOff(buildDirectionsUrls(services.links.getPlatform(), target), {
        title: i18n.t('places.noMapsApp.title'),
        message: i18n.t('places.noMapsApp.message'),
        text: [target.name, target.addressText, formatCoordinates(target)]
          .filter(Boolean)
          .join('\n'),
      }),
    );
}
