import {
  fetchBinImportPage,
  importBins,
  inspectBinFile,
  previewBinImport,
  undoBinImport,
} from '../services/firebase/binImports';
import {api, CURSOR_PAGING} from './api';
import {createServicePageQuery, createServiceQuery} from './serviceQueries';

// The user can stop after any batch, so each one refreshes the list of imports.
function getChangedTags(isLastBatch) {
  return isLastBatch ? ['Bins', 'BinImports'] : ['BinImports'];
}

// The file endpoints take a uri, so that the file's content never enters the store.
const binImportsApi = api
  .enhanceEndpoints({addTagTypes: ['Bins', 'BinImports']})
  .injectEndpoints({
    endpoints: build => ({
      getBinImports: build.infiniteQuery({
        infiniteQueryOptions: CURSOR_PAGING,
        query: createServicePageQuery(fetchBinImportPage),
        providesTags: ['BinImports'],
      }),
      inspectBinFile: build.mutation({
        query:
          uri =>
          async ({firebase, fileSystem}) =>
            inspectBinFile(firebase, await fileSystem.readFileAsBase64(uri)),
      }),
      previewBinImport: build.query({
        query:
          ({uri, mapping}) =>
          async ({firebase, fileSystem}) =>
            previewBinImport(
              firebase,
              await fileSystem.readFileAsBase64(uri),
              mapping,
            ),
        keepUnusedDataFor: 0,
      }),
      importBins: build.mutation({
        query: createServiceQuery(importBins),
        invalidatesTags: (_result, _error, {isLastBatch}) =>
          getChangedTags(isLastBatch),
      }),
      undoBinImport: build.mutation({
        query: createServiceQuery(undoBinImport),
        invalidatesTags: result => getChangedTags(result?.isDone),
      }),
    }),
  });

export const {
  useGetBinImportsInfiniteQuery,
  useInspectBinFileMutation,
  usePreviewBinImportQuery,
  useImportBinsMutation,
  useUndoBinImportMutation,
} = binImportsApi;
