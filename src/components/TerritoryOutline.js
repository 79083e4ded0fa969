import {useServices} from '../hooks/useServices';
import {applyOpacity, colors} from '../theme';
import {getTerritoryOutline} from '../utils/territoryGeometry';

const DASH_PATTERN = [6, 5];

/** The map layer that draws a territory's boundary. */
export function TerritoryOutline({territoryBBox}) {
  const {Polygon} = useServices().maps;

  return (
    <Polygon
      coordinates={getTerritoryOutline(territoryBBox)}
      strokeColor={colors.primary}
      strokeWidth={2}
      lineDashPattern={DASH_PATTERN}
      fillColor={applyOpacity(colors.primary, 0.07)}
    />
  );
}
