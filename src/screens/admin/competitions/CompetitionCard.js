import {getCompetitionDays, getCompetitionStatus} from '@tidypin/domain';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Chip, ChipRow} from '../../../components/Chip';
import {GradientFill} from '../../../components/GradientFill';
import {Icon} from '../../../components/Icon';
import {IconTile} from '../../../components/IconTile';
import {rowCardStyles} from '../../../components/PressableCard';
import {Touchable} from '../../../components/Touchable';
import {useDateRangeText} from '../../../hooks/useDateRangeText';
import {colors, spacing} from '../../../theme';
import {joinDetails} from '../../../utils/joinDetails';

const STATUS_COLORS = {
  upcoming: colors.secondary,
  active: colors.rankFirst,
  ended: colors.textMuted,
};

export function CompetitionCard({competition, onPress}) {
  const {t} = useTranslation();
  const datesText = useDateRangeText(getCompetitionDays(competition));
  const status = getCompetitionStatus(competition, Date.now());
  const statusText = t(`admin.competitions.statuses.${status}`);
  const color = STATUS_COLORS[status];

  const content = (
    <>
      {status === 'active' && <GradientFill color={color} opacity={0.18} />}
      <IconTile icon="trophy" color={color} size={56} />
      <View style={styles.details}>
        <AppText variant="title">{competition.title}</AppText>
        <AppText variant="caption" color={colors.textMuted}>
          {datesText}
        </AppText>
        <ChipRow>
          <Chip isOutlined label={statusText} color={color} />
        </ChipRow>
      </View>
    </>
  );

  if (!onPress) {
    return <View style={styles.card}>{content}</View>;
  }
  return (
    <Touchable
      label={joinDetails(competition.title, datesText, statusText)}
      onPress={() => onPress()}
      style={styles.card}>
      {content}
      <Icon name="chevron-right" size={20} color={colors.textMuted} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {...rowCardStyles.card, padding: spacing.lg, overflow: 'hidden'},
  details: {flex: 1, gap: spacing.xs},
});
