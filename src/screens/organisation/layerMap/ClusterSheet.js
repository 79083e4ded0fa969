import {useTranslation} from 'react-i18next';
import {QueryList} from '../../../components/QueryList';
import {Sheet} from '../../../components/Sheet';
import {usePagedQueryState} from '../../../hooks/usePagedQueryState';
import {useGetNearestInfiniteQuery} from '../../../store/mapApi';
import {getClusterRadius} from '../../../utils/geoSearch/clusters';
import {LAYER_RENDERERS} from './layers';

/** Lists a cluster that zooming cannot split, such as the bins of one recycling point. */
export function ClusterSheet({layer, orgId, cluster, onSelect, onDismiss}) {
  const {t} = useTranslation();
  const {countKey, renderCard} = LAYER_RENDERERS[layer];
  const query = usePagedQueryState(
    useGetNearestInfiniteQuery({
      layer,
      orgId,
      center: cluster.position,
      radiusMeters: getClusterRadius(cluster) + 1,
    }),
  );

  function handleSelect(document) {
    onDismiss();
    onSelect(document);
  }

  return (
    <Sheet
      isVisible
      isFullHeight
      title={t(countKey, {count: cluster.count})}
      onDismiss={onDismiss}>
      <QueryList
        query={query}
        skeletonShape="cards"
        emptyState={{icon: 'check', title: t('map.empty.cluster')}}
        renderItem={({item}) => renderCard(item, () => handleSelect(item))}
      />
    </Sheet>
  );
}
