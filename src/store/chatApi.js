import {
  createBlock,
  deleteBlock,
  fetchBlock,
  fetchBlocks,
} from '../services/firebase/blocks';
import {clearUnreadCount} from '../services/firebase/conversations';
import {fetchMessagesBefore} from '../services/firebase/messages';
import {deleteNotification} from '../services/firebase/notifications';
import {api, CURSOR_PAGING} from './api';
import {createServiceQuery} from './serviceQueries';

const chatApi = api
  .enhanceEndpoints({addTagTypes: ['Blocks']})
  .injectEndpoints({
    endpoints: build => ({
      getMessagesBefore: build.query({
        query: createServiceQuery(fetchMessagesBefore),
      }),
      clearUnreadCount: build.mutation({
        query:
          conversationId =>
          ({firebase, userId}) =>
            clearUnreadCount(firebase, conversationId, userId),
      }),
      getBlocks: build.infiniteQuery({
        infiniteQueryOptions: CURSOR_PAGING,
        query:
          ({pageParam: cursor}) =>
          ({firebase, userId}) =>
            fetchBlocks(firebase, userId, cursor),
        providesTags: ['Blocks'],
      }),
      getBlock: build.query({
        query:
          blockedUserId =>
          ({firebase, userId}) =>
            fetchBlock(firebase, userId, blockedUserId),
        providesTags: ['Blocks'],
      }),
      createBlock: build.mutation({
        query:
          blockedUserId =>
          ({firebase, userId}) =>
            createBlock(firebase, userId, blockedUserId),
        invalidatesTags: ['Blocks'],
      }),
      deleteBlock: build.mutation({
        query:
          blockedUserId =>
          ({firebase, userId}) =>
            deleteBlock(firebase, userId, blockedUserId),
        invalidatesTags: ['Blocks'],
      }),
      deleteNotification: build.mutation({
        query:
          notificationId =>
          ({firebase, userId}) =>
            deleteNotification(firebase, userId, notificationId),
      }),
    }),
  });

export const {
  useLazyGetMessagesBeforeQuery,
  useClearUnreadCountMutation,
  useGetBlocksInfiniteQuery,
  useGetBlockQuery,
  useCreateBlockMutation,
  useDeleteBlockMutation,
  useDeleteNotificationMutation,
} = chatApi;
