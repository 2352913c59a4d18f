import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { Screen } from '../../components/common/Screen';
import { SectionTitle } from '../../components/common/SectionTitle';
import { InternalLinkContext } from '../../components/destinations/MarkdownLink';
import { MarkdownText } from '../../components/destinations/MarkdownText';
import { useFormatters } from '../../hooks/useFormatters';
import type { RootScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectContentEntry } from '../../store/selectors/contentSelectors';
import { findLinkedPartIndex } from '../../utils/contentLinks';

/** One part of the advice that Destination Detail has loaded. */
export function AdvicePartScreen({
  route,
  navigation,
}: RootScreenProps<'AdvicePart'>): ReactElement {
  const { countryCode, partIndex } = route.params;
  const { t } = useTranslation();
  const { formatCountryName, formatDate } = useFormatters();
  const advice = useAppSelector(
    state => selectContentEntry(state, countryCode, 'advice')?.copy?.data,
  );
  const part = advice?.parts[partIndex];
  const nextPart = advice?.parts[partIndex + 1];

  /** Cross-references stay in the app, where they work without a connection. */
  function openLinkedPart(url: string): boolean {
    const linkedIndex = advice ? findLinkedPartIndex(advice, url) : -1;
    if (linkedIndex === -1 || linkedIndex === partIndex) {
      return false;
    }
    navigation.push('AdvicePart', { countryCode, partIndex: linkedIndex });
    return true;
  }

  if (!advice || !part) {
    return (
      <Screen title={t('destinations.advice.title')}>
        <EmptyState
          icon="bank-outline"
          tone="neutral"
          title={t('destinations.advice.removedTitle')}
          message={t('destinations.advice.removedMessage')}
        />
      </Screen>
    );
  }
  return (
    <Screen title={part.title}>
      <SectionTitle
        title={`${formatCountryName(countryCode)} · ${t('destinations.advice.updated', { date: formatDate(advice.publicUpdatedAt) })}`}
      />
      <Card>
        <InternalLinkContext value={openLinkedPart}>
          <MarkdownText markdown={part.body} />
        </InternalLinkContext>
      </Card>
      {nextPart && (
        <RowGroup>
          <ListRow
            title={t('destinations.advice.next', { title: nextPart.title })}
            onPress={() =>
              navigation.replace('AdvicePart', {
                countryCode,
                partIndex: partIndex + 1,
              })
            }
          />
        </RowGroup>
      )}
      <AppText variant="caption" color="textSecondary" align="center">
        {[advice.publisher, advice.attribution].filter(Boolean).join('\n')}
      </AppText>
    </Screen>
  );
}
