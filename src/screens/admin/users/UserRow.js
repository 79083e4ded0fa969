import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Avatar} from '../../../components/Avatar';
import {Chip} from '../../../components/Chip';
import {Icon} from '../../../components/Icon';
import {PressableCard} from '../../../components/PressableCard';
import {useIsLargeText} from '../../../hooks/useIsLargeText';
import {useWrappableEmail} from '../../../hooks/useWrappableEmail';
import {colors, spacing} from '../../../theme';
import {joinDetails} from '../../../utils/joinDetails';
import {getUserChips} from './getUserChips';

/** The chip shares the name's line, which leaves the e-mail address the whole width. */
export function UserRow({user, onPress}) {
  const {t} = useTranslation();
  const isLargeText = useIsLargeText();
  const emailText = useWrappableEmail(user.email);
  const [chip] = getUserChips(t, user);

  return (
    <PressableCard
      label={joinDetails(user.displayName, user.email, chip?.label)}
      onPress={onPress}>
      {!isLargeText && <Avatar name={user.displayName} color={chip?.color} />}
      <View style={styles.lines}>
        <View style={styles.nameLine}>
          <AppText variant="label">{user.displayName}</AppText>
          {chip && <Chip isOutlined label={chip.label} color={chip.color} />}
        </View>
        <AppText variant="caption" color={colors.textMuted}>
          {emailText}
        </AppText>
      </View>
      <Icon name="chevron-right" size={20} color={colors.textMuted} />
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  lines: {flex: 1, gap: 2},
  nameLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
});
