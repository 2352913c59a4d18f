import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type {
  ServiceActionType,
  ServiceCategory,
  ServiceItemRead,
} from '../../api/generatedApi';
import { spacing } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon, type IconName } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { Touchable } from '../common/Touchable';

const CATEGORY_ICONS: Record<ServiceCategory, IconName> = {
  medical: 'stethoscope',
  counselling: 'head-heart-outline',
  transport: 'car',
  travel: 'airplane',
  insurance: 'file-document-outline',
  legal: 'scale-balance',
  security: 'shield-account-outline',
  other: 'briefcase-outline',
};

const ACTION_ICONS: Record<ServiceActionType, IconName> = {
  call: 'phone',
  link: 'open-in-new',
  info: 'information-outline',
};

interface ServiceCardProps {
  item: ServiceItemRead;
  onPress(): void;
}

export function ServiceCard({ item, onPress }: ServiceCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable onPress={onPress}>
      <Card style={styles.card}>
        <IconTile icon={CATEGORY_ICONS[item.category]} />
        <View style={styles.text}>
          <AppText variant="headline">{item.title}</AppText>
          {item.description ? (
            <AppText color="textSecondary">{item.description}</AppText>
          ) : null}
          <View style={styles.action}>
            <Icon name={ACTION_ICONS[item.actionType]} size={18} color="link" />
            <AppText variant="bodyStrong" color="link">
              {t(`services.action.${item.actionType}`)}
            </AppText>
          </View>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
});
