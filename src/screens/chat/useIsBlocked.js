import {useRefreshOnReturn} from '../../hooks/useRefreshOnReturn';
import {useGetBlockQuery} from '../../store/chatApi';

export function useIsBlocked(userId) {
  const {currentData: block, isError, refetch} = useGetBlockQuery(userId);
  useRefreshOnReturn(() => isError && refetch());
  return Boolean(block);
}
