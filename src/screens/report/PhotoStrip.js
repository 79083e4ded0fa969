import {MAX_REPORT_PHOTO_COUNT} from '@tidypin/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ActionSheet} from '../../components/ActionSheet';
import {Photo} from '../../components/Photo';
import {Touchable} from '../../components/Touchable';
import {useServices} from '../../hooks/useServices';
import {radii, spacing} from '../../theme';
import {PhotoPickerBanner} from './PhotoPickerBanner';
import {PhotoSourceTile} from './PhotoSourceTile';

export function PhotoStrip({fileNames, photoPicker, onPhotoPress}) {
  const {t} = useTranslation();
  const {fileSystem} = useServices();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <View style={styles.strip}>
        {fileNames.map((fileName, index) => (
          <Touchable
            key={fileName}
            label={t('report.photos.numbered', {number: index + 1})}
            onPress={onPhotoPress}>
            <Photo
              uri={fileSystem.getPhotoUri(fileName)}
              style={styles.thumbnail}
            />
          </Touchable>
        ))}
        {fileNames.length < MAX_REPORT_PHOTO_COUNT && (
          <PhotoSourceTile
            icon="camera-plus-outline"
            label={t('report.photos.add')}
            isDisabled={photoPicker.isPending}
            onPress={() => setIsSheetVisible(true)}
            style={styles.addTile}
          />
        )}
      </View>
      {photoPicker.error && <PhotoPickerBanner photoPicker={photoPicker} />}
      <ActionSheet
        isVisible={isSheetVisible}
        onDismiss={() => setIsSheetVisible(false)}
        title={t('report.photos.add')}
        actions={[
          !photoPicker.isCameraDenied && {
            label: t('report.photos.camera'),
            icon: 'camera',
            onPress: photoPicker.openCamera,
          },
          {
            label: t('report.photos.gallery'),
            icon: 'image-multiple',
            onPress: photoPicker.openGallery,
          },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  strip: {flexDirection: 'row', gap: spacing.sm},
  thumbnail: {width: 56, height: 56, borderRadius: radii.card},
  addTile: {flexDirection: 'row'},
});
