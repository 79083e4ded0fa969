export {getRankings} from './getRankings.js';
