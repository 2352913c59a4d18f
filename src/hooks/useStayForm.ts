import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import type { RootRoutes } from '../navigation/routes';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectStay } from '../store/selectors/staySelectors';
import {
  deleteStay,
  discardStayWrites,
  saveStay,
} from '../store/thunks/stayThunks';
import type { AppThunk } from '../store/types';
import {
  buildStayWrite,
  createStaySchema,
  type StayFormValues,
} from '../utils/stayForm';
import type { LocalStay } from '../utils/stays';

interface StayForm {
  /** The edited stay as it was when the form opened. Undefined for a new stay. */
  stay: LocalStay | undefined;
  control: Control<StayFormValues>;
  /** True once the stay is saved or deleted and the form is closing. */
  isFinished: boolean;
  submitForm(): void;
  confirmDeletion(): void;
  discardRejectedWrite(): void;
}

export function useStayForm(params: RootRoutes['StayForm']): StayForm {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [stay] = useState(
    useAppSelector(state => selectStay(state, params?.stayId)),
  );
  // One id per form, so that a double tap on Save creates one stay.
  const [stayId] = useState(() => stay?.id ?? createUuid());
  const [isFinished, setIsFinished] = useState(false);
  const { control, handleSubmit } = useForm<StayFormValues>({
    resolver: yupResolver(createStaySchema(t)),
    defaultValues: {
      countryCode: stay?.countryCode ?? params?.countryCode ?? '',
      city: stay?.city ?? '',
      accommodation: stay?.accommodation ?? '',
      startDate: stay?.startDate ?? '',
      endDate: stay?.endDate ?? '',
    },
    mode: 'onTouched',
  });

  // Runs after the render that disables the unsaved-changes guard.
  useEffect(() => {
    if (isFinished) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);

  function dispatchAndClose(thunk: AppThunk): void {
    dispatch(thunk);
    setIsFinished(true);
  }

  return {
    stay,
    control,
    isFinished,
    submitForm: handleSubmit(values =>
      dispatchAndClose(saveStay(stayId, buildStayWrite(values, stay))),
    ),
    confirmDeletion: () => dispatchAndClose(deleteStay(stayId)),
    discardRejectedWrite: () => dispatchAndClose(discardStayWrites(stayId)),
  };
}
