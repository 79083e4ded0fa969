import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {Avatar} from '../../../components/Avatar';
import {IconButton} from '../../../components/IconButton';
import {ListRow} from '../../../components/ListRow';
import {RowGroup} from '../../../components/RowGroup';
import {selectUserId} from '../../../store/sessionSlice';
import {colors, spacing} from '../../../theme';
import {joinDetails} from '../../../utils/joinDetails';

/** Everyone who ranks first as Cleaner or as Locator, ties included. */
export function WinnerList({winners}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const currentUserId = useSelector(selectUserId);

  return (
    <RowGroup title={t('admin.competitions.winners')}>
      {winners.length === 0 && (
        <ListRow
          icon="trophy-outline"
          iconColor={colors.textMuted}
          title={t('admin.competitions.noWinners')}
        />
      )}
      {winners.map(({userId, displayName, rankingType, points}) => (
        <ListRow
          key={`${rankingType}/${userId}`}
          start={<Avatar name={displayName} color={colors.rankFirst} />}
          title={displayName}
          description={joinDetails(
            t(`admin.competitions.winnerTitles.${rankingType}`),
            t('rankings.points', {count: points}),
          )}
          style={styles.row}
          end={
            <IconButton
              icon="chat-outline"
              color={colors.primary}
              label={t('admin.users.message', {name: displayName})}
              isDisabled={userId === currentUserId}
              onPress={() => navigation.navigate('Conversation', {userId})}
            />
          }
        />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {paddingVertical: spacing.sm, paddingEnd: spacing.xs},
});
