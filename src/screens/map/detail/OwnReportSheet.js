import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {selectQueueItem} from '../../../store/queue';
import {EntrySheet} from '../../contributions/EntrySheet';
import {mergeEntries} from '../../contributions/mergeEntries';

/** The options that My Contributions offers for the user's own `report`. */
export function OwnReportSheet({report, onDismiss}) {
  const navigation = useNavigation();
  const queueItem = useSelector(state => selectQueueItem(state, report.id));
  const [entry] = mergeEntries({
    contributions: [
      {report, isReporter: true, isNameHidden: report.reporterId === null},
    ],
    latestItems: queueItem ? [queueItem] : [],
    removedReportIds: [],
  });

  function closeScreen() {
    // The user may have left during the request.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <EntrySheet
      entry={entry}
      onDismiss={onDismiss}
      onReportDeleted={closeScreen}
    />
  );
}
