import { yupResolver } from '@hookform/resolvers/yup';
import { useMemo, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../store/hooks';
import {
  selectIsProfileIncomplete,
  selectProfile,
} from '../store/selectors/profileSelectors';
import { selectProfileDraft } from '../store/slices/registrationSlice';
import { getProfileValues, type ProfileValues } from '../utils/profile';
import {
  createProfileSchema,
  formatProfileNumbers,
} from '../utils/profileSchema';

/** The profile form, filled with the unfinished draft or else the saved profile. */
export function useProfileForm(): UseFormReturn<ProfileValues> {
  const { t } = useTranslation();
  const profile = useAppSelector(selectProfile);
  const draft = useAppSelector(state =>
    selectIsProfileIncomplete(state) ? selectProfileDraft(state) : null,
  );
  const [defaultValues] = useState(
    () =>
      draft ?? formatProfileNumbers(getProfileValues(profile), 'INTERNATIONAL'),
  );
  const resolver = useMemo(() => yupResolver(createProfileSchema(t)), [t]);
  return useForm({ defaultValues, resolver });
}
