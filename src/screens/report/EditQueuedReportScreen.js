import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {shallowEqual, useDispatch} from 'react-redux';
import {useConfirmDiscard} from '../../hooks/useConfirmDiscard';
import {enqueueReport, setEditedReportId} from '../../store/queue';
import {toDraft, toQueuedReport} from './draftRules';
import {ReportForm} from './ReportForm';

/** The report form on a copy of a queued report whose submission has not been attempted. */
export function EditQueuedReportScreen({navigation, route}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const confirmDiscard = useConfirmDiscard();
  const [initialDraft] = useState(() => toDraft(route.params.queuedReport));
  const [draft, setDraft] = useState(initialDraft);
  const updateDraft = getFields =>
    setDraft(current => ({...current, ...getFields(current)}));

  // The queue holds this report back while the form is open.
  useEffect(() => {
    dispatch(setEditedReportId(initialDraft.clientId));
    return () => {
      dispatch(setEditedReportId(null));
    };
  }, [dispatch, initialDraft]);

  async function saveReport() {
    await dispatch(enqueueReport(toQueuedReport(draft, draft.isNameHidden)));
    navigation.popTo('Main');
  }

  async function handleExit(action) {
    if (shallowEqual(draft, initialDraft) || (await confirmDiscard())) {
      navigation.dispatch(action);
    }
  }

  return (
    <ReportForm
      title={t('report.editTitle')}
      draft={draft}
      updateDraft={updateDraft}
      sendLabel={t('common.save')}
      isNameHidden={draft.isNameHidden}
      onNameHiddenChange={isNameHidden => updateDraft(() => ({isNameHidden}))}
      onSend={saveReport}
      onExit={handleExit}
    />
  );
}
