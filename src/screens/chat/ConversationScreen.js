import {getConversationId} from '@tidypin/domain';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {selectUserId} from '../../store/sessionSlice';
import {colors} from '../../theme';
import {Conversation} from './Conversation';

const USER_ID_PATTERN = /^[A-Za-z0-9-]{1,128}$/;

export function ConversationScreen({navigation, route}) {
  const {t} = useTranslation();
  const userId = useSelector(selectUserId);
  const {userId: memberId, reportId} = route.params;

  // A deep link can hold any text, or the user's own id.
  if (!USER_ID_PATTERN.test(memberId) || memberId === userId) {
    return (
      <Screen title={t('common.menu.chat')}>
        <EmptyState
          icon="chat-remove-outline"
          color={colors.textMuted}
          title={t('chat.thread.notFound')}
        />
      </Screen>
    );
  }
  return (
    <Conversation
      conversationId={getConversationId(userId, memberId)}
      memberId={memberId}
      attachedReportId={reportId}
      onDetachReport={() => navigation.setParams({reportId: undefined})}
    />
  );
}
