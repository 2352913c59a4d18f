import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RiskRead } from '../../api/generatedApi';
import type { CountryContentResult } from '../../hooks/useCountryContent';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppDispatch } from '../../store/hooks';
import { callHotline } from '../../store/thunks/handOffThunks';
import { AppText } from '../common/AppText';
import { EmptyState } from '../common/EmptyState';
import { RowGroup } from '../common/RowGroup';
import { AssessmentSection } from './AssessmentSection';
import { ContentPlaceholder } from './ContentPlaceholder';

interface AssessmentPanelProps {
  content: CountryContentResult<RiskRead | null>;
}

export function AssessmentPanel({
  content,
}: AssessmentPanelProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const dispatch = useAppDispatch();
  const risk = content.data;
  if (risk === undefined) {
    return <ContentPlaceholder content={content} />;
  }
  if (risk === null) {
    return (
      <EmptyState
        icon="shield-off-outline"
        tone="neutral"
        title={t('destinations.assessment.emptyTitle')}
        message={t('destinations.assessment.emptyMessage')}
        action={{
          label: t('common.callHotline'),
          icon: 'phone',
          onPress: () => dispatch(callHotline()),
        }}
      />
    );
  }
  return (
    <>
      <RowGroup>
        {risk.sections.map((section, index) => (
          <AssessmentSection
            key={index}
            section={section}
            isInitiallyExpanded={index === 0}
          />
        ))}
      </RowGroup>
      <AppText variant="caption" color="textSecondary" align="center">
        {t('destinations.assessment.source', {
          date: formatDate(risk.updatedAt),
        })}
      </AppText>
    </>
  );
}
