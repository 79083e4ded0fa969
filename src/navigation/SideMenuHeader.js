import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {AppText} from '../components/AppText';
import {Avatar} from '../components/Avatar';
import {Chip, ChipRow} from '../components/Chip';
import {useFormatters} from '../hooks/useFormatters';
import {selectProfile} from '../store/sessionSlice';
import {colors, spacing} from '../theme';

export function SideMenuHeader() {
  const {t} = useTranslation();
  const {formatCountry} = useFormatters();
  const profile = useSelector(selectProfile);

  return (
    <View style={styles.container}>
      <View style={styles.identity}>
        <Avatar name={profile.displayName} size={52} color={colors.primary} />
        <View style={styles.texts}>
          <AppText variant="heading" numberOfLines={2}>
            {profile.displayName}
          </AppText>
          <AppText color={colors.textMuted}>
            {formatCountry(profile.countryCode)}
          </AppText>
        </View>
      </View>
      <ChipRow>
        <Chip
          isOutlined
          icon="map-marker-radius"
          color={colors.secondary}
          label={t('common.menu.locatorPoints', {
            points: profile.locatorPoints,
          })}
        />
        <Chip
          isOutlined
          icon="broom"
          color={colors.primary}
          label={t('common.menu.cleanerPoints', {
            points: profile.cleanerPoints,
          })}
        />
        {profile.isSuspended && (
          <Chip
            isOutlined
            icon="cancel"
            color={colors.error}
            label={t('common.menu.suspended')}
          />
        )}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
    gap: spacing.lg,
  },
  identity: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  texts: {flex: 1},
});
