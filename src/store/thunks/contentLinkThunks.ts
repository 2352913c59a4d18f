import { isAllowedLink } from '../../utils/contentLinks';
import type { AppThunk } from '../types';
import { openLink } from './handOffThunks';

export function openContentLink(url: string): AppThunk<Promise<void>> {
  return openLink(url, { isAllowed: isAllowedLink(url) });
}
