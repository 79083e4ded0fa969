import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {IconButton} from '../../components/IconButton';
import {Photo} from '../../components/Photo';
import {Touchable} from '../../components/Touchable';
import {useIsLargeText} from '../../hooks/useIsLargeText';
import {useServices} from '../../hooks/useServices';
import {colors, radii, spacing} from '../../theme';
import {PhotoPickerBanner} from './PhotoPickerBanner';
import {PhotoSourceTile} from './PhotoSourceTile';

const TILE_HEIGHT = 96;

/** A large preview above the thumbnails and, below the photo limit, the camera and gallery tiles. */
export function PhotoEditor({fileNames, maxCount, photoPicker, onRemove}) {
  const {t} = useTranslation();
  const {fileSystem} = useServices();
  const isLargeText = useIsLargeText();
  const [selectedFileName, setSelectedFileName] = useState(null);
  const previewFileName = fileNames.includes(selectedFileName)
    ? selectedFileName
    : fileNames.at(-1);
  const hasRoom = fileNames.length < maxCount;
  const sourceTileStyle = isLargeText ? styles.wideTile : styles.tile;

  return (
    <>
      <PhotoPickerBanner photoPicker={photoPicker} />
      <View style={styles.preview}>
        <Photo
          uri={previewFileName && fileSystem.getPhotoUri(previewFileName)}
          label={t('report.photos.preview')}
          icon="camera-outline"
          iconSize={56}
          style={StyleSheet.absoluteFill}
        />
        {photoPicker.isPending && (
          <ActivityIndicator
            aria-label={t('common.loading')}
            size="large"
            color={colors.primary}
            style={styles.spinner}
          />
        )}
        {previewFileName && (
          <IconButton
            isFloating
            icon="delete-outline"
            label={t('report.photos.remove')}
            onPress={() => onRemove(previewFileName)}
            style={styles.removeButton}
          />
        )}
      </View>
      {(hasRoom || maxCount > 1) && (
        <View style={styles.tiles}>
          {fileNames.map((fileName, index) => (
            <Touchable
              key={fileName}
              label={t('report.photos.numbered', {number: index + 1})}
              aria-selected={fileName === previewFileName}
              onPress={() => setSelectedFileName(fileName)}
              style={[
                styles.thumbnail,
                isLargeText && styles.narrowThumbnail,
                fileName === previewFileName && styles.selected,
              ]}>
              <Photo
                uri={fileSystem.getPhotoUri(fileName)}
                style={styles.thumbnailPhoto}
              />
            </Touchable>
          ))}
          {hasRoom && !photoPicker.isCameraDenied && (
            <PhotoSourceTile
              icon="camera"
              label={t('report.photos.camera')}
              isDisabled={photoPicker.isPending}
              onPress={photoPicker.openCamera}
              style={sourceTileStyle}
            />
          )}
          {hasRoom && (
            <PhotoSourceTile
              icon="image-multiple"
              label={t('report.photos.gallery')}
              isDisabled={photoPicker.isPending}
              onPress={photoPicker.openGallery}
              style={sourceTileStyle}
            />
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  preview: {
    flexGrow: 1,
    minHeight: 160,
    borderRadius: radii.card,
    backgroundColor: colors.overlay,
    overflow: 'hidden',
  },
  spinner: {flex: 1, backgroundColor: colors.backdrop},
  removeButton: {position: 'absolute', top: spacing.sm, end: spacing.sm},
  tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  tile: {minHeight: TILE_HEIGHT},
  wideTile: {flexBasis: '100%', flexDirection: 'row'},
  thumbnail: {
    flex: 1,
    minHeight: TILE_HEIGHT,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  narrowThumbnail: {maxWidth: '33%'},
  selected: {borderColor: colors.primary},
  thumbnailPhoto: {flex: 1, borderRadius: radii.card - 2},
});
