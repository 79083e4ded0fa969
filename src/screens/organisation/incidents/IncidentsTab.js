import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {IncidentCard} from '../../../components/IncidentCard';
import {QueryList} from '../../../components/QueryList';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {useFormatters} from '../../../hooks/useFormatters';
import {usePagedQueryState} from '../../../hooks/usePagedQueryState';
import {useGetOrganisationIncidentsInfiniteQuery} from '../../../store/organisationIncidentsApi';
import {spacing} from '../../../theme';
import {joinDetails} from '../../../utils/joinDetails';
import {useDistanceCaption} from '../useDistanceCaption';

const ROUTE_NAMES_BY_STATUS = {open: 'IncidentForm', closed: 'IncidentDetail'};

export function IncidentsTab({organisation: {id: orgId}}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatRelativeTime} = useFormatters();
  const getDistanceCaption = useDistanceCaption();
  const [status, setStatus] = useState('open');
  const query = usePagedQueryState(
    useGetOrganisationIncidentsInfiniteQuery({orgId, status}),
    {cacheKey: `organisationIncidents/${orgId}/${status}`},
  );

  const getTimeText = ({createdAt, closedAt}) =>
    closedAt
      ? t('map.incidents.closedAt', {time: formatRelativeTime(closedAt)})
      : formatRelativeTime(createdAt);

  return (
    <>
      <SegmentedControl
        label={t('organisation.tabs.incidents')}
        options={Object.keys(ROUTE_NAMES_BY_STATUS).map(value => ({
          value,
          label: t(`map.incidents.statuses.${value}`),
        }))}
        value={status}
        onChange={setStatus}
        style={styles.switcher}
      />
      <QueryList
        query={query}
        skeletonShape="cards"
        emptyState={{
          icon: 'shield-check-outline',
          title: t(`organisation.incidents.empty.${status}`),
          message: t('organisation.intro.features.incidents'),
        }}
        renderItem={({item}) => (
          <IncidentCard
            incident={item}
            caption={joinDetails(
              getTimeText(item),
              getDistanceCaption(item),
              item.note,
            )}
            onPress={() =>
              navigation.navigate(ROUTE_NAMES_BY_STATUS[status], {
                incidentId: item.id,
              })
            }
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  switcher: {marginHorizontal: spacing.lg, marginTop: spacing.md},
});
