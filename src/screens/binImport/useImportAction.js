import {
  BIN_IMPORT_BATCH_SIZE,
  MAX_IMPORT_FILE_NAME_LENGTH,
} from '@tidypin/domain';
import {useState} from 'react';
import {v4 as createUuid} from 'uuid';
import {useImportBinsMutation} from '../../store/binImportsApi';
import {useBatchedAction} from './useBatchedAction';

/** Returns the action whose `run(bins)` stores the bins of a preview. */
export function useImportAction({fileName, kind}) {
  const [importBins] = useImportBinsMutation();
  const [importId] = useState(() => createUuid());

  return useBatchedAction(async (startIndex, bins) => {
    const endIndex = Math.min(startIndex + BIN_IMPORT_BATCH_SIZE, bins.length);
    const isLastBatch = endIndex === bins.length;
    const {importedCount} = await importBins({
      importId,
      fileName: fileName.slice(0, MAX_IMPORT_FILE_NAME_LENGTH),
      kind,
      bins: bins.slice(startIndex, endIndex),
      isLastBatch,
    }).unwrap();
    return {processedCount: endIndex, isDone: isLastBatch, importedCount};
  });
}
