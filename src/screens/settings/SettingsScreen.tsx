import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { RowGroup } from '../../components/common/RowGroup';
import { Screen } from '../../components/common/Screen';
import { SectionTitle } from '../../components/common/SectionTitle';
import { LocationDataRows } from '../../components/settings/LocationDataRows';
import { PreferenceRows } from '../../components/settings/PreferenceRows';
import { ProfileRow } from '../../components/settings/ProfileRow';
import { ReachabilityRows } from '../../components/settings/ReachabilityRows';
import { UnregisterDialog } from '../../components/settings/UnregisterDialog';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <Screen title={t('settings.title')}>
      <RowGroup>
        <ProfileRow />
      </RowGroup>
      <SectionTitle title={t('settings.section.reachability')} />
      <ReachabilityRows />
      <SectionTitle title={t('settings.section.data')} />
      <LocationDataRows />
      <SectionTitle title={t('settings.section.app')} />
      <PreferenceRows />
      <Button
        label={t('settings.unregister.action')}
        icon="logout"
        variant="dangerOutline"
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <UnregisterDialog onClose={() => setIsDialogOpen(false)} />
      )}
    </Screen>
  );
}
