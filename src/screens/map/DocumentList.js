import {QueryList} from '../../components/QueryList';
import {sortByDistance} from '../../utils/geoSearch/areas';
import {DocumentCard} from './DocumentCard';

/** The reports, bins or incidents of `query`, nearest to `origin` first. */
export function DocumentList({layer, query, origin, userPosition, emptyState}) {
  return (
    <QueryList
      query={query}
      items={sortByDistance(query.data ?? [], origin)}
      skeletonShape="cards"
      emptyState={emptyState}
      renderItem={({item}) => (
        <DocumentCard
          layer={layer}
          document={item}
          userPosition={userPosition}
        />
      )}
    />
  );
}
