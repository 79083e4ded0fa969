import {useTranslation} from 'react-i18next';
import {useCategories} from '../hooks/useCategories';
import {useReportTitle} from '../hooks/useReportTitle';
import {joinDetails} from '../utils/joinDetails';
import {MapMarker} from './MapMarker';
import {Pin} from './Pin';

/** The pin of a report's primary category. Other props go to MapMarker. */
export function ReportMarker({report, ...markerProps}) {
  const {t} = useTranslation();
  const title = useReportTitle(report);
  const [{icon, color}] = useCategories().getCategories(report.categoryIds);

  return (
    <MapMarker
      key={icon + color}
      position={report}
      label={joinDetails(
        t('common.location.pin'),
        title,
        t(`common.status.${report.status}`),
      )}
      anchor="bottom"
      zIndex={3}
      {...markerProps}>
      <Pin icon={icon} color={color} />
    </MapMarker>
  );
}
