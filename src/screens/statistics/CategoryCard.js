import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {DonutChart} from 'react-native-chart-kit/v2';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {useCategories} from '../../hooks/useCategories';
import {useFormatters} from '../../hooks/useFormatters';
import {colors, spacing} from '../../theme';
import {joinDetails} from '../../utils/joinDetails';
import {formatShare} from './formatShare';
import {getCategorySlices} from './getCategorySlices';
import {LegendItem} from './LegendItem';
import {useChartTheme} from './useChartTheme';

const CHART_SIZE = 164;
const CENTER_LABEL_WIDTH = 80;
const MIN_LEGEND_WIDTH = 140;
const ACTIVE_SLICE = {
  activeOffset: 0,
  activeScale: 1,
  strokeWidth: 0,
  inactiveOpacity: 0.35,
};
const CENTER_TEXT_PROPS = {
  isCentered: true,
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: 1.2,
};

export function CategoryCard({reportCount, categoryCounts}) {
  const {t} = useTranslation();
  const {formatNumber, formatPercent} = useFormatters();
  const {getCategory} = useCategories();
  const {fontScale} = useWindowDimensions();
  const chartTheme = useChartTheme();
  const [selectedIndex, setSelectedIndex] = useState(null);

  const slices = getCategorySlices(categoryCounts, getCategory);
  const total = {count: reportCount, label: t('statistics.total')};
  const center = slices[selectedIndex] ?? total;

  return (
    <Card title={t('statistics.byCategory')}>
      <View style={styles.row}>
        <DonutChart
          accessibilityLabel={joinDetails(
            total.label,
            t('statistics.reportCount', {count: reportCount}),
          )}
          data={slices}
          valueKey="count"
          labelKey="label"
          width={CHART_SIZE}
          height={CHART_SIZE}
          theme={chartTheme}
          legend={false}
          innerRadiusRatio={0.64}
          sliceSeparator={{visible: slices.length > 1, width: 2}}
          activeSlice={ACTIVE_SLICE}
          interaction={{
            onSelect: slice => setSelectedIndex(slice.index),
            onDeselect: () => setSelectedIndex(null),
          }}
          centerLabel={
            <View style={styles.center}>
              <AppText variant="heading" {...CENTER_TEXT_PROPS}>
                {formatNumber(center.count)}
              </AppText>
              <AppText
                variant="caption"
                color={colors.textMuted}
                {...CENTER_TEXT_PROPS}>
                {center.label}
              </AppText>
            </View>
          }
        />
        <View
          style={[styles.legend, {flexBasis: MIN_LEGEND_WIDTH * fontScale}]}>
          {slices.map(({id, label, color, count, fraction}) => (
            <LegendItem
              key={id}
              color={color}
              label={label}
              valueText={formatShare(fraction, formatPercent)}
              spokenDetail={t('statistics.reportCount', {count})}
            />
          ))}
        </View>
      </View>
      <AppText variant="caption" color={colors.textMuted}>
        {t('statistics.categoryNote')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
  center: {width: CENTER_LABEL_WIDTH},
  legend: {flexGrow: 1, flexShrink: 1, gap: 5},
});
