import {useTranslation} from 'react-i18next';
import {QueryList} from '../../components/QueryList';
import {Screen} from '../../components/Screen';
import {usePagedQueryState} from '../../hooks/usePagedQueryState';
import {useGetBlocksInfiniteQuery} from '../../store/chatApi';
import {BlockedUserRow} from './BlockedUserRow';

// The key stops FlashList from recycling one row's action state for another user.
const renderRow = ({item}) => <BlockedUserRow key={item.id} block={item} />;

export function BlockedUsersScreen() {
  const {t} = useTranslation();
  const query = usePagedQueryState(useGetBlocksInfiniteQuery());

  return (
    <Screen title={t('settings.blocks.title')}>
      <QueryList
        query={query}
        renderItem={renderRow}
        emptyState={{
          icon: 'account-check-outline',
          title: t('settings.blocks.emptyTitle'),
          message: t('settings.blocks.emptyMessage'),
        }}
      />
    </Screen>
  );
}
