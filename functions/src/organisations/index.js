export {applyForOrganisation} from './applyForOrganisation.js';
