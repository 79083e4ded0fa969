import {useTranslation} from 'react-i18next';
import {useSnackbar} from '../../../hooks/useSnackbar';
import {openInMaps} from '../../../utils/openInMaps';

export function useOpenInMaps(position) {
  const {t} = useTranslation();
  const showSnackbar = useSnackbar();

  return () =>
    openInMaps(position).catch(() => showSnackbar(t('map.mapsUnavailable')));
}
