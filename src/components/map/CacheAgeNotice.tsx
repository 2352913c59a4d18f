import type { ReactElement } from 'react';
import { useCacheAgeText, type CacheState } from '../../hooks/useCacheAgeText';
import { Notice } from '../common/Notice';

interface CacheAgeNoticeProps {
  content: CacheState;
}

export function CacheAgeNotice({
  content,
}: CacheAgeNoticeProps): ReactElement | null {
  const text = useCacheAgeText(content);
  return text ? (
    <Notice icon="cloud-off-outline" tone="neutral" message={text} />
  ) : null;
}
