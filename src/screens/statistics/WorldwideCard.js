import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {BarRow} from '../../components/BarRow';
import {Card} from '../../components/Card';
import {GradientFill} from '../../components/GradientFill';
import {Icon} from '../../components/Icon';
import {useFormatters} from '../../hooks/useFormatters';
import {colors, spacing} from '../../theme';
import {joinDetails} from '../../utils/joinDetails';
import {formatShare} from './formatShare';

function Total({label, count}) {
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();
  return (
    <View
      accessible
      aria-label={joinDetails(
        t('statistics.worldwide'),
        label,
        formatNumber(count),
      )}
      style={styles.total}>
      <AppText variant="display">{formatNumber(count)}</AppText>
      <AppText variant="caption" color={colors.textMuted}>
        {label}
      </AppText>
    </View>
  );
}

export function WorldwideCard({registeredCount, cleanedCount}) {
  const {t} = useTranslation();
  const {formatPercent} = useFormatters();
  const cleanedFraction = cleanedCount / Math.max(registeredCount, 1);

  return (
    <Card>
      <GradientFill color={colors.primary} opacity={0.22} />
      <View style={styles.row}>
        <Icon name="earth" color={colors.primary} />
        <AppText variant="title" role="heading">
          {t('statistics.worldwide')}
        </AppText>
      </View>
      <View style={styles.row}>
        <Total label={t('common.registered')} count={registeredCount} />
        <Total label={t('common.cleaned')} count={cleanedCount} />
      </View>
      <BarRow
        label={t('statistics.cleanedSoFar')}
        valueText={formatShare(cleanedFraction, formatPercent)}
        fraction={cleanedFraction}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
  },
  total: {flexGrow: 1, minWidth: '45%'},
});
