import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { HeroScreen } from '../../components/common/HeroScreen';
import { Notice } from '../../components/common/Notice';
import { AdvicePanel } from '../../components/destinations/AdvicePanel';
import { AssessmentPanel } from '../../components/destinations/AssessmentPanel';
import { CountryLinks } from '../../components/destinations/CountryLinks';
import { DestinationHero } from '../../components/destinations/DestinationHero';
import { DestinationToolbar } from '../../components/destinations/DestinationToolbar';
import { EmergencyNumbers } from '../../components/destinations/EmergencyNumbers';
import { MarkdownText } from '../../components/destinations/MarkdownText';
import { SegmentedTabs } from '../../components/destinations/SegmentedTabs';
import { useCountryContent } from '../../hooks/useCountryContent';
import type { RootScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectCountrySummary } from '../../store/slices/countriesSlice';
import { spacing } from '../../theme/metrics';

export function DestinationDetailScreen({
  route,
}: RootScreenProps<'DestinationDetail'>): ReactElement {
  const { countryCode } = route.params;
  const { t } = useTranslation();
  const [selectedTab, setSelectedTab] = useState<'risk' | 'advice'>('risk');
  const emergencyNumbers = useAppSelector(
    state => selectCountrySummary(state, countryCode)?.emergencyNumbers,
  );
  const content = {
    risk: useCountryContent(countryCode, 'risk'),
    advice: useCountryContent(countryCode, 'advice'),
    places: useCountryContent(countryCode, 'places'),
    areas: useCountryContent(countryCode, 'areas'),
  };

  return (
    <HeroScreen
      toolbar={<DestinationToolbar countryCode={countryCode} />}
      hero={
        <DestinationHero
          countryCode={countryCode}
          visibleContent={content[selectedTab]}
        />
      }
      onRefresh={() =>
        Promise.all(Object.values(content).map(resource => resource.refresh()))
      }
    >
      {content.risk.data && (
        <View style={styles.summary}>
          <MarkdownText markdown={content.risk.data.summary} />
        </View>
      )}
      {emergencyNumbers?.length ? (
        <EmergencyNumbers numbers={emergencyNumbers} />
      ) : (
        <Notice
          icon="phone-alert-outline"
          message={t('destinations.numbers.none')}
        />
      )}
      <SegmentedTabs
        tabs={[
          { value: 'risk', label: t('destinations.assessment.title') },
          { value: 'advice', label: t('destinations.advice.title') },
        ]}
        selectedValue={selectedTab}
        onSelect={setSelectedTab}
      />
      {selectedTab === 'risk' ? (
        <AssessmentPanel content={content.risk} />
      ) : (
        <AdvicePanel content={content.advice} />
      )}
      <CountryLinks
        countryCode={countryCode}
        placeCount={content.places.data?.length}
      />
    </HeroScreen>
  );
}

const styles = StyleSheet.create({ summary: { padding: spacing.xs } });
