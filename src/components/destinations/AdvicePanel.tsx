import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AdviceRead } from '../../api/generatedApi';
import type { CountryContentResult } from '../../hooks/useCountryContent';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppDispatch } from '../../store/hooks';
import { openContentLink } from '../../store/thunks/contentLinkThunks';
import { AppText } from '../common/AppText';
import { EmptyState } from '../common/EmptyState';
import { Icon } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { RowGroup } from '../common/RowGroup';
import { ContentPlaceholder } from './ContentPlaceholder';

interface ExternalLinkRowProps {
  title: string;
  url: string;
}

function ExternalLinkRow({ title, url }: ExternalLinkRowProps): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <ListRow
      title={title}
      trailing={<Icon name="open-in-new" size={18} color="link" />}
      onPress={() => dispatch(openContentLink(url))}
    />
  );
}

interface AdvicePanelProps {
  content: CountryContentResult<AdviceRead | null>;
}

export function AdvicePanel({ content }: AdvicePanelProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const advice = content.data;
  if (advice === undefined) {
    return <ContentPlaceholder content={content} />;
  }
  if (advice === null) {
    return (
      <EmptyState
        icon="bank-outline"
        tone="neutral"
        title={t('destinations.advice.emptyTitle')}
        message={t('destinations.advice.emptyMessage')}
      />
    );
  }
  return (
    <>
      {advice.warnings.length > 0 && (
        <Notice
          icon="alert"
          tone="warning"
          title={t('destinations.advice.warningTitle')}
          message={advice.warnings.join('\n')}
        />
      )}
      <RowGroup>
        <ListRow
          leading={<IconTile icon="bank" />}
          title={advice.publisher ?? t('destinations.advice.title')}
          subtitle={t('destinations.advice.updated', {
            date: formatDate(advice.publicUpdatedAt),
          })}
        />
        {advice.latestChange ? (
          <ListRow
            title={t('destinations.advice.latestChange')}
            subtitle={advice.latestChange}
          />
        ) : null}
      </RowGroup>
      {advice.parts.length === 0 && (
        <Notice
          icon="information-outline"
          message={t('destinations.advice.noParts')}
        />
      )}
      <RowGroup>
        {advice.parts.map((part, partIndex) => (
          <ListRow
            key={partIndex}
            title={part.title}
            onPress={() =>
              navigation.navigate('AdvicePart', {
                countryCode: advice.countryCode,
                partIndex,
              })
            }
          />
        ))}
        {advice.mapUrl ? (
          <ExternalLinkRow
            title={t('destinations.advice.map')}
            url={advice.mapUrl}
          />
        ) : null}
        {advice.sourceUrl ? (
          <ExternalLinkRow
            title={t('destinations.advice.website')}
            url={advice.sourceUrl}
          />
        ) : null}
      </RowGroup>
      {advice.attribution ? (
        <AppText variant="caption" color="textSecondary" align="center">
          {advice.attribution}
        </AppText>
      ) : null}
    </>
  );
}
