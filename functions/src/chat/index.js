export {deliverMessage} from './deliverMessage.js';
