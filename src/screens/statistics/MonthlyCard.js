import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {I18nManager, StyleSheet, useWindowDimensions, View} from 'react-native';
import {BarChart} from 'react-native-chart-kit/v2';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {useFormatters} from '../../hooks/useFormatters';
import {colors, spacing} from '../../theme';
import {joinDetails} from '../../utils/joinDetails';
import {LegendItem} from './LegendItem';
import {useChartTheme} from './useChartTheme';

const CHART_HEIGHT = 180;
// A shorter axis would get fractional ticks.
const MIN_AXIS_RANGE = 4;

export function MonthlyCard({months}) {
  const {t} = useTranslation();
  const {formatDate, formatNumber} = useFormatters();
  const {width: windowWidth} = useWindowDimensions();
  const chartTheme = useChartTheme();
  const [selectedMonthId, setSelectedMonthId] = useState(null);

  const series = [
    {
      yKey: 'registeredCount',
      label: t('common.registered'),
      color: colors.secondary,
    },
    {yKey: 'cleanedCount', label: t('common.cleaned'), color: colors.primary},
  ];
  const maxCount = Math.max(
    ...months.flatMap(month => [month.registeredCount, month.cleanedCount]),
  );
  const legendMonths = months.filter(
    month => !selectedMonthId || month.monthId === selectedMonthId,
  );

  // The middle of a UTC month lies in the same month in every time zone.
  const formatMonth = (monthId, options = {month: 'long', year: 'numeric'}) =>
    formatDate(`${monthId}-15`, options);
  const describeMonth = ({monthId, ...counts}) =>
    t('statistics.monthSummary', {month: formatMonth(monthId), ...counts});

  return (
    <Card
      title={t('statistics.lastMonths')}
      caption={selectedMonthId && formatMonth(selectedMonthId)}>
      <View style={styles.chart}>
        <BarChart
          accessibilityLabel={joinDetails(...months.map(describeMonth))}
          data={I18nManager.isRTL ? months.toReversed() : months}
          series={I18nManager.isRTL ? series.toReversed() : series}
          xKey="monthId"
          width={windowWidth - 2 * (spacing.lg + spacing.xs)}
          height={CHART_HEIGHT}
          theme={chartTheme}
          legend={false}
          barRadius={3}
          barWidthRatio={0.82}
          labelStrategy="show"
          yDomain={[0, Math.max(maxCount, MIN_AXIS_RANGE)]}
          yTickCount={3}
          formatXLabel={monthId => formatMonth(monthId, {month: 'narrow'})}
          formatYLabel={count => formatNumber(count)}
          tooltip={false}
          interaction={{
            onSelect: bar => setSelectedMonthId(bar.raw.monthId),
            onDeselect: () => setSelectedMonthId(null),
          }}
        />
      </View>
      {maxCount === 0 ? (
        <AppText color={colors.textMuted}>{t('statistics.noActivity')}</AppText>
      ) : (
        <View style={styles.legend}>
          {series.map(({yKey, label, color}) => (
            <LegendItem
              key={yKey}
              color={color}
              label={label}
              valueText={formatNumber(
                legendMonths.reduce((sum, month) => sum + month[yKey], 0),
              )}
              spokenDetail={
                selectedMonthId
                  ? formatMonth(selectedMonthId)
                  : t('statistics.lastMonths')
              }
            />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The chart has padding of its own.
  chart: {alignSelf: 'center', marginVertical: -spacing.sm},
  legend: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl},
});
