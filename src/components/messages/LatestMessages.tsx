import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenConversation } from '../../hooks/useOpenConversation';
import { useAppSelector } from '../../store/hooks';
import { selectThreads } from '../../store/selectors/messageSelectors';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { SectionTitle } from '../common/SectionTitle';
import { ThreadRow } from './ThreadRow';

const THREAD_COUNT = 3;

/** Home's section with the newest message of each of the latest threads. */
export function LatestMessages(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openConversation = useOpenConversation();
  const threads = useAppSelector(selectThreads).slice(0, THREAD_COUNT);
  return (
    <>
      <SectionTitle
        isProminent
        title={t('messages.latest')}
        action={{
          label: t('messages.seeAll'),
          accessibilityLabel: t('messages.seeAllLabel'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Messages' }),
        }}
      />
      <RowGroup>
        {threads.map(thread => (
          <ThreadRow key={thread.id} thread={thread} />
        ))}
        {threads.length === 0 && (
          <ListRow
            title={t('messages.compose')}
            subtitle={t('messages.empty.message')}
            leading={<IconTile icon="message-text-outline" />}
            onPress={openConversation}
          />
        )}
      </RowGroup>
    </>
  );
}
