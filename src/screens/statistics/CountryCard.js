import {UNKNOWN_COUNTRY_KEY} from '@tidypin/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {BarRow} from '../../components/BarRow';
import {Card} from '../../components/Card';
import {TextButton} from '../../components/TextButton';
import {useFormatters} from '../../hooks/useFormatters';
import {colors, spacing} from '../../theme';
import {rankCountries} from './rankCountries';

const PAGE_SIZE = 20;

export function CountryCard({countryCounts}) {
  const {t} = useTranslation();
  const {formatCountry, formatNumber} = useFormatters();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  const countries = rankCountries(countryCounts);
  const unknownCount =
    countryCounts.find(counts => counts.key === UNKNOWN_COUNTRY_KEY)
      ?.cleanedCount ?? 0;
  const maxCount = Math.max(countries[0]?.cleanedCount ?? 0, unknownCount);

  return (
    <Card title={t('statistics.byCountry')} style={styles.card}>
      {maxCount === 0 && (
        <AppText color={colors.textMuted}>{t('statistics.noCleanups')}</AppText>
      )}
      {countries.slice(0, visibleCount).map(country => (
        <BarRow
          key={country.countryCode}
          prefix={formatNumber(country.rank)}
          label={formatCountry(country.countryCode)}
          valueText={formatNumber(country.cleanedCount)}
          fraction={country.cleanedCount / maxCount}
        />
      ))}
      {unknownCount > 0 && (
        <BarRow
          prefix=""
          label={t('common.unknown')}
          valueText={formatNumber(unknownCount)}
          fraction={unknownCount / maxCount}
          color={colors.textMuted}
        />
      )}
      {countries.length > visibleCount && (
        <TextButton
          label={t('common.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.lg},
});
