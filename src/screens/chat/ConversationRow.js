import {useNavigation} from '@react-navigation/native';
import {getOtherMemberId} from '@tidypin/domain';
import {isToday} from 'date-fns/isToday';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {Badge} from '../../components/Badge';
import {PressableCard} from '../../components/PressableCard';
import {useDisplayName} from '../../hooks/useDisplayName';
import {useFormatters} from '../../hooks/useFormatters';
import {useIsLargeText} from '../../hooks/useIsLargeText';
import {selectUserId} from '../../store/sessionSlice';
import {colors, spacing} from '../../theme';
import {joinDetails} from '../../utils/joinDetails';
import {useConversationPreview} from './useConversationPreview';

export function ConversationRow({conversation}) {
  const {t} = useTranslation();
  const {formatDay, formatTime} = useFormatters();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const userId = useSelector(selectUserId);
  const memberId = getOtherMemberId(conversation.id, userId);
  const name = useDisplayName(memberId);
  const preview = useConversationPreview(conversation, memberId);
  const {lastMessageAt} = conversation;
  const time = isToday(lastMessageAt)
    ? formatTime(lastMessageAt)
    : formatDay(lastMessageAt);
  const unreadCount = conversation.unread[userId];
  const isUnread = unreadCount > 0;

  return (
    <PressableCard
      label={joinDetails(
        name,
        isUnread && t('common.menu.unreadTotal', {total: unreadCount}),
        preview.text,
        time,
      )}
      onPress={() => navigation.navigate('Conversation', {userId: memberId})}>
      <Avatar name={name} size={48} />
      <View style={styles.lines}>
        <View style={!isLargeText && styles.line}>
          <AppText variant="title" numberOfLines={1} style={styles.text}>
            {name}
          </AppText>
          <AppText
            variant="caption"
            weight={isUnread ? 'semibold' : 'regular'}
            color={isUnread ? colors.primary : colors.textMuted}>
            {time}
          </AppText>
        </View>
        <View style={styles.line}>
          <AppText
            weight={isUnread ? 'semibold' : 'regular'}
            color={preview.color ?? (isUnread ? colors.text : colors.textMuted)}
            numberOfLines={1}
            style={styles.text}>
            {preview.text}
          </AppText>
          <Badge count={unreadCount} />
        </View>
      </View>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  lines: {flex: 1, gap: 2},
  line: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  text: {flexGrow: 1, flexShrink: 1},
});
