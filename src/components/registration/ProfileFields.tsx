import type { ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import type { ProfileValues } from '../../utils/profile';
import { formatProfileNumbers } from '../../utils/profileSchema';
import { AppText } from '../common/AppText';
import { FormTextField } from '../common/FormTextField';
import { CountryPickerField } from '../destinations/CountryPickerField';

const MAX_NAME_LENGTH = 200;

interface ProfileFieldsProps {
  form: UseFormReturn<ProfileValues>;
}

export function ProfileFields({ form }: ProfileFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { control, getValues, setFocus, setValue } = form;
  const homeCountry = useController({
    control,
    name: 'homeCountry',
    rules: {
      deps: form.formState.isSubmitted
        ? ['mobile', 'emergencyContactPhone']
        : undefined,
    },
  });

  /** Shows the country code that a national number was given. */
  function formatNumberField(name: 'mobile' | 'emergencyContactPhone'): void {
    const formattedValues = formatProfileNumbers(getValues(), 'INTERNATIONAL');
    setValue(name, formattedValues[name], { shouldDirty: true });
  }

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('registration.profile.name')}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        maxLength={MAX_NAME_LENGTH}
      />
      <CountryPickerField
        label={t('registration.profile.homeCountry')}
        value={homeCountry.field.value}
        error={homeCountry.fieldState.error?.message}
        onChange={homeCountry.field.onChange}
      />
      <FormTextField
        control={control}
        name="mobile"
        label={t('registration.profile.mobile')}
        hint={t('registration.profile.mobileHint')}
        inputMode="tel"
        autoComplete="tel"
        onBlur={() => formatNumberField('mobile')}
      />
      <View style={styles.section}>
        <AppText role="heading" variant="headline">
          {t('registration.profile.contactTitle')}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t('registration.profile.contactHint')}
        </AppText>
      </View>
      <FormTextField
        control={control}
        name="emergencyContactName"
        label={t('registration.profile.contactName')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('emergencyContactPhone')}
      />
      <FormTextField
        control={control}
        name="emergencyContactPhone"
        label={t('registration.profile.contactPhone')}
        inputMode="tel"
        autoComplete="off"
        onBlur={() => formatNumberField('emergencyContactPhone')}
      />
    </>
  );
}

const styles = StyleSheet.create({ section: { paddingTop: spacing.sm } });
