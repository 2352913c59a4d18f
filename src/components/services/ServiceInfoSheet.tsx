import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ServiceItemRead } from '../../api/generatedApi';
import { useAppDispatch } from '../../store/hooks';
import { copyText } from '../../store/thunks/handOffThunks';
import { AppText } from '../common/AppText';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';

interface ServiceInfoSheetProps {
  item: ServiceItemRead;
  onClose(): void;
}

export function ServiceInfoSheet({
  item,
  onClose,
}: ServiceInfoSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const text = item.actionValue || item.description;
  return (
    <BottomSheet title={item.title} onClose={onClose}>
      <AppText selectable>{text}</AppText>
      <Button
        label={t('common.copy')}
        icon="content-copy"
        variant="secondary"
        onPress={() => {
          dispatch(copyText(text));
          onClose();
        }}
      />
    </BottomSheet>
  );
}
