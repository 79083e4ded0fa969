import {collection} from 'firebase/firestore';
import {callFunction} from './callFunction';
import {fetchPage} from './pages';

export function fetchBinImportPage({firestore}, {orgId, cursor}) {
  return fetchPage(
    collection(firestore, 'organisations', orgId, 'binImports'),
    {ordering: [['createdAt', 'desc']], cursor},
  );
}

export function inspectBinFile(firebase, fileBase64) {
  return callFunction(firebase, 'inspectBinFile', {fileBase64});
}

export function previewBinImport(firebase, fileBase64, mapping) {
  return callFunction(firebase, 'previewBinImport', {fileBase64, mapping});
}

export function importBins(firebase, batch) {
  return callFunction(firebase, 'importBins', batch);
}

export function undoBinImport(firebase, importId) {
  return callFunction(firebase, 'undoBinImport', {importId});
}
