import { isAllowedLink } from '../../utils/contentLinks';
import type { AppThunk } from '../types';
import { openHandOff } from './handOffThunks';

export function openContentLink(url: string): AppThunk<Promise<void>> {
  return (dispatch, _getState, { i18n }) =>
    dispatch(
      openHandOff(isAllowedLink(url) ? [url] : [], {
        title: i18n.t('destinations.linkFallback.title'),
        message: i18n.t('destinations.linkFallback.message'),
        text: url,
      }),
    );
}
