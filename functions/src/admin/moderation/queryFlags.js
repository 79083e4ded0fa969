import {firestore} from '../../core/firebase.js';
import {getTargetPath} from '../../flags/getTargetPath.js';

export function queryFlags(target) {
  return firestore
    .collection('abuseFlags')
    .where('targetPath', '==', getTargetPath(target));
}
