import {useSelector} from 'react-redux';
import {useGetContributionQuery} from '../store/contributionsApi';
import {selectReportDelivery} from '../store/queue';
import {selectUserId} from '../store/sessionSlice';
import {useDocumentQueryState} from './useDocumentQueryState';

/** An anonymous report has no reporterId, so this also checks the user's queue and contribution. */
export function useIsReporter(report) {
  const userId = useSelector(selectUserId);
  const isSentFromQueue = useSelector(state =>
    Boolean(selectReportDelivery(state, report.id)),
  );
  const {data: contribution} = useDocumentQueryState(
    useGetContributionQuery(report.id, {
      skip: isSentFromQueue || Boolean(report.reporterId),
    }),
    'contributions',
    `${userId}_${report.id}`,
  );

  return (
    isSentFromQueue ||
    report.reporterId === userId ||
    contribution?.isReporter === true
  );
}
