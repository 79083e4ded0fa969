import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {AppText} from '../../../components/AppText';
import {Avatar} from '../../../components/Avatar';
import {Banner} from '../../../components/Banner';
import {Chip, ChipRow} from '../../../components/Chip';
import {ListRow} from '../../../components/ListRow';
import {RowGroup} from '../../../components/RowGroup';
import {StatTiles} from '../../../components/StatTiles';
import {useFormatters} from '../../../hooks/useFormatters';
import {selectUserId} from '../../../store/sessionSlice';
import {colors, spacing} from '../../../theme';
import {getUserChips} from './getUserChips';

export function UserSummary({user}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatCountry, formatDate} = useFormatters();
  const isCurrentUser = useSelector(selectUserId) === user.id;
  const chips = getUserChips(t, user);

  return (
    <>
      <View style={styles.identity}>
        <Avatar name={user.displayName} size={72} color={chips[0]?.color} />
        <AppText variant="heading" role="heading" isCentered>
          {user.displayName}
        </AppText>
        <AppText
          color={colors.textMuted}
          isCentered
          selectable
          style={styles.email}>
          {user.email}
        </AppText>
        <ChipRow>
          {chips.map(chip => (
            <Chip key={chip.icon} isOutlined {...chip} />
          ))}
        </ChipRow>
      </View>
      {user.suspensionReason && (
        <Banner
          tone="warning"
          title={t('common.menu.suspended')}
          message={t('admin.noticeReason', {
            reason: t(`admin.reasons.${user.suspensionReason}`),
          })}
        />
      )}
      <StatTiles {...user} />
      <RowGroup>
        <ListRow
          icon="earth"
          title={formatCountry(user.countryCode)}
          description={t('admin.users.joinedOn', {
            date: formatDate(user.createdAt),
          })}
        />
        {user.orgId && (
          <ListRow
            icon="domain"
            title={t('common.menu.organisation')}
            onPress={() =>
              navigation.push('AdminOrganisation', {orgId: user.orgId})
            }
          />
        )}
        {!isCurrentUser && (
          <ListRow
            icon="chat-outline"
            title={t('admin.users.message', {name: user.displayName})}
            onPress={() => navigation.push('Conversation', {userId: user.id})}
          />
        )}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  identity: {alignItems: 'center', gap: spacing.xs, paddingBottom: spacing.xs},
  email: {maxWidth: '100%', marginBottom: spacing.xs},
});
