import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {QueryList} from '../../../components/QueryList';
import {Screen} from '../../../components/Screen';
import {usePagedQueryState} from '../../../hooks/usePagedQueryState';
import {useGetFlagGroupsInfiniteQuery} from '../../../store/adminApi';
import {removeDuplicates} from '../../../utils/removeDuplicates';
import {FlagGroupCard} from './FlagGroupCard';
import {ModerationSheet} from './ModerationSheet';

export function ModerationQueueScreen() {
  const {t} = useTranslation();
  const query = usePagedQueryState(useGetFlagGroupsInfiniteQuery());
  const [selectedGroup, setSelectedGroup] = useState(null);

  return (
    <Screen title={t('admin.moderation.title')}>
      <QueryList
        query={query}
        items={removeDuplicates(query.data ?? [], group => group.id)}
        skeletonShape="panels"
        getItemType={group => group.target.targetType}
        renderItem={({item}) => (
          <FlagGroupCard
            group={item}
            onTakeAction={() => setSelectedGroup(item)}
          />
        )}
        emptyState={{
          icon: 'shield-check-outline',
          title: t('admin.moderation.emptyTitle'),
          message: t('admin.moderation.emptyHelp'),
        }}
      />
      {selectedGroup && (
        <ModerationSheet
          target={selectedGroup.target}
          reportStatus={selectedGroup.report?.status}
          defaultReason={selectedGroup.reasonCounts[0].reason}
          onDismiss={() => setSelectedGroup(null)}
        />
      )}
    </Screen>
  );
}
