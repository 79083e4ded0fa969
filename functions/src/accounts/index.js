export {createProfile} from './createProfile.js';
export {eraseAccount} from './eraseAccount.js';
export {exportAccountData} from './exportAccountData.js';
export {prepareAccountDeletion} from './prepareAccountDeletion.js';
export {syncDisplayName} from './syncDisplayName.js';
