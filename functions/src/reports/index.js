export {markReportCleaned} from './markReportCleaned.js';
export {removeReport} from './removeReport.js';
export {submitReport} from './submitReport.js';
export {updateReport} from './updateReport.js';
