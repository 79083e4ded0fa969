import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {colors, radii, spacing} from '../theme';
import {rowCardStyles} from './PressableCard';

const ITEM_OPACITIES = [1, 0.85, 0.7, 0.55, 0.4, 0.25];

/** A spinner above placeholders: 'rows' of people, report 'cards', 'panels' of figures, or chat 'bubbles'. */
export function Skeleton({shape = 'rows'}) {
  const {t} = useTranslation();

  return (
    <View style={styles.container}>
      <ActivityIndicator
        accessible
        role="progressbar"
        aria-label={t('common.loading')}
        size="large"
        color={colors.primary}
      />
      {ITEM_OPACITIES.map((opacity, index) => (
        <View
          key={opacity}
          style={[
            rowCardStyles.card,
            {opacity},
            shape === 'bubbles' &&
              (index % 2 === 0 ? styles.receivedBubble : styles.sentBubble),
          ]}>
          {shape === 'rows' && <View style={[styles.block, styles.avatar]} />}
          {shape === 'cards' && (
            <View style={[styles.block, styles.thumbnail]} />
          )}
          <View style={styles.lines}>
            <View style={[styles.block, styles.longLine]} />
            <View
              style={[
                styles.block,
                shape === 'panels' ? styles.chart : styles.shortLine,
              ]}
            />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    gap: spacing.md,
    padding: spacing.lg,
    overflow: 'hidden',
  },
  receivedBubble: {marginEnd: '30%'},
  sentBubble: {marginStart: '30%'},
  block: {borderRadius: radii.control, backgroundColor: colors.track},
  avatar: {width: 36, height: 36, borderRadius: radii.round},
  thumbnail: {width: 68, height: 68},
  lines: {flex: 1, gap: spacing.sm},
  longLine: {width: '65%', height: 12},
  shortLine: {width: '35%', height: 12},
  chart: {height: 110},
});
