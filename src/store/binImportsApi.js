import {
  fetchBinImports,
  importBins,
  inspectBinFile,
  previewBinImport,
  undoBinImport,
} from '../services/firebase/binImports';
import {api, CURSOR_PAGING} from './api';

const CHANGED_TAGS = ['Bins', 'BinImports'];

// The file endpoints take a uri, so that the file's content never enters the store.
const binImportsApi = api
  .enhanceEndpoints({addTagTypes: CHANGED_TAGS})
  .injectEndpoints({
    endpoints: build => ({
      getBinImports: build.infiniteQuery({
        infiniteQueryOptions: CURSOR_PAGING,
        query:
          ({queryArg: orgId, pageParam}) =>
          ({firebase}) =>
            fetchBinImports(firebase, orgId, pageParam),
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
        query:
          batch =>
          ({firebase}) =>
            importBins(firebase, batch),
        invalidatesTags: (_result, _error, {isLastBatch}) =>
          isLastBatch ? CHANGED_TAGS : [],
      }),
      undoBinImport: build.mutation({
        query:
          importId =>
          ({firebase}) =>
            undoBinImport(firebase, importId),
        invalidatesTags: (result, error) =>
          error || result.isDone ? CHANGED_TAGS : [],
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
