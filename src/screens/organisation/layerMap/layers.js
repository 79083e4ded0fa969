import {BinCard} from '../../../components/BinCard';
import {BinMarker} from '../../../components/BinMarker';
import {ReportCard} from '../../../components/ReportCard';
import {ReportMarker} from '../../../components/ReportMarker';

/** How each search layer that an organisation sees is drawn. */
export const LAYER_RENDERERS = {
  reports: {
    countKey: 'map.counts.reports',
    renderMarker: (report, onPress) => (
      <ReportMarker key={report.id} report={report} onPress={onPress} />
    ),
    renderCard: (report, onPress) => (
      <ReportCard report={report} onPress={onPress} />
    ),
  },
  organisationBins: {
    countKey: 'map.counts.bins',
    renderMarker: (bin, onPress) => (
      <BinMarker
        key={bin.id + bin.kind + bin.active}
        bin={bin}
        onPress={onPress}
      />
    ),
    renderCard: (bin, onPress) => (
      <BinCard bin={bin} caption={bin.note} onPress={onPress} />
    ),
  },
};
