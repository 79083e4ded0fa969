import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Photo} from '../../components/Photo';
import {Touchable} from '../../components/Touchable';
import {useIsLargeText} from '../../hooks/useIsLargeText';
import {useServices} from '../../hooks/useServices';
import {colors, radii, spacing} from '../../theme';
import {PhotoPickerBanner} from './PhotoPickerBanner';
import {PhotoPreview} from './PhotoPreview';
import {PhotoSourceTile} from './PhotoSourceTile';

const TILE_HEIGHT = 96;

/**
 * A large preview above the thumbnails and, below the photo limit, the camera and gallery tiles.
 * Without a photo the tiles replace the preview, which would push them off a small screen.
 */
export function PhotoEditor({fileNames, maxCount, photoPicker, onRemove}) {
  const {t} = useTranslation();
  const {fileSystem} = useServices();
  const isLargeText = useIsLargeText();
  const [selectedFileName, setSelectedFileName] = useState(null);
  const previewFileName = fileNames.includes(selectedFileName)
    ? selectedFileName
    : fileNames.at(-1);
  const hasRoom = fileNames.length < maxCount;
  const hasPreview = fileNames.length > 0 || photoPicker.isPending;
  const rowTileStyle = isLargeText ? styles.wideTile : styles.tile;
  const sourceTileProps = hasPreview
    ? {style: rowTileStyle}
    : {style: styles.columnTile, iconSize: 44};

  return (
    <>
      <PhotoPickerBanner photoPicker={photoPicker} />
      {hasPreview && (
        <PhotoPreview
          fileName={previewFileName}
          isPending={photoPicker.isPending}
          onRemove={onRemove}
        />
      )}
      {(hasRoom || maxCount > 1) && (
        <View style={hasPreview ? styles.row : styles.column}>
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
              {...sourceTileProps}
            />
          )}
          {hasRoom && (
            <PhotoSourceTile
              icon="image-multiple"
              label={t('report.photos.gallery')}
              isDisabled={photoPicker.isPending}
              onPress={photoPicker.openGallery}
              {...sourceTileProps}
            />
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  column: {flexGrow: 1, gap: spacing.sm},
  columnTile: {
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: 64,
    backgroundColor: colors.surface,
  },
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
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
