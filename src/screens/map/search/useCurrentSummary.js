import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {selectLocalReportChanges} from '../../../store/queue';
import {applyLocalChanges} from '../../../utils/geoSearch/applyLocalChanges';
import {matchesSearch} from '../../../utils/geoSearch/matchesSearch';
import {EMPTY_SUMMARY} from '../../../utils/geoSearch/summaries';

/**
 * Narrows a summary that may stem from an earlier search to the memoised `search`, and applies what
 * the user has reported, cleaned or deleted since summary.requestedAt.
 */
export function useCurrentSummary(search, summary = EMPTY_SUMMARY) {
  const changes = useSelector(selectLocalReportChanges);

  return useMemo(() => {
    if (!search) {
      return EMPTY_SUMMARY;
    }
    const {cells, requestedAt = 0} = summary;
    const documents = summary.documents.filter(document =>
      matchesSearch(document, search),
    );
    return {
      documents:
        search.layer === 'reports'
          ? applyLocalChanges(documents, changes, {search, requestedAt})
          : documents,
      cells,
    };
  }, [search, summary, changes]);
}
