import {useTranslation} from 'react-i18next';
import {useCategoryText} from '../hooks/useCategoryText';
import {colors} from '../theme';
import {joinDetails} from '../utils/joinDetails';
import {BIN_ICONS} from '../utils/mapIcons';
import {CategoryChips} from './CategoryChips';
import {Chip} from './Chip';
import {SummaryCard} from './SummaryCard';

const MAX_CHIP_COUNT = 4;

/** categoryIds narrows the categories that the card names. */
export function BinCard({bin, categoryIds = bin.categoryIds, ...cardProps}) {
  const {t} = useTranslation();
  const categoryText = useCategoryText(categoryIds);

  return (
    <SummaryCard
      icon={BIN_ICONS[bin.kind]}
      color={bin.active ? colors.primary : colors.textMuted}
      title={t(`map.binKinds.${bin.kind}`)}
      chipsText={joinDetails(categoryText, !bin.active && t('map.inactive'))}
      {...cardProps}>
      <CategoryChips categoryIds={categoryIds} maxCount={MAX_CHIP_COUNT} />
      {!bin.active && <Chip isOutlined label={t('map.inactive')} />}
    </SummaryCard>
  );
}
