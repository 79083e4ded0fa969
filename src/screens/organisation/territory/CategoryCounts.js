import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {BarRow} from '../../../components/BarRow';
import {Card} from '../../../components/Card';
import {useCategories} from '../../../hooks/useCategories';
import {colors} from '../../../theme';

export function CategoryCounts({countsByCategory}) {
  const {t} = useTranslation();
  const {getCategory} = useCategories();
  const rows = Object.entries(countsByCategory)
    .map(([id, counts]) => ({...getCategory(id), ...counts}))
    .sort((first, second) => second.registeredCount - first.registeredCount);

  return (
    <Card
      title={t('statistics.byCategory')}
      caption={rows.length > 0 && t('organisation.stats.legend')}>
      {rows.length === 0 && (
        <AppText color={colors.textMuted}>
          {t('organisation.stats.empty')}
        </AppText>
      )}
      {rows.map(({id, label, color, cleanedCount, registeredCount}) => (
        <BarRow
          key={id}
          label={label}
          valueText={t('common.fraction', {
            value: cleanedCount,
            total: registeredCount,
          })}
          fraction={cleanedCount / registeredCount}
          color={color}
        />
      ))}
    </Card>
  );
}
