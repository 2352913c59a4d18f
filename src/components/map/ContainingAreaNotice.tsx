import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCountryContent } from '../../hooks/useCountryContent';
import { useServerTime } from '../../hooks/useServerTime';
import { findAreasAtPoint } from '../../utils/areaGeometry';
import { formatRiskLevel } from '../../utils/areaWarningText';
import type { Coordinates } from '../../utils/coordinates';
import { Notice } from '../common/Notice';

interface ContainingAreaNoticeProps {
  point: Coordinates & { countryCode: string };
}

/** Names the highest-level security area that contains `point`, if there is one. */
export function ContainingAreaNotice({
  point,
}: ContainingAreaNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const now = useServerTime();
  const areas = useCountryContent(point.countryCode, 'areas').data ?? [];
  const [area] = findAreasAtPoint(point, areas, now);
  if (!area) {
    return null;
  }
  return (
    <Notice
      icon="shield-alert"
      tone="warning"
      title={t('places.sheet.inArea')}
      message={`${area.label} · ${formatRiskLevel(t, area.level)}`}
    />
  );
}
