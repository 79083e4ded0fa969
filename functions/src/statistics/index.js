export {getPublicStats} from './getPublicStats.js';
