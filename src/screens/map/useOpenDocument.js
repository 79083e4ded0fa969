import {useNavigation} from '@react-navigation/native';

const DETAIL_ROUTES = {
  reports: reportId => ['TrashDetail', {reportId}],
  bins: binId => ['BinDetail', {binId}],
  incidents: incidentId => ['IncidentDetail', {incidentId}],
};

/** Returns `openDocument(layer, document)`, which opens its detail screen. */
export function useOpenDocument() {
  const navigation = useNavigation();
  return (layer, {id}) => navigation.navigate(...DETAIL_ROUTES[layer](id));
}
