export {deleteUnusedMedia} from './deleteUnusedMedia.js';
export {serveMedia} from './serveMedia.js';
