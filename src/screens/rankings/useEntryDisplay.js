import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {Touchable} from '../../components/Touchable';
import {selectUserId} from '../../store/sessionSlice';
import {joinDetails} from '../../utils/joinDetails';

/** Another user's entry opens a conversation with them; the user's own is plain text. */
export function useEntryDisplay({userId, displayName, rank, points}, hint) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOwn = useSelector(selectUserId) === userId;
  const name = isOwn ? t('rankings.you', {name: displayName}) : displayName;
  const pointsText = t('rankings.points', {count: points});
  const label = joinDetails(
    rank && t('rankings.rank', {rank}),
    name,
    pointsText,
    hint,
  );

  return {
    isOwn,
    name,
    pointsText,
    Container: isOwn ? View : Touchable,
    containerProps: isOwn
      ? {accessible: true, 'aria-label': label}
      : {
          label,
          accessibilityHint: t('rankings.messageHint'),
          onPress: () => navigation.navigate('Conversation', {userId}),
        },
  };
}
