import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../store/hooks';
import { selectClient } from '../../store/slices/sessionSlice';
import { spacing } from '../../theme/metrics';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';

const TOPICS = [
  { name: 'readers', icon: 'shield-account-outline' },
  { name: 'frequency', icon: 'map-marker-path' },
  { name: 'retention', icon: 'delete-clock-outline' },
] as const;

interface TrackingConsentSheetProps {
  onConfirm(): void;
  onClose(): void;
}

export function TrackingConsentSheet({
  onConfirm,
  onClose,
}: TrackingConsentSheetProps): ReactElement {
  const { t } = useTranslation();
  const company = useAppSelector(selectClient)?.name;
  return (
    <BottomSheet title={t('tracking.consent.title')} onClose={onClose}>
      <View style={styles.topics}>
        {TOPICS.map(({ name, icon }) => (
          <ListRow
            key={name}
            leading={<IconTile icon={icon} />}
            title={t(`tracking.consent.${name}.title`)}
            subtitle={t(`tracking.consent.${name}.detail`, { company })}
          />
        ))}
      </View>
      <View>
        <Button label={t('tracking.consent.confirm')} onPress={onConfirm} />
        <Button
          label={t('tracking.consent.decline')}
          variant="plain"
          onPress={onClose}
        />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ topics: { marginHorizontal: -spacing.lg } });
