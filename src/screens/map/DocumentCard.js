import {BinCard} from '../../components/BinCard';
import {IncidentCard} from '../../components/IncidentCard';
import {ReportCard} from '../../components/ReportCard';
import {useFormatters} from '../../hooks/useFormatters';
import {useServices} from '../../hooks/useServices';
import {joinDetails} from '../../utils/joinDetails';
import {useDistanceText} from './useDistanceText';
import {useOpenDocument} from './useOpenDocument';

/** The card of a report, a bin or an incident, which opens its detail screen. */
export function DocumentCard({layer, document, userPosition}) {
  const {fileSystem} = useServices();
  const {formatRelativeTime} = useFormatters();
  const openDocument = useOpenDocument();
  const distanceText = useDistanceText(userPosition, document);
  const getCardProps = detail => ({
    caption: joinDetails(distanceText, detail),
    onPress: () => openDocument(layer, document),
  });

  if (layer === 'bins') {
    return <BinCard bin={document} {...getCardProps(document.note)} />;
  }
  if (layer === 'incidents') {
    return (
      <IncidentCard
        incident={document}
        {...getCardProps(formatRelativeTime(document.createdAt))}
      />
    );
  }
  const queuedFileName = document.photoFileNames?.[0];
  return (
    <ReportCard
      report={document}
      photoUri={queuedFileName && fileSystem.getPhotoUri(queuedFileName)}
      status={document.status === 'uncleaned' ? undefined : document.status}
      {...getCardProps(formatRelativeTime(document.capturedAt))}
    />
  );
}
