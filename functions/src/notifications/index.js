export {notifyReportCleaned} from './notifyReportCleaned.js';
