export {importBins} from './importBins.js';
export {inspectBinFile} from './inspectBinFile.js';
export {previewBinImport} from './previewBinImport.js';
export {undoBinImport} from './undoBinImport.js';
