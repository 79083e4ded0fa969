import {getThumbnailUrl} from '@tidypin/domain';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Photo} from '../../../components/Photo';
import {Touchable} from '../../../components/Touchable';
import {applyOpacity, colors, radii, spacing} from '../../../theme';
import {joinDetails} from '../../../utils/joinDetails';

/** A captioned photo that opens in the viewer. Its thumbnail, which a list has usually cached, shows until it loads. */
export function PhotoTile({uri, caption, onPress, style}) {
  const {t} = useTranslation();

  return (
    <Touchable
      label={joinDetails(t('map.photos.open'), caption)}
      onPress={onPress}
      style={[styles.tile, style]}>
      <Photo
        uri={getThumbnailUrl(uri)}
        iconSize={48}
        style={StyleSheet.absoluteFill}
      />
      <Image source={{uri}} style={StyleSheet.absoluteFill} />
      {Boolean(caption) && (
        <View style={styles.caption}>
          <AppText variant="caption" weight="semibold" color={colors.heading}>
            {caption}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: spacing.md,
    overflow: 'hidden',
  },
  caption: {
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.round,
    backgroundColor: applyOpacity(colors.overlay, 0.85),
  },
});
