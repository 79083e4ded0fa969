import {useTranslation} from 'react-i18next';
import {QueryList} from '../../components/QueryList';
import {Screen} from '../../components/Screen';
import {ConversationRow} from './ConversationRow';
import {useConversations} from './useConversations';

const renderRow = ({item}) => <ConversationRow conversation={item} />;

export function ChatListScreen({navigation}) {
  const {t} = useTranslation();
  const query = useConversations();

  return (
    <Screen title={t('common.menu.chat')}>
      <QueryList
        query={query}
        offlineTitle={t('chat.offline')}
        renderItem={renderRow}
        emptyState={{
          icon: 'chat-outline',
          title: t('chat.list.emptyTitle'),
          message: t('chat.list.emptyMessage'),
          actionLabel: t('chat.list.emptyAction'),
          onAction: () => navigation.navigate('AroundMe'),
        }}
      />
    </Screen>
  );
}
