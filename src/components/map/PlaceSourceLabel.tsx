import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PlaceSource } from '../../api/generatedApi';
import { spacing } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

interface PlaceSourceLabelProps {
  source: PlaceSource;
}

export function PlaceSourceLabel({
  source,
}: PlaceSourceLabelProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Icon name="check-decagram" size={16} color="successText" />
      <AppText variant="captionStrong" color="successText" style={styles.text}>
        {t(`places.source.${source}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
