import {getThumbnailUrl} from '@tidypin/domain';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useCategories} from '../hooks/useCategories';
import {useIsLargeText} from '../hooks/useIsLargeText';
import {useReportTitle} from '../hooks/useReportTitle';
import {colors, radii, spacing} from '../theme';
import {joinDetails} from '../utils/joinDetails';
import {AppText} from './AppText';
import {CategoryChips} from './CategoryChips';
import {ChipRow} from './Chip';
import {Photo} from './Photo';
import {StatusChip} from './StatusChip';
import {Touchable} from './Touchable';

const MAX_CHIP_COUNT = 2;

/**
 * `status` adds a StatusChip, and photoUri replaces the thumbnail with a local photo.
 * `end` and `children` hold controls of their own, beside and below the pressable part.
 */
export function ReportCard({
  report,
  photoUri,
  status,
  caption,
  onPress,
  end,
  children,
  style,
}) {
  const {t} = useTranslation();
  const {getCategories} = useCategories();
  const isLargeText = useIsLargeText();
  const title = useReportTitle(report);
  const [category] = getCategories(report.categoryIds);
  const photoUrl = report.photoUrls?.[0];

  const content = (
    <>
      <Photo
        uri={photoUri ?? (photoUrl && getThumbnailUrl(photoUrl))}
        icon={category?.icon}
        color={category?.color}
        style={styles.thumbnail}
      />
      <View style={styles.details}>
        <AppText variant="title" numberOfLines={isLargeText ? 2 : 1}>
          {title}
        </AppText>
        <ChipRow>
          <CategoryChips
            categoryIds={report.categoryIds}
            maxCount={MAX_CHIP_COUNT}
          />
          {status && <StatusChip status={status} />}
        </ChipRow>
        {Boolean(caption) && (
          <AppText variant="caption" color={colors.textMuted}>
            {caption}
          </AppText>
        )}
      </View>
    </>
  );
  const label = joinDetails(
    title,
    report.comment && category?.label,
    status && t(`common.status.${status}`),
    caption,
  );

  return (
    <View style={[styles.card, style]}>
      <View style={styles.row}>
        {onPress ? (
          <Touchable
            label={label}
            onPress={() => onPress()}
            style={styles.summary}>
            {content}
          </Touchable>
        ) : (
          <View style={styles.summary}>{content}</View>
        )}
        {end}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {borderRadius: radii.card, backgroundColor: colors.surface},
  row: {flexDirection: 'row', alignItems: 'center'},
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  thumbnail: {width: 68, height: 68, borderRadius: radii.control},
  details: {flex: 1, gap: spacing.xs},
});
