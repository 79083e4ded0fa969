export {createProfile} from './createProfile.js';
export {eraseAccount} from './eraseAccount.js';
export {exportAccountData} from './exportAccountData.js';
export {syncDisplayName} from './syncDisplayName.js';
