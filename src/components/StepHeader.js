import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {useIsLargeText} from '../hooks/useIsLargeText';
import {colors, radii, spacing} from '../theme';
import {AppText} from './AppText';
import {Header} from './Header';
import {IconButton} from './IconButton';

/** The header of a multi-step form. Its button goes back, which the form turns into the previous step. */
export function StepHeader({title, stepIndex, stepCount}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const isFirstStep = stepIndex === 0;
  const progressText = t('report.step', {
    step: stepIndex + 1,
    total: stepCount,
  });
  useAnnouncement(progressText);

  const progressLabel = (
    <AppText color={colors.textMuted}>{progressText}</AppText>
  );

  return (
    <View>
      <Header
        title={title}
        start={
          <IconButton
            icon={isFirstStep ? 'close' : 'arrow-left'}
            label={isFirstStep ? t('common.close') : t('common.back')}
            onPress={navigation.goBack}
          />
        }
        end={
          !isLargeText && <View style={styles.headerEnd}>{progressLabel}</View>
        }
      />
      <View style={styles.progress}>
        {Array.from({length: stepCount}, (_, index) => (
          <View
            key={index}
            style={[styles.segment, index <= stepIndex && styles.reached]}
          />
        ))}
        {isLargeText && <View style={styles.progressEnd}>{progressLabel}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  headerEnd: {marginEnd: spacing.md},
  progressEnd: {marginStart: spacing.sm},
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  segment: {
    flex: 1,
    height: 4,
    borderRadius: radii.round,
    backgroundColor: colors.divider,
  },
  reached: {backgroundColor: colors.primary},
});
