import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {AppText} from '../../../components/AppText';
import {Avatar} from '../../../components/Avatar';
import {TextButton} from '../../../components/TextButton';
import {useDisplayName} from '../../../hooks/useDisplayName';
import {selectProfile} from '../../../store/sessionSlice';
import {colors, sizes, spacing} from '../../../theme';

/** The reporter or the cleaner of reportId. A null userId is anonymous and cannot be messaged. */
export function ContributorRow({
  userId,
  reportId,
  color,
  caption,
  messageLabel,
}) {
  const navigation = useNavigation();
  const profile = useSelector(selectProfile);
  const isOwnRow = userId === profile?.id;
  const otherName = useDisplayName(isOwnRow ? null : userId);
  const name = isOwnRow ? profile.displayName : otherName;

  return (
    <View style={styles.row}>
      <View style={styles.person}>
        <Avatar name={userId && name} color={color} />
        <View style={styles.texts}>
          <AppText variant="label">{name}</AppText>
          <AppText variant="caption" color={colors.textMuted}>
            {caption}
          </AppText>
        </View>
      </View>
      {userId !== null && !isOwnRow && (
        <TextButton
          icon="chat-outline"
          label={messageLabel}
          onPress={() =>
            navigation.navigate('Conversation', {userId, reportId})
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  person: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  texts: {flexShrink: 1},
});
