import {useNavigation} from '@react-navigation/native';
import {getThumbnailUrl} from '@tidypin/domain';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {CategoryChips} from '../../../components/CategoryChips';
import {ChipRow} from '../../../components/Chip';
import {Photo} from '../../../components/Photo';
import {StatusChip} from '../../../components/StatusChip';
import {Touchable} from '../../../components/Touchable';
import {colors, radii, spacing} from '../../../theme';
import {joinDetails} from '../../../utils/joinDetails';

/** Every photo and the whole comment of a report. Pressing it opens Trash Detail. */
export function FlaggedReport({report}) {
  const {t} = useTranslation();
  const navigation = useNavigation();

  if (!report || report.status === 'removed') {
    return (
      <AppText color={colors.textMuted}>{t('errors.report-removed')}</AppText>
    );
  }
  const photoUrls = [...report.photoUrls, report.cleanPhotoUrl].filter(Boolean);

  return (
    <Touchable
      label={joinDetails(
        t('common.view'),
        report.comment,
        t(`common.status.${report.status}`),
      )}
      onPress={() => navigation.navigate('TrashDetail', {reportId: report.id})}
      style={styles.frame}>
      <View style={styles.photos}>
        {photoUrls.map(url => (
          <Photo
            key={url}
            uri={photoUrls.length > 1 ? getThumbnailUrl(url) : url}
            style={styles.photo}
          />
        ))}
      </View>
      <View style={styles.details}>
        {Boolean(report.comment) && (
          <AppText variant="label">{report.comment}</AppText>
        )}
        <ChipRow>
          <CategoryChips categoryIds={report.categoryIds} />
          <StatusChip status={report.status} />
        </ChipRow>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: {
    borderRadius: radii.control,
    backgroundColor: colors.background,
    overflow: 'hidden',
  },
  photos: {flexDirection: 'row', gap: 2},
  photo: {flex: 1, height: 132},
  details: {gap: spacing.sm, padding: spacing.md},
});
