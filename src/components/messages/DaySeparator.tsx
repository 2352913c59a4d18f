import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme/metrics';
import { AppText } from '../common/AppText';

interface DaySeparatorProps {
  time: string;
}

export function DaySeparator({ time }: DaySeparatorProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDatePattern } = useFormatters();
  const dayCount = differenceInCalendarDays(useCurrentTime(), time);
  const recentDayNames = [t('common.today'), t('common.yesterday')];
  return (
    <AppText
      role="heading"
      variant="caption"
      color="textSecondary"
      align="center"
      style={styles.label}
    >
      {recentDayNames[dayCount] ??
        `${formatDatePattern(time, 'EEEE')}, ${formatDate(time)}`}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { paddingTop: spacing.xs, paddingBottom: spacing.md },
});
