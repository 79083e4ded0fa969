import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, radii, sizes, spacing} from '../../theme';
import {MapControls} from './aroundMe/MapControls';
import {NearbyListPanel} from './aroundMe/NearbyListPanel';
import {NearbyMap} from './aroundMe/NearbyMap';
import {NearestPanel} from './aroundMe/NearestPanel';
import {SearchToolbar} from './aroundMe/SearchToolbar';
import {useAroundMe} from './search/useAroundMe';

export function AroundMeScreen() {
  const insets = useSafeAreaInsets();
  const [listedLayer, setListedLayer] = useState(null);
  const aroundMe = useAroundMe(listedLayer);
  const isListOpen = listedLayer !== null && aroundMe.origin !== null;
  const toolbarTop = insets.top + spacing.sm;
  const contentTop = toolbarTop + sizes.touchTarget + spacing.md;

  // A screen reader meets the toolbar and the panel before the map's markers.
  return (
    <View style={styles.screen}>
      <SearchToolbar style={[styles.toolbar, {top: toolbarTop}]} />
      <View aria-hidden={isListOpen} style={styles.mapView}>
        <NearestPanel
          aroundMe={aroundMe}
          onOpenList={() => setListedLayer('reports')}
        />
        <View style={styles.mapFrame}>
          <NearbyMap aroundMe={aroundMe} topPadding={contentTop} />
          <MapControls
            aroundMe={aroundMe}
            style={[styles.controls, {top: contentTop}]}
          />
        </View>
      </View>
      {isListOpen && (
        <NearbyListPanel
          aroundMe={aroundMe}
          layer={listedLayer}
          onLayerChange={setListedLayer}
          style={[styles.list, {top: contentTop}]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.mapLand},
  toolbar: {position: 'absolute', start: 0, end: 0, zIndex: 1},
  mapView: {flex: 1, flexDirection: 'column-reverse'},
  // The map continues behind the panel's rounded corners.
  mapFrame: {flex: 1, marginBottom: -radii.sheet},
  controls: {position: 'absolute', start: 0, end: 0, bottom: radii.sheet},
  list: {position: 'absolute', start: 0, end: 0, bottom: 0, zIndex: 1},
});
