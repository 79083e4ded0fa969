import {useTranslation} from 'react-i18next';
import {useCategoryText} from '../hooks/useCategoryText';
import {colors} from '../theme';
import {joinDetails} from '../utils/joinDetails';
import {BIN_ICONS} from '../utils/mapIcons';
import {TileMarker} from './TileMarker';

/** Other props go to MapMarker. */
export function BinMarker({bin, ...markerProps}) {
  const {t} = useTranslation();
  const categoryText = useCategoryText(bin.categoryIds);

  return (
    <TileMarker
      key={bin.kind + bin.active}
      position={bin}
      label={joinDetails(
        t(`map.binKinds.${bin.kind}`),
        categoryText,
        !bin.active && t('map.inactive'),
      )}
      icon={bin.active ? BIN_ICONS[bin.kind] : 'delete-off-outline'}
      color={bin.active ? colors.text : colors.outline}
      {...markerProps}
    />
  );
}
