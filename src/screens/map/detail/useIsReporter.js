import {useSelector} from 'react-redux';
import {useGetContributionQuery} from '../../../store/contributionsApi';
import {selectUserId} from '../../../store/sessionSlice';

/** An anonymous report names nobody, so only the user's contribution can tell. */
export function useIsReporter(report) {
  const userId = useSelector(selectUserId);
  const isNamedOrLocal = report.reporterId !== null || report.isOwnSubmission;
  const {currentData: contribution} = useGetContributionQuery(report.id, {
    skip: Boolean(isNamedOrLocal),
  });

  return Boolean(
    report.isOwnSubmission ||
    report.reporterId === userId ||
    contribution?.isReporter,
  );
}
