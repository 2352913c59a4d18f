import { useRef, useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ScrollView } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { ConfirmDialog } from '../../components/common/ConfirmDialog';
import { FormTextField } from '../../components/common/FormTextField';
import { IconButton } from '../../components/common/IconButton';
import { Screen } from '../../components/common/Screen';
import { CountryPickerField } from '../../components/destinations/CountryPickerField';
import { CityField } from '../../components/stays/CityField';
import { CountryRiskRow } from '../../components/stays/CountryRiskRow';
import { StayDateFields } from '../../components/stays/StayDateFields';
import { StayDiscardGuard } from '../../components/stays/StayDiscardGuard';
import { StayRejectionNotice } from '../../components/stays/StayRejectionNotice';
import { useStayForm } from '../../hooks/useStayForm';
import { useStayFormatters } from '../../hooks/useStayFormatters';
import type { RootScreenProps } from '../../navigation/routes';
import { MAX_STAY_TEXT_LENGTH } from '../../utils/stayForm';
import { isStayRejected } from '../../utils/stays';

export function StayFormScreen({
  route,
}: RootScreenProps<'StayForm'>): ReactElement {
  const { t } = useTranslation();
  const { formatStayTitle, formatDateRange } = useStayFormatters();
  const { stay, control, ...form } = useStayForm(route.params);
  const country = useController({ control, name: 'countryCode' });
  const countryCode = country.field.value;
  const scrollRef = useRef<ScrollView>(null);
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);

  function confirmDeletion(): void {
    setIsDeleteDialogOpen(false);
    form.confirmDeletion();
  }

  return (
    <Screen
      title={t(stay ? 'stays.form.editTitle' : 'stays.form.addTitle')}
      scrollRef={scrollRef}
      headerAction={
        stay && (
          <IconButton
            icon="trash-can-outline"
            label={t('stays.deletion.action')}
            color="dangerText"
            onPress={() => setIsDeleteDialogOpen(true)}
          />
        )
      }
      footer={<Button label={t('stays.form.save')} onPress={form.submitForm} />}
    >
      {stay && isStayRejected(stay) && (
        <StayRejectionNotice
          stay={stay}
          onDiscard={form.discardRejectedWrite}
        />
      )}
      <CountryPickerField
        label={t('stays.form.country')}
        value={countryCode}
        error={country.fieldState.error?.message}
        onChange={country.field.onChange}
      />
      <CityField control={control} countryCode={countryCode} />
      <StayDateFields
        control={control}
        onScrollRequest={y =>
          scrollRef.current?.scrollTo({ y, animated: false })
        }
      />
      <FormTextField
        control={control}
        name="accommodation"
        label={t('stays.form.accommodation')}
        placeholder={t('stays.form.accommodationPlaceholder')}
        hint={t('stays.form.accommodationHint')}
        maxLength={MAX_STAY_TEXT_LENGTH}
        autoCapitalize="words"
        autoComplete="off"
        enterKeyHint="done"
      />
      {countryCode !== '' && <CountryRiskRow countryCode={countryCode} />}
      <AppText
        variant="caption"
        color="textSecondary"
        align="center"
        style={styles.credit}
      >
        {t('stays.form.cityCredit')}
      </AppText>
      <StayDiscardGuard control={control} isFinished={form.isFinished} />
      {stay && isDeleteDialogOpen && (
        <ConfirmDialog
          icon="trash-can-outline"
          tone="danger"
          title={t('stays.deletion.title')}
          message={`${formatStayTitle(stay)}\n${formatDateRange(stay)}`}
          confirmLabel={t('common.delete')}
          onConfirm={confirmDeletion}
          onClose={() => setIsDeleteDialogOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ credit: { marginTop: 'auto' } });
