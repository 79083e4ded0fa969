export {createProfile} from './createProfile.js';
export {syncDisplayName} from './syncDisplayName.js';
