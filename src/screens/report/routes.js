import {EditQueuedReportScreen} from './EditQueuedReportScreen';
import {CleanupSentScreen} from './CleanupSentScreen';
import {MarkCleanedScreen} from './MarkCleanedScreen';
import {ReportSentScreen} from './ReportSentScreen';
import {TrashFoundScreen} from './TrashFoundScreen';

const RESULT_OPTIONS = {animation: 'fade'};

export const reportRoutes = [
  {name: 'TrashFound', component: TrashFoundScreen},
  {name: 'EditQueuedReport', component: EditQueuedReportScreen},
  {name: 'ReportSent', component: ReportSentScreen, options: RESULT_OPTIONS},
  {name: 'MarkCleaned', component: MarkCleanedScreen},
  {name: 'CleanupSent', component: CleanupSentScreen, options: RESULT_OPTIONS},
];
