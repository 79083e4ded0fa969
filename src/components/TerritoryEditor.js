import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {applyOpacity, colors, radii, spacing} from '../theme';
import {
  getFramedTerritory,
  getTerritoryAspectRatio,
  getTerritoryRegion,
} from '../utils/territoryGeometry';
import {AppMap} from './AppMap';
import {AppText} from './AppText';
import {Button} from './Button';
import {IconButton} from './IconButton';
import {SegmentedControl} from './SegmentedControl';
import {TerritorySize} from './TerritorySize';

const FILL_FRACTION = 0.84;
const ASPECT_RATIOS = {wide: 1.6, square: 1, tall: 0.625};

function fitFrame(frameAspectRatio, mapAspectRatio) {
  const ratio = frameAspectRatio / mapAspectRatio;
  return {
    widthFraction: FILL_FRACTION * Math.min(ratio, 1),
    heightFraction: FILL_FRACTION * Math.min(1 / ratio, 1),
  };
}

/** The user moves and zooms the map under a fixed frame. */
export function TerritoryEditor({initialValue, fallbackRegion, onConfirm}) {
  const {t} = useTranslation();
  const mapRef = useRef(null);
  const [initialRegion] = useState(
    initialValue
      ? getTerritoryRegion(initialValue, FILL_FRACTION)
      : fallbackRegion,
  );
  const [region, setRegion] = useState(initialValue ? null : fallbackRegion);
  const [mapAspectRatio, setMapAspectRatio] = useState(1);
  const [frameAspectRatio, setFrameAspectRatio] = useState(
    initialValue ? getTerritoryAspectRatio(initialValue) : ASPECT_RATIOS.square,
  );
  const frame = fitFrame(frameAspectRatio, mapAspectRatio);
  const frameSize = {
    width: `${frame.widthFraction * 100}%`,
    height: `${frame.heightFraction * 100}%`,
  };
  const territoryBBox = region
    ? getFramedTerritory(region, frame)
    : initialValue;

  function zoomMap(scale) {
    mapRef.current.animateToRegion(
      getTerritoryRegion(territoryBBox, FILL_FRACTION * scale),
    );
  }

  return (
    <ScrollView bounces={false} contentContainerStyle={styles.content}>
      <AppText color={colors.textMuted}>
        {t('organisation.territory.frameHelp')}
      </AppText>
      <View
        style={styles.map}
        onLayout={({nativeEvent: {layout}}) =>
          setMapAspectRatio(layout.width / layout.height)
        }>
        <AppMap
          ref={mapRef}
          accessibilityLabel={t('organisation.territory.frame')}
          initialRegion={initialRegion}
          onRegionChangeComplete={nextRegion => setRegion(nextRegion)}
        />
        <View style={[styles.frame, frameSize]} />
        <TerritorySize territoryBBox={territoryBBox} />
        <View style={styles.zoomButtons}>
          <IconButton
            isFloating
            icon="minus"
            label={t('organisation.territory.zoomOut')}
            onPress={() => zoomMap(1 / 1.5)}
          />
          <IconButton
            isFloating
            icon="plus"
            label={t('organisation.territory.zoomIn')}
            onPress={() => zoomMap(1.5)}
          />
        </View>
      </View>
      <SegmentedControl
        label={t('organisation.territory.shape')}
        options={Object.entries(ASPECT_RATIOS).map(([shape, value]) => ({
          value,
          label: t(`organisation.territory.shapes.${shape}`),
        }))}
        value={frameAspectRatio}
        onChange={setFrameAspectRatio}
      />
      <Button
        label={t('organisation.territory.confirm')}
        onPress={() => onConfirm(territoryBBox)}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  map: {
    flex: 1,
    minHeight: 200,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.mapLand,
    overflow: 'hidden',
  },
  frame: {
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: applyOpacity(colors.primary, 0.1),
    pointerEvents: 'none',
  },
  zoomButtons: {
    position: 'absolute',
    bottom: spacing.sm,
    end: spacing.sm,
    flexDirection: 'row',
    gap: spacing.sm,
  },
});
