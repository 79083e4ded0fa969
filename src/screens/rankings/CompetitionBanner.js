import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {GradientFill} from '../../components/GradientFill';
import {Icon} from '../../components/Icon';
import {SponsorLogo} from '../../components/SponsorLogo';
import {Touchable} from '../../components/Touchable';
import {useFormatters} from '../../hooks/useFormatters';
import {colors, radii, spacing} from '../../theme';
import {joinDetails} from '../../utils/joinDetails';
import {describeSchedule} from './describeSchedule';

const MAX_LOGO_COUNT = 2;
const MIN_TEXT_WIDTH = 120;

export function CompetitionBanner({competition}) {
  const {id, title, sponsors} = competition;
  const {t} = useTranslation();
  const {formatList} = useFormatters();
  const {fontScale} = useWindowDimensions();
  const navigation = useNavigation();
  const hiddenLogoCount = sponsors.length - MAX_LOGO_COUNT;
  const caption = joinDetails(
    describeSchedule(t, competition, Date.now()),
    sponsors.length > 0 && t('rankings.sponsoredBy'),
  );

  return (
    <Touchable
      label={joinDetails(
        title,
        caption,
        formatList(sponsors.map(sponsor => sponsor.name)),
      )}
      onPress={() =>
        navigation.navigate('CompetitionDetail', {competitionId: id})
      }
      style={styles.banner}>
      <GradientFill color={colors.rankFirst} opacity={0.18} />
      <View style={[styles.summary, {flexBasis: MIN_TEXT_WIDTH * fontScale}]}>
        <Icon name="trophy" size={30} color={colors.rankFirst} />
        <View style={styles.texts}>
          <AppText variant="title" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="caption" color={colors.textMuted}>
            {caption}
          </AppText>
        </View>
      </View>
      {sponsors.length === 0 ? (
        <Icon name="chevron-right" color={colors.textMuted} />
      ) : (
        <View style={styles.logos}>
          {sponsors.slice(0, MAX_LOGO_COUNT).map(sponsor => (
            <SponsorLogo key={sponsor.id} uri={sponsor.logoUrl} />
          ))}
          {hiddenLogoCount > 0 && (
            <AppText variant="label">+{hiddenLogoCount}</AppText>
          )}
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    marginVertical: spacing.xs,
    marginHorizontal: spacing.lg,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  summary: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  texts: {flex: 1},
  logos: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
});
