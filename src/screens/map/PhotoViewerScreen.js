import {getThumbnailUrl} from '@tidypin/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {I18nManager, StyleSheet, View} from 'react-native';
import {Header} from '../../components/Header';
import {IconButton} from '../../components/IconButton';
import {Photo} from '../../components/Photo';
import {Touchable} from '../../components/Touchable';
import {useBottomInset} from '../../hooks/useBottomInset';
import {colors, radii, spacing} from '../../theme';
import {joinDetails} from '../../utils/joinDetails';
import {ZoomablePhoto} from './detail/ZoomablePhoto';

/** The params are `{photos, initialIndex}`, and each photo is `{uri, caption}`. */
export function PhotoViewerScreen({navigation, route}) {
  const {t} = useTranslation();
  const bottomInset = useBottomInset();
  const {photos, initialIndex} = route.params;
  const [selectedIndex, setSelectedIndex] = useState(initialIndex);
  const {uri, caption} = photos[selectedIndex];
  const getLabel = photo => joinDetails(t('map.photos.photo'), photo.caption);

  function handleSwipe(translationX) {
    const isForward = I18nManager.isRTL ? translationX > 0 : translationX < 0;
    const index = selectedIndex + (isForward ? 1 : -1);
    if (photos[index]) {
      setSelectedIndex(index);
    }
  }

  return (
    <View style={[styles.screen, {paddingBottom: bottomInset}]}>
      <Header
        title={caption || t('map.photos.photo')}
        start={
          <IconButton
            icon="close"
            label={t('common.close')}
            onPress={navigation.goBack}
          />
        }
      />
      <ZoomablePhoto
        key={uri}
        uri={uri}
        label={getLabel(photos[selectedIndex])}
        onSwipe={handleSwipe}
      />
      {photos.length > 1 && (
        <View role="tablist" style={styles.thumbnails}>
          {photos.map((photo, index) => (
            <Touchable
              key={photo.uri}
              role="tab"
              label={getLabel(photo)}
              aria-selected={index === selectedIndex}
              onPress={() => setSelectedIndex(index)}
              style={[styles.tab, index === selectedIndex && styles.selected]}>
              <Photo
                uri={getThumbnailUrl(photo.uri)}
                style={styles.thumbnail}
              />
            </Touchable>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.overlay},
  thumbnails: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.md,
  },
  tab: {
    padding: 2,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selected: {borderColor: colors.primary},
  thumbnail: {width: 56, height: 56, borderRadius: radii.control},
});
