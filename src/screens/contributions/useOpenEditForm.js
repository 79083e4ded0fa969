import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useDispatch} from 'react-redux';
import {setEditedReportId} from '../../store/queue';

/** Returns openEditForm(queueItem). The queue does not send that item until the form closes. */
export function useOpenEditForm() {
  const dispatch = useDispatch();
  const navigation = useNavigation();

  // The parent is the drawer, which regains focus even if a link leaves the form for another screen.
  useEffect(
    () =>
      navigation
        .getParent()
        .addListener('focus', () => dispatch(setEditedReportId(null))),
    [dispatch, navigation],
  );

  return function openEditForm({reportId, report, isNameHidden}) {
    dispatch(setEditedReportId(reportId));
    navigation.navigate('EditQueuedReport', {
      queuedReport: {...report, clientId: reportId, isNameHidden},
    });
  };
}
