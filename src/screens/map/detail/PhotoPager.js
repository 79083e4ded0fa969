import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '../../../components/AppText';
import {GradientFill} from '../../../components/GradientFill';
import {IconTile} from '../../../components/IconTile';
import {useCategories} from '../../../hooks/useCategories';
import {colors, spacing} from '../../../theme';
import {PhotoTile} from './PhotoTile';
import {useReportPhotos} from './useReportPhotos';

const SCREEN_HEIGHT_FRACTION = 0.37;

/** The photos at the top of Trash Detail, or the report's category if it has none. */
export function PhotoPager({report}) {
  const {t} = useTranslation();
  const {width, height} = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const {photos, openPhoto} = useReportPhotos(report);
  const [{icon, color}] = useCategories().getCategories(report.categoryIds);
  const pageSize = {width, height: height * SCREEN_HEIGHT_FRACTION};

  if (photos.length === 0) {
    return (
      <View style={[styles.empty, pageSize, {paddingTop: insets.top}]}>
        <GradientFill isRadial color={color} />
        <IconTile isFilled icon={icon} color={color} size={80} />
        <AppText>{t('map.photos.none')}</AppText>
      </View>
    );
  }
  return (
    <View style={pageSize}>
      <ScrollView
        horizontal
        pagingEnabled
        scrollEnabled={photos.length > 1}
        showsHorizontalScrollIndicator={false}>
        {photos.map(({uri, caption}, index) => (
          <PhotoTile
            key={uri}
            uri={uri}
            caption={caption}
            onPress={() => openPhoto(index)}
            style={pageSize}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    backgroundColor: colors.surface,
  },
});
