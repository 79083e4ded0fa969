import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector, useStore} from 'react-redux';
import {ActionSheet} from '../../components/ActionSheet';
import {
  hasDraftContent,
  mergeDraft,
  removeDraft,
  selectDraft,
} from '../../store/draftsSlice';
import {discardDraft, startDraft} from '../../store/draftThunks';
import {enqueueReport} from '../../store/queue';
import {selectUserId} from '../../store/sessionSlice';
import {toQueuedReport} from './draftRules';
import {ReportForm} from './ReportForm';
import {ResumedDraftBanner} from './ResumedDraftBanner';
import {useNameVisibility} from './useNameVisibility';

/** The report form on the user's stored draft. */
export function TrashFoundScreen({navigation}) {
  const {t} = useTranslation();
  const store = useStore();
  const dispatch = useDispatch();
  const userId = useSelector(selectUserId);
  const draft = useSelector(selectDraft);
  const [initialDraft] = useState(draft);
  const [exitAction, setExitAction] = useState(null);
  const [isNameHidden, setIsNameHidden] = useNameVisibility();
  const canResume = hasDraftContent(initialDraft);
  const isInitialDraft = draft?.clientId === initialDraft?.clientId;

  useEffect(() => {
    if (!canResume) {
      dispatch(startDraft());
    }
  }, [dispatch, canResume]);

  if (!draft || (isInitialDraft && !canResume)) {
    return null;
  }

  function updateDraft(getFields) {
    const currentDraft = selectDraft(store.getState());
    // A photo can finish saving after its draft was sent or discarded.
    if (currentDraft?.clientId === draft.clientId) {
      dispatch(mergeDraft({userId, fields: getFields(currentDraft)}));
    }
  }

  async function sendReport() {
    const queuedReport = toQueuedReport(draft, isNameHidden);
    await dispatch(enqueueReport(queuedReport));
    navigation.replace('ReportSent', {queuedReport});
    dispatch(removeDraft(userId));
  }

  function handleExit(action) {
    if (hasDraftContent(draft)) {
      setExitAction(action);
    } else {
      navigation.dispatch(action);
    }
  }

  function discardAndExit() {
    navigation.dispatch(exitAction);
    dispatch(discardDraft(userId));
  }

  return (
    <>
      <ReportForm
        key={draft.clientId}
        title={t('common.trashFound')}
        hasResultStep
        draft={draft}
        updateDraft={updateDraft}
        notice={isInitialDraft && <ResumedDraftBanner />}
        isNameHidden={isNameHidden}
        onNameHiddenChange={setIsNameHidden}
        onSend={sendReport}
        onExit={handleExit}
      />
      <ActionSheet
        isVisible={exitAction !== null}
        onDismiss={() => setExitAction(null)}
        title={t('report.draft.exitTitle')}
        actions={[
          {
            label: t('report.draft.keep'),
            icon: 'content-save-outline',
            onPress: () => navigation.dispatch(exitAction),
          },
          {
            label: t('common.discard.confirm'),
            description: t('report.draft.discardMessage'),
            icon: 'delete-outline',
            isDestructive: true,
            onPress: discardAndExit,
          },
        ]}
      />
    </>
  );
}
