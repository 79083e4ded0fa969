import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {IconButton} from '../../components/IconButton';
import {Photo} from '../../components/Photo';
import {useServices} from '../../hooks/useServices';
import {colors, radii, spacing} from '../../theme';

/** The selected photo. fileName is undefined while the first one is being added. */
export function PhotoPreview({fileName, isPending, onRemove}) {
  const {t} = useTranslation();
  const {fileSystem} = useServices();

  return (
    <View style={styles.preview}>
      {fileName && (
        <Photo
          uri={fileSystem.getPhotoUri(fileName)}
          label={t('report.photos.preview')}
          iconSize={56}
          style={StyleSheet.absoluteFill}
        />
      )}
      {isPending && (
        <ActivityIndicator
          aria-label={t('common.loading')}
          size="large"
          color={colors.primary}
          style={styles.spinner}
        />
      )}
      {fileName && (
        <IconButton
          isFloating
          icon="delete-outline"
          label={t('report.photos.remove')}
          onPress={() => onRemove(fileName)}
          style={styles.removeButton}
        />
      )}
    </View>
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
});
