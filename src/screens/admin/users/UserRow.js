import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Avatar} from '../../../components/Avatar';
import {Chip} from '../../../components/Chip';
import {Icon} from '../../../components/Icon';
import {Touchable} from '../../../components/Touchable';
import {colors, radii, spacing} from '../../../theme';
import {joinDetails} from '../../../utils/joinDetails';
import {getUserChips} from './getUserChips';

/** The chip shares the name's line, which leaves the e-mail address the whole width. */
export function UserRow({user, onPress}) {
  const {t} = useTranslation();
  const [chip] = getUserChips(t, user);

  return (
    <Touchable
      label={joinDetails(user.displayName, user.email, chip?.label)}
      onPress={() => onPress()}
      style={styles.row}>
      <Avatar name={user.displayName} color={chip?.color} />
      <View style={styles.lines}>
        <View style={styles.nameLine}>
          <AppText variant="label">{user.displayName}</AppText>
          {chip && <Chip isOutlined label={chip.label} color={chip.color} />}
        </View>
        <AppText variant="caption" color={colors.textMuted}>
          {user.email}
        </AppText>
      </View>
      <Icon name="chevron-right" size={20} color={colors.textMuted} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  lines: {flex: 1, gap: 2},
  nameLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
});
