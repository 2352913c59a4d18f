import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../common/AppText';
import type { IconName } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';

interface PermissionRowProps {
  icon: IconName;
  title: string;
  subtitle: string;
  hasProblem: boolean;
  onPress(): void;
}

export function PermissionRow({
  icon,
  hasProblem,
  ...rowProps
}: PermissionRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      {...rowProps}
      leading={<IconTile icon={icon} tone={hasProblem ? 'warning' : 'info'} />}
      trailing={
        <AppText
          variant="bodyStrong"
          color={hasProblem ? 'link' : 'successText'}
        >
          {t(hasProblem ? 'settings.change' : 'settings.on')}
        </AppText>
      }
    />
  );
}
