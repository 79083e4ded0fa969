import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from './AppText';
import {Header} from './Header';
import {IconButton} from './IconButton';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {colors, radii, spacing} from '../theme';

/** The header of a multi-step form. Its button goes back, which the form turns into the previous step. */
export function StepHeader({title, stepIndex, stepCount}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isFirstStep = stepIndex === 0;
  const progressText = t('report.step', {
    step: stepIndex + 1,
    total: stepCount,
  });
  useAnnouncement(progressText);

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
          <AppText
            color={colors.textMuted}
            maxFontSizeMultiplier={1.2}
            style={styles.progressText}>
            {progressText}
          </AppText>
        }
      />
      <View style={styles.segments}>
        {Array.from({length: stepCount}, (_, index) => (
          <View
            key={index}
            style={[styles.segment, index <= stepIndex && styles.reached]}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progressText: {marginEnd: spacing.md},
  segments: {
    flexDirection: 'row',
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
