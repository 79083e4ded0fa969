import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {QueryList} from '../../../components/QueryList';
import {Screen} from '../../../components/Screen';
import {Tabs} from '../../../components/Tabs';
import {usePagedQueryState} from '../../../hooks/usePagedQueryState';
import {useGetOrganisationsInfiniteQuery} from '../../../store/adminApi';
import {OrganisationCard} from './OrganisationCard';

const STATUSES = ['pending', 'verified', 'rejected', 'revoked'];

export function OrganisationListScreen({navigation}) {
  const {t} = useTranslation();
  const [status, setStatus] = useState('pending');
  const query = usePagedQueryState(useGetOrganisationsInfiniteQuery(status));

  return (
    <Screen title={t('admin.organisations.title')}>
      <Tabs
        options={STATUSES.map(value => ({
          value,
          label: t(`admin.organisations.tabs.${value}`),
        }))}
        value={status}
        onChange={setStatus}
      />
      <QueryList
        key={status}
        query={query}
        skeletonShape={status === 'pending' ? 'panels' : 'rows'}
        renderItem={({item}) => (
          <OrganisationCard
            organisation={item}
            onPress={() =>
              navigation.navigate('AdminOrganisation', {orgId: item.id})
            }
          />
        )}
        emptyState={{
          icon: 'domain',
          title:
            status === 'pending'
              ? t('admin.organisations.noApplications')
              : t('admin.organisations.emptyTitle'),
          message: t('admin.organisations.emptyHelp'),
        }}
      />
    </Screen>
  );
}
