import {StyleSheet, View} from 'react-native';
import {radii, spacing} from '../../../theme';
import {PhotoTile} from './PhotoTile';
import {useReportPhotos} from './useReportPhotos';

/** The first photo beside the after-cleaning photo, if the report has both. */
export function PhotoComparison({report}) {
  const {photos, openPhoto} = useReportPhotos(report);

  if (!report.cleanPhotoUrl || photos.length < 2) {
    return null;
  }
  return (
    <View style={styles.row}>
      {[0, photos.length - 1].map(index => (
        <PhotoTile
          key={index}
          uri={photos[index].uri}
          caption={photos[index].stageLabel}
          onPress={() => openPhoto(index)}
          style={styles.tile}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.sm},
  tile: {flex: 1, height: 132, borderRadius: radii.card},
});
