import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../store/hooks';
import { callHotline } from '../../store/thunks/handOffThunks';
import { Button, type ButtonProps } from '../common/Button';

export function CallHotlineButton({
  variant,
}: Pick<ButtonProps, 'variant'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Button
      label={t('common.callHotline')}
      icon="phone"
      variant={variant}
      onPress={() => dispatch(callHotline())}
    />
  );
}
