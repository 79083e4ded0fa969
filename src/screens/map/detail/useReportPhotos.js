import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../../hooks/useServices';
import {joinDetails} from '../../../utils/joinDetails';

/** Returns the `photos` of a report, each `{uri, stageLabel, caption}`, and `openPhoto(index)`. */
export function useReportPhotos(report) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {fileSystem} = useServices();
  const {photoFileNames = [], photoUrls, cleanPhotoUrl} = report;

  const uris = [
    ...photoFileNames.map(fileName => fileSystem.getPhotoUri(fileName)),
    ...photoUrls,
    cleanPhotoUrl,
  ].filter(Boolean);

  const photos = uris.map((uri, index) => {
    const stageLabel =
      uri === cleanPhotoUrl ? t('map.photos.after') : t('map.photos.before');
    const caption = joinDetails(
      report.status === 'cleaned' && stageLabel,
      uris.length > 1 &&
        t('common.fraction', {value: index + 1, total: uris.length}),
    );
    return {uri, stageLabel, caption};
  });

  return {
    photos,
    openPhoto: initialIndex =>
      navigation.navigate('PhotoViewer', {photos, initialIndex}),
  };
}
