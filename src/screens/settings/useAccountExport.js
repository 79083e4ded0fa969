import {getDayId} from '@tidypin/domain';
import {useEffect, useRef, useState} from 'react';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useIsSlow} from '../../hooks/useIsSlow';
import {useServices} from '../../hooks/useServices';
import {useFetchExportPageMutation} from '../../store/settingsApi';
import {writeExportFile} from './writeExportFile';

/** Returns the export `action` and its `progress`: null, or `{recordCount, isComplete}`. */
export function useAccountExport() {
  const {fileSystem, share} = useServices();
  const [fetchExportPage] = useFetchExportPageMutation();
  const [progress, setProgress] = useState(null);
  const controller = useRef(null);

  useEffect(() => () => controller.current?.abort(), []);

  const action = useAsyncAction(async () => {
    controller.current?.abort();
    controller.current = new AbortController();
    const {signal} = controller.current;
    const fileName = `tidypin-data-${getDayId(Date.now())}.json`;

    const uri = await writeExportFile({
      fetchPage: cursor => fetchExportPage(cursor).unwrap(),
      fileSystem,
      fileName,
      signal,
      onProgress: setProgress,
    });
    if (!signal.aborted) {
      await share.shareFile({uri, mimeType: 'application/json', fileName});
    }
  });

  // A large export is slow only if one of its pages is.
  const isSlow = useIsSlow(action.isPending && !progress?.isComplete, progress);

  return {
    action: {...action, isSlow},
    progress: action.error ? null : progress,
  };
}
