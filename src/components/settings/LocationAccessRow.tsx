import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LocationAccessRead } from '../../api/generatedApi';
import { useFormatters } from '../../hooks/useFormatters';
import { formatTimeRange } from '../../utils/timeRange';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';

const READER_ICONS = {
  officer: 'shield-account-outline',
  operator: 'headset',
  webhook: 'server-network',
} as const;

interface LocationAccessRowProps {
  access: LocationAccessRead;
}

export function LocationAccessRow({
  access: { staff, context, firstReadAt, lastReadAt, readCount },
}: LocationAccessRowProps): ReactElement {
  const { t } = useTranslation();
  const time = formatTimeRange(useFormatters(), firstReadAt, lastReadAt);
  const role = staff?.role ?? 'webhook';
  const roleName = t(`settings.accessLog.role.${role}`);
  const lines = [
    t(`settings.accessLog.context.${context}`),
    t('settings.accessLog.reads', { time, count: readCount }),
  ];
  return (
    <ListRow
      leading={
        <IconTile icon={READER_ICONS[role]} tone={staff ? 'info' : 'neutral'} />
      }
      title={staff ? `${staff.name} · ${roleName}` : roleName}
      subtitle={lines.join('\n')}
    />
  );
}
