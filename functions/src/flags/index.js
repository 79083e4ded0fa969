export {flagAbuse} from './flagAbuse.js';
