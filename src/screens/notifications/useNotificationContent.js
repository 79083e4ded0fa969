import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {useCategories} from '../../hooks/useCategories';
import {useFormatters} from '../../hooks/useFormatters';
import {useServices} from '../../hooks/useServices';
import {fetchConversation} from '../../services/firebase/conversations';
import {fetchReport} from '../../services/firebase/reports';
import {fetchPublicProfile} from '../../services/firebase/users';
import {selectUserId} from '../../store/sessionSlice';
import {joinDetails} from '../../utils/joinDetails';
import {getModerationContent} from './getModerationContent';

/**
 * Returns the function that resolves a push message to `{title, body}`, or to null if the user has
 * already read the chat message. A failed read leaves its detail out and keeps the notification.
 */
export function useNotificationContent() {
  const {t} = useTranslation();
  const {firebase} = useServices();
  const {getCategories} = useCategories();
  const {formatList} = useFormatters();
  const userId = useSelector(selectUserId);

  async function fetchMessageContent({targetId, actorId}) {
    const [{value: sender}, {value: conversation}] = await Promise.allSettled([
      fetchPublicProfile(firebase, actorId),
      fetchConversation(firebase, targetId),
    ]);
    if (conversation?.unread[userId] === 0) {
      return null;
    }
    return {
      title: sender?.displayName ?? t('common.member'),
      body: conversation?.lastMessage.text ?? t('notifications.titles.message'),
    };
  }

  async function fetchReportContent({type, targetId}) {
    const [{value: report}] = await Promise.allSettled([
      fetchReport(firebase, targetId),
    ]);
    const labels = getCategories(report?.categoryIds ?? []).map(
      category => category.label,
    );
    return {
      title: t(`notifications.titles.${type}`),
      body: joinDetails(formatList(labels), report?.comment),
    };
  }

  return async function fetchContent(pushMessage) {
    switch (pushMessage.type) {
      case 'message':
        return fetchMessageContent(pushMessage);
      case 'moderation':
        return getModerationContent(t, pushMessage);
      default:
        return fetchReportContent(pushMessage);
    }
  };
}
