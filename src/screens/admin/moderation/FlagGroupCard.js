import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ABUSE_REASON_ICONS} from '../../../components/AbuseReasonSheet';
import {AppText} from '../../../components/AppText';
import {Badge} from '../../../components/Badge';
import {Chip, ChipRow} from '../../../components/Chip';
import {useFormatters} from '../../../hooks/useFormatters';
import {colors, radii, spacing} from '../../../theme';
import {joinDetails} from '../../../utils/joinDetails';
import {UserLinkRow} from '../UserLinkRow';
import {FlaggedReport} from './FlaggedReport';
import {FlagGroupActions} from './FlagGroupActions';

/** One flagged report, message or user, with the reasons given and the two decisions. */
export function FlagGroupCard({group, onTakeAction}) {
  const {t} = useTranslation();
  const {formatRelativeTime, formatNumber} = useFormatters();
  const {id, target, report, messageText, authorId, cleanerId} = group;
  const {targetType} = target;

  return (
    <View style={styles.card}>
      <View style={styles.section}>
        <View style={styles.header}>
          <AppText variant="title" role="heading">
            {t(`admin.moderation.targets.${targetType}`)}
          </AppText>
          <View
            accessible
            aria-label={joinDetails(
              t('admin.home.flags'),
              formatNumber(group.flagCount),
            )}>
            <Badge icon="flag" count={group.flagCount} />
          </View>
          <AppText
            variant="caption"
            color={colors.textMuted}
            style={styles.time}>
            {formatRelativeTime(group.createdAt)}
          </AppText>
        </View>
        <ChipRow>
          {group.reasonCounts.map(({reason, count}) => (
            <Chip
              key={reason}
              icon={ABUSE_REASON_ICONS[reason]}
              color={colors.warning}
              label={joinDetails(
                t(`admin.reasons.${reason}`),
                count > 1 && formatNumber(count),
              )}
            />
          ))}
        </ChipRow>
        {targetType === 'report' && <FlaggedReport report={report} />}
        {targetType === 'message' && (
          <View style={styles.bubble}>
            <AppText selectable>{messageText}</AppText>
          </View>
        )}
      </View>
      {authorId && (
        <UserLinkRow
          userId={authorId}
          description={targetType !== 'user' && t('admin.moderation.author')}
        />
      )}
      {cleanerId && (
        <UserLinkRow
          userId={cleanerId}
          description={t('admin.moderation.cleaner')}
        />
      )}
      {/* The list recycles cards; the key keeps one target's request state from another's card. */}
      <FlagGroupActions key={id} target={target} onTakeAction={onTakeAction} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {borderRadius: radii.card, backgroundColor: colors.surface},
  section: {gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.xs},
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  time: {marginStart: 'auto'},
  bubble: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    padding: spacing.md,
    borderRadius: spacing.lg,
    borderBottomStartRadius: spacing.xs,
    backgroundColor: colors.track,
  },
});
