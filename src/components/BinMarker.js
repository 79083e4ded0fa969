import {useTranslation} from 'react-i18next';
import {useCategories} from '../hooks/useCategories';
import {useFormatters} from '../hooks/useFormatters';
import {colors} from '../theme';
import {joinDetails} from '../utils/joinDetails';
import {BIN_ICONS} from '../utils/mapIcons';
import {TileMarker} from './TileMarker';

/** Other props go to MapMarker; change the `key` with bin.kind and bin.active. */
export function BinMarker({bin, ...markerProps}) {
  const {t} = useTranslation();
  const {getCategories} = useCategories();
  const {formatList} = useFormatters();
  const labels = getCategories(bin.categoryIds).map(({label}) => label);

  return (
    <TileMarker
      position={bin}
      label={joinDetails(t(`map.binKinds.${bin.kind}`), formatList(labels))}
      icon={BIN_ICONS[bin.kind]}
      color={bin.active ? colors.text : colors.outline}
      {...markerProps}
    />
  );
}
