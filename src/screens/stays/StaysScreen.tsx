import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { StayList } from '../../components/stays/StayList';
import type { RootScreenProps } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectStays } from '../../store/selectors/staySelectors';
import { syncStays } from '../../store/thunks/stayThunks';

export function StaysScreen({
  navigation,
}: RootScreenProps<'Stays'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const stays = useAppSelector(selectStays);

  useEffect(() => {
    dispatch(syncStays());
  }, [dispatch]);

  return (
    <Screen
      title={t('stays.title')}
      isScrollable={false}
      footer={
        <Button
          label={t('stays.add')}
          icon="plus"
          onPress={() => navigation.navigate('StayForm')}
        />
      }
    >
      <StayList stays={stays} onRefresh={() => dispatch(syncStays())} />
    </Screen>
  );
}
