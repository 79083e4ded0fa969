import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {BackHandler, StyleSheet} from 'react-native';
import Animated, {FadeInDown} from 'react-native-reanimated';
import {Tabs} from '../../../components/Tabs';
import {DocumentList} from '../DocumentList';
import {Panel} from './Panel';
import {useCountTitle} from './useCountTitle';
import {useEmptyState} from './useEmptyState';

/** Everything on the map as lists, one for each layer. A null layer closes the panel. */
export function NearbyListPanel({aroundMe, layer, onLayerChange, style}) {
  const {t} = useTranslation();
  const {layers, origin, location} = aroundMe;
  const title = useCountTitle(layers.reports);
  const emptyState = useEmptyState(layer);

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          onLayerChange(null);
          return true;
        },
      );
      return () => subscription.remove();
    }, [onLayerChange]),
  );

  return (
    <Animated.View entering={FadeInDown} style={style}>
      <Panel
        isExpanded
        title={title}
        toggleLabel={t('map.seeMap')}
        onToggle={() => onLayerChange(null)}
        style={styles.panel}>
        <Tabs
          options={Object.keys(layers).map(value => ({
            value,
            label: t(`map.layers.${value}`),
          }))}
          value={layer}
          onChange={onLayerChange}
        />
        <DocumentList
          key={layer}
          layer={layer}
          query={layers[layer].query}
          origin={origin}
          userPosition={location.position}
          emptyState={emptyState}
        />
      </Panel>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: {flex: 1},
});
