import {useGetBlockQuery} from '../../store/chatApi';

export function useIsBlocked(userId) {
  return Boolean(useGetBlockQuery(userId).currentData);
}
