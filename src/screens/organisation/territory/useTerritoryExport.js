import {useEffect, useRef, useState} from 'react';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useIsSlow} from '../../../hooks/useIsSlow';
import {useServices} from '../../../hooks/useServices';
import {useExportTerritoryPageMutation} from '../../../store/organisationsApi';
import {writePagedFile} from '../../../utils/writePagedFile';

const MIME_TYPES = {csv: 'text/csv', geojson: 'application/geo+json'};

/** `action.run(format)` writes the file page by page and shares it. Unmounting cancels it. */
export function useTerritoryExport({dateRange, onExported}) {
  const {fileSystem, share} = useServices();
  const [exportPage] = useExportTerritoryPageMutation();
  const [rowCount, setRowCount] = useState(0);
  const abortController = useRef(null);

  useEffect(() => () => abortController.current?.abort(), []);

  const action = useAsyncAction(async format => {
    // A retry must not interleave its pages with those of the slow attempt.
    abortController.current?.abort();
    abortController.current = new AbortController();
    const {signal} = abortController.current;
    setRowCount(0);

    const fileName = `tidypin-reports-${dateRange.startDate}-${dateRange.endDate}.${format}`;
    const uri = await writePagedFile({
      fetchPage: cursor => exportPage({...dateRange, format, cursor}).unwrap(),
      serializePage: page => page.text,
      fileSystem,
      fileName,
      signal,
      onPageWritten: page => setRowCount(count => count + page.rowCount),
    });
    if (uri === null) {
      return;
    }

    await share.shareFile({uri, fileName, mimeType: MIME_TYPES[format]});
    onExported();
  });

  // A long export is slow only if no page has arrived for a while.
  const isSlow = useIsSlow(action.isPending, rowCount);
  return {action: {...action, isSlow}, rowCount};
}
