import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormatters} from '../hooks/useFormatters';
import {colors, radii, spacing} from '../theme';
import {getTerritorySize} from '../utils/territoryGeometry';
import {Chip} from './Chip';

/** The territory's width and height, at the top of a map. */
export function TerritorySize({territoryBBox}) {
  const {t} = useTranslation();
  const {formatDistance} = useFormatters();
  const {widthMeters, heightMeters} = getTerritorySize(territoryBBox);

  return (
    <View style={styles.label}>
      <Chip
        icon="vector-square"
        color={colors.text}
        label={t('organisation.territory.size', {
          width: formatDistance(widthMeters),
          height: formatDistance(heightMeters),
        })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    top: spacing.sm,
    alignSelf: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.overlay,
    pointerEvents: 'none',
  },
});
