import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/Screen';
import {usePosition} from '../../hooks/usePosition';
import {sumField} from '../../utils/geoSearch/summaries';
import {DocumentList} from './DocumentList';
import {useNearestResults} from './search/useNearestResults';

/** Lists a cluster that zooming cannot split. The params are `{search, summary, syncedAt}`. */
export function ClusterListScreen({route: {params}}) {
  const {t} = useTranslation();
  const {position} = usePosition();
  const {layer, center} = params.search;
  const {query, summary} = useNearestResults(params.search, {
    lastResult: params,
  });
  const count = summary.documents.length + sumField(summary.cells, 'count');

  return (
    <Screen title={t(`map.counts.${layer}`, {count})}>
      <DocumentList
        layer={layer}
        query={query}
        origin={center}
        userPosition={position}
        emptyState={{icon: 'check', title: t('map.empty.cluster')}}
      />
    </Screen>
  );
}
