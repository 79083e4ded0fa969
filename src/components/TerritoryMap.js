import {StyleSheet, View} from 'react-native';
import {colors, radii} from '../theme';
import {getTerritoryRegion} from '../utils/territoryGeometry';
import {AppMap} from './AppMap';
import {TerritoryOutline} from './TerritoryOutline';
import {TerritorySize} from './TerritorySize';

/** A still preview of a territory, which lets its page scroll. `children` are extra map layers. */
export function TerritoryMap({
  territoryBBox,
  isSizeVisible = true,
  style,
  children,
}) {
  return (
    <View style={[styles.frame, style]}>
      <View aria-hidden style={styles.map}>
        <AppMap
          key={territoryBBox.join()}
          initialRegion={getTerritoryRegion(territoryBBox)}
          scrollEnabled={false}
          zoomEnabled={false}>
          <TerritoryOutline territoryBBox={territoryBBox} />
          {children}
        </AppMap>
      </View>
      {isSizeVisible && <TerritorySize territoryBBox={territoryBBox} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: 200,
    borderRadius: radii.card,
    backgroundColor: colors.mapLand,
    overflow: 'hidden',
  },
  map: {flex: 1, pointerEvents: 'none'},
});
