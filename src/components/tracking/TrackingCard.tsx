import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTrackingSummary } from '../../hooks/useTrackingSummary';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  selectLocationProblem,
  selectTrackingReason,
} from '../../store/selectors/trackingSelectors';
import { resolveLocationProblem } from '../../store/thunks/positionThunks';
import {
  enableTracking,
  setTrackingOptIn,
} from '../../store/thunks/trackingThunks';
import { spacing } from '../../theme/metrics';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { Toggle } from '../common/Toggle';
import { TrackingConsentSheet } from './TrackingConsentSheet';

export function TrackingCard(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const summary = useTrackingSummary();
  const reason = useAppSelector(selectTrackingReason);
  const problem = useAppSelector(selectLocationProblem);
  const hasEverOptedIn = useAppSelector(state => state.tracking.hasEverOptedIn);
  const [isConsentOpen, setIsConsentOpen] = useState(false);

  function handleToggle(isOn: boolean): void {
    if (!isOn) {
      dispatch(setTrackingOptIn(false));
    } else if (hasEverOptedIn) {
      dispatch(enableTracking());
    } else {
      setIsConsentOpen(true);
    }
  }

  function confirmConsent(): void {
    setIsConsentOpen(false);
    dispatch(enableTracking());
  }

  return (
    <Card style={styles.card}>
      <ListRow
        leading={<IconTile icon="map-marker-radius" />}
        title={t('tracking.title')}
        subtitle={summary}
        trailing={
          <Toggle
            label={t('tracking.title')}
            isOn={reason !== null}
            isDisabled={reason === 'emergency'}
            onChange={handleToggle}
          />
        }
      />
      {reason && problem && (
        <View style={styles.notice}>
          <Notice
            icon="map-marker-alert-outline"
            tone="warning"
            message={t(`tracking.problem.${problem}.message`)}
            action={{
              label: t(`tracking.problem.${problem}.action`),
              onPress: () => dispatch(resolveLocationProblem(problem)),
            }}
          />
        </View>
      )}
      {isConsentOpen && (
        <TrackingConsentSheet
          onConfirm={confirmConsent}
          onClose={() => setIsConsentOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  notice: { padding: spacing.sm, paddingTop: 0 },
});
